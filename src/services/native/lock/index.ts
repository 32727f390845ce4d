import type { LockDevice } from '../../device/lock';

export function createNativeLockDevice(): LockDevice {
  return {};
}
