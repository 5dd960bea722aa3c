import { taskUpdatedSchema } from '@vouchline/domain/tasks';
import { startOfMinute } from 'date-fns';
import { refreshMemberFigures } from './refreshMemberFigures.js';
import { updateTask } from './updateTask.js';

async function refreshChangedMember({ data, result, now }) {
  // Truncated, so that a burst of assignments writes `lastActiveAt` once.
  const assignedAt = startOfMinute(data.assignedAt);
  if (result.changedMember) {
    await refreshMemberFigures({ ...result.changedMember, assignedAt }, now);
  }
  return {};
}

export const taskEventHandlers = {
  'task.updated': {
    schema: taskUpdatedSchema,
    transact: updateTask,
    afterCommit: refreshChangedMember,
  },
};
