import { z } from 'zod';
import { DAY_MS } from '../clock';
import type { Endpoint } from './endpoint';
import { publicLineSchema } from './lines';
import {
  mailAddressSchema,
  mailSummarySchema,
  MAX_MAIL_ATTACHMENTS,
  MAX_MAIL_RECIPIENTS,
} from './mailContent';
import {
  createBytesSchema,
  emptySchema,
  idSchema,
  personaParamsSchema,
  timestampSchema,
} from './primitives';

/** Every slice of a part's ciphertext but the last has this length. */
export const MAIL_CHUNK_BYTES = 2 ** 20;
export const MAIL_CHANGES_PAGE_SIZE = 500;
export const MAX_MAILS_PER_UPDATE = 100;
export const MAX_SEALED_SUMMARY_BYTES = 32 * 2 ** 10;
/** How long mail stays in Trash and Blocked. */
export const DISCARDED_MAIL_RETENTION_MS = 30 * DAY_MS;

/** The sealed item of every `mail.new` event: the phone should read the change feed. */
export const MAIL_CHANGED_ITEM = { type: 'mail.changed' } as const;

export const mailFolderSchema = z.enum(['inbox', 'sent', 'trash', 'blocked']);

/** Whatever the phone keeps about a mail, such as "read", under a key of its own. */
const encryptedStateSchema = createBytesSchema(256);

/** The `sealed` fields are base64 sealed items, opened with the keys of `lineId`. */
export const mailRecordSchema = z.object({
  id: idSchema,
  personaId: idSchema,
  /** The persona's address that received or sent it, which may have stopped since. */
  lineId: idSchema,
  folder: mailFolderSchema,
  sizeBytes: z.int(),
  receivedAt: timestampSchema,
  /** The account's order of arrival. It never changes. */
  sequence: z.int(),
  /** When the server deletes it from Trash or Blocked. */
  expiresAt: timestampSchema.nullable(),
  /** `MailSummary`: by `signAndSeal` if `sealedSender` is set, otherwise a plain sealed item. */
  sealedSummary: z.string(),
  /** `MailSender`, which must match the signer and replaces the summary's `from`. */
  sealedSender: z.string().nullable(),
  encryptedState: encryptedStateSchema.nullable(),
  /** Null for received mail. `failed` means that at least one recipient failed. */
  deliveryStatus: z.enum(['sending', 'sent', 'failed']).nullable(),
  /** `MailFailure[]`. */
  sealedFailures: z.string().nullable(),
});

export const mailStorageSchema = z.object({
  usedBytes: z.int(),
  limitBytes: z.int(),
  /** The limit is reached, or unblocked mail has bounced since space was last freed. */
  isFull: z.boolean(),
});

const mailChangesSchema = z.object({
  /** The current state of each mail added or changed after the request's cursor. */
  mails: z.array(mailRecordSchema),
  deletedIds: z.array(idSchema),
  cursor: z.int(),
  hasMore: z.boolean(),
  storage: mailStorageSchema,
});

const mailUpdateSchema = z.object({
  id: idSchema,
  /** Sent mail moves between `sent` and `trash`; received mail among the other three. */
  folder: mailFolderSchema.optional(),
  encryptedState: encryptedStateSchema.optional(),
});

const sealedSummarySchema = createBytesSchema(MAX_SEALED_SUMMARY_BYTES);

const outgoingMailSchema = z.object({
  /** From a secure random source, since recipients see it in the Message-ID. */
  id: idSchema,
  lineId: idSchema,
  /** The ciphertext length of each uploaded part, by index. */
  partLengths: z
    .array(z.int().min(1))
    .min(1)
    .max(MAX_MAIL_ATTACHMENTS + 1),
  /** For the Sent copy: signed by the sending line and sealed to it. */
  sealedSummary: sealedSummarySchema,
  /** Recipients on the server's domain, with the lines that `lookUpAddresses` gave. */
  localRecipients: z
    .array(
      z.object({
        address: mailAddressSchema,
        lineId: idSchema,
        sealedSummary: sealedSummarySchema,
      }),
    )
    .max(MAX_MAIL_RECIPIENTS),
  /** Those for which it gave none. They are recorded as failures of the Sent copy. */
  unknownRecipients: z
    .array(mailAddressSchema)
    .max(MAX_MAIL_RECIPIENTS)
    .default([]),
  /** Null unless there are other recipients. The summary's key lets the server read the parts. */
  outside: z
    .object({
      recipients: z.array(mailAddressSchema).min(1).max(MAX_MAIL_RECIPIENTS),
      summary: mailSummarySchema,
    })
    .nullable(),
});

