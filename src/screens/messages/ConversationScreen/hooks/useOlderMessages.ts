import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { Message } from '../../../../modules/messages/types';

/**
 * Returns a function that requests the next older page. The request stands
 * until the page arrives, because a new message cancels a fetch in flight.
 */
export function useOlderMessages({
  data,
  fetchNextPage,
  hasNextPage,
  isError,
  isFetching,
}: UseInfiniteQueryResult<Message[]>): () => void {
  const oldestPosition = data?.[0]?.position;
  const [requestedBefore, setRequestedBefore] = useState<number>();
  const shouldFetch =
    hasNextPage &&
    requestedBefore === oldestPosition &&
    !isFetching &&
    !isError;

  useEffect(() => {
    if (shouldFetch) {
      fetchNextPage({ cancelRefetch: false });
    }
  }, [fetchNextPage, shouldFetch]);

  return () => setRequestedBefore(oldestPosition);
}
