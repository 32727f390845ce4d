export interface KeyedCounter {
  /** Returns the key's new total. A key at zero takes no memory. */
  add(key: string, amount: number): number;
}

export function createKeyedCounter(): KeyedCounter {
  const totals = new Map<string, number>();
  return {
    add(key, amount) {
      const total = (totals.get(key) ?? 0) + amount;
      if (total === 0) {
        totals.delete(key);
      } else {
        totals.set(key, total);
      }
      return total;
    },
  };
}
