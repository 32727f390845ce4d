import { SECOND_MS } from '../../../../common/clock';
import type { ServerContext } from '../../context';
import type { PushModule } from '../push';
import { listWaitingAccountIds } from './repository';
import type { EnvelopeKey } from './types';

/** A suspended phone's socket can look open, so only an acknowledgement proves delivery. */
export const ACKNOWLEDGEMENT_TIMEOUT_MS = 2 * SECOND_MS;
const CHECK_INTERVAL_MS = 250;

export interface WakeScheduler {
  /** Wakes the account's phone unless it acknowledges this envelope in time. */
  scheduleWake(key: EnvelopeKey): void;
  /** Checks everything scheduled without waiting for its timeout. */
  flush(): Promise<void>;
}

export function createWakeScheduler(
  context: ServerContext,
  push: PushModule,
): WakeScheduler {
  const { clock, database, lifecycle, logger } = context;
  /** In order of `dueAt`. */
  const pendingChecks: (EnvelopeKey & { dueAt: number })[] = [];
  let checkTimer: NodeJS.Timeout | undefined;

  async function wakeWaitingAccounts(now: number): Promise<void> {
    const endIndex = pendingChecks.findIndex(({ dueAt }) => dueAt > now);
    const due = pendingChecks.splice(0, endIndex < 0 ? Infinity : endIndex);
    // Phones acknowledge in order, so an account's newest envelope stands for the others.
    const newestKeys = new Map(due.map(key => [key.accountId, key]));
    if (newestKeys.size === 0) {
      return;
    }
    const accountIds = await listWaitingAccountIds(database, [
      ...newestKeys.values(),
    ]).catch(error => {
      logger.warn({ err: error }, 'checking for undelivered envelopes failed');
      // A redundant wake-up is harmless, but a missed one is never repeated.
      return newestKeys.keys();
    });
    for (const accountId of accountIds) {
      push.wakeAccount(accountId, { kind: 'message' });
    }
  }

  lifecycle.onStart(() => {
    checkTimer = setInterval(
      () => wakeWaitingAccounts(clock.now()),
      CHECK_INTERVAL_MS,
    );
  });
  lifecycle.onStop(() => clearInterval(checkTimer));

  return {
    scheduleWake(key) {
      const dueAt = clock.now() + ACKNOWLEDGEMENT_TIMEOUT_MS;
      pendingChecks.push({ ...key, dueAt });
    },
    flush: () => wakeWaitingAccounts(Infinity),
  };
}
