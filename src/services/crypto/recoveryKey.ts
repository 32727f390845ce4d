import type { KeyPair, Sodium } from '../device/sodium';
import { KEY_BYTES, requireLength } from './bytes';
import { deriveSigningKeyPair } from './signing';

/** libsodium requires exactly eight bytes. The digit is the derivation's version. */
const KDF_CONTEXT = 'selvrec1';
const SUBKEY_IDS = { signingSeed: 1, keyringWrappingKey: 2 } as const;

export const generateRecoveryKey = (sodium: Sodium): Uint8Array =>
  sodium.randombytes_buf(KEY_BYTES);

function deriveSubkey(
  sodium: Sodium,
  recoveryKey: Uint8Array,
  name: keyof typeof SUBKEY_IDS,
): Uint8Array {
  requireLength('recoveryKey', recoveryKey, KEY_BYTES);
  return sodium.crypto_kdf_derive_from_key(
    KEY_BYTES,
    SUBKEY_IDS[name],
    KDF_CONTEXT,
    recoveryKey,
  );
}

/** Proves ownership of the account from a new phone. The server holds its public key. */
export const deriveRecoverySigningKeyPair = (
  sodium: Sodium,
  recoveryKey: Uint8Array,
): KeyPair =>
  deriveSigningKeyPair(
    sodium,
    deriveSubkey(sodium, recoveryKey, 'signingSeed'),
  );

export const deriveKeyringWrappingKey = (
  sodium: Sodium,
  recoveryKey: Uint8Array,
): Uint8Array => deriveSubkey(sodium, recoveryKey, 'keyringWrappingKey');
