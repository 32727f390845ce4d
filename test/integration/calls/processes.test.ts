import { execFileSync } from 'node:child_process';
import { SECOND_MS } from '../../../common/clock';
import { seedRates } from '../../../dev/outside/billing/rates';
import { startVoiceCarrier } from '../../../dev/outside/calls';
import { CARRIER_TONE_HZ } from '../../../dev/outside/calls/types';
import { findFreePort } from '../../../dev/rig/ports';
import {
  OUTSIDE_NUMBER,
  waitForRecords,
  waitForRing,
  waitForState,
} from '../../support/calls/callFixture';
import { createCallPhone } from '../../support/calls/callPhone';
import { spawnServerProcess } from '../../support/serverProcess';
import { startTestServer } from '../../support/testServer';
import { waitUntil } from '../../support/waitUntil';

const phones = [];
let carrier;
let apiServer;
let carrierProcess;

beforeAll(async () => {
  carrier = await startVoiceCarrier({ allocatePort: findFreePort });
  carrier.setBehaviour('answer');
  apiServer = await startTestServer({
    env: { ...carrier.settings, ROLES: 'api' },
  });
  await seedRates(apiServer.context.database);
  Object.assign(process.env, carrier.settings, { ROLES: 'api,carrier' });
  carrierProcess = await spawnServerProcess(apiServer.databaseUrl);
});
afterEach(() => phones.splice(0).forEach(phone => phone.close()));
afterAll(async () => {
  await carrierProcess.kill('SIGKILL');
  await apiServer.close();
  await carrier.close();
});

async function createPhone({ url }) {
  const phone = await createCallPhone({ url, clock: apiServer.clock });
  phones.push(phone);
  return phone;
}

async function startOutsideCall() {
  const phone = await createPhone(apiServer);
  const { callId, peer } = await phone.callNumber(OUTSIDE_NUMBER);
  await waitUntil(() => expect(peer.getHeardHz()).toBe(CARRIER_TONE_HZ));
  return { phone, callId };
}

test('a callee that connects to another process mid-ring answers from there', async () => {
  const caller = await createPhone(carrierProcess);
  const callee = await createPhone(apiServer);
  callee.close();
  const { callId } = await caller.callLine(callee);
  await callee.connect();
  await waitForRing(callee);
  await callee.answerCall(callId);
  await waitUntil(() => expect(caller.listSignals(callId)).toEqual(['answer']));
  await caller.endCall(callId);
  await waitForState(callee, callId, 'ended');
});

test("a carrier process's refusal reaches a phone on another process", async () => {
  const phone = await createPhone(apiServer);
  await expect(phone.callNumber('911')).rejects.toMatchObject({
    code: 'EMERGENCY_NUMBER',
  });
});

test('a killed media process ends its call, and the next call starts a new one', async () => {
  const { phone } = await startOutsideCall();
  const mediaProcessId = execFileSync('pgrep', [
    '-P',
    String(carrierProcess.processId),
    '-f',
    'childMain',
  ]);
  process.kill(Number(mediaProcessId), 'SIGKILL');
  expect(await waitForRecords(phone)).toMatchObject([
    { endReason: 'serverFailure' },
  ]);
  const next = await startOutsideCall();
  await next.phone.endCall(next.callId);
});

test("a killed process's calls are ended, recorded and billed for the time used", async () => {
  const { phone, callId } = await startOutsideCall();
  const callee = await createPhone(apiServer);
  await carrier.placeCall({ from: OUTSIDE_NUMBER, to: callee.e164 });
  const incoming = await waitForRing(callee);
  await carrierProcess.kill('SIGKILL');

  const { authenticator, database } = apiServer.context;
  await database
    .updateTable('callLegs')
    .set({ expiresAt: new Date(0) })
    .execute();
  apiServer.clock.advance(600 * SECOND_MS);
  await waitForState(phone, callId, 'ended');
  await waitForState(callee, incoming.callId, 'missed');
  expect(await waitForRecords(callee)).toMatchObject([{ state: 'missed' }]);
  const accountId = await authenticator.requireAccountId(phone.publicKey);
  expect(await apiServer.modules.credit.getUsage(accountId)).toMatchObject({
    minutesUsed: 1,
  });
});
