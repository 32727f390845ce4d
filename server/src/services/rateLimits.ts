import { sql } from 'kysely';
import type { Clock } from '../../../common/clock';
import { AppError } from '../../../common/errors';
import type { Config } from '../config';
import type { ServerCrypto } from './crypto';
import type { Database } from './database';
import { EVERY_MINUTE } from './jobs';
import type { Jobs } from './jobs';

/** A fixed window that opens at a subject's first use. */
export interface RateLimit {
  name: string;
  /** Before RATE_LIMIT_MULTIPLIER. */
  maxCount: number;
  windowMs: number;
}

interface ConsumeOptions {
  count?: number;
  /** Required inside a transaction; a rollback then refunds the use. */
  transaction?: Database;
}

export interface RateLimits {
  /** Throws RATE_LIMITED past the limit. `subject`, such as an account id or a request's `networkKey`, is stored as a keyed hash. */
  consume(
    limit: RateLimit,
    subject: string,
    options?: ConsumeOptions,
  ): Promise<void>;
}

interface Dependencies {
  config: Config;
  clock: Clock;
  database: Database;
  crypto: ServerCrypto;
  jobs: Jobs;
}

export function createRateLimits(dependencies: Dependencies): RateLimits {
  const { config, clock, database, crypto, jobs } = dependencies;

  jobs.schedule('deleteExpiredRateLimitWindows', EVERY_MINUTE, () =>
    database
      .deleteFrom('rateLimitWindows')
      .where('expiresAt', '<=', new Date(clock.now()))
      .execute(),
  );

  async function consume(
    limit: RateLimit,
    subject: string,
    { count = 1, transaction = database }: ConsumeOptions = {},
  ): Promise<void> {
    const now = clock.now();
    const isExpired = sql`stored.expires_at <= ${new Date(now)}`;
    const { rows } = await sql<{ usedCount: number }>`
      insert into rate_limit_windows as stored (key_hash, used_count, expires_at)
      values (
        ${crypto.computeKeyedHash(`rate-limit:${limit.name}`, subject)},
        ${count},
        ${new Date(now + limit.windowMs)}
      )
      on conflict (key_hash) do update set
        used_count = excluded.used_count + case when ${isExpired} then 0 else stored.used_count end,
        expires_at = case when ${isExpired} then excluded.expires_at else stored.expires_at end
      returning used_count
    `.execute(transaction);

    const maxCount = Math.ceil(limit.maxCount * config.RATE_LIMIT_MULTIPLIER);
    if (rows.some(row => row.usedCount > maxCount)) {
      throw new AppError('RATE_LIMITED', `rate limit ${limit.name} exceeded`);
    }
  }

  return { consume };
}
