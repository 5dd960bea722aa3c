import { useState } from 'react';
import { useQuery } from './useQuery';

const FIRST_PAGE_SIZE = 25;

/**
 * A live list that grows on `loadMore`. One listener covers every loaded row, so pages cannot
 * overlap or leave gaps; the limit doubles, so the total reads stay linear in the rows shown.
 */
export function usePagedQuery(descriptor, firstPageSize = FIRST_PAGE_SIZE) {
  const descriptorKey = JSON.stringify(descriptor);
  const [expansion, setExpansion] = useState(null);
  const isExpanded = expansion?.descriptorKey === descriptorKey;
  const limit = isExpanded ? expansion.limit : firstPageSize;

  const query = useQuery(descriptor && { ...descriptor, limit }, { isCached: !isExpanded });
  const isLoadingMore = isExpanded && query.data === undefined;
  const hasMore = query.data?.length === limit;

  function loadMore() {
    if (!hasMore || !query.isLive) return;
    const { data, syncedAt } = query;
    setExpansion({ descriptorKey, limit: limit * 2, previous: { data, syncedAt } });
  }

  return { ...query, ...(isLoadingMore && expansion.previous), hasMore, isLoadingMore, loadMore };
}
