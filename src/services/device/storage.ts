/** Backed by the keychain for `secrets` and by AsyncStorage for `preferences`. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type SqlValue = string | number | Uint8Array | null;

export interface SqlResult {
  rows: Record<string, SqlValue>[];
  rowsAffected: number;
}

export interface SqlConnection {
  /** Runs one statement with positional `?` parameters. */
  execute(sql: string, parameters: readonly SqlValue[]): Promise<SqlResult>;
  close(): Promise<void>;
}

/** The phone's one encrypted SQLite database, with FTS5. */
export interface DatabaseFile {
  exists(): Promise<boolean>;
  /** Creates the file if needed. Rejects if the 32-byte `key` does not decrypt it. */
  open(key: Uint8Array): Promise<SqlConnection>;
  /** Needs no key. The connection must be closed first. */
  delete(): Promise<void>;
}
