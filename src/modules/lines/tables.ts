export interface LinesTable {
  id: string;
  personaId: string;
  keys: Uint8Array;
}

declare module '../../services/database/tables' {
  interface Tables {
    lines: LinesTable;
  }
}
