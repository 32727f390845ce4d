import { simpleParser } from 'mailparser';
import { createMailPersona } from '../../../support/mailbox/mailPersona';
import { startTestBackend } from '../../../support/testBackend';
import { startTestPhone } from '../../../support/testPhone';
import { waitUntil } from '../../../support/waitUntil';

export const BUYER = 'buyer@outside.test';
export const NEWSLETTER = {
  from: 'news@outside.test',
  subject: 'Offers',
  headers: {
    'List-Unsubscribe': '<mailto:leave@outside.test?subject=stop>',
    Precedence: 'bulk',
  },
};

export let backend, phone, otherPhone, mail, persona;

beforeAll(async () => {
  backend = await startTestBackend({ serviceNames: ['mail'] });
  [phone, otherPhone] = await Promise.all([
    startTestPhone(backend.serverUrl),
    startTestPhone(backend.serverUrl),
  ]);
  await phone.device.permissions.request('notifications');
  ({ mail } = phone.modules);
});

beforeEach(async () => {
  persona = await createMailPersona(backend, phone);
});

afterEach(async () => {
  await reconnectPhone();
  await mail.syncMail();
  await phone.modules.personas.deletePersona(persona.id);
  backend.outside.mail.relayedMails.length = 0;
  expect(phone.reportedErrors.splice(0)).toEqual([]);
});

afterAll(async () => {
  await Promise.all([phone?.close(), otherPhone?.close()]);
  await backend?.close();
});

export async function reconnectPhone() {
  phone.device.network.setOnline(true);
  await phone.waitUntilConnected();
}

export async function waitForRelayedMail() {
  const relayed = await waitUntil(
    () => backend.outside.mail.relayedMails.shift() ?? false,
  );
  return { ...(await simpleParser(relayed.raw)), envelope: relayed };
}
