import { z } from 'zod';
import {
  formatNumber,
  parseDialledNumber,
  requireDialledNumber,
} from '../../../common/dialling';
import { AppError } from '../../../common/errors';
import { requireRecipientNumber } from '../../../common/recipients';
import { listTextSenderParties } from '../../../common/texting';
import type { PersonaNumber } from '../personas/types';
import { MAX_CONTACT_NAME_LENGTH } from './types';
import type { Contact, ContactInput, Party } from './types';

type OwnNumber = Pick<PersonaNumber, 'e164' | 'country'> | null;

/** The longest alphanumeric sender that a text can carry. */
const MAX_SENDER_NAME_LENGTH = 11;
const MAX_ADDRESS_LENGTH = 254;

export const normaliseText = (input: string): string =>
  input
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();

const isDomain = (text: string): boolean =>
  text.length <= MAX_ADDRESS_LENGTH && z.regexes.domain.test(text);

export function parseContactName(input: string): string {
  const name = input.trim().replace(/\s+/g, ' ');
  if (!name || [...name].length > MAX_CONTACT_NAME_LENGTH) {
    throw new AppError('CONTACT_NAME_INVALID');
  }
  return name;
}

/** A persona without a number has no country in which to read national formats. */
export function parseNumber(input: string, ownNumber: OwnNumber): string {
  if (ownNumber) {
    return requireRecipientNumber(input, ownNumber);
  }
  if (!normaliseText(input).includes('+')) {
    throw new AppError('COUNTRY_CODE_REQUIRED');
  }
  return requireDialledNumber(input, 'US');
}

/** Also accepts `Name <address>` and `mailto:address`. */
export function parseMailAddress(input: string): string {
  const address = normaliseText(input)
    .toLowerCase()
    .replace(/^[^<@]*<([^<>]*)>$/, '$1')
    .replace(/^mailto:/, '');
  const domain = /^[^\s@<>,;]+@(.+)$/.exec(address)?.[1];
  if (!domain || !isDomain(domain) || address.length > MAX_ADDRESS_LENGTH) {
    throw new AppError('CONTACT_EMAIL_INVALID');
  }
  return address;
}

export function parseContactInput(
  input: ContactInput,
  ownNumber: OwnNumber,
): Pick<Contact, 'name' | 'e164' | 'email'> {
  const name = parseContactName(input.name);
  const e164 = input.number.trim()
    ? parseNumber(input.number, ownNumber)
    : null;
  const email = input.email.trim() ? parseMailAddress(input.email) : null;
  if (!e164 && !email) {
    throw new AppError('CONTACT_INCOMPLETE');
  }
  return { name, e164, email };
}

/** Every reading of `input`. Only a short name with a dot, such as `shop.com`, has two. */
export function parseParties(input: string, ownNumber: OwnNumber): Party[] {
  const text = normaliseText(input);
  const domain = text.replace(/^\*?@/, '').toLowerCase();
  const isSenderName =
    text.length <= MAX_SENDER_NAME_LENGTH &&
    /\p{L}/u.test(text) &&
    !text.includes('@');
  const parties: Party[] = [];
  if (isDomain(domain)) {
    parties.push({ kind: 'mailDomain', value: domain });
  }
  if (isSenderName) {
    parties.push({ kind: 'senderName', value: text });
  }
  if (parties.length > 0) {
    return parties;
  }
  if (text.includes('@')) {
    return [{ kind: 'mailAddress', value: parseMailAddress(text) }];
  }
  const { kind } = parseDialledNumber(text, ownNumber?.country ?? 'US');
  if (kind === 'short-code' || kind === 'emergency') {
    return [{ kind: 'senderName', value: text.replace(/\D/g, '') }];
  }
  if (!/\d/.test(text)) {
    throw new AppError('INVALID_PARTY');
  }
  return [{ kind: 'number', value: parseNumber(text, ownNumber) }];
}

/** A sender as a carrier delivered it, which need not follow any format. */
export function parseTextSender(sender: string): Party[] {
  if (z.regexes.email.test(sender)) {
    return [{ kind: 'mailAddress', value: sender.toLowerCase() }];
  }
  const isName = listTextSenderParties(sender)[0].kind === 'senderName';
  const party: Party = {
    kind: isName ? 'senderName' : 'number',
    value: sender,
  };
  return isDomain(sender)
    ? [party, { kind: 'mailDomain', value: sender.toLowerCase() }]
    : [party];
}

export function listContactParties(contact: Contact | null): Party[] {
  const parties: Party[] = [];
  if (contact?.e164) {
    parties.push({ kind: 'number', value: contact.e164 });
  }
  if (contact?.email) {
    parties.push({ kind: 'mailAddress', value: contact.email });
  }
  return parties;
}

/** Digits inside a mail address or a sender name are not a number. */
export function formatParty(party: string): string {
  return /^\+\d+$/.test(party) ? formatNumber(party) : party;
}
