import type { Database } from '../../../server/src/services/database';

/** Invented prices: the country, then the cents for a text and for a minute. */
const SAMPLE_RATES = [
  ['US', 1, 2],
  ['CA', 1, 2],
  ['GB', 5, 4],
  ['FR', 8, 5],
  ['AU', 6, 6],
  ['BE', 11, 9],
  ['BR', 6, 7],
  ['CH', 8, 18],
  ['DE', 10, 6],
  ['ES', 9, 5],
  ['IE', 8, 6],
  ['IN', 7, 4],
  ['IT', 9, 6],
  ['JP', 9, 14],
  ['MX', 7, 4],
  ['NL', 11, 7],
] as const;

/** Adds the sample rates, leaving existing rows unchanged. */
export async function seedRates(database: Database): Promise<void> {
  await database
    .insertInto('rates')
    .values(
      SAMPLE_RATES.map(([country, textCents, minuteCents]) => ({
        country,
        textCents,
        minuteCents,
      })),
    )
    .onConflict(conflict => conflict.doNothing())
    .execute();
}
