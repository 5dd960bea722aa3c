import orderBy from 'lodash/orderBy';
import { assertQueryIndexed } from '../indexes/assertQueryIndexed';

const OPERATORS = {
  '==': (actual, expected) => actual === expected,
  '<': (actual, expected) => actual < expected,
  '<=': (actual, expected) => actual <= expected,
  '>': (actual, expected) => actual > expected,
  '>=': (actual, expected) => actual >= expected,
  in: (actual, expected) => expected.includes(actual),
};

function runQuery(records, { id, where = [], orderBy: orders = [], limit }) {
  if (id) return records.find((record) => record.id === id) ?? null;

  const matches = records.filter((record) =>
    where.every(([field, operator, value]) => OPERATORS[operator](record[field], value)),
  );
  const fields = orders.map(([field]) => field);
  const directions = orders.map(([, direction]) => direction);
  return orderBy(matches, fields, directions).slice(0, limit);
}

function assertDescriptorIndexed({ id, where = [], ...descriptor }) {
  if (!id) assertQueryIndexed({ ...descriptor, where: [['managerId', '=='], ...where] });
}

function stampRecord(record) {
  return { receivedAt: new Date(), ...record };
}

/**
 * The database service over `{ collection: [records] }`. A collection set to `'loading'` never
 * answers, and one set to `'error'` fails.
 */
export function createMemoryDatabase(initialCollections) {
  const listeners = new Set();
  const collections = Object.fromEntries(
    Object.entries(initialCollections).map(([name, records]) => [
      name,
      Array.isArray(records) ? records.map(stampRecord) : records,
    ]),
  );

  function notifyListener({ descriptor, onData, onError }) {
    const records = collections[descriptor.collection] ?? [];
    if (records === 'error') onError({ code: 'internal' });
    else if (records !== 'loading') onData(runQuery(records, descriptor));
  }

  function setCollection(name, records) {
    collections[name] = records;
    [...listeners]
      .filter(({ descriptor }) => descriptor.collection === name)
      .forEach(notifyListener);
  }

  /** Adds a record, or merges fields into the one with the same id. */
  function saveRecord(name, fields) {
    const records = collections[name] ?? [];
    const previous = records.find(({ id }) => id === fields.id);
    const record = { ...previous, receivedAt: new Date(), isLiveUpdate: true, ...fields };
    setCollection(name, [...records.filter((item) => item !== previous), record]);
  }

  return {
    setCollection,
    saveRecord,
    subscribe(listener) {
      assertDescriptorIndexed(listener.descriptor);
      listeners.add(listener);
      Promise.resolve().then(() => listeners.has(listener) && notifyListener(listener));
      return () => listeners.delete(listener);
    },
    reconnect: jest.fn(async () => {}),
    updateManager: jest.fn(async (id, fields) => saveRecord('managers', { id, ...fields })),
    markActivityRead: jest.fn(async (id) =>
      saveRecord('managers', { id, activityReadAt: new Date() }),
    ),
    saveDevice: jest.fn(async () => {}),
    deleteDevice: jest.fn(async () => {}),
  };
}
