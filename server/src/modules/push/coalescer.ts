export interface Coalescer {
  /** Runs `action` now, or once at the end of the interval that an earlier call with `key` opened. */
  run(key: string, action: () => void): void;
  /** Runs every deferred action now and clears the timers. */
  flush(): void;
}

interface Interval {
  timer: NodeJS.Timeout;
  deferredAction?: () => void;
}

export function createCoalescer(intervalMs: number): Coalescer {
  const intervals = new Map<string, Interval>();

  function endInterval(key: string): void {
    const deferredAction = intervals.get(key)?.deferredAction;
    intervals.delete(key);
    if (deferredAction) {
      runAction(key, deferredAction);
    }
  }

  function runAction(key: string, action: () => void): void {
    const interval = intervals.get(key);
    if (interval) {
      interval.deferredAction = action;
    } else {
      intervals.set(key, { timer: setTimeout(endInterval, intervalMs, key) });
      action();
    }
  }

  return {
    run: runAction,
    flush() {
      for (const { timer, deferredAction } of intervals.values()) {
        clearTimeout(timer);
        deferredAction?.();
      }
      intervals.clear();
    },
  };
}
