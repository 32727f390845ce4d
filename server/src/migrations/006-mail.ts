import { sql } from 'kysely';
import type { Kysely, Migration } from 'kysely';

const chunkColumns = sql`
  mail_id uuid not null,
  part_index smallint not null,
  chunk_index smallint not null,
  size_bytes integer not null,
  bytes bytea,
  blob_id uuid references blobs on delete cascade,
  check (num_nonnulls(bytes, blob_id) = 1)
`;

const mailboxSchema = sql`
  -- Drawn only under the account's lock, so an account's revisions commit in order.
  create sequence mail_revisions;

  create table mails (
    account_id uuid not null,
    id uuid not null,
    line_id uuid not null references lines on delete cascade,
    sequence bigint generated always as identity,
    revision bigint not null default nextval('mail_revisions'),
    folder text not null,
    size_bytes integer not null,
    received_at timestamptz not null,
    expires_at timestamptz,
    fingerprint text,
    sealed_summary bytea not null,
    sealed_sender bytea,
    sealed_failures bytea,
    delivery_status text,
    encrypted_state text,
    primary key (account_id, id)
  );
  create index on mails (account_id, revision);
  create index on mails (line_id, folder);
  create index on mails (account_id, sequence) where folder = 'blocked';
  create index on mails (expires_at) where expires_at is not null;
  create unique index on mails (fingerprint) where fingerprint is not null;
  create index on mails (received_at) where fingerprint is not null;

  create table mail_chunks (
    account_id uuid not null,
    ${chunkColumns},
    primary key (account_id, mail_id, part_index, chunk_index),
    foreign key (account_id, mail_id) references mails on delete cascade
  );
  -- Ciphertext does not compress.
  alter table mail_chunks alter bytes set storage external;
  create index on mail_chunks (blob_id) where blob_id is not null;
  create trigger count_blob_owners
    after insert or delete or update of blob_id on mail_chunks
    for each row execute function count_blob_owners();

  create table mail_deletions (
    account_id uuid not null,
    id uuid not null,
    line_id uuid not null references lines on delete cascade,
    revision bigint not null default nextval('mail_revisions'),
    is_sent_copy boolean not null,
    primary key (account_id, id)
  );
  create index on mail_deletions (account_id, revision);
  create index on mail_deletions (line_id);
`;

const storageSchema = sql`
  create table mail_storage (
    account_id uuid primary key references accounts on delete cascade,
    used_bytes bigint not null default 0,
    has_bounced boolean not null default false
  );

  create function add_mail_storage() returns trigger language plpgsql as $$
  begin
    insert into mail_storage as stored (account_id, used_bytes)
      select account_id, sum(size_bytes) from added group by account_id
      on conflict (account_id) do update
        set used_bytes = stored.used_bytes + excluded.used_bytes;
    return null;
  end $$;
  create trigger add_mail_storage after insert on mails
    referencing new table as added
    for each statement execute function add_mail_storage();

  -- Also runs when the deletion of a persona cascades.
  create function free_mail_storage() returns trigger language plpgsql as $$
  begin
    update mail_storage as stored
      set used_bytes = stored.used_bytes - freed.size_bytes, has_bounced = false
      from (
        select account_id, sum(size_bytes) as size_bytes
        from removed group by account_id
      ) as freed
      where stored.account_id = freed.account_id;
    return null;
  end $$;
  create trigger free_mail_storage after delete on mails
    referencing old table as removed
    for each statement execute function free_mail_storage();
`;

const sendingSchema = sql`
  create table mail_uploads (
    line_id uuid not null references lines on delete cascade,
    ${chunkColumns},
    expires_at timestamptz not null,
    primary key (line_id, mail_id, part_index, chunk_index)
  );
  create index on mail_uploads (blob_id) where blob_id is not null;
  create index on mail_uploads (expires_at);
  create trigger count_blob_owners
    after insert or delete or update of blob_id on mail_uploads
    for each row execute function count_blob_owners();

  create table queued_mails (
    account_id uuid not null,
    mail_id uuid not null,
    line_id uuid not null references lines on delete cascade,
    encrypted_envelope bytea not null,
    blob_id uuid not null references blobs on delete cascade,
    queued_at timestamptz not null,
    primary key (account_id, mail_id)
  );
  create index on queued_mails (line_id);
  create index on queued_mails (blob_id);
  create trigger count_blob_owners
    after insert or delete or update of blob_id on queued_mails
    for each row execute function count_blob_owners();
`;

export const mailMigration: Migration = {
  async up(database: Kysely<unknown>): Promise<void> {
    await mailboxSchema.execute(database);
    await storageSchema.execute(database);
    await sendingSchema.execute(database);
  },
};
