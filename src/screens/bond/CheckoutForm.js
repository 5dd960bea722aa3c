import { findTopUpViolation, getTopUpLimits } from '@vouchline/domain/bonds';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/AmountField';
import { Button } from '../../components/Button';
import { Chip, ChipRow } from '../../components/Chip';
import { MutationButton } from '../../components/MutationButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useFormat } from '../../hooks/useFormat';
import { useCallable } from '../../hooks/useMutation';
import { ConfirmEmailSheet } from '../signIn/ConfirmEmailSheet';
import { useAmountForm } from '../wallet/useAmountForm';

function OpenTopUpNotice({ topUp, onFollow }) {
  const { t } = useTranslation('bond');
  const { formatMoney } = useFormat();
  return (
    <Notice
      tone="warning"
      icon={Hourglass}
      message={t('checkout.stillOpen', { amount: formatMoney(topUp.amount) })}
      detail={t('checkout.stillOpenDetail')}
    >
      <Button
        isCompact
        variant="outline"
        label={t('checkout.view')}
        onPress={() => onFollow({ transactionId: topUp.id })}
      />
    </Notice>
  );
}

/** `renderPreview` receives the amount, or undefined while it cannot be paid. */
export function CheckoutForm({
  screenProps,
  introduction,
  label,
  hint,
  initialAmount,
  suggestedAmounts,
  openTopUp,
  renderPreview,
  onFollow,
}) {
  const { t } = useTranslation('bond');
  const account = useAccount();
  const { formatMoney } = useFormat();
  const startCheckout = useCallable('startBondCheckout');

  const limits = getTopUpLimits(account);
  const findViolation = (amount) => findTopUpViolation(account, amount);
  const form = useAmountForm({ initialAmount, limits, findViolation });
  const payableAmount = form.amount && !findViolation(form.amount) ? form.amount : undefined;
  // Only the account's own state can refuse the minimum.
  const accountViolation = findViolation(limits.minimum);

  const { error } = startCheckout;
  const isConfirmingEmail = error?.reason === 'email_not_confirmed';

  const submitForm = form.handleSubmit(async (amount) => {
    const outcome = await startCheckout.run({ amount });
    if (outcome.isSuccess) onFollow(outcome.result);
    else if (outcome.error?.reason === 'checkout_failed') onFollow(outcome.error.details);
  });

  const footer = (
    <MutationButton
      mutation={startCheckout}
      icon={Lock}
      label={
        payableAmount
          ? t('checkout.payAmount', { amount: formatMoney(payableAmount) })
          : t('checkout.pay')
      }
      disabledReason={accountViolation && form.describeError(accountViolation)}
      errorMessage={
        error && !isConfirmingEmail ? form.describeError(error.reason, error.details) : null
      }
      onPress={submitForm}
    />
  );

  return (
    <Screen {...screenProps} footer={footer}>
      {introduction}
      {openTopUp && !startCheckout.isPending && (
        <OpenTopUpNotice topUp={openTopUp} onFollow={onFollow} />
      )}
      <AmountField label={label} hint={hint} {...form.fieldProps} />
      <ChipRow>
        {suggestedAmounts.map((amount) => (
          <Chip
            key={amount}
            label={formatMoney(amount)}
            isSelected={amount === form.amount}
            onPress={() => form.setAmount(amount)}
          />
        ))}
      </ChipRow>
      {renderPreview(payableAmount)}
      {isConfirmingEmail && (
        <ConfirmEmailSheet onConfirmed={() => submitForm()} onClose={startCheckout.reset} />
      )}
    </Screen>
  );
}
