import { z } from 'zod';
import { amountSchema, idSchema, normalizedTextSchema, TEXT_LIMITS } from './fields.js';
import { MAX_AMOUNT } from './money.js';

/** The platform's payment page redirects here, which closes the app's browser. */
export const CHECKOUT_RETURN_URL = 'vouchline://checkout';

export const bondPenalizedSchema = z.object({
  managerId: idSchema,
  amount: amountSchema,
  reason: normalizedTextSchema
    .min(1, 'reason_required')
    .max(TEXT_LIMITS.maxReasonLength, 'reason_too_long'),
  applicantId: idSchema.nullish(),
});

export const bondReleaseApprovedSchema = z.object({ managerId: idSchema });

export function isBondFunded(bond) {
  return bond.status !== 'unfunded' && bond.status !== 'released';
}

/** The minimum bond applies only to the payment that opens a bond. */
export function getTopUpLimits({ bond, config }) {
  return {
    minimum: isBondFunded(bond) ? 1 : config.minimumBond,
    maximum: MAX_AMOUNT - bond.amount,
  };
}

export function findTopUpViolation({ manager, bond, config }, amount) {
  if (manager.status === 'deletion_requested') return 'deletion_requested';
  if (bond.status === 'release_requested') return 'bond_release_requested';

  const { minimum, maximum } = getTopUpLimits({ bond, config });
  if (amount < minimum) return 'amount_below_minimum';
  if (amount > maximum) return 'amount_above_maximum';
  return null;
}

/**
 * `counters` is the `clusterCounters` record. A suspended member's live task blocks the release
 * because the bond still backs that task.
 */
export function listBondReleaseBlockers({ wallet, counters }) {
  return [
    counters.activeAgentCount + counters.activeRiderCount > 0 && 'members_active',
    counters.liveTaskCount > 0 && 'tasks_live',
    wallet.pendingBalance > 0 && 'earnings_pending',
  ].filter(Boolean);
}

export function findBondReleaseViolation({ bond, wallet, counters }) {
  if (bond.status === 'release_requested') return 'bond_release_requested';
  if (bond.amount === 0) return 'bond_not_funded';
  return listBondReleaseBlockers({ wallet, counters })[0] ?? null;
}
