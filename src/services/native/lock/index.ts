import type { LockDevice } from '../../device/lock';
import { createSystemPrompts } from '../../systemPrompts';
import { createNativeBiometrics } from './biometrics';
import { nativeMonotonicClock } from './monotonicClock';

export function createNativeLockDevice(): LockDevice {
  return {
    biometrics: createNativeBiometrics(),
    monotonicClock: nativeMonotonicClock,
    systemPrompts: createSystemPrompts(),
  };
}
