import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  readPhoneStorage,
  readPhoneTables,
  readServerStores,
  searchSnapshot,
} from './snapshots';
import type { Snapshot } from './snapshots';

/** Their row counts follow background work or an index's layout. They are still searched. */
const UNCOUNTED_STORE =
  /\.(_private_tasks|_private_known_crontabs|sqlite_sequence|(one_time_)?prekeys|\w+_search_(data|idx))$/;

const PRIVACY_PAGE = readFileSync(
  join(__dirname, '../../../docs/privacy.md'),
  'utf8',
);

/** The stores that docs/privacy.md names for each of `deletions`, as `side.store`. */
export function listDocumentedTombstones(deletions: string[]): string[] {
  return PRIVACY_PAGE.split('\n')
    .map(line => line.split('|').map(cell => cell.trim()))
    .filter(([, deletion]) => deletions.includes(deletion))
    .flatMap(([, , side, stores]) =>
      stores.match(/\w+/g).map(store => `${side.toLowerCase()}.${store}`),
    );
}

/** Every store of the server and of `phones`, as `side.store`. */
export async function walkStores(backend, phones): Promise<Snapshot> {
  await backend.server.context.jobs.runNow('collectBlobs');
  const snapshot = {};
  function addStores(side, stores) {
    for (const [name, items] of Object.entries(stores)) {
      (snapshot[`${side}.${name}`] ??= []).push(...items);
    }
  }
  addStores('server', await readServerStores(backend));
  for (const phone of phones) {
    const { databaseFile, notifier, secrets } = phone.device;
    addStores('phone', {
      ...((await databaseFile.exists()) && (await readPhoneTables(phone))),
      ...(await readPhoneStorage(phone)),
      keychain: [...secrets.items.values()],
      notifications: Object.values(notifier.tray.getState())
        .flat()
        .map(item => JSON.stringify(item)),
    });
  }
  return snapshot;
}

export const listStoresWith = (snapshot: Snapshot, texts: string[]): string[] =>
  Object.keys(searchSnapshot(snapshot, texts));

/** Catches what a search cannot: ciphertext and hashes. */
export const listGrownStores = (before: Snapshot, after: Snapshot): string[] =>
  Object.keys(after).filter(
    name =>
      !UNCOUNTED_STORE.test(name) &&
      after[name].length > (before[name]?.length ?? 0),
  );
