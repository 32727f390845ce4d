import type { RemoteMedia, SocketAddress } from '../media/types';

export interface SipOptions {
  protocol: 'udp' | 'tcp' | 'tls';
  bindAddress: string;
  publicAddress: string;
  port: number;
  /** Receives every request outside a dialog. */
  peer: SocketAddress;
  /** IP addresses and CIDR ranges. Traffic from anywhere else is dropped unanswered. */
  trustedAddresses: string[];
  credentials?: { user: string; password: string };
  shouldRegister?: boolean;
  /** PEM. Without `cert`, TLS calls arrive only over the connection to `peer`. */
  tls?: { ca?: Buffer; cert?: Buffer; key?: Buffer };
  onError(error: unknown): void;
}

export interface SipCallListener {
  /** Runs for early media, for the answer and for each renegotiation. */
  onRemoteMedia(media: RemoteMedia): void;
  /** The far end hung up, cancelled or timed out. Never runs after `hangUp`. */
  onEnded(): void;
}

export interface OutgoingCallOptions extends SipCallListener {
  /** The user parts of the From and To URIs. */
  from: string;
  to: string;
  localMedia: SocketAddress;
  onAnswered(): void;
  onRejected(status: number): void;
}

export interface SipCall {
  /** Cancels, rejects or says BYE, as the call's state requires. Idempotent. */
  hangUp(): void;
}

export interface IncomingSipCall extends SipCall {
  /** The user parts of the URIs, as the carrier wrote them. `from` is null when withheld. */
  from: string | null;
  to: string;
  /** Null when the INVITE has no offer. */
  offeredMedia: RemoteMedia | null;
  isEnded(): boolean;
  /** Replaces the previous listener. */
  setListener(listener: Partial<SipCallListener>): void;
  ring(earlyMedia?: SocketAddress): void;
  answer(localMedia: SocketAddress): void;
  reject(status: number): void;
}

export interface SipUserAgent {
  placeCall(options: OutgoingCallOptions): SipCall;
  getDialogCount(): number;
  close(): Promise<void>;
}
