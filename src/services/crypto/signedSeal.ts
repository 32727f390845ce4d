import { concatBytes } from '@noble/hashes/utils.js';
import {
  decodeBase64,
  decodeUtf8,
  encodeBase64,
  encodeUtf8,
} from '../../../common/encoding';
import type { PublicLine } from '../../../common/wire/lines';
import type { Sodium } from '../device/sodium';
import {
  addVersion,
  createByteReader,
  CryptoError,
  KEY_BYTES,
  removeVersion,
  requireLength,
  runOrThrowCryptoError,
} from './bytes';
import { verifyPublicLine } from './lineKeys';
import type { LineKeys } from './lineKeys';
import { openSealedItem, sealItem } from './sealedItems';
import {
  buildSigningInput,
  SIGNATURE_BYTES,
  signMessage,
  verifySignature,
} from './signing';

const SIGNED_SEAL_VERSION = 1;
/** A UUID as text. */
const LINE_ID_BYTES = 36;

interface PrivateLine {
  id: string;
  keys: LineKeys;
}

type LineIdentity = Pick<PublicLine, 'id' | 'identityPublicKey'>;

export interface SignedItem {
  /** Anyone can claim any line id: compare `identityPublicKey` with the key known for `id`. */
  sender: LineIdentity;
  plaintext: Uint8Array;
}

const buildItemSigningInput = (
  purpose: string,
  recipient: LineIdentity,
  payload: Uint8Array,
): Uint8Array =>
  buildSigningInput(
    `selvary-signed-seal-v${SIGNED_SEAL_VERSION} ${JSON.stringify([purpose, recipient.id, recipient.identityPublicKey])}`,
    payload,
  );

/** The signature covers `recipient` and `purpose`, so the item cannot be forwarded or repurposed. */
export function signAndSeal(
  sodium: Sodium,
  {
    purpose,
    sender,
    recipient,
  }: { purpose: string; sender: PrivateLine; recipient: PublicLine },
  plaintext: Uint8Array,
): Uint8Array {
  if (!verifyPublicLine(sodium, recipient)) {
    throw new CryptoError('recipient has an invalid inboxKeySignature');
  }
  const { identity } = sender.keys;
  const senderLineId = encodeUtf8(sender.id);
  requireLength('sender.id', senderLineId, LINE_ID_BYTES);
  const payload = concatBytes(identity.publicKey, senderLineId, plaintext);
  const signature = signMessage(
    sodium,
    buildItemSigningInput(purpose, recipient, payload),
    identity.privateKey,
  );
  return sealItem(
    sodium,
    addVersion(SIGNED_SEAL_VERSION, signature, payload),
    decodeBase64(recipient.inboxPublicKey),
  );
}

/** It does not detect a replay, so `plaintext` should carry an id. */
export function openAndVerify(
  sodium: Sodium,
  { purpose, recipient }: { purpose: string; recipient: PrivateLine },
  sealed: Uint8Array,
): SignedItem {
  const opened = openSealedItem(sodium, sealed, recipient.keys);
  const fields = removeVersion('signed item', opened, SIGNED_SEAL_VERSION);
  const reader = createByteReader('signed item', fields);
  const signature = reader.readBytes(SIGNATURE_BYTES);
  const senderIdentityKey = reader.readBytes(KEY_BYTES);
  const senderLineId = runOrThrowCryptoError(
    'signed item has no sender line id',
    () => decodeUtf8(reader.readBytes(LINE_ID_BYTES)),
  );
  const signingInput = buildItemSigningInput(
    purpose,
    {
      id: recipient.id,
      identityPublicKey: encodeBase64(recipient.keys.identity.publicKey),
    },
    fields.subarray(SIGNATURE_BYTES),
  );
  if (!verifySignature(sodium, signature, signingInput, senderIdentityKey)) {
    throw new CryptoError('signed item has an invalid signature');
  }
  return {
    sender: {
      id: senderLineId,
      identityPublicKey: encodeBase64(senderIdentityKey),
    },
    plaintext: reader.readRemainder(),
  };
}
