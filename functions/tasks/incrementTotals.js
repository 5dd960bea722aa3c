import { getLocalDate, getPeriodStart, PERIODS } from '@vouchline/domain/periods';
import {
  EMPTY_FIGURES,
  getTaskFigures,
  hasFigures,
  subtractFigures,
} from '@vouchline/domain/taskFigures';
import { isTaskLive } from '@vouchline/domain/tasks';
import { startOfHour } from 'date-fns';
import { collections } from '../lib/collections.js';
import { toIncrements } from '../lib/documents.js';
import { incrementClusterCounters } from '../managers/cluster.js';
import { getPeriodTotalReference } from './periodTotals.js';

function getContribution({ task, earning }, timeZone) {
  if (!task) return { figures: EMPTY_FIGURES, date: null, liveTaskCount: 0, liveValue: 0 };

  const isLive = isTaskLive(task);
  return {
    figures: getTaskFigures(task, earning),
    date: getLocalDate(task.statusChangedAt, timeZone),
    liveTaskCount: Number(isLive),
    liveValue: isLive ? task.value : 0,
  };
}

/** A dispute or re-verification can move a task's figures from one period to another. */
function listPeriodChanges(previous, next, period) {
  const startDate = getPeriodStart(next.date, period);
  const previousStartDate = getPeriodStart(previous.date ?? next.date, period);
  if (previousStartDate === startDate) {
    return [{ period, startDate, deltas: subtractFigures(next.figures, previous.figures) }];
  }
  const negatedFigures = subtractFigures(EMPTY_FIGURES, previous.figures);
  return [
    { period, startDate: previousStartDate, deltas: negatedFigures },
    { period, startDate, deltas: next.figures },
  ];
}

function incrementPeriodTotals(transaction, task, { period, startDate, deltas }, now) {
  const { managerId, memberId, memberName } = task;
  const fields = { managerId, period, startDate, ...toIncrements(deltas) };
  const clusterTotal = { ...fields, scope: 'cluster', memberId: null, memberName: null };
  const memberTotal = { ...fields, scope: 'member', memberId, memberName };
  // Truncated to the hour, so that the field's index entry is not rewritten by every event.
  if (period === 'day') clusterTotal.reliabilityDueAt = startOfHour(now);

  for (const total of [clusterTotal, memberTotal]) {
    transaction.set(getPeriodTotalReference(total), total, { merge: true });
  }
}

/**
 * Adds the difference between the contributions of `after` and `before` (each `{ task, earning }`)
 * to the counters, the member and the period totals. Returns whether any of them changed.
 */
export function incrementTotals(transaction, { before, after, timeZone }, now) {
  const { task } = after;
  const previous = getContribution(before, timeZone);
  const next = getContribution(after, timeZone);

  const liveTaskCount = next.liveTaskCount - previous.liveTaskCount;
  if (liveTaskCount !== 0) incrementClusterCounters(transaction, task.managerId, { liveTaskCount });

  const memberDeltas = {
    ...subtractFigures(next.figures, previous.figures),
    liveTaskCount,
    liveValue: next.liveValue - previous.liveValue,
  };
  const isMemberChanged = Object.values(memberDeltas).some((delta) => delta !== 0);
  if (isMemberChanged) {
    transaction.update(collections.members.doc(task.memberId), toIncrements(memberDeltas));
  }

  const periodChanges = PERIODS.flatMap((period) => listPeriodChanges(previous, next, period));
  const nonZeroChanges = periodChanges.filter(({ deltas }) => hasFigures(deltas));
  for (const change of nonZeroChanges) incrementPeriodTotals(transaction, task, change, now);

  return isMemberChanged || nonZeroChanges.length > 0;
}
