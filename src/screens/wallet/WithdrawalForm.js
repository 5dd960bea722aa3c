import { useNavigation } from '@react-navigation/native';
import { findWithdrawalViolation, getWithdrawalLimits } from '@vouchline/domain/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { AmountField } from '../../components/AmountField';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { DetailRow } from '../../components/DetailRow';
import { Row } from '../../components/Layout';
import { MutationButton } from '../../components/MutationButton';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { useFormat } from '../../hooks/useFormat';
import { useCallable } from '../../hooks/useMutation';
import { BalanceNotices } from './BalanceNotices';
import { PayoutAccountRow } from './PayoutAccountRow';
import { useAmountForm } from './useAmountForm';

// Opening the review changes nothing, but it shares the offline and disabled states of a mutation.
const IDLE_MUTATION = {};

export function WithdrawalForm({ screenProps, wallet, onRequested }) {
  const { t } = useTranslation('wallet');
  const { bond, config } = useAccount();
  const { formatBalance, formatMoney } = useFormat();
  const navigation = useNavigation();
  const requestWithdrawal = useCallable('requestWithdrawal');
  const [reviewedAmount, setReviewedAmount] = useState(null);

  const cluster = { wallet, bond, config };
  const limits = getWithdrawalLimits(cluster);
  const form = useAmountForm({
    limits,
    findViolation: (amount) => findWithdrawalViolation(cluster, amount),
  });
  const minimum = formatMoney(limits.minimum);
  const isBalanceTooLow = limits.maximum < limits.minimum;
  const { error } = requestWithdrawal;

  function openReview(amount) {
    Keyboard.dismiss();
    requestWithdrawal.reset();
    setReviewedAmount(amount);
  }

  async function confirmWithdrawal() {
    const { isSuccess, result } = await requestWithdrawal.run({ amount: reviewedAmount });
    if (isSuccess) onRequested(result.transactionId);
  }

  return (
    <Screen
      {...screenProps}
      footer={
        <MutationButton
          mutation={IDLE_MUTATION}
          label={t('withdraw.review')}
          disabledReason={isBalanceTooLow && t('withdraw.balanceTooLow', { minimum })}
          onPress={form.handleSubmit(openReview)}
        />
      }
    >
      <BalanceNotices wallet={wallet} />
      <AmountField
        label={t('withdraw.amount')}
        hint={t('minimum', { minimum })}
        {...form.fieldProps}
      />
      <Row isWrapping justify="space-between">
        <Text color="secondary">
          {t('withdraw.available', { amount: formatBalance(wallet.availableBalance) })}
        </Text>
        <Button
          isCompact
          variant="tinted"
          label={t('withdraw.all')}
          isDisabled={isBalanceTooLow}
          onPress={() => form.setAmount(limits.maximum)}
        />
      </Row>
      <SectionLabel>{t('withdraw.to')}</SectionLabel>
      <RowGroup>
        <PayoutAccountRow
          account={wallet.payoutAccount}
          onPress={() => navigation.navigate('PayoutAccount')}
        />
      </RowGroup>
      {reviewedAmount !== null && (
        <ConfirmSheet
          variant="primary"
          title={t('withdraw.reviewTitle')}
          body={t('withdraw.reviewBody')}
          label={t('withdraw.confirm', { amount: formatMoney(reviewedAmount) })}
          mutation={requestWithdrawal}
          errorMessage={error ? form.describeError(error.reason, error.details) : null}
          onPress={confirmWithdrawal}
          onClose={() => setReviewedAmount(null)}
        >
          <RowGroup dividerInset="text">
            <PayoutAccountRow account={wallet.payoutAccount} />
            <DetailRow label={t('withdraw.amount')} value={formatMoney(reviewedAmount)} />
            <DetailRow
              label={t('withdraw.remaining')}
              value={formatBalance(wallet.availableBalance - reviewedAmount)}
            />
          </RowGroup>
        </ConfirmSheet>
      )}
    </Screen>
  );
}
