import { sql } from 'kysely';
import type { Kysely, Transaction as KyselyTransaction } from 'kysely';
import type { Tables } from './tables';

/** A `Transaction` is also a `Database`, so repositories accept either. */
export type Database = Kysely<Tables>;
export type Transaction = KyselyTransaction<Tables>;

const commitCallbacks = new WeakMap<Transaction, (() => void)[]>();

function getCommitCallbacks(transaction: Transaction): (() => void)[] {
  const callbacks = commitCallbacks.get(transaction);
  if (!callbacks) {
    throw new Error('transaction was not started by runTransaction');
  }
  return callbacks;
}

/**
 * There is one connection, so inside `work` a query on `database` deadlocks
 * and a network call stalls every screen. Use only `transaction` there.
 */
export async function runTransaction<Result>(
  database: Database,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const callbacks: (() => void)[] = [];
  const result = await database.transaction().execute(transaction => {
    commitCallbacks.set(transaction, callbacks);
    return work(transaction);
  });
  new Set(callbacks).forEach(callback => callback());
  return result;
}

/**
 * Runs `callback` once after the commit, however often it is added, and not after a rollback.
 * With no `transaction`, it runs at once.
 */
export function runAfterCommit(
  transaction: Transaction | undefined,
  callback: () => void,
): void {
  if (transaction) {
    getCommitCallbacks(transaction).push(callback);
  } else {
    callback();
  }
}

/** Undoes only the effects of `work` if it throws, and rethrows. */
export async function runInSavepoint<Result>(
  transaction: Transaction,
  work: () => Promise<Result>,
): Promise<Result> {
  const callbacks = getCommitCallbacks(transaction);
  const callbackCount = callbacks.length;
  await sql`savepoint nested`.execute(transaction);
  try {
    return await work();
  } catch (error) {
    callbacks.length = callbackCount;
    await sql`rollback to nested`.execute(transaction);
    throw error;
  } finally {
    await sql`release nested`.execute(transaction);
  }
}
