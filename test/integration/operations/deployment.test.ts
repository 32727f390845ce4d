import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import { pino } from 'pino';
import { CARRIER_TONE_HZ } from '../../../dev/outside/calls/types';
import { assignAnyNumber } from '../../../dev/phone/assignAnyNumber';
import { storeSuspension } from '../../../server/src/cli/commands/suspensions';
import { loadConfig } from '../../../server/src/config';
import { openDatabase } from '../../../server/src/services/database';
import { startBuiltDeployment } from '../../support/builtDeployment';
import {
  OUTSIDE_NUMBER,
  waitForRecords,
  waitForState,
} from '../../support/calls/callFixture';
import { createCallPhone } from '../../support/calls/callPhone';
import {
  createCorrespondent,
  exchangeGreetings,
} from '../../support/correspondent';
import { createMailPersona } from '../../support/mailbox/mailPersona';
import { startTestPhone } from '../../support/testPhone';
import { buildTestEnvironment } from '../../support/testServer';
import { waitUntil } from '../../support/waitUntil';

const OUTSIDE_MOBILE = { e164: OUTSIDE_NUMBER };
const MAIL_FIELDS = {
  to: 'buyer@outside.test',
  subject: 'Bike',
  html: '<p>Still for sale</p>',
};

let database, deployment, pool;
const phones = [];

beforeAll(async () => {
  deployment = await startBuiltDeployment();
  deployment.outside.calls.setBehaviour('answer');
  ({ database, pool } = openDatabase(
    { DATABASE_URL: deployment.databaseUrl, DATABASE_POOL_SIZE: 1 },
    pino({ enabled: false }),
  ));
});
afterEach(() => Promise.all(phones.splice(0).map(phone => phone.close())));
afterAll(async () => {
  await pool.end();
  await deployment.close();
});

function closeAfterTest(phone) {
  phones.push(phone);
  return phone;
}

const startPhone = async () =>
  closeAfterTest(await startTestPhone(deployment.url));
const startCorrespondent = async () => createCorrespondent(await startPhone());
const startMailPersona = async () =>
  createMailPersona(deployment, await startPhone());
const startCallPhone = async () =>
  closeAfterTest(await createCallPhone(deployment));
const runSuspend = input => deployment.runCli(['suspend', input]);
/** What `runSuspend` stores, without the cost of a process. */
const suspendNumber = e164 =>
  database
    .transaction()
    .execute(transaction => storeSuspension(transaction, e164, true));
const listRelayedMails = ({ address }) =>
  deployment.outside.mail.relayedMails.filter(({ from }) => from === address);

async function startOutsideCall() {
  const phone = await startCallPhone();
  const call = await phone.callNumber(OUTSIDE_NUMBER);
  await waitForState(phone, call.callId, 'active');
  return { ...call, phone };
}

const runSql = statement => pool.query(statement);

describe('the built server', () => {
  test('relays a message', async () => {
    const [seller, buyer] = [
      await startCorrespondent(),
      await startCorrespondent(),
    ];

    await seller.sendText(buyer, 'Still for sale');

    await buyer.waitForMessage({ text: 'Still for sale' });
  });

  test('sends a text', async () => {
    const seller = await startCorrespondent();

    await seller.sendText(OUTSIDE_MOBILE, 'Still for sale');

    await waitUntil(() =>
      expect(deployment.outside.texts.submittedTexts).toMatchObject([
        { from: seller.e164, text: 'Still for sale' },
      ]),
    );
  });

  test('sends a mail', async () => {
    const seller = await startMailPersona();

    await seller.sendMail(MAIL_FIELDS);

    await waitUntil(() =>
      expect(listRelayedMails(seller)[0].raw).toContain('Subject: Bike'),
    );
  });

  test('refuses an outside call from a number without voice', async () => {
    const phone = await startCallPhone();
    await deployment.importRows('import-numbers', [
      'number,voice,sms',
      `${phone.e164},no,yes`,
    ]);

    await expect(phone.callNumber(OUTSIDE_NUMBER)).rejects.toMatchObject({
      code: 'NUMBER_CANNOT_CALL',
    });
  });

  test('describes its routes in OpenAPI', async () => {
    const { paths } = await (
      await fetch(`${deployment.url}/openapi.json`)
    ).json();

    expect(paths['/v1/server-info'].get.security).toEqual([]);
    expect(paths['/v1/personas'].get).toMatchObject({
      security: [{ 'x-selvary-signature': [] }],
      responses: { 200: { content: { 'application/json': {} } } },
    });
  });
});

