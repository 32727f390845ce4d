import { HOUR_MS, MINUTE_MS } from '../../../common/clock';
import { createTestPhone } from '../../support/testPhone';
import { startTestServer } from '../../support/testServer';

let server;
let phone;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  phone = await createTestPhone(server.url);
});
afterEach(() => phone.close());
afterAll(() => server.close());

const listPersonaNames = async () =>
  (await phone.modules.personas.listPersonas()).map(persona => persona.name);

describe('with a stored account', () => {
  beforeEach(async () => {
    await phone.client.createAccount();
    await phone.createPersona({ name: 'Dating', country: null });
  });

  test('one empty keychain read is retried', async () => {
    jest.spyOn(phone.device.secrets, 'getItem').mockResolvedValueOnce(null);
    await phone.restart();
    expect(await listPersonaNames()).toEqual(['Dating']);
  });

  test('an empty keychain overwrites nothing and makes no new account', async () => {
    const getItem = jest
      .spyOn(phone.device.secrets, 'getItem')
      .mockResolvedValue(null);
    await phone.restart();
    expect(phone.client.getStatus()).toBe('keysUnavailable');
    await expect(phone.client.createAccount()).rejects.toMatchObject({
      code: 'INVALID_REQUEST',
    });

    getItem.mockRestore();
    await phone.client.load();
    expect(await listPersonaNames()).toEqual(['Dating']);
  });

  test('a database from a newer version is refused', async () => {
    await phone.query('pragma user_version = 9999');
    await phone.restart();
    expect(phone.client.getStatus()).toBe('updateRequired');
  });

  test('eraseLocalData removes the keys and the database', async () => {
    await phone.client.eraseLocalData();
    expect(phone.device.secrets.items.size).toBe(0);
    expect(await phone.device.databaseFile.exists()).toBe(false);
  });
});

test.each([
  ['5 minutes slow', -5 * MINUTE_MS],
  ['an hour fast', HOUR_MS],
])(
  'requests are accepted from a phone whose clock is %s',
  async (_label, offsetMs) => {
    phone.device.clock.offsetMs = offsetMs;
    await phone.client.createAccount();
    await phone.createPersona({ name: 'Selling', country: null });
    expect(await listPersonaNames()).toEqual(['Selling']);
  },
);

test('a fast clock does not wipe a persona before its end date', async () => {
  await phone.client.createAccount();
  await phone.createPersona({
    name: 'Holiday',
    country: null,
    expiresAt: Date.now() + HOUR_MS,
  });
  phone.device.clock.offsetMs = 2 * HOUR_MS;
  await phone.restart();
  await phone.modules.personas.syncPersonas();
  expect(await listPersonaNames()).toEqual(['Holiday']);
});
