import { randomBytes } from 'node:crypto';
import fc from 'fast-check';
import sodium from 'libsodium-wrappers';
import { CryptoError } from '../../../src/services/crypto/bytes';
import {
  countStreamChunks,
  createStreamDecryptor,
  createStreamEncryptor,
  getEncryptedStreamLength,
  STREAM_CHUNK_BYTES,
  STREAM_HEADER_BYTES,
} from '../../../src/services/crypto/stream';
import { flipBit } from '../../support/flipBit';

const KEY = Uint8Array.from(randomBytes(32));
const PLAINTEXT = Uint8Array.from(randomBytes(2 * STREAM_CHUNK_BYTES + 100));

const getChunk = (plaintext, index) =>
  plaintext.subarray(
    index * STREAM_CHUNK_BYTES,
    (index + 1) * STREAM_CHUNK_BYTES,
  );

function encryptStream(plaintext) {
  const { header, encryptChunk } = createStreamEncryptor(sodium, KEY);
  const length = countStreamChunks(plaintext.length);
  const chunks = Array.from({ length }, (_, index) =>
    encryptChunk(getChunk(plaintext, index), index === length - 1),
  );
  return Uint8Array.from(Buffer.concat([header, ...chunks]));
}

function openStream(encrypted) {
  const header = encrypted.subarray(0, STREAM_HEADER_BYTES);
  const decryptor = createStreamDecryptor(
    sodium,
    KEY,
    header,
    encrypted.length,
  );
  return {
    ...decryptor,
    readChunk(index) {
      const { start, end } = decryptor.getChunkRange(index);
      return encrypted.subarray(start, end);
    },
  };
}

function decryptStream(encrypted) {
  const { chunkCount, decryptChunk, readChunk } = openStream(encrypted);
  return Buffer.concat(
    Array.from({ length: chunkCount }, (_, index) =>
      decryptChunk(index, readChunk(index)),
    ),
  );
}

beforeAll(() => sodium.ready);

test.each([
  0,
  1,
  STREAM_CHUNK_BYTES - 1,
  STREAM_CHUNK_BYTES,
  STREAM_CHUNK_BYTES + 1,
  PLAINTEXT.length,
])('a stream of %i bytes decrypts to its plaintext', length => {
  const plaintext = PLAINTEXT.subarray(0, length);

  expect(decryptStream(encryptStream(plaintext)).equals(plaintext)).toBe(true);
});

test('a chunk decrypts without the chunks before it', () => {
  const { decryptChunk, readChunk } = openStream(encryptStream(PLAINTEXT));

  expect(
    Buffer.compare(decryptChunk(1, readChunk(1)), getChunk(PLAINTEXT, 1)),
  ).toBe(0);
});

test('a chunk is refused at another index', () => {
  const { decryptChunk, readChunk } = openStream(encryptStream(PLAINTEXT));

  expect(() => decryptChunk(0, readChunk(1))).toThrow(CryptoError);
});

test('a chunk of another stream under the same key is refused', () => {
  const chunk = openStream(encryptStream(PLAINTEXT)).readChunk(0);

  expect(() =>
    openStream(encryptStream(PLAINTEXT)).decryptChunk(0, chunk),
  ).toThrow(CryptoError);
});

test.each([
  0,
  STREAM_HEADER_BYTES,
  STREAM_HEADER_BYTES + 1,
  getEncryptedStreamLength(STREAM_CHUNK_BYTES),
  getEncryptedStreamLength(STREAM_CHUNK_BYTES) + 1,
  getEncryptedStreamLength(PLAINTEXT.length) - 1,
])('a stream truncated to %i bytes is refused', length => {
  expect(() =>
    decryptStream(encryptStream(PLAINTEXT).subarray(0, length)),
  ).toThrow(CryptoError);
});

test('a stream with any bit changed is refused', () => {
  const encrypted = encryptStream(PLAINTEXT);

  fc.assert(
    fc.property(fc.nat(), bitIndex => {
      expect(() => decryptStream(flipBit(encrypted, bitIndex))).toThrow(
        CryptoError,
      );
    }),
    { seed: 20270108, numRuns: 40 },
  );
});

test('the encryptor refuses a short chunk that is not the last', () => {
  const { encryptChunk } = createStreamEncryptor(sodium, KEY);

  expect(() => encryptChunk(new Uint8Array(10), false)).toThrow(
    'chunk 0 has 10 bytes',
  );
});

test('the encryptor refuses a chunk after the last', () => {
  const { encryptChunk } = createStreamEncryptor(sodium, KEY);
  encryptChunk(new Uint8Array(10), true);

  expect(() => encryptChunk(new Uint8Array(10), true)).toThrow(
    'after the last chunk',
  );
});
