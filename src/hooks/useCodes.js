import { usePagedQuery } from './usePagedQuery';

export function useCodeList() {
  return usePagedQuery({ collection: 'codes', orderBy: [['createdAt', 'desc']] });
}
