// The server's side of the STREAM file format in docs/encryption.md.
import sodium from 'sodium-native';
import { waitForTimeSlice } from './timeSlicing';

const STREAM_VERSION = 1;
const ASSOCIATED_DATA = Buffer.from(`selvary-stream-v${STREAM_VERSION}`);
const NONCE_PREFIX_BYTES = 19;
const HEADER_BYTES = 1 + NONCE_PREFIX_BYTES;
const TAG_BYTES = sodium.crypto_aead_xchacha20poly1305_ietf_ABYTES;
const CHUNK_BYTES = 64 * 2 ** 10;
const ENCRYPTED_CHUNK_BYTES = CHUNK_BYTES + TAG_BYTES;

interface ChunkViews {
  plaintext: Buffer;
  ciphertext: Buffer;
  nonce: Buffer;
}

const countChunks = (plaintextLength: number): number =>
  Math.max(1, Math.ceil(plaintextLength / CHUNK_BYTES));

export function getPlaintextLength(encryptedLength: number): number {
  const bodyLength = encryptedLength - HEADER_BYTES;
  const chunkCount = Math.ceil(bodyLength / ENCRYPTED_CHUNK_BYTES);
  return Math.max(0, bodyLength - chunkCount * TAG_BYTES);
}

async function forEachChunk(
  plaintext: Buffer,
  encrypted: Buffer,
  processChunk: (views: ChunkViews) => unknown,
): Promise<void> {
  const chunkCount = countChunks(plaintext.length);
  const nonce = Buffer.alloc(
    sodium.crypto_aead_xchacha20poly1305_ietf_NPUBBYTES,
  );
  encrypted.copy(nonce, 0, 1, HEADER_BYTES);
  for (let index = 0; index < chunkCount; index += 1) {
    if (index > 0) {
      await waitForTimeSlice();
    }
    const flagOffset = nonce.writeUInt32BE(index, NONCE_PREFIX_BYTES);
    nonce[flagOffset] = index === chunkCount - 1 ? 1 : 0;
    const start = HEADER_BYTES + index * ENCRYPTED_CHUNK_BYTES;
    processChunk({
      plaintext: plaintext.subarray(
        index * CHUNK_BYTES,
        (index + 1) * CHUNK_BYTES,
      ),
      ciphertext: encrypted.subarray(start, start + ENCRYPTED_CHUNK_BYTES),
      nonce,
    });
  }
}

/** Encrypts under a new random key. */
export async function encryptStream(
  content: Buffer,
): Promise<{ key: Buffer; encrypted: Buffer }> {
  const key = Buffer.alloc(sodium.crypto_aead_xchacha20poly1305_ietf_KEYBYTES);
  sodium.randombytes_buf(key);
  const encrypted = Buffer.alloc(
    HEADER_BYTES + content.length + countChunks(content.length) * TAG_BYTES,
  );
  encrypted[0] = STREAM_VERSION;
  sodium.randombytes_buf(encrypted.subarray(1, HEADER_BYTES));
  await forEachChunk(content, encrypted, ({ plaintext, ciphertext, nonce }) =>
    sodium.crypto_aead_xchacha20poly1305_ietf_encrypt(
      ciphertext,
      plaintext,
      ASSOCIATED_DATA,
      null,
      nonce,
      key,
    ),
  );
  return { key, encrypted };
}

/** Rejects if `encrypted` is truncated, altered or under another key. */
export async function decryptStream(
  key: Buffer,
  encrypted: Buffer,
): Promise<Buffer> {
  if (encrypted[0] !== STREAM_VERSION) {
    throw new Error('encrypted has an unsupported format version');
  }
  const content = Buffer.alloc(getPlaintextLength(encrypted.length));
  await forEachChunk(content, encrypted, ({ plaintext, ciphertext, nonce }) =>
    sodium.crypto_aead_xchacha20poly1305_ietf_decrypt(
      plaintext,
      null,
      ciphertext,
      ASSOCIATED_DATA,
      nonce,
      key,
    ),
  );
  return content;
}
