import { randomBytes } from 'node:crypto';
import { countFreeUnits } from '../../common/charging';
import type { Server } from '../../server/src/createServer';
import {
  appendEntries,
  appendTopUp,
  getFunds,
  getPeriodStart,
  lockLedger,
} from '../../server/src/modules/credit/ledger';
import type { Transaction } from '../../server/src/services/database';
import { creditChangedEvent } from '../../common/wire/credit';

async function updateLedger(
  { context }: Server,
  accountId: string,
  update: (transaction: Transaction, now: number) => Promise<void>,
) {
  await context.database.transaction().execute(async transaction => {
    await lockLedger(transaction, accountId);
    await update(transaction, context.clock.now());
  });
  await context.realtime.emitToAccount(accountId, creditChangedEvent, {});
}

export const addCredit = (
  server: Server,
  accountId: string,
  amountCents: number,
) =>
  updateLedger(server, accountId, (transaction, now) =>
    appendTopUp(
      transaction,
      { accountId, amountCents, referenceHash: randomBytes(32) },
      now,
    ),
  );

/** Uses this month's free texts and minutes, except for `remainingUnits`. */
export const exhaustAllowance = (
  server: Server,
  accountId: string,
  remainingUnits: { text?: number; call?: number } = {},
) =>
  updateLedger(server, accountId, async (transaction, now) => {
    const funds = await getFunds(transaction, accountId, now);
    const entries = (['text', 'call'] as const).map(kind => {
      const unitCount =
        countFreeUnits(kind, funds) - (remainingUnits[kind] ?? 0);
      return {
        accountId,
        kind,
        referenceHash: randomBytes(32),
        unitCount,
        freeUnitCount: unitCount,
        amountCents: 0,
        periodStartsAt: getPeriodStart(now),
        createdAt: new Date(now),
      };
    });
    await appendEntries(transaction, entries);
  });

export async function getLatestAccountId({ context }: Server) {
  const { id } = await context.database
    .selectFrom('accounts')
    .select('id')
    .orderBy('createdAt', 'desc')
    .executeTakeFirstOrThrow();
  return id;
}
