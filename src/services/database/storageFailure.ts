/**
 * SQLite's texts for SQLITE_FULL, SQLITE_IOERR, SQLITE_NOMEM and SQLITE_BUSY, and for the
 * savepoint that is lost when one of them rolls the transaction back. Bindings expose no code.
 */
const STORAGE_FAILURE_PATTERN =
  /disk is full|disk I\/O error|out of memory|database is locked|no such savepoint/;

/** Whether a statement failed because of the phone's condition and not because of its data. */
export function isStorageFailure(error: unknown): boolean {
  return STORAGE_FAILURE_PATTERN.test(String(error));
}
