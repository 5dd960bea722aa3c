import { toRecord } from '@vouchline/domain/timestamps';
import { collections } from '../lib/collections.js';
import { firestore } from '../lib/firebase.js';
import { loadManagerRecords } from '../wallet/loadManagerRecords.js';

const PAGE_SIZE = 1000;
const COLLECTION_NAMES = ['walletTxns', 'earnings', 'tasks', 'members', 'requests', 'periodTotals'];

async function listRecords(transaction, query) {
  const records = [];
  let { docs } = await transaction.get(query.limit(PAGE_SIZE));
  while (docs.length === PAGE_SIZE) {
    records.push(...docs.map(toRecord));
    ({ docs } = await transaction.get(query.startAfter(docs.at(-1)).limit(PAGE_SIZE)));
  }
  return [...records, ...docs.map(toRecord)];
}

async function readLedger(transaction, managerId) {
  const managerRecords = await loadManagerRecords(transaction, managerId);
  const recordLists = await Promise.all(
    COLLECTION_NAMES.map(async (name) => {
      const query = collections[name].where('managerId', '==', managerId);
      return [name, await listRecords(transaction, query)];
    }),
  );
  return { ...managerRecords, ...Object.fromEntries(recordLists) };
}

/** Reads a manager's records as of one instant, without locks, so it is safe on a live cluster. */
export async function loadLedger(managerId) {
  // With a read time, the snapshot is valid for an hour instead of a transaction's 270 seconds.
  const { readTime } = await collections.managers.doc(managerId).get();
  return firestore.runTransaction((transaction) => readLedger(transaction, managerId), {
    readOnly: true,
    readTime,
  });
}
