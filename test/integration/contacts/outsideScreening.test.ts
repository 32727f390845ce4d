import { createCorrespondent } from '../../support/correspondent';
import { startTestBackend } from '../../support/testBackend';
import { startTestPhone } from '../../support/testPhone';
import { waitUntil } from '../../support/waitUntil';

const CONTACT = {
  name: 'Landlord',
  number: '+13055550143',
  email: 'landlord@outside.test',
};
const STRANGER_NUMBER = '+13055550188';
let backend, phone, owner, ringingNumbers;
let personaCount = 0;

const deliverText = (from, text) =>
  backend.outside.texts.sms.deliverText({ from, to: owner.e164, text });

const listNotifications = async () => {
  // `updateSettings` runs after every queued display.
  await phone.modules.notifications.updateSettings({});
  return phone.device.notifier.listDisplayed();
};

async function deliverMail(from) {
  await backend.outside.mail.sendMail({
    from,
    to: owner.persona.address.address,
    subject: 'Hello',
    text: 'Hello',
  });
  await phone.modules.mail.syncMail();
}

async function listMailSenders(folder) {
  const { mails } = await phone.modules.mail.listMails(
    owner.persona.id,
    folder,
    null,
  );
  return mails.map(({ from }) => from.address);
}

/** The caller hangs up once the server has screened the call. */
async function placeScreenedCall(from) {
  const screenParty = jest.spyOn(
    backend.server.modules.screening,
    'screenParty',
  );
  const call = await backend.outside.calls.placeCall({ from, to: owner.e164 });
  await waitUntil(() => screenParty.mock.results[0].value);
  screenParty.mockRestore();
  call.hangUp();
  await waitUntil(() => call.getSummary().state === 'ended');
}

async function expectCallToRing(from) {
  const call = await backend.outside.calls.placeCall({ from, to: owner.e164 });
  await waitUntil(() =>
    expect(phone.modules.calls.getCall()).toMatchObject({
      remoteE164: from,
      phase: 'ringing',
    }),
  );
  call.hangUp();
}

const waitForCallers = expectedNumbers =>
  waitUntil(async () => {
    const calls = await phone.modules.calls.listCalls(owner.persona.id);
    expect(calls.map(call => call.remoteE164).sort()).toEqual(expectedNumbers);
  });

async function blockParty(party) {
  await phone.modules.contacts.blockParty(owner.persona.id, party);
  await phone.modules.contacts.flushScreening();
}

async function setSwitches(switches) {
  await phone.modules.contacts.setSwitches(owner.persona.id, switches);
  await phone.modules.contacts.flushScreening();
}

beforeAll(async () => {
  backend = await startTestBackend({
    serviceNames: ['numbers', 'texts', 'mail', 'calls'],
  });
});
afterAll(() => backend.close());

beforeEach(async () => {
  phone = await startTestPhone(backend.serverUrl);
  const { calls } = phone.modules;
  ringingNumbers = new Set();
  calls.onCallChange(() => ringingNumbers.add(calls.getCall()?.remoteE164));
  personaCount += 1;
  owner = await createCorrespondent(phone, {
    localPart: `screened${personaCount}`,
  });
  await phone.modules.contacts.addContact(owner.persona.id, CONTACT);
});
afterEach(async () => {
  await phone.close();
  expect(phone.reportedErrors).toEqual([]);
});

describe('one block on a contact’s number', () => {
  beforeEach(() => blockParty(CONTACT.number));

  test('stops their texts', async () => {
    await deliverText(CONTACT.number, 'Blocked');
    await deliverText(STRANGER_NUMBER, 'Allowed');
    await owner.waitForMessage({ text: 'Allowed' });
    expect(await owner.listTexts()).toEqual(['Allowed']);
  });

  test('stops their calls, with no entry in the history', async () => {
    await placeScreenedCall(CONTACT.number);
    await expectCallToRing(STRANGER_NUMBER);
    await waitForCallers([STRANGER_NUMBER]);
    expect(ringingNumbers).not.toContain(CONTACT.number);
  });

  test('sends their mail to Blocked, with no notification', async () => {
    await deliverMail(CONTACT.email);
    expect(await listMailSenders('blocked')).toEqual([CONTACT.email]);
    expect(await listNotifications()).toEqual([]);
  });
});

test('a blocked domain covers its subdomains and no other domain', async () => {
  await blockParty('@shop.test');
  await deliverMail('offers@eu.news.shop.test');
  await deliverMail('owner@bikeshop.test');
  expect(await listMailSenders('blocked')).toEqual([
    'offers@eu.news.shop.test',
  ]);
  expect(await listMailSenders('inbox')).toEqual(['owner@bikeshop.test']);
});

test.each(['B@nk', '***', '12345678', 'Parcel Service 24'])(
  'the text sender %j can be blocked and unblocked',
  async sender => {
    await deliverText(sender, 'Before');
    const message = await owner.waitForMessage({ text: 'Before' });
    await blockParty(message.sender);
    await deliverText(sender, 'During');
    await phone.modules.contacts.unblockParty(owner.persona.id, message.sender);
    await phone.modules.contacts.flushScreening();
    await deliverText(sender, 'After');
    await owner.waitForMessage({ text: 'After' });
    expect(await owner.listTexts()).toEqual(['Before', 'After']);
  },
);

describe('do not disturb', () => {
  beforeEach(() => setSwitches({ doNotDisturb: true }));

  test('stores texts and mail with no notification', async () => {
    await deliverText(CONTACT.number, 'Silent');
    await deliverMail(CONTACT.email);
    await owner.waitForMessage({ text: 'Silent' });
    expect(await listMailSenders('inbox')).toEqual([CONTACT.email]);
    expect(await listNotifications()).toEqual([]);
  });

  test('logs a call without ringing', async () => {
    await placeScreenedCall(CONTACT.number);
    await waitForCallers([CONTACT.number]);
    expect(ringingNumbers).not.toContain(CONTACT.number);
  });
});

describe('contacts only', () => {
  beforeEach(() => setSwitches({ contactsOnly: true }));

  test.each([
    [STRANGER_NUMBER, 0],
    [CONTACT.number, 1],
    ['MyBank', 1],
  ])('a text from %s gives %d notifications', async (sender, expectedCount) => {
    await deliverText(sender, 'Hello');
    await owner.waitForMessage({ text: 'Hello' });
    expect(await listNotifications()).toHaveLength(expectedCount);
  });

  test('rings for a contact and not for a stranger', async () => {
    await placeScreenedCall(STRANGER_NUMBER);
    await expectCallToRing(CONTACT.number);
    expect(ringingNumbers).not.toContain(STRANGER_NUMBER);
  });
});
