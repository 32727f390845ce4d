import { listPersonaMessages } from '../../dev/phone/listPersonaMessages';
import { startLossyProxy } from './lossyProxy';
import { startTestBackend } from './testBackend';
import { startTestPhone } from './testPhone';
import { waitUntil } from './waitUntil';

export const MOBILE = '+13035550142';
export const OTHER_MOBILE = '+13035550143';

/**
 * One server, carrier and real client a file, and one persona a test.
 * `onStart` receives `backend`, `carrier`, `proxy`, `phone` and `persona`.
 */
export function setUpTextPhone(onStart) {
  let backend, carrier, proxy, phone, persona;

  /** The other steps then act as the new persona. */
  async function switchPersona(options = {}) {
    persona = await phone.createPersona(options);
    onStart({ backend, carrier, proxy, phone, persona });
  }

  beforeAll(async () => {
    backend = await startTestBackend({
      serviceNames: ['numbers', 'billing', 'texts'],
    });
    carrier = backend.outside.texts;
    proxy = await startLossyProxy(backend.serverUrl);
    phone = await startTestPhone(proxy.url);
  });
  beforeEach(() => switchPersona());
  afterEach(async () => {
    jest.restoreAllMocks();
    const { personas } = phone.modules;
    for (const { id } of await personas.listPersonas()) {
      await personas.deletePersona(id);
    }
    expect(phone.reportedErrors.splice(0)).toEqual([]);
  });
  afterAll(async () => {
    await phone.close();
    await proxy.close();
    await backend.close();
  });

  const listMessages = async ({ id } = persona) =>
    (await listPersonaMessages(phone.modules.messages, id)).filter(
      ({ kind }) => kind !== 'notice',
    );

  return {
    switchPersona,
    listMessages,
    waitForMessages: (expected, owner = persona) =>
      waitUntil(async () =>
        expect(await listMessages(owner)).toMatchObject(expected),
      ),
    listCarrierMessages: () =>
      carrier.messages.filter(message => message.from === persona.number.e164),
    deliverText: (from, text) =>
      carrier.sms.deliverText({ from, to: persona.number.e164, text }),
    deliverMms: content =>
      carrier.mms.deliverMms(
        { from: MOBILE, to: [persona.number.e164], ...content },
        persona.number.e164,
      ),
    async sendMessage(recipients, input) {
      const { messages } = phone.modules;
      const conversation = Array.isArray(recipients)
        ? await messages.startGroup(persona.id, recipients)
        : await messages.startConversation(persona.id, recipients);
      return messages.sendMessage(conversation.id, input);
    },
  };
}
