import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Copy from 'lucide-react-native/icons/copy';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { HeroAmount } from '../../components/HeroAmount';
import { IconTile } from '../../components/IconTile';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SkeletonBlock } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { useTransaction } from '../../hooks/useWallet';
import { describeFailure, getTransactionAppearance, STATUS_TONES } from './transactions';

function ReceiptSummary({ transaction }) {
  const { t } = useTranslation('wallet');
  const { formatBalance } = useFormat();
  const { type, status, amount } = transaction;
  const { icon, tone, amountColor } = getTransactionAppearance(transaction);

  return (
    <Card>
      <Column gap="sm" align="center">
        <IconTile icon={icon} tone={tone} size={56} />
        <Text role="heading" variant="subheading" align="center">
          {t(`types.${type}`)}
        </Text>
        <HeroAmount color={amountColor}>{formatBalance(amount, { hasPlusSign: true })}</HeroAmount>
        <Badge label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />
        <Text variant="caption" color="secondary" align="center">
          {t(`receipt.effects.${type}.${status}`)}
        </Text>
      </Column>
    </Card>
  );
}

function ReceiptDetails({ transaction }) {
  const { t } = useTranslation('wallet');
  const { formatDate } = useFormat();
  const { id, maskedNumber, providerRef, createdAt, settledAt } = transaction;
  const details = {
    account: maskedNumber,
    date: formatDate(createdAt, 'longDateTime'),
    settled: settledAt > createdAt && formatDate(settledAt, 'longDateTime'),
    reference: id,
    providerReference: providerRef,
  };

  return (
    <RowGroup dividerInset="text">
      {Object.entries(details)
        .filter(([, value]) => value)
        .map(([name, value]) => (
          <DetailRow key={name} label={t(`receipt.${name}`)} value={value} />
        ))}
    </RowGroup>
  );
}

export function TransactionScreen({ route, navigation }) {
  const { t } = useTranslation('wallet');
  const { sharing } = useServices();
  const showToast = useToast();
  const query = useTransaction(route.params.transactionId);

  async function copyReference() {
    await sharing.copyText(query.data.id);
    showToast(t('receipt.copied'));
  }

  function renderReceipt(transaction) {
    const { type, status, reason, taskId, taskTitle, memberId, memberName } = transaction;
    return (
      <>
        <ReceiptSummary transaction={transaction} />
        {Boolean(reason) && (
          <Notice
            tone="warning"
            icon={Info}
            message={t('receipt.reason')}
            detail={status === 'failed' ? describeFailure(t, transaction) : reason}
          />
        )}
        <ReceiptDetails transaction={transaction} />
        {Boolean(memberId) && (
          <RowGroup>
            {taskId && (
              <ListRow
                icon={ClipboardList}
                title={taskTitle}
                subtitle={t('receipt.task')}
                onPress={() => navigation.navigate('TaskDetail', { taskId })}
              />
            )}
            <ListRow
              leading={<Avatar name={memberName} />}
              title={memberName}
              subtitle={t('receipt.member')}
              onPress={() => navigation.navigate('MemberDetail', { memberId })}
            />
          </RowGroup>
        )}
        {type === 'bond_topup' && status !== 'succeeded' && (
          <Button
            label={t(`receipt.actions.${status}`)}
            onPress={() => navigation.navigate('TopUp', { amount: transaction.amount })}
          />
        )}
        {type === 'withdrawal' && status === 'failed' && (
          <Button
            label={t('receipt.actions.failed')}
            onPress={() => navigation.navigate('Withdraw')}
          />
        )}
        <Button variant="plain" icon={Copy} label={t('receipt.copy')} onPress={copyReference} />
      </>
    );
  }

  return (
    <Screen title={t('receipt.title')} query={query}>
      <QueryState
        query={query}
        skeleton={[230, 180].map((height) => (
          <SkeletonBlock key={height} height={height} />
        ))}
      >
        {renderReceipt}
      </QueryState>
    </Screen>
  );
}
