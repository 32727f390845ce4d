import { randomBytes } from 'node:crypto';
import sodium from 'sodium-native';
import { addPadding } from '../../../common/padding';
import { BODY_HASH_BYTES } from '../../../common/requestSigning';
import { SEALED_ITEM_VERSION } from '../../../common/wire/envelopes';

export interface ServerCrypto {
  /** `inboxPublicKey` is base64. Only the line's phone can open the result. */
  sealToInbox(inboxPublicKey: string, plaintext: Uint8Array): Buffer;
  /** Version byte, nonce, then XChaCha20-Poly1305 under a subkey of SERVER_KEY. */
  encrypt(plaintext: Uint8Array): Buffer;
  decrypt(encrypted: Uint8Array): Buffer;
  /** BLAKE2b-256 under a subkey of SERVER_KEY. Hashes for different purposes are unrelated. */
  computeKeyedHash(purpose: string, value: string): Buffer;
}

const ENCRYPTION_HEADER = Buffer.of(1);
const KEY_BYTES = 32;
const KDF_CONTEXT = Buffer.from('selvary_');
const SUBKEY_IDS = { encryption: 1, hashing: 2 };
const NONCE_BYTES = sodium.crypto_aead_xchacha20poly1305_ietf_NPUBBYTES;
const TAG_BYTES = sodium.crypto_aead_xchacha20poly1305_ietf_ABYTES;

/** A view of the same memory, not a copy. */
export const toBuffer = (bytes: Uint8Array): Buffer =>
  Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);

export function hashBody(body: Uint8Array): Buffer {
  const hash = Buffer.alloc(BODY_HASH_BYTES);
  sodium.crypto_generichash(hash, toBuffer(body));
  return hash;
}

/** `signature` and `publicKey` are base64, already validated by their wire schemas. */
export function verifySignature(
  signature: string,
  message: Uint8Array,
  publicKey: string,
): boolean {
  return sodium.crypto_sign_verify_detached(
    Buffer.from(signature, 'base64'),
    toBuffer(message),
    Buffer.from(publicKey, 'base64'),
  );
}

function sealToInbox(inboxPublicKey: string, plaintext: Uint8Array): Buffer {
  const padded = toBuffer(addPadding(plaintext));
  const sealed = Buffer.alloc(1 + padded.length + sodium.crypto_box_SEALBYTES);
  sealed[0] = SEALED_ITEM_VERSION;
  sodium.crypto_box_seal(
    sealed.subarray(1),
    padded,
    Buffer.from(inboxPublicKey, 'base64'),
  );
  return sealed;
}

function deriveSubkey(serverKey: string, subkeyId: number): Buffer {
  const subkey = Buffer.alloc(KEY_BYTES);
  sodium.crypto_kdf_derive_from_key(
    subkey,
    subkeyId,
    KDF_CONTEXT,
    Buffer.from(serverKey, 'base64'),
  );
  return subkey;
}

export function createServerCrypto(serverKey: string): ServerCrypto {
  const encryptionKey = deriveSubkey(serverKey, SUBKEY_IDS.encryption);
  const hashingKey = deriveSubkey(serverKey, SUBKEY_IDS.hashing);

  function encrypt(plaintext: Uint8Array): Buffer {
    const nonce = randomBytes(NONCE_BYTES);
    const ciphertext = Buffer.alloc(plaintext.length + TAG_BYTES);
    sodium.crypto_aead_xchacha20poly1305_ietf_encrypt(
      ciphertext,
      toBuffer(plaintext),
      ENCRYPTION_HEADER,
      null,
      nonce,
      encryptionKey,
    );
    return Buffer.concat([ENCRYPTION_HEADER, nonce, ciphertext]);
  }

  function decrypt(encrypted: Uint8Array): Buffer {
    if (encrypted[0] !== ENCRYPTION_HEADER[0]) {
      throw new Error('encrypted has an unsupported format version');
    }
    const body = toBuffer(encrypted).subarray(ENCRYPTION_HEADER.length);
    const ciphertext = body.subarray(NONCE_BYTES);
    const plaintext = Buffer.alloc(ciphertext.length - TAG_BYTES);
    sodium.crypto_aead_xchacha20poly1305_ietf_decrypt(
      plaintext,
      null,
      ciphertext,
      ENCRYPTION_HEADER,
      body.subarray(0, NONCE_BYTES),
      encryptionKey,
    );
    return plaintext;
  }

  function computeKeyedHash(purpose: string, value: string): Buffer {
    const hash = Buffer.alloc(sodium.crypto_generichash_BYTES);
    sodium.crypto_generichash(
      hash,
      Buffer.from(`${purpose}\0${value}`),
      hashingKey,
    );
    return hash;
  }

  return { sealToInbox, encrypt, decrypt, computeKeyedHash };
}
