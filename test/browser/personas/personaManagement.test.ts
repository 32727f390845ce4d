import { DAY_MS } from '../../../common/clock';
import { formatNumber } from '../../../common/dialling';
import {
  assignAddress,
  createAccount,
  createPersona,
  createPersonaWithNumber,
} from '../../support/browser/clientSteps';
import { openScreen } from '../../support/browser/openScreen';
import { setUpBrowserRig } from '../../support/browser/setUpBrowserRig';
import { startTestPhone } from '../../support/testPhone';
import { waitUntil } from '../../support/waitUntil';

const rig = setUpBrowserRig({
  serviceNames: ['numbers', 'push', 'texts', 'mail'],
});
let phone;
let otherPhone;

const listPersonas = () =>
  phone.evaluate(({ client }) => client.modules.personas.listPersonas());

const getFieldValue = label => phone.getByRole('textbox', label).inputValue();

async function openSettings(name) {
  await phone.tap(new RegExp(name));
  await phone.getByRole('tab', 'Email').waitFor();
  await phone.tap('Settings', 'tab');
}

async function fillNewPersonaForm(name) {
  await phone.tap('Create your first persona');
  await phone.fillField('Name', name);
  await phone.tap('Get a number', 'switch');
}

beforeAll(async () => {
  phone = await rig.openPhone('owner');
  await createAccount(phone);
  otherPhone = await startTestPhone(rig.serverUrl);
});

// Deleting every persona also returns the app to the empty list.
afterEach(() =>
  phone.evaluate(async ({ client }) => {
    const { personas } = client.modules;
    for (const { id } of await personas.listPersonas()) {
      await personas.deletePersona(id);
    }
  }),
);

afterAll(() => otherPhone.close());

describe('creating a persona', () => {
  test('a retry after a failed address request keeps the input and makes one persona', async () => {
    await fillNewPersonaForm('Selling');
    await phone.tap('Get an email address', 'switch');
    await phone.fillField('Address', ' Bike.Sale ');
    await phone.page.route('**/v1/personas/*/address', route => route.abort(), {
      times: 1,
    });
    await phone.tap('Save');
    await phone.waitForText(/its address isn’t/);

    await phone.tap('Save');

    await phone.waitForText('1 of 9 personas');
    expect(await listPersonas()).toMatchObject([
      {
        name: 'Selling',
        address: { address: expect.stringMatching(/^bike\.sale@/) },
      },
    ]);
  });

  test('a retry after a lost response makes one persona with the latest name', async () => {
    await fillNewPersonaForm('Selling');
    await phone.page.route(
      '**/v1/personas',
      async route => {
        await route.fetch();
        await route.abort();
      },
      { times: 1 },
    );
    await phone.tap('Save');
    await phone.waitForText(/No connection/);

    await phone.fillField('Name', 'Market');
    await phone.tap('Save');

    await phone.waitForText('1 of 9 personas');
    expect(await listPersonas()).toMatchObject([{ name: 'Market' }]);
  });
});

describe('editing a persona', () => {
  beforeEach(async () => {
    await createPersona(phone, 'Selling');
    await openSettings('Selling');
    await phone.tap(/Edit persona/);
  });

  test('Save stores the name, colour, note and end date', async () => {
    await phone.fillField('Name', ' Flat hunt ');
    await phone.tap('Green', 'radio');
    await phone.fillField('Note (optional)', 'For agents');
    await phone.tap('Set an end date', 'switch');
    await phone.tap('Save');

    await phone.getByRole('heading', 'Flat hunt').waitFor();
    expect(await listPersonas()).toMatchObject([
      {
        name: 'Flat hunt',
        colour: '#1B7F4B',
        note: 'For agents',
        expiresAt: expect.any(Number),
      },
    ]);
  });

  test('turning the number on leads to the Number Picker', async () => {
    await phone.tap('Get a number', 'switch');
    await phone.tap('Save');

    await phone.waitForText('Pick a number');
    expect(await phone.getByRole('button', 'Save').count()).toBe(0);
  });

  test('turning a temporary address on assigns one', async () => {
    await phone.tap('Get an email address', 'switch');
    await phone.tap('Temporary address', 'switch');
    await phone.tap('Save');

    await phone.waitForText(/^Until /);
    expect(await listPersonas()).toMatchObject([
      { address: { expiresAt: expect.any(Number) } },
    ]);
  });

  test('a 31-character name disables Save', async () => {
    await phone.fillField('Name', 'x'.repeat(31));

    await phone.waitForText('Use 30 characters or fewer.');
    expect(await phone.getByRole('button', 'Save').isDisabled()).toBe(true);
  });

  test('Keep editing preserves the typed text', async () => {
    await phone.fillField('Name', 'Flat hunt');
    await phone.tap('Back');
    await phone.tap('Keep editing');

    expect(await getFieldValue('Name')).toBe('Flat hunt');
  });

  test('Discard leaves without saving', async () => {
    await phone.fillField('Name', 'Flat hunt');
    await phone.tap('Back');
    await phone.tap('Discard');

    await phone.getByRole('heading', 'Selling').waitFor();
    expect(await listPersonas()).toMatchObject([{ name: 'Selling' }]);
  });
});

