import { sql } from 'kysely';
import type { Logger } from 'pino';
import { MINUTE_MS, SECOND_MS } from '../../../../common/clock';
import type { Database } from '../database';

const HEARTBEAT_INTERVAL_MS = 10 * SECOND_MS;
const HEARTBEAT_TIMEOUT_MS = MINUTE_MS;

export interface HeartbeatDependencies {
  database: Database;
  logger: Logger;
}

/**
 * Marks `workerPoolId` as alive and unlocks the jobs of dead processes, which
 * graphile-worker alone leaves locked for four hours. Resolves to a stop function.
 */
export async function startHeartbeat(
  { database, logger }: HeartbeatDependencies,
  workerPoolId: string,
): Promise<() => void> {
  async function sendHeartbeat(): Promise<void> {
    try {
      await sql`
        insert into job_heartbeats (worker_pool_id, expires_at)
        values (${workerPoolId}, now() + ${HEARTBEAT_TIMEOUT_MS} * interval '1 millisecond')
        on conflict (worker_pool_id) do update set expires_at = excluded.expires_at
      `.execute(database);
      // A worker pool can claim a job and die before its first heartbeat is stored.
      await sql`
        with expired as (
          delete from job_heartbeats where expires_at < now() returning worker_pool_id
        ), unregistered as (
          select locked_by from graphile_worker.jobs
          where locked_at < now() - ${HEARTBEAT_TIMEOUT_MS} * interval '1 millisecond'
            and locked_by not in (select worker_pool_id from job_heartbeats)
        )
        select graphile_worker.force_unlock_workers(array[worker_pool_id])
        from (table expired union table unregistered) as dead
      `.execute(database);
    } catch (error) {
      logger.warn({ err: error }, 'job heartbeat failed');
    }
  }

  await sendHeartbeat();
  const timer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
  return () => clearInterval(timer);
}
