import { concatBytes } from '@noble/hashes/utils.js';
import type { Sodium } from '../device/sodium';
import {
  KEY_BYTES,
  requireLength,
  requireMinimumLength,
  runOrThrowCryptoError,
} from './bytes';

export const AEAD_NONCE_BYTES = 24;
export const AEAD_TAG_BYTES = 16;

export interface AeadParameters {
  key: Uint8Array;
  nonce: Uint8Array;
  associatedData: string;
}

function requireParameterLengths({ key, nonce }: AeadParameters): void {
  requireLength('key', key, KEY_BYTES);
  requireLength('nonce', nonce, AEAD_NONCE_BYTES);
}

/** XChaCha20-Poly1305. */
export function encryptAead(
  sodium: Sodium,
  parameters: AeadParameters,
  plaintext: Uint8Array,
): Uint8Array {
  requireParameterLengths(parameters);
  return sodium.crypto_aead_xchacha20poly1305_ietf_encrypt(
    plaintext,
    parameters.associatedData,
    null,
    parameters.nonce,
    parameters.key,
  );
}

export function decryptAead(
  sodium: Sodium,
  parameters: AeadParameters,
  ciphertext: Uint8Array,
): Uint8Array {
  requireParameterLengths(parameters);
  requireMinimumLength('ciphertext', ciphertext, AEAD_TAG_BYTES);
  return runOrThrowCryptoError('ciphertext failed authentication', () =>
    sodium.crypto_aead_xchacha20poly1305_ietf_decrypt(
      null,
      ciphertext,
      parameters.associatedData,
      parameters.nonce,
      parameters.key,
    ),
  );
}

/** Returns a random nonce followed by the ciphertext. */
export function encryptWithRandomNonce(
  sodium: Sodium,
  parameters: Omit<AeadParameters, 'nonce'>,
  plaintext: Uint8Array,
): Uint8Array {
  const nonce = sodium.randombytes_buf(AEAD_NONCE_BYTES);
  return concatBytes(
    nonce,
    encryptAead(sodium, { ...parameters, nonce }, plaintext),
  );
}

/** Decrypts the output of `encryptWithRandomNonce`. */
export function decryptWithPrefixedNonce(
  sodium: Sodium,
  parameters: Omit<AeadParameters, 'nonce'>,
  encrypted: Uint8Array,
): Uint8Array {
  return decryptAead(
    sodium,
    { ...parameters, nonce: encrypted.subarray(0, AEAD_NONCE_BYTES) },
    encrypted.subarray(AEAD_NONCE_BYTES),
  );
}

/** Bytes that cannot be told from ciphertext. A keystream is much faster than `randombytes_buf` in WebAssembly. */
export function generatePadding(sodium: Sodium, length: number): Uint8Array {
  const parameters = {
    key: sodium.randombytes_buf(KEY_BYTES),
    nonce: sodium.randombytes_buf(AEAD_NONCE_BYTES),
    associatedData: 'selvary-padding',
  };
  return encryptAead(sodium, parameters, new Uint8Array(length)).subarray(
    0,
    length,
  );
}
