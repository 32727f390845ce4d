import { ENVELOPE_RETENTION_MS } from '../../../common/limits';
import type { ClientContext } from '../../app/clientContext';
import type {
  Database,
  Transaction,
} from '../../services/database/transaction';
import { generateId } from '../../services/keys/generateId';
import type { SessionsModule } from '../sessions/types';
import { MAX_RECEIPTS_PER_BATCH, receiptContentSchema } from './content';
import type { ReceiptContent } from './content';
import { recordDeliveries } from './repositories/recipients';
import { sendContentOrThrow } from './transports/encryptedTransport';
import { MESSAGES_TOPIC } from './types';
import type { Conversation, Message } from './types';

export interface Receipts {
  /** Records that a receipt is due. It is sent only if `conversation` is accepted. */
  addReceipt(
    transaction: Transaction,
    conversation: Conversation,
    messageId: string,
  ): Promise<void>;
  /** Queues the receipts that were withheld until `conversation` was accepted. */
  releaseReceipts(
    transaction: Transaction,
    conversation: Conversation,
  ): Promise<void>;
}

interface ReceiptsPayload {
  conversationId: string;
  ownLineId: string;
}

type PendingReceipt = Pick<Message, 'id' | 'authorId' | 'contentId' | 'sender'>;

function listPendingReceipts(
  database: Database,
  conversationId: string,
  limit: number,
): Promise<PendingReceipt[]> {
  return database
    .selectFrom('pendingReceipts')
    .innerJoin('messages', 'messages.id', 'messageId')
    .select(['id', 'authorId', 'contentId', 'sender'])
    .where('pendingReceipts.conversationId', '=', conversationId)
    .limit(limit)
    .execute();
}

async function hasPendingReceipts(
  database: Database,
  conversationId: string,
): Promise<boolean> {
  return (await listPendingReceipts(database, conversationId, 1)).length > 0;
}

/** Sends and applies delivery receipts. Those that fall due during one send form the next batch. */
export function createReceipts(
  { changes, database, device, outbox }: ClientContext,
  sessions: SessionsModule,
): Receipts {
  async function sendPendingReceipts(payload: ReceiptsPayload): Promise<void> {
    const pending = await listPendingReceipts(
      database,
      payload.conversationId,
      MAX_RECEIPTS_PER_BATCH,
    );
    if (pending.length === 0) {
      return;
    }
    const { authorId, sender } = pending[0];
    const batch = pending.filter(receipt => receipt.authorId === authorId);
    const content: ReceiptContent = {
      type: 'receipt',
      contentIds: batch.map(receipt => receipt.contentId),
    };
    await sendContentOrThrow(sessions, {
      id: generateId(device.sodium),
      eventName: 'status',
      senderLineId: payload.ownLineId,
      peers: [{ lineId: authorId, e164: sender }],
      content,
    });
    await database
      .deleteFrom('pendingReceipts')
      .where(
        'messageId',
        'in',
        batch.map(receipt => receipt.id),
      )
      .execute();
    await sendPendingReceipts(payload);
  }

  const enqueueItem = outbox.register<ReceiptsPayload>('messages.receipts', {
    timeoutMs: ENVELOPE_RETENTION_MS,
    send: ({ payload }) => sendPendingReceipts(payload),
    async markFailed(transaction, { payload }) {
      await transaction
        .deleteFrom('pendingReceipts')
        .where('conversationId', '=', payload.conversationId)
        .execute();
    },
  });

  function enqueueReceipts(
    transaction: Transaction,
    { id, personaId, ownLineId }: Conversation,
  ): Promise<void> {
    return enqueueItem(transaction, {
      id: generateId(device.sodium),
      personaId,
      queueKey: `receipts:${id}`,
      payload: { conversationId: id, ownLineId },
    });
  }

  sessions.onContent(
    'receipt',
    receiptContentSchema,
    async ({ transaction, line, peer }, { contentIds }) => {
      await recordDeliveries(transaction, line, peer.lineId, contentIds);
      changes.publish(MESSAGES_TOPIC, transaction);
    },
  );

  return {
    async addReceipt(transaction, conversation, messageId) {
      const conversationId = conversation.id;
      // Pending receipts of an accepted conversation already have an outbox item.
      if (
        conversation.isAccepted &&
        !(await hasPendingReceipts(transaction, conversationId))
      ) {
        await enqueueReceipts(transaction, conversation);
      }
      await transaction
        .insertInto('pendingReceipts')
        .values({ messageId, conversationId })
        .execute();
    },
    async releaseReceipts(transaction, conversation) {
      if (await hasPendingReceipts(transaction, conversation.id)) {
        await enqueueReceipts(transaction, conversation);
      }
    },
  };
}
