import { changeMemberStatusSchema, findStatusChangeViolation } from '@vouchline/domain/members';
import { recordActivity } from '../lib/activity.js';
import { collections } from '../lib/collections.js';
import { loadOwnedDocument } from '../lib/documents.js';
import { PreconditionError } from '../lib/errors.js';
import { loadCluster } from '../managers/cluster.js';
import { endActivePeriod, findApplicant, startActivePeriod } from './applicants.js';
import { buildMemberActivity, countActiveMember, updateMember } from './membership.js';

const ACTIVITY_TYPE_BY_STATUS = {
  active: 'member_reinstated',
  suspended: 'member_suspended',
  removed: 'member_removed',
};

async function loadMembership(transaction, managerId, memberId) {
  const member = await loadOwnedDocument(transaction, collections.members.doc(memberId), managerId);
  const { manager, bond } = await loadCluster(transaction, managerId);
  const applicant = await findApplicant(transaction, member.applicantId);
  return { manager, bond, member, applicant };
}

async function changeMemberStatus({ transaction, managerId, input, now }, status) {
  const membership = await loadMembership(transaction, managerId, input.memberId);
  const { member, applicant } = membership;

  const violation = findStatusChangeViolation(membership, status);
  if (violation) throw new PreconditionError(violation, { memberId: member.id });

  if (status === 'active') {
    countActiveMember(transaction, membership, 1, now);
    startActivePeriod(transaction, membership, now);
  } else if (member.status === 'active') {
    countActiveMember(transaction, membership, -1, now);
    endActivePeriod(transaction, applicant, now);
  }
  const { reason } = input;
  updateMember(transaction, member, { status, statusReason: reason }, now);
  const activity = buildMemberActivity(member, ACTIVITY_TYPE_BY_STATUS[status], { reason });
  recordActivity(transaction, activity, now);
}

function createStatusAction(name, status) {
  return {
    name,
    schema: changeMemberStatusSchema,
    transact: (context) => changeMemberStatus(context, status),
  };
}

export const suspendMemberAction = createStatusAction('suspendMember', 'suspended');
export const reinstateMemberAction = createStatusAction('reinstateMember', 'active');
export const removeMemberAction = createStatusAction('removeMember', 'removed');
