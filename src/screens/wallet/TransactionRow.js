import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { getTransactionAppearance, STATUS_TONES } from './transactions';

export const TransactionRow = memo(function TransactionRow({ transaction }) {
  const { t } = useTranslation('wallet');
  const { formatBalance, formatDate } = useFormat();
  const navigation = useNavigation();

  const { id, type, status, amount, taskTitle, memberName, maskedNumber, createdAt } = transaction;
  const { icon, tone, amountColor } = getTransactionAppearance(transaction);
  const subject = maskedNumber ? t('transactions.to', { maskedNumber }) : (taskTitle ?? memberName);

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={t(`types.${type}`)}
      subtitle={subject}
      trailing={
        <>
          <Text variant="amount" color={amountColor}>
            {formatBalance(amount, { hasPlusSign: true })}
          </Text>
          <Text variant="caption" color="secondary">
            {formatDate(createdAt)}
          </Text>
          {status !== 'succeeded' && (
            <Text variant="small" color={STATUS_TONES[status]}>
              {t(`statuses.${status}`)}
            </Text>
          )}
        </>
      }
      onPress={() => navigation.navigate('Transaction', { transactionId: id })}
    />
  );
});
