import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../../../context';
import { EVERY_MINUTE } from '../../../services/jobs';
import { lockByHash } from '../locks';
import type { PreparedDelivery } from './delivery';

interface DeliveryIdentity {
  /** Any JSON values that a repeat of the delivery shares. */
  fields: unknown[];
  /** Equal deliveries in one session are distinct texts, unless the first was deferred. */
  sessionId: string;
  /** Aborts when the session ends. */
  closeSignal?: AbortSignal;
  retentionMs: number;
}

export interface Deduplication {
  /** Stores `delivery` unless it is a repeat, and resolves to the id of its record. */
  storeOnce(
    identity: DeliveryIdentity,
    delivery: PreparedDelivery,
  ): Promise<string>;
  deleteRecords(ids: string[]): Promise<void>;
}

export function createDeduplication({
  clock,
  crypto,
  database,
  jobs,
}: ServerContext): Deduplication {
  jobs.schedule('deleteExpiredCarrierDeliveries', EVERY_MINUTE, () =>
    database
      .deleteFrom('carrierDeliveries')
      .where('expiresAt', '<=', new Date(clock.now()))
      .execute(),
  );

  /** Record ids by fingerprint. A commit whose reply was lost is deferred too, and repeated in the same session. */
  const deferredIds = new Map<string, string>();

  return {
    async storeOnce({ fields, sessionId, closeSignal, retentionMs }, delivery) {
      const fingerprint = crypto.computeKeyedHash(
        'carrier-delivery',
        JSON.stringify(fields),
      );
      const key = fingerprint.toString('base64');
      const id = deferredIds.get(key) ?? randomUUID();
      try {
        await database.transaction().execute(async transaction => {
          await lockByHash(transaction, fingerprint);
          // The repeat may already be stored and confirmed, which deletes its record.
          closeSignal?.throwIfAborted();
          const repeated = await transaction
            .deleteFrom('carrierDeliveries')
            .where('id', '=', query =>
              query
                .selectFrom('carrierDeliveries')
                .select('id')
                .where('fingerprint', '=', fingerprint)
                .where(where =>
                  where('sessionId', '!=', sessionId).or('id', '=', id),
                )
                .where('expiresAt', '>', new Date(clock.now()))
                .orderBy(where => where('id', '=', id), 'desc')
                .limit(1),
            )
            .returning('id')
            .executeTakeFirst();
          if (!repeated) {
            await delivery.store(transaction);
          }
          await transaction
            .insertInto('carrierDeliveries')
            .values({
              id,
              fingerprint,
              sessionId,
              expiresAt: new Date(clock.now() + retentionMs),
            })
            .execute();
        });
      } catch (error) {
        if (!deferredIds.has(key)) {
          deferredIds.set(key, id);
          setTimeout(() => deferredIds.delete(key), retentionMs).unref();
        }
        throw error;
      }
      deferredIds.delete(key);
      return id;
    },

    async deleteRecords(ids) {
      await database
        .deleteFrom('carrierDeliveries')
        .where('id', 'in', ids)
        .execute();
    },
  };
}
