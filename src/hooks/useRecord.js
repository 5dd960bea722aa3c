import { idSchema } from '@vouchline/domain/fields';
import { findListedRecord, useQueryStore } from '../stores/queryStore';
import { useQuery } from './useQuery';

const NOT_FOUND = { data: null, isLive: true, isDisconnected: false };

/** Subscribes to one document. Until the server answers, its row in a loaded list is used. */
export function useRecord(collection, id) {
  const isValidId = idSchema.safeParse(id).success;
  const query = useQuery(isValidId ? { collection, id } : null);
  const listedRecord = useQueryStore((entries) =>
    query.isLive ? undefined : findListedRecord(entries, collection, id),
  );

  // The rules deny a missing document and another manager's document alike.
  if (!isValidId || query.errorCode === 'permission-denied') return NOT_FOUND;

  const isListNewer = listedRecord && !(query.data?.receivedAt >= listedRecord.receivedAt);
  return isListNewer ? { ...query, data: listedRecord, syncedAt: listedRecord.receivedAt } : query;
}
