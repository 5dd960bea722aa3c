import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MutationButton } from '../../components/MutationButton';
import { Text } from '../../components/Text';
import { useMutation } from '../../hooks/useMutation';
import { useServices } from '../../hooks/useServices';
import { isCredentialMismatch } from './credentialErrors';
import { currentPasswordFormSchema } from './formSchemas';
import { PasswordField } from './PasswordField';

export function ReauthenticationByPassword({ email, onConfirmed }) {
  const { t } = useTranslation('signIn');
  const { auth } = useServices();
  const reauthentication = useMutation((password) => auth.reauthenticateWithPassword(password));
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { password: '' },
    resolver: zodResolver(currentPasswordFormSchema),
  });

  const submitForm = handleSubmit(async ({ password }) => {
    const { isSuccess, error } = await reauthentication.run(password);
    if (isSuccess) onConfirmed();
    if (isCredentialMismatch(error)) {
      reauthentication.reset();
      setError('password', { message: 'password_incorrect' });
    }
  });

  return (
    <>
      <Text color="secondary">{t('confirmIdentity.byPassword', { email })}</Text>
      <PasswordField autoFocus control={control} onSubmitEditing={submitForm} />
      <MutationButton
        mutation={reauthentication}
        namespace="signIn"
        label={t('actions.continue')}
        onPress={submitForm}
      />
    </>
  );
}
