import {
  getCountryCallingCode,
  isSupportedCountry,
} from 'libphonenumber-js/max';
import { foldText } from '../../../common/foldText';
import type { NamedRate } from '../../modules/credit/types';

export interface RateRow extends NamedRate {
  name: string;
  callingCode: string;
}

const ABBREVIATIONS: Record<string, string> = {
  GB: 'UK',
  US: 'USA',
  AE: 'UAE',
};

const toSearchKey = (text: string): string =>
  foldText(text).replace(/[^\p{L}\d]/gu, '');

/** Matches a name in any of the app's languages, an ISO code or a calling code. Sorted by name. */
export function searchRates(
  rates: NamedRate[],
  query: string,
  language: string | undefined,
): RateRow[] {
  const term = toSearchKey(query).replace(/^00/, '');
  const collator = new Intl.Collator(language);
  return rates
    .map(rate => ({
      ...rate,
      name: language === 'fr' ? rate.names.fr : rate.names.en,
      callingCode: isSupportedCountry(rate.country)
        ? getCountryCallingCode(rate.country)
        : '',
    }))
    .filter(
      ({ country, names, callingCode }) =>
        callingCode.startsWith(term) ||
        [country, ABBREVIATIONS[country]].includes(term.toUpperCase()) ||
        Object.values(names).some(name => toSearchKey(name).includes(term)),
    )
    .sort((first, second) => collator.compare(first.name, second.name));
}
