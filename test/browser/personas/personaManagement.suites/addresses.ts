import { DAY_MS } from '../../../../common/clock';
import {
  assignAddress,
  createPersona,
} from '../../../support/browser/clientSteps';
import { waitUntil } from '../../../support/waitUntil';
import { listPersonas, openSettings, otherPhone, phone, rig } from './fixture';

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
