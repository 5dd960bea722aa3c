import { collections } from '../lib/collections.js';
import { loadManagerRecords } from '../wallet/loadManagerRecords.js';

/** Loads the manager and the records that `listDeletionBlockers` checks. */
export async function loadAccount(transaction, managerId) {
  const records = await loadManagerRecords(transaction, managerId);
  const pendingPayments = await transaction.get(
    collections.walletTxns
      .where('managerId', '==', managerId)
      .where('status', '==', 'pending')
      .limit(1),
  );
  return { ...records, hasPendingPayment: !pendingPayments.empty };
}
