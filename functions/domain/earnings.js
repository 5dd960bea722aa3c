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
 * Returns the leading `entries` (available, oldest first) that payouts cover in full.
 * `availableTotal` is the sum of all available entries; the part of it that the wallet no longer
 * holds has been paid out. A released bond therefore counts as paid out before any entry.
 */
export function selectCoveredEntries(entries, { wallet, availableTotal }) {
  const heldAmount = wallet.availableBalance + (wallet.pendingWithdrawal?.amount ?? 0);
  let paidAmount = availableTotal - Math.max(0, heldAmount);

  const coveredEntries = [];
  for (const entry of entries) {
    if (paidAmount <= 0 || entry.amount > paidAmount) break;
    coveredEntries.push(entry);
    paidAmount -= entry.amount;
  }
  return coveredEntries;
}
