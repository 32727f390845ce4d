import { sql } from 'kysely';
import { COUNTRIES } from '../../common/dialling';
import type { ServerContext } from './context';
import type { Modules } from './createModules';

const ROW_COUNT = sql<number>`count(*)`.as('rowCount');

const readRowCount = async (query: {
  executeTakeFirstOrThrow(): Promise<{ rowCount: number }>;
}): Promise<number> => (await query.executeTakeFirstOrThrow()).rowCount;

export function registerGauges(
  { clock, database, lifecycle, metrics, realtime }: ServerContext,
  { calls }: Modules,
): void {
  metrics.addGauge({
    name: 'draining',
    help: '1 while this process drains.',
    readValue: () => Number(lifecycle.isDraining()),
  });
  metrics.addGauge({
    name: 'sockets',
    help: 'Phones connected to this process.',
    readValue: realtime.getConnectionCount,
  });
  metrics.addGauge({
    name: 'calls',
    help: 'Calls that ring or are active on this process.',
    readValue: calls.getCallCount,
  });
  metrics.addGauge({
    name: 'queued_texts',
    help: 'Texts that wait for the carrier.',
    readValue: () =>
      readRowCount(
        database
          .selectFrom('outgoingTexts')
          .select(ROW_COUNT)
          .where('state', '=', 'queued'),
      ),
  });
  metrics.addGauge({
    name: 'queued_mails',
    help: 'Mails that wait for the relay.',
    readValue: () =>
      readRowCount(database.selectFrom('queuedMails').select(ROW_COUNT)),
  });
  for (const country of COUNTRIES) {
    metrics.addGauge({
      name: `available_numbers_${country.toLowerCase()}`,
      help: `${country} numbers that a persona can take.`,
      readValue: () =>
        readRowCount(
          database
            .selectFrom('numbers')
            .select(ROW_COUNT)
            .where('country', '=', country)
            .where('availableAt', '<=', new Date(clock.now())),
        ),
    });
  }
}
