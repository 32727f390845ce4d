import { useMutation, useQuery } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useClient, useModules } from '../../hooks';
import { requireUnlock } from './requireUnlock';
import { RECOVERY_TOPIC } from './types';
import type { RecoveryStatus, RestoreProgress } from './types';

/** Drops a mutation that holds a recovery key from the cache as soon as its screen closes. */
const UNCACHED = { gcTime: 0 };

export function useRecoveryStatus(): UseQueryResult<RecoveryStatus> {
  const { recovery } = useModules();
  return useQuery({
    queryKey: [RECOVERY_TOPIC],
    queryFn: () => recovery.getStatus(),
  });
}

/** Takes the reason that the unlock prompt shows. */
export function useRevealKey(): UseMutationResult<string, Error, string> {
  const { recovery } = useModules();
  return useMutation({
    ...UNCACHED,
    mutationFn: reason => recovery.revealKey(reason),
  });
}

export function useConfirmExport(): UseMutationResult<void, Error, void> {
  const { recovery } = useModules();
  return useMutation({ mutationFn: () => recovery.confirmExport() });
}

/** Takes the reason that the unlock prompt shows. */
export function useGenerateReplacementKey(): UseMutationResult<
  string,
  Error,
  string
> {
  const { recovery } = useModules();
  return useMutation({
    ...UNCACHED,
    mutationFn: reason => recovery.generateReplacementKey(reason),
  });
}

export function useReplaceKey(): UseMutationResult<void, Error, string> {
  const { recovery } = useModules();
  return useMutation({
    ...UNCACHED,
    mutationFn: writtenKey => recovery.replaceKey(writtenKey),
  });
}

export function useDismissReplacementOffer(): UseMutationResult<
  void,
  Error,
  void
> {
  const { recovery } = useModules();
  return useMutation({ mutationFn: () => recovery.dismissReplacementOffer() });
}

export function useSetHistoryEnabled(): UseMutationResult<
  void,
  Error,
  boolean
> {
  const { recovery } = useModules();
  return useMutation({
    mutationFn: isEnabled => recovery.setHistoryEnabled(isEnabled),
  });
}

export function useRestoreAccount(): UseMutationResult<void, Error, string> {
  const client = useClient();
  return useMutation({
    ...UNCACHED,
    mutationFn: writtenKey => client.restoreAccount(writtenKey),
    meta: { suppressErrorToast: true },
  });
}

export function useRestoreProgress(): RestoreProgress {
  const { restoreMonitor } = useClient();
  return useSyncExternalStore(
    restoreMonitor.onProgress,
    restoreMonitor.getProgress,
  );
}

/** Takes the reason that the unlock prompt shows. */
export function useDeleteAccount(): UseMutationResult<void, Error, string> {
  const client = useClient();
  return useMutation({
    mutationFn: async reason => {
      await requireUnlock(client.device.biometrics, reason);
      await client.deleteAccount();
    },
  });
}
