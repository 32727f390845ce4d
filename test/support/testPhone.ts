import { assignAnyNumber } from '../../dev/phone/assignAnyNumber';
import { createNodeDevice } from '../../dev/phone/device';
import { createMemoryDatabaseFile } from '../../dev/phone/device/memoryStorage';
import { createClient } from '../../src/app/createClient';
import { openDatabase } from '../../src/services/database/openDatabase';
import { createKeyStore } from '../../src/services/keys/keyStore';
import { waitUntil } from './waitUntil';

let migratedBytes;

/** Copying a migrated database is faster than migrating one for each phone. */
async function exportMigratedDatabase() {
  const file = createMemoryDatabaseFile();
  const database = await openDatabase(file, new Uint8Array(32));
  await database.destroy();
  return file.exportBytes();
}

/** The real client on an in-memory device, with no account yet. */
export async function createTestPhone(serverUrl, deviceOverrides = {}) {
  migratedBytes ??= await exportMigratedDatabase();
  const reportedErrors = [];
  const device = {
    ...(await createNodeDevice(error => reportedErrors.push(error))),
    databaseFile: createMemoryDatabaseFile(migratedBytes),
    ...deviceOverrides,
  };
  let client = createClient({ serverUrl }, device);
  await client.load();

  return {
    device,
    reportedErrors,
    get client() {
      return client;
    },
    get modules() {
      return client.modules;
    },
    waitUntilConnected: () =>
      waitUntil(
        () => client.modules.account.getConnectionStatus() === 'connected',
      ),
    /** Pass `country: null` for a persona without a number. */
    async createPersona({
      name = 'Selling',
      country = 'US',
      localPart = null,
      expiresAt = null,
    } = {}) {
      const { addresses, numbers, personas } = client.modules;
      const { id } = await personas.createPersona({
        name,
        colour: '#2563D9',
        note: '',
        expiresAt,
      });
      if (country) {
        await assignAnyNumber(numbers, id, country);
      }
      if (localPart) {
        await addresses.assignAddress(id, { localPart, expiresAt: null });
      }
      return personas.getPersona(id);
    },
    /** Runs SQL on the phone's database and returns its rows. */
    async query(sql, parameters = []) {
      const keyStore = createKeyStore(device.secrets);
      await keyStore.load();
      const connection = await device.databaseFile.open(
        keyStore.getKeys().databaseKey,
      );
      return (await connection.execute(sql, parameters)).rows;
    },
    /** Ends the app and starts it again on the same stored data. */
    async restart() {
      await client.close();
      client = createClient({ serverUrl }, device);
      await client.load();
    },
    close: () => client.close(),
  };
}

/** A test phone that has an account and is connected. */
export async function startTestPhone(serverUrl, deviceOverrides = {}) {
  const phone = await createTestPhone(serverUrl, deviceOverrides);
  await phone.client.createAccount();
  await phone.waitUntilConnected();
  return phone;
}

/** Closes `phones`, and fails the current test if one of them reported an error. */
export async function closePhones(phones) {
  await Promise.all(phones.map(phone => phone.close()));
  expect(phones.flatMap(phone => phone.reportedErrors)).toEqual([]);
}
