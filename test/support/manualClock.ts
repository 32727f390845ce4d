import type { Clock } from '../../common/clock';

export interface ManualClock extends Clock {
  advance(durationMs: number): void;
}

/** Real time plus an offset that tests move. */
export function createManualClock(): ManualClock {
  let offsetMs = 0;
  return {
    now: () => Date.now() + offsetMs,
    advance(durationMs) {
      offsetMs += durationMs;
    },
  };
}
