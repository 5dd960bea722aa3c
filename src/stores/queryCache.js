import partition from 'lodash/partition';
import { storage } from '../services/storage';

const KEY_PREFIX = 'cache:';
const VERSION_PREFIX = `${KEY_PREFIX}v1:`;
const INDEX_KEY = `${VERSION_PREFIX}index`;

// AsyncStorage on Android holds 6 MB in total and about 2 MB per entry.
export const CACHE_LIMITS = { entryBytes: 1_800_000, totalBytes: 4_000_000, entryCount: 200 };

let lastOperation = Promise.resolve();

/** Runs operations in order, so that a write cannot land after the clear at sign-out. */
function enqueueOperation(operation) {
  // The cache is a copy: after a storage failure the app works from the network.
  lastOperation = lastOperation.then(operation).catch((error) => {
    console.warn(`cache operation failed: ${error.message}`);
  });
  return lastOperation;
}

function serializeEntry(entry) {
  return JSON.stringify(entry, function encodeDate(key, value) {
    return this[key] instanceof Date ? { $date: this[key].getTime() } : value;
  });
}

function deserializeEntry(text) {
  return JSON.parse(text, (key, value) => (value?.$date ? new Date(value.$date) : value));
}

/** `index` is ordered by priority; returns its longest prefix that is within the limits. */
function selectRetainedItems(index) {
  let totalBytes = 0;
  return index.slice(0, CACHE_LIMITS.entryCount).filter(({ byteCount }) => {
    totalBytes += byteCount;
    return totalBytes <= CACHE_LIMITS.totalBytes;
  });
}

export function readCacheEntry(queryKey) {
  return enqueueOperation(async () => {
    const text = await storage.getItem(VERSION_PREFIX + queryKey);
    return text && deserializeEntry(text);
  });
}

/** The entries of `openQueryKeys` are evicted last: a cold start needs the account and the tabs. */
export function writeCacheEntry(queryKey, entry, openQueryKeys = []) {
  return enqueueOperation(async () => {
    const key = VERSION_PREFIX + queryKey;
    const text = serializeEntry(entry);
    const byteCount = new TextEncoder().encode(text).length;
    if (byteCount > CACHE_LIMITS.entryBytes) return;

    const previousIndex = JSON.parse(await storage.getItem(INDEX_KEY)) ?? [];
    const newestFirst = [{ key, byteCount }, ...previousIndex.filter((item) => item.key !== key)];
    const openKeys = new Set([key, ...openQueryKeys.map((openKey) => VERSION_PREFIX + openKey)]);
    const index = partition(newestFirst, (item) => openKeys.has(item.key)).flat();
    const retainedItems = selectRetainedItems(index);
    const evictedKeys = index.slice(retainedItems.length).map((item) => item.key);

    if (evictedKeys.length > 0) await storage.multiRemove(evictedKeys);
    await storage.multiSet([
      [key, text],
      [INDEX_KEY, JSON.stringify(retainedItems)],
    ]);
  });
}

export function clearCache() {
  return enqueueOperation(async () => {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    if (keys.length > 0) await storage.multiRemove(keys);
  });
}
