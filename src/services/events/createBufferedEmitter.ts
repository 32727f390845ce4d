import { createEmitter } from './createEmitter';
import type { Emitter } from './createEmitter';

export interface BufferedEmitter<Value> extends Emitter<Value> {
  hasBufferedValue(): boolean;
}

/** Keeps the last value emitted with no listener, and delivers it to the next one. */
export function createBufferedEmitter<Value>(): BufferedEmitter<Value> {
  const emitter = createEmitter<Value>();
  let listenerCount = 0;
  let buffer: Value[] = [];
  return {
    hasBufferedValue: () => buffer.length > 0,
    emit(value) {
      buffer = listenerCount === 0 ? [value] : [];
      emitter.emit(value);
    },
    subscribe(listener) {
      const unsubscribe = emitter.subscribe(listener);
      listenerCount += 1;
      buffer.splice(0).forEach(value => listener(value));
      return () => {
        listenerCount -= 1;
        unsubscribe();
      };
    },
  };
}
