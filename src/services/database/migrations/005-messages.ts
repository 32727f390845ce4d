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
    closed_reason text,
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
  `create table messages (
    position integer primary key autoincrement,
    id text not null unique,
    persona_id text not null,
    conversation_id text not null references conversations on delete cascade,
    author_id text not null,
    content_id text not null,
    sender text not null,
    is_outgoing integer not null,
    kind text not null,
    text text not null,
    status text not null,
    failure_code text,
    is_unread integer not null,
    sent_at integer not null,
    edited_at integer,
    deleted_at integer,
    unique (persona_id, author_id, content_id)
  )`,
  'create index messages_by_conversation on messages (conversation_id, position)',
  'create index unread_messages on messages (conversation_id, is_unread) where is_unread = 1',
  `create table message_recipients (
    message_id text not null references messages (id) on delete cascade,
    line_id text not null,
    is_delivered integer not null default 0,
    primary key (message_id, line_id)
  ) without rowid`,
  `create table pending_receipts (
    message_id text primary key references messages (id) on delete cascade,
    conversation_id text not null references conversations on delete cascade
  ) without rowid`,
  'create index pending_receipts_by_conversation on pending_receipts (conversation_id)',
];
