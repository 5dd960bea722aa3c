import { usePagedQuery } from './usePagedQuery';

export function useReportList() {
  return usePagedQuery({ collection: 'reports', orderBy: [['createdAt', 'desc']] });
}
