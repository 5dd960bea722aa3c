import { LIVE_TASK_STATUSES } from '@vouchline/domain/tasks';
import { useState } from 'react';
import { findListedRecord, useQueryStore } from '../stores/queryStore';
import { useEarning } from './useEarnings';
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

/** Returns the task's earning: null if it has none, and its row in a loaded list until that is known. */
export function useTaskEarning(taskId) {
  const { data } = useEarning(taskId);
  const listedEarning = useQueryStore((entries) => findListedRecord(entries, 'earnings', taskId));
  return data === undefined ? listedEarning : data;
}

/**
 * Returns the latest time at which the data of `query` is known to be current. Stalls are evaluated
 * at this time, because a disconnected device receives no updates from tasks that are progressing.
 */
export function useConfirmedTime({ isLive, syncedAt }, now) {
  const [lastLiveTime, setLastLiveTime] = useState(null);
  if (isLive && lastLiveTime !== now) setLastLiveTime(now);

  if (isLive) return now;
  return lastLiveTime > syncedAt ? lastLiveTime : syncedAt;
}
