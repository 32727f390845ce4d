import { exchangeGreetings } from '../../support/correspondent';
import { setUpMessagingFixture } from '../../support/messagingFixture';

const fixture = setUpMessagingFixture();
const OUTSIDE_NUMBER = '+19075550143';
let owner;
let friend;
let contacts;

const buildInput = (fields = {}) => ({
  name: 'Friend',
  number: friend.e164,
  email: '',
  ...fields,
});
const addFriend = () => contacts.addContact(owner.persona.id, buildInput());
const isFriendAppUser = async () =>
  (await contacts.listContacts(owner.persona.id))[0].isAppUser;
const releaseFriendNumber = () =>
  friend.phone.modules.numbers.releaseNumber(friend.persona.id);

beforeEach(async () => {
  [owner, friend] = await fixture.startPair();
  contacts = owner.phone.modules.contacts;
});

test('saving a contact does not ask the directory', async () => {
  const findByNumber = jest.spyOn(fixture.server.modules.lines, 'findByNumber');

  await addFriend();
  await contacts.flushScreening();

  expect(findByNumber).not.toHaveBeenCalled();
});

test('the look-up before a first message marks the contact', async () => {
  await addFriend();

  await owner.sendText(friend, 'Hello');
  await friend.waitForMessage({ text: 'Hello' });

  expect(await isFriendAppUser()).toBe(true);
});

test('an incoming encrypted message marks the contact', async () => {
  await addFriend();

  await friend.sendText(owner, 'Hello');
  await owner.waitForMessage({ text: 'Hello' });

  expect(await isFriendAppUser()).toBe(true);
});

describe('a contact saved from an encrypted conversation', () => {
  let contact;

  beforeEach(async () => {
    await exchangeGreetings(owner, friend);
    contact = await addFriend();
  });

  test('is marked', () => {
    expect(contact.isAppUser).toBe(true);
  });

  test('loses the mark when its number is edited', async () => {
    await contacts.updateContact(
      contact.id,
      buildInput({ number: OUTSIDE_NUMBER }),
    );

    expect(await isFriendAppUser()).toBe(false);
  });

  test('loses the mark when a message finds the number released', async () => {
    await releaseFriendNumber();

    await owner.sendText(friend, 'Still there?');
    await owner.waitForMessage({ status: 'failed' });

    expect(await isFriendAppUser()).toBe(false);
  });

  test('loses the mark when a call finds the number released', async () => {
    await releaseFriendNumber();

    await Promise.allSettled([
      owner.phone.modules.calls.placeCall(owner.persona.id, friend.e164),
    ]);

    expect(await isFriendAppUser()).toBe(false);
  });
});
