import { randomUUID } from 'node:crypto';

/** NOTIFY takes under 8,000 bytes; the remainder is left for the frame header. */
const MAX_CHUNK_LENGTH = 7900;

/**
 * Splits a JSON value into ASCII frames. The id keeps frames distinct, because
 * PostgreSQL drops repeated payloads within a transaction.
 */
export function encodeFrames(value: unknown): string[] {
  const messageId = randomUUID();
  const encoded = Buffer.from(JSON.stringify(value)).toString('base64');
  const frameCount = Math.ceil(encoded.length / MAX_CHUNK_LENGTH);
  return Array.from({ length: frameCount }, (_, index) => {
    const offset = index * MAX_CHUNK_LENGTH;
    const chunk = encoded.slice(offset, offset + MAX_CHUNK_LENGTH);
    return `${messageId} ${index + 1} ${frameCount} ${chunk}`;
  });
}

/** Relies on PostgreSQL delivering one transaction's notifications contiguously and in order. */
export function createFrameDecoder(
  onValue: (value: unknown) => void,
): (frame: string) => void {
  let encoded = '';
  return frame => {
    const [, frameNumber, frameCount, chunk = ''] = frame.split(' ');
    encoded = frameNumber === '1' ? chunk : encoded + chunk;
    if (frameNumber === frameCount) {
      onValue(JSON.parse(Buffer.from(encoded, 'base64').toString()));
    }
  };
}
