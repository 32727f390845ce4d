import { getCountries } from 'libphonenumber-js/max';
import type { CountryCode } from 'libphonenumber-js/max';
import { foldText } from '../../../../common/foldText';
import { getCountryNames } from '../../modules/credit/rates';
import { RowError } from './readTable';

const ALIASES: Partial<Record<CountryCode, string[]>> = {
  AE: ['UAE'],
  CZ: ['Czech Republic'],
  GB: ['UK', 'Great Britain'],
  HK: ['Hong Kong'],
  TR: ['Turkey'],
  US: ['USA', 'United States of America'],
};

const toLookupKey = (name: string): string =>
  foldText(name)
    .replace('&', 'and')
    .replace(/[^\p{L}\d]/gu, '');

const COUNTRIES_BY_NAME = new Map(
  getCountries().flatMap(country =>
    [
      country,
      ...Object.values(getCountryNames(country)),
      ...(ALIASES[country] ?? []),
    ].map(name => [toLookupKey(name), country] as const),
  ),
);

/** Accepts a two-letter ISO code, or a name in English or French. */
export function parseCountry(text: string): CountryCode {
  if (text === '') {
    throw new RowError('the country is empty');
  }
  const country = COUNTRIES_BY_NAME.get(toLookupKey(text));
  if (!country) {
    throw new RowError(
      `"${text}" is not a country; use a two-letter code such as US`,
    );
  }
  return country;
}
