import { sql } from 'kysely';
import { decodeJson, encodeJson } from '../../../../common/encoding';
import { AppError } from '../../../../common/errors';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../services/database';
import type { CallLeg } from './types';

/** On PostgreSQL's clock, which all processes share. */
const LEASE_EXPIRY = sql<Date>`now() + interval '20 seconds'`;

/** Keeps a dead process's backlog from delaying this one's renewals. */
const EXPIRED_BATCH_SIZE = 200;

/** `unreachable` covers everything that must look like no answer. */
export type CalleeAvailability = 'ringing' | 'busy' | 'unreachable';

/** Which process holds each account's call. */
export interface LegStore {
  /** Throws CALL_IN_PROGRESS if the caller's account already has a call. */
  claimLegs(legs: {
    caller?: CallLeg;
    callee?: CallLeg;
  }): Promise<CalleeAvailability>;
  findProcessId(accountId: string): Promise<string | undefined>;
  /** Resolves to the record ids that this process still holds. */
  renewLegs(legs: CallLeg[]): Promise<string[]>;
  listExpiredLegs(): Promise<CallLeg[]>;
  /** Resolves to false if another process has already released the leg. */
  releaseLeg(leg: CallLeg, transaction: Transaction): Promise<boolean>;
}

export function createLegStore({
  bus,
  crypto,
  database,
}: ServerContext): LegStore {
  const hashAccount = (accountId: string): Buffer =>
    crypto.computeKeyedHash('call-leg', accountId);
  const encryptLeg = (leg: CallLeg): Buffer => crypto.encrypt(encodeJson(leg));
  const decryptLeg = (row: { encryptedLeg: Buffer }): CallLeg =>
    decodeJson(crypto.decrypt(row.encryptedLeg)) as CallLeg;

  /** Locks in a fixed order, so that of two phones dialling each other exactly one wins. */
  async function lockCurrentLegs(
    accountIds: string[],
    transaction: Transaction,
  ): Promise<CallLeg[]> {
    const hashes = accountIds.toSorted().map(hashAccount);
    const lockKeys = hashes.map(hash => String(hash.readBigInt64BE()));
    await sql`
      select pg_advisory_xact_lock(key) from unnest(${lockKeys}::bigint[]) as key
    `.execute(transaction);
    const rows = await transaction
      .selectFrom('callLegs')
      .select('encryptedLeg')
      .where('accountHash', '=', sql<Buffer>`any(${hashes})`)
      .execute();
    return rows.map(decryptLeg);
  }

  function getAvailability(
    callee: CallLeg | undefined,
    occupiedLegs: CallLeg[],
  ): CalleeAvailability {
    if (callee?.verdict !== 'allow') {
      return 'unreachable';
    }
    const current = occupiedLegs.find(
      leg => leg.accountId === callee.accountId,
    );
    if (!current) {
      return 'ringing';
    }
    const isTalking =
      current.lineId === callee.lineId && current.durationMs !== null;
    return isTalking ? 'busy' : 'unreachable';
  }

  const claimLegs: LegStore['claimLegs'] = ({ caller, callee }) =>
    database.transaction().execute(async transaction => {
      const legs = [caller, callee].filter(leg => leg !== undefined);
      const currentLegs = await lockCurrentLegs(
        legs.map(leg => leg.accountId),
        transaction,
      );
      if (currentLegs.some(leg => leg.accountId === caller?.accountId)) {
        throw new AppError('CALL_IN_PROGRESS');
      }
      const availability = getAvailability(
        callee,
        currentLegs.concat(caller ?? []),
      );
      const hashes = legs.map(leg =>
        leg === caller || availability === 'ringing'
          ? hashAccount(leg.accountId)
          : null,
      );
      await sql`
        insert into call_legs (id, account_hash, encrypted_leg, process_id, expires_at)
        select *, ${bus.processId}::uuid, ${LEASE_EXPIRY} from unnest(
          ${legs.map(leg => leg.recordId)}::uuid[],
          ${hashes}::bytea[],
          ${legs.map(encryptLeg)}::bytea[]
        )
      `.execute(transaction);
      return availability;
    });

  return {
    claimLegs,
    async findProcessId(accountId) {
      const row = await database
        .selectFrom('callLegs')
        .select('processId')
        .where('accountHash', '=', hashAccount(accountId))
        .executeTakeFirst();
      return row?.processId;
    },
    async renewLegs(legs) {
      const { rows } = await sql<{ id: string }>`
        update call_legs
        set encrypted_leg = renewed.encrypted_leg, expires_at = ${LEASE_EXPIRY}
        from unnest(
          ${legs.map(leg => leg.recordId)}::uuid[],
          ${legs.map(encryptLeg)}::bytea[]
        ) as renewed (id, encrypted_leg)
        where call_legs.id = renewed.id
        returning call_legs.id
      `.execute(database);
      return rows.map(row => row.id);
    },
    async listExpiredLegs() {
      const rows = await database
        .selectFrom('callLegs')
        .select('encryptedLeg')
        .where('expiresAt', '<', sql<Date>`now()`)
        .limit(EXPIRED_BATCH_SIZE)
        .execute();
      return rows.map(decryptLeg);
    },
    async releaseLeg({ recordId }, transaction) {
      const { numDeletedRows } = await transaction
        .deleteFrom('callLegs')
        .where('id', '=', recordId)
        .executeTakeFirst();
      return numDeletedRows > 0;
    },
  };
}
