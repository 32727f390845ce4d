import type { NotificationsDevice } from '../../device/notifications';

export function createNativeNotificationsDevice(): NotificationsDevice {
  return {};
}
