import { useEffect, useState } from 'react';
import { usePushStore } from '../stores/pushStore';
import { useIsOnline } from './useConnectivity';
import { usePagedQuery } from './usePagedQuery';
import { useServices } from './useServices';
import { useManagerId } from './useSession';

export function useDeviceList() {
  return usePagedQuery({ collection: 'devices', orderBy: [['lastSeen', 'desc']] });
}

/** Returns undefined until the system supplies the id. */
export function useCurrentDeviceId() {
  const { device } = useServices();
  const [deviceId, setDeviceId] = useState();
  useEffect(() => {
    device.getIdentity().then((identity) => setDeviceId(identity.deviceId));
  }, [device]);
  return deviceId;
}

/** Saves this device's record at sign-in, on reconnection and when its push token changes. */
export function useDeviceRegistration() {
  const { crashReporter, database, device, push } = useServices();
  const managerId = useManagerId();
  const isOnline = useIsOnline();
  const permission = usePushStore((state) => state.permission);

  useEffect(() => {
    if (!isOnline || !permission) return undefined;
    let isCurrent = true;

    // A failed token request saves nothing, so that the stored token keeps working.
    async function saveDevice() {
      const identity = await device.getIdentity();
      const pushToken = permission === 'granted' ? await push.getToken() : null;
      if (isCurrent) await database.saveDevice(managerId, { ...identity, pushToken });
    }
    const registerDevice = () => saveDevice().catch(crashReporter.recordError);

    const unsubscribe = push.observeTokenChange(registerDevice);
    registerDevice();
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [crashReporter, database, device, isOnline, managerId, permission, push]);
}
