import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { MONTHLY_FREE_TEXTS } from '../../../common/limits';
import { splitSms } from '../../../common/smsEncoding';
import { MAX_SMS_SEGMENTS } from '../../../common/texting';
import { listPersonaMessages } from '../../../dev/phone/listPersonaMessages';
import { addCredit } from '../../support/credit';
import { startTestBackend } from '../../support/testBackend';
import { describeWithTestData } from '../../support/testData';
import { startTestPhone } from '../../support/testPhone';
import { createTextSender, listDistinctTexts } from '../../support/textSender';
import { waitUntil } from '../../support/waitUntil';

const MOBILE = '+13035550142';

const events = [];
let carrier;
let backend;
let sender;

const sendCommand = command =>
  carrier.stdin.write(`${JSON.stringify(command)}\n`);
const listEvents = name => events.filter(({ event }) => event === name);
const listSentTexts = () =>
  listEvents('text').filter(({ from }) => from === sender.e164);

beforeAll(async () => {
  carrier = spawn('perl', [join(__dirname, 'carrier.pl')], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  createInterface(carrier.stdout).on('line', line =>
    events.push(JSON.parse(line)),
  );
  await waitUntil(() => events.length > 0 || carrier.exitCode !== null);
  expect(carrier.exitCode).toBeNull();
  backend = await startTestBackend({
    serviceNames: ['numbers', 'billing'],
    settings: {
      SMPP_URL: `smpp://127.0.0.1:${events[0].port}`,
      SMPP_SYSTEM_ID: 'selvary',
      SMPP_PASSWORD: 'secret',
      SMPP_DECIMAL_RECEIPT_IDS: 'true',
      SMPP_SUBMITS_PER_SECOND: '5000',
    },
  });
  await waitUntil(() => listEvents('bind').length > 0);
});

beforeEach(async () => {
  sender = await createTextSender(backend.server);
});

afterAll(async () => {
  await backend.close();
  carrier.stdin.end();
  await once(carrier, 'exit');
});

test('binds as an SMPP 3.4 transceiver', () => {
  expect(listEvents('bind')).toMatchObject([
    { system_id: 'selvary', password: 'secret', interface_version: 0x34 },
  ]);
});

test('sends the characters on which GSM and ASCII differ', async () => {
  const text = '@ _ $ € £ é ¿ § [a] {b} ~ ^ | \\';

  await sender.sendText(MOBILE, text);

  await waitUntil(async () =>
    expect(await sender.listStates()).toEqual(['delivered']),
  );
  expect(listSentTexts()).toMatchObject([
    { to: MOBILE, text, encoding: 'GSM-7' },
  ]);
});

describe('receiving', () => {
  let phone;

  beforeAll(async () => {
    phone = await startTestPhone(backend.serverUrl);
  });

  afterAll(() => phone.close());

  // Each text has a character that spans the first two segments.
  describe.each([
    ['GSM-7', `${'a'.repeat(131)}€${' café @'.repeat(30)}`],
    ['UCS-2', `${'a'.repeat(65)}😀${' ça va'.repeat(20)}`],
  ])('%s', (encoding, text) => {
    test.each(['udh8', 'udh16', 'sar', 'message_payload'])(
      'joins a long text sent by %s',
      async method => {
        const persona = await phone.createPersona();

        sendCommand({
          from: MOBILE.slice(1),
          to: persona.number.e164.slice(1),
          text,
          encoding,
          method,
        });

        await waitUntil(async () =>
          expect(
            await listPersonaMessages(phone.modules.messages, persona.id),
          ).toMatchObject([{ sender: MOBILE, text }]),
        );
      },
    );
  });
});

describeWithTestData('sms.json', readDataFile => {
  const rows = JSON.parse(readDataFile('sms.json').toString('utf8'));

  test.each(rows)(
    'counts the units and segments where $why',
    ({ text, encoding, segments, units }) => {
      const actual = splitSms(text);
      const byteCount = actual.reduce(
        (sum, { bytes }) => sum + bytes.length,
        0,
      );

      expect([actual[0].encoding, actual.length, byteCount]).toEqual([
        encoding,
        segments,
        units * (encoding === 'UCS-2' ? 2 : 1),
      ]);
    },
  );

  test.each(rows.filter(row => row.text && row.segments <= MAX_SMS_SEGMENTS))(
    'reaches the carrier intact where $why',
    async ({ text, encoding, segments }) => {
      await sender.sendText(MOBILE, text);

      await waitUntil(() => listSentTexts().length > 0);
      expect(listSentTexts()).toMatchObject([{ text, encoding, segments }]);
    },
  );
});

test('cutting the link during 1,000 texts loses none, keeps their order and charges each once', async () => {
  const recipients = Array.from(
    { length: 20 },
    (_, index) => `+130355501${20 + index}`,
  );
  const texts = Array.from({ length: 50 }, (_, index) => `Text ${index}`);
  const cutOffsets = [100, 250, 400, 550, 700, 850];
  const creditCents = 100_000;
  await addCredit(backend.server, sender.accountId, creditCents);
  const { textCents } = await backend.server.context.database
    .selectFrom('rates')
    .select('textCents')
    .where('country', '=', 'US')
    .executeTakeFirstOrThrow();
  sendCommand({ cutOffsets });

  for (const text of texts) {
    await sender.sendText(recipients, text);
  }

  await waitUntil(() => listSentTexts().length >= 1000, 90_000);
  await waitUntil(async () =>
    expect(await sender.listStates()).toEqual(Array(1000).fill('delivered')),
  );
  for (const recipient of recipients) {
    expect(listDistinctTexts(listSentTexts(), recipient)).toEqual(texts);
  }
  expect(listEvents('bind')).toHaveLength(1 + cutOffsets.length);
  expect((await sender.getUsage()).creditCents).toBe(
    creditCents - (1000 - MONTHLY_FREE_TEXTS) * textCents,
  );
});
