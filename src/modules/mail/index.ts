import { z } from 'zod';
import { MAIL_CHANGED_ITEM } from '../../../common/wire/mail';
import type { ClientContext } from '../../app/clientContext';
import { runAfterCommit } from '../../services/database/transaction';
import type { MailDependencies } from './dependencies';
import { createDrafts } from './drafts';
import { createOrganising } from './organising';
import { loadAttachment, loadContent } from './reading';
import {
  findMail,
  getUnreadCounts,
  listMails,
  searchMails,
} from './repositories/mails';
import { createSending } from './sending';
import { refreshStorageUsage, storageSetting } from './storage';
import { createMailSync } from './sync';
import type { MailModule } from './types';

export function createMailModule(
  clientContext: ClientContext,
  dependencies: MailDependencies,
): MailModule {
  const context = { ...clientContext, ...dependencies };
  const { database, inbox } = context;
  const sync = createMailSync(context);
  const drafts = createDrafts(context);
  const organising = createOrganising(context, sync);

  inbox.onSealedItem(
    MAIL_CHANGED_ITEM.type,
    z.unknown(),
    async ({ transaction }) => runAfterCommit(transaction, sync.scheduleSync),
  );

  return {
    ...drafts,
    ...organising,
    ...createSending(context, { ...drafts, ...organising, ...sync }),
    syncMail: sync.syncMail,
    getStorageUsage: () => refreshStorageUsage(context),
    getCachedStorageUsage: () => storageSetting.read(database),
    listMails: (personaId, listName, cursor) =>
      listMails(database, personaId, listName, cursor),
    searchMails: (personaId, query, cursor) =>
      searchMails(database, personaId, query, cursor),
    findMail: mailId => findMail(database, mailId),
    getUnreadCounts: listName => getUnreadCounts(database, listName),
    loadContent: (mailId, options) => loadContent(context, mailId, options),
    loadAttachment: (mailId, attachment) =>
      loadAttachment(context, mailId, attachment),
  };
}
