export const sessionsMigration: string[] = [
  `create table peer_records (
    line_id text not null references lines on delete cascade,
    peer_line_id text not null,
    record blob not null,
    primary key (line_id, peer_line_id)
  )`,
  `create table prekeys (
    line_id text not null references lines on delete cascade,
    algorithm text not null,
    id integer not null,
    is_one_time integer not null,
    secret blob not null,
    replaced_at integer,
    primary key (line_id, algorithm, id)
  ) without rowid`,
  `create table prekey_publications (
    line_id text primary key references lines on delete cascade,
    signed_prekeys text not null,
    rotates_at integer not null
  )`,
  `create table pending_envelopes (
    line_id text not null references lines on delete cascade,
    transmission_id text not null,
    peer_line_id text not null,
    id text not null,
    body text not null,
    created_at integer not null,
    primary key (line_id, transmission_id, peer_line_id)
  )`,
];
