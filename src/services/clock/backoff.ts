const INITIAL_DELAY_MS = 500;

/** Exponential backoff with jitter, so that phones do not all retry at once after an outage. */
export function getBackoffDelayMs(
  failureCount: number,
  maxDelayMs: number,
): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** failureCount, maxDelayMs);
  return Math.round(delayMs * (0.5 + Math.random() / 2));
}
