import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';

/** The result of a completed payment can arrive after its page has closed. */
export const RESULT_GRACE_PERIOD_MS = 6000;

/** `isAwaitingResult` is true while the payment page is open, and for a grace period after it. */
export function useCheckoutPage() {
  const { t } = useTranslation('bond');
  const { checkout } = useServices();
  const showToast = useToast();
  const [phase, setPhase] = useState('idle');

  useEffect(() => {
    if (phase !== 'closed') return undefined;
    const timer = setTimeout(() => setPhase('idle'), RESULT_GRACE_PERIOD_MS);
    return () => clearTimeout(timer);
  }, [phase]);

  async function openPage(checkoutUrl) {
    setPhase('open');
    try {
      await checkout.openPage(checkoutUrl);
      setPhase('closed');
    } catch {
      setPhase('idle');
      showToast(t('checkout.openFailed'), 'danger');
    }
  }

  return { isAwaitingResult: phase !== 'idle', openPage };
}
