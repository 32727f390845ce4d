import { sql } from 'kysely';
import { setUpMessagingFixture } from '../../support/messagingFixture';
import {
  buildIncomingText,
  buildMissedCall,
  enqueueSealedItem,
} from '../../support/sealedItems';
import { waitUntil } from '../../support/waitUntil';

const fixture = setUpMessagingFixture();

let owner;

const waitForAcknowledgement = () =>
  waitUntil(async () => (await fixture.countQueuedEnvelopes(owner)) === 0);

const listKeptEnvelopes = () =>
  owner.phone.query('select position from unapplied_envelopes');

beforeEach(async () => {
  owner = await fixture.startCorrespondent();
});

describe('a sealed item that the app cannot apply', () => {
  afterEach(() => expect(owner.phone.reportedErrors.splice(0)).toHaveLength(1));

  test.each([
    ['an unknown type', { type: 'fax' }],
    ['an unknown version of its type', buildMissedCall({ version: 2 })],
  ])('is kept if it has %s', async (_name, item) => {
    await enqueueSealedItem(fixture.server, owner, item);
    await waitForAcknowledgement();

    await owner.phone.restart();
    await owner.phone.waitUntilConnected();

    expect(await listKeptEnvelopes()).toHaveLength(1);
  });

  test('is kept if its seal has an unknown version', async () => {
    owner.phone.device.network.setOnline(false);
    await enqueueSealedItem(fixture.server, owner, buildIncomingText());
    await sql`update envelopes set body = set_byte(body, 0, 2)`.execute(
      fixture.server.context.database,
    );

    owner.phone.device.network.setOnline(true);
    await waitForAcknowledgement();

    expect(await listKeptEnvelopes()).toHaveLength(1);
  });

  test('is applied at the start of an app that can', async () => {
    await owner.phone.query(
      "create trigger refuse_messages before insert on messages begin select raise(abort, 'unsupported'); end",
    );
    await enqueueSealedItem(fixture.server, owner, buildIncomingText());
    await waitForAcknowledgement();

    await owner.phone.query('drop trigger refuse_messages');
    await owner.phone.restart();

    await owner.waitForMessage({ text: 'Hello' });
    expect(await listKeptEnvelopes()).toEqual([]);
  });
});

test.each([
  ['text', buildIncomingText()],
  ['missed call', buildMissedCall()],
])('a %s whose commit fails shows no notification', async (_name, item) => {
  const { phone } = owner;
  // A deferred foreign key is checked by the commit itself.
  await phone.query(
    'create table orphans (id text references personas deferrable initially deferred)',
  );
  await phone.query(
    "create trigger fail_commit after insert on processed_envelopes begin insert into orphans values ('none'); end",
  );

  await enqueueSealedItem(fixture.server, owner, item);
  await waitUntil(() => phone.reportedErrors.length > 0);
  // `updateSettings` runs after every queued display.
  await phone.modules.notifications.updateSettings({});
  const displayed = await phone.device.notifier.listDisplayed();
  await phone.query('drop trigger fail_commit');
  await waitForAcknowledgement();
  phone.reportedErrors.length = 0;

  expect(displayed).toEqual([]);
});
