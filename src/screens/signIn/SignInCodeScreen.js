import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { useServices } from '../../hooks/useServices';
import { CodeForm } from './CodeForm';

export function SignInCodeScreen({ navigation, route: { params: recipient } }) {
  const { t } = useTranslation('signIn');
  const { auth } = useServices();

  return (
    <Screen title={t('code.title')}>
      <Column>
        <CodeForm recipient={recipient} authenticate={auth.signInWithToken} />
        <Button
          variant="plain"
          label={t(`code.change.${recipient.channel}`)}
          onPress={() => navigation.goBack()}
        />
      </Column>
    </Screen>
  );
}
