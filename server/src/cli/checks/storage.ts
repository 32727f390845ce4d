import { randomBytes, randomUUID } from 'node:crypto';
import type { Config } from '../../config';
import { createObjectStore } from '../../services/blobs';
import { createLogger } from '../../services/logger';
import { verifyServerKey } from '../../services/serverKey';

const PROBE_OBJECT_BYTES = 64;

export async function probeDatabase(config: Config): Promise<string> {
  await verifyServerKey(config, createLogger(process.stderr));
  return 'migrated, and SERVER_KEY matches';
}

export async function probeBlobStore(config: Config): Promise<string> {
  const store = createObjectStore(config);
  const id = randomUUID();
  const writtenBytes = randomBytes(PROBE_OBJECT_BYTES);
  await store.put(id, writtenBytes);
  const readBytes = await store.get(id).finally(() => store.delete(id));
  if (!readBytes || !writtenBytes.equals(readBytes)) {
    throw new Error('the object that was read differs from the one written');
  }
  return 'wrote, read and deleted an object';
}
