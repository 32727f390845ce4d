import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { SECOND_MS } from '../../../../common/clock';
import type { NotificationsDevice } from '../../../../src/services/device/notifications';
import type { NetworkMonitor } from '../../../../src/services/device/system';
import { createEmptyTray, createTrayNotifier } from '../../notifier';
import type { NotificationTray, TrayNotifier } from '../../notifier';
import { getStorageKey } from '../phoneStorage';
import type { StandInContext } from '../standInContext';
import { createBrowserPushGateway } from './pushGateway';
import { createSuspension } from './suspension';
import type { Suspension } from './suspension';

export interface BrowserNotificationsDevice extends NotificationsDevice {
  network: NetworkMonitor;
  notifier: TrayNotifier;
  suspension: Suspension;
}

export function createBrowserNotificationsDevice({
  phoneName,
  switches,
}: StandInContext): BrowserNotificationsDevice {
  // Like the system's, the tray outlives the app.
  const tray = createStore<NotificationTray>()(
    persist(createEmptyTray, {
      name: getStorageKey(phoneName, 'notifications'),
    }),
  );
  const suspension = createSuspension(switches);
  const notifier = createTrayNotifier(tray);
  window.setInterval(
    () => notifier.displayDueNotifications(Date.now()),
    SECOND_MS,
  );
  return {
    network: suspension.network,
    notifier,
    pushGateway: createBrowserPushGateway(switches, suspension.resumeForWakeUp),
    suspension,
  };
}
