import { addDays, addMinutes } from 'date-fns';
import { listRecords, readRecord } from '../../dev/server.js';
import { collections } from '../../functions/lib/collections.js';
import { notifyStalledTasks } from '../../functions/tasks/notifyStalledTasks.js';
import { refreshDroppingMembers } from '../../functions/tasks/refreshDroppingMembers.js';
import { configurePlatform, createFundedManager } from './support/managers.js';
import { createActiveMember } from './support/members.js';
import { createVerifiedTask, updateTask } from './support/tasks.js';

const JOINED_AT = new Date('2026-05-04T08:00:00Z');
const NOW = new Date('2026-06-10T09:00:00Z');

let managerId, memberId, applicantId;

beforeAll(() => configurePlatform());
beforeEach(async () => {
  managerId = await createFundedManager();
  ({ memberId, applicantId } = await createActiveMember(managerId, { now: JOINED_AT }));
});

async function countStallsAfter(minutes) {
  await notifyStalledTasks({ now: addMinutes(NOW, minutes) });
  const events = await listRecords('activityEvents', managerId);
  return events.filter(({ type }) => type === 'task_stalled').length;
}

test('a task is reported once after 30 minutes without an update', async () => {
  await updateTask(applicantId, { now: NOW });
  await createVerifiedTask(applicantId, { now: NOW });

  expect(await countStallsAfter(29)).toBe(0);
  expect(await countStallsAfter(30)).toBe(1);
  expect(await countStallsAfter(90)).toBe(1);
});

test('a task that stalls again after an update is reported again', async () => {
  const taskId = await updateTask(applicantId, { now: NOW });
  await countStallsAfter(30);
  await updateTask(applicantId, { taskId, version: 2, now: addMinutes(NOW, 40) });

  expect(await countStallsAfter(70)).toBe(2);
});

test("a stall follows the manager's own threshold", async () => {
  await updateTask(applicantId, { now: NOW });
  await collections.managers.doc(managerId).update({ stalledTaskMinutes: 10 });

  expect(await countStallsAfter(10)).toBe(1);
});

test('a member is flagged while their live tasks exceed their limit', async () => {
  const { operatingLimit } = await readRecord('members', memberId);
  await updateTask(applicantId, { value: operatingLimit, now: NOW });
  const taskId = await updateTask(applicantId, { value: 1, now: NOW });
  expect(await readRecord('members', memberId)).toMatchObject({ isOverLimit: true });

  await updateTask(applicantId, { taskId, version: 2, status: 'cancelled', now: NOW });
  expect(await readRecord('members', memberId)).toMatchObject({ isOverLimit: false });
});

test('a dropping completion rate is flagged until its weeks have passed', async () => {
  for (const status of ['verified', 'verified', 'verified', 'rejected', 'rejected']) {
    await createVerifiedTask(applicantId, { now: JOINED_AT });
    await updateTask(applicantId, { status, now: NOW });
  }

  await refreshDroppingMembers({ now: addDays(NOW, 7) });
  expect(await readRecord('members', memberId)).toMatchObject({ isCompletionDropping: true });

  await refreshDroppingMembers({ now: addDays(NOW, 14) });
  expect(await readRecord('members', memberId)).toMatchObject({ isCompletionDropping: false });
});
