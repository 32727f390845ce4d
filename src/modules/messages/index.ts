import type { ClientContext } from '../../app/clientContext';
import { runTransaction } from '../../services/database/transaction';
import type { PersonasModule } from '../personas/types';
import type { SessionsModule } from '../sessions/types';
import { createAcceptance } from './acceptance';
import { messageContentSchema } from './content';
import { createReceipts } from './receipts';
import { createReceiving } from './receiving';
import {
  countUnreadByPersona,
  deleteConversation,
  getConversation,
  listConversationSummaries,
} from './repositories/conversations';
import {
  listMessages,
  listMessagesSince,
  markMessagesRead,
} from './repositories/messages';
import { createResendPolicy } from './resendPolicy';
import { createRouting } from './routing';
import { createSending } from './sending';
import { createEncryptedTransport } from './transports/encryptedTransport';
import type { MessageTransports } from './transports/types';
import { MESSAGES_TOPIC } from './types';
import type { MessagesModule } from './types';
import type { ContactsModule } from '../contacts/types';
import type { MediaModule } from '../media/types';
import type { NotificationsModule } from '../notifications/types';

interface MessagesDependencies {
  contacts: ContactsModule;
  media: MediaModule;
  notifications: NotificationsModule;
  personas: PersonasModule;
  sessions: SessionsModule;
}

export function createMessagesModule(
  context: ClientContext,
  { personas, sessions }: MessagesDependencies,
): MessagesModule {
  const { changes, database } = context;
  const transports: MessageTransports = {
    encrypted: createEncryptedTransport(context, sessions),
  };
  const routing = createRouting(context, personas, transports);
  const receipts = createReceipts(context, sessions);
  const acceptance = createAcceptance(context, sessions, receipts);
  const receiving = createReceiving(context, routing, receipts);
  const sending = createSending(context, { acceptance, routing, transports });

  sessions.onContent('message', messageContentSchema, receiving.receiveMessage);
  sessions.setResendPolicy(createResendPolicy(context, receiving));

  return {
    startConversation: routing.startConversation,
    sendText: sending.sendText,
    retryMessage: sending.retryMessage,
    listConversations: personaId =>
      listConversationSummaries(database, personaId),
    getConversation: conversationId =>
      getConversation(database, conversationId),
    getUnreadCounts: () => countUnreadByPersona(database),
    listMessages: (conversationId, beforePosition) =>
      listMessages(database, conversationId, beforePosition),
    listMessagesSince: (conversationId, fromPosition) =>
      listMessagesSince(database, conversationId, fromPosition),
    acceptConversation: conversationId =>
      runTransaction(database, async transaction =>
        acceptance.acceptConversation(
          transaction,
          await getConversation(transaction, conversationId),
        ),
      ),
    async markConversationRead(conversationId) {
      if (await markMessagesRead(database, conversationId)) {
        changes.publish(MESSAGES_TOPIC);
      }
    },
    async deleteConversation(conversationId) {
      await deleteConversation(database, conversationId);
      changes.publish(MESSAGES_TOPIC);
    },
  };
}
