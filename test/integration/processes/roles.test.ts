import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { seedRates } from '../../../dev/outside/billing/rates';
import { startMailNetwork } from '../../../dev/outside/mail';
import { OUTSIDE_ADDRESS } from '../../../dev/outside/mail/types';
import { startTextCarrier } from '../../../dev/outside/texts';
import { messageCommands } from '../../../dev/phone/commands/messages';
import { listPersonaMessages } from '../../../dev/phone/listPersonaMessages';
import { findFreePort } from '../../../dev/rig/ports';
import { startResources } from '../../../dev/rig/resources';
import { MAX_INLINE_CHUNK_BYTES } from '../../../server/src/modules/mail/chunks';
import { startLossyProxy } from '../../support/lossyProxy';
import { createMailPersona } from '../../support/mailbox/mailPersona';
import { spawnServerProcess } from '../../support/serverProcess';
import { startTestPhone } from '../../support/testPhone';
import { startTestServer, TEST_MAIL_DOMAIN } from '../../support/testServer';
import { waitUntil } from '../../support/waitUntil';

const MOBILE = '+13035550142';
let resources, outside, apiServer, jobsServer, databaseProxy;
let firstPhone, secondPhone, selling, dating;

// Five servers with one role each. The second phone's is in a process of its own.
beforeAll(async () => {
  resources = await startResources(async track => {
    const dataDirectory = await mkdtemp(join(tmpdir(), 'selvary-roles-'));
    track({ close: () => rm(dataDirectory, { recursive: true }) });
    const context = {
      allocatePort: findFreePort,
      dataDirectory,
      mailDomain: TEST_MAIL_DOMAIN,
    };
    outside = {
      mail: track(await startMailNetwork(context)),
      texts: track(await startTextCarrier(context)),
    };
    const settings = {
      ...outside.mail.settings,
      ...outside.texts.settings,
      // App calls need a relay to be configured; the Node phone never contacts it.
      TURN_URLS: 'turn:127.0.0.1',
      TURN_SECRET: 'secret',
    };
    apiServer = track(
      await startTestServer({ env: { ...settings, ROLES: 'api' } }),
    );
    await seedRates(apiServer.context.database);
    const { databaseUrl } = apiServer;
    const secondApiProcess = await spawnServerProcess(databaseUrl, {
      env: { ...settings, ROLES: 'api' },
    });
    track({ close: () => secondApiProcess.kill('SIGKILL') });
    for (const role of ['mail', 'carrier']) {
      track(
        await startTestServer({
          databaseUrl,
          env: { ...settings, ROLES: role },
          gateways: outside.mail.gateways,
        }),
      );
    }
    databaseProxy = track(await startLossyProxy(databaseUrl));
    jobsServer = track(
      await startTestServer({
        databaseUrl,
        env: { ...settings, DATABASE_URL: databaseProxy.url, ROLES: 'jobs' },
      }),
    );
    firstPhone = track(await startTestPhone(apiServer.url));
    secondPhone = track(await startTestPhone(secondApiProcess.url));
    return {};
  });
  selling = await firstPhone.createPersona();
  dating = await secondPhone.createPersona({ name: 'Dating' });
});
afterAll(() => resources.close());

const sendText = (to, text) =>
  messageCommands.send(firstPhone.client, {
    persona: selling.id,
    to: [to],
    text,
  });

const waitForMessage = (phone, persona, expected) =>
  waitUntil(async () =>
    expect(
      await listPersonaMessages(phone.modules.messages, persona.id),
    ).toContainEqual(expect.objectContaining(expected)),
  );

const waitForPhase = (phone, phase) =>
  waitUntil(() => phone.modules.calls.getCall()?.phase === phase);

test('a message crosses API processes', async () => {
  await sendText(dating.number.e164, 'Hello');

  await waitForMessage(secondPhone, dating, { text: 'Hello' });
});

test('a call is answered and ended across API processes', async () => {
  await firstPhone.modules.calls.placeCall(selling.id, dating.number.e164);
  await waitForPhase(secondPhone, 'ringing');
  secondPhone.modules.calls.answerCall();
  await waitForPhase(firstPhone, 'active');

  secondPhone.modules.calls.endCall();

  await waitUntil(async () =>
    expect(await firstPhone.modules.calls.listCalls(selling.id)).toMatchObject([
      { state: 'ended' },
    ]),
  );
});

test("the carrier role sends a text and returns the carrier's receipt", async () => {
  await sendText(MOBILE, 'Outgoing');

  await waitForMessage(firstPhone, selling, {
    text: 'Outgoing',
    status: 'delivered',
  });
});

test('a text that the carrier role receives reaches the phone', async () => {
  await outside.texts.sms.deliverText({
    from: MOBILE,
    to: dating.number.e164,
    text: 'Incoming',
  });

  await waitForMessage(secondPhone, dating, { text: 'Incoming' });
});

test('an API process serves an attachment that the mail role stored', async () => {
  const { mail, media } = secondPhone.modules;
  const persona = await createMailPersona({ outside }, secondPhone);
  const content = Buffer.alloc(MAX_INLINE_CHUNK_BYTES + 1, 7);

  const { id } = await persona.receiveMail({
    attachments: [{ filename: 'data.bin', content }],
  });

  const [attachment] = (await mail.loadContent(id)).body.attachments;
  const bytes = await media.readBytes(
    await mail.loadAttachment(id, attachment),
  );
  expect(content.equals(bytes)).toBe(true);
});

test('the mail role sends what the API role queued', async () => {
  const persona = await createMailPersona({ outside }, firstPhone);

  const id = await persona.sendMail({ to: OUTSIDE_ADDRESS, subject: 'Bike' });

  await waitUntil(async () =>
    expect(await firstPhone.modules.mail.findMail(id)).toMatchObject({
      deliveryStatus: 'sent',
    }),
  );
  expect(outside.mail.relayedMails).toMatchObject([{ to: [OUTSIDE_ADDRESS] }]);
});

test('the jobs role runs a job that another role queued', async () => {
  const { blobs, database } = apiServer.context;
  const blobId = await blobs.put(Uint8Array.of(1), { expiresAt: 0 });

  await sql`select graphile_worker.add_job('collectBlobs')`.execute(database);

  await waitUntil(async () =>
    expect(
      await database.selectFrom('blobs').where('id', '=', blobId).execute(),
    ).toEqual([]),
  );
});

test('a server without the API role serves no API route', async () => {
  expect((await fetch(`${jobsServer.url}/v1/personas`)).status).toBe(404);
});

test('/ready answers 503 for as long as the database is unreachable', async () => {
  const getStatus = async () => (await fetch(`${jobsServer.url}/ready`)).status;

  databaseProxy.refuseConnections();
  const statusWhileUnreachable = await getStatus();
  databaseProxy.resetConnections();

  expect(statusWhileUnreachable).toBe(503);
  await waitUntil(async () => expect(await getStatus()).toBe(200));
});
