import { DAY_MS } from '../../../../../common/clock';
import type { ServerContext } from '../../../context';
import type { Delivery } from './delivery';
import { deleteMails, lockAccounts } from './repository';

/** Longer than the 5 days for which mail servers retry. */
const FINGERPRINT_RETENTION_MS = 7 * DAY_MS;

/** Removes old mail from Trash and Blocked, unsent uploads and old fingerprints. */
export async function deleteExpiredMail(
  { clock, database }: ServerContext,
  delivery: Delivery,
): Promise<void> {
  const now = new Date(clock.now());
  const affectedLines = await database
    .selectFrom('mails')
    .select(['accountId', 'lineId'])
    .distinct()
    .where('expiresAt', '<=', now)
    .execute();
  for (const { accountId, lineId } of affectedLines) {
    await database.transaction().execute(async transaction => {
      await lockAccounts(transaction, [accountId]);
      await deleteMails(transaction, accountId, where =>
        where('lineId', '=', lineId).and('expiresAt', '<=', now),
      );
      await delivery.announceChange(transaction, { lineId, isSilent: true });
    });
  }
  await database
    .deleteFrom('mailUploads')
    .where('expiresAt', '<=', now)
    .execute();
  await database
    .updateTable('mails')
    .set({ fingerprint: null })
    .where('fingerprint', 'is not', null)
    .where('receivedAt', '<=', new Date(clock.now() - FINGERPRINT_RETENTION_MS))
    .execute();
}