describe('numbers', () => {
  const getFirstOffer = async () =>
    (await phone.getByRole('button', /^\+1 /).first().innerText())
      .split('\n')[0]
      .replaceAll(' ', '');

  const getOfferButton = e164 =>
    phone.getByRole('button').filter({ hasText: formatNumber(e164) });

  test('a number taken by another account is refused and leaves the list', async () => {
    await createPersona(phone, 'Selling');
    await openSettings('Selling');
    await phone.tap('Get a number');
    const e164 = await getFirstOffer();
    const otherPersona = await otherPhone.createPersona({ country: null });
    await otherPhone.modules.numbers.assignNumber(otherPersona.id, e164);

    await getOfferButton(e164).click();

    await phone.waitForText(/^Number just taken, pick another/);
    expect(await getOfferButton(e164).count()).toBe(0);
    expect(await listPersonas()).toMatchObject([{ number: null }]);
  });

  test('a prefix without stock shows "No numbers available"', async () => {
    await createPersona(phone, 'Selling');
    await openSettings('Selling');
    await phone.tap('Get a number');

    await phone.fillField('Area code or prefix (optional)', '999');

    await phone.waitForText('No numbers available');
    expect(await phone.getByRole('button', /^\+1 /).count()).toBe(0);
  });

  test('Change number replaces the number only after confirmation', async () => {
    const { e164: previousE164 } = await createPersonaWithNumber(
      phone,
      'Selling',
    );
    await openSettings('Selling');
    await phone.tap('Change number');
    const e164 = await getFirstOffer();
    await getOfferButton(e164).click();
    await phone.waitForText('Change your number?');
    expect(await listPersonas()).toMatchObject([
      { number: { e164: previousE164 } },
    ]);

    await phone.tap('Change');

    await phone.waitForText('Phone number');
    expect(await listPersonas()).toMatchObject([{ number: { e164 } }]);
  });

  test('turning the number off releases it only after confirmation', async () => {
    const { id, e164 } = await createPersonaWithNumber(phone, 'Selling');
    await phone.waitForText(formatNumber(e164));
    await openScreen(phone, id, 'EditPersona');
    await phone.tap('Phone number', 'switch');
    await phone.tap('Save');
    await phone.waitForText('Remove your number?');
    expect(await listPersonas()).toMatchObject([{ number: { e164 } }]);

    await phone.tap('Remove');

    await phone.waitForText('No number yet');
    expect(await listPersonas()).toMatchObject([{ number: null }]);
  });
});

