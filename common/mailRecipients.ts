import { z } from 'zod';
import { AppError } from './errors';
import {
  mailAddressSchema,
  MAX_MAIL_RECIPIENTS,
  MAX_MAIL_SUBJECT_LENGTH,
} from './wire/mailContent';

const QUOTED_NAME = /"[^"]*"(?=\s*<)/g;
const COMMENT = /\([^()@]*\)/g;
/** `Ann (address)`, and Outlook's `Ann [mailto:address]`. */
const ENCLOSED_ADDRESS = /[([]([^\s()[\]@]+@[^\s()[\]]+)[)\]]/g;
/** Outlook's `Doe, John <address>; …`. With no semicolon, "Doe" could be a recipient. */
const UNQUOTED_NAME = /(^|;)[^;@<]+(?=<)/g;

/** Case in a local part is kept, because only the receiving server may ignore it. */
const normaliseAddress = (address: string): string =>
  address
    .replace(/(.)\.$/, '$1')
    .replace(/^['"‘“](.+)['"’”]$/, '$1')
    .replace(/^mailto:/i, '')
    .replace(/@.*/, domain => domain.toLowerCase());

const splitWords = (text: string): string[] => text.match(/\S+/g) ?? [];

/** Beside a bracketed address, words without an @ are its display name. */
function parseEntry(entry: string): string[] {
  const segments = entry.split(/<([^<>]*)>/);
  if (segments.length === 1) {
    return splitWords(entry);
  }
  return segments.flatMap((segment, index) =>
    index % 2 === 1
      ? splitWords(segment)
      : splitWords(segment).filter(word => word.includes('@')),
  );
}

export function removeDuplicates(
  addresses: string[],
  excluded: string[] = [],
): string[] {
  const seen = new Set(excluded.map(address => address.toLowerCase()));
  return addresses.filter(
    address =>
      !seen.has(address.toLowerCase()) && seen.add(address.toLowerCase()),
  );
}

/** Accepts commas, semicolons, spaces and `Name <address>`. The results may be invalid. */
export function parseAddressList(input: string): string[] {
  const text = input
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(QUOTED_NAME, '')
    .replace(COMMENT, ' ')
    .replace(ENCLOSED_ADDRESS, '<$1>');
  const list = text.includes(';') ? text.replace(UNQUOTED_NAME, '$1') : text;
  const entries = list.split(/[,;\n]/);
  return removeDuplicates(entries.flatMap(parseEntry).map(normaliseAddress));
}

const findInvalidAddress = (addresses: string[]): string | undefined =>
  addresses.find(address => !mailAddressSchema.safeParse(address).success);

/** An issue's message is the first invalid address. */
const addressListSchema = z.string().superRefine((input, context) => {
  const invalidAddress = findInvalidAddress(parseAddressList(input));
  if (invalidAddress) {
    context.addIssue({ code: 'custom', message: invalidAddress });
  }
});

export const draftFieldsSchema = z.object({
  to: addressListSchema,
  cc: addressListSchema,
  subject: z.string().max(MAX_MAIL_SUBJECT_LENGTH),
  html: z.string(),
});

export function parseRecipients(fields: { to: string; cc: string }): {
  to: string[];
  cc: string[];
} {
  const to = parseAddressList(fields.to);
  const cc = removeDuplicates(parseAddressList(fields.cc), to);
  const addresses = [...to, ...cc];
  if (addresses.length === 0 || findInvalidAddress(addresses)) {
    throw new AppError('MAIL_INVALID_ADDRESS');
  }
  if (addresses.length > MAX_MAIL_RECIPIENTS) {
    throw new AppError('MAIL_TOO_MANY_RECIPIENTS');
  }
  return { to, cc };
}

/** Whether mail to `address` is forwarded to POSTMASTER_ADDRESS. */
export const isOperatorAddress = (
  address: string,
  mailDomain: string,
): boolean =>
  ['postmaster', `postmaster@${mailDomain}`, `abuse@${mailDomain}`].includes(
    address.toLowerCase(),
  );

/** Whether only a persona can hold `address`, so that mail to it is end-to-end encrypted. */
export const isPersonaAddress = (
  address: string,
  mailDomain: string,
): boolean =>
  address.toLowerCase().endsWith(`@${mailDomain.toLowerCase()}`) &&
  !isOperatorAddress(address, mailDomain);
