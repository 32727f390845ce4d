import { sql } from 'kysely';
import type { Transaction } from '../../services/database';

/** Serialises transactions on every process by `hash`, until this one ends. */
export async function lockByHash(
  transaction: Transaction,
  hash: Buffer,
): Promise<void> {
  const key = hash.readBigInt64BE().toString();
  await sql`select pg_advisory_xact_lock(${key}::bigint)`.execute(transaction);
}
