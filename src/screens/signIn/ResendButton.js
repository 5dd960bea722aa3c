import { addSeconds } from 'date-fns/addSeconds';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { MutationButton } from '../../components/MutationButton';
import { useIsOnline } from '../../hooks/useConnectivity';
import { useNow } from '../../hooks/useNow';
import { useCodeRequest } from './useSignInCode';

const RESEND_DELAY_SECONDS = 30;
const TICK_INTERVAL_MS = 1000;

/** Counts down to a deadline, because timers pause while the manager reads the code elsewhere. */
export function ResendButton({ recipient, onSent }) {
  const { t } = useTranslation('signIn');
  const isOnline = useIsOnline();
  const now = useNow(TICK_INTERVAL_MS);
  const codeRequest = useCodeRequest();
  const [sentAt, setSentAt] = useState(now);
  const seconds = differenceInSeconds(addSeconds(sentAt, RESEND_DELAY_SECONDS), now, {
    roundingMethod: 'round',
  });

  async function resendCode() {
    const { isSuccess } = await codeRequest.run(recipient);
    if (!isSuccess) return;
    setSentAt(new Date());
    onSent();
  }

  if (seconds > 0) {
    return <Button isDisabled variant="plain" label={t('code.resendIn', { seconds })} />;
  }
  // The form's main button already says that the device is offline.
  if (!isOnline) return <Button isDisabled variant="plain" label={t('code.resend')} />;
  return (
    <MutationButton
      mutation={codeRequest}
      namespace="signIn"
      variant="plain"
      label={t('code.resend')}
      onPress={resendCode}
    />
  );
}
