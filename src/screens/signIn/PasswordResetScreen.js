import { zodResolver } from '@hookform/resolvers/zod';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { MutationButton } from '../../components/MutationButton';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useLanguage } from '../../hooks/useLanguage';
import { useMutation } from '../../hooks/useMutation';
import { useServices } from '../../hooks/useServices';
import { EmailField } from './EmailField';
import { emailFormSchema } from './formSchemas';

export function PasswordResetScreen({ navigation, route }) {
  const { t } = useTranslation('signIn');
  const { auth } = useServices();
  const language = useLanguage();
  const passwordReset = useMutation((email) => auth.sendPasswordReset({ email, language }));
  const [recipientEmail, setRecipientEmail] = useState(null);
  const { control, handleSubmit } = useForm({
    defaultValues: { email: route.params.email },
    resolver: zodResolver(emailFormSchema),
  });

  const submitForm = handleSubmit(async ({ email }) => {
    const { isSuccess } = await passwordReset.run(email);
    if (isSuccess) setRecipientEmail(email);
  });

  return (
    <Screen title={t('reset.title')}>
      {recipientEmail ? (
        <EmptyState
          icon={MailCheck}
          title={t('reset.sentTitle')}
          body={t('reset.sentBody', { email: recipientEmail })}
          action={{ label: t('reset.back'), onPress: () => navigation.goBack() }}
        />
      ) : (
        <Column gap="lg">
          <Text color="secondary">{t('reset.body')}</Text>
          <EmailField control={control} enterKeyHint="send" onSubmitEditing={submitForm} />
          <MutationButton
            mutation={passwordReset}
            namespace="signIn"
            label={t('reset.submit')}
            onPress={submitForm}
          />
        </Column>
      )}
    </Screen>
  );
}
