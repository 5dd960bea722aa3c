import { randomUUID } from 'node:crypto';
import { addHours, addMilliseconds, addMinutes } from 'date-fns';
import { callAction, listRecords, readRecord } from '../../dev/server.js';
import {
  reinstateMemberAction,
  removeMemberAction,
  suspendMemberAction,
} from '../../functions/members/changeMemberStatus.js';
import { configurePlatform, createFundedManager } from './support/managers.js';
import { createActiveMember } from './support/members.js';
import { createVerifiedTask, sendTaskUpdate, updateTask } from './support/tasks.js';

const JOINED_AT = new Date('2026-03-02T08:00:00Z');
const NOW = new Date('2026-03-31T09:00:00Z');

let managerId, memberId, applicantId;

beforeAll(() => configurePlatform({ timeZone: 'Africa/Nairobi' }));
beforeEach(async () => {
  managerId = await createFundedManager();
  ({ memberId, applicantId } = await createActiveMember(managerId, { now: JOINED_AT }));
});

function changeStatus(action, now) {
  return callAction(action, managerId, { memberId, reason: 'Customer complaint' }, now);
}

async function listEarnedAmounts(scope) {
  const totals = (await listRecords('periodTotals', managerId)).filter(
    (total) => total.scope === scope,
  );
  return Object.fromEntries(
    totals.map((total) => [`${total.period} ${total.startDate}`, total.earnedAmount]),
  );
}

test('an assigned task counts as live for the cluster and the member', async () => {
  const taskId = await updateTask(applicantId, { value: 4000, now: NOW });

  expect(await readRecord('tasks', taskId)).toMatchObject({ managerId, memberId, value: 4000 });
  expect(await readRecord('clusterCounters', managerId)).toMatchObject({ liveTaskCount: 1 });
  expect(await readRecord('members', memberId)).toMatchObject({
    liveTaskCount: 1,
    liveValue: 4000,
    lastActiveAt: NOW,
  });
});

test('a verified task of 10,000 earns a pending 500 and is no longer live', async () => {
  const taskId = await updateTask(applicantId, { now: NOW });
  await createVerifiedTask(applicantId, { taskId, version: 2, rating: 4, now: NOW });

  expect(await readRecord('earnings', taskId)).toMatchObject({ amount: 500, status: 'pending' });
  expect(await readRecord('clusterCounters', managerId)).toMatchObject({ liveTaskCount: 0 });
  expect(await readRecord('members', memberId)).toMatchObject({
    jobsCompleted: 1,
    earnedAmount: 500,
    completionRate: 1,
    avgRating: 4,
  });
});

test('a task verified at 2026-03-31T21:30Z counts on 1 April in Nairobi', async () => {
  await createVerifiedTask(applicantId, { now: new Date('2026-03-31T21:30:00Z') });

  const expected = { 'day 2026-04-01': 500, 'week 2026-03-30': 500, 'month 2026-04-01': 500 };
  expect(await listEarnedAmounts('cluster')).toEqual(expected);
  expect(await listEarnedAmounts('member')).toEqual(expected);
});

test('a dispute removes the earning from its period and is logged once', async () => {
  const taskId = await createVerifiedTask(applicantId, { now: NOW });
  const dispute = { taskId, status: 'rejected', reason: 'Wrong address', now: addHours(NOW, 24) };
  await updateTask(applicantId, { ...dispute, version: 2 });
  await updateTask(applicantId, { ...dispute, version: 3 });

  expect(await listEarnedAmounts('cluster')).toMatchObject({ 'month 2026-03-01': 0 });
  expect(await readRecord('members', memberId)).toMatchObject({ disputes: 1, completionRate: 0 });
  const events = await listRecords('activityEvents', managerId);
  expect(events.filter(({ type }) => type === 'task_disputed')).toMatchObject([
    { memberId, params: { reason: 'Wrong address' }, target: { type: 'task', id: taskId } },
  ]);
});

test.each([
  ['suspension', suspendMemberAction],
  ['removal', removeMemberAction],
])('after a %s a later assignment is refused and a live task still earns', async (_, action) => {
  const taskId = await updateTask(applicantId, { now: NOW });
  await changeStatus(action, addMinutes(NOW, 5));
  const now = addMinutes(NOW, 10);

  const reply = await sendTaskUpdate(applicantId, { now });
  await createVerifiedTask(applicantId, { taskId, version: 2, assignedAt: NOW, now });

  expect(reply).toEqual({ status: 409, body: { reason: 'member_not_active' } });
  expect(await listRecords('earnings', managerId)).toMatchObject([{ taskId, amount: 500 }]);
});

test('a task assigned during a suspension is refused after the reinstatement too', async () => {
  await changeStatus(suspendMemberAction, NOW);
  await changeStatus(reinstateMemberAction, addMinutes(NOW, 10));

  const update = { assignedAt: addMinutes(NOW, 5), now: addMinutes(NOW, 20) };
  expect(await sendTaskUpdate(applicantId, update)).toMatchObject({ status: 409 });
});

test('accepts a task assigned in the second of a reinstatement, in whole seconds', async () => {
  const assignedAt = addMinutes(NOW, 10);
  await changeStatus(suspendMemberAction, NOW);
  await changeStatus(reinstateMemberAction, addMilliseconds(assignedAt, 300));

  expect(await sendTaskUpdate(applicantId, { now: assignedAt })).toMatchObject({ status: 200 });
});

test.each([
  ['0001-01-01T00:00:00Z', 'time_too_early'],
  ['2062-03-31T09:00:00Z', 'time_in_future'],
])('rejects updatedAt=%s as %s', async (updatedAt, reason) => {
  const reply = await sendTaskUpdate(applicantId, { status: 'verified', updatedAt, now: NOW });

  expect(reply).toEqual({ status: 400, body: { field: 'data.updatedAt', reason } });
});

test('a task that is first delivered late earns for the cluster it was assigned in', async () => {
  await changeStatus(removeMemberAction, addMinutes(NOW, 5));
  const now = addMinutes(NOW, 10);
  await createActiveMember(await createFundedManager(), { applicantId, now });

  const taskId = await createVerifiedTask(applicantId, { assignedAt: NOW, now });

  expect(await readRecord('earnings', taskId)).toMatchObject({ managerId, memberId });
});

test('refuses to move a task to another applicant', async () => {
  const taskId = await updateTask(applicantId);
  const otherMember = await createActiveMember(managerId);

  expect(await sendTaskUpdate(otherMember.applicantId, { taskId, version: 2 })).toEqual({
    status: 409,
    body: { reason: 'task_applicant_changed' },
  });
});

test('replies 404 for an unknown applicant', async () => {
  expect(await sendTaskUpdate(randomUUID())).toMatchObject({ status: 404 });
});

test('replies 400 with the invalid field and stores nothing', async () => {
  const reply = await sendTaskUpdate(applicantId, { value: 10.5 });

  expect(reply).toMatchObject({ status: 400, body: { field: 'data.value' } });
  expect(await listRecords('tasks', managerId)).toEqual([]);
});
