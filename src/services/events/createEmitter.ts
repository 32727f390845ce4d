import { EventEmitter } from 'eventemitter3';
import type { Unsubscribe } from '../../../common/subscription';

export interface Emitter<Value> {
  emit(value: Value): void;
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

/** A single typed event whose subscriptions return their own unsubscribe. */
export function createEmitter<Value = void>(): Emitter<Value> {
  const emitter = new EventEmitter();
  return {
    emit(value) {
      emitter.emit('value', value);
    },
    subscribe(listener) {
      emitter.on('value', listener);
      return () => {
        emitter.off('value', listener);
      };
    },
  };
}
