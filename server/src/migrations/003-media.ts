import { sql } from 'kysely';
import type { Kysely, Migration } from 'kysely';

const mediaSchema = sql`
  create table uploads (
    id uuid primary key,
    persona_id uuid not null references personas on delete cascade,
    size_bytes integer not null,
    expires_at timestamptz,
    is_incoming boolean not null
  );
  create index on uploads (persona_id);
  create index on uploads (expires_at);

  create table upload_parts (
    upload_id uuid not null references uploads on delete cascade,
    part_index integer not null,
    blob_id uuid not null references blobs on delete cascade,
    primary key (upload_id, part_index)
  );
  create index on upload_parts (blob_id);
  create trigger count_blob_owners
    after insert or delete or update of blob_id on upload_parts
    for each row execute function count_blob_owners();
`;

export const mediaMigration: Migration = {
  async up(database: Kysely<unknown>): Promise<void> {
    await mediaSchema.execute(database);
  },
};
