import { resolveConfig } from '@vouchline/domain/config';
import { createContext, use, useMemo } from 'react';
import { useMutation } from './useMutation';
import { useQuery } from './useQuery';
import { useServices } from './useServices';
import { useManagerId } from './useSession';

export const AccountContext = createContext(null);

/** Returns `{ manager, bond, config }`, which are loaded before any signed-in screen renders. */
export function useAccount() {
  return use(AccountContext);
}

export function useAccountQuery() {
  const managerId = useManagerId();
  const managerQuery = useQuery({ collection: 'managers', id: managerId });
  const bondQuery = useQuery({ collection: 'bonds', id: managerId });
  const configQuery = useQuery({ collection: 'config', id: 'platform' });

  const manager = managerQuery.data;
  const bond = bondQuery.data;
  const storedConfig = configQuery.data;
  const account = useMemo(() => {
    if (!manager || !bond || !storedConfig) return undefined;
    return { manager, bond, config: resolveConfig(storedConfig, manager.currency) };
  }, [manager, bond, storedConfig]);

  return {
    data: account,
    isDisconnected: [managerQuery, bondQuery, configQuery].some((query) => query.isDisconnected),
    isManagerMissing: managerQuery.isLive && manager === null,
    isSessionRevoked: managerQuery.errorCode === 'permission-denied',
  };
}

export function useClusterCounters() {
  return useQuery({ collection: 'clusterCounters', id: useManagerId() });
}

/** Writes profile and preference fields, the only manager fields that the rules allow. */
export function useUpdateManager() {
  const { database } = useServices();
  const managerId = useManagerId();
  return useMutation((fields) => database.updateManager(managerId, fields));
}
