import { sql } from 'kysely';
import { HOUR_MS } from '../../../../common/clock';
import {
  MAX_QUEUED_BYTES,
  MAX_QUEUED_ENVELOPES,
} from '../../../../common/wire/envelopes';
import type { ServerContext } from '../../context';
import { EVERY_HOUR } from '../../services/jobs';
import type { Connection } from '../../services/realtime/types';
import type { LinePair, Submission } from './types';

/**
 * A full queue reopens on this timer and not when it drains: two lines that
 * reopened at the same moment would be seen to share a phone.
 */
export const QUEUE_CLOSURE_MS = 12 * HOUR_MS;

const MAX_ESTIMATES_PER_CONNECTION = 1000;

interface QueueUsage extends LinePair {
  envelopeCount: number;
  byteCount: number;
  isClosed: boolean;
}

export interface QueueLimits {
  /** Counts `submissions` against their queues, and returns those that do not fit. */
  reserveSpace(submissions: Submission[]): Promise<Set<Submission>>;
}

const getPairKey = (pair: LinePair): string =>
  pair.senderLineId + pair.recipientLineId;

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
  const estimates = new WeakMap<Connection, Map<string, QueueUsage>>();

  jobs.schedule('deleteExpiredQueueClosures', EVERY_HOUR, () =>
    database
      .deleteFrom('closedQueues')
      .where('expiresAt', '<=', new Date(clock.now()))
      .execute(),
  );

  async function measureUsage(
    pairs: LinePair[],
  ): Promise<Map<string, QueueUsage>> {
    const { rows } = await sql<QueueUsage>`
      select pairs.*, queued.*, closure.expires_at is not null as is_closed
      from (
        select distinct * from unnest(
          ${pairs.map(pair => pair.recipientLineId)}::uuid[],
          ${pairs.map(pair => pair.senderLineId)}::uuid[]
        ) as fields(recipient_line_id, sender_line_id)
      ) as pairs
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
    `.execute(database);
    return new Map(rows.map(usage => [getPairKey(usage), usage]));
  }

  async function closeQueue(pair: LinePair): Promise<void> {
    const { recipientLineId, senderLineId } = pair;
    const expiresAt = new Date(clock.now() + QUEUE_CLOSURE_MS);
    await database
      .insertInto('closedQueues')
      .values({ recipientLineId, senderLineId, expiresAt })
      .onConflict(conflict =>
        conflict
          .columns(['recipientLineId', 'senderLineId'])
          .doUpdateSet({ expiresAt }),
      )
      .execute();
  }

  function saveEstimate(connection: Connection, usage: QueueUsage): void {
    const usageByPair = estimates.get(connection) ?? new Map();
    if (usageByPair.size >= MAX_ESTIMATES_PER_CONNECTION) {
      usageByPair.clear();
    }
    estimates.set(connection, usageByPair.set(getPairKey(usage), usage));
  }

  function reserveFromEstimate(submission: Submission): boolean {
    const { connection, envelope } = submission;
    const estimate = estimates.get(connection)?.get(getPairKey(envelope));
    return estimate !== undefined && addToUsage(estimate, submission);
  }

  async function reserveSpace(
    submissions: Submission[],
  ): Promise<Set<Submission>> {
    const refused = new Set<Submission>();
    const unreserved = submissions.filter(item => !reserveFromEstimate(item));
    if (unreserved.length === 0) {
      return refused;
    }
    const measured = await measureUsage(unreserved.map(item => item.envelope));
    // A measurement includes none of this batch, so reserved submissions are counted again.
    for (const submission of submissions) {
      const usage = measured.get(getPairKey(submission.envelope));
      if (!usage) {
        continue;
      }
      saveEstimate(submission.connection, usage);
      if (!addToUsage(usage, submission)) {
        refused.add(submission);
      }
    }
    for (const usage of measured.values()) {
      if (!usage.isClosed && isOverLimit(usage)) {
        await closeQueue(usage);
      }
    }
    return refused;
  }

  return { reserveSpace };
}
