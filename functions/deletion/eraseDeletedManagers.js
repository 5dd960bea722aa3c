import { listDeletionBlockers } from '@vouchline/domain/deletion';
import { addHours } from 'date-fns';
import { revokeAllSessions } from '../auth/revokeSessions.js';
import { collections } from '../lib/collections.js';
import { auth, firestore } from '../lib/firebase.js';
import { processRecords } from '../lib/pagination.js';
import { enqueuePlatformEvent } from '../platform/outbox.js';
import { eraseClusterData } from './eraseClusterData.js';
import { loadAccount } from './loadAccount.js';

const POSTPONEMENT_DAYS = 7;

/** Returns whether to erase. `erasureStartedAt` ends the time in which a manager can cancel. */
async function startErasure(transaction, managerId, now) {
  const account = await loadAccount(transaction, managerId);
  const { erasureAt, erasureStartedAt } = account.manager;
  if (erasureStartedAt) return true;
  if (!erasureAt || erasureAt > now) return false;

  // A late payment or earning has arrived since the request, and the manager must withdraw it.
  const isBlocked = listDeletionBlockers(account).length > 0;
  const update = isBlocked
    ? { erasureAt: addHours(now, POSTPONEMENT_DAYS * 24) }
    : { erasureStartedAt: now };
  transaction.update(collections.managers.doc(managerId), update);
  return !isBlocked;
}

async function deleteAuthUser(uid) {
  try {
    await revokeAllSessions(uid);
    await auth.deleteUser(uid);
  } catch (error) {
    // An interrupted run has already deleted the user.
    if (error.code !== 'auth/user-not-found') throw error;
  }
}

async function eraseManager(managerId, now) {
  const isStarted = await firestore.runTransaction((transaction) =>
    startErasure(transaction, managerId, now),
  );
  if (!isStarted) return;

  await deleteAuthUser(managerId);
  await eraseClusterData(managerId);

  // The manager's record is deleted last, so that the next run resumes an interrupted erasure.
  const batch = firestore.batch();
  batch.delete(collections.managers.doc(managerId));
  batch.delete(collections.clusterCounters.doc(managerId));
  enqueuePlatformEvent(batch, { managerId, type: 'manager.deleted', data: {} }, now);
  await batch.commit();
}

export function eraseDeletedManagers({ now }) {
  const query = collections.managers.where('erasureAt', '<=', now).orderBy('erasureAt');
  return processRecords(query, ({ id }) => eraseManager(id, now));
}
