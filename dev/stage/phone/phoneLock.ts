const BLOCKED_DELAY_MS = 1000;

/**
 * Resolves once no other tab has the phone open, since OPFS access handles
 * are exclusive. The lock is held until the page unloads.
 */
export function acquirePhoneLock(
  phoneName: string,
  onBlocked: () => void,
): Promise<void> {
  const timer = setTimeout(onBlocked, BLOCKED_DELAY_MS);
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(`phone:${phoneName}`, () => {
        clearTimeout(timer);
        resolve();
        return new Promise<never>(() => undefined);
      })
      .catch(reject);
  });
}
