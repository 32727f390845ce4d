import { SECOND_MS } from '../../../../../common/clock';
import { AppError, getErrorCode } from '../../../../../common/errors';
import { textOutcomeSchema } from '../../../../../common/wire/texts';
import type { ServerContext } from '../../../context';
import type { CarrierChannel } from '../tables';
import type { Outcomes } from './outcomes';
import {
  claimTexts,
  getRetryDelayMs,
  LEASE_MS,
  setNextAttempt,
  textQueuedTopic,
} from './queue';
import type { ClaimedText } from './queue';

/** Finds retries, expired leases and texts whose notification was missed. */
const POLL_INTERVAL_MS = SECOND_MS;

export interface Sender {
  channel: CarrierChannel;
  windowSize: number;
  isReady(): boolean;
  /** An error whose code is a `TextOutcome` fails the text; any other is retried. */
  sendText(text: ClaimedText): Promise<void>;
}

export interface Dispatcher {
  start(): void;
  requestDispatch(): void;
  /** Claims nothing more, and resolves when the texts in flight have finished. */
  stop(): Promise<void>;
}

/** Keeps up to `windowSize` of a channel's queued texts in flight on this process. */
export function createDispatcher(
  { bus, clock, database, logger }: ServerContext,
  outcomes: Outcomes,
  sender: Sender,
): Dispatcher {
  const attempts = new Set<Promise<void>>();
  let dispatching: Promise<void> | undefined;
  let isRequested = false;
  let pollTimer: NodeJS.Timeout | undefined;

  const logFailure = (error: unknown): void =>
    logger.warn({ err: error, channel: sender.channel }, 'text not sent yet');

  async function sendUnderLease(text: ClaimedText): Promise<void> {
    if (text.isLineSuspended) {
      throw new AppError('NUMBER_SUSPENDED');
    }
    const renewalTimer = setInterval(
      () =>
        setNextAttempt(database, text, clock.now() + LEASE_MS).catch(
          logFailure,
        ),
      LEASE_MS / 3,
    );
    try {
      await sender.sendText(text);
    } finally {
      clearInterval(renewalTimer);
    }
  }

  async function recordFailure(
    text: ClaimedText,
    error: unknown,
  ): Promise<void> {
    const outcome = textOutcomeSchema.safeParse(getErrorCode(error)).data;
    if (outcome) {
      await outcomes.failText(text, outcome);
    } else {
      logFailure(error);
      await setNextAttempt(database, text, clock.now() + getRetryDelayMs(text));
    }
  }

  async function fillWindow(): Promise<void> {
    const freeCount = sender.windowSize - attempts.size;
    if (freeCount === 0 || !sender.isReady()) {
      return;
    }
    for (const text of await claimTexts(
      database,
      sender.channel,
      freeCount,
      clock.now(),
    )) {
      const attempt = sendUnderLease(text)
        .catch(error => recordFailure(text, error))
        .catch(logFailure)
        .finally(() => {
          attempts.delete(attempt);
          requestDispatch();
        });
      attempts.add(attempt);
    }
  }

  function requestDispatch(): void {
    isRequested = dispatching !== undefined;
    if (dispatching || !pollTimer) {
      return;
    }
    dispatching = fillWindow()
      .catch(logFailure)
      .finally(() => {
        dispatching = undefined;
        if (isRequested) {
          requestDispatch();
        }
      });
  }

  bus.subscribe(textQueuedTopic, requestDispatch);

  return {
    requestDispatch,
    start() {
      pollTimer = setInterval(requestDispatch, POLL_INTERVAL_MS);
    },
    async stop() {
      clearInterval(pollTimer);
      pollTimer = undefined;
      await dispatching;
      await Promise.all(attempts);
    },
  };
}
