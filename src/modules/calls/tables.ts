import type { SqlBoolean } from '../../services/database/tables';
import type { CallEntry } from './types';

export interface CallsTable extends CallEntry {
  isSeen: SqlBoolean;
  /** Set while the server still holds the voicemail. */
  serverVoicemailId: string | null;
}

declare module '../../services/database/tables' {
  interface Tables {
    calls: CallsTable;
    callSettings: { personaId: string; showsInRecents: SqlBoolean };
  }
}
