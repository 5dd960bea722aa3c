import { randomUUID } from 'node:crypto';
import { listLiveTasks, listMembers } from './clusterQueries.js';
import { generateJob, selectRandomItem } from './taskCatalog.js';
import { NEXT_TASK_STATUSES } from './tasks.js';

const TARGET_TASK_COUNT = 5;
const RATINGS = [4, 5, 5];

/** Traffic advances only the tasks with this id prefix, not those assigned in the console. */
const TASK_ID_PREFIX = 'auto-';

export function generateTrafficTaskId() {
  return `${TASK_ID_PREFIX}${randomUUID()}`;
}

function canReceiveTasks(member, events) {
  // A restarted simulator has no `member.updated` event for an existing member.
  return events.findMember(member.id)?.canReceiveTasks ?? member.status === 'active';
}

/** Makes one change in the cluster: assigns a task, or advances the least recently updated one. */
export async function advanceTaskTraffic(managerId, { events, assignTask, moveTask }) {
  const [liveTasks, members] = await Promise.all([
    listLiveTasks(managerId),
    listMembers(managerId),
  ]);
  const tasks = liveTasks.filter(({ id }) => id.startsWith(TASK_ID_PREFIX));
  const idleMembers = members.filter(
    (member) => canReceiveTasks(member, events) && !member.liveTaskCount,
  );

  if (tasks.length < TARGET_TASK_COUNT && idleMembers.length > 0) {
    const { id: memberId, role } = selectRandomItem(idleMembers);
    return assignTask({ memberId, taskId: generateTrafficTaskId(), ...generateJob(role) });
  }
  if (tasks.length === 0) return null;

  const [task] = tasks.toSorted((first, second) => first.updatedAt - second.updatedAt);
  const [status] = NEXT_TASK_STATUSES[task.status];
  const rating = status === 'verified' ? selectRandomItem(RATINGS) : null;
  return moveTask({ taskId: task.id, status, rating });
}
