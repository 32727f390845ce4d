import { AppError } from '../../../../common/errors';
import { ENVELOPE_RETENTION_MS } from '../../../../common/limits';
import type { ClientContext } from '../../../app/clientContext';
import { runTransaction } from '../../../services/database/transaction';
import type { Transaction } from '../../../services/database/transaction';
import { generateId } from '../../../services/keys/generateId';
import type { MediaModule } from '../../media/types';
import type { NotificationsModule } from '../../notifications/types';
import type { Peer } from '../../sessions/types';
import type { Acceptance } from '../acceptance';
import { reactionContentSchema } from '../content';
import type { UpdateContent } from '../content';
import {
  assertNotPlain,
  getOwnNumber,
  getPeers,
  getWritableConversation,
  parseInput,
  parseText,
} from '../conversationRules';
import { getConversation } from '../repositories/conversations';
import {
  deleteMessageRow,
  eraseMessageContent,
  getMessage,
  PENDING_SEQUENCE,
  updateMessage,
} from '../repositories/messages';
import { findReaction, saveReaction } from '../repositories/reactions';
import { listRecipients } from '../repositories/recipients';
import { MESSAGES_TOPIC } from '../types';
import type { Message, MessageActions } from '../types';
import type { EncryptedTransport } from './encryptedTransport';

interface MessageActionsDependencies {
  acceptance: Acceptance;
  encryptedTransport: EncryptedTransport;
  media: MediaModule;
  notifications: NotificationsModule;
}

interface Update {
  type: UpdateContent['type'];
  ownLineId: string;
  peers: Peer[];
}

function assertOwnMessage({ isOutgoing, kind }: Message): void {
  if (!isOutgoing || kind === 'notice') {
    throw new AppError('NOT_MESSAGE_AUTHOR');
  }
}

function assertNotDeleted({ deletedAt }: Message): void {
  if (deletedAt !== null) {
    throw new AppError('NOT_FOUND', 'the message was deleted');
  }
}

export function createMessageActions(
  { changes, clock, database, device, outbox }: ClientContext,
  {
    acceptance,
    encryptedTransport,
    media,
    notifications,
  }: MessageActionsDependencies,
): MessageActions {
  const enqueueItem = outbox.register<{
    conversationId: string;
    ownLineId: string;
  }>('messages.update', {
    timeoutMs: ENVELOPE_RETENTION_MS,
    send: ({ id, personaId, payload: { conversationId, ownLineId } }) =>
      encryptedTransport.sendToPeers(conversationId, {
        personaId,
        ownLineId,
        contentId: id,
      }),
  });

  async function queueUpdate(
    transaction: Transaction,
    target: Message,
    { type, ownLineId, peers }: Update,
  ): Promise<void> {
    if (peers.length === 0) {
      return;
    }
    const { personaId, conversationId } = target;
    const id = generateId(device.sodium);
    await transaction
      .insertInto('outgoingUpdates')
      .values({
        id,
        lineId: ownLineId,
        type,
        messageId: type === 'delete' ? null : target.id,
        targetAuthorId: target.authorId,
        targetContentId: target.contentId,
        peers: JSON.stringify(peers),
        createdAt: clock.now(),
      })
      .execute();
    // A queue of its own keeps a deletion from waiting for an upload.
    await enqueueItem(transaction, {
      id,
      personaId,
      queueKey: `updates:${conversationId}`,
      payload: { conversationId, ownLineId },
    });
  }

  /** A plain or unsent message has no recipient rows, so nothing is queued for it. */
  async function updateRecipients(
    transaction: Transaction,
    message: Message,
    type: 'edit' | 'delete',
  ): Promise<void> {
    const peers = await listRecipients(transaction, { messageId: message.id });
    await queueUpdate(transaction, message, {
      type,
      ownLineId: message.authorId,
      peers,
    });
  }

  async function cancelSend(
    transaction: Transaction,
    { id, fileId }: Message,
  ): Promise<void> {
    await outbox.cancel(transaction, id);
    if (fileId) {
      media.cancelTransfer(fileId);
    }
  }

  const changeMessage = (
    messageId: string,
    change: (transaction: Transaction, message: Message) => Promise<void>,
  ): Promise<void> =>
    runTransaction(database, async transaction => {
      await change(transaction, await getMessage(transaction, messageId));
      changes.publish(MESSAGES_TOPIC, transaction);
    });

  return {
    editMessage: (messageId, input) =>
      changeMessage(messageId, async (transaction, message) => {
        assertOwnMessage(message);
        assertNotDeleted(message);
        await getWritableConversation(transaction, message.conversationId);
        const text = parseText(input, { isCaption: message.kind !== 'text' });
        if (text !== message.text) {
          await updateMessage(transaction, messageId, {
            text,
            revision: message.revision + 1,
            editedAt: clock.now(),
          });
          await updateRecipients(transaction, message, 'edit');
        }
      }),

    deleteMessage: messageId =>
      changeMessage(messageId, async (transaction, message) => {
        assertOwnMessage(message);
        const { closedReason, transport } = await getConversation(
          transaction,
          message.conversationId,
        );
        if (closedReason === 'ownNumberChanged' && transport === 'encrypted') {
          throw new AppError(
            'PERSONA_HAS_NO_NUMBER',
            'the line that sent the message is gone',
          );
        }
        await cancelSend(transaction, message);
        await updateRecipients(transaction, message, 'delete');
        if (message.fileId && transport === 'encrypted') {
          const { fileId, personaId } = message;
          const { uploadId } = await media.getDescriptor(fileId, transaction);
          await media.deleteUpload(transaction, { personaId, uploadId });
        }
        if (
          message.sequence === PENDING_SEQUENCE ||
          message.status === 'failed'
        ) {
          await deleteMessageRow(transaction, messageId);
        } else {
          await eraseMessageContent(transaction, messageId, clock.now());
          await updateMessage(transaction, messageId, { status: 'sent' });
        }
      }),

    deleteLocalMessage: messageId =>
      changeMessage(messageId, async (transaction, message) => {
        await cancelSend(transaction, message);
        await deleteMessageRow(transaction, messageId);
        notifications.withdrawNotifications([messageId], transaction);
      }),

    setReaction: (messageId, emoji) =>
      changeMessage(messageId, async (transaction, message) => {
        assertNotDeleted(message);
        const conversation = await getWritableConversation(
          transaction,
          message.conversationId,
        );
        assertNotPlain(conversation);
        const { ownLineId } = conversation;
        const previous = await findReaction(transaction, messageId, ownLineId);
        await saveReaction(transaction, {
          messageId,
          authorId: ownLineId,
          sender: await getOwnNumber(transaction, ownLineId),
          isOwn: 1,
          emoji: parseInput(reactionContentSchema.shape.emoji, emoji),
          revision: (previous?.revision ?? 0) + 1,
        });
        await acceptance.acceptConversation(transaction, conversation);
        await queueUpdate(transaction, message, {
          type: 'reaction',
          ownLineId,
          peers: getPeers(conversation),
        });
      }),
  };
}
