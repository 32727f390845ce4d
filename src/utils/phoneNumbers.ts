import {
  parseIncompletePhoneNumber,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/max';
import { COUNTRIES, formatNumber } from '../../common/dialling';
import type { Country } from '../../common/dialling';

const NO_BREAK_SPACE = '\u00A0';

/** For a number inside a sentence, which must not wrap between its digits. */
export function formatInlineNumber(e164: string): string {
  return formatNumber(e164).replace(/ /g, NO_BREAK_SPACE);
}

/** The E.164 form of `input` if it is not valid in `ownCountry`, but is a national number of another of `COUNTRIES`. */
export function findForeignNumber(
  input: string,
  ownCountry: Country,
): string | null {
  if (parsePhoneNumberFromString(input, ownCountry)?.isValid()) {
    return null;
  }
  const digits = parseIncompletePhoneNumber(input);
  const match = COUNTRIES.map(country =>
    parsePhoneNumberFromString(input, country),
  ).find(
    number =>
      number?.isValid() &&
      parseIncompletePhoneNumber(number.formatNational()) === digits,
  );
  return match?.number ?? null;
}
