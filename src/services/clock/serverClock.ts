import type { Clock } from '../../../common/clock';

/** The phone's clock, corrected by the last time that the server reported. */
export interface ServerClock extends Clock {
  synchronise(serverTime: number): void;
}

export function createServerClock(deviceClock: Clock): ServerClock {
  let offsetMs = 0;
  return {
    now: () => deviceClock.now() + offsetMs,
    synchronise(serverTime) {
      offsetMs = serverTime - deviceClock.now();
    },
  };
}
