export const contactsMigration: string[] = [
  `create table contacts (
    id text primary key,
    persona_id text not null references personas on delete cascade,
    name text not null,
    e164 text,
    email text,
    is_app_user integer not null default 0,
    unique (persona_id, e164),
    unique (persona_id, email)
  )`,
  `create table blocked_parties (
    id text primary key,
    persona_id text not null references personas on delete cascade,
    kind text not null,
    value text not null collate nocase,
    line_id text,
    unique (persona_id, kind, value)
  )`,
  'create index blocked_parties_by_line on blocked_parties (persona_id, line_id)',
  `create table screening_switches (
    persona_id text primary key references personas on delete cascade,
    do_not_disturb integer not null,
    contacts_only integer not null
  )`,
  `create table screening_uploads (
    persona_id text primary key references personas on delete cascade,
    key text not null,
    revision integer not null,
    uploaded_revision integer not null
  )`,
  'create table push_registration (token text primary key)',
];
