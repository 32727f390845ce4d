import type { SqlBoolean } from '../../services/database/tables';
import type { Contact, Party } from './types';

export interface ContactsTable extends Omit<Contact, 'isAppUser'> {
  isAppUser: SqlBoolean;
}

export interface BlockedPartiesTable extends Party {
  id: string;
  personaId: string;
  lineId: string | null;
}

/** The server is behind while `revision` exceeds `uploadedRevision`. Not for backups. */
export interface ScreeningUploadsTable {
  personaId: string;
  /** The screening key, in base64. */
  key: string;
  revision: number;
  uploadedRevision: number;
}

declare module '../../services/database/tables' {
  interface Tables {
    contacts: ContactsTable;
    blockedParties: BlockedPartiesTable;
    screeningSwitches: {
      personaId: string;
      doNotDisturb: SqlBoolean;
      contactsOnly: SqlBoolean;
    };
    screeningUploads: ScreeningUploadsTable;
  }
}
