import { isBondFunded } from '@vouchline/domain/bonds';
import { hasCapacityFor } from '@vouchline/domain/capacity';
import { collections } from '../lib/collections.js';
import { loadDocuments } from '../lib/documents.js';
import { recordTxnActivity } from '../wallet/ledger.js';
import { creditReleasedAmount } from './creditReleasedAmount.js';
import { liftRestrictionIfWithinCapacity } from './restriction.js';
import { buildStatusChange, updateBond } from './updateBond.js';

/** A checkout can settle after the bond was released, or after deletion was requested. */
function canAcceptTopUp({ manager, bond, topUp }) {
  if (manager.status === 'deletion_requested') return false;
  return isBondFunded(bond) || topUp.canOpenBond;
}

function addToBond(transaction, { manager, bond, topUp }, now) {
  const amount = bond.amount + topUp.amount;
  const isWithinCapacity = hasCapacityFor({ ...bond, amount }, 0);
  const statusChange = isWithinCapacity ? buildStatusChange(bond, 'active') : {};
  const updatedBond = updateBond(transaction, bond, { amount, ...statusChange }, now);

  if (manager.status === 'pending_bond') {
    transaction.update(collections.managers.doc(manager.id), { status: 'active' });
  }
  liftRestrictionIfWithinCapacity(transaction, { manager, bond: updatedBond }, now);
}

/** Applies the change of `topUp.status` to `result.status`. */
export async function settleTopUp(transaction, topUp, result, now) {
  if (result.status === 'failed') {
    const activity = { type: 'bond_topup_failed', params: { reason: result.reason } };
    recordTxnActivity(transaction, topUp, activity, now);
    return;
  }

  const { managerId, amount } = topUp;
  const [manager, bond] = await loadDocuments(transaction, [
    collections.managers.doc(managerId),
    collections.bonds.doc(managerId),
  ]);
  if (canAcceptTopUp({ manager, bond, topUp })) {
    recordTxnActivity(transaction, topUp, { type: 'bond_topup_succeeded' }, now);
    addToBond(transaction, { manager, bond, topUp }, now);
  } else {
    creditReleasedAmount(transaction, { managerId, amount }, now);
  }
}
