import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import {
  MAX_BACKUP_BATCH_BYTES,
  MAX_BACKUP_BATCH_RECORDS,
} from '../../../../common/wire/recovery';
import type {
  BackupBatch,
  BackupRecord,
} from '../../../../common/wire/recovery';
import type { Database } from '../../services/database';

const decodeId = (id: string): Buffer => Buffer.from(id, 'hex');

const matchAnyId = (ids: string[]): RawBuilder<Buffer> =>
  sql`any(${ids.map(decodeId)})`;

export async function selectUsedBytes(
  database: Database,
  accountId: string,
): Promise<number> {
  const row = await database
    .selectFrom('backups')
    .select('usedBytes')
    .where('accountId', '=', accountId)
    .executeTakeFirst();
  return row?.usedBytes ?? 0;
}

export async function countRecords(
  database: Database,
  accountId: string,
): Promise<number> {
  const { recordCount } = await database
    .selectFrom('backupRecords')
    .select(({ fn }) => fn.countAll<number>().as('recordCount'))
    .where('accountId', '=', accountId)
    .executeTakeFirstOrThrow();
  return recordCount;
}

export async function selectPersonaIds(
  database: Database,
  accountId: string,
): Promise<Set<string>> {
  const rows = await database
    .selectFrom('personas')
    .select('id')
    .where('accountId', '=', accountId)
    .execute();
  return new Set(rows.map(({ id }) => id));
}

/** Returns those of `ids` that the account has no record for. */
export async function filterNewIds(
  database: Database,
  accountId: string,
  ids: string[],
): Promise<string[]> {
  const rows = await database
    .selectFrom('backupRecords')
    .select('id')
    .where('accountId', '=', accountId)
    .where('id', '=', matchAnyId(ids))
    .execute();
  const storedIds = new Set(rows.map(({ id }) => id.toString('hex')));
  return ids.filter(id => !storedIds.has(id));
}

export async function deleteRecords(
  database: Database,
  accountId: string,
  ids: string[],
): Promise<void> {
  await database
    .deleteFrom('backupRecords')
    .where('accountId', '=', accountId)
    .where('id', '=', matchAnyId(ids))
    .execute();
}

export async function upsertRecords(
  database: Database,
  accountId: string,
  records: BackupBatch['records'],
): Promise<void> {
  if (records.length === 0) {
    return;
  }
  await database
    .insertInto('backups')
    .values({ accountId })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  await database
    .insertInto('backupRecords')
    .values(
      records.map(({ id, personaId, ciphertext }) => ({
        accountId,
        id: decodeId(id),
        personaId,
        ciphertext: Buffer.from(ciphertext, 'base64'),
      })),
    )
    .onConflict(conflict =>
      conflict.columns(['accountId', 'id']).doUpdateSet(({ ref }) => ({
        personaId: ref('excluded.personaId'),
        ciphertext: ref('excluded.ciphertext'),
      })),
    )
    .execute();
}

export async function selectPage(
  database: Database,
  accountId: string,
  afterId: string | null,
): Promise<BackupRecord[]> {
  const candidates = database
    .selectFrom('backupRecords')
    .select([
      'id',
      'ciphertext',
      sql<number>`sum(size_bytes) over (order by id rows unbounded preceding)`.as(
        'cumulativeBytes',
      ),
    ])
    .where('accountId', '=', accountId)
    .where('id', '>', decodeId(afterId ?? ''))
    .orderBy('id')
    .limit(MAX_BACKUP_BATCH_RECORDS);
  const rows = await database
    .selectFrom(candidates.as('candidates'))
    .select(['id', 'ciphertext'])
    .where('cumulativeBytes', '<=', MAX_BACKUP_BATCH_BYTES)
    .orderBy('id')
    .execute();
  return rows.map(({ id, ciphertext }) => ({
    id: id.toString('hex'),
    ciphertext: ciphertext.toString('base64'),
  }));
}
