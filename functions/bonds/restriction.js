import { hasCapacityFor } from '@vouchline/domain/capacity';
import { recordActivity } from '../lib/activity.js';
import { collections } from '../lib/collections.js';

function changeManagerStatus(transaction, { managerId, status, activityType }, now) {
  transaction.update(collections.managers.doc(managerId), { status });
  const target = { type: 'wallet', id: managerId };
  recordActivity(transaction, { managerId, type: activityType, target }, now);
}

/** `bond` is the bond after the change that the same transaction writes. */
export function restrictIfOverCapacity(transaction, { manager, bond }, now) {
  if (manager.status !== 'active' || hasCapacityFor(bond, 0)) return;

  const change = { status: 'restricted', activityType: 'manager_restricted' };
  changeManagerStatus(transaction, { managerId: manager.id, ...change }, now);
}

/** `bond` is the bond after a top-up, the only change that lifts a restriction. */
export function liftRestrictionIfWithinCapacity(transaction, { manager, bond }, now) {
  if (manager.status !== 'restricted' || !hasCapacityFor(bond, 0)) return;

  const change = { status: 'active', activityType: 'restriction_lifted' };
  changeManagerStatus(transaction, { managerId: manager.id, ...change }, now);
}
