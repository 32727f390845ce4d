import type { MonotonicClock } from '../../src/services/device/lock';
import { createEmitter } from '../../src/services/events/createEmitter';

export interface StandInMonotonicClock extends MonotonicClock {
  offsetMs: number;
  emitSystemClockChange(): void;
}

export function createStandInMonotonicClock(): StandInMonotonicClock {
  const systemClockChanges = createEmitter();
  const clock: StandInMonotonicClock = {
    offsetMs: 0,
    now: () => performance.now() + clock.offsetMs,
    onSystemClockChange: systemClockChanges.subscribe,
    emitSystemClockChange: systemClockChanges.emit,
  };
  return clock;
}
