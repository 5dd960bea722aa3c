import { useQuery } from './useQuery';

/** `data` is null until the task earns. A list query, because the rules deny a missing document. */
export function useEarning(taskId) {
  const query = useQuery({ collection: 'earnings', where: [['taskId', '==', taskId]], limit: 1 });
  return { ...query, data: query.data && (query.data[0] ?? null) };
}
