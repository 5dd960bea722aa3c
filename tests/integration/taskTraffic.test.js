import { jest } from '@jest/globals';
import { addMinutes } from 'date-fns';
import { advanceTaskTraffic } from '../../dev/platform-simulator/taskTraffic.js';
import { callAction } from '../../dev/server.js';
import { suspendMemberAction } from '../../functions/members/changeMemberStatus.js';
import { retryOutbox } from '../../functions/platform/outbox.js';
import { configurePlatform, createFundedManager } from './support/managers.js';
import { createActiveMember } from './support/members.js';
import { useSimulator } from './support/simulator.js';

const simulator = useSimulator();

beforeAll(() => configurePlatform());

async function listAssignedMemberIds(managerId) {
  await retryOutbox({ now: addMinutes(new Date(), 2) });
  const assignTask = jest.fn();
  await advanceTaskTraffic(managerId, { events: simulator.events, assignTask });
  return assignTask.mock.calls.map(([{ memberId }]) => memberId);
}

test('the simulator assigns a task to an active member', async () => {
  const managerId = await createFundedManager();
  const { memberId } = await createActiveMember(managerId);

  expect(await listAssignedMemberIds(managerId)).toEqual([memberId]);
});

test('the simulator assigns no task to a suspended member', async () => {
  const managerId = await createFundedManager();
  const { memberId } = await createActiveMember(managerId);

  await callAction(suspendMemberAction, managerId, { memberId, reason: 'Missed three pickups' });

  expect(await listAssignedMemberIds(managerId)).toEqual([]);
});
