import { taskUpdatedSchema } from '@vouchline/domain/tasks';
import { refreshMemberFigures } from './refreshMemberFigures.js';
import { updateTask } from './updateTask.js';

async function refreshChangedMember({ data, result, now }) {
  if (!result.changedMember) return;
  await refreshMemberFigures({ ...result.changedMember, assignedAt: data.assignedAt }, now);
}

export const taskEventHandlers = {
  'task.updated': {
    schema: taskUpdatedSchema,
    transact: updateTask,
    afterCommit: refreshChangedMember,
  },
};
