import { sql } from 'kysely';
import { createMemoryDatabaseFile } from '../../../dev/phone/device/memoryStorage';
import { listForeignKeys } from '../../../src/modules/recovery/backup/introspection';
import {
  BACKUP_TABLES,
  EXCLUDED_TABLES,
} from '../../../src/modules/recovery/backup/tableList';
import { openDatabase } from '../../../src/services/database/openDatabase';

const backedUpNames = BACKUP_TABLES.map(({ name }) => name);
let database;

const selectNames = async query =>
  (await query.execute(database)).rows.map(({ name }) => name);

beforeAll(async () => {
  database = await openDatabase(createMemoryDatabaseFile(), new Uint8Array(32));
});
afterAll(() => database.destroy());

test('tableList.ts lists every local table once, as backed up or as excluded', async () => {
  const tableNames = await selectNames(sql`
    select name from pragma_table_list where type in ('table', 'virtual') and name not like 'sqlite%'
  `);
  expect(
    [...backedUpNames, ...Object.values(EXCLUDED_TABLES).flat()].sort(),
  ).toEqual(tableNames.sort());
});

describe.each(backedUpNames)('%s', name => {
  test('is restored after the tables that it references', async () => {
    const earlierNames = [
      'personas',
      'lines',
      ...backedUpNames.slice(0, backedUpNames.indexOf(name)),
    ];
    const parentNames = (await listForeignKeys(database, name)).map(
      ({ parentTable }) => parentTable,
    );
    expect(earlierNames).toEqual(expect.arrayContaining(parentNames));
  });

  test('has no blob column, which JSON cannot hold', async () => {
    expect(
      await selectNames(
        sql`select name from pragma_table_info(${name}) where lower(type) = 'blob'`,
      ),
    ).toEqual([]);
  });
});
