import { sql } from 'kysely';
import type { RawBuilder, Selectable } from 'kysely';
import { MAX_UNACKNOWLEDGED_ENVELOPES } from '../../../../common/wire/envelopes';
import type { Database } from '../../services/database';
import { isUnexpired } from '../../services/database/expiry';
import type { EnvelopesTable } from './tables';
import type {
  EnvelopeKey,
  NewEnvelope,
  PersonaRevision,
  QueuedEnvelope,
} from './types';

/** Stands for the server as a sender, since nulls would escape the unique index. */
const NIL_UUID = '00000000-0000-0000-0000-000000000000';

/** An account's part of one read ends with the envelope that reaches this size. */
const MAX_READ_BYTES = 256 * 2 ** 10;

const selectKeys = (keys: EnvelopeKey[]): RawBuilder<unknown> => sql`
  select * from unnest(
    ${keys.map(key => key.accountId)}::uuid[],
    ${keys.map(key => key.sequence)}::bigint[]
  )`;

/**
 * Inserts `envelopes` in order and runs `publication`, in one statement.
 * Returns each one's sequence, or null where it is already queued.
 */
export async function insertEnvelopes(
  database: Database,
  envelopes: NewEnvelope[],
  acceptedAt: number,
  publication: RawBuilder<unknown>,
): Promise<(number | null)[]> {
  const { rows } = await sql<{ ordinal: number; sequence: number }>`
    with submitted as (
      select * from unnest(
        ${envelopes.map(envelope => envelope.recipientAccountId)}::uuid[],
        ${envelopes.map(envelope => envelope.recipientLineId)}::uuid[],
        ${envelopes.map(({ sender, collapseId }) => sender?.lineId ?? collapseId ?? NIL_UUID)}::uuid[],
        ${envelopes.map(envelope => envelope.id)}::uuid[],
        ${envelopes.map(({ sender }) => sender?.e164)}::text[],
        ${envelopes.map(envelope => envelope.eventName)}::text[],
        ${envelopes.map(envelope => envelope.body)}::text[]
      ) with ordinality as fields(
        recipient_account_id, recipient_line_id, sender_line_id, id,
        sender_e164, event_name, body, ordinal
      )
    ), inserted as (
      insert into envelopes (
        recipient_account_id, recipient_line_id, sender_line_id, id,
        sender_e164, event_name, body, accepted_at
      )
      select recipient_account_id, recipient_line_id, sender_line_id, id,
        sender_e164, event_name, decode(body, 'base64'), ${new Date(acceptedAt)}
      from submitted order by ordinal
      on conflict (recipient_line_id, sender_line_id, id) do nothing
      returning recipient_line_id, sender_line_id, id, sequence
    )
    select min(ordinal) as ordinal, sequence, ${publication}
    from inserted join submitted using (recipient_line_id, sender_line_id, id)
    group by sequence
  `.execute(database);

  const sequences = envelopes.map((): number | null => null);
  for (const { ordinal, sequence } of rows) {
    sequences[ordinal - 1] = sequence;
  }
  return sequences;
}

/** Waits for the write-ahead log to reach the disk, as an insert does, and changes no table. */
export async function commitEmptyRecord(database: Database): Promise<void> {
  await sql`select pg_logical_emit_message(true, 'selvary', '')`.execute(
    database,
  );
}

/** Returns the ids of the personas that are deleted, expired or at another revision. */
export async function findOutdatedPersonas(
  database: Database,
  revisions: PersonaRevision[],
  now: number,
): Promise<Set<string>> {
  if (revisions.length === 0) {
    return new Set();
  }
  // A join could be planned as a scan of the table; this subquery always uses the index.
  const { rows } = await sql<{ personaId: string }>`
    select persona_id from unnest(
      ${revisions.map(item => item.personaId)}::uuid[],
      ${revisions.map(item => item.routingRevision)}::integer[]
    ) as expected(persona_id, revision)
    where revision is distinct from (
      select routing_revision from personas
      where id = persona_id and ${isUnexpired('personas', now)}
    )
  `.execute(database);
  return new Set(rows.map(row => row.personaId));
}

export async function deleteEnvelopes(
  database: Database,
  keys: EnvelopeKey[],
): Promise<void> {
  await sql`
    delete from envelopes
    where (recipient_account_id, sequence) in (${selectKeys(keys)})
  `.execute(database);
}

