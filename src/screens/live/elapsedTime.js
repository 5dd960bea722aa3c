import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { minutesInDay, minutesInHour } from 'date-fns/constants';

/** The platform's clock can be ahead of the device's, so the result is clamped to 0. */
export function getElapsedMinutes(startTime, now) {
  return Math.max(0, differenceInMinutes(now, startTime));
}

/** Returns "38 min", "1 h 14" or "2 days". `t` is bound to the `live` namespace. */
export function formatElapsedTime(t, minuteCount) {
  if (minuteCount === 0) return t('elapsedUnderMinute');
  if (minuteCount < minutesInHour) return t('duration.minutes', { count: minuteCount });
  if (minuteCount >= minutesInDay) {
    return t('duration.days', { count: Math.floor(minuteCount / minutesInDay) });
  }
  return t('elapsedHours', {
    hours: Math.floor(minuteCount / minutesInHour),
    minutes: String(minuteCount % minutesInHour).padStart(2, '0'),
  });
}
