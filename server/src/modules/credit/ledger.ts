import type { Insertable, Selectable } from 'kysely';
import { getAllowancePeriod } from '../../../../common/charging';
import type { Funds } from '../../../../common/charging';
import type { Database, Transaction } from '../../services/database';
import type { LedgerEntriesTable } from './tables';

export type LedgerEntry = Omit<Selectable<LedgerEntriesTable>, 'sequence'>;

export const getPeriodStart = (time: number): Date =>
  new Date(getAllowancePeriod(time).startsAt);

/** Serialises changes to one account's ledger, and creates its balance on first use. */
export async function lockLedger(
  transaction: Transaction,
  accountId: string,
): Promise<void> {
  await transaction
    .insertInto('creditBalances')
    .values({ accountId })
    .onConflict(conflict =>
      conflict.column('accountId').doUpdateSet(({ ref }) => ({
        creditCents: ref('creditBalances.creditCents'),
      })),
    )
    .execute();
}

export async function getFunds(
  database: Database,
  accountId: string,
  now: number,
): Promise<Funds> {
  const row = await database
    .selectFrom('creditBalances')
    .leftJoin('allowanceUsage', join =>
      join
        .onRef('allowanceUsage.accountId', '=', 'creditBalances.accountId')
        .on('periodStartsAt', '=', getPeriodStart(now)),
    )
    .select(['creditCents', 'textsUsed', 'minutesUsed'])
    .where('creditBalances.accountId', '=', accountId)
    .executeTakeFirst();
  return {
    textsUsed: row?.textsUsed ?? 0,
    minutesUsed: row?.minutesUsed ?? 0,
    creditCents: row?.creditCents ?? 0,
  };
}

export async function appendEntries(
  transaction: Transaction,
  entries: Insertable<LedgerEntriesTable>[],
): Promise<void> {
  await transaction.insertInto('ledgerEntries').values(entries).execute();
}

export function appendTopUp(
  transaction: Transaction,
  topUp: Pick<LedgerEntry, 'accountId' | 'referenceHash' | 'amountCents'>,
  now: number,
): Promise<void> {
  return appendEntries(transaction, [
    {
      ...topUp,
      kind: 'topUp',
      unitCount: 0,
      freeUnitCount: 0,
      periodStartsAt: getPeriodStart(now),
      createdAt: new Date(now),
    },
  ]);
}

/** One entry for each unit that is charged and not refunded, oldest first. */
export async function listChargedUnits(
  transaction: Transaction,
  accountId: string,
  referenceHash: Buffer,
): Promise<LedgerEntry[]> {
  const entries = await transaction
    .selectFrom('ledgerEntries')
    .select([
      'accountId',
      'kind',
      'referenceHash',
      'unitCount',
      'freeUnitCount',
      'amountCents',
      'periodStartsAt',
      'createdAt',
    ])
    .where('accountId', '=', accountId)
    .where('referenceHash', '=', referenceHash)
    .orderBy('sequence')
    .execute();
  const chargedUnits: LedgerEntry[] = [];
  for (const entry of entries) {
    if (entry.unitCount > 0) {
      chargedUnits.push(entry);
    } else {
      // A refund always reverses the latest charged unit.
      chargedUnits.pop();
    }
  }
  return chargedUnits;
}
