import { DAY_MS } from '../../../common/clock';
import { applyEdit } from '../../../src/modules/personas/applyEdit';
import { exchangeGreetings } from '../../support/correspondent';
import { setUpMessagingFixture } from '../../support/messagingFixture';

const fixture = setUpMessagingFixture();

async function editPersona({ phone, persona }, changes) {
  const { id, name, colour, note, expiresAt } = persona;
  const edit = {
    name,
    colour,
    note,
    expiresAt,
    keepsNumber: true,
    address: null,
  };
  await applyEdit(phone.modules, id, { ...edit, ...changes });
  return phone.modules.personas.getPersona(id);
}

test('an edit gives an address to a persona without one', async () => {
  const owner = await fixture.startCorrespondent();

  const { address } = await editPersona(owner, {
    address: { localPart: 'added', expiresAt: null },
  });

  expect(address.address).toMatch(/^added@/);
});

test('an edit of the expiry keeps the existing address', async () => {
  const owner = await fixture.startCorrespondent({ localPart: 'kept' });
  const expiresAt = fixture.server.context.clock.now() + 7 * DAY_MS;

  const { address } = await editPersona(owner, {
    address: { localPart: 'unused', expiresAt },
  });

  expect(address).toEqual({ ...owner.persona.address, expiresAt });
});

test('removing the address keeps the number', async () => {
  const owner = await fixture.startCorrespondent({ localPart: 'removed' });

  expect(await editPersona(owner, { address: null })).toMatchObject({
    address: null,
    number: { e164: owner.e164 },
  });
});

test('a released number leaves the directory', async () => {
  const [owner, other] = await fixture.startPair();

  await editPersona(owner, { keepsNumber: false });

  expect(await other.phone.modules.sessions.lookUpPeer(owner.e164)).toBeNull();
});

test('a released number is quarantined', async () => {
  const [owner, other] = await fixture.startPair();

  await editPersona(owner, { keepsNumber: false });

  await expect(
    other.phone.modules.numbers.assignNumber(other.persona.id, owner.e164),
  ).rejects.toMatchObject({ code: 'NUMBER_TAKEN' });
});

test('releasing the number keeps its messages', async () => {
  const [owner, other] = await fixture.startPair();
  await exchangeGreetings(owner, other);

  await editPersona(owner, { keepsNumber: false });

  expect(await owner.listTexts()).toEqual(['Hello', 'Hi']);
});
