import { equalBytes } from '@noble/curves/utils.js';
import { encodeBase64, encodeUtf8 } from '../../../../common/encoding';
import { addPadding, removePadding } from '../../../../common/padding';
import type { KeyPair, Sodium } from '../../device/sodium';
import { decryptWithPrefixedNonce, encryptWithRandomNonce } from '../aead';
import { catchCryptoError, CryptoError, runOrThrowCryptoError } from '../bytes';
import {
  encodeHeader,
  encodeLabel,
  encodeMessage,
  LABEL_TAG_BYTES,
  parseMessage,
} from './messageFormat';
import type {
  ContentDescriptor,
  MessageLabel,
  SessionMessage,
} from './messageFormat';
import { activateSession, findSession, pinIdentity } from './peerRecord';
import { acceptHandshake } from './pqxdh';
import type { PrekeySecrets } from './pqxdh';
import {
  createResponderRatchet,
  takeReceivingKey,
  takeSendingKey,
} from './ratchet';
import type { PeerRecord, RatchetState } from './state';

/** One of this account's lines, and the peer line that it exchanges messages with. */
export interface Channel {
  lineId: string;
  identity: KeyPair;
  peerLineId: string;
}

/** A message whose label is authentic, and the record that pins its sender. */
export interface LabelledMessage {
  record: PeerRecord;
  message: SessionMessage;
}

export interface DecryptedMessage {
  record: PeerRecord;
  plaintext: Uint8Array;
}

/** Both line ids and both identity keys, the sender's first. */
function describeRoute(
  channel: Channel,
  record: PeerRecord,
  direction: 'outgoing' | 'incoming',
): string {
  const own = `${channel.lineId} ${encodeBase64(channel.identity.publicKey)}`;
  const peer = `${channel.peerLineId} ${encodeBase64(record.identityKey)}`;
  return direction === 'outgoing' ? `${own}\n${peer}` : `${peer}\n${own}`;
}

const buildAssociatedData = (route: string, header: Uint8Array): string =>
  `${route}\n${encodeBase64(header)}`;

const computeLabelTag = (
  sodium: Sodium,
  record: PeerRecord,
  route: string,
  label: MessageLabel,
): Uint8Array =>
  sodium.crypto_generichash(
    LABEL_TAG_BYTES,
    encodeUtf8(buildAssociatedData(route, encodeLabel(label))),
    record.labelKey,
  );

/** Store the returned record before `body` leaves the phone. */
export function encryptMessage(
  sodium: Sodium,
  channel: Channel,
  record: PeerRecord,
  descriptor: ContentDescriptor,
  plaintext: Uint8Array,
): { record: PeerRecord; body: Uint8Array } {
  const session = findSession(record, record.activeSessionId);
  if (!session) {
    throw new Error('record has no active session');
  }
  const route = describeRoute(channel, record, 'outgoing');
  const step = takeSendingKey(session.ratchet);
  const label = {
    ...descriptor,
    senderIdentityKey: channel.identity.publicKey,
    sessionId: session.id,
  };
  const header = {
    label,
    labelTag: computeLabelTag(sodium, record, route, label),
    handshake: session.pendingHandshake,
    ratchet: step.header,
  };
  const associatedData = buildAssociatedData(route, encodeHeader(header));
  const ciphertext = encryptWithRandomNonce(
    sodium,
    { key: step.messageKey, associatedData },
    addPadding(plaintext),
  );
  return {
    record: activateSession(record, { ...session, ratchet: step.state }),
    body: encodeMessage({ ...header, ciphertext }),
  };
}

/** Throws `CryptoError` if `body` is malformed, or its label is not from the pinned identity. */
export function authenticateLabel(
  sodium: Sodium,
  channel: Channel,
  storedRecord: PeerRecord | null,
  body: Uint8Array,
): LabelledMessage {
  const message = parseMessage(body);
  const { label, labelTag } = message;
  const record = pinIdentity(
    channel.identity,
    storedRecord,
    label.senderIdentityKey,
  );
  const route = describeRoute(channel, record, 'incoming');
  if (!equalBytes(labelTag, computeLabelTag(sodium, record, route, label))) {
    throw new CryptoError('label failed authentication');
  }
  return { record, message };
}

/** Whether `body` is well formed and names an identity key other than the pinned one. */
export function hasChangedIdentity(
  record: PeerRecord,
  body: Uint8Array,
): boolean {
  const message = catchCryptoError(() => parseMessage(body));
  return (
    message !== null &&
    !equalBytes(message.label.senderIdentityKey, record.identityKey)
  );
}

function acceptSession(
  sodium: Sodium,
  { identity }: Channel,
  { record, message }: LabelledMessage,
  secrets: PrekeySecrets | null,
): RatchetState {
  if (record.evictedSessionIds.includes(message.label.sessionId)) {
    throw new CryptoError('message belongs to an evicted session');
  }
  if (!message.handshake || !secrets) {
    throw new CryptoError('message has no known session or prekeys');
  }
  return createResponderRatchet(
    sodium,
    acceptHandshake(identity, record.identityKey, message.handshake, secrets),
    secrets.signedPrekey,
    message.ratchet.ratchetKey,
  );
}

/**
 * Throws `CryptoError` on any failure, a replay included. `secrets` are needed
 * only for a new session. The message's session becomes the active one, so two
 * sides that start at once converge as soon as one answers the other.
 */
export function decryptMessage(
  sodium: Sodium,
  channel: Channel,
  labelled: LabelledMessage,
  secrets: PrekeySecrets | null,
): DecryptedMessage {
  const { record, message } = labelled;
  const { sessionId } = message.label;
  const ratchet =
    findSession(record, sessionId)?.ratchet ??
    acceptSession(sodium, channel, labelled, secrets);
  const step = takeReceivingKey(sodium, ratchet, message.ratchet);
  if (!step) {
    throw new CryptoError('message key was already used or deleted');
  }
  const route = describeRoute(channel, record, 'incoming');
  const associatedData = buildAssociatedData(route, encodeHeader(message));
  const padded = decryptWithPrefixedNonce(
    sodium,
    { key: step.messageKey, associatedData },
    message.ciphertext,
  );
  return {
    record: activateSession(record, {
      id: sessionId,
      ratchet: step.state,
      pendingHandshake: null,
    }),
    plaintext: runOrThrowCryptoError('plaintext has invalid padding', () =>
      removePadding(padded),
    ),
  };
}
