import { Expo } from 'expo-server-sdk';
import { logger } from 'firebase-functions';
import { firestore } from '../lib/firebase.js';
import { clearPushToken } from './pushTokens.js';

export const expo = new Expo();

/** One document per pushed activity event: the deduplication record and its Expo tickets. */
export const pushDeliveries = firestore.collection('pushDeliveries');

/** Handles a ticket or a receipt for a message that was sent to `pushToken` at `sentAt`. */
export async function handlePushResult(result, { pushToken, sentAt }) {
  if (result?.status !== 'error') return;

  const errorCode = result.details?.error;
  if (errorCode === 'DeviceNotRegistered') await clearPushToken(pushToken, sentAt);
  else logger.error(`push delivery failed with errorCode=${errorCode}`);
}
