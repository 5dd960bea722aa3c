import { usePagedQuery } from './usePagedQuery';
import { useQuery } from './useQuery';

const RECENT_DAY_COUNT = 30;
const CONTRIBUTION_PAGE_SIZE = 5;

// A period without a closed task has no record, so the newest N records can span more than N
// periods: callers select by `startDate`.

/** Returns the cluster's newest `limit` day totals, up to `lastDate` if one is given. */
export function useClusterDays({ limit, lastDate }) {
  return useQuery({
    collection: 'periodTotals',
    where: [
      ['scope', '==', 'cluster'],
      ['period', '==', 'day'],
      ...(lastDate ? [['startDate', '<=', lastDate]] : []),
    ],
    orderBy: [['startDate', 'desc']],
    limit,
  });
}

export function useRecentClusterDays() {
  return useClusterDays({ limit: RECENT_DAY_COUNT });
}

/** Returns the member's newest `weekCount` week totals, newest first. */
export function useMemberWeeks(memberId, weekCount) {
  return useQuery({
    collection: 'periodTotals',
    where: [
      ['memberId', '==', memberId],
      ['period', '==', 'week'],
    ],
    orderBy: [['startDate', 'desc']],
    limit: weekCount,
  });
}

/** Returns the totals of the members who earned in one period, highest earnings first. */
export function useMemberContributions({ period, startDate }) {
  const descriptor = {
    collection: 'periodTotals',
    where: [
      ['scope', '==', 'member'],
      ['period', '==', period],
      ['startDate', '==', startDate],
      ['earnedAmount', '>', 0],
    ],
    orderBy: [['earnedAmount', 'desc']],
  };
  return usePagedQuery(descriptor, CONTRIBUTION_PAGE_SIZE);
}