describe('metrics', () => {
  test('count by route pattern and hold no number, id or unmatched path', async () => {
    const seller = await startCorrespondent();
    await fetch(`${deployment.url}/${seller.e164}`);

    const text = await (await fetch(`${deployment.metricsUrl}/metrics`)).text();

    expect(text).toMatch(/^selvary_sockets [1-9]/m);
    expect(text).toContain('route="/v1/personas/:personaId');
    expect(text).not.toContain(seller.e164.slice(1));
    expect(text).not.toContain(seller.persona.id);
  });

  test('are not served on the public port', async () => {
    expect((await fetch(`${deployment.url}/metrics`)).status).toBe(404);
  });
});

describe('a suspension', () => {
  test('fails the next message of an open conversation until it is lifted', async () => {
    const [seller, buyer] = [
      await startCorrespondent(),
      await startCorrespondent(),
    ];
    await exchangeGreetings(seller, buyer);

    await runSuspend(`(202) ${seller.e164.slice(5)}`);
    await seller.sendText(buyer, 'During');
    await seller.waitForMessage({
      text: 'During',
      failureCode: 'NUMBER_SUSPENDED',
    });
    await deployment.runCli(['unsuspend', seller.e164]);
    await seller.sendText(buyer, 'After');

    await buyer.waitForMessage({ text: 'After' });
    expect(await buyer.listTexts()).toEqual(['Hello', 'Hi', 'After']);
  });

  test('stops outgoing texts but not incoming ones', async () => {
    const seller = await startCorrespondent();
    await suspendNumber(seller.e164);

    await seller.sendText(OUTSIDE_MOBILE, 'Outgoing');
    await deployment.outside.texts.sms.deliverText({
      from: OUTSIDE_NUMBER,
      to: seller.e164,
      text: 'Incoming',
    });

    await seller.waitForMessage({
      text: 'Outgoing',
      failureCode: 'NUMBER_SUSPENDED',
    });
    await seller.waitForMessage({ text: 'Incoming' });
  });

  test('fails a text that was already queued', async () => {
    const { sms } = deployment.outside.texts;
    const seller = await startCorrespondent();
    sms.setOnline(false);
    await seller.sendText(OUTSIDE_MOBILE, 'Queued');
    await waitUntil(
      async () =>
        (await runSql("select from outgoing_texts where state = 'queued'"))
          .rowCount === 1,
    );

    await suspendNumber(seller.e164);
    sms.setOnline(true);

    await seller.waitForMessage({
      text: 'Queued',
      failureCode: 'NUMBER_SUSPENDED',
    });
  });

  test('fails queued and new mail', async () => {
    const seller = await startMailPersona();
    deployment.outside.mail.relayRefusals.set(
      'busy@outside.test',
      '451 4.3.0 Busy',
    );
    const queuedMailId = await seller.sendMail({
      ...MAIL_FIELDS,
      to: 'busy@outside.test',
    });
    await waitUntil(
      async () => (await runSql('select from queued_mails')).rowCount === 1,
    );

    await runSuspend(`Seller <${seller.address.toUpperCase()}>`);
    const newMailId = await seller.sendMail(MAIL_FIELDS);

    expect(await seller.waitForFailure(newMailId)).toBe('ADDRESS_SUSPENDED');
    expect(await seller.waitForFailure(queuedMailId)).toBe('ADDRESS_SUSPENDED');
    expect(listRelayedMails(seller)).toEqual([]);
  });

  test('ends the active call and refuses the next', async () => {
    const { phone, callId } = await startOutsideCall();

    await suspendNumber(phone.e164);

    await waitForState(phone, callId, 'ended');
    await expect(phone.callNumber(OUTSIDE_NUMBER)).rejects.toMatchObject({
      code: 'NUMBER_SUSPENDED',
    });
  });

  test('records an incoming call as missed without ringing', async () => {
    const [caller, callee] = [await startCallPhone(), await startCallPhone()];
    await suspendNumber(callee.e164);

    const { callId } = await caller.callLine(callee);
    await caller.endCall(callId);

    expect(await waitForRecords(callee)).toMatchObject([{ state: 'missed' }]);
    expect(callee.incomingCalls).toEqual([]);
  });

  test('keeps its owner from changing the number', async () => {
    const { e164, persona, phone } = await startCorrespondent();

    await suspendNumber(e164);

    await expect(
      assignAnyNumber(phone.modules.numbers, persona.id, 'US'),
    ).rejects.toMatchObject({ code: 'ACCOUNT_RESTRICTED' });
  });

  describe('whose persona is deleted', () => {
    let seller;

    beforeEach(async () => {
      seller = await startCorrespondent();
      await suspendNumber(seller.e164);
      await seller.phone.modules.personas.deletePersona(seller.persona.id);
      await seller.phone.modules.personas.syncPersonas();
    });

    test('keeps a new persona from taking an address', async () => {
      await expect(
        seller.phone.createPersona({ country: null, localPart: 'fresh.start' }),
      ).rejects.toMatchObject({ code: 'ACCOUNT_RESTRICTED' });
    });

    test('can be lifted', async () => {
      await deployment.runCli(['unsuspend', seller.e164]);

      expect((await seller.phone.createPersona()).number).not.toBeNull();
    });
  });

  test('of a number that no persona has is refused', async () => {
    await expect(runSuspend(OUTSIDE_NUMBER)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('No persona has'),
    });
  });
});

