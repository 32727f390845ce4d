import { AppError } from '../../../../common/errors';
import type { EnvelopeResult } from '../../../../common/wire/envelopes';
import { MAX_SOCKET_MESSAGE_BYTES } from '../../../../common/wire/socket';
import type { ServerContext } from '../../context';
import { createBatcher } from '../../services/batcher';
import { createKeyedCounter } from '../../services/keyedCounter';
import type { LinesModule } from '../lines';
import type { ScreeningModule } from '../screening';
import type { Delivery } from './delivery';
import { createQueueLimits } from './queueLimits';
import { commitEmptyRecord, insertEnvelopes } from './repository';
import { createRouteCache } from './routeCache';
import { enqueuedTopic } from './topics';
import type { QueuedEnvelope, RoutedSubmission, Submission } from './types';
import type { WakeScheduler } from './wakeScheduler';

const MAX_BATCH_BYTES = 2 * 2 ** 20;
/** The approximate size of an envelope's fields other than its body. */
const ENVELOPE_OVERHEAD_BYTES = 256;

export interface GroupCommit {
  /** Resolves after the commit, with one result a submission. */
  submit(
    accountId: string,
    submissions: Submission[],
  ): Promise<EnvelopeResult[]>;
  waitUntilIdle(): Promise<void>;
}

interface Dependencies {
  delivery: Delivery;
  lines: LinesModule;
  screening: ScreeningModule;
  wakeScheduler: WakeScheduler;
}

const getByteCount = (submissions: Submission[]): number =>
  submissions.reduce(
    (total, { envelope }) =>
      total + envelope.body.length + ENVELOPE_OVERHEAD_BYTES,
    0,
  );

/** Checks, screens and stores the requests of all connections together. */
export function createGroupCommit(
  context: ServerContext,
  { delivery, lines, screening, wakeScheduler }: Dependencies,
): GroupCommit {
  const { bus, clock, database } = context;
  const routeCache = createRouteCache(context, { lines, screening });
  const queueLimits = createQueueLimits(context);
  const pendingBytesByAccount = createKeyedCounter();

  async function storeAndDeliver(routed: RoutedSubmission[]): Promise<void> {
    const acceptedAt = clock.now();
    const envelopes = routed.map(({ submission, route }) => ({
      id: submission.envelope.id,
      body: submission.envelope.body,
      eventName: submission.eventName,
      recipientAccountId: route.recipient.accountId,
      recipientLineId: route.recipient.lineId,
      sender: { lineId: route.sender.lineId, e164: route.sender.e164 },
    }));
    const accountIds = new Set(envelopes.map(item => item.recipientAccountId));
    const sequences = await insertEnvelopes(
      database,
      envelopes,
      acceptedAt,
      bus.buildPublication(enqueuedTopic, {
        accountIds: [...accountIds],
        skipSource: true,
      }),
    );

    const committed: QueuedEnvelope[] = [];
    sequences.forEach((sequence, index) => {
      if (!sequence) {
        return;
      }
      const {
        id,
        recipientLineId,
        sender,
        body,
        eventName,
        recipientAccountId,
      } = envelopes[index];
      const envelope = {
        id,
        sequence,
        acceptedAt,
        recipientLineId,
        sender,
        body,
      };
      committed.push({ recipientAccountId, eventName, envelope });
      if (routed[index].route.verdict === 'allow' && eventName !== 'status') {
        wakeScheduler.scheduleWake({ accountId: recipientAccountId, sequence });
      }
    });
    delivery.deliverCommitted(committed);
  }

  /** An error for a request in which any sender line is suspended or not the account's number. */
  async function commitRequests(
    requests: Submission[][],
  ): Promise<(EnvelopeResult[] | AppError)[]> {
    const routes = await routeCache.resolveRoutes(requests.flat());
    function findSenderError(submissions: Submission[]): AppError | null {
      if (submissions.some(item => routes.get(item) === 'notOwnNumber')) {
        return new AppError(
          'NOT_FOUND',
          "senderLineId is not one of the account's live numbers",
        );
      }
      return submissions.some(item => routes.get(item) === 'senderSuspended')
        ? new AppError('NUMBER_SUSPENDED')
        : null;
    }
    const permittedRequests = requests.filter(item => !findSenderError(item));
    const unblocked: RoutedSubmission[] = [];
    for (const submission of permittedRequests.flat()) {
      const route = routes.get(submission);
      if (typeof route === 'object' && route.verdict !== 'blocked') {
        unblocked.push({ submission, route });
      }
    }
    const refused = await queueLimits.reserveSpace(unblocked);
    const stored = unblocked.filter(item => !refused.has(item.submission));
    // Without a commit, a faster answer would tell a sender that it is blocked.
    await (stored.length > 0
      ? storeAndDeliver(stored)
      : commitEmptyRecord(database));

    function getResult(submission: Submission): EnvelopeResult {
      if (routes.get(submission) === 'recipientUnavailable') {
        return 'RECIPIENT_UNAVAILABLE';
      }
      return refused.has(submission) ? 'RECIPIENT_QUEUE_FULL' : 'accepted';
    }
    return requests.map(
      submissions => findSenderError(submissions) ?? submissions.map(getResult),
    );
  }

  const batcher = createBatcher({
    maxWeight: MAX_BATCH_BYTES,
    getWeight: getByteCount,
    runBatch: commitRequests,
  });

  return {
    waitUntilIdle: batcher.waitUntilIdle,
    async submit(accountId, submissions) {
      const byteCount = getByteCount(submissions);
      try {
        if (
          pendingBytesByAccount.add(accountId, byteCount) >
          MAX_SOCKET_MESSAGE_BYTES
        ) {
          throw new AppError('RATE_LIMITED', 'too many bytes await a commit');
        }
        const results = await batcher.add(submissions);
        if (results instanceof AppError) {
          throw results;
        }
        return results;
      } finally {
        pendingBytesByAccount.add(accountId, -byteCount);
      }
    },
  };
}
