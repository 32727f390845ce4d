// The STREAM construction over XChaCha20-Poly1305. A chunk's nonce holds its
// index and whether it is the last, so reordering and truncation are detected.
import { concatBytes } from '@noble/hashes/utils.js';
import type { Sodium } from '../device/sodium';
import { AEAD_TAG_BYTES, decryptAead, encryptAead } from './aead';
import type { AeadParameters } from './aead';
import {
  addVersion,
  CryptoError,
  encodeUint32,
  removeVersion,
  requireLength,
} from './bytes';

const STREAM_VERSION = 1;
const NONCE_PREFIX_BYTES = 19;
export const STREAM_HEADER_BYTES = 1 + NONCE_PREFIX_BYTES;
export const STREAM_CHUNK_BYTES = 64 * 2 ** 10;
const ENCRYPTED_CHUNK_BYTES = STREAM_CHUNK_BYTES + AEAD_TAG_BYTES;

/** An encrypted stream is `header` followed by each encrypted chunk. */
export interface StreamEncryptor {
  header: Uint8Array;
  /** Every chunk but the last has `STREAM_CHUNK_BYTES`. Empty input is one empty last chunk. */
  encryptChunk(plaintext: Uint8Array, isLast: boolean): Uint8Array;
}

export interface StreamDecryptor {
  chunkCount: number;
  /** Authenticated only once the last chunk has been decrypted. */
  plaintextLength: number;
  /** The chunk's byte offsets in the encrypted stream. `end` is exclusive. */
  getChunkRange(index: number): { start: number; end: number };
  decryptChunk(index: number, ciphertext: Uint8Array): Uint8Array;
}

const getChunkParameters = (
  key: Uint8Array,
  noncePrefix: Uint8Array,
  index: number,
  isLast: boolean,
): AeadParameters => ({
  key,
  nonce: concatBytes(
    noncePrefix,
    encodeUint32(index),
    Uint8Array.of(isLast ? 1 : 0),
  ),
  associatedData: `selvary-stream-v${STREAM_VERSION}`,
});

export const countStreamChunks = (plaintextLength: number): number =>
  Math.max(1, Math.ceil(plaintextLength / STREAM_CHUNK_BYTES));

export const getEncryptedStreamLength = (plaintextLength: number): number =>
  STREAM_HEADER_BYTES +
  plaintextLength +
  countStreamChunks(plaintextLength) * AEAD_TAG_BYTES;

/** The encryptor assigns the indexes, so a caller cannot reuse a nonce. */
export function createStreamEncryptor(
  sodium: Sodium,
  key: Uint8Array,
): StreamEncryptor {
  const noncePrefix = sodium.randombytes_buf(NONCE_PREFIX_BYTES);
  let index = 0;
  let isFinished = false;

  return {
    header: addVersion(STREAM_VERSION, noncePrefix),
    encryptChunk(plaintext, isLast) {
      if (isFinished) {
        throw new Error('encryptChunk was called after the last chunk');
      }
      const minimumLength = isLast ? Math.min(index, 1) : STREAM_CHUNK_BYTES;
      if (
        plaintext.length < minimumLength ||
        plaintext.length > STREAM_CHUNK_BYTES
      ) {
        throw new RangeError(
          `chunk ${index} has ${plaintext.length} bytes; expected ${minimumLength} to ${STREAM_CHUNK_BYTES}`,
        );
      }
      const parameters = getChunkParameters(key, noncePrefix, index, isLast);
      index += 1;
      isFinished = isLast;
      return encryptAead(sodium, parameters, plaintext);
    },
  };
}

/** `encryptedLength` is that of the whole stream, with `header`. Chunks decrypt in any order. */
export function createStreamDecryptor(
  sodium: Sodium,
  key: Uint8Array,
  header: Uint8Array,
  encryptedLength: number,
): StreamDecryptor {
  requireLength('stream header', header, STREAM_HEADER_BYTES);
  const noncePrefix = Uint8Array.from(
    removeVersion('stream header', header, STREAM_VERSION),
  );
  const bodyLength = encryptedLength - STREAM_HEADER_BYTES;
  const chunkCount = Math.ceil(bodyLength / ENCRYPTED_CHUNK_BYTES);
  const plaintextLength = bodyLength - chunkCount * AEAD_TAG_BYTES;
  if (
    plaintextLength < 0 ||
    getEncryptedStreamLength(plaintextLength) !== encryptedLength
  ) {
    throw new CryptoError(`no stream has encryptedLength ${encryptedLength}`);
  }

  return {
    chunkCount,
    plaintextLength,
    getChunkRange(index) {
      if (index < 0 || index >= chunkCount) {
        throw new RangeError(`index ${index} is outside ${chunkCount} chunks`);
      }
      const start = STREAM_HEADER_BYTES + index * ENCRYPTED_CHUNK_BYTES;
      return {
        start,
        end: Math.min(start + ENCRYPTED_CHUNK_BYTES, encryptedLength),
      };
    },
    decryptChunk: (index, ciphertext) =>
      decryptAead(
        sodium,
        getChunkParameters(key, noncePrefix, index, index === chunkCount - 1),
        ciphertext,
      ),
  };
}
