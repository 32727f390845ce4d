import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 15;

/** Polls until `check` neither throws nor returns false, and returns its result. */
export async function waitUntil<Result>(
  check: () => Result | false | Promise<Result | false>,
  timeoutMs = 45_000,
): Promise<Result> {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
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
    await sleep(POLL_INTERVAL_MS);
  }
}
