import { once } from 'node:events';
import { createServer } from 'node:http';
import { AppError } from '../../../common/errors';
import { addCredit, getLatestAccountId } from '../../support/credit';
import { dumpRows } from '../../support/databaseRows';
import {
  exportKey,
  runCommand,
  setUpRecoveryFixture,
  waitForStatus,
} from '../../support/recoveryFixture';
import { waitUntil } from '../../support/waitUntil';

const fixture = setUpRecoveryFixture();
/** Stands for the end of the process. Its code keeps it out of the reported errors. */
const KILL_ERROR = new AppError('NO_CONNECTION', 'process killed');
let owner;
let accountId;
let key;

const getDatabase = () => fixture.server.context.database;

const listPersonaIds = async phone =>
  (await phone.modules.personas.listPersonas()).map(({ id }) => id);

const listAccountRows = async () =>
  (await dumpRows(getDatabase())).filter(row =>
    [accountId, owner.persona.id].some(id => row.includes(id)),
  );

async function replaceKey({ modules: { recovery } }) {
  const newKey = await recovery.generateReplacementKey('Replace');
  await recovery.replaceKey(newKey);
  return newKey;
}

async function expectErased({ device }) {
  expect(await device.databaseFile.exists()).toBe(false);
  expect(device.secrets.items.size).toBe(0);
}

/** Makes `method` fail for calls whose arguments contain `text`. */
function failCalls(target, method, text = '') {
  const original = target[method];
  jest
    .spyOn(target, method)
    .mockImplementation((...parameters) =>
      parameters.join().includes(text)
        ? Promise.reject(KILL_ERROR)
        : original(...parameters),
    );
}

function failStatements({ databaseFile }, text) {
  const { open } = databaseFile;
  jest.spyOn(databaseFile, 'open').mockImplementation(async databaseKey => {
    const connection = await open(databaseKey);
    failCalls(connection, 'execute', text);
    return connection;
  });
}

async function restartAfterKill(phone) {
  await phone.close();
  jest.restoreAllMocks();
  await phone.restart();
}

beforeEach(async () => {
  owner = await fixture.createOwner();
  accountId = await getLatestAccountId(fixture.server);
  await owner.phone.modules.contacts.blockParty(
    owner.persona.id,
    '+12025550199',
  );
  key = await exportKey(owner.phone);
});

test.each(['revealKey', 'generateReplacementKey'])(
  '%s needs an unlock',
  async method => {
    owner.phone.device.biometrics.result = 'failed';
    await expect(
      owner.phone.modules.recovery[method]('Unlock'),
    ).rejects.toMatchObject({ code: 'UNLOCK_FAILED' });
  },
);

describe('restore', () => {
  test('the scriptable phone restores from the exported key', async () => {
    const phone = await fixture.createPhone();
    await runCommand(phone, { do: 'restore', key: key.toLowerCase() });
    expect(await runCommand(phone, { do: 'personas' })).toMatchObject({
      ok: [{ id: owner.persona.id }],
    });
  });

  test.each([
    ['erasing old data', device => failCalls(device.databaseFile, 'delete')],
    [
      'revoking the old phone',
      device => failCalls(device.preferences, 'setItem', 'importBackup'),
    ],
    [
      'storing a page',
      device => failStatements(device, 'insert into "restore_records"'),
    ],
    [
      'ending the download',
      device => failStatements(device, 'restoreRecordCount,1'),
    ],
    ['importing tables', device => failStatements(device, 'insert into calls')],
    [
      'creating triggers',
      device => failStatements(device, 'trigger backup__calls'),
    ],
    [
      'finishing',
      device =>
        failCalls(device.preferences, 'removeItem', 'pending-account-step'),
    ],
  ])('resumes after a kill while %s', async (_step, injectFailure) => {
    const phone = await fixture.createPhone();
    injectFailure(phone.device);
    await expect(phone.client.restoreAccount(key)).rejects.toBe(KILL_ERROR);

    await restartAfterKill(phone);

    await waitForStatus(phone, 'ready');
    expect(
      await phone.modules.contacts.listBlockedParties(owner.persona.id),
    ).toHaveLength(1);
  });

  test('an interrupted restore does not take the account back from a later one', async () => {
    const phone = await fixture.createPhone();
    failCalls(phone.device.preferences, 'setItem', 'importBackup');
    await expect(phone.client.restoreAccount(key)).rejects.toBe(KILL_ERROR);
    await phone.close();
    await fixture.restorePhone(key);

    await restartAfterKill(phone);

    await waitForStatus(phone, 'absent');
  });
});

