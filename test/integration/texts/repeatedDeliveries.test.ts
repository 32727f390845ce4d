import { startTextCarrier } from '../../../dev/outside/texts';
import { findFreePort } from '../../../dev/rig/ports';
import { spawnServerProcess } from '../../support/serverProcess';
import { startTestServer } from '../../support/testServer';
import { createTextSender } from '../../support/textSender';
import { waitUntil } from '../../support/waitUntil';

let carrier, apiServer, carrierServer, recipient;

const getCarrierSettings = () => ({
  ...carrier.sms.settings,
  ROLES: 'carrier',
});

async function startCarrierServer() {
  carrierServer = await startTestServer({
    databaseUrl: apiServer.databaseUrl,
    env: getCarrierSettings(),
  });
}

const deliverText = () =>
  carrier.sms.deliverText({
    from: '+13035550142',
    to: recipient.e164,
    text: 'Yes',
  });

const listRows = table =>
  apiServer.context.database.selectFrom(table).select('id').execute();

beforeEach(async () => {
  carrier = await startTextCarrier({ allocatePort: findFreePort });
  apiServer = await startTestServer({ env: { ROLES: 'api' } });
  recipient = await createTextSender(apiServer);
});

afterEach(async () => {
  await carrierServer.close();
  await apiServer.close();
  await carrier.close();
});

test("a text's repeat is dropped after its answer is lost and its process is killed", async () => {
  const carrierProcess = await spawnServerProcess(apiServer.databaseUrl, {
    env: getCarrierSettings(),
  });
  const answerLost = carrier.sms.loseNextAnswer();
  const delivery = deliverText();
  await answerLost;
  carrier.sms.setOnline(false);
  await carrierProcess.kill('SIGKILL');

  carrier.sms.setOnline(true);
  await startCarrierServer();
  await delivery;

  expect(await listRows('envelopes')).toHaveLength(1);
});

test('a delivery that stalls until its repeat is stored and confirmed is dropped', async () => {
  await startCarrierServer();
  const { context, logLines } = carrierServer;
  const stall = new Promise(resolve =>
    jest
      .spyOn(context.rateLimits, 'consume')
      .mockImplementationOnce(() => new Promise(resume => resolve(resume))),
  );
  const delivery = deliverText();
  const resumeFirstAttempt = await stall;
  carrier.sms.setOnline(false);
  carrier.sms.setOnline(true);
  await delivery;
  await waitUntil(
    async () => (await listRows('carrierDeliveries')).length === 0,
  );

  resumeFirstAttempt();

  await waitUntil(() =>
    logLines.some(line => line.includes('SMPP delivery deferred')),
  );
  expect(await listRows('envelopes')).toHaveLength(1);
});
