import { useEffect } from 'react';
import { useDevice, useModules } from '../hooks';
import type { NotificationTarget } from '../modules/notifications/types';
import { usePersonas } from '../modules/personas/hooks';
import { openPersonaScreen } from './navigationRef';

const HUB_TAB_BY_KIND = {
  mail: 'Email',
  call: 'Calls',
  expiry: 'PersonaSettings',
} as const;

function openTarget(target: NotificationTarget): void {
  if (target.kind === 'message') {
    openPersonaScreen(target.personaId, 'Conversation', {
      conversationId: target.conversationId,
    });
  } else {
    openPersonaScreen(target.personaId, 'Hub', {
      screen: HUB_TAB_BY_KIND[target.kind],
    });
  }
}

/** Opens tapped notifications, and asks for the permission once somebody can reach the user. */
export function NotificationManager(): null {
  const { notifications } = useModules();
  const { reportError } = useDevice();
  const isReachable = usePersonas().data?.some(
    ({ number, address }) => number || address,
  );

  useEffect(() => notifications.onOpen(openTarget), [notifications]);

  useEffect(() => {
    if (isReachable) {
      notifications.requestPermissionOnce().catch(reportError);
    }
  }, [isReachable, notifications, reportError]);

  return null;
}
