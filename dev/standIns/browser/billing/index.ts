import type { BillingDevice } from '../../../../src/services/device/billing';
import { createLocalBilling } from '../../localBilling';
import { createLocalStore } from '../phoneStorage';
import type { StandInContext } from '../standInContext';

export type BrowserBillingDevice = Required<BillingDevice>;

export function createBrowserBillingDevice({
  phoneName,
  switches,
}: StandInContext): BrowserBillingDevice {
  return {
    billing: createLocalBilling(
      createLocalStore(phoneName, 'billing'),
      () => switches.getState().billing,
    ),
  };
}
