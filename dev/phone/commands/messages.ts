import { z } from 'zod';
import { defineCommand } from '../command';
import type { Command } from '../command';
import { listPersonaMessages } from '../listPersonaMessages';
import type { ListedMessage } from '../listPersonaMessages';

/** `id` is the author's id for the message, so it is the same on every phone. */
function summariseMessage(message: ListedMessage): object {
  return {
    id: message.contentId,
    conversation: message.conversationId,
    from: message.sender,
    kind: message.kind,
    text: message.text,
    status: message.status,
    encrypted: message.conversation.transport === 'encrypted',
    edited: message.editedAt !== null,
  };
}

export const messageCommands: Record<string, Command> = {
  send: defineCommand(
    { persona: z.string(), to: z.tuple([z.string()]), text: z.string() },
    async ({ modules: { messages } }, { persona, to: [recipient], text }) => {
      const conversation = await messages.startConversation(persona, recipient);
      const message = await messages.sendText(conversation.id, text);
      return { id: message.contentId };
    },
  ),

  messages: defineCommand(
    { persona: z.string() },
    async ({ modules: { messages, personas } }, { persona }) => {
      const { id } = await personas.getPersona(persona);
      return (await listPersonaMessages(messages, id)).map(summariseMessage);
    },
  ),
};
