import { HOUR_MS } from '../../../../../common/clock';
import {
  ENVELOPE_RETENTION_MS,
  OUTBOX_TIMEOUT_MS,
} from '../../../../../common/limits';
import type { ServerContext } from '../../../context';
import { EVERY_HOUR, EVERY_MINUTE } from '../../../services/jobs';
import type { Outcomes } from './outcomes';

export function scheduleOutgoingExpiry(
  { clock, database, jobs }: ServerContext,
  outcomes: Outcomes,
): void {
  const getTimeBefore = (ageMs: number): Date => new Date(clock.now() - ageMs);

  jobs.schedule('failUnsentTexts', EVERY_MINUTE, async () => {
    const texts = await database
      .selectFrom('outgoingTexts')
      .select(['id', 'accountId', 'lineId', 'messageId'])
      .where('state', '=', 'queued')
      .where('queuedAt', '<=', getTimeBefore(OUTBOX_TIMEOUT_MS))
      .execute();
    for (const text of texts) {
      await outcomes.failText(text, 'CARRIER_UNREACHABLE');
    }
  });

  jobs.schedule('deleteOldTextRecords', EVERY_HOUR, async () => {
    await database
      .deleteFrom('outgoingTexts')
      .where('state', '!=', 'queued')
      .where('queuedAt', '<=', getTimeBefore(ENVELOPE_RETENTION_MS))
      .execute();
    await database
      .deleteFrom('textReceipts')
      .where('textId', 'is', null)
      .where('createdAt', '<=', getTimeBefore(HOUR_MS))
      .execute();
  });
}
