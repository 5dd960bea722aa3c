import { createWalletTxn, recordTxnActivity, updateWallet } from '../wallet/ledger.js';

/** Adds bond money to the available balance. The caller keeps it out of `bond.amount`. */
export function creditReleasedAmount(transaction, { managerId, amount }, now) {
  const release = { managerId, type: 'bond_release', amount };
  const id = createWalletTxn(transaction, release, now);
  updateWallet(transaction, managerId, { availableBalance: amount });
  recordTxnActivity(transaction, { ...release, id }, { type: 'bond_released' }, now);
}
