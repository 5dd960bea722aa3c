import maxBy from 'lodash/maxBy';
import throttle from 'lodash/throttle';
import { create } from 'zustand';
import { clearCache, readCacheEntry, writeCacheEntry } from './queryCache';
import { startQueryListener } from './queryListener';

const CACHE_WRITE_INTERVAL_MS = 2000;

/**
 * Maps a query key to `{ collection, data, syncedAt, isLive, errorCode, isCacheRead }`. `data` is
 * undefined until the cache or the server supplies it.
 */
export const useQueryStore = create(() => ({}));

const subscriptions = new Map();

export function getQueryKey(managerId, descriptor) {
  return `${managerId}:${JSON.stringify(descriptor)}`;
}

function updateEntry(key, fields) {
  useQueryStore.setState((entries) => ({ [key]: { ...entries[key], ...fields } }));
}

function openSubscription(key, { database, managerId, descriptor, isCached }) {
  let isOpen = true;
  let unsavedEntry = null;
  const scheduleSave = throttle(saveEntry, CACHE_WRITE_INTERVAL_MS);

  function saveEntry() {
    if (unsavedEntry) writeCacheEntry(key, unsavedEntry, [...subscriptions.keys()]);
    unsavedEntry = null;
  }

  async function restoreEntry() {
    const hasData = () => useQueryStore.getState()[key]?.data !== undefined;
    const cachedEntry = hasData() ? null : await readCacheEntry(key);
    if (isOpen) updateEntry(key, { ...(hasData() ? null : cachedEntry), isCacheRead: true });
  }

  function handleData(data) {
    const syncedAt = new Date();
    updateEntry(key, { data, syncedAt, isLive: true, errorCode: null });
    if (!isCached) return;
    unsavedEntry = { data, syncedAt };
    scheduleSave();
  }

  updateEntry(key, { collection: descriptor.collection, errorCode: null });
  restoreEntry();
  const listener = startQueryListener({
    database,
    managerId,
    descriptor,
    onData: handleData,
    onFailure: (errorCode) => updateEntry(key, { isLive: false, errorCode }),
  });

  function close() {
    isOpen = false;
    listener.stop();
    // lodash's `flush` would leave its timer running.
    scheduleSave.cancel();
    saveEntry();
    updateEntry(key, isCached ? { isLive: false } : { isLive: false, data: undefined });
    subscriptions.delete(key);
  }
  return { subscriberCount: 0, listener, close };
}

/** Shares one listener between the subscribers of a query. Returns the unsubscribe function. */
export function subscribeToQuery(options) {
  const key = getQueryKey(options.managerId, options.descriptor);
  const subscription = subscriptions.get(key) ?? openSubscription(key, options);
  subscriptions.set(key, subscription);
  subscription.subscriberCount += 1;

  return () => {
    subscription.subscriberCount -= 1;
    const isCurrent = subscriptions.get(key) === subscription;
    if (isCurrent && subscription.subscriberCount === 0) subscription.close();
  };
}

export function reconnectQueries(database) {
  subscriptions.forEach(({ listener }) => listener.restartIfFailed());
  return database.reconnect();
}

/** Stops every listener and removes all account data from memory and storage. */
export function resetQueries() {
  subscriptions.forEach(({ close }) => close());
  useQueryStore.setState({}, true);
  return clearCache();
}

/** Returns the most recently received copy of the record in the loaded lists of `collection`. */
export function findListedRecord(entries, collection, id) {
  const copies = Object.values(entries)
    .filter((entry) => entry.collection === collection && Array.isArray(entry.data))
    .flatMap(({ data }) => data.filter((record) => record.id === id));
  return maxBy(copies, 'receivedAt');
}
