import { z } from 'zod';
import { DAY_MS } from '../../../common/clock';
import { MAX_ATTACHMENT_BYTES } from '../../../common/limits';
import {
  createBytesSchema,
  createFixedBytesSchema,
  idSchema,
} from '../../../common/wire/primitives';
import { KEY_BYTES } from '../../services/crypto/bytes';

export const MAX_THUMBNAIL_BYTES = 20 * 2 ** 10;
export const WAVEFORM_BAR_COUNT = 32;
export const MAX_DIMENSION = 65_535;
export const MAX_DURATION_MS = DAY_MS;

const dimensionSchema = z.int().min(1).max(MAX_DIMENSION).nullable();

/** Travels inside an encrypted message. `uploadId` and `key` are random for each import. */
export const attachmentDescriptorSchema = z.object({
  version: z.literal(1),
  uploadId: idSchema,
  key: createFixedBytesSchema(KEY_BYTES),
  mimeType: z.string().max(255),
  sizeBytes: z.int().min(0).max(MAX_ATTACHMENT_BYTES),
  width: dimensionSchema,
  height: dimensionSchema,
  durationMs: z.int().min(0).max(MAX_DURATION_MS).nullable(),
  thumbnail: createBytesSchema(MAX_THUMBNAIL_BYTES).nullable(),
  waveform: createBytesSchema(WAVEFORM_BAR_COUNT).nullable(),
});

export type AttachmentDescriptor = z.infer<typeof attachmentDescriptorSchema>;
