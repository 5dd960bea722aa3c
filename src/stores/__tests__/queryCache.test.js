import { storage } from '../../services/storage';
import { CACHE_LIMITS, clearCache, readCacheEntry, writeCacheEntry } from '../queryCache';

function buildEntry(byteCount) {
  return { data: 'x'.repeat(byteCount) };
}

test('restores dates as dates', async () => {
  const entry = { data: [{ joinedAt: new Date('2026-03-01T10:00:00Z'), dob: '1990-03-01' }] };

  await writeCacheEntry('members', entry);

  expect(await readCacheEntry('members')).toEqual(entry);
});

test('evicts the oldest entry when the total size exceeds the limit', async () => {
  const entry = buildEntry(CACHE_LIMITS.totalBytes * 0.4);

  for (const key of ['first', 'second', 'third']) await writeCacheEntry(key, entry);

  expect(await readCacheEntry('first')).toBeNull();
  expect(await readCacheEntry('second')).toEqual(entry);
});

test('does not store an entry that Android could not read back', async () => {
  await writeCacheEntry('members', buildEntry(CACHE_LIMITS.entryBytes));

  expect(await readCacheEntry('members')).toBeNull();
});

test('clearing also removes a write that was still queued', async () => {
  writeCacheEntry('members', buildEntry(10));

  await clearCache();

  expect((await storage.getAllKeys()).filter((key) => key.startsWith('cache:'))).toEqual([]);
});
