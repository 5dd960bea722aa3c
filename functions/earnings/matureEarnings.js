import { collections } from '../lib/collections.js';
import { loadDocuments } from '../lib/documents.js';
import { firestore } from '../lib/firebase.js';
import { iteratePages } from '../lib/pagination.js';
import { updateWallet } from '../wallet/ledger.js';
import { allocateDuePayouts } from './allocatePayouts.js';
import { createEarningTxn } from './earningTxn.js';

async function creditEntries(transaction, entries, now) {
  // A dispute or another run can change an entry after the query has returned it.
  const references = entries.map(({ id }) => collections.earnings.doc(id));
  const dueEntries = (await loadDocuments(transaction, references)).filter(
    ({ status, availableAt }) => status === 'pending' && availableAt <= now,
  );
  if (dueEntries.length === 0) return;

  for (const earning of dueEntries) {
    transaction.update(collections.earnings.doc(earning.id), { status: 'available' });
    createEarningTxn(transaction, { earning, amount: earning.amount }, now);
  }
  const total = dueEntries.reduce((sum, { amount }) => sum + amount, 0);
  const deltas = { pendingBalance: -total, availableBalance: total };
  updateWallet(transaction, entries[0].managerId, deltas, { isPayoutAllocationDue: true });
}

/** Runs one transaction per manager, concurrently, and returns the errors. */
async function creditPage(entries, now) {
  const managerIds = [...new Set(entries.map(({ managerId }) => managerId))];
  const outcomes = await Promise.allSettled(
    managerIds.map((managerId) => {
      const managerEntries = entries.filter((entry) => entry.managerId === managerId);
      return firestore.runTransaction((transaction) =>
        creditEntries(transaction, managerEntries, now),
      );
    }),
  );
  return outcomes.filter(({ status }) => status === 'rejected').map(({ reason }) => reason);
}

/** Credits the entries whose hold period has ended. One manager's failure does not block others. */
export async function matureEarnings({ now }) {
  const query = collections.earnings
    .where('status', '==', 'pending')
    .where('availableAt', '<=', now)
    .orderBy('availableAt');

  const errors = [];
  for await (const entries of iteratePages(query)) errors.push(...(await creditPage(entries, now)));
  await allocateDuePayouts();
  if (errors.length > 0) {
    throw new AggregateError(errors, `failedTransactionCount=${errors.length}`);
  }
}
