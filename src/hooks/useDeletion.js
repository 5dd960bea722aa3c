import { listDeletionBlockers } from '@vouchline/domain/deletion';
import { useAccount, useClusterCounters } from './useAccount';
import { combineQueries, useQuery } from './useQuery';
import { useWallet } from './useWallet';

const PENDING_PAYMENT = {
  collection: 'walletTxns',
  where: [['status', '==', 'pending']],
  limit: 1,
};

/** The query's data is `{ blockers, counters, wallet }`. */
export function useDeletionBlockers() {
  const { bond } = useAccount();
  const query = combineQueries({
    counters: useClusterCounters(),
    wallet: useWallet(),
    pendingPayments: useQuery(PENDING_PAYMENT),
  });
  if (!query.data) return query;

  const { counters, wallet, pendingPayments } = query.data;
  const hasPendingPayment = pendingPayments.length > 0;
  const blockers = listDeletionBlockers({ counters, bond, wallet, hasPendingPayment });
  return { ...query, data: { blockers, counters, wallet } };
}