export type MailFolder = z.infer<typeof mailFolderSchema>;
export type MailRecord = z.infer<typeof mailRecordSchema>;
export type MailStorage = z.infer<typeof mailStorageSchema>;
export type MailChanges = z.infer<typeof mailChangesSchema>;
export type MailUpdate = z.infer<typeof mailUpdateSchema>;
export type OutgoingMail = z.infer<typeof outgoingMailSchema>;

const chunkParamsSchema = z.object({
  mailId: idSchema,
  partIndex: z.coerce.number().int().min(0).max(MAX_MAIL_ATTACHMENTS),
  chunkIndex: z.coerce.number().int().min(0).max(255),
});

const remoteUrlSchema = z.object({ url: z.string().max(8192) });

export const mailEndpoints = {
  /** Covers the whole account. Cursor 0 lists everything. A deleted persona's mail is not listed as deleted. */
  listChanges: {
    method: 'POST',
    path: '/v1/mail/changes',
    body: z.object({ cursor: z.int().min(0) }),
    response: mailChangesSchema,
  },
  getStorage: {
    method: 'GET',
    path: '/v1/mail/storage',
    response: mailStorageSchema,
  },
  downloadChunk: {
    method: 'GET',
    path: '/v1/mail/:mailId/parts/:partIndex/:chunkIndex',
    params: chunkParamsSchema,
    response: 'binary',
  },
  /** Idempotent. Ids that no longer exist are ignored, as in `delete`. */
  update: {
    method: 'PATCH',
    path: '/v1/mail',
    body: z.object({
      updates: z.array(mailUpdateSchema).min(1).max(MAX_MAILS_PER_UPDATE),
    }),
    response: emptySchema,
  },
  delete: {
    method: 'POST',
    path: '/v1/mail/deletions',
    body: z.object({ ids: z.array(idSchema).min(1).max(MAX_MAILS_PER_UPDATE) }),
    response: mailStorageSchema,
  },
  emptyFolder: {
    method: 'DELETE',
    path: '/v1/personas/:personaId/mail/:folder',
    params: personaParamsSchema.extend({
      folder: mailFolderSchema.extract(['trash', 'blocked']),
    }),
    response: mailStorageSchema,
  },
  /** One entry an address, in order; null if it is unknown, expired or deleted. */
  lookUpAddresses: {
    method: 'POST',
    path: '/v1/mail/directory',
    body: z.object({
      addresses: z.array(mailAddressSchema).min(1).max(MAX_MAIL_RECIPIENTS),
    }),
    response: z.array(publicLineSchema.nullable()),
  },
  /** Replaces an earlier upload of the same chunk. Unsent uploads last for a day. */
  uploadChunk: {
    method: 'PUT',
    path: '/v1/lines/:lineId/mail/:mailId/parts/:partIndex/:chunkIndex',
    params: chunkParamsSchema.extend({ lineId: idSchema }),
    body: 'binary',
    response: emptySchema,
  },
  /** Idempotent by `id`, which the Sent copy takes. Failures of recipients appear on that copy. */
  send: {
    method: 'POST',
    path: '/v1/mail',
    body: outgoingMailSchema,
    response: emptySchema,
  },
  /** PNG, JPEG, GIF or WebP of up to 5 MB, from a public address. */
  fetchImage: {
    method: 'POST',
    path: '/v1/mail/images',
    body: remoteUrlSchema,
    response: z.object({ contentType: z.string(), base64: z.string() }),
  },
  unsubscribe: {
    method: 'POST',
    path: '/v1/mail/unsubscriptions',
    body: remoteUrlSchema,
    response: emptySchema,
  },
} as const satisfies Record<string, Endpoint>;
