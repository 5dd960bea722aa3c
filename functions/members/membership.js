import { updateBond } from '../bonds/updateBond.js';
import { collections } from '../lib/collections.js';
import { incrementClusterCounters } from '../managers/cluster.js';
import { enqueuePlatformEvent } from '../platform/outbox.js';

const COUNTER_FIELDS = { agent: 'activeAgentCount', rider: 'activeRiderCount' };

/** Returns the bond after the change. */
export function adjustUsedCapacity(transaction, bond, delta, now) {
  return updateBond(transaction, bond, { usedCapacity: bond.usedCapacity + delta }, now);
}

/** Adds (`delta` 1) or subtracts (`delta` -1) a member in the used capacity and the counters. */
export function countActiveMember(transaction, { bond, member }, delta, now) {
  adjustUsedCapacity(transaction, bond, delta * member.operatingLimit, now);
  incrementClusterCounters(transaction, member.managerId, { [COUNTER_FIELDS[member.role]]: delta });
}

/** Sends the member's whole state; the platform keeps the highest `version`. */
export function publishMember(transaction, member, now) {
  const { id, managerId, applicantId, role, status, operatingLimit, version } = member;
  const data = {
    memberId: id,
    applicantId,
    role,
    status,
    isVouched: status === 'active',
    canReceiveTasks: status === 'active',
    operatingLimit,
    version,
  };
  enqueuePlatformEvent(transaction, { managerId, type: 'member.updated', data }, now);
}

/** Writes `changes` as the member's next version, and publishes it. */
export function updateMember(transaction, member, changes, now) {
  const update = { ...changes, version: member.version + 1 };
  transaction.update(collections.members.doc(member.id), update);
  publishMember(transaction, { ...member, ...update }, now);
}

export function buildMemberActivity(member, type, params) {
  return {
    managerId: member.managerId,
    type,
    params: { name: member.name, ...params },
    target: { type: 'member', id: member.id },
    memberId: member.id,
  };
}
