import { sql } from 'kysely';
import type { Kysely, Migration } from 'kysely';

const creditSchema = sql`
  create table rates (
    country text primary key,
    text_cents integer check (text_cents > 0),
    minute_cents integer check (minute_cents > 0)
  );

  create table credit_balances (
    account_id uuid primary key references accounts on delete cascade,
    credit_cents bigint not null default 0 check (credit_cents >= 0)
  );

  create table allowance_usage (
    account_id uuid not null references credit_balances on delete cascade,
    period_starts_at timestamptz not null,
    texts_used integer not null,
    minutes_used integer not null,
    primary key (account_id, period_starts_at)
  );

  create table ledger_entries (
    sequence bigint generated always as identity primary key,
    account_id uuid not null references credit_balances on delete cascade,
    kind text not null check (kind in ('text', 'call', 'topUp')),
    reference_hash bytea not null,
    unit_count integer not null,
    free_unit_count integer not null,
    amount_cents integer not null,
    period_starts_at timestamptz not null,
    created_at timestamptz not null
  );
  create index on ledger_entries (account_id, reference_hash);
  create index on ledger_entries (account_id, created_at);

  create function apply_ledger_entry() returns trigger language plpgsql as $$
  begin
    update credit_balances
      set credit_cents = credit_cents + new.amount_cents
      where account_id = new.account_id and new.amount_cents <> 0;
    if new.free_unit_count <> 0 then
      insert into allowance_usage as stored values (
        new.account_id,
        new.period_starts_at,
        case new.kind when 'text' then new.free_unit_count else 0 end,
        case new.kind when 'call' then new.free_unit_count else 0 end
      )
      on conflict (account_id, period_starts_at) do update set
        texts_used = stored.texts_used + excluded.texts_used,
        minutes_used = stored.minutes_used + excluded.minutes_used;
    end if;
    return null;
  end $$;
  create trigger apply_entry after insert on ledger_entries
    for each row execute function apply_ledger_entry();

  create function reject_ledger_change() returns trigger language plpgsql as $$
  begin
    raise exception 'ledger_entries is append-only';
  end $$;
  -- The cascade from a deleted account runs at a greater trigger depth.
  create trigger reject_change before update or delete on ledger_entries
    for each row when (pg_trigger_depth() = 0)
    execute function reject_ledger_change();

  create table free_traffic_days (
    day_starts_at timestamptz primary key,
    value_cents bigint not null
  );

  -- Rows outlive their account, so that an order can never be credited again.
  create table top_ups (
    id uuid primary key default gen_random_uuid(),
    account_id uuid references accounts on delete set null,
    store text not null,
    receipt_hash bytea not null unique,
    encrypted_receipt bytea,
    order_hash bytea unique,
    amount_cents integer,
    status text not null check (status in ('pending', 'paid', 'failed')),
    created_at timestamptz not null
  );
  create index on top_ups (account_id, created_at);
`;

export const creditMigration: Migration = {
  async up(database: Kysely<unknown>): Promise<void> {
    await creditSchema.execute(database);
  },
};
