import { sql } from 'kysely';
import { startTextCarrier } from '../../../dev/outside/texts';
import { findFreePort } from '../../../dev/rig/ports';
import { startResources } from '../../../dev/rig/resources';
import { startHeartbeat } from '../../../server/src/services/jobs/heartbeat';
import { startLossyProxy } from '../../support/lossyProxy';
import { createTestDatabase } from '../../support/testDatabase';
import { startTestServer } from '../../support/testServer';
import { createTextSender } from '../../support/textSender';
import { waitUntil } from '../../support/waitUntil';

let resources, carrier, databaseProxy, server;

beforeAll(async () => {
  resources = await startResources(async track => {
    const { url, drop } = await createTestDatabase();
    track({ close: drop });
    carrier = track(await startTextCarrier({ allocatePort: findFreePort }));
    databaseProxy = track(await startLossyProxy(url));
    server = track(
      await startTestServer({
        databaseUrl: databaseProxy.url,
        env: { ...carrier.settings, ROLES: 'api,carrier' },
      }),
    );
    return {};
  });
});
afterAll(() => resources.close());

describe('after the reply to the commit of an incoming text is lost', () => {
  let recipient;
  const deliverText = () =>
    carrier.sms.deliverText({
      from: '+13035550142',
      to: recipient.e164,
      text: 'Yes',
    });
  const listEnvelopes = () =>
    server.context.database
      .selectFrom('envelopes')
      .where('recipientAccountId', '=', recipient.accountId)
      .execute();

  beforeEach(async () => {
    recipient = await createTextSender(server);
    databaseProxy.resetAtReply('COMMIT\0');
    await expect(deliverText()).rejects.toThrow('refused');
    databaseProxy.resetConnections();
    await waitUntil(deliverText);
  });

  test("the carrier's repeat is dropped", async () => {
    expect(await listEnvelopes()).toHaveLength(1);
  });

  test('a later text with the same words is stored', async () => {
    await deliverText();

    expect(await listEnvelopes()).toHaveLength(2);
  });
});

test('a job whose worker pool never stored a heartbeat is unlocked', async () => {
  const { database } = server.context;
  await sql`select graphile_worker.add_job('orphan')`.execute(database);
  await sql`
    update graphile_worker._private_jobs
    set locked_by = 'dead-pool', locked_at = now() - interval '2 minutes'
  `.execute(database);

  const stopHeartbeat = await startHeartbeat(server.context, 'live-pool');
  stopHeartbeat();

  const { rows } =
    await sql`select locked_by from graphile_worker.jobs`.execute(database);
  expect(rows).toEqual([{ lockedBy: null }]);
});
