import { PENDING_SEQUENCE } from '../../messages/repositories/messages';

export type BackupScope = 'essentials' | 'history';

/** The rows of `table` whose `column` equals the owned row's `ownedColumn`. */
export interface RowOwner {
  table: BackupTable;
  column: string;
  ownedColumn: string;
}

/** Names and expressions are SQL, and refer to a row by its table's name. */
export interface BackupTable {
  name: string;
  scope: BackupScope;
  /** Columns with a unique index. */
  key: string[];
  /** The persona with which the server deletes the record. */
  personaId: string;
  /** Only rows that satisfy the condition are backed up. Updating one of `columns` re-evaluates the rows they own. */
  filter?: { buildCondition(rowName: string): string; columns: string[] };
  /** Expressions that are backed up in place of these columns. */
  columnOverrides?: Record<string, string>;
  /** If given, a row is backed up only while one of its owners is. */
  owners?: RowOwner[];
  /** Runs after a restore has imported every table. Its changes are not uploaded. */
  afterRestore?: string;
}

function defineTable(
  scope: BackupScope,
  name: string,
  options: Partial<BackupTable> = {},
): BackupTable {
  return {
    name,
    scope,
    key: ['id'],
    personaId: `${name}.persona_id`,
    ...options,
  };
}

const selectPersonaId = (parentTable: string, column: string): string =>
  `(select persona_id from ${parentTable} where ${parentTable}.id = ${column})`;

const messages = defineTable('history', 'messages', {
  filter: {
    buildCondition: rowName => `${rowName}.timer_ms is null`,
    columns: ['timer_ms'],
  },
  // Days may have passed, so the user decides whether an unsent message still goes out.
  afterRestore: `update messages set
      status = 'failed',
      failure_code = 'NO_CONNECTION',
      sequence = iif(sequence < ${PENDING_SEQUENCE}, sequence, (
        select coalesce(max(sequence), 0) from messages as ordered
        where conversation_id = messages.conversation_id and sequence < ${PENDING_SEQUENCE}
      ))
    where status = 'sending'`,
});

const calls = defineTable('history', 'calls');

const mailDraftFiles = defineTable('history', 'mail_draft_files', {
  key: ['draft_id', 'file_id'],
  personaId: selectPersonaId('mail_drafts', 'mail_draft_files.draft_id'),
});

const mediaFiles = defineTable('history', 'media_files', {
  // Voicemail downloads by itself, and other files when they are tapped.
  afterRestore: `update media_files
    set state = iif(id in (select voicemail_file_id from calls), 'queued', 'remote')
    where state = 'stored'`,
  owners: [
    { table: messages, column: 'file_id', ownedColumn: 'id' },
    { table: calls, column: 'voicemail_file_id', ownedColumn: 'id' },
    { table: mailDraftFiles, column: 'file_id', ownedColumn: 'id' },
  ],
});

const defineConversationChild = (name: string, key: string[]): BackupTable =>
  defineTable('history', name, {
    key,
    personaId: selectPersonaId('conversations', `${name}.conversation_id`),
  });

const defineMessageChild = (name: string, key: string[]): BackupTable =>
  defineTable('history', name, {
    key,
    personaId: selectPersonaId('messages', `${name}.message_id`),
    owners: [{ table: messages, column: 'id', ownedColumn: 'message_id' }],
  });

/** In the order of a restore: each table follows those that it references. */
export const BACKUP_TABLES: BackupTable[] = [
  defineTable('essentials', 'settings', {
    key: ['key'],
    personaId: 'null',
    filter: {
      buildCondition: rowName =>
        `${rowName}.key not like 'device.%' and ${rowName}.key not in ('serverInfo', 'mailStorage')`,
      columns: [],
    },
  }),
  defineTable('essentials', 'contacts'),
  defineTable('essentials', 'blocked_parties'),
  defineTable('essentials', 'linked_cards', { key: ['persona_id'] }),
  defineTable('essentials', 'screening_switches', { key: ['persona_id'] }),
  defineTable('essentials', 'call_settings', { key: ['persona_id'] }),
  defineTable('essentials', 'mail_pinned_keys', {
    key: ['mail_id', 'address'],
  }),
  mediaFiles,
  defineTable('history', 'private_uploads', {
    key: ['file_id'],
    owners: [{ table: mediaFiles, column: 'id', ownedColumn: 'file_id' }],
  }),
  defineTable('history', 'conversations', {
    columnOverrides: {
      draft: "iif(conversations.timer_ms is null, conversations.draft, '')",
    },
    // The latest message may have been a disappearing one, whose position is now free.
    afterRestore: `update conversations set last_position = (
        select coalesce(max(position), 0) from messages where conversation_id = conversations.id
      ) where last_position is not null`,
  }),
  defineConversationChild('conversation_members', ['conversation_id', 'party']),
  defineConversationChild('group_states', ['conversation_id']),
  messages,
  defineMessageChild('message_reactions', ['message_id', 'author_id']),
  defineMessageChild('message_recipients', ['message_id', 'line_id']),
  defineMessageChild('pending_receipts', ['message_id']),
  defineTable('history', 'outgoing_updates', {
    personaId: selectPersonaId('lines', 'outgoing_updates.line_id'),
  }),
  calls,
  defineTable('history', 'unapplied_envelopes', {
    key: ['position'],
    personaId: selectPersonaId('lines', 'unapplied_envelopes.line_id'),
  }),
  defineTable('history', 'mail_drafts'),
  mailDraftFiles,
];

/** Every other local table, by the reason for leaving it out. */
export const EXCLUDED_TABLES = {
  copiedFromServer: [
    'personas',
    'lines',
    'numbers',
    'addresses',
    'credit_cache',
    'mails',
    'mail_bodies',
    'mail_files',
    'mail_sync_state',
  ],
  forwardSecret: [
    'peer_records',
    'prekeys',
    'prekey_publications',
    'pending_envelopes',
    'deferred_contents',
  ],
  rebuiltByTriggers: [
    'media_file_owners',
    'message_search',
    'mail_search',
    'mail_unread_counts',
  ],
  specificToPhone: [
    'persona_deletions',
    'outbox_items',
    'processed_envelopes',
    'screening_uploads',
    'push_registration',
    'media_file_deletions',
    'unconfirmed_uploads',
    'mail_pending_changes',
    'backup_changes',
    'restore_records',
  ],
};
