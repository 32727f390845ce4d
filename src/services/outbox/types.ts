import type { ErrorCode } from '../../../common/errors';
import type { Transaction } from '../database/transaction';

export interface OutboxItem<Payload> {
  /** A random id, usually that of the message or mail. */
  id: string;
  personaId: string;
  /** Items with the same key, such as a conversation id, are sent one at a time in order. */
  queueKey: string;
  /** JSON, stored in the encrypted database. */
  payload: Payload;
}

export interface OutboxHandler<Payload> {
  /** May run again after a crash or a lost acknowledgement, so it must be idempotent. */
  send(item: OutboxItem<Payload>): Promise<void>;
  /** Runs as the item is removed after a permanent error or the outbox timeout. */
  markFailed?(
    transaction: Transaction,
    item: OutboxItem<Payload>,
    code: ErrorCode,
  ): Promise<void>;
  /** Replaces `OUTBOX_TIMEOUT_MS`, for items that have no Retry control. */
  timeoutMs?: number;
}

export type EnqueueItem<Payload> = (
  transaction: Transaction,
  item: OutboxItem<Payload>,
) => Promise<void>;

/** The durable queue for everything that the phone sends. */
export interface Outbox {
  /** Call while the module is created. `kind` is stored, so it must never change. */
  register<Payload>(
    kind: string,
    handler: OutboxHandler<Payload>,
  ): EnqueueItem<Payload>;
  /** Removes a waiting item. An attempt already under way still completes. */
  cancel(transaction: Transaction, id: string): Promise<void>;
  start(): Promise<void>;
}
