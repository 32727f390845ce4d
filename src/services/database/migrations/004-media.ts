export const mediaMigration: string[] = [
  `create table media_files (
    id text primary key,
    persona_id text not null references personas on delete cascade,
    kind text not null,
    state text not null,
    name text not null,
    mime_type text not null,
    size_bytes integer not null,
    width integer,
    height integer,
    duration_ms integer,
    key text not null,
    upload_id text not null,
    waveform text,
    thumbnail text
  )`,
  'create index media_files_by_persona on media_files (persona_id)',
  `create index queued_media_files on media_files (state) where state = 'queued'`,
  `create table media_file_owners (
    file_id text primary key,
    owner_count integer not null
  ) without rowid`,
  // file_id has no foreign key, because the row is needed to delete the upload of a deleted file.
  `create table private_uploads (
    file_id text primary key,
    persona_id text not null references personas on delete cascade,
    upload_id text not null,
    is_complete integer not null
  ) without rowid`,
  'create table media_file_deletions (file_id text not null)',
  'create index media_file_deletions_by_file on media_file_deletions (file_id)',
  `create trigger queue_media_file_deletion after delete on media_files begin
    insert into media_file_deletions values (old.id);
  end`,
];

/** Makes each row of `table` an owner of the file whose id is in `column`, which may be null. */
export function createFileOwnerTriggers(
  table: string,
  column: string,
): string[] {
  const addOwner = `
    insert into media_file_owners select new.${column}, 1 where new.${column} is not null
      on conflict (file_id) do update set owner_count = owner_count + 1;`;
  const removeOwner = `
    update media_file_owners set owner_count = owner_count - 1 where file_id = old.${column};
    delete from media_files where id in (
      select file_id from media_file_owners where file_id = old.${column} and owner_count = 0
    );
    delete from media_file_owners where file_id = old.${column} and owner_count = 0;`;
  return [
    `create trigger ${table}_${column}_inserted after insert on ${table}
      when new.${column} is not null begin ${addOwner} end`,
    `create trigger ${table}_${column}_updated after update of ${column} on ${table}
      when new.${column} is not old.${column} begin ${addOwner} ${removeOwner} end`,
    `create trigger ${table}_${column}_deleted after delete on ${table}
      when old.${column} is not null begin ${removeOwner} end`,
  ];
}
