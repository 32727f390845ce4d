import { AsYouType } from 'libphonenumber-js/max';
import { parseDialledNumber } from '../../../../common/dialling';
import type { Country } from '../../../../common/dialling';
import { findForeignNumber } from '../../../utils/phoneNumbers';

/** The shortest input that gets separators, so that 911 is not shown as an area code. */
const MIN_FORMATTED_LENGTH = 5;

const removeSeparators = (text: string): string =>
  text.normalize('NFKC').replace(/[\s().\p{Pd}\p{Cf}]/gu, '');

export function formatInput(input: string, country: Country): string {
  return input.length >= MIN_FORMATTED_LENGTH && /^\+?\d+$/.test(input)
    ? new AsYouType(country).input(input)
    : input;
}

/** Text that is not a number, or is another country's national one, gets no calling code, so that it is not misdialled. */
export function parsePastedText(text: string, country: Country): string {
  const dialled = parseDialledNumber(text, country);
  return dialled.kind === 'number' && !findForeignNumber(text, country)
    ? dialled.e164
    : removeSeparators(text);
}

/** The input after the user edited its formatted form into `text`. */
export function applyEdit(
  input: string,
  text: string,
  country: Country,
): string {
  const editedInput = removeSeparators(text);
  const lengthChange = text.length - formatInput(input, country).length;
  if (lengthChange > 1) {
    return parsePastedText(text, country);
  }
  const hasDeletedLastSeparator =
    editedInput === input && text === formatInput(input, country).slice(0, -1);
  return hasDeletedLastSeparator ? input.slice(0, -1) : editedInput;
}
