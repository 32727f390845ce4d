import type { Insertable } from 'kysely';
import type { ClientContext } from '../../../app/clientContext';
import type { Transaction } from '../../../services/database/transaction';
import { generateId } from '../../../services/keys/generateId';
import type { NotificationsModule } from '../../notifications/types';
import { updateConversation } from '../repositories/conversations';
import { insertMessage } from '../repositories/messages';
import type { MessagesTable } from '../tables';
import { MESSAGES_TOPIC } from '../types';
import type { Conversation, Message } from '../types';
import type { Arrival } from './dispatcher';

type IncomingValues = Partial<Insertable<MessagesTable>> &
  Pick<Message, 'authorId' | 'contentId' | 'sender' | 'kind' | 'text'>;

/** The steps that encrypted and plain messages share. */
export interface IncomingStore {
  storeMessage(
    arrival: Pick<Arrival, 'transaction' | 'envelope' | 'verdict'>,
    conversation: Conversation,
    values: IncomingValues,
  ): Promise<Message>;
  notifyUser(transaction: Transaction, message: Message): void;
}

export function createIncomingStore(
  { changes, device }: ClientContext,
  notifications: NotificationsModule,
): IncomingStore {
  return {
    async storeMessage(
      { transaction, envelope, verdict },
      conversation,
      values,
    ) {
      if (conversation.isHeld && verdict !== 'held') {
        await updateConversation(transaction, conversation.id, { isHeld: 0 });
      }
      changes.publish(MESSAGES_TOPIC, transaction);
      return insertMessage(transaction, {
        id: generateId(device.sodium),
        personaId: conversation.personaId,
        conversationId: conversation.id,
        sequence: envelope.sequence,
        envelopeSequence: envelope.sequence,
        isOutgoing: 0,
        isUnread: values.kind === 'notice' ? 0 : 1,
        status: 'delivered',
        sentAt: envelope.acceptedAt,
        ...values,
      });
    },

    notifyUser(
      transaction,
      { id, personaId, conversationId, sender, text, isUnread },
    ) {
      if (isUnread) {
        notifications.showNotification(
          {
            id,
            target: { kind: 'message', personaId, conversationId },
            sender,
            text: text || undefined,
          },
          transaction,
        );
      }
    },
  };
}
