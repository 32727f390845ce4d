import type {
  Conversation,
  MessagesModule,
  TimelineMessage,
} from '../../src/modules/messages/types';

export interface ListedMessage extends TimelineMessage {
  conversation: Conversation;
}

/** Every message of every conversation of the persona, oldest first. */
export async function listPersonaMessages(
  messages: MessagesModule,
  personaId: string,
): Promise<ListedMessage[]> {
  const conversations = await messages.listConversations(personaId);
  const timelines = await Promise.all(
    conversations.map(async conversation => {
      const timeline = await messages.listMessagesSince(conversation.id, null);
      return timeline.map(message => ({ ...message, conversation }));
    }),
  );
  return timelines
    .flat()
    .sort(
      (first, second) =>
        first.sequence - second.sequence || first.position - second.position,
    );
}
