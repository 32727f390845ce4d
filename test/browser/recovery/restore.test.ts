import {
  assignAddress,
  createAccount,
  createPersonaWithNumber,
} from '../../support/browser/clientSteps';
import { openPersona, sendText } from '../../support/browser/screenSteps';
import { setUpBrowserRig } from '../../support/browser/setUpBrowserRig';
import {
  createCorrespondent,
  waitForEmptyOutbox,
} from '../../support/correspondent';
import { addCredit, getLatestAccountId } from '../../support/credit';
import { startTestPhone } from '../../support/testPhone';
import { waitUntil } from '../../support/waitUntil';

const OUTSIDE_NUMBER = '+13055550143';

const rig = setUpBrowserRig({
  serviceNames: ['numbers', 'push', 'billing', 'calls', 'mail'],
});
let oldPhone, newPhone, contact, persona, expectedAccount, firstKey, secondKey;

// The tests follow one account, in order.

const readAccount = phone =>
  phone.evaluate(
    async ({ client: { modules } }, id) => ({
      personas: await modules.personas.listPersonas(),
      contacts: await modules.contacts.listContacts(id),
      blockedParties: await modules.contacts.listBlockedParties(id),
      card: await modules.cards.findCard(id),
      calls: await modules.calls.listCalls(id),
      settings: await modules.notifications.getSettings(),
      creditCents: (await modules.credit.fetchUsage()).creditCents,
    }),
    persona.id,
  );

async function placeCall() {
  await oldPhone.evaluate(
    ({ client }, [id, number]) => client.modules.calls.placeCall(id, number),
    [persona.id, OUTSIDE_NUMBER],
  );
  await waitUntil(() => rig.outside.calls.calls.length > 0);
  await oldPhone.evaluate(({ client }) => client.modules.calls.endCall());
  await waitUntil(async () => (await readAccount(oldPhone)).calls.length > 0);
  await oldPhone.evaluate(({ client }) => client.modules.calls.dismissCall());
}

async function copyAndConfirmKey(phone, confirmLabel) {
  await phone.tap('Copy key');
  await phone.waitForText('Copied');
  const key = await phone.evaluate(({ device }) => device.clipboard.readText());
  await phone.tap('I’ve saved it');
  await phone.fillField('Recovery key', key);
  await phone.tap(confirmLabel);
  return key;
}

async function submitKey(phone, key) {
  await phone.fillField('Recovery key', key);
  await phone.tap('Restore');
}

beforeAll(async () => {
  [oldPhone, newPhone] = await Promise.all([
    rig.openPhone('A'),
    rig.openPhone('B'),
  ]);
  await createAccount(oldPhone);
  await addCredit(rig.server, await getLatestAccountId(rig.server), 500);
  persona = await createPersonaWithNumber(oldPhone, 'Selling');
  contact = await createCorrespondent(await startTestPhone(rig.serverUrl));
  await rig.outside.mail.sendMail({
    from: 'buyer@outside.test',
    to: await assignAddress(oldPhone, persona.id),
    subject: 'Your bike',
    text: 'What size is it?',
  });
  await oldPhone.evaluate(
    async ({ client: { modules } }, [id, number]) => {
      const { calls, cards, contacts, messages, notifications } = modules;
      await calls.acknowledgeWarning('recents');
      await contacts.addContact(id, { name: 'Bike buyer', number, email: '' });
      await cards.saveCard(id, {
        label: 'Shopping',
        last4: '4242',
        tokenRef: 'tok_bike',
      });
      await contacts.blockParty(id, '+13055550199');
      await notifications.updateSettings({ showsPersona: true });
      const conversation = await messages.startConversation(id, number);
      await messages.sendText(conversation.id, 'It is $80');
    },
    [persona.id, contact.e164],
  );
  await contact.waitForMessage({ text: 'It is $80' });
  await placeCall();
  expectedAccount = await readAccount(oldPhone);
});

afterAll(() => contact.phone.close());

test('the key is not shown after a failed unlock', async () => {
  await oldPhone.tap('Save recovery key');
  await oldPhone.setSwitches({ biometrics: 'fail' });

  await oldPhone.tap('Show my key');

  await oldPhone.waitForText('Selvary couldn’t confirm it’s you. Try again.');
  expect(await oldPhone.getByRole('button', 'Copy key').count()).toBe(0);
});

test('exporting the key ends the reminder', async () => {
  await oldPhone.setSwitches({ biometrics: 'pass' });
  await oldPhone.tap('Show my key');

  firstKey = await copyAndConfirmKey(oldPhone, 'Confirm');

  await oldPhone.waitForText('1 of 9 personas');
  await waitUntil(async () =>
    expect(await oldPhone.getByText('Save recovery key').count()).toBe(0),
  );
});

