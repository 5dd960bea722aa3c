import { SIGN_IN_CODE } from '@vouchline/domain/signIn';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/Layout';
import { MutationButton } from '../../components/MutationButton';
import { Text } from '../../components/Text';
import { useIsOnline } from '../../hooks/useConnectivity';
import { CodeInput } from './CodeInput';
import { formatRecipient } from './recipient';
import { ResendButton } from './ResendButton';
import { useCodeVerification } from './useSignInCode';

function isCodeRefusal(error) {
  return Boolean(error?.reason.startsWith('sign_in_'));
}

/** Takes the code that was sent to `recipient`, and passes its token to `authenticate`. */
export function CodeForm({ recipient, authenticate, onVerified }) {
  const { t } = useTranslation('signIn');
  const isOnline = useIsOnline();
  const verification = useCodeVerification(recipient, authenticate);
  const [code, setCode] = useState('');
  const [isResent, setIsResent] = useState(false);

  async function submitCode(submittedCode) {
    if (!isOnline || submittedCode.length < SIGN_IN_CODE.length) return;
    const { isSuccess, error } = await verification.run(submittedCode);
    if (isSuccess) onVerified?.();
    if (isCodeRefusal(error)) setCode('');
  }

  function changeCode(nextCode) {
    if (verification.isPending || nextCode === code) return;
    verification.reset();
    setCode(nextCode);
    submitCode(nextCode);
  }

  function handleResent() {
    verification.reset();
    setCode('');
    setIsResent(true);
  }

  const values = { ...SIGN_IN_CODE, address: formatRecipient(recipient) };
  return (
    <Column gap="lg">
      <Text color="secondary" aria-live="polite">
        {t(isResent ? 'code.resent' : `code.sent.${recipient.channel}`, values)}
      </Text>
      <CodeInput
        value={code}
        isInvalid={isCodeRefusal(verification.error)}
        onChange={changeCode}
        onSubmit={() => submitCode(code)}
      />
      <Column gap="xs">
        <MutationButton
          mutation={verification}
          namespace="signIn"
          label={t('actions.continue')}
          isDisabled={!isOnline || code.length < SIGN_IN_CODE.length}
          onPress={() => submitCode(code)}
        />
        <ResendButton recipient={recipient} onSent={handleResent} />
      </Column>
    </Column>
  );
}
