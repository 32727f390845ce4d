import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { removeSubaddress } from './addresses';
import { encodeBase64, encodeUtf8 } from './encoding';

export const SCREENING_KEY_BYTES = 32;
export const PARTY_HASH_BYTES = 32;

/** The most that a DNS name can have. */
const MAX_DOMAIN_LABELS = 127;

/** One identifier of a sender or caller. */
export interface ScreenedParty {
  /** `number` is E.164; `senderName` is a short code or a name such as `MyBank`. */
  kind: 'number' | 'senderName' | 'line' | 'mailAddress' | 'mailDomain';
  value: string;
}

export interface ScreeningSwitches {
  doNotDisturb: boolean;
  contactsOnly: boolean;
}

/** `silent` and `held` items are stored without waking the phone; `blocked` ones never reach it. */
export type ScreeningVerdict = 'allow' | 'silent' | 'held' | 'blocked';

/** HMAC-SHA-256 under the persona's screening key, in base64. Case and Unicode form are ignored. */
export function hashParty(key: Uint8Array, party: ScreenedParty): string {
  const value = party.value.normalize('NFKC').trim().toLowerCase();
  const input = encodeUtf8(`selvary-screening-v1\n${party.kind}\n${value}`);
  return encodeBase64(hmac(sha256, key, input));
}

/** A mail sender is blocked by its address with or without a `+tag`, its domain or any parent domain. */
export function listMailParties(address: string): ScreenedParty[] {
  const labels = address
    .slice(address.lastIndexOf('@') + 1)
    .split('.')
    .filter(Boolean)
    .slice(-MAX_DOMAIN_LABELS);
  const domains = labels
    .slice(0, -1)
    .map((_, index) => labels.slice(index).join('.'));
  const addresses = [...new Set([address, removeSubaddress(address)])];
  return [
    ...addresses.map((value): ScreenedParty => ({
      kind: 'mailAddress',
      value,
    })),
    ...domains.map((value): ScreenedParty => ({ kind: 'mailDomain', value })),
  ];
}

/** A caller is screened by its number, unless withheld, and by its line if it is an app user. */
export function listCallerParties({
  e164,
  lineId,
}: {
  e164: string | null;
  lineId?: string | null;
}): ScreenedParty[] {
  return [
    ...(e164 ? [{ kind: 'number', value: e164 } as const] : []),
    ...(lineId ? [{ kind: 'line', value: lineId } as const] : []),
  ];
}

export interface ScreeningFacts extends ScreeningSwitches {
  /** Every identifier of the one sender. */
  parties: ScreenedParty[];
  isBlocked: boolean;
  isContact: boolean;
}

export function decideVerdict(facts: ScreeningFacts): ScreeningVerdict {
  if (facts.isBlocked) {
    return 'blocked';
  }
  // Contacts-only covers calls and texts; verification codes from named senders still pass.
  const isDiallable = facts.parties.some(
    ({ kind }) => kind === 'number' || kind === 'line',
  );
  const isAnonymous = facts.parties.length === 0;
  if (facts.contactsOnly && !facts.isContact && (isDiallable || isAnonymous)) {
    return 'held';
  }
  return facts.doNotDisturb ? 'silent' : 'allow';
}
