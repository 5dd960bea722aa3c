import { setTimeout as sleep } from 'node:timers/promises';
import { emptySchema } from '@vouchline/domain/fields';
import { addDays, getUnixTime } from 'date-fns';
import { recordActivity } from '../lib/activity.js';
import { collections } from '../lib/collections.js';
import { auth, firestore } from '../lib/firebase.js';
import { processRecords } from '../lib/pagination.js';

/** Read by firestore.rules. A record need only outlive the ID tokens, which last one hour. */
const sessionRevocations = firestore.collection('sessionRevocations');

/** `auth_time` is in whole seconds, so a revocation spares the sessions of its own second. */
async function waitForNextSecond() {
  const nextSecond = getUnixTime(new Date()) + 1;
  while (Date.now() < nextSecond * 1000) await sleep(nextSecond * 1000 - Date.now());
  return nextSecond;
}

/** Ends every existing session of `uid` in Auth, callables and Firestore, and stops their push. */
export async function revokeAllSessions(uid) {
  const minAuthTime = await waitForNextSecond();
  await sessionRevocations.doc(uid).set({ minAuthTime, deleteAt: addDays(new Date(), 1) });
  await processRecords(collections.devices.where('managerId', '==', uid), ({ id }) =>
    collections.devices.doc(id).delete(),
  );
  // Last, so that the caller's session can still retry after a failure above.
  await auth.revokeRefreshTokens(uid);
}

function recordRevocation({ transaction, managerId, now }) {
  const target = { type: 'account', id: managerId };
  recordActivity(transaction, { managerId, type: 'sessions_revoked', target }, now);
}

export const revokeSessionsAction = {
  name: 'revokeSessions',
  schema: emptySchema,
  transact: recordRevocation,
  async afterCommit({ managerId }) {
    await revokeAllSessions(managerId);
    return {};
  },
};
