import { syncBondCapacity } from '../../functions/bonds/syncBondCapacity.js';
import { expireCodes } from '../../functions/codes/expireCodes.js';
import { eraseDeletedManagers } from '../../functions/deletion/eraseDeletedManagers.js';
import { matureEarnings } from '../../functions/earnings/matureEarnings.js';
import { checkPushReceipts } from '../../functions/notifications/checkPushReceipts.js';
import { reconcilePayments } from '../../functions/payments/reconcilePayments.js';
import { retryOutbox } from '../../functions/platform/outbox.js';
import { deleteExpiredReports } from '../../functions/reports/deleteExpiredReports.js';
import { failOverdueReports } from '../../functions/reports/failOverdueReports.js';
import { eraseExpiredKycFields } from '../../functions/requests/eraseExpiredKycFields.js';
import { expireRequests } from '../../functions/requests/expireRequests.js';
import { notifyStalledTasks } from '../../functions/tasks/notifyStalledTasks.js';
import { publishReliability } from '../../functions/tasks/publishReliability.js';
import { refreshDroppingMembers } from '../../functions/tasks/refreshDroppingMembers.js';

/** The emulators have no scheduler, so the simulator calls the handlers, in this order. */
const SCHEDULED_JOBS = {
  checkPushReceipts,
  deleteExpiredReports,
  eraseDeletedManagers,
  eraseExpiredKycFields,
  expireCodes,
  expireRequests,
  failOverdueReports,
  matureEarnings,
  notifyStalledTasks,
  publishReliability,
  reconcilePayments,
  refreshDroppingMembers,
  syncBondCapacity,
  retryOutbox,
};

export const JOB_NAMES = Object.keys(SCHEDULED_JOBS);

export async function runScheduledJobs(jobNames, now) {
  for (const jobName of jobNames) await SCHEDULED_JOBS[jobName]({ now });
}
