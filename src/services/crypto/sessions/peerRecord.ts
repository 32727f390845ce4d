import { equalBytes } from '@noble/curves/utils.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import {
  decodeBase64,
  encodeBase64,
  encodeUtf8,
} from '../../../../common/encoding';
import type { PrekeyBundle } from '../../../../common/wire/prekeys';
import type { KeyPair, Sodium } from '../../device/sodium';
import { CryptoError, KEY_BYTES } from '../bytes';
import {
  computeSharedSecret,
  toCurvePrivateKey,
  toCurvePublicKey,
} from '../curve';
import { SESSION_ID_BYTES } from './messageFormat';
import { initiateHandshake } from './pqxdh';
import { createInitiatorRatchet } from './ratchet';
import type { PeerRecord, Session } from './state';

export const MAX_SESSIONS_PER_PEER = 5;
const MAX_EVICTED_SESSION_IDS = 500;
const LABEL_KDF_INFO = encodeUtf8('selvary-label-v1');

function createPeerRecord(
  identity: KeyPair,
  peerIdentityKey: Uint8Array,
): PeerRecord {
  const sharedSecret = computeSharedSecret(
    toCurvePrivateKey(identity.privateKey),
    toCurvePublicKey(peerIdentityKey),
  );
  return {
    identityKey: peerIdentityKey,
    labelKey: hkdf(sha256, sharedSecret, undefined, LABEL_KDF_INFO, KEY_BYTES),
    sessions: [],
    activeSessionId: null,
    lastFailedSessionId: null,
    evictedSessionIds: [],
  };
}

/** Pins `peerIdentityKey` if there is no `record` yet, and otherwise requires the pinned key. */
export function pinIdentity(
  identity: KeyPair,
  record: PeerRecord | null,
  peerIdentityKey: Uint8Array,
): PeerRecord {
  if (record && !equalBytes(record.identityKey, peerIdentityKey)) {
    throw new CryptoError('peerIdentityKey differs from the pinned key');
  }
  return record ?? createPeerRecord(identity, peerIdentityKey);
}

export const findSession = (
  record: PeerRecord,
  sessionId: string | null,
): Session | undefined => record.sessions.find(({ id }) => id === sessionId);

/** Stores `session` as the one to send in, and evicts the least recently used. */
export function activateSession(
  record: PeerRecord,
  session: Session,
): PeerRecord {
  const sessions = [
    session,
    ...record.sessions.filter(({ id }) => id !== session.id),
  ];
  const evictedIds = sessions.slice(MAX_SESSIONS_PER_PEER).map(({ id }) => id);
  return {
    ...record,
    sessions: sessions.slice(0, MAX_SESSIONS_PER_PEER),
    activeSessionId: session.id,
    evictedSessionIds: [...record.evictedSessionIds, ...evictedIds].slice(
      -MAX_EVICTED_SESSION_IDS,
    ),
  };
}

/** Throws `CryptoError` if `bundle` is forged or has an identity other than the pinned one. */
export function startSession(
  sodium: Sodium,
  identity: KeyPair,
  record: PeerRecord | null,
  bundle: PrekeyBundle,
): PeerRecord {
  const pinnedRecord = pinIdentity(
    identity,
    record,
    decodeBase64(bundle.identityPublicKey),
  );
  const { sessionSecret, handshake } = initiateHandshake(
    sodium,
    identity,
    bundle,
  );
  const signedPrekey = decodeBase64(bundle.signedPrekey.publicKey);
  return activateSession(pinnedRecord, {
    id: encodeBase64(sodium.randombytes_buf(SESSION_ID_BYTES)),
    ratchet: createInitiatorRatchet(sodium, sessionSecret, signedPrekey),
    pendingHandshake: handshake,
  });
}

/**
 * Makes the next send start a new session. Further failures in the same
 * session leave its replacement active, so a backlog costs one handshake.
 */
export function recordSessionFailure(
  record: PeerRecord,
  sessionId: string,
): PeerRecord {
  const isAlreadyReplaced =
    sessionId === record.lastFailedSessionId &&
    sessionId !== record.activeSessionId;
  return isAlreadyReplaced
    ? record
    : { ...record, activeSessionId: null, lastFailedSessionId: sessionId };
}
