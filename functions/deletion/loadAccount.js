import { collections } from '../lib/collections.js';
import { loadDocuments } from '../lib/documents.js';

/** Loads the manager and the records that `listDeletionBlockers` checks. */
export async function loadAccount(transaction, managerId) {
  const [manager, bond, wallet, counters] = await loadDocuments(transaction, [
    collections.managers.doc(managerId),
    collections.bonds.doc(managerId),
    collections.wallets.doc(managerId),
    collections.clusterCounters.doc(managerId),
  ]);
  const pendingPayments = await transaction.get(
    collections.walletTxns
      .where('managerId', '==', managerId)
      .where('status', '==', 'pending')
      .limit(1),
  );
  return { manager, bond, wallet, counters, hasPendingPayment: !pendingPayments.empty };
}
