import { sql } from 'kysely';
import type { Selectable } from 'kysely';
import { z } from 'zod';
import { MINUTE_MS, SECOND_MS } from '../../../../../common/clock';
import { decodeJson, encodeJson } from '../../../../../common/encoding';
import type { OutgoingText } from '../../../../../common/wire/texts';
import type { ServerCrypto } from '../../../services/crypto';
import type { Database } from '../../../services/database';
import type { CarrierChannel, OutgoingTextsTable } from '../tables';

/** A text that a killed process had claimed is sent by another after this long. */
export const LEASE_MS = 15 * SECOND_MS;
const MAX_RETRY_DELAY_MS = MINUTE_MS;

export const textQueuedTopic = { name: 'texts.queued', payload: z.null() };

export interface QueuedContent {
  from: string;
  to: string;
  /** The recipients that an MMS shows, `to` included. */
  members: string[];
  text: string;
  file: OutgoingText['file'];
}

export interface ClaimedText extends Selectable<OutgoingTextsTable> {
  channel: CarrierChannel;
  encryptedContent: Buffer;
  isLineSuspended: boolean;
}

export const encryptContent = (
  crypto: ServerCrypto,
  content: QueuedContent,
): Buffer => crypto.encrypt(encodeJson(content));

export const decryptContent = (
  crypto: ServerCrypto,
  text: ClaimedText,
): QueuedContent =>
  decodeJson(crypto.decrypt(text.encryptedContent)) as QueuedContent;

/** Leases due texts. Only a thread's oldest is ever due, which keeps order across processes. */
export async function claimTexts(
  database: Database,
  channel: CarrierChannel,
  limit: number,
  now: number,
): Promise<ClaimedText[]> {
  const { rows } = await sql<ClaimedText>`
    with due as materialized (
      select id from outgoing_texts
      where state = 'queued' and channel = ${channel} and next_attempt_at <= ${new Date(now)}
      order by next_attempt_at
      limit ${limit}
      for no key update skip locked
    )
    update outgoing_texts
    set attempt_count = attempt_count + 1, next_attempt_at = ${new Date(now + LEASE_MS)}
    where id in (select id from due)
    returning *,
      exists (select from lines where lines.id = line_id and is_suspended) as is_line_suspended
  `.execute(database);
  return rows;
}

/** Changes nothing once another process has claimed `text`. */
export async function setNextAttempt(
  database: Database,
  text: ClaimedText,
  time: number,
): Promise<void> {
  await database
    .updateTable('outgoingTexts')
    .set({ nextAttemptAt: new Date(time) })
    .where('id', '=', text.id)
    .where('attemptCount', '=', text.attemptCount)
    .execute();
}

export const getRetryDelayMs = ({ attemptCount }: ClaimedText): number =>
  Math.min(125 * 2 ** attemptCount, MAX_RETRY_DELAY_MS);
