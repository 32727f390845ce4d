import { z } from 'zod';
import { MAX_GROUP_MEMBERS, MAX_MESSAGE_LENGTH } from '../limits';
import { SMS_ENCODINGS } from '../smsEncoding';
import type { Endpoint } from './endpoint';
import {
  createFixedBytesSchema,
  emptySchema,
  idSchema,
  lineParamsSchema,
} from './primitives';

export const textOutcomeSchema = z.enum([
  'delivered',
  'CARRIER_UNREACHABLE',
  'NUMBER_SUSPENDED',
  'TEXT_ATTACHMENT_UNUSABLE',
  'TEXT_EXPIRED',
  'TEXT_REJECTED',
  'TEXT_UNDELIVERABLE',
]);

export type TextOutcome = z.infer<typeof textOutcomeSchema>;

/** The server keeps the file encrypted under `key`, and does not keep `key`. */
const textFileSchema = z.object({
  id: idSchema,
  key: createFixedBytesSchema(32),
});

export type TextFile = z.infer<typeof textFileSchema>;

const outgoingTextSchema = z.object({
  /** Kept on a retry, which sends only to the recipients that failed. */
  id: idSchema,
  to: z.array(z.string().max(64)).min(1).max(MAX_GROUP_MEMBERS),
  text: z.string().max(MAX_MESSAGE_LENGTH),
  /** Attached or linked, as `planText` decides. */
  file: textFileSchema
    .extend({
      sizeBytes: z.int().min(0),
      mimeType: z
        .string()
        .max(127)
        .regex(/^[\w.+-]+\/[\w.+-]+$/),
    })
    .nullable(),
});

export type OutgoingText = z.infer<typeof outgoingTextSchema>;

const fileParamsSchema = z.object({ fileId: idSchema });

export const textEndpoints = {
  /** Answered once the text is charged and queued. */
  send: {
    method: 'POST',
    path: '/v1/lines/:lineId/texts',
    params: lineParamsSchema,
    body: outgoingTextSchema,
    response: emptySchema,
  },
  uploadFile: {
    method: 'POST',
    path: '/v1/lines/:lineId/text-files',
    params: lineParamsSchema,
    body: 'binary',
    response: textFileSchema,
  },
  /** For a recipient's browser, unsigned. The key is in the link's fragment. */
  getFilePage: {
    method: 'GET',
    path: '/f/:fileId',
    params: fileParamsSchema,
    response: 'binary',
  },
  getEncryptedFile: {
    method: 'GET',
    path: '/f/:fileId/data',
    params: fileParamsSchema,
    response: 'binary',
  },
} as const satisfies Record<string, Endpoint>;

/** A finished media upload, made by the server for an incoming picture text. */
const incomingFileSchema = z.object({
  uploadId: idSchema,
  key: createFixedBytesSchema(32),
  mimeType: z.string(),
  sizeBytes: z.int(),
  width: z.int().nullable(),
  height: z.int().nullable(),
});

export type IncomingFile = z.infer<typeof incomingFileSchema>;

export const incomingTextSchema = z.object({
  type: z.literal('text.incoming'),
  /** E.164, a short code or a name. */
  from: z.string(),
  /** The rest of a group, without `from` and the recipient. */
  others: z.array(z.string()),
  text: z.string(),
  file: incomingFileSchema.nullable(),
});

export type IncomingText = z.infer<typeof incomingTextSchema>;

/** Sealed on arrival, so that the server cannot read it while the rest is awaited. */
export const sealedSegmentSchema = z.object({
  from: z.string(),
  encoding: z.enum(SMS_ENCODINGS),
  bytes: z.base64(),
});

export type SealedSegment = z.infer<typeof sealedSegmentSchema>;

export const longTextSchema = z.object({
  type: z.literal('text.long'),
  /** In order. Null for a segment that never arrived. */
  sealedSegments: z.array(z.base64().nullable()),
});

export type LongText = z.infer<typeof longTextSchema>;

export const textStatusSchema = z.object({
  type: z.literal('text.status'),
  messageId: idSchema,
  outcome: textOutcomeSchema,
});

export type TextStatus = z.infer<typeof textStatusSchema>;
