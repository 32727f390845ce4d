import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDevice, useModules } from '../../hooks';
import { useIsUnlocked } from '../lock/hooks';
import { NOTIFICATIONS_TOPIC } from './types';
import type { NotificationSettings, NotificationTarget } from './types';

export { buildContent } from './content';

/** Suppresses notifications for `target` while the calling screen is focused and unlocked. */
export function useVisibleTarget(target: NotificationTarget): void {
  const { notifications } = useModules();
  const isUnlocked = useIsUnlocked();
  const isVisible = useIsFocused() && isUnlocked;
  useEffect(
    () => (isVisible ? notifications.registerVisibleTarget(target) : undefined),
    [isVisible, notifications, target],
  );
}

export function useNotificationSettings(): UseQueryResult<NotificationSettings> {
  const { notifications } = useModules();
  return useQuery({
    queryKey: [NOTIFICATIONS_TOPIC, 'settings'],
    queryFn: () => notifications.getSettings(),
  });
}

export function useUpdateNotificationSettings(): UseMutationResult<
  void,
  Error,
  Partial<NotificationSettings>
> {
  const { notifications } = useModules();
  return useMutation({
    mutationFn: settings => notifications.updateSettings(settings),
  });
}

interface NotificationPermission {
  isMissing: boolean;
  /** Prompts, or opens the system's settings if the prompt is refused or no longer shown. */
  requestPermission(): void;
}

export function useNotificationPermission(): NotificationPermission {
  const { appState, permissions } = useDevice();
  const { data: status = 'granted', refetch } = useQuery({
    queryKey: [NOTIFICATIONS_TOPIC, 'permission'],
    queryFn: () => permissions.check('notifications'),
  });
  const request = useMutation({
    mutationFn: async () => {
      if ((await permissions.request('notifications')) === 'denied') {
        await permissions.openSettings();
      }
      await refetch();
    },
  });
  useEffect(() => appState.onChange(() => refetch()), [appState, refetch]);
  return {
    isMissing: status !== 'granted',
    requestPermission: () => request.mutate(),
  };
}
