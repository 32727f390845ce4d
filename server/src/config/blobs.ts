import { z } from 'zod';

/** `loadConfig` requires exactly one of BLOB_DIRECTORY and S3_BUCKET. */
export const blobSettings = {
  BLOB_DIRECTORY: z.string().optional(),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: z.url({ protocol: /^https?$/ }).optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  S3_FORCE_PATH_STYLE: z.stringbool().default(true),
};

const REQUIRED_S3_SETTINGS = [
  'S3_ENDPOINT',
  'S3_ACCESS_KEY_ID',
  'S3_SECRET_ACCESS_KEY',
];

export function findBlobProblems(values: Record<string, string>): string[] {
  if (Boolean(values.BLOB_DIRECTORY) === Boolean(values.S3_BUCKET)) {
    return ['BLOB_DIRECTORY: set exactly one of BLOB_DIRECTORY and S3_BUCKET'];
  }
  return REQUIRED_S3_SETTINGS.filter(
    name => values.S3_BUCKET && !values[name],
  ).map(name => `${name}: required when S3_BUCKET is set`);
}
