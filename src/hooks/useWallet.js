import { usePagedQuery } from './usePagedQuery';
import { useQuery } from './useQuery';
import { useRecord } from './useRecord';
import { useManagerId } from './useSession';

const NEWEST_FIRST = { collection: 'walletTxns', orderBy: [['createdAt', 'desc']] };

export function useWallet() {
  return useQuery({ collection: 'wallets', id: useManagerId() });
}

/** `types` is a list of transaction types, or null for all of them. */
export function useTransactionList(types) {
  return usePagedQuery(types ? { ...NEWEST_FIRST, where: [['type', 'in', types]] } : NEWEST_FIRST);
}

export function useTransaction(transactionId) {
  return useRecord('walletTxns', transactionId);
}

/** `data` is the newest transaction of `type`, or null if there is none. */
export function useLatestTransaction(type) {
  const query = useQuery({ ...NEWEST_FIRST, where: [['type', '==', type]], limit: 1 });
  return { ...query, data: query.data && (query.data[0] ?? null) };
}
