import { collections } from '../lib/collections.js';
import { findDocument } from '../lib/documents.js';
import { firestore } from '../lib/firebase.js';
import { idempotencyKeys } from '../lib/idempotency.js';
import { iteratePages, processRecords } from '../lib/pagination.js';
import { applicants } from '../members/applicants.js';
import { pushDeliveries } from '../notifications/expo.js';
import { outbox } from '../platform/outbox.js';
import { reportChunks } from '../reports/reportChunks.js';
import { publishedScores } from '../tasks/publishReliability.js';
import { payoutTokens } from '../wallet/payoutTokens.js';

// `activityEvents` is last, because a job that reads one of the others can append to it.
const DELETED_COLLECTIONS = [
  collections.codes,
  collections.requests,
  collections.tasks,
  collections.members,
  collections.periodTotals,
  collections.reports,
  reportChunks,
  collections.devices,
  pushDeliveries,
  publishedScores,
  payoutTokens,
  idempotencyKeys,
  outbox,
  collections.activityEvents,
];

/** Money records stay, with these fields set to null. */
const ERASED_FIELDS = {
  earnings: ['taskTitle', 'memberName'],
  walletTxns: ['taskTitle', 'memberName', 'reason', 'maskedNumber', 'checkoutUrl'],
  wallets: ['payoutAccount'],
};

async function writeOwnedDocuments(collection, managerId, write) {
  const query = collection.where('managerId', '==', managerId).select();
  for await (const records of iteratePages(query)) {
    const batch = firestore.batch();
    for (const { id } of records) write(batch, collection.doc(id));
    await batch.commit();
  }
}

/** An applicant who is also known to another cluster keeps that cluster's part of the record. */
function detachApplicant(applicantId, managerId) {
  const reference = applicants.doc(applicantId);
  return firestore.runTransaction(async (transaction) => {
    const applicant = await findDocument(transaction, reference);
    if (!applicant) return;

    const managerIds = applicant.managerIds.filter((id) => id !== managerId);
    const activePeriods = applicant.activePeriods.filter(
      (period) => period.managerId !== managerId,
    );
    if (managerIds.length === 0) transaction.delete(reference);
    else transaction.update(reference, { managerIds, activePeriods });
  });
}

/** Erases the personal data in every record of a cluster but the manager's. Safe to repeat. */
export async function eraseClusterData(managerId) {
  // First, so that no later task event is attributed to this cluster.
  await processRecords(applicants.where('managerIds', 'array-contains', managerId), ({ id }) =>
    detachApplicant(id, managerId),
  );
  for (const collection of DELETED_COLLECTIONS) {
    await writeOwnedDocuments(collection, managerId, (batch, reference) => batch.delete(reference));
  }
  for (const [collectionName, fields] of Object.entries(ERASED_FIELDS)) {
    const update = Object.fromEntries(fields.map((field) => [field, null]));
    await writeOwnedDocuments(collections[collectionName], managerId, (batch, reference) =>
      batch.update(reference, update),
    );
  }
}
