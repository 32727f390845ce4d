import { AppError } from '../../../../common/errors';
import {
  BACKUP_QUOTA_BYTES,
  backupEndpoints,
  MAX_BACKUP_BATCH_BYTES,
} from '../../../../common/wire/recovery';
import type { ServerContext } from '../../context';
import type { AccountsModule } from '../accounts';
import {
  countRecords,
  deleteRecords,
  filterNewIds,
  selectPage,
  selectPersonaIds,
  selectUsedBytes,
  upsertRecords,
} from './backupRepository';

/** Records may grow past the quota, so that a full backup can still overwrite a deleted message. */
const HARD_LIMIT_BYTES = BACKUP_QUOTA_BYTES + 16 * 2 ** 20;

/** Allows for base64 and ids. */
const BODY_LIMIT_BYTES = 1.5 * MAX_BACKUP_BATCH_BYTES;

export function registerBackupRoutes(
  { database, http }: ServerContext,
  accounts: AccountsModule,
): void {
  http.route(
    backupEndpoints.update,
    ({ accountId, body }) =>
      database.transaction().execute(async transaction => {
        // A persona's deletion takes the same lock.
        await accounts.lockAccount(transaction, accountId);
        await deleteRecords(transaction, accountId, body.deletedIds);

        const personaIds = await selectPersonaIds(transaction, accountId);
        const records = body.records.filter(
          ({ personaId }) => personaId === null || personaIds.has(personaId),
        );
        const isFull =
          (await selectUsedBytes(transaction, accountId)) >= BACKUP_QUOTA_BYTES;
        const ids = records.map(({ id }) => id);
        const refusedIds = isFull
          ? await filterNewIds(transaction, accountId, ids)
          : [];
        await upsertRecords(
          transaction,
          accountId,
          records.filter(({ id }) => !refusedIds.includes(id)),
        );

        const usedBytes = await selectUsedBytes(transaction, accountId);
        if (usedBytes > HARD_LIMIT_BYTES) {
          throw new AppError('BACKUP_FULL');
        }
        return { usedBytes, refusedIds };
      }),
    { bodyLimit: BODY_LIMIT_BYTES },
  );

  http.route(backupEndpoints.getSummary, async ({ accountId }) => ({
    usedBytes: await selectUsedBytes(database, accountId),
    recordCount: await countRecords(database, accountId),
  }));

  http.route(backupEndpoints.listRecords, ({ accountId, body }) =>
    selectPage(database, accountId, body.afterId),
  );
}
