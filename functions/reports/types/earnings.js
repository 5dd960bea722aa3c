import { collections } from '../../lib/collections.js';
import { buildRangeQuery, countDocuments, streamDocuments } from '../queries.js';

const EARNING_FIELDS = [
  'createdAt',
  'taskTitle',
  'memberName',
  'status',
  'taskValue',
  'shareRate',
  'amount',
];

function buildRow(earning, id, { currency, formatAmount, formatLabel, formatPercent, formatTime }) {
  const isReversed = earning.status === 'reversed';
  return [
    formatTime(earning.createdAt),
    id,
    earning.taskTitle,
    earning.memberName,
    formatLabel(`earningStatuses.${earning.status}`),
    formatAmount(earning.taskValue),
    formatPercent(earning.shareRate),
    formatAmount(isReversed ? 0 : earning.amount),
    formatAmount(isReversed ? earning.amount : 0),
    currency,
  ];
}

function openRows(context) {
  const query = buildRangeQuery(collections.earnings, 'createdAt', context);
  return {
    countRows: () => countDocuments(query),
    rows: streamDocuments(query.select(...EARNING_FIELDS), (earning, id) =>
      buildRow(earning, id, context),
    ),
  };
}

/** Reversed amounts have their own column, so that `earnedAmount` sums to the period totals. */
export const earningsReport = {
  columns: [
    'date',
    'taskId',
    'task',
    'member',
    'status',
    'taskValue',
    'shareRate',
    'earnedAmount',
    'reversedAmount',
    'currency',
  ],
  openRows,
};
