import { STALLED_TASK_MINUTES } from '@vouchline/domain/managers';
import { isTaskStalled, LIVE_TASK_STATUSES } from '@vouchline/domain/tasks';
import { subMinutes } from 'date-fns';
import { collections } from '../lib/collections.js';
import { findDocument, findDocuments } from '../lib/documents.js';
import { firestore } from '../lib/firebase.js';
import { iteratePages } from '../lib/pagination.js';
import { recordTaskActivity } from './recordTaskActivity.js';

function reportStall({ id, version }, now) {
  return firestore.runTransaction(async (transaction) => {
    const reference = collections.tasks.doc(id);
    const task = await findDocument(transaction, reference);
    if (task?.version !== version || task.isStallReported) return;

    transaction.update(reference, { isStallReported: true });
    recordTaskActivity(transaction, { type: 'task_stalled', task }, now);
  });
}

async function selectStalledTasks(tasks, now) {
  const managerIds = [...new Set(tasks.map((task) => task.managerId))];
  const references = managerIds.map((managerId) => collections.managers.doc(managerId));
  const managers = await findDocuments(firestore, references);
  return tasks.filter((task) => {
    const manager = managers[managerIds.indexOf(task.managerId)];
    return manager && isTaskStalled(task, manager.stalledTaskMinutes, now);
  });
}

/** Records `task_stalled` once per stall; a new version of the task resets `isStallReported`. */
export async function notifyStalledTasks({ now }) {
  const query = collections.tasks
    .where('isStallReported', '==', false)
    .where('status', 'in', LIVE_TASK_STATUSES)
    .where('updatedAt', '<=', subMinutes(now, STALLED_TASK_MINUTES.min))
    .orderBy('updatedAt');

  for await (const tasks of iteratePages(query)) {
    const stalledTasks = await selectStalledTasks(tasks, now);
    await Promise.all(stalledTasks.map((task) => reportStall(task, now)));
  }
}
