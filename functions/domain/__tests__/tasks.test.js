import * as fc from 'fast-check';
import {
  isTaskStalled,
  MAX_RECENT_VERSION_COUNT,
  mergeTaskUpdate,
  TASK_STATUSES,
} from '../tasks.js';

function getTime(minutes) {
  return new Date(Date.UTC(2026, 5, 1, 9, minutes));
}

function buildUpdate(version, status, overrides) {
  const times = { assignedAt: getTime(0), updatedAt: getTime(version) };
  return { version, status, title: 'Deliver parcel', value: 10_000, ...times, ...overrides };
}

function mergeUpdates(updates) {
  return updates.reduce((task, update) => mergeTaskUpdate(task, update), null);
}

const versionArbitrary = fc.record({
  status: fc.constantFrom(...TASK_STATUSES),
  value: fc.integer({ min: 1, max: 100_000 }),
  rating: fc.option(fc.integer({ min: 1, max: 5 })),
});

const deliveryArbitrary = fc
  .array(versionArbitrary, { minLength: 1, maxLength: 2 * MAX_RECENT_VERSION_COUNT, size: 'max' })
  .chain((versions) => {
    const updates = versions.map((fields, index) => buildUpdate(index + 1, fields.status, fields));
    const repeated = [...updates, ...updates];
    const shuffled = fc.shuffledSubarray(repeated, { minLength: repeated.length });
    return fc.record({ updates: fc.constant(updates), shuffled });
  });

test('any delivery order, with repeats, gives the same task', () => {
  const property = fc.property(deliveryArbitrary, ({ updates, shuffled }) => {
    expect(mergeUpdates(shuffled)).toEqual(mergeUpdates(updates));
  });
  fc.assert(property, { numRuns: 500 });
});

test('an older version only fills in the timeline', () => {
  const task = mergeUpdates([buildUpdate(2, 'in_progress'), buildUpdate(1, 'assigned')]);

  expect(task).toMatchObject({ status: 'in_progress', timeline: [{ version: 1 }, { version: 2 }] });
});

test('a rejection that is delivered before its verification is a dispute', () => {
  const task = mergeUpdates([buildUpdate(2, 'rejected'), buildUpdate(1, 'verified')]);

  expect(task).toMatchObject({ status: 'rejected', isDisputed: true, verifiedAt: getTime(1) });
});

test('a rejection without a verification is not a dispute', () => {
  expect(mergeUpdates([buildUpdate(1, 'rejected')])).toMatchObject({ isDisputed: false });
});

test('a re-verification ends the dispute and restarts the verification time', () => {
  const statuses = ['verified', 'rejected', 'verified'];
  const task = mergeUpdates(statuses.map((status, index) => buildUpdate(index + 1, status)));

  expect(task).toMatchObject({ isDisputed: false, verifiedAt: getTime(3) });
});

test('a corrected value and a late rating keep the verification time', () => {
  const correction = buildUpdate(2, 'verified', { value: 8000, rating: 5 });
  const task = mergeUpdates([buildUpdate(1, 'verified'), correction]);

  expect(task).toMatchObject({ verifiedAt: getTime(1), verifiedValue: 8000, rating: 5 });
});

test('the timeline is bounded and keeps the verification', () => {
  const rejections = Array.from({ length: 200 }, (_, index) => buildUpdate(index + 2, 'rejected'));
  const task = mergeUpdates([buildUpdate(1, 'verified'), ...rejections]);

  expect(task.timeline).toHaveLength(MAX_RECENT_VERSION_COUNT + 1);
  expect(task.isDisputed).toBe(true);
});

test.each([
  ['in_progress', 29, false],
  ['in_progress', 30, true],
  ['verified', 30, false],
])('a task that is %s for %d of 30 minutes has isTaskStalled=%s', (status, minutes, expected) => {
  expect(isTaskStalled({ status, updatedAt: getTime(0) }, 30, getTime(minutes))).toBe(expected);
});
