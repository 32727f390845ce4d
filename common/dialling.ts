import {
  getCountryCallingCode,
  parseIncompletePhoneNumber,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/max';
import type { PhoneNumber } from 'libphonenumber-js/max';
import { AppError } from './errors';

export const COUNTRIES = ['US', 'CA', 'GB', 'FR'] as const;

export type Country = (typeof COUNTRIES)[number];

export type DialledNumber =
  | { kind: 'number'; e164: string }
  | { kind: 'emergency' | 'short-code' | 'invalid' };

const UNIVERSAL_EMERGENCY_NUMBER = /^(112|999|\d11)$/;

/** Emergency services and crisis lines beyond the universal ones. */
const NATIONAL_EMERGENCY_NUMBERS: Record<Country, string[]> = {
  US: ['988'],
  CA: ['988'],
  GB: ['101', '18000'],
  FR: ['15', '17', '18', '114', '115', '119', '191', '196', '197', '3114'],
};

const ERROR_CODE_BY_KIND = {
  emergency: 'EMERGENCY_NUMBER',
  'short-code': 'SHORT_CODE',
  invalid: 'INVALID_NUMBER',
} as const;

/** Each has a calling code of its own, but is dialled from France like a national number. */
const FRENCH_OVERSEAS_REGIONS = ['RE', 'GP', 'MQ', 'GF'] as const;

/** libphonenumber would drop it as an extension. */
const SECOND_NUMBER = /;[\d\s()+.-]{7}/;

/** Folds full-width forms and drops the direction marks that contact apps add on copy. */
const normaliseInput = (input: string): string =>
  input
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();

const isNationalEmergencyNumber = (digits: string, country: Country): boolean =>
  UNIVERSAL_EMERGENCY_NUMBER.test(digits) ||
  NATIONAL_EMERGENCY_NUMBERS[country].includes(digits);

function isEmergencyNumber(digits: string, personaCountry: Country): boolean {
  const isAfterPrefix = (prefix: string, country: Country): boolean =>
    digits.startsWith(prefix) &&
    isNationalEmergencyNumber(digits.slice(prefix.length), country);

  return (
    isNationalEmergencyNumber(digits, personaCountry) ||
    (getCountryCallingCode(personaCountry) === '1' &&
      isAfterPrefix('1', personaCountry)) ||
    COUNTRIES.some(country =>
      isAfterPrefix(`+${getCountryCallingCode(country)}`, country),
    )
  );
}

function parseNumberInCountry(
  text: string,
  country: Country,
): PhoneNumber | undefined {
  // A North American persona's owner may live where `00`, not `011`, is the international prefix.
  const number = parsePhoneNumberFromString(text.replace(/^00/, '+'), country);
  if (country !== 'FR' || number?.isValid()) {
    return number;
  }
  const overseasNumber = FRENCH_OVERSEAS_REGIONS.map(region =>
    parsePhoneNumberFromString(text, region),
  ).find(reading => reading?.isValid());
  return overseasNumber ?? number;
}

/** Reads a typed or pasted number. National formats are read in the persona's `country`. */
export function parseDialledNumber(
  input: string,
  country: Country,
): DialledNumber {
  const text = normaliseInput(input);
  const subscriberPart = text.replace(/^tel:/i, '').replace(/;.*/, '');
  if (/[a-z@]/i.test(subscriberPart) || SECOND_NUMBER.test(text)) {
    return { kind: 'invalid' };
  }
  const digits = parseIncompletePhoneNumber(subscriberPart);
  if (isEmergencyNumber(digits, country)) {
    return { kind: 'emergency' };
  }
  if (/^[1-9]\d{2,5}$/.test(digits)) {
    return { kind: 'short-code' };
  }
  const number = parseNumberInCountry(text, country);
  return number?.isPossible()
    ? { kind: 'number', e164: number.number }
    : { kind: 'invalid' };
}

/** Like `parseDialledNumber`, but throws the matching `AppError` unless `input` is a full number. */
export function requireDialledNumber(input: string, country: Country): string {
  const dialled = parseDialledNumber(input, country);
  if (dialled.kind !== 'number') {
    throw new AppError(ERROR_CODE_BY_KIND[dialled.kind]);
  }
  return dialled.e164;
}

/** International format for display. Short codes and sender names are returned unchanged. */
export function formatNumber(party: string): string {
  return parsePhoneNumberFromString(party)?.formatInternational() ?? party;
}

/** Whether `query` is part of the number, ignoring its separators and leading zeros. */
export function matchesNumberQuery(e164: string, query: string): boolean {
  const digits = query.replace(/\D/g, '').replace(/^0+(?=\d)/, '');
  return digits !== '' && !/\p{L}/u.test(query) && e164.includes(digits);
}

/** What a carrier says an address is. Carriers mislabel, so the digits decide where they can. */
export type CarrierAddressType = 'international' | 'national' | 'unknown';

/** Shorter digit strings are short codes, unless the carrier marks them international. */
const MIN_UNMARKED_NUMBER_LENGTH = 9;

/**
 * Reads a sender or recipient as a carrier wrote it. Returns E.164 for a full
 * number, and a short code or a name as it is. National forms are read in `country`.
 */
export function parseCarrierAddress(
  address: string,
  type: CarrierAddressType,
  country: Country,
): string {
  const text = normaliseInput(address.replace(/\p{Cc}/gu, ''));
  if (!/^\+?[\d ().-]+$/.test(text)) {
    return text;
  }
  const digits = text.replace(/\D/g, '');
  const hasPlus = text.startsWith('+');
  const isMarkedInternational = hasPlus || type === 'international';
  const international = parsePhoneNumberFromString(`+${digits}`);
  if (digits.length < MIN_UNMARKED_NUMBER_LENGTH) {
    return isMarkedInternational &&
      digits.length > 6 &&
      international?.isValid()
      ? international.number
      : digits || text;
  }
  const national = hasPlus ? undefined : parseNumberInCountry(digits, country);
  const readings = isMarkedInternational
    ? [international, national]
    : [national, international];
  const number =
    readings.find(reading => reading?.isValid()) ??
    readings.find(reading => reading?.isPossible());
  return number?.number ?? digits;
}

/** False for a short code or a sender name, which cannot be answered. */
export const isFullNumber = (party: string): boolean =>
  /^\+[1-9]\d{5,14}$/.test(party);
