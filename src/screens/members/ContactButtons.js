import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';

export function ContactButtons({ phone }) {
  const { t } = useTranslation('members');
  const { contact } = useServices();
  const showToast = useToast();
  const showFailure = () => showToast(t('contact.failed', { phone }), 'danger');
  const buttonProps = {
    isCompact: true,
    variant: 'outline',
    isDisabled: !phone,
    style: styles.button,
  };

  return (
    <Column gap="xs">
      <Row isWrapping gap="md">
        <Button
          icon={Phone}
          label={t('contact.call')}
          onPress={() => contact.openDialer(phone).catch(showFailure)}
          {...buttonProps}
        />
        <Button
          icon={MessageSquare}
          label={t('contact.message')}
          onPress={() => contact.openMessages(phone).catch(showFailure)}
          {...buttonProps}
        />
      </Row>
      {!phone && (
        <Text variant="caption" color="secondary" align="center">
          {t('contact.noPhone')}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '45%' } });
