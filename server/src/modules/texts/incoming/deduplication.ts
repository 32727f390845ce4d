import type { ServerContext } from '../../../context';
import { EVERY_MINUTE } from '../../../services/jobs';
import { lockByHash } from '../locks';
import type { PreparedDelivery } from './delivery';

interface DeliveryIdentity {
  /** Any JSON values that a repeat of the delivery shares. */
  fields: unknown[];
  /** Equal deliveries in one session are distinct texts, because a carrier repeats only after a session ends. */
  sessionId: string;
  retentionMs: number;
}

export interface Deduplication {
  /** Stores `delivery` unless another session has, and resolves to the id of its record. */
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

  return {
    storeOnce: ({ fields, sessionId, retentionMs }, delivery) =>
      database.transaction().execute(async transaction => {
        const fingerprint = crypto.computeKeyedHash(
          'carrier-delivery',
          JSON.stringify(fields),
        );
        await lockByHash(transaction, fingerprint);
        const repeated = await transaction
          .deleteFrom('carrierDeliveries')
          .where('id', '=', query =>
            query
              .selectFrom('carrierDeliveries')
              .select('id')
              .where('fingerprint', '=', fingerprint)
              .where('sessionId', '!=', sessionId)
              .where('expiresAt', '>', new Date(clock.now()))
              .limit(1),
          )
          .returning('id')
          .executeTakeFirst();
        if (!repeated) {
          await delivery.store(transaction);
        }
        const { id } = await transaction
          .insertInto('carrierDeliveries')
          .values({
            fingerprint,
            sessionId,
            expiresAt: new Date(clock.now() + retentionMs),
          })
          .returning('id')
          .executeTakeFirstOrThrow();
        return id;
      }),

    async deleteRecords(ids) {
      await database
        .deleteFrom('carrierDeliveries')
        .where('id', 'in', ids)
        .execute();
    },
  };
}
