// Runs the real server code in this process, at any `now`. Used by the seed, tests and benchmarks.
import { randomUUID } from 'node:crypto';
import { toRecord } from '@vouchline/domain/timestamps';
import { executeAction } from '../functions/lib/action.js';
import { firestore } from '../functions/lib/firebase.js';
import { processPlatformEvent } from '../functions/platform/processEvent.js';

if (!process.env.FIRESTORE_EMULATOR_HOST) {
  throw new Error('FIRESTORE_EMULATOR_HOST is not set; import dev/loadEnvironment.js first');
}

export function callAction(action, managerId, input = {}, now = new Date()) {
  const data = { idempotencyKey: randomUUID(), ...input };
  return executeAction(action, { managerId, data, now });
}

/** Returns the endpoint's reply, `{ status, body }`. */
export function sendEvent(type, data, { eventId = randomUUID(), now = new Date() } = {}) {
  // The JSON round trip gives the handler what it receives over HTTP: dates as ISO strings.
  const payload = JSON.parse(JSON.stringify({ type, timestamp: now, data }));
  return processPlatformEvent({ eventId, payload, now });
}

export async function readRecord(collectionName, id) {
  return toRecord(await firestore.collection(collectionName).doc(id).get());
}

export async function listRecords(collectionName, managerId) {
  const query = firestore.collection(collectionName).where('managerId', '==', managerId);
  return (await query.get()).docs.map(toRecord);
}
