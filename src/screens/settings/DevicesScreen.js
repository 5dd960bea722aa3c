import Check from 'lucide-react-native/icons/check';
import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useCurrentDeviceId, useDeviceList } from '../../hooks/useDevices';
import { useFormat } from '../../hooks/useFormat';
import { useCallable } from '../../hooks/useMutation';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';

function DeviceRow({ device, isCurrent }) {
  const { t } = useTranslation('activity');
  const { formatTimeAgo } = useFormat();
  const now = useNow();
  const lastSeen = t('devices.lastSeen', { time: formatTimeAgo(device.lastSeen, now) });

  return (
    <ListRow
      accessible
      icon={Smartphone}
      tone={isCurrent ? 'primary' : 'neutral'}
      title={device.name ?? t('devices.unnamed')}
      subtitle={isCurrent ? t('devices.current') : lastSeen}
      trailing={isCurrent && <Icon icon={Check} color="primary" />}
    />
  );
}

function RevokeSessionsSheet({ onClose }) {
  const { t } = useTranslation('activity');
  const { auth } = useServices();
  const showToast = useToast();
  const revokeSessions = useCallable('revokeSessions');

  async function confirmRevocation() {
    const { isSuccess } = await revokeSessions.run();
    if (!isSuccess) return;
    showToast(t('devices.revoke.done'));
    // The server has deleted every device record, so only the local session is left to end.
    await auth.signOut();
  }

  return (
    <ConfirmSheet
      title={t('devices.revoke.title')}
      body={t('devices.revoke.body')}
      mutation={revokeSessions}
      namespace="activity"
      label={t('devices.revoke.submit')}
      onPress={confirmRevocation}
      onClose={onClose}
    />
  );
}

export function DevicesScreen() {
  const { t } = useTranslation('activity');
  const query = useDeviceList();
  const currentDeviceId = useCurrentDeviceId();
  const [isRevoking, setIsRevoking] = useState(false);

  return (
    <Screen
      isList
      title={t('devices.title')}
      query={query}
      footer={
        <Button
          variant="dangerTinted"
          icon={LogOut}
          label={t('devices.revoke.open')}
          onPress={() => setIsRevoking(true)}
        />
      }
    >
      <QueryList
        isGrouped
        query={query}
        header={<Text color="secondary">{t('devices.intro')}</Text>}
        skeleton={<SkeletonRows rowCount={2} />}
        emptyState={
          <EmptyState
            icon={Smartphone}
            title={t('devices.empty.title')}
            body={t('devices.empty.body')}
          />
        }
        renderItem={(device) => (
          <DeviceRow device={device} isCurrent={device.deviceId === currentDeviceId} />
        )}
      />
      {isRevoking && <RevokeSessionsSheet onClose={() => setIsRevoking(false)} />}
    </Screen>
  );
}
