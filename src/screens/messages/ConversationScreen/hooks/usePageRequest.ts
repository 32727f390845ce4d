import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { Message } from '../../../../modules/messages/types';

/**
 * Returns a function that requests the adjacent page. The request stands
 * until the page arrives, because a new message cancels a fetch in flight.
 */
export function usePageRequest(
  query: UseInfiniteQueryResult<Message[]>,
  direction: 'older' | 'newer',
): () => void {
  const isOlder = direction === 'older';
  const edgePosition = query.data?.at(isOlder ? 0 : -1)?.position;
  const hasPage = isOlder ? query.hasNextPage : query.hasPreviousPage;
  const fetchPage = isOlder ? query.fetchNextPage : query.fetchPreviousPage;
  const [requestedEdge, setRequestedEdge] = useState<number>();
  const shouldFetch =
    hasPage &&
    requestedEdge === edgePosition &&
    !query.isFetching &&
    !query.isError;

  useEffect(() => {
    if (shouldFetch) {
      fetchPage({ cancelRefetch: false });
    }
  }, [fetchPage, shouldFetch]);

  return () => setRequestedEdge(edgePosition);
}
