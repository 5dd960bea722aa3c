import { useState } from 'react';
import { useLatestTransaction } from '../../hooks/useWallet';
import { CheckoutForm } from './CheckoutForm';
import { CheckoutStatus } from './CheckoutStatus';
import { useCheckoutPage } from './useCheckoutPage';

/**
 * Takes an amount, opens its checkout, and follows the top-up until the server settles it, then
 * renders `success`. Other props go to CheckoutForm.
 */
export function CheckoutFlow({ screenProps, initialAmount, success, ...formProps }) {
  const { isAwaitingResult, openPage } = useCheckoutPage();
  const [formAmount, setFormAmount] = useState(initialAmount);
  const { data: latestTopUp, isLive } = useLatestTransaction('bond_topup');
  const openTopUp =
    latestTopUp?.status === 'pending' && latestTopUp.checkoutUrl ? latestTopUp : null;

  // Undefined until the server has said whether an earlier payment is still open.
  const [followedId, setFollowedId] = useState(undefined);
  if (followedId === undefined && isLive) setFollowedId(openTopUp?.id ?? null);

  function followTopUp({ transactionId, checkoutUrl }) {
    setFollowedId(transactionId);
    if (checkoutUrl) openPage(checkoutUrl);
  }

  function returnToForm(amount) {
    setFormAmount(amount);
    setFollowedId(null);
  }

  if (followedId) {
    return (
      <CheckoutStatus
        screenProps={screenProps}
        transactionId={followedId}
        isAwaitingResult={isAwaitingResult}
        success={success}
        onOpenPage={openPage}
        onReturnToForm={returnToForm}
      />
    );
  }
  return (
    <CheckoutForm
      screenProps={screenProps}
      initialAmount={formAmount}
      openTopUp={openTopUp}
      onFollow={followTopUp}
      {...formProps}
    />
  );
}
