import { sql } from 'kysely';
import type { RawBuilder, SqlBool } from 'kysely';
import { AppError } from '../../../../common/errors';
import type { Tables } from './tables';

/** The condition that `table.expires_at` is null or after `now`. */
export function isUnexpired(
  table: keyof Tables,
  now: number,
): RawBuilder<SqlBool> {
  const expiresAt = sql.ref(`${table}.expiresAt`);
  return sql`(${expiresAt} is null or ${expiresAt} > ${new Date(now)})`;
}

/** Rejects a past expiry, which would irreversibly delete its subject at once. */
export function parseExpiry(
  expiresAt: number | null,
  now: number,
): Date | null {
  if (expiresAt === null) {
    return null;
  }
  if (expiresAt <= now) {
    throw new AppError('INVALID_REQUEST', 'expiresAt must be in the future');
  }
  return new Date(expiresAt);
}
