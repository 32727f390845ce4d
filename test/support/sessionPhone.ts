import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { closePhones, startTestPhone } from './testPhone';
import { startTestServer } from './testServer';
import { waitUntil } from './waitUntil';

const probeSchema = z.object({ type: z.literal('probe'), text: z.string() });

/** A real client with one number, whose sessions module has a recording handler and resend policy. */
async function startSessionPhone(serverUrl) {
  const phone = await startTestPhone(serverUrl);
  const persona = await phone.createPersona();
  const { lineId, e164 } = persona.number;
  const sentContent = new Map();
  const received = [];
  const gaps = [];
  const settings = { mayRequestResend: true };

  phone.modules.sessions.onContent(
    'probe',
    probeSchema,
    async ({ contentId }, { text }) => {
      received.push({ contentId, text });
    },
  );
  phone.modules.sessions.setResendPolicy({
    async handleUndecryptable({ contentId, eventName }) {
      gaps.push({ contentId, eventName });
      return settings.mayRequestResend;
    },
    findResendableContent: async (_, contentId) =>
      sentContent.get(contentId) ?? null,
  });

  return {
    phone,
    personaId: persona.id,
    peer: { lineId, e164 },
    received,
    gaps,
    settings,
    async sendText(recipient, text, overrides = {}) {
      const outgoing = {
        id: randomUUID(),
        eventName: 'message.new',
        senderLineId: lineId,
        peers: [recipient.peer],
        content: { type: 'probe', text },
        ...overrides,
      };
      sentContent.set(outgoing.id, outgoing);
      const results = await phone.modules.sessions.sendContent(outgoing);
      return { contentId: outgoing.id, results };
    },
    waitForText: text =>
      waitUntil(() => received.some(item => item.text === text)),
    waitForEmptyOutbox: () =>
      waitUntil(
        async () =>
          (await phone.query('select 1 from outbox_items')).length === 0,
      ),
    disconnect: () => phone.device.network.setOnline(false),
    async reconnect() {
      phone.device.network.setOnline(false);
      phone.device.network.setOnline(true);
      await phone.waitUntilConnected();
    },
    /** Leaves what a restore from the backup leaves: the line's long-term keys. */
    async eraseSessionState() {
      for (const table of ['peer_records', 'prekeys', 'prekey_publications']) {
        await phone.query(`delete from ${table}`);
      }
    },
  };
}

/** Registers hooks that start one server for the file, and a new seller and buyer for each test. */
export function setUpSessionPhones() {
  const fixture = {
    server: undefined,
    seller: undefined,
    buyer: undefined,
    queryServer: async query =>
      (await query.execute(fixture.server.context.database)).rows,
  };

  beforeAll(async () => {
    fixture.server = await startTestServer();
  });
  afterAll(() => fixture.server.close());

  beforeEach(async () => {
    fixture.seller = await startSessionPhone(fixture.server.url);
    fixture.buyer = await startSessionPhone(fixture.server.url);
  });
  afterEach(() => closePhones([fixture.seller.phone, fixture.buyer.phone]));

  return fixture;
}
