import { sql } from 'kysely';
import type { Kysely, Migration } from 'kysely';

const serviceSchema = sql`
  create table server_key (fingerprint bytea not null);
  create unique index server_key_single_row on server_key ((true));

  create table job_heartbeats (
    worker_pool_id text primary key,
    expires_at timestamptz not null
  );

  create table request_nonces (
    nonce_hash bytea primary key,
    expires_at timestamptz not null
  );
  create index on request_nonces (expires_at);

  create table rate_limit_windows (
    key_hash bytea primary key,
    used_count bigint not null,
    expires_at timestamptz not null
  );
  create index on rate_limit_windows (expires_at);

  create table blobs (
    id uuid primary key,
    expires_at timestamptz,
    owner_count integer not null default 0,
    delete_after timestamptz
  );
  create index on blobs (delete_after) where delete_after is not null;

  -- Row trigger for any table with a blob_id column; see services/blobs.
  create function count_blob_owners() returns trigger language plpgsql as $$
  begin
    update blobs
      set owner_count = owner_count + 1, delete_after = expires_at
      where id = new.blob_id;
    -- Skips a blob marked for collection: the collector locks it first and then waits for its owners.
    update blobs
      set owner_count = owner_count - 1,
        delete_after = case when owner_count = 1 then 'epoch' else delete_after end
      where id = old.blob_id and delete_after is distinct from 'epoch';
    return null;
  end $$;
`;

const accountSchema = sql`
  create table accounts (
    id uuid primary key default gen_random_uuid(),
    device_public_key bytea not null unique,
    recovery_public_key bytea not null unique,
    encrypted_backup_keyring text not null,
    created_at timestamptz not null
  );

  create table personas (
    id uuid primary key,
    sequence bigint generated always as identity,
    account_id uuid not null references accounts on delete cascade,
    encrypted_details text not null,
    routing_revision integer not null default 0,
    expires_at timestamptz,
    created_at timestamptz not null
  );
  create index on personas (account_id);
  create index on personas (expires_at) where expires_at is not null;

  create table numbers (
    e164 text collate "C" primary key,
    country text not null,
    has_voice boolean not null,
    has_sms boolean not null,
    has_mms boolean not null,
    provider_ref text,
    available_at timestamptz default 'epoch',
    sample_key double precision not null default random()
  );
  create index on numbers (country, sample_key) where available_at is not null;

  create table lines (
    id uuid primary key,
    sequence bigint generated always as identity,
    persona_id uuid not null references personas on delete cascade,
    e164 text collate "C" unique references numbers,
    address text unique,
    identity_public_key text not null,
    inbox_public_key text not null,
    inbox_key_signature text not null,
    encrypted_keys text not null,
    expires_at timestamptz,
    is_stopped boolean not null default false,
    check (num_nonnulls(e164, address) = 1),
    check (e164 is null or expires_at is null)
  );
  create index on lines (persona_id);
  create unique index lines_one_number on lines (persona_id)
    where e164 is not null;
  create unique index lines_one_address on lines (persona_id)
    where address is not null and not is_stopped;

  create table issued_addresses (address_hash bytea primary key);
`;

export const coreMigration: Migration = {
  async up(database: Kysely<unknown>): Promise<void> {
    await serviceSchema.execute(database);
    await accountSchema.execute(database);
  },
};
