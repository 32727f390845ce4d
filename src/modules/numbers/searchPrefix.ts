import {
  getCountryCallingCode,
  parseIncompletePhoneNumber,
} from 'libphonenumber-js/max';
import type { Country } from '../../../common/dialling';

/** Reduces a typed prefix to leading digits of a national number, without country code or trunk prefix. */
export function parseSearchPrefix(input: string, country: Country): string {
  const callingCode = getCountryCallingCode(country);
  const trunkPrefix = callingCode === '1' ? '1' : '0';
  return parseIncompletePhoneNumber(input.normalize('NFKC'))
    .replace(new RegExp(`^((\\+|00)${callingCode}|\\+)?${trunkPrefix}?`), '')
    .slice(0, 14);
}
