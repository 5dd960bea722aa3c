import { addMinutes } from 'date-fns/addMinutes';

export const PERIODS = ['day', 'week', 'month'];

const DAYS_PER_WEEK = 7;

// Every UTC offset is a multiple of 15 minutes, from −12:00 to +14:00.
const OFFSET_STEP_MINUTES = 15;
const MAX_OFFSET_MINUTES = 14 * 60;

/** Constructing an `Intl.DateTimeFormat` is slow, so there is one per time zone. */
function createZonedFormatter(locale, options) {
  const formats = new Map();
  return (time, timeZone) => {
    if (!formats.has(timeZone)) {
      formats.set(timeZone, new Intl.DateTimeFormat(locale, { ...options, timeZone }));
    }
    // Hermes on iOS has no formatToParts, so the digit groups are read from the text.
    return formats.get(timeZone).format(time).match(/\d+/g);
  };
}

const getDateParts = createZonedFormatter('en-US', {
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
});

const getTimeParts = createZonedFormatter('en-GB', {
  hour: '2-digit',
  minute: '2-digit',
  second: '2-digit',
  hourCycle: 'h23',
});

/** Returns the calendar date of `time` in `timeZone`, as `YYYY-MM-DD`. */
export function getLocalDate(time, timeZone) {
  const [month, day, year] = getDateParts(time, timeZone);
  return `${year.padStart(4, '0')}-${month}-${day}`;
}

/** Returns the clock time of `time` in `timeZone`, as `HH:mm:ss`. */
export function getLocalTime(time, timeZone) {
  return getTimeParts(time, timeZone).join(':');
}

// Calendar dates are computed in UTC, so the device's zone and daylight saving have no effect.

function parseDate(date) {
  return new Date(`${date}T00:00:00Z`);
}

function formatDate(utcTime) {
  return utcTime.toISOString().slice(0, 10);
}

function addDays(date, dayCount) {
  const utcTime = parseDate(date);
  utcTime.setUTCDate(utcTime.getUTCDate() + dayCount);
  return formatDate(utcTime);
}

/** A day that the target month lacks becomes that month's last day. */
function addMonths(date, monthCount) {
  const utcTime = parseDate(date);
  const dayOfMonth = utcTime.getUTCDate();
  utcTime.setUTCMonth(utcTime.getUTCMonth() + monthCount + 1, 0);
  utcTime.setUTCDate(Math.min(dayOfMonth, utcTime.getUTCDate()));
  return formatDate(utcTime);
}

/** Returns the first instant of `date` in `timeZone`, also where daylight saving skips midnight. */
export function getDayStartTime(date, timeZone) {
  let time = addMinutes(parseDate(date), -MAX_OFFSET_MINUTES);
  while (getLocalDate(time, timeZone) < date) time = addMinutes(time, OFFSET_STEP_MINUTES);
  return time;
}

/** Returns the first date of the day, week (from Monday) or month that contains `date`. */
export function getPeriodStart(date, period) {
  if (period === 'month') return `${date.slice(0, 7)}-01`;
  if (period === 'week') return addDays(date, -((parseDate(date).getUTCDay() + 6) % DAYS_PER_WEEK));
  return date;
}

export function addPeriods(date, period, count) {
  if (period === 'month') return addMonths(date, count);
  return addDays(date, period === 'week' ? count * DAYS_PER_WEEK : count);
}
