import { concatBytes } from '@noble/hashes/utils.js';
import {
  decodeBase64,
  decodeUtf8,
  encodeBase64,
  encodeUtf8,
} from '../../../../common/encoding';
import {
  addVersion,
  createByteReader,
  CryptoError,
  encodeUint32,
  KEY_BYTES,
  removeVersion,
  runOrThrowCryptoError,
} from '../bytes';
import type { ByteReader } from '../bytes';
import type { RatchetHeader } from './ratchet';
import type { Handshake } from './state';

const MESSAGE_VERSION = 1;
const KEM_CIPHERTEXT_BYTES = 1088;
const MAX_CONTENT_ID_BYTES = 255;
const NO_PREKEY_ID = 0;
export const SESSION_ID_BYTES = 16;
export const LABEL_TAG_BYTES = 16;

/** A kind is sent as its index, so only append to this list. */
const MESSAGE_KINDS = [
  'resend-request',
  'message.new',
  'message.replace',
  'message.delete',
  'status',
] as const;

export interface ContentDescriptor {
  kind: (typeof MESSAGE_KINDS)[number];
  contentId: string;
  /** Zero for the original; n for the nth resend request and for its answer. */
  resendCount: number;
}

/** The part of a message that can be read and authenticated without its session. */
export interface MessageLabel extends ContentDescriptor {
  senderIdentityKey: Uint8Array;
  sessionId: string;
}

export interface MessageHeader {
  label: MessageLabel;
  labelTag: Uint8Array;
  handshake: Handshake | null;
  ratchet: RatchetHeader;
}

export interface SessionMessage extends MessageHeader {
  ciphertext: Uint8Array;
}

export function encodeLabel(label: MessageLabel): Uint8Array {
  const contentId = encodeUtf8(label.contentId);
  if (contentId.length > MAX_CONTENT_ID_BYTES) {
    throw new RangeError(`contentId exceeds ${MAX_CONTENT_ID_BYTES} bytes`);
  }
  return addVersion(
    MESSAGE_VERSION,
    label.senderIdentityKey,
    decodeBase64(label.sessionId),
    Uint8Array.of(
      MESSAGE_KINDS.indexOf(label.kind),
      label.resendCount,
      contentId.length,
    ),
    contentId,
  );
}

function readLabel(reader: ByteReader): MessageLabel {
  const senderIdentityKey = reader.readBytes(KEY_BYTES);
  const sessionId = encodeBase64(reader.readBytes(SESSION_ID_BYTES));
  const kind = MESSAGE_KINDS[reader.readUint8()];
  if (!kind) {
    throw new CryptoError('message has an unknown kind');
  }
  const resendCount = reader.readUint8();
  const contentIdBytes = reader.readBytes(reader.readUint8());
  const contentId = runOrThrowCryptoError('contentId is not UTF-8', () =>
    decodeUtf8(contentIdBytes),
  );
  return { senderIdentityKey, sessionId, kind, resendCount, contentId };
}

const encodeHandshake = (handshake: Handshake | null): Uint8Array =>
  handshake
    ? concatBytes(
        Uint8Array.of(1),
        handshake.ephemeralKey,
        encodeUint32(handshake.signedPrekeyId),
        encodeUint32(handshake.kemPrekeyId),
        encodeUint32(handshake.oneTimePrekeyId ?? NO_PREKEY_ID),
        handshake.kemCiphertext,
      )
    : Uint8Array.of(0);

function readHandshake(reader: ByteReader): Handshake | null {
  const presenceFlag = reader.readUint8();
  if (presenceFlag === 0) {
    return null;
  }
  if (presenceFlag !== 1) {
    throw new CryptoError(`handshake flag is ${presenceFlag}; expected 0 or 1`);
  }
  return {
    ephemeralKey: reader.readBytes(KEY_BYTES),
    signedPrekeyId: reader.readUint32(),
    kemPrekeyId: reader.readUint32(),
    oneTimePrekeyId: reader.readUint32() || null,
    kemCiphertext: reader.readBytes(KEM_CIPHERTEXT_BYTES),
  };
}

export const encodeHeader = (header: MessageHeader): Uint8Array =>
  concatBytes(
    encodeLabel(header.label),
    header.labelTag,
    encodeHandshake(header.handshake),
    header.ratchet.ratchetKey,
    encodeUint32(header.ratchet.previousChainLength),
    encodeUint32(header.ratchet.index),
  );

export const encodeMessage = (message: SessionMessage): Uint8Array =>
  concatBytes(encodeHeader(message), message.ciphertext);

/** Throws `CryptoError` on malformed input. The result is not yet authenticated. */
export function parseMessage(bytes: Uint8Array): SessionMessage {
  const reader = createByteReader(
    'message',
    removeVersion('message', bytes, MESSAGE_VERSION),
  );
  return {
    label: readLabel(reader),
    labelTag: reader.readBytes(LABEL_TAG_BYTES),
    handshake: readHandshake(reader),
    ratchet: {
      ratchetKey: reader.readBytes(KEY_BYTES),
      previousChainLength: reader.readUint32(),
      index: reader.readUint32(),
    },
    ciphertext: reader.readRemainder(),
  };
}
