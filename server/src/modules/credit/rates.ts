import {
  getDestinationCountry,
  getUnitCents,
} from '../../../../common/charging';
import type { ChargeKind } from '../../../../common/charging';
import type { Rate } from '../../../../common/wire/credit';
import type { Database } from '../../services/database';

export const listRates = (database: Database): Promise<Rate[]> =>
  database.selectFrom('rates').selectAll().orderBy('country').execute();

/** Throws the reason when `e164` cannot be reached. */
export async function findUnitCents(
  database: Database,
  kind: ChargeKind,
  e164: string,
): Promise<number> {
  const rate = await database
    .selectFrom('rates')
    .selectAll()
    .where('country', '=', getDestinationCountry(e164))
    .executeTakeFirst();
  return getUnitCents(kind, rate);
}

/** Other countries keep their rates. `rates` must not be empty. */
export async function upsertRates(
  database: Database,
  rates: Rate[],
): Promise<void> {
  await database
    .insertInto('rates')
    .values(rates)
    .onConflict(conflict =>
      conflict.column('country').doUpdateSet(({ ref }) => ({
        textCents: ref('excluded.textCents'),
        minuteCents: ref('excluded.minuteCents'),
      })),
    )
    .execute();
}
