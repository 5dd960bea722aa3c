import { getLocalDate } from '@vouchline/domain/periods';
import { useAccount } from './useAccount';
import { useNow } from './useNow';

/** Returns the current date in the cluster's time zone, as `YYYY-MM-DD`. */
export function useToday() {
  return getLocalDate(useNow(), useAccount().manager.timeZone);
}
