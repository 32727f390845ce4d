import type { CallsDevice } from '../../device/calls';

export function createNativeCallsDevice(): CallsDevice {
  return {};
}
