// The part of STUN (RFC 5389) that a TURN allocation needs.
import { createHmac, randomBytes } from 'node:crypto';

const HEADER_BYTES = 20;
const ATTRIBUTE_HEADER_BYTES = 4;
const INTEGRITY_ATTRIBUTE_BYTES = 24;
const MAGIC_COOKIE = 0x2112a442;

export const METHODS = { allocate: 0x3, refresh: 0x4 };
export const SUCCESS_CLASS = 0x100;
export const ATTRIBUTES = {
  username: 0x6,
  messageIntegrity: 0x8,
  errorCode: 0x9,
  lifetime: 0xd,
  realm: 0x14,
  nonce: 0x15,
  requestedTransport: 0x19,
};

export type Attribute = [type: number, value: Buffer];

export interface StunMessage {
  type: number;
  attributes: Map<number, Buffer>;
}

const getPaddedLength = (length: number): number => Math.ceil(length / 4) * 4;

function encodeAttribute([type, value]: Attribute): Buffer {
  const bytes = Buffer.alloc(
    ATTRIBUTE_HEADER_BYTES + getPaddedLength(value.length),
  );
  bytes.writeUInt16BE(type, 0);
  bytes.writeUInt16BE(value.length, 2);
  value.copy(bytes, ATTRIBUTE_HEADER_BYTES);
  return bytes;
}

/** With `key`, the request ends in MESSAGE-INTEGRITY. */
export function encodeRequest(
  method: number,
  attributes: Attribute[],
  key?: Buffer,
): Buffer {
  const body = Buffer.concat(attributes.map(encodeAttribute));
  // The last 12 bytes stay random, as the transaction id.
  const header = randomBytes(HEADER_BYTES);
  header.writeUInt16BE(method, 0);
  header.writeUInt16BE(body.length + (key ? INTEGRITY_ATTRIBUTE_BYTES : 0), 2);
  header.writeUInt32BE(MAGIC_COOKIE, 4);
  const message = Buffer.concat([header, body]);
  if (!key) {
    return message;
  }
  const integrity = createHmac('sha1', key).update(message).digest();
  return Buffer.concat([
    message,
    encodeAttribute([ATTRIBUTES.messageIntegrity, integrity]),
  ]);
}

/** Null until `bytes` holds a whole message. */
export function parseStunMessage(bytes: Buffer): StunMessage | null {
  const length =
    bytes.length < HEADER_BYTES
      ? Infinity
      : HEADER_BYTES + bytes.readUInt16BE(2);
  if (bytes.length < length) {
    return null;
  }
  const attributes = new Map<number, Buffer>();
  let offset = HEADER_BYTES;
  while (offset + ATTRIBUTE_HEADER_BYTES <= length) {
    const valueOffset = offset + ATTRIBUTE_HEADER_BYTES;
    const valueLength = bytes.readUInt16BE(offset + 2);
    attributes.set(
      bytes.readUInt16BE(offset),
      bytes.subarray(valueOffset, valueOffset + valueLength),
    );
    offset = valueOffset + getPaddedLength(valueLength);
  }
  return { type: bytes.readUInt16BE(0), attributes };
}
