import { z } from 'zod';
import { decodeJson, encodeJson } from '../../../../common/encoding';
import { addVersion, removeVersion } from '../bytes';
import { bytesCodec } from '../bytesCodec';

const PEER_RECORD_VERSION = 1;

const chainSchema = z.object({
  key: bytesCodec,
  /** The index of the next message. */
  index: z.int(),
});

const ratchetStateSchema = z.object({
  rootKey: bytesCodec,
  ratchetKeyPair: z.object({ publicKey: bytesCodec, privateKey: bytesCodec }),
  sendingChain: chainSchema,
  previousChainLength: z.int(),
  /** Null until the peer's first message. A chain's id is its ratchet public key in base64. */
  receivingChain: chainSchema.extend({ id: z.string() }).nullable(),
  /** Oldest first, as is `skippedKeys`. */
  closedChainIds: z.array(z.string()),
  skippedKeys: z.array(
    z.object({ chainId: z.string(), index: z.int(), messageKey: bytesCodec }),
  ),
});

const handshakeSchema = z.object({
  ephemeralKey: bytesCodec,
  signedPrekeyId: z.int(),
  kemPrekeyId: z.int(),
  oneTimePrekeyId: z.int().nullable(),
  kemCiphertext: bytesCodec,
});

const sessionSchema = z.object({
  id: z.string(),
  ratchet: ratchetStateSchema,
  /** Sent with every message until the peer answers in this session. */
  pendingHandshake: handshakeSchema.nullable(),
});

const peerRecordSchema = z.object({
  /** The peer's Ed25519 key, pinned at first contact. */
  identityKey: bytesCodec,
  /** Authenticates message labels. It depends only on the two identities. */
  labelKey: bytesCodec,
  /** Most recently used first. */
  sessions: z.array(sessionSchema),
  /** The session to send in. Null when a new one must be started. */
  activeSessionId: z.string().nullable(),
  lastFailedSessionId: z.string().nullable(),
  /** Kept so that a replayed handshake cannot recreate an evicted session. */
  evictedSessionIds: z.array(z.string()),
});

export type Chain = z.infer<typeof chainSchema>;
export type RatchetState = z.infer<typeof ratchetStateSchema>;
/** What the responder needs to complete PQXDH. */
export type Handshake = z.infer<typeof handshakeSchema>;
export type Session = z.infer<typeof sessionSchema>;
/** Everything that one line stores about one peer line. */
export type PeerRecord = z.infer<typeof peerRecordSchema>;

export const serialisePeerRecord = (record: PeerRecord): Uint8Array =>
  addVersion(PEER_RECORD_VERSION, encodeJson(peerRecordSchema.encode(record)));

export const parsePeerRecord = (bytes: Uint8Array): PeerRecord =>
  peerRecordSchema.parse(
    decodeJson(removeVersion('peer record', bytes, PEER_RECORD_VERSION)),
  );
