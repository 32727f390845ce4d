import type { CallsDevice } from '../../../../src/services/device/calls';
import type { StandInContext } from '../standInContext';

export interface BrowserCallsDevice extends CallsDevice {}

export function createBrowserCallsDevice(
  _context: StandInContext,
): BrowserCallsDevice {
  return {};
}
