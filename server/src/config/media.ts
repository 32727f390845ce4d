import { z } from 'zod';

export const mediaSettings = {
  /** The most that one account's unexpired chat attachments may total. */
  UPLOAD_QUOTA_MB: z.coerce.number().int().min(1).default(2048),
  /** The operator's own GIFs, served beside the bundled set. */
  GIF_DIRECTORY: z.string().optional(),
};
