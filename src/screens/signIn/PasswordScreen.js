import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { MutationButton } from '../../components/MutationButton';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { useMutation } from '../../hooks/useMutation';
import { useServices } from '../../hooks/useServices';
import { isCredentialMismatch } from './credentialErrors';
import { EmailField } from './EmailField';
import { CREDENTIAL_FORM_SCHEMAS } from './formSchemas';
import { PasswordField } from './PasswordField';

const MODES = Object.keys(CREDENTIAL_FORM_SCHEMAS);

export function PasswordScreen({ navigation, route }) {
  const { t } = useTranslation('signIn');
  const { auth } = useServices();
  const [mode, setMode] = useState('signIn');
  const isSignUp = mode === 'signUp';
  const authentication = useMutation(isSignUp ? auth.signUpWithPassword : auth.signInWithPassword);
  const { control, handleSubmit, clearErrors, getValues, setError, setFocus } = useForm({
    defaultValues: { email: route.params.email, password: '' },
    resolver: zodResolver(CREDENTIAL_FORM_SCHEMAS[mode]),
  });

  function changeMode(nextMode) {
    authentication.reset();
    clearErrors();
    setMode(nextMode);
  }

  function showFieldError(name, message) {
    authentication.reset();
    setError(name, { message });
  }

  const submitForm = handleSubmit(async (credentials) => {
    const { error } = await authentication.run(credentials);
    if (isCredentialMismatch(error)) showFieldError('password', 'credentials_incorrect');
    if (error?.reason === 'email_already_in_use') showFieldError('email', error.reason);
  });

  return (
    <Screen title={t('password.title')}>
      <Column gap="lg">
        <SegmentedControl
          label={t('password.mode')}
          options={MODES.map((value) => ({ value, label: t(`password.modes.${value}`) }))}
          value={mode}
          onChange={changeMode}
        />
        <EmailField
          control={control}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
        <PasswordField control={control} isNew={isSignUp} onSubmitEditing={submitForm} />
        <MutationButton
          mutation={authentication}
          namespace="signIn"
          label={t(`password.submit.${mode}`)}
          onPress={submitForm}
        />
      </Column>
      {isSignUp ? (
        <Text variant="caption" color="secondary" align="center">
          {t('password.confirmLater')}
        </Text>
      ) : (
        <Button
          isCompact
          variant="plain"
          label={t('password.forgot')}
          onPress={() => navigation.navigate('PasswordReset', { email: getValues('email') })}
        />
      )}
    </Screen>
  );
}
