import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { dumpRows } from '../databaseRows';
import { findPlaintexts } from '../findPlaintexts';

/** The rows, files or entries of each store, by the store's name. Bytes are read as Latin-1. */
export type Snapshot = Record<string, string[]>;

const toLatin1 = value =>
  ArrayBuffer.isView(value)
    ? Buffer.from(value).toString('latin1')
    : String(value);

function readBlobFiles(directory) {
  const entries = existsSync(directory)
    ? readdirSync(directory, { recursive: true, withFileTypes: true })
    : [];
  return entries
    .filter(entry => entry.isFile())
    .map(
      ({ parentPath, name }) =>
        name + readFileSync(join(parentPath, name), 'latin1'),
    );
}

/** Every table in PostgreSQL's catalogue, the job queue's included, and every blob. */
export async function readServerStores({ server }): Promise<Snapshot> {
  const { config, database } = server.context;
  const snapshot = { blob_files: readBlobFiles(config.BLOB_DIRECTORY) };
  for (const row of await dumpRows(database)) {
    (snapshot[row.slice(0, row.indexOf(':'))] ??= []).push(row);
  }
  return snapshot;
}

/** What the server hands to its operator's tools and to the push network. */
export async function readServerOutputs({
  logLines,
  outside,
}): Promise<Snapshot> {
  const { metricsUrl } = JSON.parse(
    logLines.find(line => line.includes('metricsUrl')),
  );
  return {
    log: [...logLines],
    metrics: [await (await fetch(`${metricsUrl}/metrics`)).text()],
    push_payloads: outside.push.sentWakeUps.map(push => JSON.stringify(push)),
  };
}

async function readPhoneFiles(files, directory) {
  const contents = [];
  for (const name of await files.listNames(directory)) {
    const path = `${directory}/${name}`;
    const size = await files.getSize(path);
    contents.push(
      ...(size === null
        ? await readPhoneFiles(files, path)
        : [path + toLatin1(await files.readRange(path, 0, size))]),
    );
  }
  return contents;
}

/** What the phone holds outside its database and keychain. */
export async function readPhoneStorage({ device }): Promise<Snapshot> {
  const { files, preferences } = device;
  return {
    async_storage: [...preferences.items].map(entry => entry.join(' ')),
    stored_files: await readPhoneFiles(files, files.storeDirectory),
    plaintext_files: await readPhoneFiles(files, files.plaintextDirectory),
  };
}

/** Every table in SQLite's catalogue, decrypted. A search index is read through its shadow tables. */
export async function readPhoneTables(phone): Promise<Snapshot> {
  const snapshot = {};
  for (const { name } of await phone.query(
    "select name from sqlite_schema where type = 'table' and rootpage > 0",
  )) {
    const rows = await phone.query(`select * from ${name}`);
    snapshot[name] = rows.map(row =>
      Object.values(row).map(toLatin1).join(' '),
    );
  }
  return snapshot;
}

/** The `texts` that each store holds in any encoding. Stores with none are left out. */
export function searchSnapshot(snapshot: Snapshot, texts: string[]) {
  return Object.fromEntries(
    Object.entries(snapshot)
      .map(([name, items]) => [
        name,
        findPlaintexts(Buffer.from(items.join('\n'), 'latin1'), texts),
      ])
      .filter(([, foundTexts]) => foundTexts.length > 0),
  );
}
