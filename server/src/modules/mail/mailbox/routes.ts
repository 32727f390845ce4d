import { AppError } from '../../../../../common/errors';
import { mailEndpoints } from '../../../../../common/wire/mail';
import type {
  MailFolder,
  MailStorage,
  MailUpdate,
} from '../../../../../common/wire/mail';
import type { ServerContext } from '../../../context';
import type { Transaction } from '../../../services/database';
import type { PersonasModule } from '../../personas';
import { readChunk } from '../chunks';
import { listChanges } from './changeFeed';
import {
  deleteMails,
  filterByIds,
  getFolderExpiry,
  lockAccounts,
  updateMail,
} from './repository';
import type { MailFilter } from './repository';
import { getStorage } from './storage';

const SENT_MAIL_FOLDERS: MailFolder[] = ['sent', 'trash'];
const RECEIVED_MAIL_FOLDERS: MailFolder[] = ['inbox', 'trash', 'blocked'];

async function applyUpdate(
  transaction: Transaction,
  accountId: string,
  { id, folder, encryptedState }: MailUpdate,
  now: number,
): Promise<void> {
  const mail = await transaction
    .selectFrom('mails')
    .select(['folder', 'deliveryStatus'])
    .where(where => where.and({ accountId, id }))
    .executeTakeFirst();
  if (!mail) {
    return;
  }
  const allowedFolders = mail.deliveryStatus
    ? SENT_MAIL_FOLDERS
    : RECEIVED_MAIL_FOLDERS;
  if (folder && !allowedFolders.includes(folder)) {
    throw new AppError('INVALID_REQUEST', `the mail cannot move to ${folder}`);
  }
  // A repeated move must not restart the retention period.
  const isMoved = folder && folder !== mail.folder;
  await updateMail(
    transaction,
    { accountId, mailId: id },
    {
      encryptedState,
      ...(isMoved && { folder, expiresAt: getFolderExpiry(folder, now) }),
    },
  );
}

export function registerMailboxRoutes(
  { blobs, clock, database, http }: ServerContext,
  personas: PersonasModule,
): void {
  const deleteMatchingMails = (
    accountId: string,
    filter: MailFilter,
  ): Promise<MailStorage> =>
    database.transaction().execute(async transaction => {
      await lockAccounts(transaction, [accountId]);
      await deleteMails(transaction, accountId, filter);
      return getStorage(transaction, accountId);
    });

  http.route(mailEndpoints.listChanges, ({ accountId, body }) =>
    listChanges(database, accountId, body.cursor),
  );

  http.route(mailEndpoints.getStorage, ({ accountId }) =>
    getStorage(database, accountId),
  );

  http.route(mailEndpoints.downloadChunk, async ({ accountId, params }) => {
    const chunk = await database
      .selectFrom('mailChunks')
      .selectAll()
      .where(where => where.and({ ...params, accountId }))
      .executeTakeFirst();
    return readChunk(blobs, chunk);
  });

  http.route(mailEndpoints.update, ({ accountId, body }) =>
    database.transaction().execute(async transaction => {
      await lockAccounts(transaction, [accountId]);
      for (const update of body.updates) {
        await applyUpdate(transaction, accountId, update, clock.now());
      }
      return {};
    }),
  );

  http.route(mailEndpoints.delete, ({ accountId, body }) =>
    deleteMatchingMails(accountId, filterByIds(body.ids)),
  );

  http.route(mailEndpoints.emptyFolder, async ({ accountId, params }) => {
    const { personaId, folder } = params;
    await personas.requireOwned({ accountId, personaId });
    const lineIds = database
      .selectFrom('lines')
      .select('id')
      .where('personaId', '=', personaId);
    return deleteMatchingMails(accountId, where =>
      where('folder', '=', folder).and('lineId', 'in', lineIds),
    );
  });
}
