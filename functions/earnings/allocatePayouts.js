import { getUnallocatedPayoutAmount, selectCoveredEntries } from '@vouchline/domain/earnings';
import { toRecord } from '@vouchline/domain/timestamps';
import { AggregateField } from 'firebase-admin/firestore';
import { collections } from '../lib/collections.js';
import { loadDocument } from '../lib/documents.js';
import { firestore } from '../lib/firebase.js';
import { processRecords } from '../lib/pagination.js';

const PAGE_SIZE = 400;
const WALLET_CONCURRENCY = 20;

async function findCoveredEntries(transaction, wallet) {
  const query = collections.earnings
    .where('managerId', '==', wallet.id)
    .where('status', '==', 'available');
  const totals = await transaction.get(
    query.aggregate({ availableTotal: AggregateField.sum('amount') }),
  );
  const paidAmount = getUnallocatedPayoutAmount(wallet, totals.data().availableTotal);
  if (paidAmount === 0) return [];

  const { docs } = await transaction.get(query.orderBy('createdAt').limit(PAGE_SIZE));
  return selectCoveredEntries(docs.map(toRecord), paidAmount);
}

/** Returns whether another page may remain. */
async function allocatePage(transaction, managerId) {
  const walletReference = collections.wallets.doc(managerId);
  const wallet = await loadDocument(transaction, walletReference);
  if (!wallet.isPayoutAllocationDue) return false;

  const entries = await findCoveredEntries(transaction, wallet);
  for (const { id } of entries) {
    transaction.update(collections.earnings.doc(id), { status: 'withdrawn' });
  }
  const hasNextPage = entries.length === PAGE_SIZE;
  if (!hasNextPage) transaction.update(walletReference, { isPayoutAllocationDue: false });
  return hasNextPage;
}

/**
 * Marks the entries that payouts cover as `withdrawn`. That can exceed one transaction, so each
 * change that affects the coverage only sets `wallet.isPayoutAllocationDue`.
 */
export async function allocatePayouts(managerId) {
  let hasNextPage = true;
  while (hasNextPage) {
    hasNextPage = await firestore.runTransaction((transaction) =>
      allocatePage(transaction, managerId),
    );
  }
}

export function allocateDuePayouts() {
  const query = collections.wallets.where('isPayoutAllocationDue', '==', true);
  return processRecords(query, (wallet) => allocatePayouts(wallet.id), {
    concurrency: WALLET_CONCURRENCY,
  });
}
