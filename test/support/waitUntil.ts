import { setTimeout as sleep } from 'node:timers/promises';

// The interval grows, because `check` shares a thread with the work that it waits for.
const MIN_INTERVAL_MS = 10;
const MAX_INTERVAL_MS = 100;

/** Polls until `check` neither throws nor returns false, and returns its result. */
export async function waitUntil<Result>(
  check: () => Result | false | Promise<Result | false>,
  timeoutMs = 45_000,
): Promise<Result> {
  const deadline = Date.now() + timeoutMs;
  for (let attempt = 1; ; attempt++) {
    try {
      const result = await check();
      if (result === false) {
        throw new Error(
          `check still returned false after ${timeoutMs} ms: ${check}`,
        );
      }
      return result;
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
    }
    await sleep(Math.min(attempt * MIN_INTERVAL_MS, MAX_INTERVAL_MS));
  }
}
