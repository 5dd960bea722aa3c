import { applyRate, MAX_AMOUNT } from './money.js';

export function getCapacity({ amount, capacityPerUnit }) {
  return applyRate(amount, capacityPerUnit / 100);
}

/** Returns the operating limit that the next approved member receives. */
export function getMemberLimit(bond, config) {
  return applyRate(bond.amount, config.memberLimitRate);
}

export function hasCapacityFor(bond, operatingLimit) {
  return bond.usedCapacity + operatingLimit <= getCapacity(bond);
}

/** Returns how many more members fit at the current default limit. */
export function getRemainingMemberCount(bond, config) {
  const memberLimit = getMemberLimit(bond, config);
  if (memberLimit === 0) return 0;
  return Math.max(0, Math.floor((getCapacity(bond) - bond.usedCapacity) / memberLimit));
}

/** Binary search for the smallest top-up that satisfies `isSufficient`; null if none does. */
function findSmallestTopUp(bond, isSufficient) {
  const isSufficientWith = (topUp) => isSufficient({ ...bond, amount: bond.amount + topUp });
  if (!isSufficientWith(MAX_AMOUNT)) return null;

  let low = 0;
  let high = MAX_AMOUNT;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isSufficientWith(middle)) high = middle;
    else low = middle + 1;
  }
  return high;
}

/** A top-up raises both the capacity and the next member's limit; this solves for both. */
export function getTopUpForNewMember(bond, config) {
  return findSmallestTopUp(bond, (next) => hasCapacityFor(next, getMemberLimit(next, config)));
}

/** Returns the top-up that fits a fixed `operatingLimit`. Pass 0 to cover only the used capacity. */
export function getTopUpForLimit(bond, operatingLimit) {
  return findSmallestTopUp(bond, (next) => hasCapacityFor(next, operatingLimit));
}
