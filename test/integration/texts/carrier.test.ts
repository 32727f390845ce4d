import { randomUUID } from 'node:crypto';
import smpp from 'smpp';
import { DAY_MS } from '../../../common/clock';
import { TEXT_LINK_LIFETIME_MS } from '../../../common/texting';
import { seedRates } from '../../../dev/outside/billing/rates';
import { startTextCarrier } from '../../../dev/outside/texts';
import { UNREACHABLE_NUMBER } from '../../../dev/outside/texts/types';
import { findFreePort } from '../../../dev/rig/ports';
import {
  claimTexts,
  LEASE_MS,
} from '../../../server/src/modules/texts/outgoing/queue';
import { TEXTS_LIMIT } from '../../../server/src/modules/texts/outgoing/submission';
import { waitForBlockedSessions } from '../../support/databaseLocks';
import { dumpRows } from '../../support/databaseRows';
import { findPlaintexts } from '../../support/findPlaintexts';
import { startTestServer } from '../../support/testServer';
import { createTextSender, listDistinctTexts } from '../../support/textSender';
import { waitUntil } from '../../support/waitUntil';

const MOBILE = '+13035550142';

let carrier;
let apiServer;
let carrierServers;
let sender;

beforeAll(async () => {
  carrier = await startTextCarrier({ allocatePort: findFreePort });
  apiServer = await startTestServer({
    env: { ...carrier.settings, ROLES: 'api' },
  });
  await seedRates(apiServer.context.database);
  const { databaseUrl, clock } = apiServer;
  const startCarrierRole = env =>
    startTestServer({
      databaseUrl,
      gateways: { clock },
      env: { ...carrier.settings, ROLES: 'carrier', ...env },
    });
  carrierServers = [
    await startCarrierRole(),
    await startCarrierRole({ MM4_PORT: '0' }),
  ];
});

beforeEach(async () => {
  sender = await createTextSender(apiServer);
});

afterEach(() => carrier.sms.setOnline(true));

afterAll(async () => {
  await Promise.all(carrierServers.map(server => server.close()));
  await apiServer.close();
  await carrier.close();
});

const listSentMessages = () =>
  carrier.messages.filter(message => message.from === sender.e164);
const listSentTexts = () => listSentMessages().map(message => message.text);
const waitForStates = expected =>
  waitUntil(async () => expect(await sender.listStates()).toEqual(expected));
const countUsedTexts = async () => (await sender.getUsage()).textsUsed;

test('a long text is one charge, delivered once every segment is', async () => {
  const text = 'Prix : 20€ @ midi_'.repeat(20);

  await sender.sendText(MOBILE, text);

  await waitForStates(['delivered']);
  expect(carrier.submittedTexts.at(-1)).toEqual({
    from: sender.e164,
    to: MOBILE,
    text,
    encoding: 'GSM-7',
    segments: 3,
  });
  expect(await countUsedTexts()).toBe(1);
});

test.each([
  ['911', 'Help', 'EMERGENCY_NUMBER'],
  ['8080', 'STOP', 'SHORT_CODE'],
  ['+19005550100', 'Hello', 'PREMIUM_RATE_NUMBER'],
])(
  'a group that includes %s is refused whole, with no charge',
  async (to, text, code) => {
    await expect(sender.sendText([MOBILE, to], text)).rejects.toMatchObject({
      code,
    });

    expect(await sender.listStates()).toEqual([]);
    expect(await countUsedTexts()).toBe(0);
  },
);

test('an eleventh segment is refused', async () => {
  await expect(sender.sendText(MOBILE, 'a'.repeat(1531))).rejects.toMatchObject(
    { code: 'TEXT_TOO_LONG' },
  );
});

test('texts past the limit for a minute are refused', async () => {
  const { config, rateLimits } = apiServer.context;
  await rateLimits.consume(TEXTS_LIMIT, sender.accountId, {
    count: TEXTS_LIMIT.maxCount * config.RATE_LIMIT_MULTIPLIER,
  });

  await expect(sender.sendText(MOBILE, 'Hello')).rejects.toMatchObject({
    code: 'RATE_LIMITED',
  });
});

test('a server without a carrier says so', async () => {
  const { databaseUrl, clock } = apiServer;
  const server = await startTestServer({
    databaseUrl,
    gateways: { clock },
    env: { ROLES: 'api' },
  });
  const { sendText } = await createTextSender(server);

  await expect(
    sendText(MOBILE, 'Hello').finally(server.close),
  ).rejects.toMatchObject({ code: 'TEXTING_UNAVAILABLE' });
});

test('a database failure after the carrier’s answer does not repeat the text', async () => {
  const spies = carrierServers.map(({ context }) =>
    jest.spyOn(context.database, 'transaction').mockImplementationOnce(() => {
      throw new Error('connection terminated');
    }),
  );

  await sender.sendText(MOBILE, 'Hello');

  await waitForStates(['delivered']);
  spies.forEach(spy => spy.mockRestore());
  expect(listSentTexts()).toEqual(['Hello']);
});

test('a text that arrives as data_sm is queued for its recipient', async () => {
  await carrier.sms.deliverPdu(
    {
      source_addr: MOBILE,
      destination_addr: sender.e164,
      message_payload: Buffer.from('Hello'),
    },
    'data_sm',
  );

  const envelopes = await apiServer.context.database
    .selectFrom('envelopes')
    .where('recipientAccountId', '=', sender.accountId)
    .execute();
  expect(envelopes).toHaveLength(1);
});

test('a refused submit is refunded', async () => {
  carrier.sms.refuseSubmits([smpp.errors.ESME_RINVDSTADR]);

  await sender.sendText(MOBILE, 'Hello');

  await waitForStates(['failed']);
  expect(await countUsedTexts()).toBe(0);
});

