import { formatMoney, toMinorUnits } from '@vouchline/domain/money';
import { LIVE_TASK_STATUSES } from '@vouchline/domain/tasks';
import { toRecord } from '@vouchline/domain/timestamps';
import { collections } from '../../functions/lib/collections.js';
import { firestore } from '../../functions/lib/firebase.js';
import { loadCluster } from '../../functions/managers/cluster.js';
import { NEXT_TASK_STATUSES } from './tasks.js';

const MAX_ROW_COUNT = 200;
const VERIFIED_TASK_COUNT = 3;

async function readRecords(query, limit = MAX_ROW_COUNT) {
  return (await query.limit(limit).get()).docs.map(toRecord);
}

function queryByStatus(collectionName, managerId, statuses) {
  return collections[collectionName]
    .where('managerId', '==', managerId)
    .where('status', 'in', statuses);
}

export function listLiveTasks(managerId) {
  return readRecords(queryByStatus('tasks', managerId, LIVE_TASK_STATUSES));
}

export function listMembers(managerId) {
  return readRecords(queryByStatus('members', managerId, ['active', 'suspended']));
}

function listVerifiedTasks(managerId) {
  const query = queryByStatus('tasks', managerId, ['verified']).orderBy('updatedAt', 'desc');
  return readRecords(query, VERIFIED_TASK_COUNT);
}

export function listManagers() {
  return readRecords(collections.managers.orderBy('createdAt', 'desc'));
}

/** Returns what the console shows for one manager. */
export async function describeCluster(managerId) {
  const [{ manager, bond, config }, codes, requests, members, ...taskLists] = await Promise.all([
    loadCluster(firestore, managerId),
    readRecords(queryByStatus('codes', managerId, ['active', 'exhausted'])),
    readRecords(queryByStatus('requests', managerId, ['pending'])),
    listMembers(managerId),
    listLiveTasks(managerId),
    listVerifiedTasks(managerId),
  ]);
  const formatAmount = (amount) => formatMoney(amount, { ...manager, language: 'en' });

  return {
    manager,
    config,
    codes,
    requests,
    members,
    minorUnitCount: toMinorUnits(1, manager.currency),
    bond: { ...bond, amountText: formatAmount(bond.amount) },
    tasks: taskLists.flat().map((task) => ({
      ...task,
      valueText: formatAmount(task.value),
      nextStatuses: NEXT_TASK_STATUSES[task.status],
    })),
  };
}
