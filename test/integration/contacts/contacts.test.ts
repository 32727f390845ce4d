import { listMailParties } from '../../../common/screening';
import { contactCommands } from '../../../dev/phone/commands/contacts';
import { setUpMessagingFixture } from '../../support/messagingFixture';
import { waitUntil } from '../../support/waitUntil';

const fixture = setUpMessagingFixture();
const LANDLORD = {
  name: 'Landlord',
  number: '(907) 555-0143',
  email: 'Rent@Flats.example',
};
const NUMBER = [{ kind: 'number', value: '+19075550143' }];
let owner;
let personaId;
let contacts;

const screenOnServer = parties =>
  fixture.server.modules.screening.screenParty({ personaId, parties });
const waitForServerBlock = () =>
  waitUntil(async () => expect(await screenOnServer(NUMBER)).toBe('blocked'));

async function flushAndScreen(parties) {
  await contacts.flushScreening();
  return screenOnServer(parties);
}

beforeEach(async () => {
  owner = await fixture.startCorrespondent();
  personaId = owner.persona.id;
  contacts = owner.phone.modules.contacts;
});

describe('contacts', () => {
  test('stores the number and email in canonical form', async () => {
    await contacts.addContact(personaId, LANDLORD);
    expect(await contacts.listContacts(personaId)).toMatchObject([
      { e164: '+19075550143', email: 'rent@flats.example' },
    ]);
  });

  test('rejects the same number in another format', async () => {
    await contacts.addContact(personaId, LANDLORD);
    await expect(
      contacts.addContact(personaId, {
        name: 'Agent',
        number: '+1 907.555.0143',
        email: '',
      }),
    ).rejects.toMatchObject({ code: 'CONTACT_EXISTS' });
  });

  test('shares no contact or block with another persona', async () => {
    const other = await owner.phone.createPersona({ country: null });
    await contacts.addContact(personaId, LANDLORD);
    await contacts.blockParty(personaId, LANDLORD.number);
    expect(await contacts.getDisplayName(other.id, '+19075550143')).toBe(
      '+1 907 555 0143',
    );
    expect(await contacts.listBlockedParties(other.id)).toEqual([]);
  });
});

describe('blocking', () => {
  test('a blocked sender sees "sent" and nothing is queued', async () => {
    const sender = await fixture.startCorrespondent();
    await contactCommands.block(owner.phone.client, {
      persona: personaId,
      party: sender.e164,
    });
    owner.phone.device.network.setOnline(false);
    await sender.sendText(owner, 'Hello');
    await sender.waitForMessage({ text: 'Hello', status: 'sent' });
    expect(await fixture.countQueuedEnvelopes(owner)).toBe(0);
  });

  test('one entry covers a contact’s number, line and mail', async () => {
    await contacts.addContact(personaId, LANDLORD);
    await contacts.blockParty(personaId, LANDLORD.number, 'line-1');
    await contacts.blockParty(personaId, '+19075550143');
    expect(await contacts.listBlockedParties(personaId)).toHaveLength(1);
    expect(await flushAndScreen([{ kind: 'line', value: 'line-1' }])).toBe(
      'blocked',
    );
    expect(await flushAndScreen(listMailParties(LANDLORD.email))).toBe(
      'blocked',
    );
  });

  test('a block extends to an address added later', async () => {
    const { id } = await contacts.addContact(personaId, {
      ...LANDLORD,
      email: '',
    });
    await contacts.blockParty(personaId, LANDLORD.number);
    await contacts.updateContact(id, LANDLORD);
    expect(await flushAndScreen(listMailParties(LANDLORD.email))).toBe(
      'blocked',
    );
  });

  test('a block outlives its contact', async () => {
    const { id } = await contacts.addContact(personaId, LANDLORD);
    await contacts.blockParty(personaId, LANDLORD.email);
    await contacts.deleteContact(id);
    expect(await flushAndScreen(NUMBER)).toBe('blocked');
  });

  test('unblocking a contact’s email unblocks its number', async () => {
    await contacts.addContact(personaId, LANDLORD);
    await contacts.blockParty(personaId, LANDLORD.number);
    await waitForServerBlock();
    await contacts.unblockParty(personaId, LANDLORD.email);
    expect(await flushAndScreen(NUMBER)).toBe('allow');
  });

  test('a block set offline reaches the server after a restart', async () => {
    owner.phone.device.network.setOnline(false);
    await contacts.blockParty(personaId, LANDLORD.number);
    await owner.phone.restart();
    expect(await screenOnServer(NUMBER)).toBe('allow');
    owner.phone.device.network.setOnline(true);
    await waitForServerBlock();
  });

  test('resyncScreening uploads restored rows', async () => {
    await owner.phone.query(
      "insert into blocked_parties values ('restored', ?, 'number', '+19075550143', null)",
      [personaId],
    );
    await contacts.resyncScreening();
    await waitForServerBlock();
  });
});

describe('switches', () => {
  test('contacts-only holds a number until it becomes a contact', async () => {
    await contacts.setSwitches(personaId, { contactsOnly: true });
    expect(await flushAndScreen(NUMBER)).toBe('held');
    await contacts.addContact(personaId, LANDLORD);
    expect(await flushAndScreen(NUMBER)).toBe('allow');
  });

  test('the server forgets contacts when contacts-only is turned off', async () => {
    await contacts.addContact(personaId, LANDLORD);
    for (const contactsOnly of [true, false]) {
      await contacts.setSwitches(personaId, { contactsOnly });
      await contacts.flushScreening();
    }
    const rows = await fixture.server.context.database
      .selectFrom('screeningHashes')
      .selectAll()
      .where('personaId', '=', personaId)
      .execute();
    expect(rows).toEqual([]);
  });

  test('Do not disturb reaches the server', async () => {
    await contacts.setSwitches(personaId, { doNotDisturb: true });
    expect(await flushAndScreen(NUMBER)).toBe('silent');
  });
});
