import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useIsOnline } from '../../hooks/useConnectivity';
import { useFormat } from '../../hooks/useFormat';
import { useColors } from '../../hooks/useTheme';
import { useTransaction } from '../../hooks/useWallet';
import { PaymentOutcome } from '../wallet/PaymentOutcome';
import { describeFailure } from '../wallet/transactions';

export function CheckoutStatus({
  screenProps,
  transactionId,
  isAwaitingResult,
  success,
  onOpenPage,
  onReturnToForm,
}) {
  const { t } = useTranslation('bond');
  const { formatMoney } = useFormat();
  const colors = useColors();
  const isOnline = useIsOnline();
  const topUp = useTransaction(transactionId).data;
  const returnToForm = () => onReturnToForm(topUp.amount);

  if (topUp?.status === 'succeeded') return success;

  if (topUp?.status === 'failed') {
    return (
      <Screen
        {...screenProps}
        footer={<Button label={t('checkout.retry')} onPress={returnToForm} />}
      >
        <PaymentOutcome
          status="failed"
          title={t('checkout.failed')}
          body={t('checkout.failedBody', { reason: describeFailure(t, topUp) })}
        />
      </Screen>
    );
  }

  // Also offered while waiting, because the browser may never report that it has closed.
  const footer = topUp && (
    <>
      <Button
        icon={ExternalLink}
        label={t('checkout.reopen')}
        isDisabled={!isOnline}
        onPress={() => onOpenPage(topUp.checkoutUrl)}
      />
      <Button isCompact variant="plain" label={t('checkout.changeAmount')} onPress={returnToForm} />
    </>
  );

  if (!topUp || isAwaitingResult) {
    return (
      <Screen {...screenProps} footer={footer}>
        <PaymentOutcome
          status="pending"
          title={t('checkout.waiting')}
          body={t('checkout.waitingBody')}
        >
          <ActivityIndicator aria-label={t('states.loading')} color={colors.primary} />
        </PaymentOutcome>
      </Screen>
    );
  }

  return (
    <Screen {...screenProps} footer={footer}>
      <PaymentOutcome
        status="pending"
        title={t('checkout.unconfirmed')}
        body={t('checkout.unconfirmedBody', { amount: formatMoney(topUp.amount) })}
      />
    </Screen>
  );
}
