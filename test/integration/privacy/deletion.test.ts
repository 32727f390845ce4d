import { randomBytes } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '../../../common/clock';
import { assignAnyNumber } from '../../../dev/phone/assignAnyNumber';
import { pickFile } from '../../support/attachments';
import { exchangeGreetings } from '../../support/correspondent';
import { getMessages } from '../../support/messages/groupSteps';
import {
  listDocumentedTombstones,
  listGrownStores,
  listStoresWith,
  walkStores,
} from '../../support/privacy/deletionWalk';
import {
  createMarkedMovie,
  exchangeItems,
  fillSettings,
} from '../../support/privacy/featureSteps';
import { SECRETS } from '../../support/privacy/markers';
import { createParty, setUpScenario } from '../../support/privacy/scenario';
import { runCommand } from '../../support/recoveryFixture';
import { waitUntil } from '../../support/waitUntil';

const scenario = setUpScenario();
let party, contact, walkedPhones, baseline;

async function readStores() {
  await scenario.waitUntilIdle();
  return walkStores(scenario.backend, walkedPhones);
}

/** Only the stores that the docs name for `deletions` may have grown since `baseline`, or hold one of `traces`. */
function expectOnlyTombstones(deletions, traces) {
  const tombstones = listDocumentedTombstones(['Anything', ...deletions]);
  return waitUntil(async () => {
    const stores = await readStores();
    const remainingStores = [
      ...listGrownStores(baseline, stores),
      ...listStoresWith(stores, traces),
    ];
    expect(remainingStores.filter(name => !tombstones.includes(name))).toEqual(
      [],
    );
  });
}

async function expectNoTrace(traces) {
  expect(listStoresWith(await readStores(), traces)).toEqual([]);
}

function reopenApp({ device }) {
  device.appState.setForeground(false);
  device.appState.setForeground(true);
}

describe('within a persona', () => {
  // No other indexed word starts with this letter, so the search index stores it whole.
  const TEXT = 'zoologicalgardens';

  async function sendVideoWithCaption() {
    const [{ id }] = await party.listConversations();
    const file = await pickFile(party, { bytes: createMarkedMovie(TEXT) });
    const sent = await getMessages(party).sendMessage(id, {
      fileId: file.id,
      text: TEXT,
    });
    const received = await contact.waitForMessage({ text: TEXT });
    await contact.phone.modules.media.downloadFile(received.fileId);
    await getMessages(contact).setReaction(received.id, '👍');
    expect(listStoresWith(await readStores(), [TEXT])).toEqual(
      expect.arrayContaining([
        'phone.messages',
        'phone.message_search_data',
        'phone.notifications',
      ]),
    );
    return { sent, received };
  }

  beforeAll(async () => {
    party = await createParty(scenario.phone);
    contact = await createParty(await scenario.startPhone());
    await contact.phone.modules.notifications.updateSettings({
      showsText: true,
    });
    await exchangeGreetings(party, contact);
    walkedPhones = [party.phone, contact.phone];
  });
  beforeEach(async () => {
    baseline = await readStores();
  });

  test('a message deleted for everyone', async () => {
    const { sent } = await sendVideoWithCaption();

    await getMessages(party).deleteMessage(sent.id);

    await expectOnlyTombstones(
      ['A message, for everyone'],
      [sent.id, sent.fileId],
    );
    await expectNoTrace([TEXT]);
  });

  test('mail', async () => {
    const { mail } = party.phone.modules;
    await scenario.backend.outside.mail.sendMail({
      from: `${TEXT}@outside.test`,
      to: party.address,
      subject: TEXT,
      text: TEXT,
      attachments: [{ filename: TEXT, content: randomBytes(300_000) }],
    });
    const { ok: mails } = await runCommand(party.phone, {
      do: 'mail',
      persona: party.persona.id,
    });
    expect(listGrownStores(baseline, await readStores())).toEqual(
      expect.arrayContaining([
        'server.mails',
        'server.blob_files',
        'phone.stored_files',
      ]),
    );

    await mail.deleteMails([mails[0].id]);

    await expectOnlyTombstones(['Mail'], [mails[0].id]);
    await expectNoTrace([TEXT]);
  });

  test('a disappearing message', async () => {
    const [{ id }] = await party.listConversations();
    await getMessages(party).setTimer(id, MINUTE_MS);
    baseline = await readStores();
    const { sent, received } = await sendVideoWithCaption();
    await getMessages(contact).markConversationRead(received.conversationId);

    scenario.backend.clock.advance(MINUTE_MS);
    walkedPhones.forEach(reopenApp);

    await expectOnlyTombstones(
      ['A disappearing message'],
      [sent.id, sent.fileId],
    );
    await expectNoTrace([TEXT]);
  });

  test('an address', async () => {
    await party.phone.modules.addresses.deleteAddress(party.persona.id);

    await expectOnlyTombstones(
      ['An address', 'Mail'],
      [party.address, party.persona.address.lineId],
    );
  });

  test('a changed number', async () => {
    walkedPhones = [party.phone];
    baseline = await readStores();

    await assignAnyNumber(party.phone.modules.numbers, party.persona.id, 'US');

    await expectOnlyTombstones(
      ['A number, by changing it'],
      [party.e164, party.lineId],
    );
  });
});

describe('a persona that has used every feature', () => {
  let traces;

  async function useEveryFeature(phone, personaOptions) {
    contact = await scenario.startContact();
    party = await createParty(phone, personaOptions);
    const { id, address } = party.persona;
    traces = [...SECRETS, id, party.lineId, address.lineId, party.address];
    await fillSettings({ party });
    await exchangeItems({ backend: scenario.backend, party, contact });
    await scenario.waitUntilIdle();
  }

  async function expectPersonaGone(deletions) {
    await waitUntil(() => expectNoTrace(traces));
    // The contact's own rows would count as growth.
    await contact.phone.client.deleteAccount();
    await expectOnlyTombstones(deletions, [party.e164]);
  }

  /** The account outlives its persona, so it is part of the baseline. */
  async function startAccount() {
    walkedPhones = [await scenario.startPhone()];
    baseline = await readStores();
    return walkedPhones[0];
  }

  test('deleted by hand', async () => {
    await useEveryFeature(await startAccount());

    await party.phone.modules.personas.deletePersona(party.persona.id);

    await expectPersonaGone(['A persona']);
  });

  test('deleted offline, with a restart before the phone reconnects', async () => {
    await useEveryFeature(await startAccount());
    party.phone.device.network.setOnline(false);
    await party.sendText(contact, 'Never sent');

    await party.phone.modules.personas.deletePersona(party.persona.id);
    await party.phone.restart();
    party.phone.device.network.setOnline(true);

    await expectPersonaGone(['A persona']);
  });

  test('deleted at its end date', async () => {
    const { clock, server } = scenario.backend;
    await useEveryFeature(await startAccount(), {
      expiresAt: clock.now() + HOUR_MS,
    });

    clock.advance(HOUR_MS);
    await server.context.jobs.runNow('deleteExpiredPersonas');
    reopenApp(party.phone);

    await expectPersonaGone(['A persona']);
  });

  test('deleted by Delete everything', async () => {
    walkedPhones = [];
    baseline = await readStores();
    walkedPhones = [await scenario.startPhone()];
    await useEveryFeature(walkedPhones[0]);
    traces.push(
      (await scenario.backend.server.modules.lines.findById(party.lineId))
        .accountId,
    );

    await party.phone.client.deleteAccount();

    await expectPersonaGone(['Everything']);
  });
});
