import {
  createAccount,
  createPersona,
  createPersonaWithNumber,
} from '../../support/browser/clientSteps';
import { openScreen } from '../../support/browser/openScreen';
import { setUpBrowserRig } from '../../support/browser/setUpBrowserRig';
import { createCorrespondent } from '../../support/correspondent';
import { startTestPhone } from '../../support/testPhone';
import { waitUntil } from '../../support/waitUntil';

const rig = setUpBrowserRig({
  serviceNames: ['numbers', 'push', 'mail', 'calls'],
});
let phone;
let persona;
let buyer;

beforeAll(async () => {
  phone = await rig.openPhone('owner');
  await createAccount(phone);
  persona = await createPersonaWithNumber(phone, 'Selling');
  buyer = await createCorrespondent(await startTestPhone(rig.serverUrl));
});

afterAll(() => buyer.phone.close());

test('the notification preview follows the switches', async () => {
  await phone.tap('Settings', 'tab');
  await phone.tap('Notifications');
  await phone.waitForText('New message');
  await phone.tap('Message text and email subject', 'switch');
  await phone.waitForText('Is it still for sale?');
  expect(await phone.getByText('Bike buyer').count()).toBe(0);
  await phone.tap('Message text and email subject', 'switch');
});

test('without a carrier, an outside conversation has a notice and no composer', async () => {
  const { id } = await phone.evaluate(
    ({ client }, personaId) =>
      client.modules.messages.startConversation(personaId, '+13055550123'),
    persona.id,
  );

  await openScreen(phone, persona.id, 'Conversation', { conversationId: id });

  await phone.waitForText(/isn’t connected to a mobile network/);
  expect(await phone.getByRole('textbox', 'Message').count()).toBe(0);
  await phone.tap('Back');
});

test('a contact is added, found, renamed and deleted', async () => {
  await openScreen(phone, persona.id, 'Hub', { screen: 'PersonaSettings' });
  await phone.tap(/^Contacts.*0/);
  await phone.tap('Add your first contact');
  await phone.fillField('Name', 'Landlord');
  await phone.fillField('Phone number', '(907) 555-0143');
  await phone.tap('Save');
  await phone.fillField('Search contacts', 'plumber');
  await phone.waitForText('No contact matches');
  await phone.fillField('Search contacts', '907-555');
  await phone.tap(/Landlord/);
  await phone.getByText('Edit').click();
  await phone.fillField('Name', 'Letting agent');
  await phone.tap('Save');
  await phone.tap(/Letting agent/);
  await phone.getByText('Delete').click();
  await phone.waitForText('Delete Letting agent?');
  await phone.tap('Delete');
  await phone.waitForText('No contact matches');
  expect(
    await phone.evaluate(
      ({ client }, id) => client.modules.contacts.listContacts(id),
      persona.id,
    ),
  ).toEqual([]);
});

test('a mail domain is blocked and unblocked', async () => {
  await openScreen(phone, persona.id, 'BlockedList');
  await phone.fillField('Number, sender or email', '@Shop.example');
  await phone.tap('Block');
  await phone.tap('Unblock @shop.example');
  await phone.tap('Unblock');
  await phone.waitForText('Nobody is blocked');
  expect(await phone.getByText('@shop.example').count()).toBe(0);
});

test('a wake-up delivers a message to a suspended phone', async () => {
  await openScreen(phone, persona.id, 'Hub', { screen: 'Messages' });
  await phone.setSwitches({ appState: 'background' });
  await waitUntil(() =>
    phone.evaluate(
      ({ client }) =>
        client.modules.account.getConnectionStatus() === 'offline',
    ),
  );
  await buyer.sendText(persona, 'Is the bike sold?');
  await phone.waitForText('Is the bike sold?');
  expect(rig.outside.push.sentWakeUps.at(-1).wakeUp).toEqual({
    kind: 'message',
  });
});

test('a notification opens its conversation above another persona', async () => {
  await phone.setSwitches({ appState: 'foreground' });
  await openScreen(phone, (await createPersona(phone, 'Dating')).id, 'Hub');
  await phone.setSwitches({ appState: 'background' });
  await phone.evaluate(
    async ({ client: { modules } }, { personaId, sender }) => {
      const { id } = await modules.messages.startConversation(
        personaId,
        sender,
      );
      modules.notifications.showNotification({
        id,
        sender,
        target: { kind: 'message', personaId, conversationId: id },
      });
    },
    { personaId: persona.id, sender: buyer.e164 },
  );
  await phone.tap('Selvary New message');
  await phone.getByRole('textbox', 'Message').waitFor();
  await phone.waitForText('Selling');
  expect(await phone.getByText(/Dating/).count()).toBe(0);
});

test('a notification tapped before the account has loaded opens its screen', async () => {
  await phone.evaluate(({ client }) => client.close());
  await phone.page
    .getByText(/Selling/)
    .first()
    .waitFor({ state: 'detached' });
  await phone.evaluate(({ client, device }, personaId) => {
    device.notifier.pressNotification({
      id: 'call',
      target: { kind: 'call', personaId },
    });
    return client.load();
  }, persona.id);
  expect(
    await phone.getByRole('tab', /^Calls/).getAttribute('aria-selected'),
  ).toBe('true');
});

describe('the actions of a contact', () => {
  const email = 'courier@outside.test';

  async function pressAction(label) {
    await openScreen(phone, persona.id, 'Contacts');
    await phone.tap(/Courier/);
    await phone.getByText(label).click();
  }

  beforeAll(async () => {
    await phone.setSwitches({ appState: 'foreground', microphone: 'granted' });
    persona = await createPersonaWithNumber(phone, 'Parcels');
    await phone.evaluate(
      async ({ client: { modules } }, { id, contact }) => {
        await modules.addresses.assignAddress(id, {
          localPart: 'parcels',
          expiresAt: null,
        });
        await modules.contacts.addContact(id, contact);
      },
      {
        id: persona.id,
        contact: { name: 'Courier', number: buyer.e164, email },
      },
    );
  });

  test('Send an email opens the composer with their address', async () => {
    await pressAction('Send an email');
    await waitUntil(async () =>
      expect(await phone.getByRole('textbox', 'To').inputValue()).toContain(
        email,
      ),
    );
  });

  test('Call rings them from the persona’s number', async () => {
    await pressAction('Call');
    await waitUntil(() =>
      expect(buyer.phone.modules.calls.getCall()).toMatchObject({
        remoteE164: persona.e164,
      }),
    );
  });
});
