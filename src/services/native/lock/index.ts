import type { LockDevice } from '../../device/lock';
import { createNativeBiometrics } from './biometrics';

export function createNativeLockDevice(): LockDevice {
  return { biometrics: createNativeBiometrics() };
}
