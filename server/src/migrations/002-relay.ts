import { sql } from 'kysely';
import type { Kysely, Migration } from 'kysely';

const relaySchema = sql`
  create sequence connection_numbers;

  -- No foreign keys: an envelope outlives its sender's line, and a recipient
  -- deleted during a group commit must not fail everybody else's envelopes.
  create table envelopes (
    sequence bigint generated always as identity,
    accepted_at timestamptz not null,
    recipient_account_id uuid not null,
    recipient_line_id uuid not null,
    sender_line_id uuid not null,
    id uuid not null,
    sender_e164 text,
    event_name text not null,
    body bytea not null,
    primary key (recipient_account_id, sequence),
    unique (recipient_line_id, sender_line_id, id)
  );
  alter table envelopes alter body set storage external;
  create index on envelopes (accepted_at);

  create function delete_line_envelopes() returns trigger language plpgsql as $$
  begin
    delete from envelopes where recipient_line_id = old.id;
    return null;
  end $$;
  create trigger delete_envelopes after delete on lines
    for each row execute function delete_line_envelopes();

  create table closed_queues (
    recipient_line_id uuid not null,
    sender_line_id uuid not null,
    expires_at timestamptz not null,
    primary key (recipient_line_id, sender_line_id)
  );
`;

const prekeySchema = sql`
  create table signed_prekeys (
    line_id uuid primary key references lines on delete cascade,
    signed_prekey jsonb not null,
    last_resort_kem_prekey jsonb not null,
    served_prekeys jsonb,
    served_until timestamptz not null default 'epoch',
    vacancy_count integer not null default 0
  );

  create table one_time_prekeys (
    line_id uuid not null references lines on delete cascade,
    kind text not null check (kind in ('curve', 'signed', 'kem')),
    id integer not null,
    public_key text not null,
    signature text,
    is_claimed boolean not null default false,
    claimable_at timestamptz not null default 'epoch',
    primary key (line_id, kind, id)
  );
`;

const screeningSchema = sql`
  create table screening_settings (
    persona_id uuid primary key references personas on delete cascade,
    encrypted_key bytea not null,
    do_not_disturb boolean not null default false,
    contacts_only boolean not null default false
  );

  create table screening_hashes (
    persona_id uuid not null references screening_settings on delete cascade,
    hash text collate "C" not null,
    list text not null check (list in ('blocked', 'contacts')),
    primary key (persona_id, hash, list)
  );
`;

const routingRevisionSchema = sql`
  create function raise_routing_revision() returns trigger language plpgsql as $$
  begin
    update personas set routing_revision = routing_revision + 1
      where id = coalesce(new.persona_id, old.persona_id);
    return null;
  end $$;
  create trigger raise_routing_revision after update or delete on lines
    for each row when (old.e164 is not null)
    execute function raise_routing_revision();
  -- Every change to screening_hashes also writes the persona's settings.
  create trigger raise_routing_revision
    after insert or update or delete on screening_settings
    for each row execute function raise_routing_revision();
`;

const pushSchema = sql`
  create table push_tokens (
    account_id uuid primary key references accounts on delete cascade,
    encrypted_token bytea not null
  );
`;

export const relayMigration: Migration = {
  async up(database: Kysely<unknown>): Promise<void> {
    await relaySchema.execute(database);
    await prekeySchema.execute(database);
    await screeningSchema.execute(database);
    await routingRevisionSchema.execute(database);
    await pushSchema.execute(database);
  },
};
