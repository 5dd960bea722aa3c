import { TZDate } from '@date-fns/tz';

/** Returns the instant at which the calendar date `date` starts in `timeZone`. */
export function getDayStartTime(date, timeZone) {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(new TZDate(year, month - 1, day, timeZone).getTime());
}
