import { isUtf8 } from 'node:buffer';

export const MAX_HEADER_BYTES = 128 * 2 ** 10;

const CHARSET_PARAMETER = /charset="?([\w-]+)/i;
const DEFAULT_CHARSET = 'windows-1252';

function truncateAfter(bytes: Buffer, terminator: string): Buffer {
  const offset = bytes.indexOf(terminator);
  return offset < 0 ? bytes : bytes.subarray(0, offset + terminator.length);
}

/** With the blank line that ends it, in CRLF or bare LF. All of `raw` if there is none. */
export const getHeaderBlock = (raw: Buffer): Buffer =>
  truncateAfter(truncateAfter(raw, '\n\r\n'), '\n\n');

function decodeText(bytes: Buffer, charset = DEFAULT_CHARSET): string {
  try {
    return new TextDecoder(charset, { fatal: true }).decode(bytes);
  } catch {
    return new TextDecoder(DEFAULT_CHARSET).decode(bytes);
  }
}

/** Some senders write headers in the body's charset, unmarked. mailparser would read them as UTF-8. */
export function transcodeHeaders(raw: Buffer): Buffer {
  const headerBlock = getHeaderBlock(raw);
  if (headerBlock.length > MAX_HEADER_BYTES || isUtf8(headerBlock)) {
    return raw;
  }
  const charset = CHARSET_PARAMETER.exec(
    raw.toString('latin1', 0, MAX_HEADER_BYTES),
  )?.[1];
  return Buffer.concat([
    Buffer.from(decodeText(headerBlock, charset)),
    raw.subarray(headerBlock.length),
  ]);
}
