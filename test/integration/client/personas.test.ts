import { DAY_MS, HOUR_MS } from '../../../common/clock';
import { startTestPhone } from '../../support/testPhone';
import { startTestServer } from '../../support/testServer';
import { waitUntil } from '../../support/waitUntil';

let server;
let phone;
const deletionHook = jest.fn();

beforeAll(async () => {
  server = await startTestServer();
  server.modules.personas.onPersonaDeleting(deletionHook);
});
beforeEach(async () => {
  phone = await startTestPhone(server.url);
});
afterEach(() => phone.close());
afterAll(() => server.close());

const waitForRelease = ({ e164 }) =>
  waitUntil(async () =>
    expect(await phone.modules.sessions.lookUpPeer(e164)).toBeNull(),
  );

test('a persona deleted offline loses its number once the phone reconnects', async () => {
  const { id, number } = await phone.createPersona();
  phone.device.network.setOnline(false);
  await phone.modules.personas.deletePersona(id);
  await phone.restart();
  expect(await phone.modules.personas.listPersonas()).toEqual([]);

  phone.device.network.setOnline(true);
  await waitForRelease(number);
});

test('a deletion that fails on the server is retried', async () => {
  const { id, number } = await phone.createPersona();
  deletionHook.mockRejectedValueOnce(new Error('transaction aborted'));

  await phone.modules.personas.deletePersona(id);

  await waitForRelease(number);
});

test('a deletion that fails on reconnecting is retried within that connection', async () => {
  const { id, number } = await phone.createPersona();
  phone.device.network.setOnline(false);
  await phone.modules.personas.deletePersona(id);
  await phone.restart();
  deletionHook.mockRejectedValueOnce(new Error('transaction aborted'));

  phone.device.network.setOnline(true);

  await waitForRelease(number);
});

test('a persona is expiring during its last 24 hours', async () => {
  const { id, status } = await phone.createPersona({
    country: null,
    expiresAt: server.clock.now() + DAY_MS + HOUR_MS,
  });
  expect(status).toBe('active');
  server.clock.advance(2 * HOUR_MS);
  await phone.modules.personas.syncPersonas();
  expect(await phone.modules.personas.getPersona(id)).toMatchObject({
    status: 'expiring',
  });
});

test('a persona and its keys are wiped from the phone after its end date', async () => {
  await phone.createPersona({ expiresAt: server.clock.now() + HOUR_MS });
  server.clock.advance(2 * HOUR_MS);
  await phone.modules.personas.syncPersonas();
  expect(
    await phone.query('select id from personas union select id from lines'),
  ).toEqual([]);
});

test('changing the number erases the keys of the previous line', async () => {
  const { id, number } = await phone.createPersona();
  const [offer] = await phone.modules.numbers.searchNumbers('GB', '020');
  await phone.modules.numbers.assignNumber(id, offer.e164);
  const lineRows = await phone.query('select id from lines');
  expect(lineRows).toHaveLength(1);
  expect(lineRows[0].id).not.toBe(number.lineId);
});

test('a changed address is kept as a former address', async () => {
  const { id, address } = await phone.createPersona({
    country: null,
    localPart: 'first.address',
  });
  await phone.modules.addresses.assignAddress(id, {
    localPart: 'second.address',
    expiresAt: null,
  });
  expect(await phone.modules.personas.getPersona(id)).toMatchObject({
    address: { address: expect.stringMatching(/^second\.address@/) },
    formerAddresses: [{ address: address.address, status: 'deleted' }],
  });
});
