import type { BillingDevice } from '../../../src/services/device/billing';
import { createLocalBilling } from '../../standIns/localBilling';
import { createMemoryStore } from './memoryStorage';

export type NodeBillingDevice = Required<BillingDevice>;

export function createNodeBillingDevice(): NodeBillingDevice {
  return { billing: createLocalBilling(createMemoryStore(), () => 'pay') };
}
