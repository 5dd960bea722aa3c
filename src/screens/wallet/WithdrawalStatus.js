import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SkeletonBlock } from '../../components/Skeleton';
import { useFormat } from '../../hooks/useFormat';
import { useTransaction } from '../../hooks/useWallet';
import { PaymentOutcome } from './PaymentOutcome';
import { describeFailure } from './transactions';

export function WithdrawalStatus({ screenProps, transactionId, onRetry }) {
  const { t } = useTranslation('wallet');
  const { formatBalance } = useFormat();
  const navigation = useNavigation();
  const query = useTransaction(transactionId);

  const footer = (
    <>
      {query.data?.status === 'failed' ? (
        <Button label={t('receipt.actions.failed')} onPress={onRetry} />
      ) : (
        <Button label={t('actions.done')} onPress={() => navigation.goBack()} />
      )}
      <Button
        isCompact
        variant="plain"
        label={t('withdraw.viewReceipt')}
        onPress={() => navigation.navigate('Transaction', { transactionId })}
      />
    </>
  );

  return (
    <Screen {...screenProps} footer={footer}>
      <QueryState query={query} skeleton={<SkeletonBlock height={220} />}>
        {(withdrawal) => (
          <PaymentOutcome
            status={withdrawal.status}
            title={t(`withdraw.${withdrawal.status}.title`)}
            body={t(`withdraw.${withdrawal.status}.body`, {
              amount: formatBalance(-withdrawal.amount),
              maskedNumber: withdrawal.maskedNumber,
              reason: withdrawal.reason && describeFailure(t, withdrawal),
            })}
          />
        )}
      </QueryState>
    </Screen>
  );
}
