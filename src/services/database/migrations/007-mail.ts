import { createFileOwnerTriggers } from './004-media';
import { createBulkDeletionTrigger } from './005-messages';

const COUNT_NEW_ROW = `
  insert into mail_unread_counts select new.persona_id, new.list_name, 1 where new.is_read = 0
    on conflict (persona_id, list_name) do update set unread_count = unread_count + 1;`;
const DISCOUNT_OLD_ROW = `
  update mail_unread_counts set unread_count = unread_count - 1
    where old.is_read = 0 and persona_id = old.persona_id and list_name = old.list_name;`;

export const mailMigration: string[] = [
  `create table mails (
    position integer primary key autoincrement,
    id text not null unique,
    persona_id text not null references personas on delete cascade,
    line_id text not null,
    folder text not null,
    is_promotion integer not null,
    list_name text generated always as (
      iif(folder = 'inbox' and is_promotion = 1, 'promotions', folder)
    ) stored,
    sequence integer not null,
    received_at integer not null,
    is_read integer not null,
    summary text not null,
    delivery_status text,
    failures text not null default '[]',
    unsent_recipients text
  )`,
  'create index mails_by_list on mails (persona_id, list_name, sequence)',
  `create table mail_bodies (
    mail_id text primary key references mails (id) on delete cascade,
    body text not null
  )`,
  `create table mail_files (
    mail_id text not null references mails (id) on delete cascade,
    part_index integer not null,
    file_id text not null,
    primary key (mail_id, part_index)
  ) without rowid`,
  ...createFileOwnerTriggers('mail_files', 'file_id'),
  // mail_id has no foreign key, because a pending deletion outlives its row.
  `create table mail_pending_changes (
    position integer primary key autoincrement,
    mail_id text not null unique,
    persona_id text not null references personas on delete cascade
  )`,
  // Not a setting: a cursor restored from a backup would skip the mail before it.
  `create table mail_sync_state (
    id integer primary key check (id = 1),
    cursor integer not null,
    is_filled integer not null
  )`,
  'insert into mail_sync_state values (1, 0, 0)',
  // mail_id has no foreign key, because a restore imports these rows before it fetches the mail.
  `create table mail_pinned_keys (
    mail_id text not null,
    persona_id text not null references personas on delete cascade,
    address text not null,
    identity_public_key text not null,
    primary key (mail_id, address)
  ) without rowid`,
  'create index mail_pinned_keys_by_address on mail_pinned_keys (persona_id, address)',
  `create table mail_drafts (
    id text primary key,
    persona_id text not null references personas on delete cascade,
    content text not null,
    updated_at integer not null
  )`,
  'create index mail_drafts_by_persona on mail_drafts (persona_id, updated_at)',
  `create table mail_draft_files (
    draft_id text not null references mail_drafts on delete cascade,
    file_id text not null,
    position integer not null,
    primary key (draft_id, file_id)
  ) without rowid`,
  ...createFileOwnerTriggers('mail_draft_files', 'file_id'),

  `create table mail_unread_counts (
    persona_id text not null references personas on delete cascade,
    list_name text not null,
    unread_count integer not null,
    primary key (persona_id, list_name)
  ) without rowid`,
  `create virtual table mail_search using fts5 (
    parties, subject, body, tokenize = 'unicode61 remove_diacritics 2'
  )`,
  `insert into mail_search (mail_search, rank) values ('secure-delete', 1)`,
  `create trigger mail_inserted after insert on mails begin
    ${COUNT_NEW_ROW}
    insert into mail_search (rowid, parties, subject, body) values (
      new.position,
      (select group_concat(value, ' ') from json_tree(new.summary) where key in ('name', 'address')),
      new.summary ->> 'subject',
      new.summary ->> 'preview'
    );
  end`,
  `create trigger mail_updated after update of folder, is_read on mails begin
    ${DISCOUNT_OLD_ROW} ${COUNT_NEW_ROW}
  end`,
  `create trigger mail_deleted after delete on mails begin
    ${DISCOUNT_OLD_ROW}
    delete from mail_search where rowid = old.position;
    delete from mail_pinned_keys where mail_id = old.id;
  end`,
  createBulkDeletionTrigger(
    { table: 'mails', searchTable: 'mail_search' },
    'delete_persona_mails',
    'delete on personas',
    'persona_id = old.id',
  ),
];
