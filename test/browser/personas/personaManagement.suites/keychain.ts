import { createPersona } from '../../../support/browser/clientSteps';
import { listPersonas, phone } from './fixture';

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
