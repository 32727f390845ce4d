import { createAccount } from '../../support/browser/clientSteps';
import { setUpBrowserRig } from '../../support/browser/setUpBrowserRig';

const rig = setUpBrowserRig({ serviceNames: ['billing'] });
let phone;

async function buyPack(billing) {
  await phone.setSwitches({ billing });
  await phone.tap('Add $10.00 of credit for $9.99');
}

const fetchBalance = () =>
  phone.evaluate(
    async ({ client }) =>
      (await client.modules.credit.fetchUsage()).creditCents,
  );

const waitForDisplayedBalance = cents =>
  phone
    .getByText('Balance')
    .locator('..')
    .getByText(`$${(cents / 100).toFixed(2)}`)
    .waitFor();

beforeAll(async () => {
  phone = await rig.openPhone('A');
  await createAccount(phone);
  await phone.tap('Credit', 'tab');
});

test.each([
  ['cancel', 'Purchase cancelled. You weren’t charged.'],
  ['refuse', 'The store refused the payment. You weren’t charged.'],
])('billing mode %s leaves the balance unchanged', async (mode, message) => {
  const initialCents = await fetchBalance();

  await buyPack(mode);

  await phone.waitForText(message);
  expect(await fetchBalance()).toBe(initialCents);
});

test('a paid pack raises the displayed balance', async () => {
  const expectedCents = (await fetchBalance()) + 1000;

  await buyPack('pay');

  await waitForDisplayedBalance(expectedCents);
  expect(await fetchBalance()).toBe(expectedCents);
});

test('a slow check stays pending and settles once across a restart', async () => {
  const expectedCents = (await fetchBalance()) + 1000;
  await buyPack('slow');
  await phone.waitForText('Top-up pending');

  await phone.reload();
  await phone.tap('Credit', 'tab');

  await waitForDisplayedBalance(expectedCents);
  await phone.getByText('Top-up pending').waitFor({ state: 'hidden' });
  expect(await fetchBalance()).toBe(expectedCents);
});

test('rates can be searched offline', async () => {
  await phone.setSwitches({ network: 'offline' });
  await phone.tap('Rates by country');

  await phone.fillField('Country or dialling code', 'uk');

  await phone.waitForText('$0.04 a minute · $0.05 a text');
  expect(await phone.getByText('Canada').count()).toBe(0);
});
