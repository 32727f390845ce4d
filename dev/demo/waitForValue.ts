const POLL_INTERVAL_MS = 100;
const TIMEOUT_MS = 60_000;

export function waitForDuration(durationMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}

/** Polls `readValue` until its result is truthy. `description` names the value in the timeout error. */
export async function waitForValue<Value>(
  description: string,
  readValue: () => Value | Promise<Value>,
): Promise<NonNullable<Value>> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const value = await readValue();
    if (value) {
      return value;
    }
    await waitForDuration(POLL_INTERVAL_MS);
  }
  throw new Error(
    `Timed out after ${TIMEOUT_MS} ms waiting for ${description}`,
  );
}
