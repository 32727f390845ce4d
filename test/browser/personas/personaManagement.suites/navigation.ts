import { createPersona } from '../../../support/browser/clientSteps';
import { openScreen } from '../../../support/browser/openScreen';
import { listPersonas, openSettings, phone } from './fixture';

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
