import { useEffect } from 'react';
import { useConnectivityStore } from '../stores/connectivityStore';
import { reconnectQueries } from '../stores/queryStore';
import { useServices } from './useServices';

export function useIsOnline() {
  return useConnectivityStore((state) => state.isOnline);
}

/** Tracks connectivity, and reconnects the listeners when the network or the app comes back. */
export function useConnectivityObserver() {
  const { connectivity, database } = useServices();

  useEffect(
    () =>
      connectivity.observeOnline((isOnline) => {
        if (isOnline && !useConnectivityStore.getState().isOnline) reconnectQueries(database);
        useConnectivityStore.setState({ isOnline });
      }),
    [connectivity, database],
  );

  useEffect(
    () => connectivity.observeForeground(() => reconnectQueries(database)),
    [connectivity, database],
  );
}
