/** RFC 3261's round-trip estimate, retransmission cap and transaction timeout. */
const T1_MS = 500;
const T2_MS = 4000;
export const TRANSACTION_TIMEOUT_MS = 64 * T1_MS;

export type CancelTimer = () => void;

/** Timers that all stop with their user agent. */
export interface Timers {
  schedule(callback: () => void, delayMs: number): CancelTimer;
  /** Repeats `send` with exponential backoff until cancelled or TRANSACTION_TIMEOUT_MS. */
  retransmit(send: () => void): CancelTimer;
  close(): void;
}

export function createTimers(): Timers {
  const timeouts = new Set<NodeJS.Timeout>();

  function schedule(callback: () => void, delayMs: number): CancelTimer {
    const timeout = setTimeout(() => {
      timeouts.delete(timeout);
      callback();
    }, delayMs).unref();
    timeouts.add(timeout);
    return () => {
      clearTimeout(timeout);
      timeouts.delete(timeout);
    };
  }

  function retransmit(send: () => void): CancelTimer {
    let cancelTimer: CancelTimer;
    function scheduleNext(delayMs: number, elapsedMs: number): void {
      if (elapsedMs + delayMs < TRANSACTION_TIMEOUT_MS) {
        cancelTimer = schedule(() => {
          scheduleNext(Math.min(2 * delayMs, T2_MS), elapsedMs + delayMs);
          send();
        }, delayMs);
      }
    }
    scheduleNext(T1_MS, 0);
    return () => cancelTimer();
  }

  return { schedule, retransmit, close: () => timeouts.forEach(clearTimeout) };
}
