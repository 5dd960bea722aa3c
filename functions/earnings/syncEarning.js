import { isDeepStrictEqual } from 'node:util';
import { getShareRateAt } from '@vouchline/domain/config';
import {
  getAvailabilityTime,
  getCreditedAmount,
  getPendingAmount,
  isEarningCredited,
} from '@vouchline/domain/earnings';
import { applyRate } from '@vouchline/domain/money';
import { isEqual } from 'date-fns';
import { collections } from '../lib/collections.js';
import { updateWallet } from '../wallet/ledger.js';
import { createEarningTxn } from './earningTxn.js';

function getNextStatus({ earning, task, amount }) {
  if (task.status !== 'verified') return 'reversed';
  // A later verification follows a dispute, so the hold period starts again.
  if (!isEarningCredited(earning) || task.verifiedAt > earning.createdAt) return 'pending';
  return amount > earning.amount ? 'available' : earning.status;
}

function buildEntry({ earning, task, config }) {
  const isSameVerification = earning && isEqual(earning.createdAt, task.verifiedAt);
  const shareRate = isSameVerification
    ? earning.shareRate
    : getShareRateAt(config, task.verifiedAt);
  const amount = applyRate(task.verifiedValue, shareRate);
  const status = getNextStatus({ earning, task, amount });
  return {
    managerId: task.managerId,
    taskId: task.id,
    taskTitle: task.title,
    memberId: task.memberId,
    memberName: task.memberName,
    taskValue: task.verifiedValue,
    shareRate,
    amount,
    status,
    createdAt: task.verifiedAt,
    availableAt: getAvailabilityTime(task.verifiedAt),
    reversedAt: status === 'reversed' ? task.updatedAt : null,
  };
}

function updateBalances(transaction, { earning, entry, task }, now) {
  const deltas = {
    pendingBalance: getPendingAmount(entry) - getPendingAmount(earning),
    availableBalance: getCreditedAmount(entry) - getCreditedAmount(earning),
  };
  if (isEarningCredited(earning)) {
    const correction = { earning: entry, amount: deltas.availableBalance, reason: task.reason };
    createEarningTxn(transaction, correction, now);
    updateWallet(transaction, task.managerId, deltas, { isPayoutAllocationDue: true });
  } else if (deltas.pendingBalance !== 0) {
    updateWallet(transaction, task.managerId, deltas);
  }
}

/**
 * Brings the stored `earning` (or null) and the balances in line with the merged `task`, and
 * returns the resulting entry, or null if the task was never verified. The entry is derived from
 * the task and the balances move by the difference, so the delivery order has no effect.
 */
export function syncEarning(transaction, { earning, task, config }, now) {
  if (!task.verifiedAt) return null;

  const entry = buildEntry({ earning, task, config });
  const record = { ...entry, id: task.id };
  if (isDeepStrictEqual(record, earning)) return earning;

  const reference = collections.earnings.doc(task.id);
  if (earning) transaction.update(reference, entry);
  else transaction.create(reference, entry);
  updateBalances(transaction, { earning, entry, task }, now);
  return record;
}
