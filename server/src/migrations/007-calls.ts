import { sql } from 'kysely';
import type { Kysely, Migration } from 'kysely';

const callsSchema = sql`
  -- Unlogged, so that no trace of a call reaches the write-ahead log or a replica.
  create unlogged table call_legs (
    id uuid primary key,
    account_hash bytea unique,
    process_id uuid not null,
    expires_at timestamptz not null,
    encrypted_leg bytea not null
  );

  create table voicemails (
    id uuid primary key,
    line_id uuid not null references lines on delete cascade,
    blob_id uuid not null references blobs on delete cascade
  );
  create index on voicemails (line_id);
  create index on voicemails (blob_id);
  create trigger count_blob_owners
    after insert or delete or update of blob_id on voicemails
    for each row execute function count_blob_owners();
`;

export const callsMigration: Migration = {
  async up(database: Kysely<unknown>): Promise<void> {
    await callsSchema.execute(database);
  },
};
