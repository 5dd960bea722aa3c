export const ERASURE_DELAY_DAYS = 30;

/**
 * Returns every reason that blocks deletion, in the order that a manager resolves them.
 * `counters` is the `clusterCounters` record; `hasPendingPayment` is true while any `walletTxns`
 * record is pending. A negative balance is no blocker: nothing is held, and it stays on record.
 */
export function listDeletionBlockers({ counters, bond, wallet, hasPendingPayment }) {
  const blockers = {
    members_active: counters.activeAgentCount + counters.activeRiderCount > 0,
    earnings_pending: wallet.pendingBalance > 0,
    bond_held: bond.amount > 0,
    balance_available: wallet.availableBalance > 0,
    payment_pending: hasPendingPayment || Boolean(wallet.pendingWithdrawal),
  };
  return Object.keys(blockers).filter((reason) => blockers[reason]);
}

export function findDeletionViolation(account) {
  if (account.manager.status === 'deletion_requested') return 'deletion_requested';
  return listDeletionBlockers(account)[0] ?? null;
}

export function findDeletionCancellationViolation(manager) {
  if (manager.status !== 'deletion_requested') return 'deletion_not_requested';
  return manager.erasureStartedAt ? 'erasure_started' : null;
}
