import {
  createPersona,
  createPersonaWithNumber,
} from '../../../support/browser/clientSteps';
import { listPersonas, openSettings, phone } from './fixture';

const getFieldValue = label => phone.getByRole('textbox', label).inputValue();

async function fillNewPersonaForm(name) {
  await phone.tap('Create your first persona');
  await phone.fillField('Name', name);
  await phone.tap('Get a number', 'switch');
}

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
