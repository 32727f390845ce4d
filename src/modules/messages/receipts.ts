import {
  AppError,
  getErrorCode,
  isRetryableError,
} from '../../../common/errors';
import { ENVELOPE_RETENTION_MS } from '../../../common/limits';
import type { ClientContext } from '../../app/clientContext';
import type {
  Database,
  Transaction,
} from '../../services/database/transaction';
import { generateId } from '../../services/keys/generateId';
import type { ContactsModule } from '../contacts/types';
import type { MediaModule } from '../media/types';
import type { SessionsModule } from '../sessions/types';
import { MAX_RECEIPTS_PER_BATCH, receiptContentSchema } from './content';
import type { ReceiptContent } from './content';
import { toScreenedParties } from './conversationRules';
import type { UploadRetention } from './outgoing/uploadRetention';
import { recordDeliveries } from './repositories/recipients';
import { sendContentOrThrow } from './outgoing/encryptedTransport';
import { MESSAGES_TOPIC } from './types';
import type { Conversation, Message } from './types';

export interface Receipts {
  /** Records that a receipt is due. It is sent only if `conversation` is accepted. */
  addReceipt(
    transaction: Transaction,
    conversation: Conversation,
    message: Pick<Message, 'id' | 'authorId'>,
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
  authorId: string;
}

interface ReceiptsDependencies {
  contacts: ContactsModule;
  media: MediaModule;
  sessions: SessionsModule;
  uploadRetention: UploadRetention;
}

type PendingReceipt = Pick<
  Message,
  'id' | 'contentId' | 'sender' | 'fileId' | 'timerMs'
>;

function listPendingReceipts(
  database: Database,
  { conversationId, authorId }: Omit<ReceiptsPayload, 'ownLineId'>,
  limit: number,
): Promise<PendingReceipt[]> {
  return database
    .selectFrom('pendingReceipts')
    .innerJoin('messages', 'messages.id', 'messageId')
    .select(['id', 'contentId', 'sender', 'fileId', 'timerMs'])
    .where('pendingReceipts.conversationId', '=', conversationId)
    .where('pendingReceipts.authorId', '=', authorId)
    .limit(limit)
    .execute();
}

/** Sends and applies delivery receipts. Those that fall due during one send form the next batch. */
export function createReceipts(
  { changes, database, device, outbox }: ClientContext,
  { contacts, media, sessions, uploadRetention }: ReceiptsDependencies,
): Receipts {
  /**
   * The author deletes a disappearing message's upload on its receipt, so the file is downloaded first.
   * Returns the content ids to confirm, which omit a message whose download the user cancelled.
   */
  async function prepareReceipts(batch: PendingReceipt[]): Promise<string[]> {
    const contentIds: string[] = [];
    for (const { contentId, fileId, timerMs } of batch) {
      const errorCode =
        fileId && timerMs
          ? await media.downloadFile(fileId).catch(getErrorCode)
          : undefined;
      if (errorCode && isRetryableError(errorCode)) {
        throw new AppError(errorCode, 'the download of fileId failed');
      }
      if (errorCode !== 'TRANSFER_CANCELLED') {
        contentIds.push(contentId);
      }
    }
    return contentIds;
  }

  async function sendPendingReceipts(
    personaId: string,
    payload: ReceiptsPayload,
  ): Promise<void> {
    const batch = await listPendingReceipts(
      database,
      payload,
      MAX_RECEIPTS_PER_BATCH,
    );
    if (batch.length === 0) {
      return;
    }
    const content: ReceiptContent = {
      type: 'receipt',
      contentIds: await prepareReceipts(batch),
    };
    const peer = { lineId: payload.authorId, e164: batch[0].sender };
    const verdict = await contacts.screenParties(
      database,
      personaId,
      toScreenedParties(peer),
    );
    if (verdict !== 'blocked' && content.contentIds.length > 0) {
      await sendContentOrThrow(sessions, {
        id: generateId(device.sodium),
        eventName: 'status',
        senderLineId: payload.ownLineId,
        peers: [peer],
        content,
      });
    }
    await database
      .deleteFrom('pendingReceipts')
      .where(
        'messageId',
        'in',
        batch.map(receipt => receipt.id),
      )
      .execute();
    await sendPendingReceipts(personaId, payload);
  }

  const enqueueItem = outbox.register<ReceiptsPayload>('messages.receipts', {
    timeoutMs: ENVELOPE_RETENTION_MS,
    send: ({ personaId, payload }) => sendPendingReceipts(personaId, payload),
    async markFailed(transaction, { payload }) {
      await transaction
        .deleteFrom('pendingReceipts')
        .where('conversationId', '=', payload.conversationId)
        .where('authorId', '=', payload.authorId)
        .execute();
    },
  });

  function enqueueReceipts(
    transaction: Transaction,
    { id, personaId, ownLineId }: Conversation,
    authorId: string,
  ): Promise<void> {
    return enqueueItem(transaction, {
      id: generateId(device.sodium),
      personaId,
      queueKey: `receipts:${id}:${authorId}`,
      payload: { conversationId: id, ownLineId, authorId },
    });
  }

  sessions.onContent(
    'receipt',
    receiptContentSchema,
    async ({ transaction, line, peer }, { contentIds }) => {
      await recordDeliveries(transaction, line, peer.lineId, contentIds);
      await uploadRetention.releaseUploads(
        transaction,
        { personaId: line.personaId, ownLineId: line.id },
        peer.lineId,
        contentIds,
      );
      changes.publish(MESSAGES_TOPIC, transaction);
    },
  );

  return {
    async addReceipt(transaction, conversation, { id, authorId }) {
      const author = { conversationId: conversation.id, authorId };
      // Pending receipts of an accepted conversation already have an outbox item.
      if (
        conversation.isAccepted &&
        (await listPendingReceipts(transaction, author, 1)).length === 0
      ) {
        await enqueueReceipts(transaction, conversation, authorId);
      }
      await transaction
        .insertInto('pendingReceipts')
        .values({ messageId: id, ...author })
        .execute();
    },
    async releaseReceipts(transaction, conversation) {
      const authors = await transaction
        .selectFrom('pendingReceipts')
        .select('authorId')
        .distinct()
        .where('conversationId', '=', conversation.id)
        .execute();
      for (const { authorId } of authors) {
        await enqueueReceipts(transaction, conversation, authorId);
      }
    },
  };
}
