import type { Insertable, Selectable } from 'kysely';
import { AppError } from '../../../../common/errors';
import type { Database } from '../../services/database';
import { isUnexpired } from '../../services/database/expiry';
import type { PersonasTable } from './tables';

export interface PersonaKey {
  accountId: string;
  personaId: string;
}

export function selectLivePersonas(
  database: Database,
  accountId: string,
  now: number,
): Promise<Selectable<PersonasTable>[]> {
  return database
    .selectFrom('personas')
    .selectAll()
    .where('accountId', '=', accountId)
    .where(isUnexpired('personas', now))
    .orderBy('sequence')
    .execute();
}

export function selectExpiredPersonas(
  database: Database,
  now: number,
): Promise<PersonaKey[]> {
  return database
    .selectFrom('personas')
    .select(['accountId', 'id as personaId'])
    .where('expiresAt', '<=', new Date(now))
    .execute();
}

/** Resolves to undefined if the account has no such persona. */
export async function lockPersona(
  database: Database,
  { accountId, personaId }: PersonaKey,
  now: number,
): Promise<'live' | 'expired' | undefined> {
  const persona = await database
    .selectFrom('personas')
    .select(isUnexpired('personas', now).as('isLive'))
    .where('id', '=', personaId)
    .where('accountId', '=', accountId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return persona && (persona.isLive ? 'live' : 'expired');
}

export async function insertPersona(
  database: Database,
  persona: Insertable<PersonasTable>,
): Promise<void> {
  await database
    .insertInto('personas')
    .values(persona)
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(
      () => new AppError('INVALID_REQUEST', 'id is already in use'),
    );
}

export async function updatePersonaRow(
  database: Database,
  personaId: string,
  fields: Pick<PersonasTable, 'encryptedDetails' | 'expiresAt'>,
): Promise<void> {
  await database
    .updateTable('personas')
    .set(fields)
    .where('id', '=', personaId)
    .execute();
}

export async function deletePersonaRow(
  database: Database,
  personaId: string,
): Promise<void> {
  await database.deleteFrom('personas').where('id', '=', personaId).execute();
}
