import {
  getDestinationCountry,
  getUnitCents,
} from '../../../../common/charging';
import type { ChargeKind } from '../../../../common/charging';
import type { NamedRate, Rate } from '../../../../common/wire/credit';
import type { Database } from '../../services/database';

const ENGLISH_NAMES = new Intl.DisplayNames('en', { type: 'region' });
const FRENCH_NAMES = new Intl.DisplayNames('fr', { type: 'region' });

export const getCountryNames = (country: string): NamedRate['names'] => ({
  en: ENGLISH_NAMES.of(country) ?? country,
  fr: FRENCH_NAMES.of(country) ?? country,
});

export async function listRates(database: Database): Promise<NamedRate[]> {
  const rates = await database
    .selectFrom('rates')
    .selectAll()
    .orderBy('country')
    .execute();
  return rates.map(rate => ({ ...rate, names: getCountryNames(rate.country) }));
}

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
