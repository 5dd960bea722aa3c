import { addPeriods } from './periods.js';
import {
  getAverageRating,
  getClosedTaskCount,
  getCompletionRate,
  MIN_CLOSED_TASK_COUNT,
} from './taskFigures.js';

/** A cluster's score covers this many local days, today included. A member's covers all time. */
export const RELIABILITY_WINDOW_DAYS = 30;

const WEIGHTS = { completion: 60, rating: 25, disputes: 15 };
const MAX_SCORE = 100;
const DISPUTE_RATE_FACTOR = 10;

export function getReliabilityStartDate(today) {
  return addPeriods(today, 'day', 1 - RELIABILITY_WINDOW_DAYS);
}

/**
 * Returns null under five closed tasks, or `{ score, parts }` with an integer score from 0 to 100.
 * `parts.completion`, `parts.rating` and `parts.disputes` are `{ value, points, maxPoints }`, where
 * `value` is the completion rate, average rating or disputes per closed task. Without a rating,
 * `parts.rating` is null and the other two parts are scaled to 100.
 */
export function getReliability(figures) {
  const closedTaskCount = getClosedTaskCount(figures);
  if (closedTaskCount < MIN_CLOSED_TASK_COUNT) return null;

  const completionRate = getCompletionRate(figures);
  const rating = getAverageRating(figures);
  const disputeRate = figures.disputes / closedTaskCount;
  const scale = rating === null ? MAX_SCORE / (MAX_SCORE - WEIGHTS.rating) : 1;

  function buildPart(weight, value, fraction) {
    const maxPoints = Math.round(weight * scale);
    return { value, points: maxPoints * fraction, maxPoints };
  }

  const disputeFraction = Math.max(0, 1 - DISPUTE_RATE_FACTOR * disputeRate);
  const parts = {
    completion: buildPart(WEIGHTS.completion, completionRate, completionRate),
    rating: rating === null ? null : buildPart(WEIGHTS.rating, rating, (rating - 1) / 4),
    disputes: buildPart(WEIGHTS.disputes, disputeRate, disputeFraction),
  };
  const points = parts.completion.points + (parts.rating?.points ?? 0) + parts.disputes.points;
  return { score: Math.round(points), parts };
}
