import { collections } from '../lib/collections.js';

/** `memberId` is null for the cluster's total. */
export function getPeriodTotalReference({ managerId, memberId, period, startDate }) {
  return collections.periodTotals.doc(`${memberId ?? managerId}_${period}_${startDate}`);
}

/** Selects the totals whose `startDate` is from `from` to `to`, both included. */
export function buildPeriodTotalsQuery({ managerId, scope, period, from, to }) {
  return collections.periodTotals
    .where('managerId', '==', managerId)
    .where('scope', '==', scope)
    .where('period', '==', period)
    .where('startDate', '>=', from)
    .where('startDate', '<=', to)
    .orderBy('startDate');
}
