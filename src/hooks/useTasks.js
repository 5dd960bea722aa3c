import { LIVE_TASK_STATUSES } from '@vouchline/domain/tasks';
import { usePagedQuery } from './usePagedQuery';
import { useQuery } from './useQuery';
import { useRecord } from './useRecord';

/** `assignedAt` never changes, so an update does not move a row and a new task is appended. */
export function useLiveTasks() {
  return useQuery({
    collection: 'tasks',
    where: [['status', 'in', LIVE_TASK_STATUSES]],
    orderBy: [['assignedAt', 'asc']],
  });
}

export function useMemberTasks(memberId) {
  return usePagedQuery({
    collection: 'tasks',
    where: [['memberId', '==', memberId]],
    orderBy: [['assignedAt', 'desc']],
  });
}

export function useTask(taskId) {
  return useRecord('tasks', taskId);
}
