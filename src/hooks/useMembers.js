import { usePagedQuery } from './usePagedQuery';
import { useQuery } from './useQuery';
import { useRecord } from './useRecord';

const DECISION_PAGE_SIZE = 5;
const DECISION_TYPES = [
  'request_approved',
  'member_suspended',
  'member_reinstated',
  'member_removed',
  'member_limit_changed',
  'bond_penalized',
];

/** Subscribes to every member, so that search works offline. The rows are in no useful order. */
export function useMemberList() {
  return useQuery({ collection: 'members' });
}

export function useMember(memberId) {
  return useRecord('members', memberId);
}

export function useMemberDecisions(memberId) {
  const descriptor = {
    collection: 'activityEvents',
    where: [
      ['memberId', '==', memberId],
      ['type', 'in', DECISION_TYPES],
    ],
    orderBy: [['createdAt', 'desc']],
  };
  return usePagedQuery(descriptor, DECISION_PAGE_SIZE);
}
