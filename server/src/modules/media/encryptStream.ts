// Writes the format that src/services/crypto/stream.ts reads on the phone.
import { randomBytes } from 'node:crypto';
import sodium from 'sodium-native';
import { toBuffer } from '../../services/crypto';

const STREAM_VERSION = 1;
const NONCE_PREFIX_BYTES = 19;
const CHUNK_BYTES = 64 * 2 ** 10;
const ASSOCIATED_DATA = Buffer.from(`selvary-stream-v${STREAM_VERSION}`);

/** Encrypts `plaintext` under a new random key. */
export function encryptStream(plaintext: Uint8Array): {
  key: Buffer;
  stream: Buffer;
} {
  const key = randomBytes(sodium.crypto_aead_xchacha20poly1305_ietf_KEYBYTES);
  const noncePrefix = randomBytes(NONCE_PREFIX_BYTES);
  const parts: Buffer[] = [Buffer.of(STREAM_VERSION), noncePrefix];
  const chunkCount = Math.max(1, Math.ceil(plaintext.length / CHUNK_BYTES));
  for (let index = 0; index < chunkCount; index++) {
    const start = index * CHUNK_BYTES;
    const chunk = toBuffer(plaintext.subarray(start, start + CHUNK_BYTES));
    const nonceSuffix = Buffer.alloc(5);
    nonceSuffix.writeUInt32BE(index);
    nonceSuffix.writeUInt8(index === chunkCount - 1 ? 1 : 0, 4);
    const ciphertext = Buffer.alloc(
      chunk.length + sodium.crypto_aead_xchacha20poly1305_ietf_ABYTES,
    );
    sodium.crypto_aead_xchacha20poly1305_ietf_encrypt(
      ciphertext,
      chunk,
      ASSOCIATED_DATA,
      null,
      Buffer.concat([noncePrefix, nonceSuffix]),
      key,
    );
    parts.push(ciphertext);
  }
  return { key, stream: Buffer.concat(parts) };
}
