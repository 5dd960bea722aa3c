import { recordTxnActivity, updateWallet } from './ledger.js';

/** A pending or succeeded withdrawal is deducted from the balance; a failed one is not. */
function getBalanceEffect({ status, amount }) {
  return status === 'failed' ? 0 : amount;
}

/**
 * Applies the change of `withdrawal.status` to `result.status`. A success after a failure deducts
 * the amount again, and leaves a newer pending withdrawal in place.
 */
export function settleWithdrawal(transaction, withdrawal, result, now) {
  const { managerId, maskedNumber } = withdrawal;
  const delta = getBalanceEffect({ ...withdrawal, ...result }) - getBalanceEffect(withdrawal);
  const fields = {
    ...(withdrawal.status === 'pending' && { pendingWithdrawal: null }),
    ...(result.status === 'succeeded' && { isPayoutAllocationDue: true }),
  };
  updateWallet(transaction, managerId, { availableBalance: delta }, fields);

  const params = { maskedNumber, reason: result.reason };
  recordTxnActivity(transaction, withdrawal, { type: `withdrawal_${result.status}`, params }, now);
}
