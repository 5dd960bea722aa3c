import { recordActivity } from '../lib/activity.js';
import { collections } from '../lib/collections.js';
import { toIncrements } from '../lib/documents.js';

const OPTIONAL_FIELDS = {
  providerRef: null,
  reason: null,
  taskId: null,
  taskTitle: null,
  memberId: null,
  memberName: null,
  maskedNumber: null,
};

/** Appends a `walletTxns` record and returns its id. `fields.amount` is signed. */
export function createWalletTxn(transaction, { status = 'succeeded', ...fields }, now) {
  const reference = collections.walletTxns.doc();
  transaction.create(reference, {
    ...OPTIONAL_FIELDS,
    ...fields,
    status,
    createdAt: now,
    settledAt: status === 'pending' ? null : now,
  });
  return reference.id;
}

/** Increments the balances named in `deltas` and overwrites the other `fields`, without a read. */
export function updateWallet(transaction, managerId, deltas, fields = {}) {
  transaction.update(collections.wallets.doc(managerId), { ...toIncrements(deltas), ...fields });
}

/** Logs an activity event that opens `walletTxn` and shows its unsigned amount. */
export function recordTxnActivity(transaction, walletTxn, { type, params }, now) {
  const { id, managerId, amount, memberId } = walletTxn;
  const target = { type: 'transaction', id };
  const event = { managerId, type, params: { amount: Math.abs(amount), ...params }, target };
  recordActivity(transaction, { ...event, memberId }, now);
}
