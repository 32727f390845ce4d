import type { z } from 'zod';
import {
  decodeBase64,
  decodeJson,
  encodeBase64,
} from '../../../common/encoding';
import type { MailRecord } from '../../../common/wire/mail';
import {
  MAIL_FORMAT_VERSION,
  MAIL_SUMMARY_PURPOSE,
  mailFailuresSchema,
  mailSenderSchema,
  mailSummarySchema,
} from '../../../common/wire/mailContent';
import type { MailSender } from '../../../common/wire/mailContent';
import {
  decryptBackupRecord,
  encryptBackupRecord,
} from '../../services/crypto/backupKeyring';
import { openSealedItem } from '../../services/crypto/sealedItems';
import { openAndVerify } from '../../services/crypto/signedSeal';
import type { Sodium } from '../../services/device/sodium';
import type { OwnLine } from '../lines/types';
import type { MailContext } from './dependencies';
import type { DeliveryFailure, StoredSummary } from './types';

export interface OpenedRecord {
  summary: StoredSummary;
  /** Set if the summary is signed by the line that the server names. */
  signer: MailSender | null;
  isRead: boolean;
}

const READ_FLAG = 1;

/** Keeps an undecryptable mail listed, so that it can be deleted to free its space. */
const UNREADABLE_SUMMARY: StoredSummary = {
  version: MAIL_FORMAT_VERSION,
  from: { name: '', address: '' },
  to: [],
  subject: '',
  preview: '',
  attachmentCount: 0,
  isPromotion: false,
  authentication: 'unverified',
  isEndToEnd: false,
  body: null,
};

export const markForged = (summary: StoredSummary): StoredSummary => ({
  ...summary,
  authentication: 'forged',
  isEndToEnd: false,
});

const getStateLabel = (mailId: string): string => `mail-state:${mailId}`;

function openJson<Value>(
  sodium: Sodium,
  line: OwnLine,
  schema: z.ZodType<Value>,
  sealed: string,
): Value {
  return schema.parse(
    decodeJson(openSealedItem(sodium, decodeBase64(sealed), line.keys)),
  );
}

function openSummary(
  sodium: Sodium,
  line: OwnLine,
  { sealedSender, sealedSummary }: MailRecord,
): Omit<OpenedRecord, 'isRead'> {
  if (!sealedSender) {
    const summary = openJson(sodium, line, mailSummarySchema, sealedSummary);
    return { summary: { ...summary, isEndToEnd: false }, signer: null };
  }
  const signer = openJson(sodium, line, mailSenderSchema, sealedSender);
  const { sender, plaintext } = openAndVerify(
    sodium,
    { purpose: MAIL_SUMMARY_PURPOSE, recipient: line },
    decodeBase64(sealedSummary),
  );
  const summary: StoredSummary = {
    ...mailSummarySchema.parse(decodeJson(plaintext)),
    from: { name: '', address: signer.address },
    authentication: 'verified',
  };
  return sender.id === signer.lineId &&
    sender.identityPublicKey === signer.identityPublicKey
    ? { summary, signer }
    : { summary: markForged(summary), signer: null };
}

/** The ciphertext has the same length whether or not the mail is read. */
export function encryptReadState(
  { device, keyStore }: MailContext,
  mailId: string,
  isRead: boolean,
): string {
  const flags = Uint8Array.of(isRead ? READ_FLAG : 0);
  return encodeBase64(
    encryptBackupRecord(
      device.sodium,
      keyStore.getKeys().backupKeyring,
      getStateLabel(mailId),
      flags,
    ),
  );
}

function decryptReadState(
  { device, keyStore }: MailContext,
  { deliveryStatus, encryptedState, id }: MailRecord,
): boolean {
  if (!encryptedState) {
    return deliveryStatus !== null;
  }
  const [flags] = decryptBackupRecord(
    device.sodium,
    keyStore.getKeys().backupKeyring,
    getStateLabel(id),
    decodeBase64(encryptedState),
  );
  return flags === READ_FLAG;
}

/** Never throws: any user can send bytes that do not open, and they must not stop the feed. */
export function openRecord(
  context: MailContext,
  line: OwnLine,
  record: MailRecord,
): OpenedRecord {
  try {
    return {
      ...openSummary(context.device.sodium, line, record),
      isRead: decryptReadState(context, record),
    };
  } catch {
    return { summary: UNREADABLE_SUMMARY, signer: null, isRead: true };
  }
}

export function openFailures(
  sodium: Sodium,
  line: OwnLine,
  { sealedFailures }: MailRecord,
): DeliveryFailure[] {
  return sealedFailures
    ? openJson(sodium, line, mailFailuresSchema, sealedFailures)
    : [];
}
