import {
  decodeBase64,
  encodeBase64,
  encodeUtf8,
} from '../../../common/encoding';
import type { PublicLine } from '../../../common/wire/lines';
import type { KeyPair, Sodium } from '../device/sodium';
import {
  addVersion,
  createByteReader,
  KEY_BYTES,
  removeVersion,
  requireLength,
} from './bytes';
import { generateCurveKeyPair } from './curve';
import {
  buildSigningInput,
  generateSigningKeyPair,
  SIGNING_PRIVATE_KEY_BYTES,
  signMessage,
  verifySignature,
} from './signing';

const LINE_KEYS_VERSION = 1;

/** The long-term keys of one number or address. No two lines share any. */
export interface LineKeys {
  /** Ed25519. */
  identity: KeyPair;
  /** X25519, for sealed items. */
  inbox: KeyPair;
}

export const generateLineKeys = (sodium: Sodium): LineKeys => ({
  identity: generateSigningKeyPair(sodium),
  inbox: generateCurveKeyPair(sodium),
});

export const serialiseLineKeys = ({ identity, inbox }: LineKeys): Uint8Array =>
  addVersion(
    LINE_KEYS_VERSION,
    identity.publicKey,
    identity.privateKey,
    inbox.publicKey,
    inbox.privateKey,
  );

export function parseLineKeys(bytes: Uint8Array): LineKeys {
  const fields = removeVersion('line keys', bytes, LINE_KEYS_VERSION);
  requireLength('line keys', fields, SIGNING_PRIVATE_KEY_BYTES + 3 * KEY_BYTES);
  const { readBytes } = createByteReader('line keys', fields);
  return {
    identity: {
      publicKey: readBytes(KEY_BYTES),
      privateKey: readBytes(SIGNING_PRIVATE_KEY_BYTES),
    },
    inbox: {
      publicKey: readBytes(KEY_BYTES),
      privateKey: readBytes(KEY_BYTES),
    },
  };
}

const buildInboxKeySigningInput = (
  lineId: string,
  inboxPublicKey: Uint8Array,
): Uint8Array =>
  buildSigningInput('selvary-inbox-key-v1', inboxPublicKey, encodeUtf8(lineId));

export function toPublicLine(
  sodium: Sodium,
  lineId: string,
  { identity, inbox }: LineKeys,
): PublicLine {
  const signingInput = buildInboxKeySigningInput(lineId, inbox.publicKey);
  return {
    id: lineId,
    identityPublicKey: encodeBase64(identity.publicKey),
    inboxPublicKey: encodeBase64(inbox.publicKey),
    inboxKeySignature: encodeBase64(
      signMessage(sodium, signingInput, identity.privateKey),
    ),
  };
}

/** Whether the line's identity key signed its inbox key and its id. */
export const verifyPublicLine = (sodium: Sodium, line: PublicLine): boolean =>
  verifySignature(
    sodium,
    decodeBase64(line.inboxKeySignature),
    buildInboxKeySigningInput(line.id, decodeBase64(line.inboxPublicKey)),
    decodeBase64(line.identityPublicKey),
  );
