import { addPeriods, getLocalDate, getPeriodStart } from '@vouchline/domain/periods';
import { sumFigures } from '@vouchline/domain/taskFigures';
import { addMinutes } from 'date-fns/addMinutes';
import chunk from 'lodash/chunk';

const DAYS_PER_MONTH_BAR = 7;

// Every UTC offset is a multiple of 15 minutes, from −12:00 to +14:00.
const OFFSET_STEP_MINUTES = 15;
const MAX_OFFSET_MINUTES = 14 * 60;

/** Returns the first instant of `date` in `timeZone`. `@date-fns/tz` does not run on Hermes. */
export function findDayStartTime(date, timeZone) {
  let time = addMinutes(new Date(`${date}T00:00:00Z`), -MAX_OFFSET_MINUTES);
  while (getLocalDate(time, timeZone) < date) time = addMinutes(time, OFFSET_STEP_MINUTES);
  return time;
}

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
