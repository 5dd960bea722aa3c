const MIN_STRONG_SCORE = 85;
const MIN_FAIR_SCORE = 70;

/** Returns `strong`, `fair`, `weak`, or `none` for a null `score`. */
export function getScoreBand(score) {
  if (score === null) return 'none';
  if (score >= MIN_STRONG_SCORE) return 'strong';
  return score >= MIN_FAIR_SCORE ? 'fair' : 'weak';
}
