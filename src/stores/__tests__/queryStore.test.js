import { CACHE_LIMITS, readCacheEntry, writeCacheEntry } from '../queryCache';
import {
  findListedRecord,
  getQueryKey,
  resetQueries,
  subscribeToQuery,
  useQueryStore,
} from '../queryStore';

const DESCRIPTOR = { collection: 'members' };
const KEY = getQueryKey('manager-1', DESCRIPTOR);
const ROWS = [{ id: 'member-1' }];

let database;

beforeEach(() => {
  jest.useFakeTimers();
  database = { subscribe: jest.fn(() => jest.fn()) };
});

function subscribe(managerId = 'manager-1') {
  return subscribeToQuery({ database, managerId, descriptor: DESCRIPTOR, isCached: true });
}

function getListener() {
  return database.subscribe.mock.lastCall[0];
}

function getEntry(key = KEY) {
  return useQueryStore.getState()[key];
}

test('two subscribers share one listener', () => {
  subscribe();
  subscribe();

  expect(database.subscribe).toHaveBeenCalledTimes(1);
});

test('the listener stops when its last subscriber leaves', () => {
  const unsubscribe = subscribe();

  unsubscribe();

  expect(database.subscribe.mock.results[0].value).toHaveBeenCalled();
});

test('supplies cached rows before the server answers', async () => {
  await writeCacheEntry(KEY, { data: ROWS });

  subscribe();
  await jest.advanceTimersByTimeAsync(0);

  expect(getEntry().data).toEqual(ROWS);
});

test('cached rows do not replace rows from the server', async () => {
  await writeCacheEntry(KEY, { data: ROWS });

  subscribe();
  getListener().onData([]);
  await jest.advanceTimersByTimeAsync(0);

  expect(getEntry().data).toEqual([]);
});

test("does not supply another manager's cached rows", async () => {
  await writeCacheEntry(KEY, { data: ROWS });

  subscribe('manager-2');
  await jest.advanceTimersByTimeAsync(0);

  expect(getEntry(getQueryKey('manager-2', DESCRIPTOR)).data).toBeUndefined();
});

test('keeps the last snapshot while disconnected', () => {
  subscribe();
  getListener().onData(ROWS);

  getListener().onDisconnect();
  jest.advanceTimersByTime(2000);

  expect(getEntry()).toMatchObject({ data: ROWS, isLive: false, errorCode: 'unavailable' });
});

test('a short disconnection is not reported', () => {
  subscribe();

  getListener().onDisconnect();
  getListener().onData(ROWS);
  jest.advanceTimersByTime(2000);

  expect(getEntry().isLive).toBe(true);
});

test('doubles the resubscription delay after each error', () => {
  subscribe();
  getListener().onError({ code: 'internal' });
  jest.advanceTimersByTime(1000);
  getListener().onError({ code: 'internal' });

  jest.advanceTimersByTime(1999);
  expect(database.subscribe).toHaveBeenCalledTimes(2);
  jest.advanceTimersByTime(1);
  expect(database.subscribe).toHaveBeenCalledTimes(3);
});

test('a reset removes the rows from memory and from the cache', async () => {
  subscribe();
  getListener().onData(ROWS);

  await resetQueries();
  subscribe();
  await jest.advanceTimersByTimeAsync(0);

  expect(getEntry().data).toBeUndefined();
});

test('visits to many records do not evict the cache entry of an open query', async () => {
  subscribe();
  getListener().onData(ROWS);

  for (let index = 0; index < CACHE_LIMITS.entryCount; index += 1) {
    const descriptor = { collection: 'tasks', id: `task-${index}` };
    const unsubscribe = subscribeToQuery({
      database,
      managerId: 'manager-1',
      descriptor,
      isCached: true,
    });
    getListener().onData({ id: descriptor.id });
    unsubscribe();
  }

  expect(await readCacheEntry(KEY)).toMatchObject({ data: ROWS });
});

test('a record that is in two lists is taken from the one that received it last', () => {
  const pending = { id: 'request-1', status: 'pending', receivedAt: new Date(1000) };
  const approved = { id: 'request-1', status: 'approved', receivedAt: new Date(2000) };
  const entries = {
    pending: { collection: 'requests', data: [pending] },
    decided: { collection: 'requests', data: [approved] },
  };

  expect(findListedRecord(entries, 'requests', 'request-1')).toBe(approved);
});

test('closing a query saves its last snapshot and leaves no timer', async () => {
  const unsubscribe = subscribe();
  getListener().onData([]);
  getListener().onData(ROWS);

  unsubscribe();

  expect(await readCacheEntry(KEY)).toMatchObject({ data: ROWS });
  expect(jest.getTimerCount()).toBe(0);
});
