import type { Insertable } from 'kysely';
import type { ClientContext } from '../../../app/clientContext';
import { runTransaction } from '../../../services/database/transaction';
import type { Transaction } from '../../../services/database/transaction';
import { generateId } from '../../../services/keys/generateId';
import type { MediaModule } from '../../media/types';
import type { Acceptance } from '../acceptance';
import { locationSchema } from '../content';
import type { SharedNotice } from '../content';
import {
  assertNotPlain,
  getOwnNumber,
  getWritableConversation,
  parseInput,
  parseText,
} from '../conversationRules';
import {
  findMessage,
  insertMessage,
  listFailedNotices,
  PENDING_SEQUENCE,
  toJsonColumn,
  updateMessage,
} from '../repositories/messages';
import type { MessagesTable } from '../tables';
import type {
  Conversation,
  Message,
  MessageInput,
  MessagesModule,
} from '../types';
import type { Sending } from './sending';

/** Stores what the user writes as `sending` messages. */
export interface Composing extends Pick<
  MessagesModule,
  'createMessageId' | 'sendMessages' | 'retryMessage'
> {
  queueNotice(
    transaction: Transaction,
    conversation: Conversation,
    notice: SharedNotice,
  ): Promise<void>;
  sendNotice(conversationId: string, notice: SharedNotice): Promise<void>;
}

interface ComposingDependencies {
  acceptance: Acceptance;
  media: MediaModule;
  sending: Sending;
}

type BodyValues = Partial<Insertable<MessagesTable>> &
  Pick<Message, 'kind' | 'text'>;

export function createComposing(
  { clock, database, device }: ClientContext,
  { acceptance, media, sending }: ComposingDependencies,
): Composing {
  const createMessageId = (): string => generateId(device.sodium);

  async function requeueMessage(
    transaction: Transaction,
    message: Message,
  ): Promise<void> {
    await updateMessage(transaction, message.id, {
      status: 'sending',
      failureCode: null,
      sequence: PENDING_SEQUENCE,
      sentAt: clock.now(),
    });
    await sending.enqueueMessage(transaction, message);
  }

  /** Nothing may overtake a removal or a timer that the user believes to be in force. */
  async function requeueFailedNotices(
    transaction: Transaction,
    conversationId: string,
  ): Promise<void> {
    const notices = await listFailedNotices(transaction, conversationId);
    for (const notice of notices.filter(
      ({ failureCode }) => failureCode === 'NO_CONNECTION',
    )) {
      await requeueMessage(transaction, notice);
    }
  }

  async function queueMessage(
    transaction: Transaction,
    conversation: Conversation,
    body: BodyValues,
    id: string = createMessageId(),
  ): Promise<Message> {
    await acceptance.acceptConversation(transaction, conversation);
    await requeueFailedNotices(transaction, conversation.id);
    const message = await insertMessage(transaction, {
      ...body,
      id,
      personaId: conversation.personaId,
      conversationId: conversation.id,
      sequence: PENDING_SEQUENCE,
      authorId: conversation.ownLineId,
      contentId: id,
      sender: await getOwnNumber(transaction, conversation.ownLineId),
      isOutgoing: 1,
      isUnread: 0,
      status: 'sending',
      sentAt: clock.now(),
    });
    await sending.enqueueMessage(transaction, message);
    return message;
  }

  async function parseBody(
    transaction: Transaction,
    { timerMs }: Conversation,
    { text = '', fileId, location, quotedMessageId }: MessageInput,
  ): Promise<BodyValues> {
    const file = fileId ? await media.getFile(fileId, transaction) : null;
    const kind = file?.kind ?? (location ? 'location' : 'text');
    const quoted = quotedMessageId
      ? await findMessage(transaction, { id: quotedMessageId })
      : null;
    return {
      kind,
      text: parseText(text, { isCaption: kind !== 'text' }),
      fileId,
      location:
        kind === 'location'
          ? toJsonColumn(parseInput(locationSchema, location))
          : null,
      quotedAuthorId: quoted?.authorId,
      quotedContentId: quoted?.contentId,
      timerMs,
    };
  }

  const queueNotice: Composing['queueNotice'] = async (
    transaction,
    conversation,
    notice,
  ) => {
    assertNotPlain(conversation);
    await queueMessage(transaction, conversation, {
      kind: 'notice',
      text: '',
      notice: toJsonColumn(notice),
    });
  };

  return {
    createMessageId,
    queueNotice,

    sendNotice: (conversationId, notice) =>
      runTransaction(database, async transaction =>
        queueNotice(
          transaction,
          await getWritableConversation(transaction, conversationId),
          notice,
        ),
      ),

    sendMessages: (conversationId, inputs) =>
      runTransaction(database, async transaction => {
        const messages: Message[] = [];
        for (const input of inputs) {
          const conversation = await getWritableConversation(
            transaction,
            conversationId,
          );
          const body = await parseBody(transaction, conversation, input);
          messages.push(
            await queueMessage(transaction, conversation, body, input.id),
          );
        }
        return messages;
      }),

    retryMessage: id =>
      runTransaction(database, async transaction => {
        const message = await findMessage(transaction, { id });
        if (message?.status === 'failed') {
          await getWritableConversation(transaction, message.conversationId);
          await requeueFailedNotices(transaction, message.conversationId);
          await requeueMessage(transaction, message);
        }
      }),
  };
}
