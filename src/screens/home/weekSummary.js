import { addPeriods, getPeriodStart } from '@vouchline/domain/periods';
import { daysInWeek } from 'date-fns/constants';
import sumBy from 'lodash/sumBy';

function listWeekBars(dayTotals, weekStart) {
  return Array.from({ length: daysInWeek }, (_, index) => {
    const date = addPeriods(weekStart, 'day', index);
    const total = dayTotals.find(({ startDate }) => startDate === date);
    return { key: date, value: total?.earnedAmount ?? 0 };
  });
}

/**
 * Totals are stored by day, so the comparison covers only the complete days of this week and the
 * same days of last week. `comparison` is null if those days of last week earned nothing.
 */
export function summarizeWeek(dayTotals, today) {
  const weekStart = getPeriodStart(today, 'week');
  const bars = listWeekBars(dayTotals, weekStart);
  const lastWeekBars = listWeekBars(dayTotals, addPeriods(weekStart, 'week', -1));

  const completeBars = bars.filter(({ key }) => key < today);
  const baseline = sumBy(lastWeekBars.slice(0, completeBars.length), 'value');
  const comparison =
    baseline > 0
      ? {
          percent: Math.round((sumBy(completeBars, 'value') / baseline - 1) * 100),
          firstDate: weekStart,
          lastDate: completeBars.at(-1).key,
        }
      : null;

  return {
    bars,
    amount: sumBy(bars, 'value'),
    lastWeekAmount: sumBy(lastWeekBars, 'value'),
    comparison,
  };
}
