import {
  MutationCache,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { useClient } from '../hooks';
import { showErrorToast } from '../services/toast';
import { getErrorMessage } from '../utils';

declare module '@tanstack/react-query' {
  interface Register {
    /** Set `suppressErrorToast` on a mutation whose screen shows the error itself. */
    mutationMeta: { suppressErrorToast?: boolean };
  }
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    // Most data is in the local database, so nothing pauses while offline.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onError(error, _variables, _onMutateResult, mutation) {
        if (!mutation.meta?.suppressErrorToast) {
          showErrorToast(getErrorMessage(error));
        }
      },
    }),
  });
}

/** Returns a change listener. Changes that arrive during a topic's refetch share one more refetch. */
function createTopicInvalidator(
  queryClient: QueryClient,
): (topic: string) => Promise<void> {
  const dirtyTopics = new Set<string>();
  const refetchingTopics = new Set<string>();
  return async topic => {
    dirtyTopics.add(topic);
    if (refetchingTopics.has(topic)) {
      return;
    }
    refetchingTopics.add(topic);
    // Neither call rejects: a query's error is stored in its own state.
    while (dirtyTopics.delete(topic)) {
      // Invalidation alone reuses an initial fetch in flight, which may predate the change.
      await queryClient.cancelQueries({ queryKey: [topic] });
      await queryClient.invalidateQueries({ queryKey: [topic] });
    }
    refetchingTopics.delete(topic);
  };
}

export function QueryProvider({ children }: PropsWithChildren): ReactElement {
  const client = useClient();
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () => client.changes.subscribe(createTopicInvalidator(queryClient)),
    [client, queryClient],
  );

  useEffect(
    () =>
      client.onStatusChange(() => {
        if (client.getStatus() !== 'ready') {
          queryClient.clear();
        }
      }),
    [client, queryClient],
  );

  return (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
}
