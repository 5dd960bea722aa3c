import { expireCodes } from '../../functions/codes/expireCodes.js';
import { retryOutbox } from '../../functions/platform/outbox.js';

/** The emulators have no scheduler, so the simulator calls the handlers. */
const SCHEDULED_JOBS = {
  expireCodes,
  retryOutbox,
};

export const JOB_NAMES = Object.keys(SCHEDULED_JOBS);

export async function runScheduledJobs(jobNames, now) {
  for (const jobName of jobNames) await SCHEDULED_JOBS[jobName]({ now });
}
