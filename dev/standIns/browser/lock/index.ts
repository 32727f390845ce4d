import type { LockDevice } from '../../../../src/services/device/lock';
import { createSystemPrompts } from '../../../../src/services/systemPrompts';
import { createStandInMonotonicClock } from '../../monotonicClock';
import type { StandInContext } from '../standInContext';

export interface BrowserLockDevice extends LockDevice {}

const RESULT_BY_SWITCH = {
  pass: 'passed',
  fail: 'failed',
  unavailable: 'unavailable',
} as const;

export function createBrowserLockDevice({
  switches,
}: StandInContext): BrowserLockDevice {
  return {
    biometrics: {
      isAvailable: async () => switches.getState().biometrics !== 'unavailable',
      authenticate: async () =>
        RESULT_BY_SWITCH[switches.getState().biometrics],
    },
    monotonicClock: createStandInMonotonicClock(),
    systemPrompts: createSystemPrompts(),
  };
}
