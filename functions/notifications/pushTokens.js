import { Expo } from 'expo-server-sdk';
import { collections } from '../lib/collections.js';
import { firestore } from '../lib/firebase.js';

export async function listPushTokens(managerId) {
  const { docs } = await collections.devices.where('managerId', '==', managerId).get();
  const tokens = docs.map((device) => device.get('pushToken'));
  return [...new Set(tokens.filter((token) => Expo.isExpoPushToken(token)))];
}

/** Removes `pushToken` from the device records that were last written before `cutoffTime`. */
export function clearPushToken(pushToken, cutoffTime) {
  return firestore.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(collections.devices.where('pushToken', '==', pushToken));
    const staleDevices = docs.filter((device) => device.updateTime.toDate() < cutoffTime);
    for (const device of staleDevices) transaction.update(device.ref, { pushToken: null });
  });
}

/**
 * A token identifies an installation, so only its latest registration may receive. Comparing write
 * times makes the result independent of the order in which triggers run.
 */
export async function clearEarlierRegistrations(deviceSnapshot) {
  const pushToken = deviceSnapshot.get('pushToken');
  if (pushToken) await clearPushToken(pushToken, deviceSnapshot.updateTime.toDate());
}
