import { addPadding, removePadding } from '../../../common/padding';
import { SEALED_ITEM_VERSION } from '../../../common/wire/envelopes';
import type { Sodium } from '../device/sodium';
import {
  addVersion,
  KEY_BYTES,
  removeVersion,
  requireLength,
  requireMinimumLength,
  runOrThrowCryptoError,
} from './bytes';
import type { LineKeys } from './lineKeys';

/** `crypto_box_SEALBYTES`: an ephemeral public key and a tag. */
const SEAL_OVERHEAD_BYTES = 48;

export function sealItem(
  sodium: Sodium,
  plaintext: Uint8Array,
  inboxPublicKey: Uint8Array,
): Uint8Array {
  requireLength('inboxPublicKey', inboxPublicKey, KEY_BYTES);
  return addVersion(
    SEALED_ITEM_VERSION,
    sodium.crypto_box_seal(addPadding(plaintext), inboxPublicKey),
  );
}

/** A sealed item is anonymous: opening it proves nothing about its sender. */
export function openSealedItem(
  sodium: Sodium,
  sealed: Uint8Array,
  { inbox }: LineKeys,
): Uint8Array {
  const box = removeVersion('sealed item', sealed, SEALED_ITEM_VERSION);
  requireMinimumLength('sealed item', box, SEAL_OVERHEAD_BYTES);
  requireLength('inbox.publicKey', inbox.publicKey, KEY_BYTES);
  requireLength('inbox.privateKey', inbox.privateKey, KEY_BYTES);
  return runOrThrowCryptoError('sealed item failed authentication', () =>
    removePadding(
      sodium.crypto_box_seal_open(box, inbox.publicKey, inbox.privateKey),
    ),
  );
}
