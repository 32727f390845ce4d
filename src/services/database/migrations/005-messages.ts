import { createFileOwnerTriggers } from './004-media';

/** A private-use character, so that no typed prefix matches the token. */
const PERSONA_TOKEN_PREFIX = '\ue000';
/** Each prefix of the token is indexed, so it is short. Two personas can share one. */
const PERSONA_TOKEN_ID_LENGTH = 3;

/** The term that narrows a search of `message_search` to a persona. */
export const getPersonaToken = (personaId: string): string =>
  PERSONA_TOKEN_PREFIX + personaId.slice(0, PERSONA_TOKEN_ID_LENGTH);

const selectIndexedValues = (rowName: 'new' | 'old'): string => `
  ${rowName}.position, ${rowName}.text,
  '${PERSONA_TOKEN_PREFIX}' || substr(${rowName}.persona_id, 1, ${PERSONA_TOKEN_ID_LENGTH})
  where ${rowName}.text <> ''`;

const indexNewText = `
  insert into message_search (rowid, text, persona_token)
    select ${selectIndexedValues('new')};`;

const unindexOldText = `
  insert into message_search (message_search, rowid, text, persona_token)
    select 'delete', ${selectIndexedValues('old')};`;

const BULK_DELETION_ROW_COUNT = 100;
const MESSAGE_TABLES = { table: 'messages', searchTable: 'message_search' };

/** Secure-delete costs milliseconds a row. For many rows, one full merge erases their words sooner. */
export const createBulkDeletionTrigger = (
  { table, searchTable }: { table: string; searchTable: string },
  name: string,
  event: string,
  filter: string,
): string => `
  create trigger ${name} before ${event}
  when exists (select 1 from ${table} where ${filter} limit 1 offset ${BULK_DELETION_ROW_COUNT})
  begin
    insert into ${searchTable} (${searchTable}, rank) values ('secure-delete', 0);
    delete from ${table} where ${filter};
    insert into ${searchTable} (${searchTable}) values ('optimize');
    insert into ${searchTable} (${searchTable}, rank) values ('secure-delete', 1);
  end`;

export const messagesMigration: string[] = [
  // own_line_id has no foreign key, so that history outlives a change of number.
  `create table conversations (
    id text primary key,
    persona_id text not null references personas on delete cascade,
    own_line_id text not null,
    thread_key text not null,
    transport text,
    is_group integer not null default 0,
    title text,
    is_accepted integer not null default 0,
    is_held integer not null default 0,
    closed_reason text,
    timer_ms integer,
    timer_sequence integer not null default 0,
    draft text not null default '',
    last_position integer,
    unique (own_line_id, thread_key)
  )`,
  'create index conversations_by_persona on conversations (persona_id, last_position)',
  `create table conversation_members (
    conversation_id text not null references conversations on delete cascade,
    party text not null,
    line_id text,
    primary key (conversation_id, party)
  ) without rowid`,
  'create index conversation_members_by_party on conversation_members (party)',
  `create table group_states (
    conversation_id text primary key references conversations on delete cascade,
    group_id text not null,
    state text not null
  )`,
  `create table messages (
    position integer primary key autoincrement,
    sequence integer not null,
    envelope_sequence integer,
    id text not null unique,
    persona_id text not null,
    conversation_id text not null references conversations on delete cascade,
    author_id text not null,
    content_id text not null,
    sender text not null,
    is_outgoing integer not null,
    kind text not null,
    text text not null,
    file_id text,
    location text,
    notice text,
    quoted_author_id text,
    quoted_content_id text,
    is_incomplete integer not null default 0,
    status text not null,
    failure_code text,
    is_unread integer not null,
    sent_at integer not null,
    revision integer not null default 0,
    edited_at integer,
    deleted_at integer,
    timer_ms integer,
    expires_at integer,
    unique (persona_id, author_id, content_id)
  )`,
  'create index messages_by_conversation on messages (conversation_id, sequence, position)',
  'create index unread_messages on messages (conversation_id, is_unread) where is_unread = 1',
  "create index failed_messages on messages (conversation_id, status) where status = 'failed'",
  'create index expiring_messages on messages (expires_at) where expires_at is not null',
  ...createFileOwnerTriggers('messages', 'file_id'),
  // A prefix of an indexed length reads only the newest matches. Any other reads them all.
  `create virtual table message_search using fts5 (
    text, persona_token, content = '', columnsize = 0,
    tokenize = 'unicode61 remove_diacritics 2', prefix = '1 2 3 4 5 6 7 8'
  )`,
  // Without secure-delete, the words of a deleted message stay in the index until a merge.
  "insert into message_search (message_search, rank) values ('secure-delete', 1)",
  `create trigger index_message after insert on messages begin ${indexNewText} end`,
  `create trigger reindex_message after update of text on messages
    begin ${unindexOldText} ${indexNewText} end`,
  `create trigger unindex_message after delete on messages begin ${unindexOldText} end`,
  createBulkDeletionTrigger(
    MESSAGE_TABLES,
    'delete_persona_messages',
    'delete on personas',
    'persona_id = old.id',
  ),
  createBulkDeletionTrigger(
    MESSAGE_TABLES,
    'delete_conversation_messages',
    'delete on conversations',
    'conversation_id = old.id',
  ),
  createBulkDeletionTrigger(
    MESSAGE_TABLES,
    'delete_unlisted_messages',
    'update of last_position on conversations',
    "new.last_position is null and conversation_id = old.id and kind <> 'notice'",
  ),
  `create table message_reactions (
    message_id text not null references messages (id) on delete cascade,
    author_id text not null,
    sender text not null,
    is_own integer not null,
    emoji text,
    revision integer not null,
    primary key (message_id, author_id)
  ) without rowid`,
  `create table outgoing_updates (
    id text primary key,
    line_id text not null references lines on delete cascade,
    type text not null,
    message_id text references messages (id) on delete cascade,
    target_author_id text not null,
    target_content_id text not null,
    peers text not null,
    created_at integer not null
  )`,
  'create index outgoing_updates_by_message on outgoing_updates (message_id)',
  `create table deferred_contents (
    line_id text not null references lines on delete cascade,
    dependency_key text not null,
    peer_line_id text not null,
    peer_e164 text not null,
    content_id text not null,
    content text not null,
    sequence integer not null,
    accepted_at integer not null,
    expires_at integer not null,
    primary key (line_id, peer_line_id, content_id)
  )`,
  'create index deferred_contents_by_dependency on deferred_contents (line_id, dependency_key)',
  `create table message_recipients (
    message_id text not null references messages (id) on delete cascade,
    line_id text not null,
    e164 text not null,
    is_delivered integer not null default 0,
    primary key (message_id, line_id)
  ) without rowid`,
  `create table pending_receipts (
    message_id text primary key references messages (id) on delete cascade,
    conversation_id text not null references conversations on delete cascade,
    author_id text not null
  ) without rowid`,
  'create index pending_receipts_by_author on pending_receipts (conversation_id, author_id)',
  // content_id has no foreign key, because the message may disappear before it is confirmed.
  `create table unconfirmed_uploads (
    line_id text not null references lines on delete cascade,
    content_id text not null,
    peer_line_id text not null,
    upload_id text not null,
    created_at integer not null,
    primary key (line_id, content_id, peer_line_id)
  ) without rowid`,
];