/** Deletes the queued envelopes that `envelopes` replace. */
export async function deleteCollapsedEnvelopes(
  database: Database,
  envelopes: NewEnvelope[],
): Promise<void> {
  const collapsing = envelopes.filter(envelope => envelope.collapseId);
  if (collapsing.length === 0) {
    return;
  }
  // A locked row is being deleted by its acknowledgement, and waiting for that could deadlock.
  await sql`
    delete from envelopes where (recipient_account_id, sequence) in (
      select queued.* from unnest(
        ${collapsing.map(envelope => envelope.recipientLineId)}::uuid[],
        ${collapsing.map(envelope => envelope.collapseId)}::uuid[]
      ) as replacements(line_id, collapse_id), lateral (
        select recipient_account_id, sequence from envelopes
        where recipient_line_id = line_id and sender_line_id = collapse_id
        for update skip locked
      ) as queued
    )
  `.execute(database);
}

export async function deleteEnvelopesBefore(
  database: Database,
  cutoff: Date,
): Promise<void> {
  await database
    .deleteFrom('envelopes')
    .where('acceptedAt', '<=', cutoff)
    .execute();
}

/** Returns the accounts for which any of `keys` is still queued. */
export async function listWaitingAccountIds(
  database: Database,
  keys: EnvelopeKey[],
): Promise<string[]> {
  const { rows } = await sql<{ recipientAccountId: string }>`
    select distinct recipient_account_id from envelopes
    where (recipient_account_id, sequence) in (${selectKeys(keys)})
  `.execute(database);
  return rows.map(row => row.recipientAccountId);
}

interface BacklogQuery {
  accountId: string;
  excludedSequences: number[];
  maxCount: number;
}

interface Backlog {
  queued: QueuedEnvelope[];
  hasMore: boolean;
}

type BacklogRow = Selectable<EnvelopesTable> & {
  ordinal: number;
  isAtLimit: boolean;
};

function convertRow(row: Selectable<EnvelopesTable>): QueuedEnvelope {
  return {
    recipientAccountId: row.recipientAccountId,
    eventName: row.eventName,
    envelope: {
      id: row.id,
      sequence: row.sequence,
      acceptedAt: row.acceptedAt.getTime(),
      recipientLineId: row.recipientLineId,
      sender: row.senderE164
        ? { lineId: row.senderLineId, e164: row.senderE164 }
        : null,
      body: row.body.toString('base64'),
    },
  };
}

/** Returns the oldest envelopes for each query, in the order of `queries`. */
export async function readBacklogs(
  database: Database,
  queries: BacklogQuery[],
): Promise<Backlog[]> {
  // A constant LIMIT keeps the planner's estimate low enough not to trigger JIT compilation.
  const { rows } = await sql<BacklogRow>`
    select ordinal, page.*,
      row_count = max_count or byte_count >= ${MAX_READ_BYTES} as is_at_limit
    from rows from (
      json_to_recordset(${JSON.stringify(queries)})
        as ("accountId" uuid, "excludedSequences" bigint[], "maxCount" integer)
    ) with ordinality as queries(account_id, excluded_sequences, max_count, ordinal)
    cross join lateral (
      select envelopes.*,
        row_number() over running as row_count,
        sum(octet_length(body)) over running as byte_count
      from envelopes
      where recipient_account_id = account_id and sequence <> all(excluded_sequences)
      window running as (order by sequence rows unbounded preceding)
      order by sequence limit ${MAX_UNACKNOWLEDGED_ENVELOPES}
    ) as page
    where row_count <= max_count and byte_count - octet_length(body) < ${MAX_READ_BYTES}
    order by sequence
  `.execute(database);

  const backlogs = queries.map((): Backlog => ({ queued: [], hasMore: false }));
  for (const row of rows) {
    const backlog = backlogs[row.ordinal - 1]!;
    backlog.queued.push(convertRow(row));
    backlog.hasMore = row.isAtLimit;
  }
  return backlogs;
}

interface SequenceReservation {
  sequence: number;
  oldestQueuedSequence: number | null;
}

/** One reservation an account, in order. */
export async function reserveSequences(
  database: Database,
  accountIds: string[],
): Promise<SequenceReservation[]> {
  const { rows } = await sql<SequenceReservation>`
    select nextval('envelopes_sequence_seq') as sequence,
      (select min(sequence) from envelopes where recipient_account_id = account_id)
        as oldest_queued_sequence
    from unnest(${accountIds}::uuid[]) with ordinality as requests(account_id, ordinal)
    order by ordinal
  `.execute(database);
  return rows;
}
