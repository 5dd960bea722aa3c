import { addMinutes } from 'date-fns';
import { GrpcStatus } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions';
import { Webhook } from 'standardwebhooks';
import { firestore } from '../lib/firebase.js';
import { processRecords } from '../lib/pagination.js';
import { PLATFORM_WEBHOOK_SECRET } from '../lib/params.js';
import { fetchFromPlatform } from './client.js';

const MAX_RETRY_DELAY_MINUTES = 30;
/** Reached after about three hours. */
const ALERT_ATTEMPT_COUNT = 10;

export const outbox = firestore.collection('outbox');

function getNextAttemptTime(attemptCount, now) {
  return addMinutes(now, Math.min(2 ** attemptCount, MAX_RETRY_DELAY_MINUTES));
}

/** Stores an event for the platform in the transaction that causes it. */
export function enqueuePlatformEvent(transaction, { managerId, type, data }, now) {
  transaction.create(outbox.doc(), {
    managerId,
    body: JSON.stringify({ type, timestamp: now, data: { managerId, ...data } }),
    attemptCount: 0,
    nextAttemptAt: getNextAttemptTime(0, now),
  });
}

async function postEvent({ id, body }) {
  // The receiver compares the signature's time with its own clock, so this is never the job's `now`.
  const signedAt = new Date();
  const headers = {
    'content-type': 'application/json',
    'webhook-id': id,
    'webhook-timestamp': String(Math.floor(signedAt / 1000)),
    'webhook-signature': new Webhook(PLATFORM_WEBHOOK_SECRET.value()).sign(id, signedAt, body),
  };
  const response = await fetchFromPlatform('POST', '/events', { body, headers });
  await response.body?.cancel();
}

async function scheduleRetry({ id, attemptCount }, now) {
  try {
    await outbox.doc(id).update({
      attemptCount: attemptCount + 1,
      nextAttemptAt: getNextAttemptTime(attemptCount, now),
    });
  } catch (error) {
    // A concurrent attempt has delivered and deleted the entry.
    if (error.code !== GrpcStatus.NOT_FOUND) throw error;
  }
}

function logFailure(entry, error) {
  const attemptCount = entry.attemptCount + 1;
  const { type } = JSON.parse(entry.body);
  const log = attemptCount < ALERT_ATTEMPT_COUNT ? logger.warn : logger.error;
  log(`outbox id=${entry.id} type=${type} attemptCount=${attemptCount}: ${error.message}`);
}

/** Delivers at least once; the platform deduplicates on `webhook-id`. */
export async function deliverOutboxEntry(entry, now) {
  try {
    await postEvent(entry);
  } catch (error) {
    logFailure(entry, error);
    return scheduleRetry(entry, now);
  }
  await outbox.doc(entry.id).delete();
}

export function retryOutbox({ now }) {
  const query = outbox.where('nextAttemptAt', '<=', now).orderBy('nextAttemptAt');
  return processRecords(query, (entry) => deliverOutboxEntry(entry, now));
}
