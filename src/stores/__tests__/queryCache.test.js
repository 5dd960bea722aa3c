import { LIVE_TASK_STATUSES } from '@vouchline/domain/tasks';
import times from 'lodash/times';
import { buildMember } from '../../../tests/screens/members';
import { buildTask } from '../../../tests/screens/tasks';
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

test('holds 1,500 members and 500 live tasks at once', async () => {
  const id = 'x'.repeat(36);
  const name = 'Oluwadámiláre Chukwuemeka Adébáyọ̀-Okonkwo';
  const time = new Date();
  const storedFields = { id, managerId: id, applicantId: id, version: 120, receivedAt: time };
  const figures = { jobsCompleted: 1234, rejectedCount: 77, ratingSum: 5321, ratingCount: 1201 };
  const member = buildMember({
    ...storedFields,
    ...figures,
    name,
    requestId: id,
    statusReason: 'x'.repeat(100),
  });
  const task = buildTask({
    ...storedFields,
    memberId: id,
    memberName: name,
    statusChangedAt: time,
    proofUrls: times(3, () => `https://platform.example.com/files/proofs/${id}/${id}.jpg`),
    timeline: LIVE_TASK_STATUSES.map((status, version) => ({
      version,
      status,
      value: 450_000,
      updatedAt: time,
    })),
  });

  await writeCacheEntry('members', { data: times(1500, () => member) });
  await writeCacheEntry('tasks', { data: times(500, () => task) });

  expect((await readCacheEntry('members')).data).toHaveLength(1500);
  expect((await readCacheEntry('tasks')).data).toHaveLength(500);
});
