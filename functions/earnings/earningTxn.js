import { createWalletTxn } from '../wallet/ledger.js';

/** Records a credit (`amount` > 0) or a reversal (`amount` < 0) of an entry. */
export function createEarningTxn(transaction, { earning, amount, reason = null }, now) {
  if (amount === 0) return;

  const { managerId, taskId, taskTitle, memberId, memberName } = earning;
  const type = amount > 0 ? 'earning_credit' : 'reversal';
  createWalletTxn(
    transaction,
    { managerId, type, amount, reason, taskId, taskTitle, memberId, memberName },
    now,
  );
}
