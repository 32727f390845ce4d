import { createAccount } from '../../../support/browser/clientSteps';
import { setUpBrowserRig } from '../../../support/browser/setUpBrowserRig';
import { startTestPhone } from '../../../support/testPhone';

export const rig = setUpBrowserRig({
  serviceNames: ['numbers', 'push', 'texts', 'mail'],
});
export let phone;
export let otherPhone;

export const listPersonas = () =>
  phone.evaluate(({ client }) => client.modules.personas.listPersonas());

export async function openSettings(name) {
  await phone.tap(new RegExp(name));
  await phone.getByRole('tab', 'Email').waitFor();
  await phone.tap('Settings', 'tab');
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
