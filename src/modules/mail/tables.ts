import type { Generated, GeneratedAlways, Selectable } from 'kysely';
import type { SqlBoolean } from '../../services/database/tables';
import type { DeliveryStatus, MailFolder, MailListName } from './types';

interface MailsTable {
  /** The row's id in the search index. */
  position: Generated<number>;
  id: string;
  personaId: string;
  lineId: string;
  folder: MailFolder;
  isPromotion: SqlBoolean;
  listName: GeneratedAlways<MailListName>;
  sequence: number;
  receivedAt: number;
  isRead: SqlBoolean;
  /** JSON of `StoredSummary`. */
  summary: string;
  deliveryStatus: DeliveryStatus | null;
  /** JSON of `DeliveryFailure[]`. */
  failures: Generated<string>;
  /** JSON of the addresses to send to. Null once the server has the mail. */
  unsentRecipients: string | null;
}

export type MailRow = Selectable<MailsTable>;

/** The key that `address` had in one mail. It is deleted with that mail. */
export interface PinnedKeyRow {
  mailId: string;
  personaId: string;
  address: string;
  identityPublicKey: string;
}

declare module '../../services/database/tables' {
  interface Tables {
    mails: MailsTable;
    mailBodies: { mailId: string; body: string };
    mailFiles: { mailId: string; partIndex: number; fileId: string };
    mailPendingChanges: {
      position: Generated<number>;
      mailId: string;
      personaId: string;
    };
    mailSyncState: { cursor: number; isFilled: SqlBoolean };
    mailPinnedKeys: PinnedKeyRow;
    mailDrafts: {
      id: string;
      personaId: string;
      content: string;
      updatedAt: number;
    };
    mailDraftFiles: { draftId: string; fileId: string; position: number };
    mailUnreadCounts: {
      personaId: string;
      listName: MailListName;
      unreadCount: number;
    };
    mailSearch: { rowid: number; body: string };
  }
}
