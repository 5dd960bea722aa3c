import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/FormTextField';

export function EmailField(props) {
  const { t } = useTranslation('signIn');
  return (
    <FormTextField
      name="email"
      namespace="signIn"
      label={t('email.label')}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      {...props}
    />
  );
}
