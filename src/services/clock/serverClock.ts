import type { Clock } from '../../../common/clock';

/** The phone's clock, corrected by the last time that the server reported. */
export interface ServerClock extends Clock {
  synchronise(serverTime: number): void;
  /** False until the server has reported its time since the app started. */
  isSynchronised(): boolean;
}

export function createServerClock(deviceClock: Clock): ServerClock {
  let offsetMs: number | null = null;
  return {
    now: () => deviceClock.now() + (offsetMs ?? 0),
    synchronise(serverTime) {
      offsetMs = serverTime - deviceClock.now();
    },
    isSynchronised: () => offsetMs !== null,
  };
}
