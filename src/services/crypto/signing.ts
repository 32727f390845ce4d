import { concatBytes } from '@noble/hashes/utils.js';
import { encodeUtf8 } from '../../../common/encoding';
import type { KeyPair, Sodium } from '../device/sodium';
import { KEY_BYTES, requireLength } from './bytes';

export const SIGNATURE_BYTES = 64;
/** libsodium's Ed25519 private key: the seed, then the public key. */
export const SIGNING_PRIVATE_KEY_BYTES = 64;

export function deriveSigningKeyPair(
  sodium: Sodium,
  seed: Uint8Array,
): KeyPair {
  requireLength('seed', seed, KEY_BYTES);
  const { publicKey, privateKey } = sodium.crypto_sign_seed_keypair(seed);
  return { publicKey, privateKey };
}

export const generateSigningKeyPair = (sodium: Sodium): KeyPair =>
  deriveSigningKeyPair(sodium, sodium.randombytes_buf(KEY_BYTES));

/** Prefixes `label`, so that a signature made for one purpose is invalid for any other. */
export const buildSigningInput = (
  label: string,
  ...fields: Uint8Array[]
): Uint8Array => concatBytes(encodeUtf8(`${label}\n`), ...fields);

export function signMessage(
  sodium: Sodium,
  message: Uint8Array,
  privateKey: Uint8Array,
): Uint8Array {
  requireLength('privateKey', privateKey, SIGNING_PRIVATE_KEY_BYTES);
  return sodium.crypto_sign_detached(message, privateKey);
}

export function verifySignature(
  sodium: Sodium,
  signature: Uint8Array,
  message: Uint8Array,
  publicKey: Uint8Array,
): boolean {
  return (
    signature.length === SIGNATURE_BYTES &&
    publicKey.length === KEY_BYTES &&
    sodium.crypto_sign_verify_detached(signature, message, publicKey)
  );
}
