import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { stringifyUri } from 'sip';
import type { Uri } from 'sip';
import {
  COUNTRIES,
  isFullNumber,
  parseCarrierAddress,
} from '../../../../common/dialling';
import type { Country } from '../../../../common/dialling';

/** The country in which a persona with this number reads national formats. */
export function getHomeCountry(e164: string): Country {
  const country = parsePhoneNumberFromString(e164)?.country;
  return COUNTRIES.find(candidate => candidate === country) ?? 'US';
}

/** The E.164 number in a sip:, sips: or tel: URI. Without `country`, bare digits are international. */
export function parseUriNumber(
  uri: string | Uri,
  country?: Country,
): string | null {
  const user =
    /^(?:sips?:(?=.*@)|tel:)([^@;]+)/i.exec(stringifyUri(uri))?.[1] ?? '';
  const party = parseCarrierAddress(
    user.replace(/^%2B/i, '+'),
    country ? 'unknown' : 'international',
    country ?? 'US',
  );
  return isFullNumber(party) ? party : null;
}
