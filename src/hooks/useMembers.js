import unionBy from 'lodash/unionBy';
import { useMemo } from 'react';
import { usePagedQuery } from './usePagedQuery';
import { combineQueries, useQuery } from './useQuery';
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

export const RECENT_REMOVED_COUNT = 25;

const CURRENT_MEMBERS = {
  collection: 'members',
  where: [['status', 'in', ['active', 'suspended']]],
};

const REMOVED_MEMBERS = {
  collection: 'members',
  where: [['status', '==', 'removed']],
  orderBy: [['lastActiveAt', 'desc']],
};

/**
 * Subscribes to every current member, so that search works offline. Removed members accumulate, so
 * only the most recently active ones are read unless `includesAllRemoved`. The rows are unordered.
 */
export function useMemberList({ includesAllRemoved = false } = {}) {
  const current = useQuery(CURRENT_MEMBERS);
  const recentRemoved = useQuery({ ...REMOVED_MEMBERS, limit: RECENT_REMOVED_COUNT });
  const hasOlderRemoved = recentRemoved.data?.length === RECENT_REMOVED_COUNT;
  const allRemoved = useQuery(includesAllRemoved && hasOlderRemoved ? REMOVED_MEMBERS : null);

  const members = useMemo(
    () =>
      current.data &&
      recentRemoved.data &&
      // Removal is final, so a removed record outranks a cached current one.
      unionBy(recentRemoved.data, allRemoved.data, current.data, 'id'),
    [current.data, recentRemoved.data, allRemoved.data],
  );
  return { ...combineQueries({ current, recentRemoved }), data: members };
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
