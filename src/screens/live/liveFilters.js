import { isTaskStalled, LIVE_TASK_STATUSES } from '@vouchline/domain/tasks';

/** Returns the tasks that match each filter, with the filters in display order. */
export function groupTasksByFilter(tasks, stalledTaskMinutes, time) {
  const statusEntries = LIVE_TASK_STATUSES.map((status) => [
    status,
    tasks.filter((task) => task.status === status),
  ]);
  return {
    all: tasks,
    stalled: tasks.filter((task) => isTaskStalled(task, stalledTaskMinutes, time)),
    ...Object.fromEntries(statusEntries),
  };
}
