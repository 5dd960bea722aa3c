import { getMemberLimit } from '@vouchline/domain/capacity';
import { EMPTY_FIGURES } from '@vouchline/domain/taskFigures';
import { collections } from '../lib/collections.js';
import { startActivePeriod } from './applicants.js';
import { countActiveMember, publishMember } from './membership.js';

const INITIAL_PERFORMANCE = {
  ...EMPTY_FIGURES,
  liveTaskCount: 0,
  liveValue: 0,
  completionRate: null,
  avgRating: null,
  isOverLimit: false,
  isCompletionDropping: false,
};

/** Creates the active member of an approved request and returns their id. */
export function createMember(transaction, { manager, bond, config, request, applicant }, now) {
  const reference = collections.members.doc();
  const fields = {
    managerId: manager.id,
    applicantId: request.applicantId,
    requestId: request.id,
    role: request.role,
    name: request.legalName,
    phone: request.phone,
    status: 'active',
    statusReason: null,
    operatingLimit: getMemberLimit(bond, config),
    limitChangedAt: null,
    version: 1,
    joinedAt: now,
    lastActiveAt: now,
    ...INITIAL_PERFORMANCE,
  };
  transaction.create(reference, fields);

  const member = { ...fields, id: reference.id };
  countActiveMember(transaction, { bond, member }, 1, now);
  startActivePeriod(transaction, { applicant, manager, member }, now);
  publishMember(transaction, member, now);
  return member.id;
}
