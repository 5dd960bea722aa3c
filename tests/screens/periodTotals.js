export function buildDayTotal(startDate, figures) {
  return { id: startDate, scope: 'cluster', period: 'day', startDate, ...figures };
}
