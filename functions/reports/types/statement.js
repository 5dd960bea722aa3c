import { AggregateField } from 'firebase-admin/firestore';
import { collections } from '../../lib/collections.js';
import { buildRangeQuery, countDocuments, streamDocuments } from '../queries.js';

// Top-ups and penalties move the bond only. A withdrawal reserves its amount while it is pending.
const BALANCE_TYPES = ['earning_credit', 'bond_release', 'reversal', 'withdrawal'];
const BALANCE_STATUSES = ['pending', 'succeeded'];

// Any other reason is the platform's own text.
const REASON_CODES = ['payment_declined', 'checkout_expired'];

const COLUMNS = [
  'date',
  'type',
  'status',
  'task',
  'member',
  'reason',
  'reference',
  'amount',
  'balanceChange',
  'availableBalance',
  'currency',
];

function getBalanceChange({ type, status, amount }) {
  return BALANCE_TYPES.includes(type) && BALANCE_STATUSES.includes(status) ? amount : 0;
}

async function loadOpeningBalance({ managerId, startTime }) {
  const snapshot = await collections.walletTxns
    .where('managerId', '==', managerId)
    .where('type', 'in', BALANCE_TYPES)
    .where('status', 'in', BALANCE_STATUSES)
    .where('createdAt', '<', startTime)
    .aggregate({ balance: AggregateField.sum('amount') })
    .get();
  return snapshot.data().balance;
}

function buildRow(cells, balance, { currency, formatAmount }) {
  const row = { ...cells, availableBalance: formatAmount(balance), currency };
  return COLUMNS.map((column) => row[column]);
}

function buildTxnCells(txn, id, { formatAmount, formatLabel, formatTime }) {
  return {
    date: formatTime(txn.createdAt),
    type: formatLabel(`txnTypes.${txn.type}`),
    status: formatLabel(`txnStatuses.${txn.status}`),
    task: txn.taskTitle,
    member: txn.memberName,
    reason: REASON_CODES.includes(txn.reason) ? formatLabel(`reasons.${txn.reason}`) : txn.reason,
    reference: txn.providerRef ?? txn.taskId ?? id,
    amount: formatAmount(txn.amount),
    balanceChange: formatAmount(getBalanceChange(txn)),
  };
}

async function* generateRows(query, context) {
  const { from, to, formatLabel } = context;
  let balance = await loadOpeningBalance(context);
  yield buildRow({ date: from, type: formatLabel('openingBalance') }, balance, context);
  yield* streamDocuments(query, (txn, id) => {
    balance += getBalanceChange(txn);
    return buildRow(buildTxnCells(txn, id, context), balance, context);
  });
  yield buildRow({ date: to, type: formatLabel('closingBalance') }, balance, context);
}

function openRows(context) {
  const query = buildRangeQuery(collections.walletTxns, 'createdAt', context);
  return { countRows: () => countDocuments(query), rows: generateRows(query, context) };
}

/** One row per wallet transaction, between the opening and the closing available balance. */
export const statementReport = { columns: COLUMNS, summaryRowCount: 2, openRows };
