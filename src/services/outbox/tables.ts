import type { Generated, Selectable } from 'kysely';

interface OutboxItemsTable {
  position: Generated<number>;
  id: string;
  personaId: string;
  kind: string;
  queueKey: string;
  payload: string;
  enqueuedAt: number;
}

export type OutboxRow = Selectable<OutboxItemsTable>;

declare module '../database/tables' {
  interface Tables {
    outboxItems: OutboxItemsTable;
  }
}
