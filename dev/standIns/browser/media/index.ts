import type { MediaDevice } from '../../../../src/services/device/media';
import type { StandInContext } from '../standInContext';

export interface BrowserMediaDevice extends MediaDevice {}

export function createBrowserMediaDevice(
  _context: StandInContext,
): BrowserMediaDevice {
  return {};
}
