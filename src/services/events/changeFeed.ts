import type { Unsubscribe } from '../../../common/subscription';
import { runAfterCommit } from '../database/transaction';
import type { Transaction } from '../database/transaction';
import { createEmitter } from './createEmitter';

/**
 * Tells screens that stored data changed. A topic is the first element of the
 * React Query keys that it invalidates, such as `'personas'`.
 */
export interface ChangeFeed {
  /** With `transaction`, subscribers are told once, after its commit. */
  publish(topic: string, transaction?: Transaction): void;
  subscribe(listener: (topic: string) => void): Unsubscribe;
}

export function createChangeFeed(): ChangeFeed {
  const emitter = createEmitter<string>();
  // One callback a topic lets runAfterCommit merge repeated publications.
  const callbacks = new Map<string, () => void>();
  return {
    publish(topic, transaction) {
      const callback = callbacks.get(topic) ?? (() => emitter.emit(topic));
      callbacks.set(topic, callback);
      runAfterCommit(transaction, callback);
    },
    subscribe: emitter.subscribe,
  };
}