describe('the command line', () => {
  test('check passes every service and prints the DNS records', async () => {
    const { code, stdout } = await deployment
      .runCli(['check'])
      .catch(error => error);

    expect(stdout).not.toContain('FAILED');
    expect(code).toBeUndefined();
    expect(stdout.match(/ ok /g)).toHaveLength(8);
    expect(stdout).toContain('selvary.test. MX 10 selvary.test.');
    expect(stdout).toContain('selvary._domainkey.selvary.test. TXT "v=DKIM1');
  });

  test('a command ends cleanly when its output is no longer read', async () => {
    const execution = deployment.runCli(['stock']);
    execution.child.stdout.destroy();

    expect((await execution).stderr).toBe('');
  });

  test('check names each failure and each feature that is off', async () => {
    const { code, stdout } = await deployment
      .runCli(['check'], {
        MM4_URL: '',
        SERVER_KEY: Buffer.alloc(32).toString('base64'),
        SMPP_PASSWORD: 'wrong',
        TURN_SECRET: 'wrong',
      })
      .catch(error => error);

    expect(code).toBe(1);
    expect(stdout).toMatch(/Database +FAILED +SERVER_KEY: differs/);
    expect(stdout).toMatch(/SMPP +FAILED .*ESME_RBINDFAIL/);
    expect(stdout).toMatch(/TURN +FAILED .*TURN_SECRET differs/);
    expect(stdout).toMatch(/MM4 +off +MM4_URL is not set/);
  });

  test('recount-storage corrects a wrong counter', async () => {
    const seller = await startMailPersona();
    await seller.sendMail(MAIL_FIELDS);
    await waitUntil(() => listRelayedMails(seller).length === 1);
    const readCounters = async () =>
      (await runSql('select * from mail_storage order by account_id')).rows;
    const expectedCounters = await readCounters();
    await runSql('update mail_storage set used_bytes = used_bytes + 1');

    await deployment.runCli(['recount-storage']);

    expect(await readCounters()).toEqual(expectedCounters);
  });

  test('generate-keys writes valid private settings once', async () => {
    const command = ['generate-keys', join(deployment.dataDirectory, 'keys')];
    const settingsPath = join(command[1], 'keys.env');

    await deployment.runCli(command);

    const keys = parseEnv(readFileSync(settingsPath, 'utf8'));
    expect(
      loadConfig({ ...buildTestEnvironment(deployment.databaseUrl), ...keys }),
    ).toMatchObject({ ...keys });
    expect(statSync(settingsPath).mode & 0o777).toBe(0o600);
    await expect(deployment.runCli(command)).rejects.toMatchObject({
      stderr: expect.stringContaining('already exists'),
    });
  });
});

// Last, because it stops the server.
test('SIGTERM fails readiness and refuses new calls, then exits when the active call ends', async () => {
  const { phone, callId, peer } = await startOutsideCall();
  const idlePhone = await startCallPhone();

  deployment.execution.child.kill('SIGTERM');

  await waitUntil(
    async () => (await fetch(`${deployment.url}/ready`)).status === 503,
  );
  await expect(idlePhone.callLine(phone)).rejects.toMatchObject({
    code: 'SERVER_RESTARTING',
  });
  await waitUntil(() => expect(peer.getHeardHz()).toBe(CARRIER_TONE_HZ));
  await phone.endCall(callId);
  expect((await deployment.execution).stdout).toContain('server stopped');
});
