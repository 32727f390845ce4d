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

/** The user part of a sip:, sips: or tel: URI, without its parameters. */
export function getUriUser(uri: string | Uri): string {
  const user =
    /^(?:sips?:(?=.*@)|tel:)([^@;]+)/i.exec(stringifyUri(uri))?.[1] ?? '';
  return user.replace(/^%2B/i, '+');
}

/** The E.164 number in a user part. National forms are read in `country`. */
export function parseUserNumber(user: string, country: Country): string | null {
  const party = parseCarrierAddress(user, 'unknown', country);
  return isFullNumber(party) ? party : null;
}

export const isPhoneNumber = (user: string): boolean =>
  COUNTRIES.some(country => parseUserNumber(user, country));
