import { addDays } from 'date-fns';
import { InvalidArgumentError } from '../lib/errors.js';

const MAX_FUTURE_DAYS = 7;

/** A time far in the future would outrank every later event, or keep an earning pending. */
export function assertTimeNotInFuture(field, time, now) {
  if (time > addDays(now, MAX_FUTURE_DAYS)) throw new InvalidArgumentError(field, 'time_in_future');
}
