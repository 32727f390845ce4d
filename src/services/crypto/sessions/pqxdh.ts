// The PQXDH key agreement: https://signal.org/docs/specifications/pqxdh/
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { ml_kem768 } from '@noble/post-quantum/ml-kem.js';
import { decodeBase64, encodeUtf8 } from '../../../../common/encoding';
import type { PrekeyBundle } from '../../../../common/wire/prekeys';
import type { KeyPair, Sodium } from '../../device/sodium';
import { CryptoError, KEY_BYTES, runOrThrowCryptoError } from '../bytes';
import {
  computeSharedSecret,
  generateCurveKeyPair,
  toCurvePrivateKey,
  toCurvePublicKey,
} from '../curve';
import { verifyPrekeyBundle } from './prekeys';
import type { Handshake } from './state';

const KDF_INFO = encodeUtf8('SelvaryV1_CURVE25519_SHA-256_ML-KEM-768');
/** The specification's F for Curve25519. */
const KDF_PREFIX = new Uint8Array(32).fill(0xff);
const KDF_SALT = new Uint8Array(sha256.outputLen);

/** The secrets of the prekeys that a `Handshake` names. */
export interface PrekeySecrets {
  signedPrekey: Uint8Array;
  kemPrekey: Uint8Array;
  oneTimePrekey: Uint8Array | null;
}

function deriveSessionSecret(secrets: (Uint8Array | null)[]): Uint8Array {
  const keyMaterial = concatBytes(
    KDF_PREFIX,
    ...secrets.filter(secret => secret !== null),
  );
  return hkdf(sha256, keyMaterial, KDF_SALT, KDF_INFO, KEY_BYTES);
}

export function initiateHandshake(
  sodium: Sodium,
  identity: KeyPair,
  bundle: PrekeyBundle,
): { sessionSecret: Uint8Array; handshake: Handshake } {
  if (!verifyPrekeyBundle(sodium, bundle)) {
    throw new CryptoError('bundle has an invalid prekey signature');
  }
  const { signedPrekey, kemPrekey, oneTimePrekey } = bundle;
  const peerIdentityKey = toCurvePublicKey(
    decodeBase64(bundle.identityPublicKey),
  );
  const signedKey = decodeBase64(signedPrekey.publicKey);
  const oneTimeKey = oneTimePrekey && decodeBase64(oneTimePrekey.publicKey);
  const ephemeral = generateCurveKeyPair(sodium);
  const encapsulation = runOrThrowCryptoError(
    'kemPrekey is not a valid ML-KEM-768 key',
    () =>
      ml_kem768.encapsulate(
        decodeBase64(kemPrekey.publicKey),
        sodium.randombytes_buf(KEY_BYTES),
      ),
  );
  return {
    sessionSecret: deriveSessionSecret([
      computeSharedSecret(toCurvePrivateKey(identity.privateKey), signedKey),
      computeSharedSecret(ephemeral.privateKey, peerIdentityKey),
      computeSharedSecret(ephemeral.privateKey, signedKey),
      oneTimeKey && computeSharedSecret(ephemeral.privateKey, oneTimeKey),
      encapsulation.sharedSecret,
    ]),
    handshake: {
      ephemeralKey: ephemeral.publicKey,
      signedPrekeyId: signedPrekey.id,
      kemPrekeyId: kemPrekey.id,
      oneTimePrekeyId: oneTimePrekey?.id ?? null,
      kemCiphertext: encapsulation.cipherText,
    },
  };
}

/** Returns the initiator's session secret. */
export function acceptHandshake(
  identity: KeyPair,
  peerIdentityKey: Uint8Array,
  { ephemeralKey, kemCiphertext }: Handshake,
  { signedPrekey, kemPrekey, oneTimePrekey }: PrekeySecrets,
): Uint8Array {
  return deriveSessionSecret([
    computeSharedSecret(signedPrekey, toCurvePublicKey(peerIdentityKey)),
    computeSharedSecret(toCurvePrivateKey(identity.privateKey), ephemeralKey),
    computeSharedSecret(signedPrekey, ephemeralKey),
    oneTimePrekey && computeSharedSecret(oneTimePrekey, ephemeralKey),
    ml_kem768.decapsulate(kemCiphertext, ml_kem768.keygen(kemPrekey).secretKey),
  ]);
}
