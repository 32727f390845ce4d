import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '../../../../common/clock';
import type { Clock } from '../../../../common/clock';
import type { Config } from '../../config';
import type { Database } from '../database';
import { EVERY_MINUTE } from '../jobs';
import type { Jobs } from '../jobs';
import { createDirectoryStore } from './directoryStore';
import type { ObjectStore } from './objectStore';
import { createS3Store } from './s3Store';

const UNOWNED_RETENTION_MS = HOUR_MS;
const COLLECTION_BATCH_SIZE = 100;
/** The `deleteAfter` of a blob that is marked for collection; `'epoch'` in the trigger. */
const COLLECTION_MARK = new Date(0);

interface PutOptions {
  /** The blob is deleted then, with its owning rows, and needs no owner until then. */
  expiresAt?: number;
}

/**
 * A row owns a blob through a `blob_id` column and the `count_blob_owners`
 * trigger (docs/server.md). A blob is collected once its last owner is deleted,
 * or an hour after `put` if no owner was ever committed.
 */
export interface Blobs {
  /** Resolves to the blob's id. Call it before, not inside, the transaction that inserts the owner. */
  put(bytes: Uint8Array, options?: PutOptions): Promise<string>;
  /** Null from the instant that the blob expires or is deleted. */
  get(id: string): Promise<Uint8Array | null>;
  delete(id: string, transaction?: Database): Promise<void>;
}

interface Dependencies {
  config: Config;
  clock: Clock;
  database: Database;
  jobs: Jobs;
}

export const createObjectStore = (config: Config): ObjectStore =>
  config.BLOB_DIRECTORY
    ? createDirectoryStore(config.BLOB_DIRECTORY)
    : createS3Store(config);

export function createBlobs(dependencies: Dependencies): Blobs {
  const { config, clock, database, jobs } = dependencies;
  const store = createObjectStore(config);

  /** Commits apart from the collection, so that the trigger sees the mark and takes no lock. */
  async function markExpiredBlobs(): Promise<void> {
    const expiredIds = database
      .selectFrom('blobs')
      .select('id')
      .where('deleteAfter', '>', COLLECTION_MARK)
      .where('deleteAfter', '<=', new Date(clock.now()))
      .forNoKeyUpdate()
      .skipLocked();
    await database
      .updateTable('blobs')
      .set({ deleteAfter: COLLECTION_MARK })
      .where('id', 'in', expiredIds)
      .execute();
  }

  /** Deletes objects before their rows, so that a failure leaves rows to retry. */
  const collectBatch = (): Promise<number> =>
    database.transaction().execute(async transaction => {
      const blobs = await transaction
        .selectFrom('blobs')
        .select('id')
        .where('deleteAfter', '=', COLLECTION_MARK)
        .limit(COLLECTION_BATCH_SIZE)
        .forUpdate()
        .skipLocked()
        .execute();
      const ids = blobs.map(blob => blob.id);
      if (ids.length > 0) {
        await Promise.all(ids.map(id => store.delete(id)));
        await transaction.deleteFrom('blobs').where('id', 'in', ids).execute();
      }
      return ids.length;
    });

  jobs.schedule('collectBlobs', EVERY_MINUTE, async () => {
    await markExpiredBlobs();
    let collectedCount: number;
    do {
      collectedCount = await collectBatch();
    } while (collectedCount === COLLECTION_BATCH_SIZE);
  });

  return {
    async put(
      bytes: Uint8Array,
      { expiresAt }: PutOptions = {},
    ): Promise<string> {
      const id = randomUUID();
      // The row comes first, so that the collector knows of every object.
      await database
        .insertInto('blobs')
        .values({
          id,
          expiresAt: expiresAt === undefined ? null : new Date(expiresAt),
          deleteAfter: new Date(
            expiresAt ?? clock.now() + UNOWNED_RETENTION_MS,
          ),
        })
        .execute();
      await store.put(id, bytes);
      return id;
    },
    async get(id: string): Promise<Uint8Array | null> {
      const blob = await database
        .selectFrom('blobs')
        .select('id')
        .where('id', '=', id)
        .where(where =>
          where('deleteAfter', 'is', null).or(
            'deleteAfter',
            '>',
            new Date(clock.now()),
          ),
        )
        .executeTakeFirst();
      return blob ? store.get(blob.id) : null;
    },
    async delete(id: string, transaction: Database = database): Promise<void> {
      await transaction
        .updateTable('blobs')
        .set({ deleteAfter: COLLECTION_MARK })
        .where('id', '=', id)
        .execute();
    },
  };
}
