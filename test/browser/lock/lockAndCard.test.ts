import {
  createAccount,
  createPersonaWithNumber,
} from '../../support/browser/clientSteps';
import { openScreen } from '../../support/browser/openScreen';
import { setUpBrowserRig } from '../../support/browser/setUpBrowserRig';
import { createCorrespondent } from '../../support/correspondent';
import { startTestPhone } from '../../support/testPhone';
import { waitUntil } from '../../support/waitUntil';

const LOCK_TITLE = 'Selvary is locked';
const rig = setUpBrowserRig({ serviceNames: ['numbers', 'push', 'calls'] });
let phone, persona, buyer;

const findCard = () =>
  phone.evaluate(
    ({ client }, id) => client.modules.cards.findCard(id),
    persona.id,
  );

/** The text that has no transparent ancestor, and the accessibility tree. */
async function readExposedText() {
  const opaqueTexts = await phone.page
    .locator('body div[dir]')
    .evaluateAll(elements =>
      elements
        .filter(element => element.checkVisibility({ checkOpacity: true }))
        .map(element => element.textContent),
    );
  return [...opaqueTexts, await phone.page.locator('body').ariaSnapshot()].join(
    '\n',
  );
}

async function lockApp() {
  await phone.setSwitches({ biometrics: 'fail', appState: 'background' });
  await phone.setSwitches({ appState: 'foreground' });
  await phone.waitForText(/^Still locked/);
}

async function unlockApp() {
  await phone.setSwitches({ biometrics: 'pass' });
  await phone.tap('Unlock');
  await phone.getByText(LOCK_TITLE).waitFor({ state: 'detached' });
}

beforeAll(async () => {
  phone = await rig.openPhone('owner');
  await createAccount(phone);
  await phone.setSwitches({ microphone: 'granted', notifications: 'granted' });
  persona = await createPersonaWithNumber(phone, 'Selling', {
    colour: '#0B7A8A',
  });
  buyer = await createCorrespondent(await startTestPhone(rig.serverUrl));
});

afterAll(() => buyer.phone.close());

describe('card link', () => {
  test('a full card number is refused', async () => {
    await openScreen(phone, persona.id, 'Hub', { screen: 'PersonaSettings' });
    await phone.tap('Link a card');
    await phone.fillField('Card label', 'Shopping');
    await phone.fillField('Last 4 digits', '4242');
    await phone.fillField('Token reference', '4242 4242 4242 4242');
    await phone.waitForText(/looks like a full card number/);
    expect(await phone.getByRole('button', 'Link card').isDisabled()).toBe(
      true,
    );
  });

  test('a card is linked and edited', async () => {
    await phone.fillField('Token reference', 'tok_1Nv9');
    await phone.tap('Link card');
    await phone.tap(/Shopping.*Ends in 4242/);
    await phone.fillField('Card label', 'Groceries');
    await phone.tap('Save');
    await phone.getByRole('button', /Groceries/).waitFor();
    expect(await findCard()).toMatchObject({
      label: 'Groceries',
      last4: '4242',
      tokenRef: 'tok_1Nv9',
    });
  });

  test('a card is unlinked after a confirmation', async () => {
    await phone.tap(/Groceries/);
    await phone.tap('Unlink card');
    await phone.tap('Unlink');
    await phone.getByRole('button', 'Link a card').waitFor();
    expect(await findCard()).toBeNull();
  });
});

describe('app lock', () => {
  beforeAll(async () => {
    await phone.reload();
    await phone.tap('Settings', 'tab');
    await phone.tap(/^App lock/);
    await phone.tap('Lock Selvary', 'switch');
    await phone.waitForText('Immediately');
  });

  test('a cold start renders no content before the unlock', async () => {
    await phone.setSwitches({ biometrics: 'fail' });
    await phone.reload();
    await phone.waitForText(/^Still locked/);
    expect(await phone.page.content()).not.toContain('Selling');
    await unlockApp();
    await phone.waitForText('Selling');
  });

  test('an open sheet is concealed, and typed input is kept', async () => {
    await openScreen(phone, persona.id, 'ContactForm', {});
    await phone.fillField('Name', 'Bike buyer');
    await phone.fillField('Phone number', buyer.e164);
    await phone.tap('Back');
    await phone.getByRole('button', 'Discard').waitFor();
    await lockApp();
    expect(await readExposedText()).not.toMatch(/Discard|Selling|Bike buyer/);
    await unlockApp();
    await phone.tap('Keep editing');
    expect(await phone.getByRole('textbox', 'Name').inputValue()).toBe(
      'Bike buyer',
    );
    await phone.tap('Save');
  });

  test('a toast is concealed', async () => {
    await openScreen(phone, persona.id, 'Hub', { screen: 'PersonaSettings' });
    await phone.tap('Copy number');
    await phone.waitForText('Copied');
    await lockApp();
    expect(await readExposedText()).not.toContain('Copied');
    await unlockApp();
  });

  test('a message that arrives in the concealed conversation stays unread', async () => {
    const getConversation = () =>
      phone.evaluate(
        async ({ client }, id) =>
          (await client.modules.messages.listConversations(id))[0],
        persona.id,
      );
    await buyer.sendText(persona, 'Hello');
    const conversationId = await waitUntil(
      async () => (await getConversation()).id,
    );
    await openScreen(phone, persona.id, 'Conversation', { conversationId });
    await waitUntil(async () => (await getConversation()).unreadCount === 0);
    await lockApp();
    await buyer.sendText(persona, 'Still available?');
    await phone.page
      .getByText('Still available?')
      .first()
      .waitFor({ state: 'attached' });
    expect(await readExposedText()).not.toContain('Still available?');
    expect((await getConversation()).unreadCount).toBe(1);
    await unlockApp();
    await waitUntil(async () => (await getConversation()).unreadCount === 0);
  });

  test('a call is answered while locked, with no persona or contact name', async () => {
    await lockApp();
    await buyer.phone.modules.calls.placeCall(buyer.persona.id, persona.e164);
    await phone.page
      .locator('[aria-modal]')
      .getByRole('button', { name: 'Answer' })
      .click();
    await waitUntil(
      () => buyer.phone.modules.calls.getCall().phase === 'active',
    );
    expect(await readExposedText()).not.toMatch(/Selling|Bike buyer/);
    buyer.phone.modules.calls.endCall();
    await phone.waitForText(LOCK_TITLE);
  });
});
