import { z } from 'zod';
import type { KeyValueStore } from '../../services/device/storage';

interface StoredItem<Value> {
  read(store: KeyValueStore): Promise<Value | null>;
  /** Null removes the item. */
  write(store: KeyValueStore, value: Value | null): Promise<void>;
}

const itemSchema = z.object({ version: z.literal(1), value: z.unknown() });

/** A versioned JSON value that must be readable without the database. */
export function defineStoredItem<Value>(
  key: string,
  schema: z.ZodType<Value>,
): StoredItem<Value> {
  return {
    async read(store) {
      const json = await store.getItem(key);
      return json
        ? schema.parse(itemSchema.parse(JSON.parse(json)).value)
        : null;
    },
    write: (store, value) =>
      value === null
        ? store.removeItem(key)
        : store.setItem(
            key,
            JSON.stringify({ version: 1, value: schema.encode(value) }),
          ),
  };
}
