import { formatNumber } from '../../../../common/dialling';
import {
  createPersona,
  createPersonaWithNumber,
} from '../../../support/browser/clientSteps';
import { openScreen } from '../../../support/browser/openScreen';
import { listPersonas, openSettings, otherPhone, phone } from './fixture';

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
