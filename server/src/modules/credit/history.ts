import { DAY_MS } from '../../../../common/clock';
import { HISTORY_DAY_COUNT } from '../../../../common/wire/credit';
import type { HistoryItem } from '../../../../common/wire/credit';
import type { ChargeKind } from '../../../../common/charging';
import type { Database } from '../../services/database';

const MAX_HISTORY_ROWS = 1000;

export async function listHistory(
  database: Database,
  accountId: string,
  now: number,
): Promise<HistoryItem[]> {
  const oldestDate = new Date(now - HISTORY_DAY_COUNT * DAY_MS);
  const charges = await database
    .selectFrom('ledgerEntries')
    .select(({ fn }) => [
      'kind',
      fn.min('sequence').as('firstSequence'),
      fn.min('createdAt').as('startedAt'),
      fn.sum<number>('unitCount').as('unitCount'),
      fn.sum<number>('amountCents').as('amountCents'),
    ])
    .where('accountId', '=', accountId)
    .where('createdAt', '>=', oldestDate)
    .where('kind', '!=', 'topUp')
    .$narrowType<{ kind: ChargeKind }>()
    .groupBy(['kind', 'referenceHash'])
    .having(({ fn }) => fn.sum('unitCount'), '>', 0)
    .orderBy('firstSequence', 'desc')
    .limit(MAX_HISTORY_ROWS)
    .execute();
  const topUps = await database
    .selectFrom('topUps')
    .select(['status', 'amountCents', 'createdAt'])
    .where('accountId', '=', accountId)
    .where('createdAt', '>=', oldestDate)
    .orderBy('createdAt', 'desc')
    .limit(MAX_HISTORY_ROWS)
    .execute();

  return [
    ...charges.map(charge => ({
      kind: charge.kind,
      createdAt: charge.startedAt.getTime(),
      unitCount: charge.unitCount,
      costCents: -charge.amountCents,
    })),
    ...topUps.map(({ status, amountCents, createdAt }) => ({
      kind: 'topUp' as const,
      createdAt: createdAt.getTime(),
      status,
      amountCents,
    })),
  ].sort((first, second) => second.createdAt - first.createdAt);
}
