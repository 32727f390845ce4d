import type { z } from 'zod';
import type {
  EnvelopeEventName,
  EnvelopeResult,
} from '../../../common/wire/envelopes';
import type { Transaction } from '../../services/database/transaction';
import type { Delivery } from '../../services/inbox/types';

/** Another user's line. */
export interface Peer {
  lineId: string;
  e164: string;
}

/** IDENTITY_MISMATCH: the peer's prekeys are forged, or its identity key is not the pinned one. */
export type SendResult =
  EnvelopeResult | 'IDENTITY_MISMATCH' | 'RATE_LIMITED' | 'RECIPIENT_NOT_READY';

/** The JSON inside an envelope's ciphertext. */
export interface Content {
  type: string;
}

export interface PeerDelivery extends Delivery {
  peer: Peer;
  /** The sender's `OutgoingContent.id`. It survives a resend, so handlers drop duplicates by it. */
  contentId: string;
}

export interface OutgoingContent<Body extends Content = Content> {
  /** A random id. Sending the same id again is safe. */
  id: string;
  eventName: EnvelopeEventName;
  senderLineId: string;
  peers: Peer[];
  content: Body;
}

export type ResendRequester = Pick<
  PeerDelivery,
  'transaction' | 'line' | 'peer'
>;

/** The decisions about failed decryption that need conversation state. */
export interface ResendPolicy {
  /**
   * Records a gap for `delivery.contentId`, unless that content has already
   * arrived: a replay is undecryptable too. Returns whether a resend may be
   * requested now. The gap stays until content arrives under the same id.
   * `delivery.eventName` tells a message from a receipt, which leaves no gap.
   */
  handleUndecryptable(delivery: PeerDelivery): Promise<boolean>;
  /** An envelope named an identity key other than the one pinned for its line. It is not decrypted. */
  handleIdentityChange?(delivery: PeerDelivery): Promise<void>;
  /** Asked just before a resend request leaves. */
  isPeerBlocked?(requester: ResendRequester): Promise<boolean>;
  /**
   * Returns what was sent to `requester.peer` as `contentId`, or null if it
   * must not be resent, in which case nothing is sent. It is asked when the
   * request arrives and again just before the resend.
   */
  findResendableContent(
    requester: ResendRequester,
    contentId: string,
  ): Promise<Pick<OutgoingContent, 'eventName' | 'content'> | null>;
}

/** End-to-end encrypted channels between this account's number lines and their peers. */
export interface SessionsModule {
  /** Asks the server's directory. Null if no app user has the number. */
  lookUpPeer(e164: string): Promise<Peer | null>;
  /**
   * Encrypts for each peer, commits the ratchet state, and then sends. Returns
   * one result a peer. Call it from an outbox handler, outside any transaction.
   */
  sendContent<Body extends Content>(
    outgoing: OutgoingContent<Body>,
  ): Promise<SendResult[]>;
  /** `handler` runs in the transaction that saves the ratchet state. */
  onContent<Body extends Content>(
    type: Body['type'],
    schema: z.ZodType<Body>,
    handler: (delivery: PeerDelivery, content: Body) => Promise<void>,
  ): void;
  setResendPolicy(policy: ResendPolicy): void;
  /** Queues a resend request that `handleUndecryptable` deferred. */
  requestResend(
    transaction: Transaction,
    lineId: string,
    peer: Peer,
    contentId: string,
  ): Promise<void>;
  /** Resolves once the server holds prekeys for the line, so that others can write to it. */
  publishPrekeys(lineId: string): Promise<void>;
  /** Pins a key that was learnt outside a session. False if it is invalid or another is pinned. */
  pinPeerIdentity(
    lineId: string,
    peerLineId: string,
    identityKey: Uint8Array,
  ): Promise<boolean>;
  /** Twelve groups of five digits that both sides can compare. Null before their first message. */
  getSafetyNumber(lineId: string, peer: Peer): Promise<string | null>;
}
