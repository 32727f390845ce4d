import { seedRates } from '../../../dev/outside/billing/rates';
import { startTextCarrier } from '../../../dev/outside/texts';
import { listPersonaMessages } from '../../../dev/phone/listPersonaMessages';
import { findFreePort } from '../../../dev/rig/ports';
import { LEASE_MS } from '../../../server/src/modules/texts/outgoing/queue';
import { buildSegmentFields } from '../../../server/src/services/smpp/messages';
import { spawnServerProcess } from '../../support/serverProcess';
import { startTestPhone } from '../../support/testPhone';
import { startTestServer } from '../../support/testServer';
import { createTextSender, listDistinctTexts } from '../../support/textSender';
import { waitUntil } from '../../support/waitUntil';

const MOBILE = '+13035550142';
const OUTGOING_TEXTS = Array.from({ length: 8 }, (_, index) => `Text ${index}`);
const INCOMING_TEXT = `${'a'.repeat(153)}${'b'.repeat(20)}`;

describe('after the only carrier process is killed and replaced', () => {
  const resources = [];
  let carrier;
  let phone;
  let persona;
  let sender;

  function trackResource(resource) {
    resources.unshift(resource);
    return resource;
  }

  beforeAll(async () => {
    carrier = trackResource(
      await startTextCarrier({ allocatePort: findFreePort }),
    );
    const env = { ...carrier.sms.settings, ROLES: 'carrier' };
    const server = trackResource(
      await startTestServer({ env: { ...env, ROLES: 'api' } }),
    );
    const { clock, databaseUrl } = server;
    await seedRates(server.context.database);
    phone = trackResource(await startTestPhone(server.url));
    persona = await phone.createPersona();
    sender = await createTextSender(server);
    for (const text of OUTGOING_TEXTS) {
      await sender.sendText(MOBILE, text);
    }
    const [firstSegment, secondSegment] = buildSegmentFields(
      INCOMING_TEXT,
      1,
    ).map(segment => ({
      ...segment,
      source_addr: MOBILE,
      destination_addr: persona.number.e164,
    }));

    jest.replaceProperty(process, 'env', {
      ...process.env,
      ...env,
      SMPP_SUBMITS_PER_SECOND: '2',
    });
    const carrierProcess = await spawnServerProcess(databaseUrl);
    trackResource({ close: () => carrierProcess.kill('SIGKILL') });
    await carrier.sms.deliverPdu(firstSegment);
    await waitUntil(() => carrier.messages.length >= 2);
    await carrierProcess.kill('SIGKILL');

    clock.advance(LEASE_MS);
    trackResource(
      await startTestServer({ databaseUrl, env, gateways: { clock } }),
    );
    await carrier.sms.deliverPdu(secondSegment);
  });

  afterAll(async () => {
    for (const resource of resources) {
      await resource.close();
    }
  });

  test('every queued text is sent in order and charged once', async () => {
    await waitUntil(() =>
      expect(listDistinctTexts(carrier.messages, MOBILE)).toEqual(
        OUTGOING_TEXTS,
      ),
    );

    expect((await sender.getUsage()).textsUsed).toBe(OUTGOING_TEXTS.length);
  });

  test('a long text whose segments span the kill arrives whole', async () => {
    await waitUntil(async () =>
      expect(
        await listPersonaMessages(phone.modules.messages, persona.id),
      ).toMatchObject([{ text: INCOMING_TEXT }]),
    );
  });
});
