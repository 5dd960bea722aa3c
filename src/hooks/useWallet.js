import { useQuery } from './useQuery';
import { useManagerId } from './useSession';

export function useWallet() {
  return useQuery({ collection: 'wallets', id: useManagerId() });
}