test('retrying a text does not deadlock with a change of its number', async () => {
  const { database } = carrierServers[0].context;
  const overrides = { id: randomUUID() };
  carrier.sms.refuseSubmits([smpp.errors.ESME_RINVDSTADR]);
  await sender.sendText(MOBILE, 'Hello', overrides);
  await waitForStates(['failed']);

  // Both requests wait for the failed text's row, and the retry gets it first.
  const requests = await database.transaction().execute(async transaction => {
    await transaction
      .selectFrom('outgoingTexts')
      .select('id')
      .where('messageId', '=', overrides.id)
      .forUpdate()
      .execute();
    const retry = sender.sendText(MOBILE, 'Hello', overrides);
    await waitForBlockedSessions(database, 1);
    const change = sender.changeNumber();
    await waitForBlockedSessions(database, 2);
    return [retry, change];
  });

  expect(await Promise.allSettled(requests)).toMatchObject([
    { status: 'fulfilled' },
    { status: 'fulfilled' },
  ]);
});

test('a throttled text is repeated before the next in its thread', async () => {
  carrier.sms.refuseSubmits([smpp.errors.ESME_RTHROTTLED]);

  await sender.sendText(MOBILE, 'first');
  await sender.sendText(MOBILE, 'second');

  await waitForStates(['delivered', 'delivered']);
  expect(listSentTexts()).toEqual(['first', 'second']);
});

test('retrying a group text reaches only the recipient that failed', async () => {
  const sendToGroup = id =>
    sender.sendText([MOBILE, UNREACHABLE_NUMBER], 'Hello', { id });
  const id = randomUUID();
  await sendToGroup(id);
  await waitForStates(['failed', 'delivered']);

  await sendToGroup(id);

  await waitForStates(['delivered', 'failed']);
  expect(
    listSentMessages()
      .map(message => message.to)
      .sort(),
  ).toEqual([UNREACHABLE_NUMBER, UNREACHABLE_NUMBER, MOBILE]);
  expect(await countUsedTexts()).toBe(1);
});

describe('while the carrier is down', () => {
  const TEXT = 'Meet at the north gate';

  beforeEach(async () => {
    carrier.sms.setOnline(false);
    await sender.sendText(MOBILE, TEXT);
  });

  test('the queue holds neither text nor recipient in the clear', async () => {
    const rows = await dumpRows(apiServer.context.database);

    expect(await sender.listStates()).toEqual(['queued']);
    expect(findPlaintexts(rows.join('\n'), [TEXT, MOBILE.slice(1)])).toEqual(
      [],
    );
  });

  test('a text that a dead process had claimed is sent after its lease', async () => {
    const { clock, database } = apiServer.context;
    await waitUntil(async () =>
      (await claimTexts(database, 'sms', 10, clock.now())).some(
        text => text.accountId === sender.accountId,
      ),
    );
    carrier.sms.setOnline(true);

    clock.advance(LEASE_MS);

    await waitForStates(['delivered']);
    expect(listSentTexts()).toEqual([TEXT]);
  });

  test('only the oldest text of a thread is due', async () => {
    await sender.sendText(MOBILE, 'second');

    const rows = await apiServer.context.database
      .selectFrom('outgoingTexts')
      .select('nextAttemptAt')
      .where('accountId', '=', sender.accountId)
      .orderBy('sequence')
      .execute();
    expect(rows.map(row => row.nextAttemptAt !== null)).toEqual([true, false]);
  });

  test('a text fails with a refund after a day', async () => {
    apiServer.clock.advance(DAY_MS);

    await apiServer.context.jobs.runNow('failUnsentTexts');

    expect(await sender.listStates()).toEqual(['failed']);
    expect(await countUsedTexts()).toBe(0);
  });
});

describe('a file that MMS cannot carry', () => {
  const CONTENT = '%PDF-1.7 tenancy agreement';
  let file;
  const fetchFile = () => fetch(`${apiServer.url}/f/${file.id}/data`);

  beforeEach(async () => {
    file = await sender.uploadFile(Buffer.from(CONTENT), 'application/pdf');
    await sender.sendText(MOBILE, 'The contract', { file });
    await waitForStates(['delivered']);
  });

  test('goes as a link whose key the server does not keep', async () => {
    const key = Buffer.from(file.key, 'base64');
    const stored = Buffer.concat([
      Buffer.from(await (await fetchFile()).arrayBuffer()),
      Buffer.from((await dumpRows(apiServer.context.database)).join('\n')),
    ]);

    expect(listSentTexts()).toEqual([
      `The contract\nhttp://127.0.0.1/f/${file.id}#${key.toString('base64url')}/application/pdf`,
    ]);
    expect(
      findPlaintexts(stored, [
        CONTENT,
        file.key,
        key.toString('hex'),
        key.toString('base64url'),
      ]),
    ).toEqual([]);
  });

  test('is gone when the link expires', async () => {
    apiServer.clock.advance(TEXT_LINK_LIFETIME_MS);

    expect((await fetchFile()).status).toBe(404);
  });
});

test('cutting both links loses no text, keeps their order and charges each once', async () => {
  const recipients = Array.from(
    { length: 10 },
    (_, index) => `+130355501${20 + index}`,
  );
  const texts = Array.from({ length: 9 }, (_, index) => `Text ${index}`);
  carrier.sms.cutLinkAtSubmits([15, 40, 65]);

  for (const text of texts) {
    await sender.sendText(recipients, text);
  }

  await waitForStates(Array(90).fill('delivered'));
  for (const recipient of recipients) {
    expect(listDistinctTexts(listSentMessages(), recipient)).toEqual(texts);
  }
  expect(await countUsedTexts()).toBe(90);
});
