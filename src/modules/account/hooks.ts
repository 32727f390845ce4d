import { useMutation, useQuery } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useClient, useModules } from '../../hooks';
import type { AccountStatus, ConnectionStatus, ServerInfo } from './types';

export function useAccountStatus(): AccountStatus {
  const client = useClient();
  return useSyncExternalStore(client.onStatusChange, client.getStatus);
}

export function useConnectionStatus(): ConnectionStatus {
  const { account } = useModules();
  return useSyncExternalStore(
    account.onConnectionStatusChange,
    account.getConnectionStatus,
  );
}

export function useServerUrl(): string {
  return useClient().config.serverUrl;
}

export function useServerInfo(): UseQueryResult<ServerInfo> {
  const { account } = useModules();
  return useQuery({
    queryKey: ['serverInfo'],
    queryFn: () => account.getServerInfo(),
  });
}

export function useCreateAccount(): UseMutationResult<void, Error, void> {
  const client = useClient();
  return useMutation({ mutationFn: () => client.createAccount() });
}

/** Tries to open the stored account again, and resolves with the resulting status. */
export function useReloadAccount(): UseMutationResult<
  AccountStatus,
  Error,
  void
> {
  const client = useClient();
  return useMutation({
    mutationFn: async () => {
      await client.load();
      return client.getStatus();
    },
  });
}

export function useEraseLocalData(): UseMutationResult<void, Error, void> {
  const client = useClient();
  return useMutation({ mutationFn: () => client.eraseLocalData() });
}
