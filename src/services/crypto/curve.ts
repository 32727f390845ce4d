import { ed25519, x25519 } from '@noble/curves/ed25519.js';
import type { KeyPair, Sodium } from '../device/sodium';
import { KEY_BYTES, runOrThrowCryptoError } from './bytes';

/** X25519. libsodium generates it natively, which noble cannot match on Hermes. */
export function generateCurveKeyPair(sodium: Sodium): KeyPair {
  const { publicKey, privateKey } = sodium.crypto_box_keypair();
  return { publicKey, privateKey };
}

/** X25519. Rejects low-order public keys, whose shared secret is all zeros. */
export const computeSharedSecret = (
  privateKey: Uint8Array,
  publicKey: Uint8Array,
): Uint8Array =>
  runOrThrowCryptoError('publicKey is not a valid X25519 key', () =>
    x25519.getSharedSecret(privateKey, publicKey),
  );

export const toCurvePublicKey = (signingPublicKey: Uint8Array): Uint8Array =>
  runOrThrowCryptoError('signingPublicKey is not a valid Ed25519 key', () =>
    ed25519.utils.toMontgomery(signingPublicKey),
  );

export const toCurvePrivateKey = (signingPrivateKey: Uint8Array): Uint8Array =>
  ed25519.utils.toMontgomerySecret(signingPrivateKey.subarray(0, KEY_BYTES));
