import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { findTargetAction } from '../navigation/targetAction';
import { usePushStore } from '../stores/pushStore';
import { useAccount } from './useAccount';
import { useDeviceRegistration } from './useDevices';
import { useServices } from './useServices';

/** Returns the function that shows the system's permission dialog. */
export function usePushPermissionRequest() {
  const { push } = useServices();
  return async function requestPermission() {
    usePushStore.setState({ permission: await push.requestPermission(), isPromptDismissed: true });
  };
}

/** Reads the permission again on each return to the app: system settings may have changed it. */
function usePermissionObserver() {
  const { t } = useTranslation('activity');
  const { connectivity, crashReporter, push } = useServices();
  const channelName = t('channelName');

  useEffect(() => {
    async function readPermission() {
      try {
        await push.createChannel(channelName);
        usePushStore.setState({ permission: await push.getPermission() });
      } catch (error) {
        crashReporter.recordError(error);
      }
    }
    readPermission();
    return connectivity.observeForeground(readPermission);
  }, [channelName, connectivity, crashReporter, push]);
}

function useTapObserver() {
  const { push } = useServices();
  const { manager, bond } = useAccount();
  const navigation = useNavigation();

  const openTarget = useEffectEvent((data) => {
    // The routes of every target exist only once the bond has been funded.
    if (data?.managerId !== manager.id || bond.status === 'unfunded') return;
    const action = findTargetAction(data.target);
    if (action) navigation.dispatch(action);
  });
  useEffect(() => push.observeTaps((data) => openTarget(data)), [push]);
}

/** Registers this device for the signed-in manager and opens the target of a tapped push. */
export function usePushNotifications() {
  usePermissionObserver();
  useDeviceRegistration();
  useTapObserver();
}
