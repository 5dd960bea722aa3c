import { subMinutes } from 'date-fns';
import { buildTask, buildTaskUpdate } from '../platform-simulator/tasks.js';
import { applyEvent } from './applyEvent.js';

const PRECEDING_STATUSES = {
  assigned: [],
  in_progress: ['assigned'],
  proof_submitted: ['assigned', 'in_progress'],
  verified: ['assigned', 'in_progress', 'proof_submitted'],
  rejected: ['assigned', 'in_progress', 'proof_submitted'],
  cancelled: ['assigned'],
};

function buildVersions({ status, now, stepMinutes, rating, reason, cancelledBy, ...fields }) {
  const statuses = [...PRECEDING_STATUSES[status], status];
  const versions = [];
  for (const [index, versionStatus] of statuses.entries()) {
    const time = subMinutes(now, (statuses.length - 1 - index) * stepMinutes);
    const change = { status: versionStatus, now: time };
    versions.push(
      index === 0 ? buildTask({ ...fields, ...change }) : buildTaskUpdate(versions.at(-1), change),
    );
  }
  const outcome = Object.entries({ rating, reason, cancelledBy }).filter(([, value]) => value);
  Object.assign(versions.at(-1), Object.fromEntries(outcome));
  return versions;
}

/**
 * Takes a member's task to `status` at `now` and returns its last event data, which has `taskId`.
 * `options` also holds `title`, `value`, `rating`, `reason`, `cancelledBy`, `stepMinutes` between
 * statuses, and `hasTimeline: false` to send only the last version.
 */
export async function runTask({ applicantId }, options = {}) {
  const { hasTimeline = true, now = new Date(), ...task } = options;
  const versions = buildVersions({ applicantId, status: 'verified', stepMinutes: 0, now, ...task });
  for (const version of hasTimeline ? versions : versions.slice(-1)) {
    await applyEvent('task.updated', version, version.updatedAt);
  }
  return versions.at(-1);
}

/** Rejects a verified task that `runTask` returned. */
export function disputeTask(task, { reason, now }) {
  const update = buildTaskUpdate(task, { status: 'rejected', reason, now });
  return applyEvent('task.updated', update, now);
}
