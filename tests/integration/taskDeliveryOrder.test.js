import { randomUUID } from 'node:crypto';
import { hasFigures, sumFigures } from '@vouchline/domain/taskFigures';
import { TASK_STATUSES } from '@vouchline/domain/tasks';
import { addDays } from 'date-fns';
import * as fc from 'fast-check';
import { listRecords, readRecord } from '../../dev/server.js';
import { configurePlatform, createFundedManager } from './support/managers.js';
import { createActiveMember } from './support/members.js';
import { createVerifiedTask, updateTask } from './support/tasks.js';

const JOINED_AT = new Date('2026-03-02T08:00:00Z');
const ASSIGNED_AT = new Date('2026-03-26T09:00:00Z');
const NOW = new Date('2026-04-10T09:00:00Z');

beforeAll(() => configurePlatform());

function omitIds({ id, taskId, managerId, memberId, applicantId, requestId, ...fields }) {
  return fields;
}

async function readState({ managerId, memberId, taskId }) {
  const records = await Promise.all([
    readRecord('tasks', taskId),
    readRecord('earnings', taskId),
    readRecord('members', memberId),
    readRecord('wallets', managerId),
    readRecord('clusterCounters', managerId),
  ]);
  const totals = (await listRecords('periodTotals', managerId))
    .filter(hasFigures)
    .map((total) => [`${total.scope} ${total.period} ${total.startDate}`, sumFigures([total])]);
  return [...records.map((record) => record && omitIds(record)), Object.fromEntries(totals)];
}

async function deliverToNewCluster(updates) {
  const managerId = await createFundedManager();
  const { memberId, applicantId } = await createActiveMember(managerId, { now: JOINED_AT });
  const taskId = randomUUID();
  for (const update of updates) {
    await updateTask(applicantId, { ...update, taskId, assignedAt: ASSIGNED_AT, now: NOW });
  }
  return readState({ managerId, memberId, taskId });
}

const versionArbitrary = fc.record({
  status: fc.constantFrom(...TASK_STATUSES, 'verified', 'verified', 'rejected'),
  value: fc.constantFrom(10_000, 2_000_000),
  rating: fc.option(fc.integer({ min: 1, max: 5 })),
  cancelledBy: fc.constantFrom('member', 'customer'),
});

// Two days between versions spread a task over days, weeks and months.
const deliveryArbitrary = fc
  .array(versionArbitrary, { minLength: 3, maxLength: 5 })
  .chain((versions) => {
    const updates = versions.map((fields, index) => ({
      ...fields,
      version: index + 1,
      updatedAt: addDays(ASSIGNED_AT, 2 * index),
    }));
    const shuffled = fc.shuffledSubarray(updates, { minLength: updates.length });
    return fc.record({ updates: fc.constant(updates), shuffled });
  });

test('any delivery order gives the same task, earning, member, balances and totals', async () => {
  const property = fc.asyncProperty(deliveryArbitrary, async ({ updates, shuffled }) => {
    const [actual, expected] = await Promise.all([shuffled, updates].map(deliverToNewCluster));
    expect(actual).toEqual(expected);
  });
  await fc.assert(property, { numRuns: 8, endOnFailure: true });
});

test('concurrent events for one member lose no update', async () => {
  const { memberId, applicantId } = await createActiveMember(await createFundedManager());
  const ratings = [1, 2, 3, 4, 5, 1, 2, 3, 4, 5];

  await Promise.all(ratings.map((rating) => createVerifiedTask(applicantId, { rating })));

  expect(await readRecord('members', memberId)).toMatchObject({ jobsCompleted: 10, avgRating: 3 });
});
