import { writeFile } from 'node:fs/promises';
import { z } from 'zod';
import { AppError } from '../../../common/errors';
import type { MessagesModule } from '../../../src/modules/messages/types';
import { defineCommand } from '../command';
import type { Command } from '../command';
import { listPersonaMessages } from '../listPersonaMessages';
import type { ListedMessage } from '../listPersonaMessages';

const messageFields = { persona: z.string(), id: z.string() };

/** `id` is the author's id for the message, so it is the same on every phone. */
function summariseMessage(message: ListedMessage): object {
  return {
    id: message.contentId,
    conversation: message.conversationId,
    from: message.sender,
    kind: message.kind,
    text: message.text,
    status: message.deletedAt === null ? message.status : 'deleted',
    encrypted: message.conversation.transport === 'encrypted',
    edited: message.editedAt !== null,
  };
}

async function getListedMessage(
  messages: MessagesModule,
  personaId: string,
  contentId: string,
): Promise<ListedMessage> {
  const listed = await listPersonaMessages(messages, personaId);
  const message = listed.find(candidate => candidate.contentId === contentId);
  if (!message) {
    throw new AppError('NOT_FOUND', 'id matches no message of the persona');
  }
  return message;
}

export const messageCommands: Record<string, Command> = {
  send: defineCommand(
    {
      persona: z.string(),
      to: z.array(z.string()).min(1),
      text: z.string().optional(),
      file: z.string().optional(),
    },
    async ({ modules: { media, messages } }, { persona, to, text, file }) => {
      if (!file && !text?.trim()) {
        throw new AppError('INVALID_REQUEST', 'text or file is required');
      }
      const attachment = file
        ? await media.importFile(persona, { path: file })
        : null;
      const conversation = await messages.startGroup(persona, to);
      const message = await messages.sendMessage(conversation.id, {
        text,
        fileId: attachment?.id,
      });
      return { id: message.contentId };
    },
  ),

  edit: defineCommand(
    { ...messageFields, text: z.string() },
    async ({ modules: { messages } }, { persona, id, text }) => {
      const message = await getListedMessage(messages, persona, id);
      await messages.editMessage(message.id, text);
    },
  ),

  delete: defineCommand(
    messageFields,
    async ({ modules: { messages } }, { persona, id }) => {
      const message = await getListedMessage(messages, persona, id);
      await messages.deleteMessage(message.id);
    },
  ),

  messages: defineCommand(
    { persona: z.string() },
    async ({ modules: { messages, personas } }, { persona }) => {
      const { id } = await personas.getPersona(persona);
      const listed = await listPersonaMessages(messages, id);
      return listed
        .filter(({ kind }) => kind !== 'notice')
        .map(summariseMessage);
    },
  ),

  saveMedia: defineCommand(
    { ...messageFields, file: z.string() },
    async ({ modules: { media, messages } }, { persona, id, file }) => {
      const { fileId } = await getListedMessage(messages, persona, id);
      if (!fileId) {
        throw new AppError('NOT_FOUND', 'the message has no attachment');
      }
      await media.downloadFile(fileId);
      await writeFile(file, await media.readBytes(fileId));
    },
  ),
};
