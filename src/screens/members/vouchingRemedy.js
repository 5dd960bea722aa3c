import { getTopUpLimits, isBondFunded } from '@vouchline/domain/bonds';

const ROUTES_BY_VIOLATION = {
  bond_release_requested: 'BondRelease',
  deletion_requested: 'DeleteAccount',
};

const TOP_UP_VIOLATIONS = ['capacity_exceeded', 'manager_restricted'];

/**
 * Returns the `{ route, params }` that resolves `violation`, or null if the manager cannot.
 * `topUpAmount` makes the member fit; it is null if no top-up does.
 */
export function findVouchingRemedy(account, violation, topUpAmount) {
  if (violation === 'bond_not_funded') {
    return { route: isBondFunded(account.bond) ? 'TopUp' : 'BondSetup' };
  }
  if (TOP_UP_VIOLATIONS.includes(violation) && topUpAmount !== null) {
    // Only a payment lifts a restriction, even if the member already fits.
    const amount = Math.max(topUpAmount, getTopUpLimits(account).minimum);
    return { route: 'TopUp', params: { amount } };
  }
  return violation in ROUTES_BY_VIOLATION ? { route: ROUTES_BY_VIOLATION[violation] } : null;
}
