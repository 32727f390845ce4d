import { AppError, isRetryableError } from '../../../common/errors';
import type { Unsubscribe } from '../../../common/subscription';

/** Work that nobody awaits. It ends before the database closes. */
export interface BackgroundTasks {
  /** Retryable errors, such as NO_CONNECTION, are dropped; others are reported. */
  run(task: () => Promise<unknown>): void;
  runAfter(delayMs: number, task: () => Promise<unknown>): Unsubscribe;
  /** Registers clean-up, such as the end of a device subscription. */
  onStop(cleanUp: () => void): void;
  stop(): Promise<void>;
}

/** setTimeout fires at once when its delay overflows a 32-bit integer. */
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

export function createBackgroundTasks(
  reportError: (error: unknown) => void,
): BackgroundTasks {
  const runningTasks = new Set<Promise<unknown>>();
  const cleanUps = new Set<() => void>();
  let isStopped = false;

  function run(task: () => Promise<unknown>): void {
    if (isStopped) {
      return;
    }
    const runningTask = task()
      .catch((error: unknown) => {
        if (!(error instanceof AppError && isRetryableError(error.code))) {
          reportError(error);
        }
      })
      .finally(() => runningTasks.delete(runningTask));
    runningTasks.add(runningTask);
  }

  return {
    run,
    runAfter(delayMs, task) {
      const cancel = (): void => {
        clearTimeout(timer);
        cleanUps.delete(cancel);
      };
      const timer = setTimeout(
        () => {
          cancel();
          run(task);
        },
        isStopped ? 0 : Math.min(delayMs, MAX_TIMER_DELAY_MS),
      );
      cleanUps.add(cancel);
      return cancel;
    },
    onStop(cleanUp) {
      cleanUps.add(cleanUp);
    },
    async stop() {
      isStopped = true;
      cleanUps.forEach(cleanUp => cleanUp());
      cleanUps.clear();
      await Promise.all(runningTasks);
    },
  };
}
