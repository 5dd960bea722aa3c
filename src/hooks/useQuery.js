import { useEffect, useEffectEvent } from 'react';
import { getQueryKey, subscribeToQuery, useQueryStore } from '../stores/queryStore';
import { useIsOnline } from './useConnectivity';
import { useServices } from './useServices';
import { useManagerId } from './useSession';

const EMPTY_ENTRY = {};

/**
 * Subscribes to the manager's documents. `descriptor` is `{ collection, id }` or
 * `{ collection, where, orderBy, limit }`; null subscribes to nothing.
 *
 * - `data`: undefined until loaded; null for a missing document.
 * - `isLive`: the server has confirmed `data`, and the listener is connected.
 * - `isDisconnected`: the device is offline or the listener has failed; `data` dates from `syncedAt`.
 */
export function useQuery(descriptor, { isCached = true } = {}) {
  const { database } = useServices();
  const managerId = useManagerId();
  const isOnline = useIsOnline();
  const key = descriptor && managerId ? getQueryKey(managerId, descriptor) : null;

  const subscribe = useEffectEvent(() =>
    subscribeToQuery({ database, managerId, descriptor, isCached }),
  );
  useEffect(() => (key ? subscribe() : undefined), [key]);

  const entry = useQueryStore((entries) => entries[key] ?? EMPTY_ENTRY);
  return {
    data: entry.data,
    syncedAt: entry.syncedAt,
    errorCode: entry.errorCode,
    isLive: isOnline && Boolean(entry.isLive),
    isDisconnected: Boolean(entry.isCacheRead) && (!isOnline || Boolean(entry.errorCode)),
  };
}

/** Combines named results into one, whose `data` is defined once all of them are. */
export function combineQueries(queriesByName) {
  const queries = Object.values(queriesByName);
  const dataEntries = Object.entries(queriesByName).map(([name, query]) => [name, query.data]);
  const isLoaded = queries.every((query) => query.data !== undefined);
  return {
    data: isLoaded ? Object.fromEntries(dataEntries) : undefined,
    syncedAt: isLoaded ? new Date(Math.max(...queries.map((query) => query.syncedAt))) : undefined,
    isLive: queries.every((query) => query.isLive),
    isDisconnected: queries.some((query) => query.isDisconnected),
  };
}
