import { sql } from 'kysely';
import type { Database } from '../../server/src/services/database';

/** Every row of every table, the job queue's included, as `table: json`. */
export async function dumpRows(
  database: Database,
  excludedTables: string[] = [],
): Promise<string[]> {
  const lines: string[] = [];
  for (const { schema, name } of await database.introspection.getTables()) {
    if (!excludedTables.includes(name)) {
      const { rows } = await sql<{ json: string }>`
        select to_json(stored)::text as json
        from ${sql.table(`${schema}.${name}`)} as stored
      `.execute(database);
      lines.push(...rows.map(row => `${name}: ${row.json}`));
    }
  }
  return lines;
}
