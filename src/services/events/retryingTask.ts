import { MINUTE_MS } from '../../../common/clock';
import { getErrorCode, isRetryableError } from '../../../common/errors';
import type { Unsubscribe } from '../../../common/subscription';
import { getBackoffDelayMs } from '../clock/backoff';
import type { Device } from '../device';
import type { BackgroundTasks } from './backgroundTasks';

interface RetryingTaskOptions {
  device: Pick<Device, 'appState' | 'network'>;
  tasks: BackgroundTasks;
}

/**
 * Returns a function that starts `task` in the background. A retryable failure
 * is retried with backoff, and at once when the network or the app comes back.
 */
export function createRetryingTask(
  { device, tasks }: RetryingTaskOptions,
  task: () => Promise<unknown>,
): () => void {
  let failureCount = 0;
  let cancelRetry: Unsubscribe | undefined;

  async function attemptTask(): Promise<void> {
    cancelRetry?.();
    try {
      await task();
      failureCount = 0;
    } catch (error) {
      if (isRetryableError(getErrorCode(error))) {
        cancelRetry?.();
        cancelRetry = tasks.runAfter(
          getBackoffDelayMs(failureCount++, MINUTE_MS),
          attemptTask,
        );
      }
      throw error;
    }
  }

  function retryIfFailed(isAvailable: boolean): void {
    if (isAvailable && failureCount > 0) {
      tasks.run(attemptTask);
    }
  }

  tasks.onStop(device.network.onChange(retryIfFailed));
  tasks.onStop(device.appState.onChange(retryIfFailed));
  return () => tasks.run(attemptTask);
}