describe('addresses', () => {
  let personaId;

  beforeEach(async () => {
    personaId = (await createPersona(phone, 'Selling')).id;
    await openSettings('Selling');
  });

  test('a random address is created in one tap', async () => {
    await phone.tap('Get a random address');

    await phone.waitForText('Permanent');
    expect(await listPersonas()).toMatchObject([
      { address: { status: 'active' } },
    ]);
  });

  test('Change address assigns the address that its confirmation shows', async () => {
    await assignAddress(phone, personaId, { localPart: 'old' });
    await phone.tap('Change address');
    const shownAddress = await phone
      .getByText(/^[a-z]{6}\.[a-z]{6}/)
      .innerText();

    await phone.tap('Change');

    await waitUntil(async () =>
      expect(await listPersonas()).toMatchObject([
        { address: { address: shownAddress.replace('\u200B', '') } },
      ]),
    );
  });

  test('an address of another account is reported while typing', async () => {
    await otherPhone.createPersona({
      country: null,
      localPart: 'already.mine',
    });
    await phone.tap('Type your own address');

    await phone.fillField('Address', 'Already.Mine');

    await phone.waitForText('That address is taken. Try another.');
    expect(await phone.getByRole('button', 'Create address').isDisabled()).toBe(
      true,
    );
  });

  test('a confirmed change to a typed address stops the previous address', async () => {
    await assignAddress(phone, personaId, { localPart: 'first.choice' });
    await phone.waitForText('Permanent');
    await phone.tap('Type your own address');
    await phone.fillField('Address', 'second.choice');
    await phone.tap('Change address');
    await phone.tap('Change');

    await phone.waitForText('Permanent');
    const [{ address, formerAddresses }] = await listPersonas();
    expect(address.address).toMatch(/^second\.choice@/);
    expect(formerAddresses).toMatchObject([{ status: 'deleted' }]);
  });

  test('a permanent address becomes temporary', async () => {
    await assignAddress(phone, personaId, { localPart: 'short.stay' });

    await phone.tap('Temporary address', 'switch');

    await phone.waitForText(/^Until /);
    const [{ address }] = await listPersonas();
    expect(address.expiresAt).toBeGreaterThan(rig.clock.now());
  });

  test('a temporary address becomes permanent', async () => {
    await assignAddress(phone, personaId, {
      localPart: 'long.stay',
      expiresAt: rig.clock.now() + DAY_MS,
    });

    await phone.tap('Temporary address', 'switch');

    await phone.waitForText('Permanent');
    expect(await listPersonas()).toMatchObject([
      { address: { expiresAt: null } },
    ]);
  });

  test('deleting the address keeps the persona', async () => {
    await assignAddress(phone, personaId, { localPart: 'one.off' });
    await phone.tap('Delete address');
    await phone.tap('Delete');

    await phone.waitForText('Get a random address');
    expect(await listPersonas()).toMatchObject([{ address: null }]);
  });
});

describe('deleting a persona', () => {
  test('a confirmed deletion returns to the list of the remaining personas', async () => {
    await createPersona(phone, 'Dating');
    await createPersonaWithNumber(phone, 'Selling');
    await openSettings('Selling');
    await phone.tap('Delete persona');
    await phone.waitForText(/will be released\..*can’t be undone/s);

    await phone.tap('Delete');

    await phone.waitForText('1 of 9 personas');
    expect(await listPersonas()).toMatchObject([{ name: 'Dating' }]);
  });
});

describe('opening a screen from outside the navigator', () => {
  test('another persona opens above, and the covered screen keeps its persona', async () => {
    const selling = await createPersona(phone, 'Selling');
    const dating = await createPersona(phone, 'Dating');
    await openScreen(phone, selling.id, 'EditPersona');
    await phone.fillField('Note (optional)', 'Bike');

    await openScreen(phone, dating.id, 'NumberPicker');
    await phone.waitForText('Pick a number');
    await phone.tap('Back');
    await phone.getByRole('heading', 'Dating').waitFor();
    await phone.tap('Back');
    await phone.tap('Save');

    await phone.getByRole('heading', 'Selling').waitFor();
    expect(await listPersonas()).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ name: 'Selling', note: 'Bike' }),
        expect.objectContaining({ name: 'Dating', note: '' }),
      ]),
    );
  });

  test('the persona on screen reuses its stack', async () => {
    const { id } = await createPersona(phone, 'Selling');
    await openSettings('Selling');

    await openScreen(phone, id, 'NumberPicker');
    await phone.waitForText('Pick a number');
    await phone.tap('Back');

    expect(
      await phone.getByRole('tab', 'Settings').getAttribute('aria-selected'),
    ).toBe('true');
  });
});

test('Try again opens the same account once the keychain is readable', async () => {
  await createPersona(phone, 'Selling');
  await phone.evaluate(async ({ client, device }) => {
    const { getItem } = device.secrets;
    await client.close();
    device.secrets.getItem = async () => null;
    await client.load();
    device.secrets.getItem = getItem;
  });
  await phone.waitForText('Selvary can’t reach its keys');

  await phone.tap('Try again');

  await phone.waitForText('1 of 9 personas');
  expect(await listPersonas()).toMatchObject([{ name: 'Selling' }]);
});
