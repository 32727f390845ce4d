import { isUtf8 } from 'node:buffer';

export const MAX_HEADER_BYTES = 128 * 2 ** 10;

/** `=3D` is quoted-printable's equals sign. */
const CHARSET_PARAMETER = /charset=(?:3D)?"?(?!3D|utf-?8|us-ascii)([\w-]+)/i;
const DEFAULT_CHARSET = 'windows-1252';

function truncateAfter(bytes: Buffer, terminator: string): Buffer {
  const offset = bytes.indexOf(terminator);
  return offset < 0 ? bytes : bytes.subarray(0, offset + terminator.length);
}

/** With the blank line that ends it, in CRLF or bare LF. All of `raw` if there is none. */
export const getHeaderBlock = (raw: Buffer): Buffer =>
  truncateAfter(truncateAfter(raw, '\n\r\n'), '\n\n');

/** For text that is not UTF-8 and declares no charset: the first other one that `raw` names, as in an HTML meta element. */
export const guessCharset = (raw: Buffer): string =>
  CHARSET_PARAMETER.exec(raw.toString('latin1', 0, MAX_HEADER_BYTES))?.[1] ??
  DEFAULT_CHARSET;

function decodeText(bytes: Buffer, charset: string): string {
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
  return Buffer.concat([
    Buffer.from(decodeText(headerBlock, guessCharset(raw))),
    raw.subarray(headerBlock.length),
  ]);
}
