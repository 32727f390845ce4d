export interface SocketAddress {
  address: string;
  port: number;
}

export type Codec = 'PCMU' | 'PCMA';

/** Where and how the far end of a SIP call takes RTP. */
export interface RemoteMedia extends SocketAddress {
  codec: Codec;
  /** Null when the far end has no RFC 4733 events. */
  dtmfPayloadType: number | null;
  /** False while the far end has the call on hold. */
  isReceiving: boolean;
}

export interface MediaNetwork {
  bindAddress: string;
  publicAddress: string;
  portRange: { first: number; last: number };
}

/** Bridges a phone's WebRTC audio to a carrier's RTP. Calls for one `bridgeId` must not overlap. */
export interface MediaEngine {
  /** Starts the engine unless it is running, so that a call does not wait for it. */
  warmUp?(): void;
  /** `carrierMedia` is null until the carrier has described its side. */
  openBridge(
    bridgeId: string,
    phoneOffer: string,
    carrierMedia: RemoteMedia | null,
  ): Promise<{ phoneAnswer: string; localMedia: SocketAddress }>;
  /** Answers a new offer from the phone and keeps the carrier's leg. */
  reconnectPhone(bridgeId: string, phoneOffer: string): Promise<string>;
  setCarrierMedia(bridgeId: string, carrierMedia: RemoteMedia): Promise<void>;
  sendDigits(bridgeId: string, digits: string): Promise<void>;
  closeBridge(bridgeId: string): Promise<void>;
  close(): Promise<void>;
}
