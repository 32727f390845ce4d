import { sql } from 'kysely';
import type { Insertable } from 'kysely';
import { AppError } from '../../../../common/errors';
import type { PublicLine } from '../../../../common/wire/lines';
import type { Database, Transaction } from '../../services/database';
import { isUnexpired } from '../../services/database/expiry';
import type { LinesTable } from './tables';

export interface LiveLine extends PublicLine {
  accountId: string;
  personaId: string;
  /** The persona's; see `PersonasTable`. */
  routingRevision: number;
  e164: string | null;
  address: string | null;
  isSuspended: boolean;
}

export type LineColumn =
  | 'lines.id'
  | 'lines.e164'
  | 'lines.address'
  | 'lines.personaId'
  | 'personas.accountId';

/** The only definition of "live": not stopped, and neither the line nor its persona has expired. */
export function selectLiveLines(
  database: Database,
  column: LineColumn,
  values: string[],
  now: number,
): Promise<LiveLine[]> {
  return database
    .selectFrom('lines')
    .innerJoin('personas', 'personas.id', 'lines.personaId')
    .select([
      'lines.id',
      'personas.accountId',
      'lines.personaId',
      'personas.routingRevision',
      'lines.e164',
      'lines.address',
      'lines.isSuspended',
      'lines.identityPublicKey',
      'lines.inboxPublicKey',
      'lines.inboxKeySignature',
    ])
    .where(column, '=', sql<string>`any(${values})`)
    .where('lines.isStopped', '=', false)
    .where(isUnexpired('lines', now))
    .where(isUnexpired('personas', now))
    .execute();
}

export async function lockLine(
  transaction: Transaction,
  lineId: string,
): Promise<boolean> {
  const line = await transaction
    .selectFrom('lines')
    .select('id')
    .where('id', '=', lineId)
    .forKeyShare()
    .executeTakeFirst();
  return line !== undefined;
}

/** Whether the persona's account has a suspension, of any persona's line. */
export async function isAccountRestricted(
  database: Database,
  personaId: string,
): Promise<boolean> {
  const suspension = await database
    .selectFrom('suspensions')
    .innerJoin('personas', 'personas.accountId', 'suspensions.accountId')
    .select('lineName')
    .where('personas.id', '=', personaId)
    .executeTakeFirst();
  return suspension !== undefined;
}

export async function insertLine(
  database: Database,
  line: Insertable<LinesTable>,
): Promise<void> {
  await database
    .insertInto('lines')
    .values(line)
    .onConflict(conflict => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(
      () => new AppError('INVALID_REQUEST', 'line.id is already in use'),
    );
}