describe('revocation', () => {
  test('a connected old phone is disconnected and erases itself', async () => {
    await fixture.restorePhone(key);
    await waitForStatus(owner.phone, 'absent');
    await expectErased(owner.phone);
  });

  test('the old phone’s push token is dropped', async () => {
    await getDatabase()
      .insertInto('pushTokens')
      .values({ accountId, encryptedToken: Buffer.from('token') })
      .execute();
    await fixture.restorePhone(key);
    expect(await listAccountRows()).not.toContainEqual(
      expect.stringMatching(/^push_tokens/),
    );
  });

  test.each([
    ['the key was replaced', replaceKey],
    [
      'the account was deleted',
      async phone => {
        await phone.client.deleteAccount();
        await waitUntil(() => expectErased(phone));
      },
    ],
  ])('an offline phone erases itself after %s', async (_label, action) => {
    owner.phone.device.network.setOnline(false);
    await action(await fixture.restorePhone(key));

    owner.phone.device.network.setOnline(true);

    await waitForStatus(owner.phone, 'absent');
    await expectErased(owner.phone);
  });

  test('a revocation that the recovery key did not sign erases nothing', async () => {
    owner.phone.device.network.setOnline(false);
    await (await fixture.restorePhone(key)).close();
    await getDatabase()
      .updateTable('deviceRevocations')
      .set({ signature: Buffer.alloc(64, 1).toString('base64') })
      .execute();
    const verify = jest.spyOn(
      owner.phone.device.sodium,
      'crypto_sign_verify_detached',
    );

    owner.phone.device.network.setOnline(true);
    await waitUntil(() => expect(verify).toHaveReturnedWith(false));
    await owner.phone.restart();

    expect(await listPersonaIds(owner.phone)).toEqual([owner.persona.id]);
  });

  test('a mere refusal erases nothing', async () => {
    await getDatabase()
      .updateTable('accounts')
      .set({ devicePublicKey: Buffer.alloc(32) })
      .where('id', '=', accountId)
      .execute();
    await owner.phone.restart();
    await waitUntil(
      () => owner.phone.modules.account.getConnectionStatus() === 'rejected',
    );
    await expect(
      owner.phone.modules.personas.syncPersonas(),
    ).rejects.toMatchObject({ code: 'UNKNOWN_DEVICE' });
    await owner.phone.restart();

    expect(await listPersonaIds(owner.phone)).toEqual([owner.persona.id]);
  });
});

describe('replacing the key', () => {
  test('the old key works until the new one is confirmed', async () => {
    await owner.phone.modules.recovery.generateReplacementKey('Replace');
    expect(await listPersonaIds(await fixture.restorePhone(key))).toEqual([
      owner.persona.id,
    ]);
  });

  test('shuts out a thief who had restored with the old key', async () => {
    const thief = await fixture.restorePhone(key);
    await replaceKey(await fixture.restorePhone(key));

    await waitForStatus(thief, 'absent');
    await expect(thief.client.restoreAccount(key)).rejects.toMatchObject({
      code: 'UNKNOWN_RECOVERY_KEY',
    });
  });

  test('later records use a new backup key, and the new recovery key opens both', async () => {
    const newKey = await replaceKey(owner.phone);
    await owner.phone.modules.contacts.blockParty(
      owner.persona.id,
      '+12025550198',
    );
    await exportKey(owner.phone);

    const phone = await fixture.restorePhone(newKey);

    const keyIndexes = (await fixture.listRecords(owner)).map(
      ({ ciphertext }) => ciphertext.readUint32BE(1),
    );
    expect(keyIndexes.sort()).toEqual([0, 1]);
    expect(
      await phone.modules.contacts.listBlockedParties(owner.persona.id),
    ).toHaveLength(2);
  });

  test('finishes after a kill that follows the server’s commit', async () => {
    const { device, modules } = owner.phone;
    const newKey = await modules.recovery.generateReplacementKey('Replace');
    const { setItem } = device.secrets;
    jest
      .spyOn(device.secrets, 'setItem')
      .mockImplementationOnce(setItem)
      .mockRejectedValue(KILL_ERROR);
    await expect(modules.recovery.replaceKey(newKey)).rejects.toBe(KILL_ERROR);

    await restartAfterKill(owner.phone);

    expect(await exportKey(owner.phone)).toBe(newKey);
  });
});

