import {
  setImmediate as waitForNextTurn,
  setTimeout as sleep,
} from 'node:timers/promises';

interface BatcherOptions<Input, Output> {
  /** A batch closes once its inputs weigh this much. */
  maxWeight: number;
  /** A pause after each batch that was not full, which lets the next one grow. */
  minIntervalMs?: number;
  getWeight(input: Input): number;
  /** Resolves to one output an input, in order. A rejection fails the whole batch. */
  runBatch(inputs: Input[]): Promise<Output[] | void>;
}

export interface Batcher<Input, Output> {
  add(input: Input): Promise<Output>;
  waitUntilIdle(): Promise<void>;
}

interface PendingEntry<Input, Output> {
  input: Input;
  resolve(output: Output): void;
  reject(error: unknown): void;
}

/**
 * Runs one batch at a time, made of whatever was added during the previous one.
 * An idle server thus adds no delay, and a busy one shares each commit.
 */
export function createBatcher<Input, Output = void>(
  options: BatcherOptions<Input, Output>,
): Batcher<Input, Output> {
  const pending: PendingEntry<Input, Output>[] = [];
  let draining: Promise<void> | undefined;

  function takeBatch(): PendingEntry<Input, Output>[] {
    let weight = 0;
    let entryCount = 0;
    for (const { input } of pending) {
      weight += options.getWeight(input);
      entryCount += 1;
      if (weight >= options.maxWeight) {
        break;
      }
    }
    return pending.splice(0, entryCount);
  }

  async function drainPending(): Promise<void> {
    await waitForNextTurn();
    while (pending.length > 0) {
      const batch = takeBatch();
      const wasFull = pending.length > 0;
      try {
        const outputs = await options.runBatch(batch.map(({ input }) => input));
        batch.forEach(({ resolve }, index) =>
          resolve(outputs?.[index] as Output),
        );
      } catch (error) {
        batch.forEach(({ reject }) => reject(error));
      }
      if (options.minIntervalMs && !wasFull) {
        await sleep(options.minIntervalMs);
      }
    }
    draining = undefined;
  }

  return {
    add: input =>
      new Promise((resolve, reject) => {
        pending.push({ input, resolve, reject });
        draining ??= drainPending();
      }),
    waitUntilIdle: async () => draining,
  };
}
