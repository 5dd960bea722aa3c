import { addPeriods, getPeriodStart } from '@vouchline/domain/periods';
import { sumFigures } from '@vouchline/domain/taskFigures';

/** Returns `weekCount` consecutive weeks that end at `today`; one without a record has zeros. */
export function listRecentWeeks(weekTotals, today, weekCount) {
  const currentWeekStart = getPeriodStart(today, 'week');
  return Array.from({ length: weekCount }, (_, index) => {
    const startDate = addPeriods(currentWeekStart, 'week', index + 1 - weekCount);
    const records = weekTotals.filter((total) => total.startDate === startDate);
    return { startDate, ...sumFigures(records) };
  });
}
