import { sql } from 'kysely';
import { waitUntil } from './waitUntil';

export function waitForBlockedSessions(database, expectedCount = 1) {
  return waitUntil(async () => {
    const { rows } = await sql`
      select from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'
    `.execute(database);
    return rows.length >= expectedCount;
  });
}
