import type { LockDevice } from '../../../src/services/device/lock';

export interface NodeLockDevice extends LockDevice {}

export function createNodeLockDevice(): NodeLockDevice {
  return {};
}
