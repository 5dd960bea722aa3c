import { subDays } from 'date-fns';
import { sendCommand } from '../../../dev/platform-simulator/controlClient.js';
import { addMember, createFundedManager } from '../../../dev/seed/cluster.js';
import { runTask } from '../../../dev/seed/tasks.js';

/** Creates a manager with ₦5,000 available, and returns their login. */
export async function createManagerWithBalance() {
  const joinedAt = subDays(new Date(), 6);
  const login = await createFundedManager({ now: joinedAt });
  const member = await addMember(login.managerId, { legalName: 'Chidi Eze', now: joinedAt });
  await runTask(member, { value: 10_000_000, now: subDays(new Date(), 4), hasTimeline: false });
  await sendCommand('runScheduledJobs', { jobNames: ['matureEarnings'] });
  return login;
}
