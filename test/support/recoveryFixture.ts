import { executeLine } from '../../dev/phone/executeLine';
import { listPersonaMessages } from '../../dev/phone/listPersonaMessages';
import { createCorrespondent, exchangeGreetings } from './correspondent';
import { closePhones, createTestPhone, startTestPhone } from './testPhone';
import { startTestServer } from './testServer';
import { waitUntil } from './waitUntil';

export const runCommand = (phone, command) =>
  executeLine(phone.client, JSON.stringify(command));

export async function exportKey(phone) {
  const result = await runCommand(phone, { do: 'exportRecoveryKey' });
  expect(result).toEqual({ ok: expect.any(String) });
  return result.ok;
}

export const listMessages = (phone, { persona }) =>
  listPersonaMessages(phone.modules.messages, persona.id);

export const listTexts = async (phone, correspondent) =>
  (await listMessages(phone, correspondent))
    .map(({ text }) => text)
    .filter(Boolean);

export const waitForStatus = (phone, status) =>
  waitUntil(() => expect(phone.client.getStatus()).toBe(status));

/** One server for the file. Phones are closed after each test, which fails if one reported an error. */
export function setUpRecoveryFixture() {
  const phones = [];
  const trackPhone = phone => {
    phones.push(phone);
    return phone;
  };
  const startPhone = () => startTestPhone(fixture.server.url).then(trackPhone);
  const fixture = {
    server: null,
    createPhone: (serverUrl = fixture.server.url) =>
      createTestPhone(serverUrl).then(trackPhone),
    /** Has no number, because prekeys cost most of a test's time. */
    async createOwner() {
      const phone = await startPhone();
      return { phone, persona: await phone.createPersona({ country: null }) };
    },
    /** Two accounts that have exchanged "Hello" and "Hi". */
    async createPair() {
      const owner = await createCorrespondent(await startPhone());
      const contact = await createCorrespondent(await startPhone());
      await exchangeGreetings(owner, contact);
      const [{ id: conversationId }] = await owner.listConversations();
      return { owner, contact, conversationId };
    },
    async restorePhone(key) {
      const phone = await fixture.createPhone();
      await phone.client.restoreAccount(key);
      await phone.waitUntilConnected();
      return phone;
    },
    listRecords: ({ persona }) =>
      fixture.server.context.database
        .selectFrom('backupRecords')
        .selectAll()
        .where('personaId', '=', persona.id)
        .execute(),
  };

  beforeAll(async () => {
    fixture.server = await startTestServer();
  });
  afterEach(async () => {
    jest.restoreAllMocks();
    await closePhones(phones.splice(0));
  });
  afterAll(() => fixture.server.close());
  return fixture;
}
