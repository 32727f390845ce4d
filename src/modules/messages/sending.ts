import { AppError } from '../../../common/errors';
import type { ErrorCode } from '../../../common/errors';
import { MAX_MESSAGE_LENGTH } from '../../../common/limits';
import type { ClientContext } from '../../app/clientContext';
import { runTransaction } from '../../services/database/transaction';
import type {
  Database,
  Transaction,
} from '../../services/database/transaction';
import { generateId } from '../../services/keys/generateId';
import type { Acceptance } from './acceptance';
import {
  getConversation,
  updateConversation,
} from './repositories/conversations';
import {
  appendMessage,
  findMessage,
  recordSendOutcome,
  updateMessage,
} from './repositories/messages';
import type { Routing } from './routing';
import type { MessageTransports } from './transports/types';
import { MESSAGES_TOPIC } from './types';
import type {
  ClosedReason,
  Conversation,
  Message,
  MessageBody,
  MessagesModule,
} from './types';

export type Sending = Pick<MessagesModule, 'sendText' | 'retryMessage'>;

interface SendingDependencies {
  acceptance: Acceptance;
  routing: Routing;
  transports: MessageTransports;
}

const ERROR_CODE_BY_CLOSED_REASON: Record<ClosedReason, ErrorCode> = {
  peerUnavailable: 'RECIPIENT_UNAVAILABLE',
  ownNumberChanged: 'PERSONA_HAS_NO_NUMBER',
};

async function getWritableConversation(
  database: Database,
  conversationId: string,
): Promise<Conversation> {
  const conversation = await getConversation(database, conversationId);
  const { closedReason } = conversation;
  if (closedReason) {
    throw new AppError(
      ERROR_CODE_BY_CLOSED_REASON[closedReason],
      `conversation.closedReason is ${closedReason}`,
    );
  }
  return conversation;
}

function parseText(input: string): string {
  const text = input.trim();
  if (text.length === 0) {
    throw new AppError('INVALID_REQUEST', 'text is blank');
  }
  if (text.length > MAX_MESSAGE_LENGTH) {
    throw new AppError(
      'PAYLOAD_TOO_LARGE',
      `text.length is ${text.length}; the limit is ${MAX_MESSAGE_LENGTH}`,
    );
  }
  return text;
}

export function createSending(
  { changes, clock, database, device, outbox }: ClientContext,
  { acceptance, routing, transports }: SendingDependencies,
): Sending {
  async function transmitMessage(message: Message): Promise<void> {
    let conversation = await getWritableConversation(
      database,
      message.conversationId,
    );
    if (!conversation.transport) {
      await routing.resolveConversation(conversation);
      conversation = await getWritableConversation(database, conversation.id);
    }
    if (!conversation.transport) {
      throw new AppError('NOT_AN_APP_USER');
    }
    await transports[conversation.transport].sendMessage(conversation, message);
    await recordSendOutcome(database, message.id, { status: 'sent' });
    changes.publish(MESSAGES_TOPIC);
  }

  // An item holds only the message's id, so deleting the row cancels the send.
  const enqueueItem = outbox.register<null>('messages.send', {
    async send({ id }) {
      const message = await findMessage(database, { id });
      if (message?.status === 'sending') {
        await transmitMessage(message);
      }
    },
    async markFailed(
      transaction,
      { id, queueKey: conversationId },
      failureCode,
    ) {
      await recordSendOutcome(transaction, id, {
        status: 'failed',
        failureCode,
      });
      if (failureCode === 'RECIPIENT_UNAVAILABLE') {
        await updateConversation(transaction, conversationId, {
          closedReason: 'peerUnavailable',
        });
      }
      changes.publish(MESSAGES_TOPIC, transaction);
    },
  });

  async function enqueueMessage(
    transaction: Transaction,
    { id, personaId, conversationId }: Message,
  ): Promise<void> {
    await enqueueItem(transaction, {
      id,
      personaId,
      queueKey: conversationId,
      payload: null,
    });
    changes.publish(MESSAGES_TOPIC, transaction);
  }

  async function createOutgoingMessage(
    transaction: Transaction,
    conversationId: string,
    body: MessageBody,
  ): Promise<Message> {
    const conversation = await getWritableConversation(
      transaction,
      conversationId,
    );
    const ownNumber = await transaction
      .selectFrom('numbers')
      .select('e164')
      .where('lineId', '=', conversation.ownLineId)
      .executeTakeFirstOrThrow();
    await acceptance.acceptConversation(transaction, conversation);
    const id = generateId(device.sodium);
    const message = await appendMessage(transaction, {
      ...body,
      id,
      personaId: conversation.personaId,
      conversationId,
      authorId: conversation.ownLineId,
      contentId: id,
      sender: ownNumber.e164,
      isOutgoing: 1,
      isUnread: 0,
      status: 'sending',
      sentAt: clock.now(),
    });
    await enqueueMessage(transaction, message);
    return message;
  }

  return {
    async sendText(conversationId, input) {
      const body: MessageBody = { kind: 'text', text: parseText(input) };
      return runTransaction(database, transaction =>
        createOutgoingMessage(transaction, conversationId, body),
      );
    },

    retryMessage: id =>
      runTransaction(database, async transaction => {
        const message = await findMessage(transaction, { id });
        if (message?.status !== 'failed') {
          return;
        }
        await getWritableConversation(transaction, message.conversationId);
        await updateMessage(transaction, id, {
          status: 'sending',
          failureCode: null,
        });
        await enqueueMessage(transaction, message);
      }),
  };
}
