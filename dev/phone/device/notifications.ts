import type { NotificationsDevice } from '../../../src/services/device/notifications';

export interface NodeNotificationsDevice extends NotificationsDevice {}

export function createNodeNotificationsDevice(): NodeNotificationsDevice {
  return {};
}