describe('Delete everything', () => {
  test('erases the phone offline, and the server after a restart and a reconnection', async () => {
    const { device } = owner.phone;
    await addCredit(fixture.server, accountId, 500);
    device.network.setOnline(false);

    await owner.phone.client.deleteAccount();
    expect(await device.databaseFile.exists()).toBe(false);
    await owner.phone.restart();
    device.network.setOnline(true);

    await waitUntil(() => expectErased(owner.phone));
    expect(await listAccountRows()).toEqual([]);
  });

  test('releases the number', async () => {
    const { number } = await owner.phone.createPersona();
    await owner.phone.client.deleteAccount();
    await waitUntil(() => expectErased(owner.phone));
    const { availableAt } = await getDatabase()
      .selectFrom('numbers')
      .select('availableAt')
      .where('e164', '=', number.e164)
      .executeTakeFirst();
    expect(availableAt.getTime()).toBeGreaterThan(Date.now());
  });

  test.each([
    ['queuing the request', device => failCalls(device.secrets, 'setItem')],
    [
      'deleting the database',
      device => failCalls(device.databaseFile, 'delete'),
    ],
  ])('finishes after a kill while %s', async (_step, injectFailure) => {
    injectFailure(owner.phone.device);
    await owner.phone.client.deleteAccount();
    expect(owner.phone.reportedErrors.splice(0)).toEqual([KILL_ERROR]);

    await restartAfterKill(owner.phone);

    await waitUntil(() => expectErased(owner.phone));
    expect(await listAccountRows()).toEqual([]);
  });

  test('from a phone that has since been revoked leaves the account alone', async () => {
    owner.phone.device.network.setOnline(false);
    await owner.phone.client.deleteAccount();
    await fixture.restorePhone(key);

    owner.phone.device.network.setOnline(true);

    await waitUntil(() => expectErased(owner.phone));
    expect(await listAccountRows()).toContainEqual(
      expect.stringMatching(/^personas/),
    );
  });
});

describe('another server', () => {
  const onWebsiteConnection = jest.fn();
  const website = createServer((_request, response) =>
    response.setHeader('connection', 'close').end('<html>'),
  );
  const getWebsiteUrl = () => `http://127.0.0.1:${website.address().port}`;

  beforeAll(() =>
    once(
      website.on('connection', onWebsiteConnection).listen(0, '127.0.0.1'),
      'listening',
    ),
  );
  beforeEach(() => onWebsiteConnection.mockClear());
  afterAll(() => once(website.close(), 'close'));

  test('is refused unless a Selvary server answers', async () => {
    const { client } = await fixture.createPhone();
    await expect(client.chooseServer(getWebsiteUrl())).rejects.toMatchObject({
      code: 'SERVER_NOT_FOUND',
    });
    expect(client.config.serverUrl).toBe(fixture.server.url);
  });

  test.each([
    ['Start', client => client.createAccount()],
    ['Restore', client => client.restoreAccount(key)],
  ])(
    'is used by %s and after a restart, with no contact to the default',
    async (_label, openAccount) => {
      const phone = await fixture.createPhone(getWebsiteUrl());
      await phone.client.chooseServer(fixture.server.url);
      await openAccount(phone.client);

      await phone.restart();

      await phone.waitUntilConnected();
      expect(onWebsiteConnection).not.toHaveBeenCalled();
    },
  );
});
