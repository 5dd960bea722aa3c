import { addHours, addMinutes, startOfSecond, subMinutes } from 'date-fns';
import { callAction, listRecords, readRecord, sendEvent } from '../../dev/server.js';
import { collections } from '../../functions/lib/collections.js';
import {
  reinstateMemberAction,
  removeMemberAction,
  suspendMemberAction,
} from '../../functions/members/changeMemberStatus.js';
import { retryOutbox } from '../../functions/platform/outbox.js';
import { expectLog } from './support/logs.js';
import { configurePlatform, createFundedManager } from './support/managers.js';
import { createActiveMember } from './support/members.js';
import { useSimulator } from './support/simulator.js';

const REASON = 'Missed three pickups this week.';
const CAPACITY = 15_000_000;
const MEMBER_LIMIT = 1_000_000;

const simulator = useSimulator();

let managerId;
let member;

beforeAll(() => configurePlatform());
beforeEach(async () => {
  managerId = await createFundedManager(5_000_000);
  member = await createActiveMember(managerId, { role: 'rider' });
});

function changeStatus(action, now) {
  return callAction(action, managerId, { memberId: member.memberId, reason: REASON }, now);
}

function changeLimit({ applicantId }, operatingLimit, now) {
  return sendEvent('member.limit_changed', { applicantId, operatingLimit }, { now });
}

async function readUsage() {
  const { usedCapacity } = await readRecord('bonds', managerId);
  const { activeRiderCount } = await readRecord('clusterCounters', managerId);
  return { usedCapacity, activeRiderCount };
}

function listSuspensionEvents() {
  const events = simulator.events.listEvents({ managerId, type: 'member.updated' });
  return events.map(({ data }) => data).filter(({ status }) => status === 'suspended');
}

test('a suspension frees capacity at once and reaches the platform after an outage', async () => {
  expectLog(/WARNING.*status=503/);
  simulator.events.setOutage(true);

  await changeStatus(suspendMemberAction);
  await retryOutbox({ now: addHours(new Date(), 1) });
  expect(await readUsage()).toEqual({ usedCapacity: 0, activeRiderCount: 0 });
  expect(listSuspensionEvents()).toEqual([]);

  simulator.events.setOutage(false);
  await retryOutbox({ now: addHours(new Date(), 2) });
  expect(listSuspensionEvents()).toMatchObject([{ ...member, canReceiveTasks: false, version: 2 }]);
});

test("a status change stores its reason and adds it to the member's history", async () => {
  await changeStatus(suspendMemberAction);

  expect(await readRecord('members', member.memberId)).toMatchObject({ statusReason: REASON });
  expect(await listRecords('activityEvents', managerId)).toContainEqual(
    expect.objectContaining({
      type: 'member_suspended',
      memberId: member.memberId,
      params: { name: 'Tunde Bakare', reason: REASON },
    }),
  );
});

test('a reinstatement uses capacity again and starts a new active period', async () => {
  const suspendedAt = addHours(new Date(), 1);
  const reinstatedAt = startOfSecond(addHours(new Date(), 2));

  await changeStatus(suspendMemberAction, suspendedAt);
  await changeStatus(reinstateMemberAction, reinstatedAt);

  expect(await readUsage()).toEqual({ usedCapacity: MEMBER_LIMIT, activeRiderCount: 1 });
  expect((await readRecord('applicants', member.applicantId)).activePeriods).toMatchObject([
    { endedAt: suspendedAt },
    { startedAt: reinstatedAt, endedAt: null },
  ]);
});

test('rejects a reinstatement when another member has taken the capacity', async () => {
  await changeStatus(suspendMemberAction);
  await changeLimit(await createActiveMember(managerId), CAPACITY);

  await expect(changeStatus(reinstateMemberAction)).rejects.toMatchObject({
    details: { reason: 'capacity_exceeded' },
  });
});

test('removing a suspended member does not free their capacity twice', async () => {
  await changeStatus(suspendMemberAction);
  await changeStatus(removeMemberAction);

  expect(await readUsage()).toEqual({ usedCapacity: 0, activeRiderCount: 0 });
});

test('a removal is final', async () => {
  await changeStatus(removeMemberAction);

  await expect(changeStatus(reinstateMemberAction)).rejects.toMatchObject({
    details: { reason: 'member_removed' },
  });
});

test("reports another manager's member as not found", async () => {
  managerId = await createFundedManager();

  await expect(changeStatus(suspendMemberAction)).rejects.toMatchObject({ code: 'not-found' });
});

describe('member.limit_changed', () => {
  test('restricts the manager when the used capacity exceeds the capacity', async () => {
    await changeLimit(member, CAPACITY + 1);

    expect(await readUsage()).toMatchObject({ usedCapacity: CAPACITY + 1 });
    expect(await readRecord('managers', managerId)).toMatchObject({ status: 'restricted' });
  });

  test('flags a member whose live value exceeds the new limit', async () => {
    await collections.members.doc(member.memberId).update({ liveValue: 500_000 });

    await changeLimit(member, 400_000);

    expect(await readRecord('members', member.memberId)).toMatchObject({ isOverLimit: true });
  });

  test('uses no capacity for a suspended member', async () => {
    await changeStatus(suspendMemberAction);

    await changeLimit(member, 2_000_000);

    expect(await readUsage()).toMatchObject({ usedCapacity: 0 });
  });

  test('ignores an event that is older than the membership', async () => {
    await changeLimit(member, CAPACITY + 1, subMinutes(new Date(), 1));

    expect(await readUsage()).toMatchObject({ usedCapacity: MEMBER_LIMIT });
  });

  test('ignores an event that is older than the applied one', async () => {
    await changeLimit(member, 3_000_000, addMinutes(new Date(), 1));
    await changeLimit(member, 2_000_000, new Date());

    expect(await readUsage()).toMatchObject({ usedCapacity: 3_000_000 });
  });
});
