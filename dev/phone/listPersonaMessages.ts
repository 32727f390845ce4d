import type {
  Conversation,
  Message,
  MessagePage,
  MessagesModule,
} from '../../src/modules/messages/types';

export interface ListedMessage extends Message {
  conversation: Conversation;
}

/** Every page of every conversation of the persona, oldest message first. */
export async function listPersonaMessages(
  messages: MessagesModule,
  personaId: string,
): Promise<ListedMessage[]> {
  const listed: ListedMessage[] = [];
  for (const conversation of await messages.listConversations(personaId)) {
    let cursor: number | null = null;
    do {
      const page: MessagePage = await messages.listMessages(
        conversation.id,
        cursor,
      );
      listed.push(
        ...page.messages.map(message => ({ ...message, conversation })),
      );
      cursor = page.nextCursor;
    } while (cursor !== null);
  }
  return listed.sort((first, second) => first.position - second.position);
}
