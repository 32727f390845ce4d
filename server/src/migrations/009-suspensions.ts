import { sql } from 'kysely';
import type { Kysely, Migration } from 'kysely';

const suspensionsSchema = sql`
  alter table lines add column is_suspended boolean not null default false;

  create table suspensions (
    account_id uuid not null references accounts on delete cascade,
    line_name text not null,
    primary key (account_id, line_name)
  );
`;

export const suspensionsMigration: Migration = {
  async up(database: Kysely<unknown>): Promise<void> {
    await suspensionsSchema.execute(database);
  },
};
