import { createStore } from 'zustand/vanilla';
import type { NotificationsDevice } from '../../../src/services/device/notifications';
import { createEmptyTray, createTrayNotifier } from '../../standIns/notifier';
import type { TrayNotifier } from '../../standIns/notifier';

export interface NodeNotificationsDevice extends NotificationsDevice {
  notifier: TrayNotifier;
}

/** For push, add `pushGateway: backend.outside.push.createGateway()`. */
export function createNodeNotificationsDevice(): NodeNotificationsDevice {
  return { notifier: createTrayNotifier(createStore(createEmptyTray)) };
}
