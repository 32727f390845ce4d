import { NoSuchKey, S3 } from '@aws-sdk/client-s3';
import { SECOND_MS } from '../../../../common/clock';
import type { Config } from '../../config';
import type { ObjectStore } from './objectStore';

export function createS3Store(config: Config): ObjectStore {
  const bucket = config.S3_BUCKET;
  const client = new S3({
    endpoint: config.S3_ENDPOINT,
    region: config.S3_REGION,
    forcePathStyle: config.S3_FORCE_PATH_STYLE,
    credentials: {
      accessKeyId: config.S3_ACCESS_KEY_ID ?? '',
      secretAccessKey: config.S3_SECRET_ACCESS_KEY ?? '',
    },
    // Some S3-compatible stores reject the SDK's optional checksums.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: 10 * SECOND_MS,
      socketTimeout: 60 * SECOND_MS,
    },
  });

  return {
    async put(id: string, bytes: Uint8Array): Promise<void> {
      await client.putObject({ Bucket: bucket, Key: id, Body: bytes });
    },
    async get(id: string): Promise<Uint8Array | null> {
      try {
        const object = await client.getObject({ Bucket: bucket, Key: id });
        return (await object.Body?.transformToByteArray()) ?? null;
      } catch (error) {
        if (error instanceof NoSuchKey) {
          return null;
        }
        throw error;
      }
    },
    async delete(id: string): Promise<void> {
      await client.deleteObject({ Bucket: bucket, Key: id });
    },
  };
}
