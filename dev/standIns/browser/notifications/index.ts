import type { NotificationsDevice } from '../../../../src/services/device/notifications';
import type { StandInContext } from '../standInContext';

export interface BrowserNotificationsDevice extends NotificationsDevice {}

export function createBrowserNotificationsDevice(
  _context: StandInContext,
): BrowserNotificationsDevice {
  return {};
}
