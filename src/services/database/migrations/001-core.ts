export const coreMigration: string[] = [
  'create table settings (key text primary key, value text not null)',
  `create table personas (
    id text primary key,
    name text not null,
    colour text not null,
    note text not null,
    expires_at integer,
    created_at integer not null
  )`,
  'create table persona_deletions (persona_id text primary key)',
  `create table lines (
    id text primary key,
    persona_id text not null references personas on delete cascade,
    keys blob not null
  )`,
  'create index lines_by_persona on lines (persona_id)',
  `create table numbers (
    line_id text primary key references lines on delete cascade,
    persona_id text not null unique,
    e164 text not null,
    country text not null,
    capabilities text not null
  )`,
  `create table addresses (
    line_id text primary key references lines on delete cascade,
    persona_id text not null,
    position integer not null,
    address text not null,
    status text not null,
    expires_at integer
  )`,
  'create index addresses_by_persona on addresses (persona_id, position)',
  `create table outbox_items (
    position integer primary key autoincrement,
    id text not null unique,
    persona_id text not null references personas on delete cascade,
    kind text not null,
    queue_key text not null,
    payload text not null,
    enqueued_at integer not null
  )`,
  'create index outbox_items_by_queue on outbox_items (queue_key, position)',
  `create table processed_envelopes (
    line_id text not null references lines on delete cascade,
    sender_line_id text not null,
    id text not null,
    accepted_at integer not null,
    primary key (line_id, sender_line_id, id)
  ) without rowid`,
  'create index processed_envelopes_by_age on processed_envelopes (accepted_at)',
  `create table unapplied_envelopes (
    position integer primary key,
    line_id text not null references lines on delete cascade,
    event_name text not null,
    envelope text not null
  )`,
];
