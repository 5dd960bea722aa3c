import { useEffect } from 'react';
import { useIsOnline } from './useConnectivity';
import { useServices } from './useServices';
import { useManagerId, useUser } from './useSession';

export const DEVICE_DELETION_TIMEOUT_MS = 2000;

/** Resolves when `promise` settles or after `timeoutMs`, whichever is first. Never rejects. */
function waitUntilSettled(promise, timeoutMs) {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, timeoutMs);
    Promise.allSettled([promise]).then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/** Returns the function that deletes this device's record, if it can, and ends the session. */
export function useSignOut() {
  const { auth, database, device } = useServices();
  const managerId = useManagerId();
  const isOnline = useIsOnline();

  async function deleteDeviceRecord() {
    const { deviceId } = await device.getIdentity();
    await database.deleteDevice(managerId, deviceId);
  }

  return async function signOut() {
    // A Firestore write stays pending until the server acknowledges it.
    if (isOnline) await waitUntilSettled(deleteDeviceRecord(), DEVICE_DELETION_TIMEOUT_MS);
    await auth.signOut();
  };
}

/**
 * Stops push and deletes saved reports whenever no one is signed in, which includes a revoked
 * session. It runs again on reconnection, because Android cannot unregister while offline.
 */
export function useSignOutCleanup() {
  const { crashReporter, files, push } = useServices();
  const isSignedOut = useUser() === null;
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isSignedOut) return;
    files.deleteReports().catch(crashReporter.recordError);
    push.unregister().catch((error) => isOnline && crashReporter.recordError(error));
  }, [crashReporter, files, isOnline, isSignedOut, push]);
}
