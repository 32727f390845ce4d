import { COUNTRIES, parseCarrierAddress } from '../../../../common/dialling';
import type { Country } from '../../../../common/dialling';
import type { Database } from '../../services/database';
import type { CarrierAddress } from '../../services/smpp/messages';
import type { LinesModule, LiveLine } from '../lines';

export interface NumberLine extends LiveLine {
  e164: string;
  country: Country;
  hasSms: boolean;
  hasMms: boolean;
}

type StockedNumber = Pick<NumberLine, 'e164' | 'country' | 'hasSms' | 'hasMms'>;

/** Those of `e164s` that belong to this server, assigned or not. */
export const listStockedNumbers = (
  database: Database,
  e164s: string[],
): Promise<StockedNumber[]> =>
  database
    .selectFrom('numbers')
    .select(['e164', 'country', 'hasSms', 'hasMms'])
    .where('e164', 'in', e164s)
    .execute();

/** A national destination names no country, so each is tried against the stock. */
export async function findDestinationLine(
  database: Database,
  lines: LinesModule,
  { address, type }: CarrierAddress,
): Promise<NumberLine | null> {
  const readings = COUNTRIES.map(country =>
    parseCarrierAddress(address, type, country),
  );
  const numbers = await listStockedNumbers(database, readings);
  // Guessing between two owners could hand one person's text to another.
  if (numbers.length !== 1) {
    return null;
  }
  const line = await lines.findByNumber(numbers[0].e164);
  return line && { ...line, ...numbers[0] };
}
