import { sql } from 'kysely';
import type { Country } from '../../common/dialling';
import type { Database } from '../../server/src/services/database';

const buildNanpPrefix = (areaCode: number): string => `+1${areaCode}55501`;

/** Ranges that regulators reserve for fiction. Each prefix lacks its last two digits. */
const PREFIXES_BY_COUNTRY: Record<Country, string[]> = {
  US: [202, 212, 213, 312, 415, 617].map(buildNanpPrefix),
  CA: [403, 416, 514, 604, 613].map(buildNanpPrefix),
  GB: ['207946', '113496', '121496', '131496', '161496'].map(
    range => `+44${range}00`,
  ),
  FR: ['19900', '26191', '35301', '46571', '53649'].map(
    range => `+33${range}00`,
  ),
};

/** Adds 100 numbers for each prefix, leaving existing rows unchanged. */
export async function stockFictionalNumbers(database: Database): Promise<void> {
  for (const [country, prefixes] of Object.entries(PREFIXES_BY_COUNTRY)) {
    const hasMms = country === 'US' || country === 'CA';
    await sql`
      insert into numbers (e164, country, has_voice, has_sms, has_mms)
      select prefix || lpad(suffix::text, 2, '0'), ${country}, true, true, ${hasMms}
      from unnest(${prefixes}::text[]) as prefix, generate_series(0, 99) as suffix
      on conflict do nothing
    `.execute(database);
  }
}
