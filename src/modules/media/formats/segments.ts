import { assertFormat } from './binary';
import type { ByteSource, Segment } from './types';

/** Bounds the size of one read across the native bridge. */
const READ_WINDOW_BYTES = 256 * 2 ** 10;

function getSegmentLength(segment: Segment): number {
  if ('zeroCount' in segment) {
    return segment.zeroCount;
  }
  return 'start' in segment ? segment.end - segment.start : segment.length;
}

export const getTotalLength = (segments: Segment[]): number =>
  segments.reduce((sum, segment) => sum + getSegmentLength(segment), 0);

export const createMemorySource = (bytes: Uint8Array): ByteSource => ({
  size: bytes.length,
  read: async (offset, length) => bytes.subarray(offset, offset + length),
});

/** Reads through one cached window, so that many small reads cost few native calls. */
export function createBufferedSource(source: ByteSource): ByteSource {
  let cacheStart = 0;
  let cache: Uint8Array = new Uint8Array(0);
  return {
    size: source.size,
    async read(offset, length) {
      if (
        offset >= cacheStart &&
        offset + length <= cacheStart + cache.length
      ) {
        return cache.subarray(
          offset - cacheStart,
          offset - cacheStart + length,
        );
      }
      const bytes = new Uint8Array(length);
      for (let filled = 0; filled < length;) {
        const position = offset + filled;
        if (position < cacheStart || position >= cacheStart + cache.length) {
          cacheStart = position;
          cache = await source.read(
            position,
            Math.min(READ_WINDOW_BYTES, source.size - position),
          );
          assertFormat(cache.length > 0, `the file ends at byte ${position}`);
        }
        const start = position - cacheStart;
        const part = cache.subarray(start, start + length - filled);
        bytes.set(part, filled);
        filled += part.length;
      }
      return bytes;
    },
  };
}

/** Returns a function that fills `target` with the next bytes of the concatenated segments. */
export function createSegmentReader(
  source: ByteSource,
  segments: Segment[],
): (target: Uint8Array) => Promise<void> {
  let index = 0;
  let offset = 0;
  return async target => {
    for (let filled = 0; filled < target.length;) {
      const segment = segments[index];
      const remaining = getSegmentLength(segment) - offset;
      const length = Math.min(remaining, target.length - filled);
      if ('zeroCount' in segment) {
        target.fill(0, filled, filled + length);
      } else if ('start' in segment) {
        target.set(await source.read(segment.start + offset, length), filled);
      } else {
        target.set(segment.subarray(offset, offset + length), filled);
      }
      filled += length;
      offset += length;
      if (length === remaining) {
        index += 1;
        offset = 0;
      }
    }
  };
}

export async function readSegments(
  source: ByteSource,
  segments: Segment[],
): Promise<Uint8Array> {
  const bytes = new Uint8Array(getTotalLength(segments));
  await createSegmentReader(source, segments)(bytes);
  return bytes;
}
