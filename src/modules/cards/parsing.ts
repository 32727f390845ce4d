import { z } from 'zod';
import { AppError } from '../../../common/errors';
import type { ErrorCode } from '../../../common/errors';
import { normaliseText } from '../contacts/parsing';
import type { CardDetails } from './types';

const MIN_CARD_DIGITS = 13;
const MAX_CARD_DIGITS = 19;
const COMMON_CARD_DIGITS = 16;
const MAX_LABEL_LENGTH = 40;
const MAX_TOKEN_LENGTH = 200;
/** Banking apps copy the digits with their mask, as in `•••• 4242`. */
const MASKED_LAST4 = /^[•·*x. -]*\d{4}$/i;

function hasLuhnChecksum(digits: string): boolean {
  const sum = [...digits].reverse().reduce((total, digit, index) => {
    const value = Number(digit) * (index % 2 === 0 ? 1 : 2);
    return total + (value > 9 ? value - 9 : value);
  }, 0);
  return sum % 10 === 0;
}

const hasCardLength = (digits: string): boolean =>
  digits.length >= MIN_CARD_DIGITS && digits.length <= MAX_CARD_DIGITS;

/** An expiry date or a security code may follow the number, with or without a separator. */
function startsWithCardNumber(digitGroups: string[]): boolean {
  const groups = digitGroups.slice(0, MAX_CARD_DIGITS);
  const candidates = [
    groups.join('').slice(0, COMMON_CARD_DIGITS),
    ...groups.map((_, index) => groups.slice(0, index + 1).join('')),
  ];
  return candidates.some(
    digits => hasCardLength(digits) && hasLuhnChecksum(digits),
  );
}

function containsCardNumber(text: string): boolean {
  // Many processors use UUIDs as tokens, and some pass the checksum by chance.
  if (z.regexes.guid.test(text)) {
    return false;
  }
  // A number on its own needs no checksum: one with a typo is as sensitive.
  if (!/\p{L}/u.test(text) && hasCardLength(text.replace(/\D/g, ''))) {
    return true;
  }
  return text.split(/\p{L}+/u).some(segment => {
    const groups = segment.match(/\d+/g) ?? [];
    return groups.some((_, index) => startsWithCardNumber(groups.slice(index)));
  });
}

function parseField(
  input: string,
  isValid: (text: string) => boolean,
  errorCode: ErrorCode,
): string {
  const text = normaliseText(input).replace(/\s+/g, ' ');
  if (containsCardNumber(text.slice(0, MAX_TOKEN_LENGTH))) {
    throw new AppError('CARD_NUMBER_REFUSED');
  }
  if (!text || !isValid(text)) {
    throw new AppError(errorCode);
  }
  return text;
}

export const parseCardLabel = (input: string): string =>
  parseField(
    input,
    text => [...text].length <= MAX_LABEL_LENGTH,
    'CARD_LABEL_INVALID',
  );

export const parseLast4 = (input: string): string =>
  parseField(
    input,
    text => MASKED_LAST4.test(text),
    'CARD_LAST4_INVALID',
  ).slice(-4);

export const parseTokenRef = (input: string): string =>
  parseField(
    input,
    text => text.length <= MAX_TOKEN_LENGTH,
    'CARD_TOKEN_INVALID',
  );

export function parseCardDetails(input: CardDetails): CardDetails {
  return {
    label: parseCardLabel(input.label),
    last4: parseLast4(input.last4),
    tokenRef: parseTokenRef(input.tokenRef),
  };
}
