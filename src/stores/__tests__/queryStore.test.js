import { writeCacheEntry } from '../queryCache';
import { getQueryKey, resetQueries, subscribeToQuery, useQueryStore } from '../queryStore';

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
