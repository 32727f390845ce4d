import type {
  AuthenticationResult,
  Biometrics,
  LockDevice,
} from '../../../src/services/device/lock';

export interface SwitchableBiometrics extends Biometrics {
  /** What every prompt resolves with. */
  result: AuthenticationResult;
}

export interface NodeLockDevice extends LockDevice {
  biometrics: SwitchableBiometrics;
}

export function createNodeLockDevice(): NodeLockDevice {
  const biometrics: SwitchableBiometrics = {
    result: 'passed',
    isAvailable: async () => biometrics.result !== 'unavailable',
    authenticate: async () => biometrics.result,
  };
  return { biometrics };
}
