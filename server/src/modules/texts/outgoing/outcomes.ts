import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import type { TextOutcome, TextStatus } from '../../../../../common/wire/texts';
import type { ServerContext } from '../../../context';
import type { ServerCrypto } from '../../../services/crypto';
import type { Transaction } from '../../../services/database';
import { lockByHash } from '../locks';
import type { CarrierChannel } from '../tables';
import type { TextsDependencies } from '../types';
import type { ClaimedText } from './queue';

type MessageKey = Pick<ClaimedText, 'accountId' | 'lineId' | 'messageId'>;
type TextKey = MessageKey & Pick<ClaimedText, 'id'>;

interface Acceptance {
  carrierId: string;
  acceptedSegmentCount: number;
  isLast: boolean;
}

/** The state changes of a queued text, with their refunds and the statuses for its sender. */
export interface Outcomes {
  /** Resolves to false if the text has failed meanwhile, so that no more of it is sent. */
  recordAcceptance(text: ClaimedText, acceptance: Acceptance): Promise<boolean>;
  recordReceipt(
    channel: CarrierChannel,
    carrierId: string,
    outcome: TextOutcome,
  ): Promise<void>;
  failText(text: TextKey, outcome: TextOutcome): Promise<void>;
}

const RETRY_DELAYS_MS = [100, 500, 2000, 5000];
const ERASED_CONTENT = { encryptedContent: null, threadHash: null };

/** Taken first by every transaction that queues an account's texts or changes their state. */
export const lockAccountTexts = (
  transaction: Transaction,
  crypto: ServerCrypto,
  accountId: string,
): Promise<void> =>
  lockByHash(transaction, crypto.computeKeyedHash('text-lock', accountId));

export function createOutcomes(
  { clock, crypto, database, logger }: ServerContext,
  { credit, lines, relay }: TextsDependencies,
): Outcomes {
  const runWithLock = <Result>(
    text: MessageKey,
    operation: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> =>
    database.transaction().execute(async transaction => {
      await lockAccountTexts(transaction, crypto, text.accountId);
      if (text.lineId) {
        await lines.lockLine(transaction, text.lineId);
      }
      return operation(transaction);
    });

  /** An acceptance that is not recorded is sent again, so a dropped connection is retried here. */
  async function runWithRetries<Result>(
    text: MessageKey,
    operation: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    for (const delayMs of RETRY_DELAYS_MS) {
      try {
        return await runWithLock(text, operation);
      } catch (error) {
        logger.warn({ err: error }, 'acceptance not recorded yet');
        await sleep(delayMs);
      }
    }
    return runWithLock(text, operation);
  }

  const buildReceiptRow = (
    channel: CarrierChannel,
    carrierId: string,
  ): { carrierIdHash: Buffer; createdAt: Date } => ({
    carrierIdHash: crypto.computeKeyedHash(`${channel}-receipt`, carrierId),
    createdAt: new Date(clock.now()),
  });

  /** A recipient on this server gives no receipt, which would reveal a block. */
  async function isMessageDelivered(
    transaction: Transaction,
    text: MessageKey,
  ): Promise<boolean> {
    const undelivered = await transaction
      .selectFrom('outgoingTexts')
      .select('id')
      .where('lineId', '=', text.lineId)
      .where('messageId', '=', text.messageId)
      .where('channel', '!=', 'internal')
      .where('state', '!=', 'delivered')
      .executeTakeFirst();
    return !undelivered;
  }

  /** The first outcome is final. */
  async function finishText(
    transaction: Transaction,
    text: TextKey,
    outcome: TextOutcome,
  ): Promise<void> {
    const { id, accountId, lineId, messageId } = text;
    const state = outcome === 'delivered' ? 'delivered' : 'failed';
    const finished = await transaction
      .updateTable('outgoingTexts')
      .set({ ...ERASED_CONTENT, state })
      .where('id', '=', id)
      .where('state', 'in', state === 'failed' ? ['queued', 'sent'] : ['sent'])
      .returning('id')
      .executeTakeFirst();
    if (!finished) {
      return;
    }
    if (state === 'failed') {
      await credit.refundText({ accountId, chargeId: id }, transaction);
    }
    if (
      !lineId ||
      (state === 'delivered' && !(await isMessageDelivered(transaction, text)))
    ) {
      return;
    }
    await relay.enqueueSealedItem(transaction, {
      lineId,
      eventName: 'status',
      id: randomUUID(),
      item: { type: 'text.status', messageId, outcome } satisfies TextStatus,
    });
  }

  /** One failed segment fails the text; it is delivered when every segment is. */
  async function applyReceipts(
    transaction: Transaction,
    text: TextKey,
  ): Promise<void> {
    const receipts = await transaction
      .selectFrom('textReceipts')
      .select('outcome')
      .where('textId', '=', text.id)
      .execute();
    const failure = receipts.find(
      ({ outcome }) => outcome && outcome !== 'delivered',
    );
    if (failure || receipts.every(({ outcome }) => outcome)) {
      await finishText(transaction, text, failure?.outcome ?? 'delivered');
    }
  }

  return {
    recordAcceptance: (text, { carrierId, acceptedSegmentCount, isLast }) =>
      runWithRetries(text, async transaction => {
        const updated = await transaction
          .updateTable('outgoingTexts')
          .set({
            acceptedSegmentCount,
            ...(isLast && { ...ERASED_CONTENT, state: 'sent' }),
          })
          .where('id', '=', text.id)
          .where('state', '=', 'queued')
          .returning('id')
          .executeTakeFirst();
        if (!updated) {
          return false;
        }
        const receipt = await transaction
          .insertInto('textReceipts')
          .values({
            ...buildReceiptRow(text.channel, carrierId),
            textId: text.id,
          })
          .onConflict(conflict =>
            conflict.column('carrierIdHash').doUpdateSet({
              textId: text.id,
              // A row that has another text means that the carrier reused an id.
              outcome: sql`case when coalesce(text_receipts.text_id, ${text.id}) = ${text.id} then text_receipts.outcome end`,
            }),
          )
          .returning('outcome')
          .executeTakeFirstOrThrow();
        if (receipt.outcome) {
          await applyReceipts(transaction, text);
        }
        return true;
      }),

    // Both steps are idempotent, and the carrier repeats a receipt that is not answered.
    async recordReceipt(channel, carrierId, outcome) {
      const text = await database
        .with('receipt', query =>
          query
            .insertInto('textReceipts')
            .values({ ...buildReceiptRow(channel, carrierId), outcome })
            .onConflict(conflict =>
              conflict.column('carrierIdHash').doUpdateSet({ outcome }),
            )
            .returning('textId'),
        )
        .selectFrom('receipt')
        .innerJoin('outgoingTexts', 'outgoingTexts.id', 'receipt.textId')
        .select(['id', 'accountId', 'lineId', 'messageId'])
        .executeTakeFirst();
      if (text) {
        await runWithLock(text, transaction =>
          applyReceipts(transaction, text),
        );
      }
    },

    failText: (text, outcome) =>
      runWithLock(text, transaction => finishText(transaction, text, outcome)),
  };
}
