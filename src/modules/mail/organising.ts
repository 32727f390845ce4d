import { sql } from 'kysely';
import { mailEndpoints } from '../../../common/wire/mail';
import { toSqlBoolean } from '../../services/database/tables';
import { runTransaction } from '../../services/database/transaction';
import type { Transaction } from '../../services/database/transaction';
import type { MailContext } from './dependencies';
import { markChangesPending, toIdList } from './repositories/mails';
import type { MailSync } from './sync';
import { MAIL_TOPIC } from './types';
import type { MailFolder, MailModule } from './types';

type Organising = Pick<
  MailModule,
  'deleteMails' | 'emptyFolder' | 'moveMails' | 'setRead'
>;

const ORIGIN_FOLDER = sql<MailFolder>`iif(delivery_status is null, 'inbox', 'sent')`;

export function createOrganising(
  { api, changes, database, notifications, outbox }: MailContext,
  sync: MailSync,
): Organising {
  async function changeMails(
    mailIds: string[],
    applyChange: (transaction: Transaction) => Promise<unknown>,
  ): Promise<void> {
    await runTransaction(database, async transaction => {
      await markChangesPending(transaction, mailIds);
      await applyChange(transaction);
      changes.publish(MAIL_TOPIC, transaction);
    });
    notifications.withdrawNotifications(mailIds);
    sync.scheduleSync();
  }

  /** A discarded mail that is still in the outbox must not leave later. */
  async function cancelSending(
    transaction: Transaction,
    mailIds: string[],
  ): Promise<void> {
    const rows = await transaction
      .updateTable('mails')
      .set({ deliveryStatus: 'failed' })
      .where('id', 'in', toIdList(mailIds))
      .where('unsentRecipients', 'is not', null)
      .returning('id')
      .execute();
    for (const { id } of rows) {
      await outbox.cancel(transaction, id);
    }
  }

  return {
    moveMails: (mailIds, target) =>
      changeMails(mailIds, async transaction => {
        if (target === 'trash') {
          await cancelSending(transaction, mailIds);
        }
        await transaction
          .updateTable('mails')
          .set({ folder: target === 'origin' ? ORIGIN_FOLDER : target })
          .where('id', 'in', toIdList(mailIds))
          .$if(target === 'blocked', query =>
            query.where('deliveryStatus', 'is', null),
          )
          .execute();
      }),
    setRead: (mailIds, isRead) =>
      changeMails(mailIds, transaction =>
        transaction
          .updateTable('mails')
          .set({ isRead: toSqlBoolean(isRead) })
          .where('id', 'in', toIdList(mailIds))
          .execute(),
      ),
    deleteMails: mailIds =>
      changeMails(mailIds, async transaction => {
        await cancelSending(transaction, mailIds);
        await transaction
          .deleteFrom('mails')
          .where('id', 'in', toIdList(mailIds))
          .execute();
      }),
    async emptyFolder(personaId, folder) {
      // The server must first learn of mail that was restored from the folder.
      await sync.syncMail();
      await api.request(mailEndpoints.emptyFolder, {
        params: { personaId, folder },
      });
      await database
        .deleteFrom('mails')
        .where('personaId', '=', personaId)
        .where('listName', '=', folder)
        .where('unsentRecipients', 'is not', null)
        .execute();
      await sync.syncMail();
    },
  };
}
