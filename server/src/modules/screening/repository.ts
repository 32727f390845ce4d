import { sql } from 'kysely';
import type { Insertable, Selectable } from 'kysely';
import type { ScreeningListChange } from '../../../../common/wire/screening';
import type { Database } from '../../services/database';
import type {
  ScreeningHashesTable,
  ScreeningList,
  ScreeningSettingsTable,
} from './tables';

export function selectSettings(
  database: Database,
  personaIds: string[],
): Promise<Selectable<ScreeningSettingsTable>[]> {
  return database
    .selectFrom('screeningSettings')
    .selectAll()
    .where('personaId', '=', sql<string>`any(${personaIds})`)
    .execute();
}

/** An undefined switch keeps its stored value. */
export async function upsertSettings(
  database: Database,
  settings: Insertable<ScreeningSettingsTable>,
): Promise<void> {
  await database
    .insertInto('screeningSettings')
    .values(settings)
    .onConflict(conflict => conflict.column('personaId').doUpdateSet(settings))
    .execute();
}

export async function selectMatchingHashes(
  database: Database,
  candidates: Omit<ScreeningHashesTable, 'list'>[],
): Promise<ScreeningHashesTable[]> {
  if (candidates.length === 0) {
    return [];
  }
  const { rows } = await sql<ScreeningHashesTable>`
    select * from screening_hashes where (persona_id, hash) in (
      select * from unnest(
        ${candidates.map(candidate => candidate.personaId)}::uuid[],
        ${candidates.map(candidate => candidate.hash)}::text[]
      )
    )
  `.execute(database);
  return rows;
}

/** Returns the size of the list afterwards. */
export async function applyListChange(
  database: Database,
  filter: { personaId: string; list: ScreeningList },
  { replaceExisting = false, remove = [], add = [] }: ScreeningListChange,
): Promise<number> {
  await database
    .deleteFrom('screeningHashes')
    .where(where => where.and(filter))
    .$if(!replaceExisting, query =>
      query.where('hash', '=', sql<string>`any(${remove})`),
    )
    .execute();
  await sql`
    insert into screening_hashes (persona_id, list, hash)
    select ${filter.personaId}, ${filter.list}, unnest(${add}::text[])
    on conflict do nothing
  `.execute(database);
  const { hashCount } = await database
    .selectFrom('screeningHashes')
    .select(({ fn }) => fn.countAll<number>().as('hashCount'))
    .where(where => where.and(filter))
    .executeTakeFirstOrThrow();
  return hashCount;
}
