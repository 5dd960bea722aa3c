import { resolveConfig } from '@vouchline/domain/config';
import { configReference } from '../config/loadConfig.js';
import { collections } from '../lib/collections.js';
import { loadDocuments, toIncrements } from '../lib/documents.js';

/** Loads the manager, their bond, and the config in their currency. */
export async function loadCluster(reader, managerId) {
  const [manager, bond, storedConfig] = await loadDocuments(reader, [
    collections.managers.doc(managerId),
    collections.bonds.doc(managerId),
    configReference,
  ]);
  return { manager, bond, config: resolveConfig(storedConfig, manager.currency) };
}

export function incrementClusterCounters(transaction, managerId, deltas) {
  transaction.update(collections.clusterCounters.doc(managerId), toIncrements(deltas));
}
