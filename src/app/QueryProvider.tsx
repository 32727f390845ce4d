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

export function QueryProvider({ children }: PropsWithChildren): ReactElement {
  const client = useClient();
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () =>
      client.changes.subscribe(async topic => {
        const filters = { queryKey: [topic] };
        // Invalidation alone reuses an initial fetch in flight, which may predate the change.
        await queryClient.cancelQueries(filters);
        await queryClient.invalidateQueries(filters);
      }),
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
