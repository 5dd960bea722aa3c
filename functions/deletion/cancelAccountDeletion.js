import { isBondFunded } from '@vouchline/domain/bonds';
import { findDeletionCancellationViolation } from '@vouchline/domain/deletion';
import { emptySchema } from '@vouchline/domain/fields';
import { recordActivity } from '../lib/activity.js';
import { collections } from '../lib/collections.js';
import { PreconditionError } from '../lib/errors.js';
import { loadCluster } from '../managers/cluster.js';

async function cancelAccountDeletion({ transaction, managerId, now }) {
  const { manager, bond } = await loadCluster(transaction, managerId);

  const violation = findDeletionCancellationViolation(manager);
  if (violation) throw new PreconditionError(violation, { status: manager.status });

  // No member is active, so no capacity is used and the manager cannot be restricted.
  const status = isBondFunded(bond) ? 'active' : 'pending_bond';
  transaction.update(collections.managers.doc(managerId), { status, erasureAt: null });
  const target = { type: 'account', id: managerId };
  recordActivity(transaction, { managerId, type: 'deletion_cancelled', target }, now);
}

export const cancelAccountDeletionAction = {
  name: 'cancelAccountDeletion',
  schema: emptySchema,
  transact: cancelAccountDeletion,
};
