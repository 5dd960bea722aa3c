import { addHours } from 'date-fns/addHours';

export const EARNING_HOLD_HOURS = 72;

export function getAvailabilityTime(verifiedAt) {
  return addHours(verifiedAt, EARNING_HOLD_HOURS);
}

export function isEarningCredited(earning) {
  return earning?.status === 'available' || earning?.status === 'withdrawn';
}

/** Returns what an entry, or null, contributes to the pending balance. */
export function getPendingAmount(earning) {
  return earning?.status === 'pending' ? earning.amount : 0;
}

/** Returns what an entry, or null, has contributed to the available balance. */
export function getCreditedAmount(earning) {
  return isEarningCredited(earning) ? earning.amount : 0;
}

/**
 * `availableTotal` is the sum of the available entries. The part of it that the wallet no longer
 * holds has been paid out, so a released bond counts as paid out before any entry.
 */
export function getUnallocatedPayoutAmount(wallet, availableTotal) {
  const heldAmount = wallet.availableBalance + (wallet.pendingWithdrawal?.amount ?? 0);
  return Math.max(0, availableTotal - Math.max(0, heldAmount));
}

/** Returns the leading `entries`, given oldest first, that `paidAmount` covers in full. */
export function selectCoveredEntries(entries, paidAmount) {
  const coveredEntries = [];
  let remainingAmount = paidAmount;
  for (const entry of entries) {
    if (remainingAmount === 0 || entry.amount > remainingAmount) break;
    coveredEntries.push(entry);
    remainingAmount -= entry.amount;
  }
  return coveredEntries;
}
