import { Readable } from 'node:stream';
import { setImmediate as waitForNextTurn } from 'node:timers/promises';

const SLICE_BYTES = 16 * 2 ** 10;

/** Module state, because the event loop that it rations belongs to the process. */
let lastTurn = Promise.resolve();

/**
 * Resolves for one caller in each turn of the event loop. Bulk work that awaits
 * it between slices delays other events by one slice, however much of it runs.
 */
export function waitForTimeSlice(): Promise<void> {
  lastTurn = lastTurn.then(() => waitForNextTurn());
  return lastTurn;
}

export async function* iterateSlices(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let offset = 0; offset < bytes.length; offset += SLICE_BYTES) {
    if (offset > 0) {
      await waitForTimeSlice();
    }
    yield bytes.subarray(offset, offset + SLICE_BYTES);
  }
}

/** For libraries that take a buffer or a stream: `bytes` if small, else a stream of one slice a turn. */
export const toTimeSlicedInput = (bytes: Buffer): Buffer | Readable =>
  bytes.length <= SLICE_BYTES
    ? bytes
    : Readable.from(iterateSlices(bytes), { objectMode: false });
