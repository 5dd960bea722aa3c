import { collections } from '../lib/collections.js';

/** Writes `changes` and returns the bond after them. */
export function updateBond(transaction, bond, changes, now) {
  transaction.update(collections.bonds.doc(bond.id), { ...changes, updatedAt: now });
  return { ...bond, ...changes };
}

/**
 * Returns the fields that give a funded bond `status`. A release request stays in force, and
 * `status` takes effect if the request is cancelled.
 */
export function buildStatusChange(bond, status) {
  return bond.status === 'release_requested' ? { statusBeforeRelease: status } : { status };
}
