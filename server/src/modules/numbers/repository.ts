import type { Selectable } from 'kysely';
import type { Country } from '../../../../common/dialling';
import { AppError } from '../../../../common/errors';
import { MAX_NUMBER_OFFERS } from '../../../../common/wire/numbers';
import type { NumberOffer } from '../../../../common/wire/numbers';
import type { Database } from '../../services/database';
import type { NumbersTable } from './tables';

export const toNumberOffer = (row: Selectable<NumbersTable>): NumberOffer => ({
  e164: row.e164,
  country: row.country,
  capabilities: { voice: row.hasVoice, sms: row.hasSms, mms: row.hasMms },
});

/** Reads the `sampleKey` index from a random point, wrapping around at its end. */
export async function sampleAvailableNumbers(
  database: Database,
  { country, e164Prefix }: { country: Country; e164Prefix: string },
  now: number,
): Promise<NumberOffer[]> {
  const startKey = Math.random();
  const query = database
    .selectFrom('numbers')
    .selectAll()
    .where('country', '=', country)
    .where('e164', 'like', `${e164Prefix}%`)
    .where('availableAt', '<=', new Date(now))
    .orderBy('sampleKey')
    .limit(MAX_NUMBER_OFFERS);
  const rows = await query.where('sampleKey', '>=', startKey).execute();
  if (rows.length < MAX_NUMBER_OFFERS) {
    rows.push(...(await query.where('sampleKey', '<', startKey).execute()));
  }
  return rows.slice(0, MAX_NUMBER_OFFERS).map(toNumberOffer);
}

export async function reserveNumber(
  database: Database,
  e164: string,
  now: number,
): Promise<void> {
  await database
    .updateTable('numbers')
    .set({ availableAt: null })
    .where('e164', '=', e164)
    .where('availableAt', '<=', new Date(now))
    .returning('e164')
    .executeTakeFirstOrThrow(() => new AppError('NUMBER_TAKEN'));
}

/** Deletes the persona's number line, if any, and returns its number to stock from `availableAt`. */
export async function deleteNumberLine(
  database: Database,
  personaId: string,
  availableAt: number,
): Promise<void> {
  const line = await database
    .deleteFrom('lines')
    .where('personaId', '=', personaId)
    .where('e164', 'is not', null)
    .returning('e164')
    .executeTakeFirst();
  if (line) {
    await database
      .updateTable('numbers')
      .set({ availableAt: new Date(availableAt) })
      .where('e164', '=', line.e164)
      .execute();
  }
}
