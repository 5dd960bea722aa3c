import '../loadEnvironment.js';
import { subDays, subHours, subMinutes } from 'date-fns';
import { expireCodes } from '../../functions/codes/expireCodes.js';
import { revokeClusterCodeAction } from '../../functions/codes/revokeClusterCode.js';
import { matureEarnings } from '../../functions/earnings/matureEarnings.js';
import { collections } from '../../functions/lib/collections.js';
import { declineRequestAction } from '../../functions/requests/declineRequest.js';
import { expireRequests } from '../../functions/requests/expireRequests.js';
import { notifyStalledTasks } from '../../functions/tasks/notifyStalledTasks.js';
import { generateJob } from '../platform-simulator/taskCatalog.js';
import { generateTrafficTaskId } from '../platform-simulator/taskTraffic.js';
import { callAction } from '../server.js';
import { addRequest, createCode, createFundedManager } from './cluster.js';
import { getLocalTime, HISTORY_DAY_COUNT, seedHistory } from './demoHistory.js';
import { PENDING_APPLICANTS, UNRELIABLE_MEMBER_NAME } from './demoPeople.js';
import { runTask } from './tasks.js';

const BOND_AMOUNT = 25_000_000;
const RECENT_TASK_STATUSES = [
  'verified',
  'verified',
  'proof_submitted',
  'in_progress',
  'in_progress',
  'assigned',
];

async function seedClosedRequests(managerId, now) {
  const code = await createCode(managerId, { maxUses: 5, expiryDays: 14, now: subDays(now, 35) });
  const expiredApplicant = { legalName: 'Sola Martins', kycResult: 'pending' };
  await addRequest(managerId, { ...expiredApplicant, code, now: subDays(now, 33) });

  const declinedApplicant = { legalName: 'Peter Okon', kycResult: 'failed' };
  const { requestId } = await addRequest(managerId, {
    ...declinedApplicant,
    code,
    now: subDays(now, 23),
  });
  const reason = 'The selfie does not match the photo on the ID.';
  await callAction(declineRequestAction, managerId, { requestId, reason }, subDays(now, 22));
  await expireRequests({ now: subDays(now, 19) });
}

async function seedPendingRequests(managerId, now) {
  const options = { expiryDays: 45, now: subDays(now, 15) };
  const codes = {
    rider: await createCode(managerId, { ...options, role: 'rider', maxUses: 10 }),
    agent: await createCode(managerId, { ...options, role: 'agent', maxUses: 5 }),
  };
  for (const { hoursAgo, role, ...applicant } of PENDING_APPLICANTS) {
    await addRequest(managerId, { ...applicant, code: codes[role], now: subHours(now, hoursAgo) });
  }
}

async function seedRevokedCode(managerId, now) {
  const codeId = await createCode(managerId, { maxUses: 20, now: subDays(now, 18) });
  await callAction(revokeClusterCodeAction, managerId, { codeId }, subDays(now, 17));
}

async function seedRecentTasks(members, now) {
  for (const [index, status] of RECENT_TASK_STATUSES.entries()) {
    await runTask(members[index], {
      ...generateJob(members[index].role),
      taskId: generateTrafficTaskId(),
      status,
      rating: status === 'verified' ? 5 : null,
      stepMinutes: 9,
      now: subMinutes(now, (RECENT_TASK_STATUSES.length - index) * 2),
    });
  }
  const unreliableMember = members.find(({ legalName }) => legalName === UNRELIABLE_MEMBER_NAME);
  const stalledTask = { title: 'Documents to Apapa', value: 550_000, status: 'in_progress' };
  await runTask(unreliableMember, { ...stalledTask, stepMinutes: 12, now: subMinutes(now, 47) });
}

export async function seedDemoCluster(login) {
  const now = new Date();
  const { managerId } = await createFundedManager({
    ...login,
    bondAmount: BOND_AMOUNT,
    now: getLocalTime(HISTORY_DAY_COUNT + 1, 9),
  });

  const members = await seedHistory(managerId);
  await seedClosedRequests(managerId, now);
  await seedRevokedCode(managerId, now);
  await seedPendingRequests(managerId, now);
  await seedRecentTasks(members, now);
  for (const runJob of [expireCodes, matureEarnings, notifyStalledTasks]) await runJob({ now });
  await collections.managers.doc(managerId).update({ activityReadAt: subDays(now, 1) });
}
