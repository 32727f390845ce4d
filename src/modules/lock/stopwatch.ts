import { SECOND_MS } from '../../../common/clock';
import type { Device } from '../../services/device';

/** Allows for an automatic correction of the system clock. */
const MAX_CLOCK_DRIFT_MS = 2 * SECOND_MS;

export interface Stopwatch {
  /** Infinity if the system clock was set back, since the true duration is then unknown. */
  getElapsedMs(): number;
}

/** Reads both clocks: the user can set the system clock, and the monotonic one may stop in sleep. */
export function startStopwatch({
  clock,
  monotonicClock,
}: Pick<Device, 'clock' | 'monotonicClock'>): Stopwatch {
  const systemStart = clock.now();
  const monotonicStart = monotonicClock.now();
  return {
    getElapsedMs() {
      const systemMs = clock.now() - systemStart;
      const monotonicMs = monotonicClock.now() - monotonicStart;
      return systemMs < monotonicMs - MAX_CLOCK_DRIFT_MS
        ? Infinity
        : Math.max(systemMs, monotonicMs);
    },
  };
}
