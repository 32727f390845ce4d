import type {
  AuthenticationResult,
  Biometrics,
  LockDevice,
} from '../../../src/services/device/lock';
import { createSystemPrompts } from '../../../src/services/systemPrompts';
import { createStandInMonotonicClock } from '../../standIns/monotonicClock';
import type { StandInMonotonicClock } from '../../standIns/monotonicClock';

export interface SwitchableBiometrics extends Biometrics {
  /** What every prompt resolves with. */
  result: AuthenticationResult;
}

export interface NodeLockDevice extends LockDevice {
  biometrics: SwitchableBiometrics;
  monotonicClock: StandInMonotonicClock;
}

export function createNodeLockDevice(): NodeLockDevice {
  const biometrics: SwitchableBiometrics = {
    result: 'passed',
    isAvailable: async () => biometrics.result !== 'unavailable',
    authenticate: async () => biometrics.result,
  };
  return {
    biometrics,
    monotonicClock: createStandInMonotonicClock(),
    systemPrompts: createSystemPrompts(),
  };
}
