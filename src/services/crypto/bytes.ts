import { concatBytes } from '@noble/hashes/utils.js';
import type { Sodium } from '../device/sodium';

/** The length of every symmetric key, seed and Curve25519 public key. */
export const KEY_BYTES = 32;

/** Input that is malformed, forged, or encrypted under another key. */
export class CryptoError extends Error {
  constructor(message: string) {
    super(message);
    this.name = 'CryptoError';
  }
}

export function requireLength(
  name: string,
  bytes: Uint8Array,
  expectedLength: number,
): void {
  if (bytes.length !== expectedLength) {
    throw new CryptoError(
      `${name} has ${bytes.length} bytes; expected ${expectedLength}`,
    );
  }
}

export function requireMinimumLength(
  name: string,
  bytes: Uint8Array,
  minimumLength: number,
): void {
  if (bytes.length < minimumLength) {
    throw new CryptoError(
      `${name} has ${bytes.length} bytes; expected at least ${minimumLength}`,
    );
  }
}

/** Gives one error type to the libraries' different ways of rejecting input. */
export function runOrThrowCryptoError<Result>(
  message: string,
  operation: () => Result,
): Result {
  try {
    return operation();
  } catch {
    throw new CryptoError(message);
  }
}

/** Returns null if `operation` throws `CryptoError`, and rethrows any other error. */
export function catchCryptoError<Result>(
  operation: () => Result,
): Result | null {
  try {
    return operation();
  } catch (error) {
    if (error instanceof CryptoError) {
      return null;
    }
    throw error;
  }
}

export const addVersion = (
  version: number,
  ...fields: Uint8Array[]
): Uint8Array => concatBytes(Uint8Array.of(version), ...fields);

export function removeVersion(
  name: string,
  bytes: Uint8Array,
  expectedVersion: number,
): Uint8Array {
  if (bytes[0] !== expectedVersion) {
    throw new CryptoError(
      `${name} has version ${bytes[0]}; expected ${expectedVersion}`,
    );
  }
  return bytes.subarray(1);
}

/** Big-endian. */
export function encodeUint32(value: number): Uint8Array {
  if (!Number.isInteger(value) || value < 0 || value >= 2 ** 32) {
    throw new RangeError(`value ${value} is not an unsigned 32-bit integer`);
  }
  const bytes = new Uint8Array(4);
  new DataView(bytes.buffer).setUint32(0, value);
  return bytes;
}

/** Reads consecutive fields as copies, and throws `CryptoError` past the end. */
export interface ByteReader {
  readBytes(length: number): Uint8Array;
  readUint8(): number;
  readUint32(): number;
  readRemainder(): Uint8Array;
}

export function createByteReader(name: string, bytes: Uint8Array): ByteReader {
  let offset = 0;

  function readBytes(length: number): Uint8Array {
    requireMinimumLength(name, bytes, offset + length);
    offset += length;
    return new Uint8Array(bytes.subarray(offset - length, offset));
  }

  return {
    readBytes,
    readUint8: () => readBytes(1)[0],
    readUint32: () => new DataView(readBytes(4).buffer).getUint32(0),
    readRemainder: () => readBytes(bytes.length - offset),
  };
}

export const generateRandomUint32 = (sodium: Sodium): number =>
  createByteReader('random bytes', sodium.randombytes_buf(4)).readUint32();
