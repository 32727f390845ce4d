import { runTransaction } from '../database/transaction';
import type { Database } from '../database/transaction';
import type { Delivery, LineSource } from './types';

export async function keepUnappliedEnvelope({
  transaction,
  envelope,
  eventName,
  line,
}: Delivery): Promise<void> {
  await transaction
    .insertInto('unappliedEnvelopes')
    .values({ lineId: line.id, eventName, envelope: JSON.stringify(envelope) })
    .execute();
}

/** An envelope that still fails rolls back, and waits for the next start. Its error was reported on arrival. */
export async function retryUnappliedEnvelopes(
  database: Database,
  lineSource: LineSource,
  dispatchDelivery: (delivery: Delivery) => Promise<void>,
): Promise<void> {
  const rows = await database
    .selectFrom('unappliedEnvelopes')
    .selectAll()
    .orderBy('position')
    .execute();
  for (const { position, lineId, eventName, envelope } of rows) {
    await runTransaction(database, async transaction => {
      await transaction
        .deleteFrom('unappliedEnvelopes')
        .where('position', '=', position)
        .execute();
      const line = await lineSource.findLine(transaction, lineId);
      if (line) {
        await dispatchDelivery({
          transaction,
          envelope: JSON.parse(envelope),
          eventName,
          line,
        });
      }
    }).catch(() => undefined);
  }
}
