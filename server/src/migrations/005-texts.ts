import { sql } from 'kysely';
import type { Kysely, Migration } from 'kysely';

const outgoingSchema = sql`
  -- line_id does not cascade: a last text still leaves after its persona is deleted.
  create table outgoing_texts (
    id uuid primary key default gen_random_uuid(),
    sequence bigint generated always as identity,
    account_id uuid not null references accounts on delete cascade,
    line_id uuid references lines on delete set null,
    message_id uuid not null,
    recipient_index smallint not null,
    channel text not null check (channel in ('sms', 'mms', 'internal')),
    state text not null check (state in ('queued', 'sent', 'delivered', 'failed')),
    thread_hash bytea,
    encrypted_content bytea,
    accepted_segment_count smallint not null default 0,
    attempt_count integer not null default 0,
    next_attempt_at timestamptz,
    queued_at timestamptz not null,
    unique (line_id, message_id, recipient_index)
  );
  create index on outgoing_texts (channel, next_attempt_at) where state = 'queued';
  create index on outgoing_texts (thread_hash, sequence) where state = 'queued';
  create index on outgoing_texts (account_id);
  create index on outgoing_texts (queued_at);

  -- Only a thread's oldest queued text has a next_attempt_at. Both triggers rely on lockAccountTexts.
  create function defer_later_text() returns trigger language plpgsql as $$
  begin
    if exists (
      select from outgoing_texts where state = 'queued' and thread_hash = new.thread_hash
    ) then
      new.next_attempt_at = null;
    end if;
    return new;
  end $$;
  create trigger defer_later_text before insert on outgoing_texts
    for each row when (new.state = 'queued') execute function defer_later_text();

  create function schedule_next_text() returns trigger language plpgsql as $$
  begin
    update outgoing_texts set next_attempt_at = queued_at
      where next_attempt_at is null and id = (
        select id from outgoing_texts
        where state = 'queued' and thread_hash = old.thread_hash
        order by sequence limit 1
      );
    return null;
  end $$;
  create trigger schedule_next_text after update of state on outgoing_texts
    for each row when (old.state = 'queued' and new.state <> 'queued')
    execute function schedule_next_text();

  create table text_receipts (
    carrier_id_hash bytea primary key,
    text_id uuid references outgoing_texts on delete cascade,
    outcome text,
    created_at timestamptz not null
  );
  create index on text_receipts (text_id, created_at);

  create table text_files (
    blob_id uuid primary key references blobs on delete cascade,
    persona_id uuid not null references personas on delete cascade
  );
  create index on text_files (persona_id);
  create trigger count_blob_owners
    after insert or delete or update of blob_id on text_files
    for each row execute function count_blob_owners();
`;

const incomingSchema = sql`
  create table text_segments (
    text_hash bytea not null,
    position smallint not null,
    segment_count smallint not null,
    line_id uuid not null references lines on delete cascade,
    checksum bytea not null,
    sealed_segment bytea not null,
    is_silent boolean not null,
    received_at timestamptz not null,
    primary key (text_hash, position)
  );
  create index on text_segments (line_id);
  create index on text_segments (received_at);

  create table carrier_deliveries (
    id uuid primary key default gen_random_uuid(),
    fingerprint bytea not null,
    session_id uuid not null,
    expires_at timestamptz not null
  );
  create index on carrier_deliveries (fingerprint);
  create index on carrier_deliveries (expires_at);
`;

export const textsMigration: Migration = {
  async up(database: Kysely<unknown>): Promise<void> {
    await outgoingSchema.execute(database);
    await incomingSchema.execute(database);
  },
};
