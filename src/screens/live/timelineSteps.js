import { isTaskLive, LIVE_TASK_STATUSES } from '@vouchline/domain/tasks';
import { getDisplayStatus } from './taskAppearance';

const SUCCESS_SEQUENCE = [...LIVE_TASK_STATUSES, 'verified'];

function listRecordedSteps({ timeline, assignedAt }) {
  // The event that assigned the task may not have arrived yet.
  const entries = [{ status: 'assigned', updatedAt: assignedAt }, ...timeline];
  const changes = entries.filter((entry, index) => entry.status !== entries[index - 1]?.status);
  return changes.map(({ status, updatedAt }, index) => {
    const isDisputed = changes.slice(0, index).some((change) => change.status === 'verified');
    return { status: getDisplayStatus({ status, isDisputed }), time: updatedAt };
  });
}

/** Returns `{ status, time }` for each status change, then the remaining steps with a null `time`. */
export function listTimelineSteps(task) {
  const remainingStatuses = isTaskLive(task)
    ? SUCCESS_SEQUENCE.slice(SUCCESS_SEQUENCE.indexOf(task.status) + 1)
    : [];
  const remainingSteps = remainingStatuses.map((status) => ({ status, time: null }));
  return [...listRecordedSteps(task), ...remainingSteps];
}
