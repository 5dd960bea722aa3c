import { isTaskLive } from './tasks.js';

export const EMPTY_FIGURES = {
  jobsCompleted: 0,
  rejectedCount: 0,
  memberCancelledCount: 0,
  disputes: 0,
  ratingSum: 0,
  ratingCount: 0,
  verifiedValue: 0,
  earnedAmount: 0,
};

const FIGURE_NAMES = Object.keys(EMPTY_FIGURES);

/** A rate over fewer closed tasks is not significant. */
export const MIN_CLOSED_TASK_COUNT = 5;

const MIN_COMPLETION_DROP_PERCENT = 15;

/**
 * Returns what one task and its earning (or null) add to the figures. They count on the local day
 * of `task.statusChangedAt`, which equals `verifiedAt` for a verified task.
 */
export function getTaskFigures(task, earning) {
  if (isTaskLive(task)) return EMPTY_FIGURES;

  const isVerified = task.status === 'verified';
  return {
    jobsCompleted: Number(isVerified),
    rejectedCount: Number(task.status === 'rejected'),
    memberCancelledCount: Number(task.status === 'cancelled' && task.cancelledBy === 'member'),
    disputes: Number(task.isDisputed),
    ratingSum: task.rating ?? 0,
    ratingCount: task.rating ? 1 : 0,
    verifiedValue: isVerified ? task.value : 0,
    earnedAmount: earning && earning.status !== 'reversed' ? earning.amount : 0,
  };
}

/** Adds up the figures of members or period totals. */
export function sumFigures(records) {
  const total = { ...EMPTY_FIGURES };
  for (const record of records) {
    for (const name of FIGURE_NAMES) total[name] += record[name] ?? 0;
  }
  return total;
}

export function subtractFigures(minuend, subtrahend) {
  return Object.fromEntries(FIGURE_NAMES.map((name) => [name, minuend[name] - subtrahend[name]]));
}

export function hasFigures(record) {
  return FIGURE_NAMES.some((name) => record[name] !== 0);
}

/** A cancellation by the customer or the platform does not count against the member. */
export function getClosedTaskCount({ jobsCompleted, rejectedCount, memberCancelledCount }) {
  return jobsCompleted + rejectedCount + memberCancelledCount;
}

/** Returns 0 to 1, or null without a closed task. */
export function getCompletionRate(figures) {
  const closedTaskCount = getClosedTaskCount(figures);
  return closedTaskCount > 0 ? figures.jobsCompleted / closedTaskCount : null;
}

/** Returns 1 to 5, or null without a rating. */
export function getAverageRating({ ratingSum, ratingCount }) {
  return ratingCount > 0 ? ratingSum / ratingCount : null;
}

/** Compares the completion rate of `recentFigures` with that of the rest of `lifetimeFigures`. */
export function isCompletionDropping(lifetimeFigures, recentFigures) {
  const earlierFigures = subtractFigures(lifetimeFigures, recentFigures);
  const closedTaskCounts = [earlierFigures, recentFigures].map(getClosedTaskCount);
  if (Math.min(...closedTaskCounts) < MIN_CLOSED_TASK_COUNT) return false;

  const drop = getCompletionRate(earlierFigures) - getCompletionRate(recentFigures);
  return Math.round(drop * 100) >= MIN_COMPLETION_DROP_PERCENT;
}
