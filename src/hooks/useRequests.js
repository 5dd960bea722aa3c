import { usePagedQuery } from './usePagedQuery';
import { useRecord } from './useRecord';

const LIST_DESCRIPTORS = {
  pending: {
    collection: 'requests',
    where: [['status', '==', 'pending']],
    orderBy: [['submittedAt', 'desc']],
  },
  decided: {
    collection: 'requests',
    where: [['status', 'in', ['approved', 'declined', 'expired']]],
    orderBy: [['decidedAt', 'desc']],
  },
};

/** `listName` is `pending` or `decided`. */
export function useRequestList(listName) {
  return usePagedQuery(LIST_DESCRIPTORS[listName]);
}

export function useRequest(requestId) {
  return useRecord('requests', requestId);
}
