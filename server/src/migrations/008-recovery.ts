import { sql } from 'kysely';
import type { Kysely, Migration } from 'kysely';

const recoverySchema = sql`
  -- Names no account, and outlives it, so that a lost phone can always learn of its revocation.
  create table device_revocations (
    device_key_hash bytea primary key,
    signature text not null
  );

  create table backups (
    account_id uuid primary key references accounts on delete cascade,
    used_bytes bigint not null default 0
  );

  create table backup_records (
    account_id uuid not null references backups on delete cascade,
    id bytea not null,
    persona_id uuid references personas on delete cascade,
    ciphertext bytea not null,
    -- The minimum stands for a row's overhead, so that the quota also bounds the row count.
    size_bytes integer generated always as (greatest(length(ciphertext), 200)) stored,
    primary key (account_id, id)
  );
  create index on backup_records (persona_id);

  create function count_backup_bytes() returns trigger language plpgsql as $$
  begin
    update backups set used_bytes = used_bytes + tg_argv[0]::integer * total.size_bytes
      from (
        select account_id, sum(size_bytes) as size_bytes from changed group by account_id
      ) as total
      where backups.account_id = total.account_id;
    return null;
  end $$;

  create trigger add_inserted_bytes after insert on backup_records
    referencing new table as changed execute function count_backup_bytes('1');
  create trigger add_updated_bytes after update on backup_records
    referencing new table as changed execute function count_backup_bytes('1');
  create trigger subtract_updated_bytes after update on backup_records
    referencing old table as changed execute function count_backup_bytes('-1');
  create trigger subtract_deleted_bytes after delete on backup_records
    referencing old table as changed execute function count_backup_bytes('-1');
`;

export const recoveryMigration: Migration = {
  async up(database: Kysely<unknown>): Promise<void> {
    await recoverySchema.execute(database);
  },
};
