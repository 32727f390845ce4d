import {
  createAccount,
  createPersonaWithNumber,
} from '../../support/browser/clientSteps';
import { setUpBrowserRig } from '../../support/browser/setUpBrowserRig';
import { OUTSIDE_NUMBER } from '../../support/privacy/markers';
import { waitUntil } from '../../support/waitUntil';

const rig = setUpBrowserRig({
  serviceNames: ['numbers', 'push', 'billing', 'texts', 'calls'],
});
let phone, selling, dating;

const openTab = (persona, screen) =>
  phone.evaluate(
    ({ openPersonaScreen }, tab) =>
      openPersonaScreen(tab.personaId, 'Hub', { screen: tab.screen }),
    { personaId: persona.id, screen },
  );

beforeAll(async () => {
  phone = await rig.openPhone('owner', { locale: 'en-US' });
  await createAccount(phone);
  selling = await createPersonaWithNumber(phone, 'Selling');
  dating = await createPersonaWithNumber(phone, 'Dating', { country: 'FR' });
});

test('a FR persona on a US phone sees a national number in full before sending', async () => {
  await openTab(dating, 'Messages');
  await phone.tap('New conversation');

  await phone.fillField('Phone number', '01 99 00 12 34');

  await phone.waitForText('+33 1 99 00 12 34');
});

test('Copy gives a number with no separator or invisible character', async () => {
  await openTab(selling, 'PersonaSettings');

  await phone.tap('Copy number');

  await waitUntil(async () =>
    expect(
      await phone.evaluate(({ device }) => device.clipboard.readText()),
    ).toBe(selling.e164),
  );
});

test('the thread of a named sender has no composer', async () => {
  await rig.outside.texts.sms.deliverText({
    from: 'MyBank',
    to: selling.e164,
    text: 'Your statement is ready',
  });
  await openTab(selling, 'Messages');

  await phone.tap(/MyBank/);

  await phone.page.getByTestId('message').getByText('Plain').waitFor();
  expect(await phone.getByRole('textbox', 'Message').count()).toBe(0);
});

test('a Recents tap while the app is closed dials once, after the unlock, as the persona that was called', async () => {
  const listCallers = () =>
    rig.outside.calls.calls.map(call => call.getSummary().from);
  const missedCall = await rig.outside.calls.placeCall({
    from: OUTSIDE_NUMBER,
    to: dating.e164,
  });
  await waitUntil(() => rig.server.modules.calls.getCallCount() === 1);
  missedCall.hangUp();
  await waitUntil(async () =>
    expect(
      await phone.evaluate(
        ({ client }, id) => client.modules.calls.listCalls(id),
        dating.id,
      ),
    ).toHaveLength(1),
  );
  await phone.evaluate(({ client }) =>
    client.modules.lock.updateSettings({ isEnabled: true }, 'Turn on the lock'),
  );
  await phone.setSwitches({ biometrics: 'fail', microphone: 'granted' });
  await phone.evaluate(({ client }) => client.close());
  await phone.page.getByTestId('message').waitFor({ state: 'detached' });

  await phone.evaluate(({ client, device }, number) => {
    device.systemCalls.redialNumber(number);
    return client.load();
  }, OUTSIDE_NUMBER);
  await phone.waitForText(/^Still locked/);
  expect(
    await phone.evaluate(({ client }) => client.modules.calls.getCall()),
  ).toBeNull();
  await phone.setSwitches({ biometrics: 'pass' });
  await phone.tap('Unlock');

  await waitUntil(() =>
    expect(listCallers()).toEqual([OUTSIDE_NUMBER, dating.e164]),
  );
});
