import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MutationButton } from '../../components/MutationButton';
import { Text } from '../../components/Text';
import { useServices } from '../../hooks/useServices';
import { CodeForm } from './CodeForm';
import { useCodeRequest } from './useSignInCode';

/** Sends a code to the signed-in user's own `recipient`, and renews their session with it. */
export function ReauthenticationByCode({ recipient, explanation, onConfirmed }) {
  const { t } = useTranslation('signIn');
  const { auth } = useServices();
  const codeRequest = useCodeRequest();
  const [isSent, setIsSent] = useState(false);

  async function sendCode() {
    const { isSuccess } = await codeRequest.run(recipient);
    if (isSuccess) setIsSent(true);
  }

  if (isSent) {
    return (
      <CodeForm
        recipient={recipient}
        authenticate={auth.reauthenticateWithToken}
        onVerified={onConfirmed}
      />
    );
  }
  return (
    <>
      <Text color="secondary">{explanation}</Text>
      <MutationButton
        mutation={codeRequest}
        namespace="signIn"
        label={t('sendCode')}
        onPress={sendCode}
      />
    </>
  );
}
