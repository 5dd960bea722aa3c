import { onSchedule } from 'firebase-functions/scheduler';

const TIMEOUT_SECONDS = 540;

/** Schedules `runJob({ now })`, which must work in pages and be safe to repeat. */
export function createScheduledJob(options, runJob) {
  return onSchedule({ timeoutSeconds: TIMEOUT_SECONDS, ...options }, () =>
    runJob({ now: new Date() }),
  );
}
