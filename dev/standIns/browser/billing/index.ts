import type { BillingDevice } from '../../../../src/services/device/billing';
import type { StandInContext } from '../standInContext';

export interface BrowserBillingDevice extends BillingDevice {}

export function createBrowserBillingDevice(
  _context: StandInContext,
): BrowserBillingDevice {
  return {};
}
