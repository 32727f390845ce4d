import { sql } from 'kysely';
import type { Kysely, Migration } from 'kysely';

const suspensionsSchema = sql`
  alter table lines add column is_suspended boolean not null default false;
`;

export const suspensionsMigration: Migration = {
  async up(database: Kysely<unknown>): Promise<void> {
    await suspensionsSchema.execute(database);
  },
};
