import { DAY_MS } from './clock';
import { isFullNumber } from './dialling';
import { listMailParties } from './screening';
import type { ScreenedParty } from './screening';
import { splitSms } from './smsEncoding';

export const MAX_SMS_SEGMENTS = 10;
/** Carriers allow 8 to 10 recipients, and about 1 MB after base64. */
export const MAX_MMS_RECIPIENTS = 8;
export const MAX_MMS_FILE_BYTES = 600 * 2 ** 10;
export const TEXT_LINK_LIFETIME_MS = 7 * DAY_MS;

const SHRINKABLE_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const MMS_TYPES = [
  'image/jpeg',
  'image/png',
  'image/gif',
  'video/mp4',
  'video/3gpp',
  'audio/mp4',
  'text/vcard',
];

interface FileFacts {
  mimeType: string;
  sizeBytes: number;
}

export const fitsMmsUnchanged = ({ mimeType, sizeBytes }: FileFacts): boolean =>
  MMS_TYPES.includes(mimeType) && sizeBytes <= MAX_MMS_FILE_BYTES;

export const isShrinkable = (mimeType: string): boolean =>
  SHRINKABLE_TYPES.includes(mimeType);

export const fitsOneText = (text: string): boolean =>
  splitSms(text).length <= MAX_SMS_SEGMENTS;

export interface TextPlan {
  protocol: 'sms' | 'mms';
  /** The file goes as an expiring link. */
  usesLink: boolean;
  /** Each member of a group gets a text of their own. */
  isSeparate: boolean;
}

/** `hasMms` means that both the number and the server support it. */
export function planText(
  hasMms: boolean,
  recipientCount: number,
  file: FileFacts | null,
): TextPlan {
  const isGroup = recipientCount > 1;
  const isAttached =
    hasMms &&
    file !== null &&
    (isShrinkable(file.mimeType) || fitsMmsUnchanged(file));
  const isMmsGroup = hasMms && isGroup && recipientCount <= MAX_MMS_RECIPIENTS;
  return {
    protocol: isAttached || isMmsGroup ? 'mms' : 'sms',
    usesLink: file !== null && !isAttached,
    isSeparate: isGroup && !isMmsGroup,
  };
}

/**
 * Only short codes and names pass contacts-only. A withheld sender does not, nor
 * does a mail address, which anyone can use through a carrier's mail gateway.
 */
export function listTextSenderParties(sender: string): ScreenedParty[] {
  if (sender === '') {
    return [];
  }
  if (sender.includes('@')) {
    return [{ kind: 'number', value: sender }, ...listMailParties(sender)];
  }
  const isNumber = isFullNumber(sender) || /^\d{9,}$/.test(sender);
  return [{ kind: isNumber ? 'number' : 'senderName', value: sender }];
}
