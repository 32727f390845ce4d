import type { CallsDevice } from '../../../src/services/device/calls';

export interface NodeCallsDevice extends CallsDevice {}

export function createNodeCallsDevice(): NodeCallsDevice {
  return {};
}
