import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { getFirstName } from '../../utils/names';

export function CallMemberButton({ member: { name, phone } }) {
  const { t } = useTranslation('live');
  const { contact } = useServices();
  const showToast = useToast();
  const startCall = () =>
    contact.startCall(phone).catch(() => showToast(t('detail.callFailed', { phone }), 'danger'));

  return (
    <Button
      icon={Phone}
      label={t('detail.call', { name: getFirstName(name) })}
      onPress={startCall}
    />
  );
}
