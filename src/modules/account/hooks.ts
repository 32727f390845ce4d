import { useMutation, useQuery } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useClient, useModules } from '../../hooks';
import { ACCOUNT_TOPIC } from './types';
import type {
  AccountStatus,
  ConnectionStatus,
  RemovalNotice,
  ServerInfo,
} from './types';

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
  const { changes, config } = useClient();
  return useSyncExternalStore(changes.subscribe, () => config.serverUrl);
}

/** The server's address as a person writes it. */
export function useServerAddress(): string {
  return useServerUrl().replace(/^https:\/\//, '');
}

export function useChooseServer(): UseMutationResult<
  void,
  Error,
  string | null
> {
  const client = useClient();
  return useMutation({
    mutationFn: address => client.chooseServer(address),
    meta: { suppressErrorToast: true },
  });
}

export function useIsDefaultServer(): boolean {
  const { defaultServerUrl } = useClient();
  return useServerUrl() === defaultServerUrl;
}

export function useRemovalNotice(): UseQueryResult<RemovalNotice | null> {
  const client = useClient();
  return useQuery({
    queryKey: [ACCOUNT_TOPIC, 'removalNotice'],
    queryFn: () => client.getRemovalNotice(),
  });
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
