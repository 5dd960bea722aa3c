import { LIVE_TASK_STATUSES } from '@vouchline/domain/tasks';
import { useQuery } from './useQuery';

/** Each query reads at most this many documents, so Home's cost is the same at any cluster size. */
export const ALERT_QUERY_LIMIT = 3;

const IS_ACTIVE = ['status', '==', 'active'];

function useCandidates(descriptor) {
  return useQuery({ ...descriptor, limit: ALERT_QUERY_LIMIT });
}

function useLastSettledPayment(type) {
  return useQuery({
    collection: 'walletTxns',
    where: [
      ['type', '==', type],
      ['status', 'in', ['succeeded', 'failed']],
    ],
    orderBy: [['createdAt', 'desc']],
    limit: 1,
  });
}

/**
 * Returns, by alert type, a query of the records that are closest to raising that alert. Time limits
 * are applied on the device, so a descriptor and its cache key stay constant.
 */
export function useAlertQueries() {
  return {
    taskStalled: useCandidates({
      collection: 'tasks',
      where: [['status', 'in', LIVE_TASK_STATUSES]],
      orderBy: [['updatedAt', 'asc']],
    }),
    requestExpiring: useCandidates({
      collection: 'requests',
      where: [['status', '==', 'pending']],
      orderBy: [['expiresAt', 'asc']],
    }),
    memberOverLimit: useCandidates({
      collection: 'members',
      where: [IS_ACTIVE, ['isOverLimit', '==', true]],
    }),
    memberDropping: useCandidates({
      collection: 'members',
      where: [IS_ACTIVE, ['isCompletionDropping', '==', true]],
    }),
    memberIdle: useCandidates({
      collection: 'members',
      where: [IS_ACTIVE],
      orderBy: [['lastActiveAt', 'asc']],
    }),
    topUpFailed: useLastSettledPayment('bond_topup'),
    withdrawalFailed: useLastSettledPayment('withdrawal'),
  };
}

/** Returns whether `collection` has no document; undefined until that is known, or if disabled. */
export function useIsCollectionEmpty(collection, { isEnabled = true } = {}) {
  const { data } = useQuery(isEnabled ? { collection, limit: 1 } : null);
  return data && data.length === 0;
}
