import type { ClientContext } from '../../app/clientContext';
import type { Database } from '../../services/database/transaction';
import type { ContactsModule } from '../contacts/types';
import type { MediaModule } from '../media/types';
import type { NotificationsModule } from '../notifications/types';
import type { PersonasModule } from '../personas/types';
import type { SessionsModule } from '../sessions/types';
import { createAcceptance } from './acceptance';
import { createConversationActions } from './conversationActions';
import { parseInput } from './conversationRules';
import { createExpiry } from './expiry';
import { createGroupActions } from './groups/groupActions';
import { createGroupReceiver } from './groups/groupReceiver';
import { timerSchema } from './groups/groupState';
import { createGroupSync } from './groups/groupSync';
import { createDispatcher } from './incoming/dispatcher';
import { createIncomingStore } from './incoming/incomingStore';
import { registerMessageHandler } from './incoming/receiving';
import { registerUpdateHandlers } from './incoming/updateHandlers';
import { createKeyChanges } from './keyChanges';
import { createBacklogGuard } from './outgoing/backlogGuard';
import { createComposing } from './outgoing/composing';
import { createContentSource } from './outgoing/contentSource';
import { createEncryptedTransport } from './outgoing/encryptedTransport';
import { createMessageActions } from './outgoing/messageActions';
import { createSending } from './outgoing/sending';
import { createUploadRetention } from './outgoing/uploadRetention';
import { createPlainMessaging } from './plainMessaging';
import { createReceipts } from './receipts';
import {
  countUnreadByPersona,
  getConversation,
  listConversationSummaries,
} from './repositories/conversations';
import { getMessage } from './repositories/messages';
import { searchMessages } from './repositories/search';
import { listMessages, listMessagesSince } from './repositories/timeline';
import { createResendPolicy } from './resendPolicy';
import { createRouting } from './routing';
import type { MessageQueries, MessagesModule } from './types';

interface MessagesDependencies {
  contacts: ContactsModule;
  media: MediaModule;
  notifications: NotificationsModule;
  personas: PersonasModule;
  sessions: SessionsModule;
}

function createQueries(database: Database): MessageQueries {
  return {
    listConversations: personaId =>
      listConversationSummaries(database, personaId),
    getConversation: id => getConversation(database, id),
    getMessage: id => getMessage(database, id),
    getUnreadCounts: () => countUnreadByPersona(database),
    listMessages: (id, before) => listMessages(database, id, before),
    listMessagesSince: (id, from, limit) =>
      listMessagesSince(database, id, from, limit),
    searchMessages: (personaId, query) =>
      searchMessages(database, personaId, query),
  };
}

export function createMessagesModule(
  context: ClientContext,
  { contacts, media, notifications, personas, sessions }: MessagesDependencies,
): MessagesModule {
  const expiry = createExpiry(context, notifications);
  const keyChanges = createKeyChanges(context);
  const routing = createRouting(context, {
    contacts,
    keyChanges,
    personas,
    sessions,
  });
  const uploadRetention = createUploadRetention(context, media);
  const receipts = createReceipts(context, {
    contacts,
    media,
    sessions,
    uploadRetention,
  });
  const acceptance = createAcceptance(context, sessions, receipts);

  const dispatcher = createDispatcher(context, { contacts, expiry, sessions });
  const incomingStore = createIncomingStore(context, notifications);
  const groupReceiver = createGroupReceiver(context, {
    dispatcher,
    groupSync: createGroupSync(context, contacts, sessions),
  });
  registerMessageHandler({
    dispatcher,
    groupReceiver,
    incomingStore,
    media,
    receipts,
    routing,
  });
  registerUpdateHandlers(context, dispatcher, notifications);

  const backlogGuard = createBacklogGuard(context);
  const contentSource = createContentSource(context, contacts, media);
  const encryptedTransport = createEncryptedTransport(context, {
    backlogGuard,
    contentSource,
    keyChanges,
    sessions,
    uploadRetention,
  });
  const { transport: plainTransport, ...plainMessaging } = createPlainMessaging(
    context,
    { contacts, incomingStore, routing },
  );
  const sending = createSending(context, {
    backlogGuard,
    contacts,
    encryptedTransport,
    expiry,
    media,
    plainTransport,
    routing,
    uploadRetention,
  });
  const composing = createComposing(context, { acceptance, media, sending });
  sessions.setResendPolicy(
    createResendPolicy({
      contentSource,
      dispatcher,
      incomingStore,
      keyChanges,
      routing,
    }),
  );

  const sendMessage: MessagesModule['sendMessage'] = async (id, input) => {
    const [message] = await composing.sendMessages(id, [input]);
    return message;
  };

  return {
    ...plainMessaging,
    ...createQueries(context.database),
    ...createConversationActions(context, {
      acceptance,
      expiry,
      notifications,
    }),
    ...createGroupActions(context, composing, routing),
    ...createMessageActions(context, {
      acceptance,
      encryptedTransport,
      media,
      notifications,
    }),
    startConversation: routing.startConversation,
    restartConversation: routing.restartConversation,
    sendMessage,
    createMessageId: composing.createMessageId,
    sendMessages: composing.sendMessages,
    sendText: (id, text) => sendMessage(id, { text }),
    retryMessage: composing.retryMessage,
    setTimer: async (id, timerMs) =>
      composing.sendNotice(id, {
        type: 'timer',
        timerMs: parseInput(timerSchema, timerMs),
      }),
  };
}