test('Restore names the group with a typo', async () => {
  await newPhone.tap('Restore with a recovery key');
  const characters = [...firstKey];

  await newPhone.fillField(
    'Recovery key',
    characters.with(13, characters[13] === 'A' ? 'B' : 'A').join(''),
  );

  await newPhone.waitForText('There’s a typo in group 3.');
  expect(await newPhone.getByRole('button', 'Restore').isDisabled()).toBe(true);
});

describe('after the phone is lost and the account is restored on another', () => {
  beforeAll(async () => {
    await oldPhone.tap('Settings', 'tab');
    await oldPhone.tap(/^History backup/);
    await oldPhone.waitForText('Up to date');
    await oldPhone.setSwitches({ network: 'offline' });
    await contact.sendText(persona, 'Still available?');
    await waitForEmptyOutbox(contact.phone);

    await newPhone.page.route('**/v1/backup/page', route => route.abort());
    await submitKey(newPhone, firstKey.toLowerCase());
    await newPhone.waitForText('Restore paused');
    await newPhone.reload();
    await newPhone.page.unrouteAll();
    await newPhone.waitForText('Your account is back');
  });

  test('the new phone has the whole account', async () => {
    expect(await readAccount(newPhone)).toEqual(expectedAccount);
  });

  test('the key can be replaced from the offer', async () => {
    await newPhone.tap('Replace key');
    await newPhone.tap('Create a new key');

    secondKey = await copyAndConfirmKey(newPhone, 'Replace key');

    await newPhone.waitForText('Key replaced. The old one no longer works.');
    expect(secondKey).not.toBe(firstKey);
  });

  test('the mail is in the inbox', async () => {
    await openPersona(newPhone, 'Selling');
    await newPhone.tap(/Email/, 'tab');
    await newPhone.waitForText('Your bike');
  });

  test('the conversation has its history and what was sent meanwhile', async () => {
    await newPhone.tap(/Messages/, 'tab');
    await newPhone.tap(/Bike buyer/);
    await newPhone.waitForText('It is $80');
    await newPhone.waitForText('Still available?');
  });

  test('the contact receives a reply in the same conversation', async () => {
    await sendText(newPhone, 'Yes, come by');
    await contact.waitForMessage({ text: 'Yes, come by' });
    expect(await contact.listConversations()).toHaveLength(1);
  });

  test('the old phone is refused and erases itself', async () => {
    await oldPhone.setSwitches({ network: 'online' });
    await oldPhone.waitForText(/restored on another phone/);
    expect(
      await oldPhone.evaluate(({ device }) => device.databaseFile.exists()),
    ).toBe(false);
  });
});

describe('with a database and an empty keychain', () => {
  beforeAll(async () => {
    await newPhone.evaluate(({ device }) =>
      device.secrets.removeItem('account-keys'),
    );
    await newPhone.reload();
    await newPhone.tap('Restore with a recovery key');
  });

  test('a refused key overwrites nothing', async () => {
    await submitKey(newPhone, firstKey);

    await newPhone.waitForText(/No account on this server has that key/);
    expect(
      await newPhone.evaluate(({ device }) =>
        Promise.all([
          device.databaseFile.exists(),
          device.secrets.getItem('account-keys'),
        ]),
      ),
    ).toEqual([true, null]);
  });

  test('an accepted key restores the account', async () => {
    await submitKey(newPhone, secondKey);
    await newPhone.tap('Not now');
    expect(await readAccount(newPhone)).toEqual(expectedAccount);
  });
});

test('Delete everything returns to Welcome offline, and finishes online', async () => {
  await newPhone.setSwitches({ network: 'offline' });
  await newPhone.tap('Settings', 'tab');
  await newPhone.tap('Delete everything');
  await newPhone.tap('Delete');
  const notice = newPhone.getByText(/Everything is erased from this phone/);
  await notice.waitFor();

  await newPhone.setSwitches({ network: 'online' });

  await notice.waitFor({ state: 'detached' });
  const { database } = rig.server.context;
  expect(await database.selectFrom('personas').select('id').execute()).toEqual([
    { id: contact.persona.id },
  ]);
});

test('another server must use https', async () => {
  await oldPhone.tap('Use another server');
  await oldPhone.fillField('Server address', 'http://selvary.example');
  await oldPhone.tap('Use this server');
  await oldPhone.waitForText('The address must start with https://.');
});
