import { memberLimitChangedSchema } from '@vouchline/domain/members';
import { startOfSecond } from 'date-fns';
import { restrictIfOverCapacity } from '../bonds/restriction.js';
import { recordActivity } from '../lib/activity.js';
import { collections } from '../lib/collections.js';
import { loadDocument } from '../lib/documents.js';
import { PreconditionError } from '../lib/errors.js';
import { loadCluster } from '../managers/cluster.js';
import { applicants } from './applicants.js';
import { adjustUsedCapacity, buildMemberActivity, updateMember } from './membership.js';

async function loadCurrentMember(transaction, applicantId) {
  const { memberId } = await loadDocument(transaction, applicants.doc(applicantId));
  if (!memberId) throw new PreconditionError('applicant_not_member', { applicantId });

  const member = await loadDocument(transaction, collections.members.doc(memberId));
  if (member.status === 'removed') throw new PreconditionError('member_removed', { memberId });
  return member;
}

async function changeMemberLimit({ transaction, data, timestamp, now }) {
  const { applicantId, operatingLimit } = data;
  const member = await loadCurrentMember(transaction, applicantId);
  // An event from before the approval concerns an earlier membership, in another cluster.
  if (timestamp < (member.limitChangedAt ?? startOfSecond(member.joinedAt))) return;
  const { manager, bond } = await loadCluster(transaction, member.managerId);

  const isOverLimit = member.liveValue > operatingLimit;
  updateMember(
    transaction,
    member,
    { operatingLimit, isOverLimit, limitChangedAt: timestamp },
    now,
  );

  const delta = operatingLimit - member.operatingLimit;
  if (delta === 0) return;

  const activity = buildMemberActivity(member, 'member_limit_changed', { amount: operatingLimit });
  recordActivity(transaction, activity, now);
  if (member.status === 'active') {
    const changedBond = adjustUsedCapacity(transaction, bond, delta, now);
    restrictIfOverCapacity(transaction, { manager, bond: changedBond }, now);
  }
}

export const memberLimitChangedHandler = {
  schema: memberLimitChangedSchema,
  transact: changeMemberLimit,
};
