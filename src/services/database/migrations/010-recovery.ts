export const recoveryMigration: string[] = [
  `create table backup_changes (
    revision integer primary key autoincrement,
    table_name text not null,
    row_key text not null,
    is_refused integer not null default 0,
    unique (table_name, row_key)
  )`,
  'create index backup_changes_by_refusal on backup_changes (is_refused)',
  `create table restore_records (
    id text primary key,
    table_name text not null,
    content text not null
  )`,
  'create index restore_records_by_table on restore_records (table_name)',
  // The backup looks up each file's owner.
  'create index backup_messages_by_file on messages (file_id) where file_id is not null',
  'create index backup_calls_by_file on calls (voicemail_file_id) where voicemail_file_id is not null',
  'create index backup_draft_files_by_file on mail_draft_files (file_id)',
];
