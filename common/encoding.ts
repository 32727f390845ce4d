import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose, utf8toString } from '@exodus/bytes/utf8.js';

export const encodeBase64 = (bytes: Uint8Array): string => toBase64(bytes);

export const decodeBase64 = (text: string): Uint8Array => fromBase64(text);

export const encodeUtf8 = (text: string): Uint8Array =>
  utf8fromStringLoose(text);

export const decodeUtf8 = (bytes: Uint8Array): string => utf8toString(bytes);

export const encodeJson = (value: unknown): Uint8Array =>
  encodeUtf8(JSON.stringify(value));

export const decodeJson = (bytes: Uint8Array): unknown =>
  JSON.parse(decodeUtf8(bytes));
