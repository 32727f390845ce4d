import type { BillingDevice } from '../../../src/services/device/billing';

export interface NodeBillingDevice extends BillingDevice {}

export function createNodeBillingDevice(): NodeBillingDevice {
  return {};
}
