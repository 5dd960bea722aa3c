import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';
import { hasCapacityFor } from './capacity.js';
import { amountSchema, idSchema, reasonSchema } from './fields.js';

const IDLE_DAYS = 7;

export const changeMemberStatusSchema = z.object({ memberId: idSchema, reason: reasonSchema });

export const memberLimitChangedSchema = z.object({
  applicantId: idSchema,
  operatingLimit: amountSchema,
});

/** Returns why the bond cannot back one more active member with `operatingLimit`. */
export function findVouchingViolation({ manager, bond }, operatingLimit) {
  if (manager.status === 'deletion_requested') return 'deletion_requested';
  if (manager.status === 'restricted') return 'manager_restricted';
  if (manager.status === 'pending_bond' || operatingLimit === 0) return 'bond_not_funded';
  if (bond.status === 'release_requested') return 'bond_release_requested';
  return hasCapacityFor(bond, operatingLimit) ? null : 'capacity_exceeded';
}

/** `nextStatus` is `suspended`, `active` (a reinstatement) or `removed`. */
export function findStatusChangeViolation({ manager, bond, member }, nextStatus) {
  if (member.status === 'removed') return 'member_removed';
  if (member.status === nextStatus) return `member_already_${nextStatus}`;
  if (nextStatus !== 'active') return null;
  return findVouchingViolation({ manager, bond }, member.operatingLimit);
}

export function isMemberIdle(member, now) {
  return now - member.lastActiveAt >= IDLE_DAYS * millisecondsInDay;
}

/** Returns the most urgent reason that an active member needs the manager's attention, or null. */
export function findAttentionCause(member, now) {
  if (member.status !== 'active') return null;
  if (member.isOverLimit) return 'over_limit';
  if (member.isCompletionDropping) return 'completion_dropping';
  return isMemberIdle(member, now) ? 'idle' : null;
}
