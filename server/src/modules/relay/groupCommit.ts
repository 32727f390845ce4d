import { AppError } from '../../../../common/errors';
import type { ScreeningVerdict } from '../../../../common/screening';
import type { EnvelopeResult } from '../../../../common/wire/envelopes';
import { MAX_SOCKET_MESSAGE_BYTES } from '../../../../common/wire/socket';
import type { ServerContext } from '../../context';
import { createBatcher } from '../../services/batcher';
import type { LinesModule, LiveLine } from '../lines';
import type { ScreeningModule } from '../screening';
import type { Delivery } from './delivery';
import { createQueueLimits } from './queueLimits';
import { insertEnvelopes } from './repository';
import { enqueuedTopic } from './topics';
import type { QueuedEnvelope, Submission } from './types';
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

interface Route {
  submission: Submission;
  sender: { lineId: string; e164: string };
  recipient: LiveLine;
}

type ScreenedRoute = Route & { verdict: ScreeningVerdict };

const getByteCount = (submissions: Submission[]): number =>
  submissions.reduce(
    (total, { envelope }) =>
      total + envelope.body.length + ENVELOPE_OVERHEAD_BYTES,
    0,
  );

/** Omits recipients that are gone. Returns null if any sender line is not the account's number. */
function resolveRoutes(
  submissions: Submission[],
  linesById: Map<string, LiveLine>,
): Route[] | null {
  const routes: Route[] = [];
  for (const submission of submissions) {
    const line = linesById.get(submission.envelope.senderLineId);
    if (line?.accountId !== submission.connection.accountId || !line.e164) {
      return null;
    }
    const recipient = linesById.get(submission.envelope.recipientLineId);
    if (recipient?.e164) {
      const sender = { lineId: line.id, e164: line.e164 };
      routes.push({ submission, sender, recipient });
    }
  }
  return routes;
}

/** Checks, screens and stores the requests of all connections together. */
export function createGroupCommit(
  context: ServerContext,
  { delivery, lines, screening, wakeScheduler }: Dependencies,
): GroupCommit {
  const { bus, clock, database } = context;
  const queueLimits = createQueueLimits(context);
  const pendingBytesByAccount = new Map<string, number>();

  async function loadLines(
    submissions: Submission[],
  ): Promise<Map<string, LiveLine>> {
    const lineIds = new Set<string>();
    for (const { envelope } of submissions) {
      lineIds.add(envelope.senderLineId).add(envelope.recipientLineId);
    }
    const liveLines = await lines.listByIds([...lineIds]);
    return new Map(liveLines.map(line => [line.id, line]));
  }

  async function dropBlocked(routes: Route[]): Promise<ScreenedRoute[]> {
    const verdicts = await screening.screenParties(
      routes.map(({ sender, recipient }) => ({
        personaId: recipient.personaId,
        parties: [
          { kind: 'line', value: sender.lineId },
          { kind: 'number', value: sender.e164 },
        ],
      })),
    );
    return routes
      .map((route, index) => ({ ...route, verdict: verdicts[index]! }))
      .filter(({ verdict }) => verdict !== 'blocked');
  }

  async function storeAndDeliver(routes: ScreenedRoute[]): Promise<void> {
    const acceptedAt = clock.now();
    const envelopes = routes.map(({ submission, sender, recipient }) => ({
      id: submission.envelope.id,
      body: submission.envelope.body,
      eventName: submission.eventName,
      recipientAccountId: recipient.accountId,
      recipientLineId: recipient.id,
      sender,
    }));
    const accountIds = new Set(routes.map(route => route.recipient.accountId));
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
    envelopes.forEach(({ recipientAccountId, eventName, ...fields }, index) => {
      const sequence = sequences[index];
      if (!sequence) {
        return;
      }
      const envelope = { ...fields, sequence, acceptedAt };
      committed.push({ recipientAccountId, eventName, envelope });
      if (routes[index]?.verdict === 'allow' && eventName !== 'status') {
        wakeScheduler.scheduleWake({ accountId: recipientAccountId, sequence });
      }
    });
    delivery.deliverCommitted(committed);
  }

  async function commitRequests(
    requests: Submission[][],
  ): Promise<(EnvelopeResult[] | null)[]> {
    const linesById = await loadLines(requests.flat());
    const routesByRequest = requests.map(submissions =>
      resolveRoutes(submissions, linesById),
    );
    const routes = routesByRequest.flatMap(resolved => resolved ?? []);
    const unblocked = await dropBlocked(routes);
    const refused = await queueLimits.reserveSpace(
      unblocked.map(route => route.submission),
    );
    const stored = unblocked.filter(route => !refused.has(route.submission));
    if (stored.length > 0) {
      await storeAndDeliver(stored);
    }

    const routed = new Set(routes.map(route => route.submission));
    function getResult(submission: Submission): EnvelopeResult {
      if (!routed.has(submission)) {
        return 'RECIPIENT_UNAVAILABLE';
      }
      return refused.has(submission) ? 'RECIPIENT_QUEUE_FULL' : 'accepted';
    }
    return requests.map((submissions, index) =>
      routesByRequest[index] ? submissions.map(getResult) : null,
    );
  }

  const batcher = createBatcher({
    maxWeight: MAX_BATCH_BYTES,
    getWeight: getByteCount,
    runBatch: commitRequests,
  });

  function addPendingBytes(accountId: string, byteCount: number): number {
    const total = (pendingBytesByAccount.get(accountId) ?? 0) + byteCount;
    if (total === 0) {
      pendingBytesByAccount.delete(accountId);
    } else {
      pendingBytesByAccount.set(accountId, total);
    }
    return total;
  }

  return {
    waitUntilIdle: batcher.waitUntilIdle,
    async submit(accountId, submissions) {
      const byteCount = getByteCount(submissions);
      try {
        if (addPendingBytes(accountId, byteCount) > MAX_SOCKET_MESSAGE_BYTES) {
          throw new AppError('RATE_LIMITED', 'too many bytes await a commit');
        }
        const results = await batcher.add(submissions);
        if (!results) {
          throw new AppError(
            'NOT_FOUND',
            "senderLineId is not one of the account's live numbers",
          );
        }
        return results;
      } finally {
        addPendingBytes(accountId, -byteCount);
      }
    },
  };
}
