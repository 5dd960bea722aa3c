import { isBondFunded } from '@vouchline/domain/bonds';
import { hasCapacityFor } from '@vouchline/domain/capacity';
import { compareFields, sumField, sumWalletTxns } from './differences.js';

export function auditBond({ bond, members, walletTxns }) {
  const activeMembers = members.filter(({ status }) => status === 'active');
  const derivedFields = {
    isNegative: bond.amount < 0,
    isClosedWithAmount: !isBondFunded(bond) && bond.amount !== 0,
  };
  const expected = {
    amount:
      sumWalletTxns(walletTxns, 'bond_topup') +
      sumWalletTxns(walletTxns, 'penalty') -
      sumWalletTxns(walletTxns, 'bond_release'),
    usedCapacity: sumField(activeMembers, 'operatingLimit'),
    isNegative: false,
    isClosedWithAmount: false,
  };
  return compareFields('bonds', { ...bond, ...derivedFields }, expected);
}

function getExpectedStatus({ manager, bond }) {
  if (manager.status === 'deletion_requested') return manager.status;
  if (!isBondFunded(bond)) return 'pending_bond';
  // A restriction outlasts the excess until the next top-up.
  return manager.status === 'restricted' || !hasCapacityFor(bond, 0) ? 'restricted' : 'active';
}

export function auditManagerStatus(ledger) {
  return compareFields('managers', ledger.manager, { status: getExpectedStatus(ledger) });
}

export function auditWallet({ wallet, earnings, walletTxns }) {
  const pendingEarnings = earnings.filter(({ status }) => status === 'pending');
  const pendingWithdrawals = walletTxns.filter(
    ({ type, status }) => type === 'withdrawal' && status === 'pending',
  );
  const derivedFields = {
    pendingWithdrawalId: wallet.pendingWithdrawal?.transactionId ?? '',
    pendingWithdrawalAmount: wallet.pendingWithdrawal?.amount ?? 0,
  };
  const expected = {
    pendingBalance: sumField(pendingEarnings, 'amount'),
    availableBalance:
      sumWalletTxns(walletTxns, 'earning_credit') +
      sumWalletTxns(walletTxns, 'bond_release') +
      sumWalletTxns(walletTxns, 'reversal') +
      sumWalletTxns(walletTxns, 'withdrawal') +
      sumField(pendingWithdrawals, 'amount'),
    pendingWithdrawalId: pendingWithdrawals.map(({ id }) => id).join(),
    pendingWithdrawalAmount: Math.abs(sumField(pendingWithdrawals, 'amount')),
  };
  return compareFields('wallets', { ...wallet, ...derivedFields }, expected);
}
