import { getReliability, getReliabilityStartDate } from '@vouchline/domain/reliability';
import { sumFigures } from '@vouchline/domain/taskFigures';
import { useRecentClusterDays } from './usePeriodTotals';
import { useToday } from './useToday';

/** `data` is `{ figures, reliability, startDate }` for the window; `reliability` can be null. */
export function useClusterReliability() {
  const query = useRecentClusterDays();
  const today = useToday();
  if (!query.data) return query;

  const startDate = getReliabilityStartDate(today);
  const figures = sumFigures(
    query.data.filter((total) => total.startDate >= startDate && total.startDate <= today),
  );
  return { ...query, data: { figures, reliability: getReliability(figures), startDate } };
}
