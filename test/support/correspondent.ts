import { listPersonaMessages } from '../../dev/phone/listPersonaMessages';
import { waitUntil } from './waitUntil';

/** A new persona with a number on `phone`, with shorthands for messaging. */
export async function createCorrespondent(phone, personaOptions = {}) {
  const persona = await phone.createPersona(personaOptions);
  const listMessages = () =>
    listPersonaMessages(phone.modules.messages, persona.id);

  return {
    phone,
    persona,
    e164: persona.number.e164,
    lineId: persona.number.lineId,
    listMessages,
    listTexts: async () => (await listMessages()).map(({ text }) => text),
    listConversations: () =>
      phone.modules.messages.listConversations(persona.id),
    async sendText({ e164 }, text) {
      const { messages } = phone.modules;
      const { id } = await messages.startConversation(persona.id, e164);
      return messages.sendText(id, text);
    },
    /** Returns the first message that has all of `expectedFields`. */
    waitForMessage: expectedFields =>
      waitUntil(async () => {
        const matcher = expect.objectContaining(expectedFields);
        const messages = await listMessages();
        expect(messages).toContainEqual(matcher);
        return messages.find(message => matcher.asymmetricMatch(message));
      }),
  };
}

/** Exchanges "Hello" and "Hi", so that both sides have accepted the conversation. */
export async function exchangeGreetings(first, second) {
  await first.sendText(second, 'Hello');
  await second.waitForMessage({ text: 'Hello' });
  await second.sendText(first, 'Hi');
  await first.waitForMessage({ text: 'Hello', status: 'delivered' });
  await second.waitForMessage({ text: 'Hi', status: 'delivered' });
}

export function waitForEmptyOutbox(phone) {
  return waitUntil(async () => {
    expect(await phone.query('select kind from outbox_items')).toEqual([]);
  });
}
