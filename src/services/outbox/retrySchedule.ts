import { MINUTE_MS } from '../../../common/clock';
import type { Clock } from '../../../common/clock';
import { getBackoffDelayMs } from '../clock/backoff';
import type { KeyValueStore } from '../device/storage';

export const RETRY_SCHEDULE_KEY = 'outbox-retries-v1';
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

/** When each failed outbox item is next due. Stored unencrypted, so it holds only ids and times. */
export interface RetrySchedule {
  /** Drops the entries of items that are no longer queued. */
  load(queuedIds: string[]): Promise<void>;
  getDueTime(id: string): number;
  recordFailure(id: string): Promise<void>;
  remove(id: string): Promise<void>;
}

export function createRetrySchedule(
  preferences: KeyValueStore,
  clock: Clock,
): RetrySchedule {
  let entries = new Map<string, { failureCount: number; dueAt: number }>();

  const saveEntries = (): Promise<void> =>
    preferences.setItem(RETRY_SCHEDULE_KEY, JSON.stringify([...entries]));

  return {
    async load(queuedIds) {
      const storedEntries: typeof entries = new Map(
        JSON.parse((await preferences.getItem(RETRY_SCHEDULE_KEY)) ?? '[]'),
      );
      const queuedIdSet = new Set(queuedIds);
      entries = new Map(
        [...storedEntries].filter(([id]) => queuedIdSet.has(id)),
      );
    },
    getDueTime: id => entries.get(id)?.dueAt ?? 0,
    recordFailure(id) {
      const failureCount = (entries.get(id)?.failureCount ?? 0) + 1;
      entries.set(id, {
        failureCount,
        dueAt:
          clock.now() + getBackoffDelayMs(failureCount, MAX_RETRY_DELAY_MS),
      });
      return saveEntries();
    },
    async remove(id) {
      if (entries.delete(id)) {
        await saveEntries();
      }
    },
  };
}
