import type { ClientContext } from '../../app/clientContext';
import { generateId } from '../../services/keys/generateId';
import type { PeerDelivery } from '../sessions/types';
import type { MessageContent } from './content';
import type { Receipts } from './receipts';
import {
  appendMessage,
  findMessage,
  updateMessage,
} from './repositories/messages';
import type { MessageIdentity } from './repositories/messages';
import type { Routing } from './routing';
import { getPeerRoute } from './transports/encryptedTransport';
import { MESSAGES_TOPIC } from './types';
import type { Conversation, Message, MessageBody } from './types';

/** Stores what peers send. Both methods ignore a message that is already stored. */
export interface Receiving {
  receiveMessage(
    delivery: PeerDelivery,
    content: MessageContent,
  ): Promise<void>;
  /** Reserves the position of an undecryptable message, which its resend fills. */
  recordGap(delivery: PeerDelivery): Promise<void>;
}

function getIdentity({ line, peer, contentId }: PeerDelivery): MessageIdentity {
  return { personaId: line.personaId, authorId: peer.lineId, contentId };
}

export function createReceiving(
  { changes, device }: ClientContext,
  routing: Routing,
  receipts: Receipts,
): Receiving {
  const openConversation = (delivery: PeerDelivery): Promise<Conversation> =>
    routing.openIncomingConversation(delivery, getPeerRoute(delivery.peer));

  function appendIncomingMessage(
    delivery: PeerDelivery,
    conversationId: string,
    body: MessageBody,
  ): Promise<Message> {
    return appendMessage(delivery.transaction, {
      ...getIdentity(delivery),
      ...body,
      id: generateId(device.sodium),
      conversationId,
      sender: delivery.peer.e164,
      isOutgoing: 0,
      isUnread: 1,
      status: 'delivered',
      sentAt: delivery.envelope.acceptedAt,
    });
  }

  return {
    async receiveMessage(delivery, { kind, text }) {
      const { transaction } = delivery;
      let message = await findMessage(transaction, getIdentity(delivery));
      if (message && message.kind !== 'gap') {
        return;
      }
      const conversation = await openConversation(delivery);
      const body = { kind, text };
      if (message) {
        await updateMessage(transaction, message.id, { ...body, isUnread: 1 });
      } else {
        message = await appendIncomingMessage(delivery, conversation.id, body);
      }
      await receipts.addReceipt(transaction, conversation, message.id);
      changes.publish(MESSAGES_TOPIC, transaction);
    },

    async recordGap(delivery) {
      if (await findMessage(delivery.transaction, getIdentity(delivery))) {
        return;
      }
      const { id } = await openConversation(delivery);
      await appendIncomingMessage(delivery, id, { kind: 'gap', text: '' });
      changes.publish(MESSAGES_TOPIC, delivery.transaction);
    },
  };
}
