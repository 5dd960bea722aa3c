import { collections } from '../lib/collections.js';
import { loadDocuments } from '../lib/documents.js';

/** Loads the manager with their bond, wallet and cluster counters. */
export async function loadManagerRecords(reader, managerId) {
  const [manager, bond, wallet, counters] = await loadDocuments(reader, [
    collections.managers.doc(managerId),
    collections.bonds.doc(managerId),
    collections.wallets.doc(managerId),
    collections.clusterCounters.doc(managerId),
  ]);
  return { manager, bond, wallet, counters };
}
