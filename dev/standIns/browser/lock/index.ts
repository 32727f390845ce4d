import type { LockDevice } from '../../../../src/services/device/lock';
import type { StandInContext } from '../standInContext';

export interface BrowserLockDevice extends LockDevice {}

export function createBrowserLockDevice(
  _context: StandInContext,
): BrowserLockDevice {
  return {};
}
