import { ml_kem768 } from '@noble/post-quantum/ml-kem.js';
import { decodeBase64, encodeBase64 } from '../../../../common/encoding';
import type { PrekeyBundle } from '../../../../common/wire/prekeys';
import type { KeyPair, Sodium } from '../../device/sodium';
import { encodeUint32, generateRandomUint32 } from '../bytes';
import { generateCurveKeyPair } from '../curve';
import { buildSigningInput, signMessage, verifySignature } from '../signing';

const KEM_SEED_BYTES = 64;
const MAX_PREKEY_ID = 2 ** 31 - 1;

export type PrekeyAlgorithm = 'x25519' | 'ml-kem-768';
export type SignedPrekey = PrekeyBundle['signedPrekey'];
export type PublicPrekey = Omit<SignedPrekey, 'signature'>;

export interface Prekey {
  id: number;
  algorithm: PrekeyAlgorithm;
  publicKey: Uint8Array;
  /** The X25519 private key, or the seed of the ML-KEM key pair. */
  secret: Uint8Array;
}

/** Random, because a counter would reveal a line's activity and link an account's lines. */
const generatePrekeyId = (sodium: Sodium): number =>
  1 + (generateRandomUint32(sodium) % MAX_PREKEY_ID);

export function generateCurvePrekey(sodium: Sodium): Prekey {
  const { publicKey, privateKey: secret } = generateCurveKeyPair(sodium);
  return {
    id: generatePrekeyId(sodium),
    algorithm: 'x25519',
    publicKey,
    secret,
  };
}

export function generateKemPrekey(sodium: Sodium): Prekey {
  const secret = sodium.randombytes_buf(KEM_SEED_BYTES);
  const { publicKey } = ml_kem768.keygen(secret);
  return {
    id: generatePrekeyId(sodium),
    algorithm: 'ml-kem-768',
    publicKey,
    secret,
  };
}

export const toPublicPrekey = ({ id, publicKey }: Prekey): PublicPrekey => ({
  id,
  publicKey: encodeBase64(publicKey),
});

const buildPrekeySigningInput = (prekey: Omit<Prekey, 'secret'>): Uint8Array =>
  buildSigningInput(
    `selvary-prekey-v1 ${prekey.algorithm}`,
    encodeUint32(prekey.id),
    prekey.publicKey,
  );

export const signPrekey = (
  sodium: Sodium,
  prekey: Prekey,
  identity: KeyPair,
): SignedPrekey => ({
  ...toPublicPrekey(prekey),
  signature: encodeBase64(
    signMessage(sodium, buildPrekeySigningInput(prekey), identity.privateKey),
  ),
});

export function verifyPrekeyBundle(
  sodium: Sodium,
  bundle: PrekeyBundle,
): boolean {
  const isSigned = (
    { id, publicKey, signature }: SignedPrekey,
    algorithm: PrekeyAlgorithm,
  ): boolean =>
    verifySignature(
      sodium,
      decodeBase64(signature),
      buildPrekeySigningInput({
        id,
        algorithm,
        publicKey: decodeBase64(publicKey),
      }),
      decodeBase64(bundle.identityPublicKey),
    );
  return (
    isSigned(bundle.signedPrekey, 'x25519') &&
    isSigned(bundle.kemPrekey, 'ml-kem-768')
  );
}
