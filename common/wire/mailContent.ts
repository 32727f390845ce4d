// What a mail holds once it is opened. The server writes these formats for
// mail from outside, and the sending phone for mail between Selvary addresses.
import { z } from 'zod';
import {
  createFixedBytesSchema,
  idSchema,
  publicKeySchema,
} from './primitives';

export const MAIL_FORMAT_VERSION = 1;
/** The `purpose` of `signAndSeal` for a summary. */
export const MAIL_SUMMARY_PURPOSE = 'mail-summary';

export const MAIL_PART_HASH_BYTES = 32;

export const MAX_MAIL_RECIPIENTS = 20;
export const MAX_MAIL_ATTACHMENTS = 100;
export const MAX_MAIL_SUBJECT_LENGTH = 998;
export const MAX_MAIL_PREVIEW_LENGTH = 160;
export const MAX_MAIL_NAME_LENGTH = 200;
export const MAX_MAIL_ADDRESS_LENGTH = 254;
/** Longer To, Cc, Reply-To and References lists are truncated on receipt. */
export const MAX_MAIL_HEADER_ENTRIES = 100;
/** The size of a body's JSON. A larger received text becomes an attachment. */
export const MAX_MAIL_BODY_BYTES = 8 * 2 ** 20;

/** An address that mail can be sent to. Shared by the form and the server. */
export const mailAddressSchema = z
  .string()
  .trim()
  .max(MAX_MAIL_ADDRESS_LENGTH)
  .regex(
    /^[^\s\p{C}"(),.:;<>@[\\\]]+(\.[^\s\p{C}"(),.:;<>@[\\\]]+)*@([\p{L}\p{M}\p{N}-]+\.)+\p{L}[\p{L}\p{M}\p{N}-]+$/u,
    'expected a mail address',
  );

/** Either field may be empty, and a received `address` need not be valid. */
export const mailPartySchema = z.object({
  name: z.string().max(MAX_MAIL_NAME_LENGTH),
  address: z.string().max(MAX_MAIL_ADDRESS_LENGTH),
});

const partiesSchema = z.array(mailPartySchema).max(MAX_MAIL_HEADER_ENTRIES);

/**
 * A body or attachment: one STREAM under `key`, whose ciphertext travels in
 * slices of `MAIL_CHUNK_BYTES`. `sizeBytes` is the plaintext's length.
 */
export const mailPartSchema = z.object({
  index: z.int().min(0).max(MAX_MAIL_ATTACHMENTS),
  key: createFixedBytesSchema(32),
  sizeBytes: z.int().min(0),
  /** BLAKE2b-256 of the plaintext. A sending phone sets it, since every recipient has `key` and could encrypt other content. */
  hash: createFixedBytesSchema(MAIL_PART_HASH_BYTES).optional(),
});

export const mailAttachmentSchema = mailPartSchema.extend({
  filename: z.string().max(255),
  contentType: z.string().max(255),
  /** Without angle brackets. The HTML refers to it as `cid:<contentId>`. */
  contentId: z.string().nullable(),
  /** True if the HTML refers to `contentId`. */
  isInline: z.boolean(),
});

/** Everything that a list row and a notification need. */
export const mailSummarySchema = z.object({
  version: z.literal(MAIL_FORMAT_VERSION),
  from: mailPartySchema,
  /** The first recipients; the body lists them all. */
  to: z.array(mailPartySchema).max(MAX_MAIL_RECIPIENTS),
  subject: z.string().max(MAX_MAIL_SUBJECT_LENGTH),
  preview: z.string().max(MAX_MAIL_PREVIEW_LENGTH),
  /** Inline images are not counted. */
  attachmentCount: z.int().min(0),
  isPromotion: z.boolean(),
  /** `verified`: SPF or DKIM passed for From's domain. `forged`: that domain disowns the mail. */
  authentication: z.enum(['verified', 'unverified', 'forged']),
  /** False if any recipient is outside Selvary, since the server then saw the content. */
  isEndToEnd: z.boolean(),
  /** The part that holds the JSON of `mailBodySchema`. Its index is 0. */
  body: mailPartSchema,
});

export const mailBodySchema = z.object({
  version: z.literal(MAIL_FORMAT_VERSION),
  to: partiesSchema,
  cc: partiesSchema,
  replyTo: partiesSchema,
  /** Message ids keep their angle brackets. */
  messageId: z.string().nullable(),
  inReplyTo: z.string().nullable(),
  references: z.array(z.string()).max(MAX_MAIL_HEADER_ENTRIES),
  /** Unsanitised. The reader shows it in preference to `text`. */
  html: z.string().nullable(),
  /** Null for received mail that has only HTML. A sending phone always sets it. */
  text: z.string().nullable(),
  attachments: z.array(mailAttachmentSchema).max(MAX_MAIL_ATTACHMENTS),
  unsubscribe: z.object({
    /** For `mailEndpoints.unsubscribe` (RFC 8058). */
    oneClickUrl: z.string().nullable(),
    /** The phone sends this as an ordinary mail. */
    mailto: z
      .object({ address: z.string(), subject: z.string(), text: z.string() })
      .nullable(),
  }),
});

/** The server's statement of who sent a signed summary. */
export const mailSenderSchema = z.object({
  address: z.string(),
  lineId: idSchema,
  identityPublicKey: publicKeySchema,
});

export const mailFailuresSchema = z.array(
  z.object({
    address: z.string(),
    code: z.enum([
      'ADDRESS_SUSPENDED',
      'MAIL_ADDRESS_UNKNOWN',
      'MAIL_RECIPIENT_FULL',
      'MAIL_REJECTED',
      'MAIL_DELIVERY_TIMEOUT',
    ]),
  }),
);

export type MailParty = z.infer<typeof mailPartySchema>;
export type MailPart = z.infer<typeof mailPartSchema>;
export type MailAttachment = z.infer<typeof mailAttachmentSchema>;
export type MailSummary = z.infer<typeof mailSummarySchema>;
export type MailBody = z.infer<typeof mailBodySchema>;
export type MailSender = z.infer<typeof mailSenderSchema>;
export type MailFailure = z.infer<typeof mailFailuresSchema>[number];

/** The Message-ID of the mail sent under `mailId`. */
export const buildMessageId = (mailId: string, mailDomain: string): string =>
  `<${mailId}@${mailDomain}>`;
