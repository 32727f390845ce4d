import { z } from 'zod';
import { MAX_ATTACHMENT_BYTES } from '../limits';
import type { Endpoint } from './endpoint';
import { emptySchema, idSchema, personaParamsSchema } from './primitives';

export const UPLOAD_PART_BYTES = 512 * 2 ** 10;
/** Larger than every bundled GIF, so that an upload's size does not identify one. */
export const UPLOAD_PADDING_BLOCK_BYTES = UPLOAD_PART_BYTES / 2;
/** Leaves room for the stream's header, authentication tags and padding. */
const MAX_UPLOAD_BYTES = MAX_ATTACHMENT_BYTES + UPLOAD_PADDING_BLOCK_BYTES;

export const getPaddedUploadLength = (sizeBytes: number): number =>
  Math.ceil(sizeBytes / UPLOAD_PADDING_BLOCK_BYTES) *
  UPLOAD_PADDING_BLOCK_BYTES;

export const countUploadParts = (sizeBytes: number): number =>
  Math.ceil(sizeBytes / UPLOAD_PART_BYTES);

export const getUploadPartLength = (
  sizeBytes: number,
  partIndex: number,
): number =>
  Math.min(UPLOAD_PART_BYTES, sizeBytes - partIndex * UPLOAD_PART_BYTES);

const partParams = {
  uploadId: idSchema,
  partIndex: z.coerce
    .number()
    .int()
    .min(0)
    .lt(countUploadParts(MAX_UPLOAD_BYTES)),
};

export const uploadEndpoints = {
  /** Idempotent: a repeat lists the parts that need not be sent again. */
  start: {
    method: 'PUT',
    path: '/v1/personas/:personaId/uploads/:uploadId',
    params: personaParamsSchema.extend({ uploadId: idSchema }),
    body: z.object({
      sizeBytes: z.int().min(1).max(MAX_UPLOAD_BYTES),
      /** Part of the backup: it does not expire, and counts against a quota of its own. */
      isBackup: z.boolean().optional(),
    }),
    response: z.object({ storedPartIndexes: z.array(z.int()) }),
  },
  putPart: {
    method: 'PUT',
    path: '/v1/personas/:personaId/uploads/:uploadId/parts/:partIndex',
    params: personaParamsSchema.extend(partParams),
    body: 'binary',
    response: emptySchema,
  },
  /** Idempotent. */
  delete: {
    method: 'DELETE',
    path: '/v1/personas/:personaId/uploads/:uploadId',
    params: personaParamsSchema.extend({ uploadId: idSchema }),
    response: emptySchema,
  },
  /** Open to any account that knows `uploadId`. */
  getPart: {
    method: 'GET',
    path: '/v1/uploads/:uploadId/parts/:partIndex',
    params: z.object(partParams),
    response: 'binary',
  },
} as const satisfies Record<string, Endpoint>;

export const localisedTextSchema = z.object({
  en: z.string().max(500),
  fr: z.string().max(500),
});

const gifSchema = z.object({
  id: z.string().min(1).max(255),
  title: localisedTextSchema,
  category: localisedTextSchema,
  /** Separated by spaces. */
  keywords: localisedTextSchema,
});

export type Gif = z.infer<typeof gifSchema>;

export const gifEndpoints = {
  /** The whole catalogue. The phone searches it, so the server sees no query. */
  list: {
    method: 'GET',
    path: '/v1/gifs',
    response: z.object({ gifs: z.array(gifSchema) }),
  },
  /** The id is in the body, which reverse proxies do not log. */
  download: {
    method: 'POST',
    path: '/v1/gifs/download',
    body: z.object({ gifId: gifSchema.shape.id }),
    response: 'binary',
  },
} as const satisfies Record<string, Endpoint>;
