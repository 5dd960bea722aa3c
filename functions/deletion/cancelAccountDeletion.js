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

  // The release of a fully forfeited bond can be approved after the deletion request.
  const status = isBondFunded(bond) ? manager.statusBeforeDeletion : 'pending_bond';
  const changes = { status, statusBeforeDeletion: null, erasureAt: null };
  transaction.update(collections.managers.doc(managerId), changes);
  const target = { type: 'account', id: managerId };
  recordActivity(transaction, { managerId, type: 'deletion_cancelled', target }, now);
}

export const cancelAccountDeletionAction = {
  name: 'cancelAccountDeletion',
  schema: emptySchema,
  transact: cancelAccountDeletion,
};
