import { usePagedQuery } from './usePagedQuery';
import { useQuery } from './useQuery';

/** `data` is null until the task earns. A list query, because the rules deny a missing document. */
export function useEarning(taskId) {
  const query = useQuery({ collection: 'earnings', where: [['taskId', '==', taskId]], limit: 1 });
  return { ...query, data: query.data && (query.data[0] ?? null) };
}

/**
 * Lists the entries from `startTime` to before `endTime` (null for no end), newest first. The start
 * is applied here and not in the descriptor, so that the cached list stays valid on a later day.
 */
export function useEarningList({ startTime, endTime }) {
  const query = usePagedQuery({
    collection: 'earnings',
    where: endTime ? [['createdAt', '<', endTime]] : [],
    orderBy: [['createdAt', 'desc']],
  });
  const data = query.data?.filter(({ createdAt }) => createdAt >= startTime);
  const isComplete = data?.length < query.data?.length;
  return { ...query, data, loadMore: isComplete ? undefined : query.loadMore };
}
