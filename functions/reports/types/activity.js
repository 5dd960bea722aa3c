import { collections } from '../../lib/collections.js';
import { buildRangeQuery, countDocuments, streamDocuments } from '../queries.js';

const TASK_FIELDS = [
  'statusChangedAt',
  'assignedAt',
  'title',
  'memberName',
  'status',
  'value',
  'rating',
  'isDisputed',
  'cancelledBy',
  'reason',
];

function buildRow(task, id, { currency, formatAmount, formatLabel, formatTime }) {
  return [
    formatTime(task.statusChangedAt),
    id,
    task.title,
    task.memberName,
    formatLabel(`taskStatuses.${task.status}`),
    formatAmount(task.value),
    currency,
    task.rating,
    formatLabel(`booleans.${task.isDisputed}`),
    task.cancelledBy && formatLabel(`cancellers.${task.cancelledBy}`),
    task.reason,
    formatTime(task.assignedAt),
  ];
}

function openRows(context) {
  const query = buildRangeQuery(collections.tasks, 'statusChangedAt', context);
  return {
    countRows: () => countDocuments(query),
    rows: streamDocuments(query.select(...TASK_FIELDS), (task, id) => buildRow(task, id, context)),
  };
}

/** One row per task, on the day that it reached its status, as in the period totals. */
export const activityReport = {
  columns: [
    'date',
    'taskId',
    'task',
    'member',
    'status',
    'taskValue',
    'currency',
    'rating',
    'isDisputed',
    'cancelledBy',
    'reason',
    'assignedAt',
  ],
  openRows,
};
