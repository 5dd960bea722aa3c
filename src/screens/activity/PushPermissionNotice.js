import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { usePushPermissionRequest } from '../../hooks/usePushNotifications';
import { useServices } from '../../hooks/useServices';
import { usePushStore } from '../../stores/pushStore';

export function PushPermissionNotice() {
  const { t } = useTranslation('activity');
  const { push } = useServices();
  const permission = usePushStore((state) => state.permission);
  const requestPermission = usePushPermissionRequest();

  if (!permission) return null;
  if (permission === 'granted') {
    return <Notice tone="success" icon={BellRing} message={t('permission.granted')} />;
  }

  // After a refusal the system shows no dialog, so only its settings can grant the permission.
  const action =
    permission === 'denied'
      ? { label: t('permission.openSettings'), onPress: push.openSystemSettings }
      : { label: t('prompt.accept'), onPress: requestPermission };
  return (
    <Notice
      tone="warning"
      icon={BellOff}
      message={t(`permission.${permission}`)}
      detail={t('permission.consequence')}
    >
      <Button isCompact {...action} />
    </Notice>
  );
}
