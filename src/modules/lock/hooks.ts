import { useMutation, useQuery } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useDevice, useModules } from '../../hooks';
import { LOCK_TOPIC } from './types';
import type { LockSettings, LockState } from './types';

export function useLockState(): LockState {
  const { lock } = useModules();
  return useSyncExternalStore(lock.onChange, lock.getState);
}

export function useIsUnlocked(): boolean {
  return useLockState().status === 'unlocked';
}

export function useUnlockApp(
  reason: string,
): UseMutationResult<void, Error, void> {
  const { lock } = useModules();
  return useMutation({
    mutationFn: () => lock.unlockApp(reason),
    meta: { suppressErrorToast: true },
  });
}

export function useUpdateLockSettings(
  reason: string,
): UseMutationResult<void, Error, Partial<LockSettings>> {
  const { lock } = useModules();
  return useMutation({
    mutationFn: settings => lock.updateSettings(settings, reason),
  });
}

/** Whether the phone has biometrics or a passcode; undefined until that is known. */
export function useIsLockAvailable(): boolean | undefined {
  const { appState, biometrics } = useDevice();
  const { data, refetch } = useQuery({
    queryKey: [LOCK_TOPIC, 'isAvailable'],
    queryFn: () => biometrics.isAvailable(),
  });
  useEffect(() => appState.onChange(() => refetch()), [appState, refetch]);
  return data;
}
