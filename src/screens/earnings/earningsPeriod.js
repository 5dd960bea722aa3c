import { addPeriods, getPeriodStart } from '@vouchline/domain/periods';
import { sumFigures } from '@vouchline/domain/taskFigures';
import chunk from 'lodash/chunk';

const DAYS_PER_MONTH_BAR = 7;

/** Returns the calendar dates of the day, week or month that contains `date`. */
export function listPeriodDates(date, period) {
  const startDate = getPeriodStart(date, period);
  const nextStartDate = addPeriods(startDate, period, 1);
  const dates = [];
  for (let day = startDate; day < nextStartDate; day = addPeriods(day, 'day', 1)) dates.push(day);
  return dates;
}

/** Returns the dates of each bar. A day is charted among the days of its week. */
export function listBarDates(date, period) {
  if (period === 'month') return chunk(listPeriodDates(date, 'month'), DAYS_PER_MONTH_BAR);
  return chunk(listPeriodDates(date, 'week'), 1);
}

export function sumDays(dayTotals, dates) {
  return sumFigures(dayTotals.filter(({ startDate }) => dates.includes(startDate)));
}
