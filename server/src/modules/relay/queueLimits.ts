import { sql } from 'kysely';
import { HOUR_MS } from '../../../../common/clock';
import {
  MAX_QUEUED_BYTES,
  MAX_QUEUED_ENVELOPES,
} from '../../../../common/wire/envelopes';
import type { ServerContext } from '../../context';
import { EVERY_HOUR } from '../../services/jobs';
import type { Route, RoutedSubmission, Submission } from './types';

/**
 * A full queue reopens on this timer and not when it drains: two lines that
 * reopened at the same moment would be seen to share a phone.
 */
export const QUEUE_CLOSURE_MS = 12 * HOUR_MS;

interface QueueUsage {
  envelopeCount: number;
  byteCount: number;
  isClosed: boolean;
}

export interface QueueLimits {
  /**
   * Counts `routed` against their queues, and returns those that do not fit. A
   * closed queue also refuses the retry of a stored envelope, because an answer
   * that changed on its delivery would show when the phone came online.
   */
  reserveSpace(routed: RoutedSubmission[]): Promise<Set<Submission>>;
}

const isOverLimit = (usage: QueueUsage): boolean =>
  usage.envelopeCount > MAX_QUEUED_ENVELOPES ||
  usage.byteCount > MAX_QUEUED_BYTES;

/** Adds `submission` to `usage` and returns whether it fits. */
function addToUsage(usage: QueueUsage, { envelope }: Submission): boolean {
  usage.envelopeCount += 1;
  usage.byteCount += Buffer.byteLength(envelope.body, 'base64');
  return !usage.isClosed && !isOverLimit(usage);
}

/** Bounds each pair of sender and recipient lines apart from every other pair. */
export function createQueueLimits(context: ServerContext): QueueLimits {
  const { clock, database, jobs } = context;
  // Only the sender's one connection adds to a pair's queue, so its last
  // measurement plus what it has sent since is an upper bound.
  const estimates = new WeakMap<Route, QueueUsage>();

  jobs.schedule('deleteExpiredQueueClosures', EVERY_HOUR, () =>
    database
      .deleteFrom('closedQueues')
      .where('expiresAt', '<=', new Date(clock.now()))
      .execute(),
  );

  async function measureUsage(
    routes: Route[],
  ): Promise<Map<Route, QueueUsage>> {
    const { rows } = await sql<QueueUsage>`
      select queued.*, closure.expires_at is not null as is_closed
      from unnest(
        ${routes.map(route => route.recipient.lineId)}::uuid[],
        ${routes.map(route => route.sender.lineId)}::uuid[]
      ) with ordinality as pairs(recipient_line_id, sender_line_id, ordinal)
      left join (
        select * from closed_queues where expires_at > ${new Date(clock.now())}
      ) as closure using (recipient_line_id, sender_line_id)
      cross join lateral (
        select count(*) as envelope_count, coalesce(sum(octet_length(body)), 0) as byte_count
        from envelopes
        where recipient_line_id = pairs.recipient_line_id
          and sender_line_id = pairs.sender_line_id
          and closure.expires_at is null
      ) as queued
      order by ordinal
    `.execute(database);
    return new Map(routes.map((route, index) => [route, rows[index]]));
  }

  async function closeQueue({ recipient, sender }: Route): Promise<void> {
    const expiresAt = new Date(clock.now() + QUEUE_CLOSURE_MS);
    await database
      .insertInto('closedQueues')
      .values({
        recipientLineId: recipient.lineId,
        senderLineId: sender.lineId,
        expiresAt,
      })
      .onConflict(conflict =>
        conflict
          .columns(['recipientLineId', 'senderLineId'])
          .doUpdateSet({ expiresAt }),
      )
      .execute();
  }

  function reserveFromEstimate({
    route,
    submission,
  }: RoutedSubmission): boolean {
    const estimate = estimates.get(route);
    return estimate !== undefined && addToUsage(estimate, submission);
  }

  async function reserveSpace(
    routed: RoutedSubmission[],
  ): Promise<Set<Submission>> {
    const refused = new Set<Submission>();
    const unreserved = routed.filter(item => !reserveFromEstimate(item));
    if (unreserved.length === 0) {
      return refused;
    }
    const measured = await measureUsage([
      ...new Set(unreserved.map(item => item.route)),
    ]);
    // A measurement includes none of this batch, so reserved submissions are counted again.
    for (const { route, submission } of routed) {
      const usage = measured.get(route);
      if (usage && !addToUsage(usage, submission)) {
        refused.add(submission);
      }
    }
    for (const [route, usage] of measured) {
      estimates.set(route, usage);
      if (!usage.isClosed && isOverLimit(usage)) {
        await closeQueue(route);
      }
    }
    return refused;
  }

  return { reserveSpace };
}
