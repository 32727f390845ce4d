import { Client } from 'rtpengine-client';
import { SECOND_MS } from '../../../../common/clock';
import { createSdpSession, parseRemoteMedia } from '../sip/sdp';
import { DEFAULT_DTMF_PAYLOAD_TYPE } from './codecs';
import { DTMF_PAUSE_MS, DTMF_TONE_MS } from './dtmf';
import { restrictToPcmu } from './phoneSdp';
import type { MediaEngine, RemoteMedia, SocketAddress } from './types';

const COMMAND_TIMEOUT_MS = 10 * SECOND_MS;
const PHONE_TAG = 'phone';
const CARRIER_TAG = 'carrier';

const TOWARD_CARRIER = {
  'transport-protocol': 'RTP/AVP',
  ICE: 'remove',
  DTLS: 'off',
  SDES: ['off'],
  'rtcp-mux': ['demux'],
  codec: { transcode: ['PCMA'] },
  replace: ['zero-address'],
  // These two apply to the phone, but must be set in the offer.
  'ICE-lite': 'backward',
  'DTLS-reverse': 'passive',
};

const TOWARD_PHONE = {
  'to-tag': CARRIER_TAG,
  'transport-protocol': 'UDP/TLS/RTP/SAVPF',
  ICE: 'force',
  SDES: ['off'],
  'rtcp-mux': ['require'],
};

/** Together these accept RTP only from the address in the carrier's SDP. */
const CARRIER_SOURCE_FLAGS = ['asymmetric', 'strict-source'];

/** Stands for the carrier until it answers, so that the phone can connect while the call rings. */
const PENDING_MEDIA: RemoteMedia = {
  address: '0.0.0.0',
  port: 9,
  codec: 'PCMU',
  dtmfPayloadType: DEFAULT_DTMF_PAYLOAD_TYPE,
  isReceiving: false,
};

interface Bridge {
  phoneOffer: string;
  carrierMedia: RemoteMedia;
  /** Injection makes rtpengine re-encode every packet, so it starts with the first digit. */
  canInjectDtmf: boolean;
}

interface RtpengineOptions {
  control: SocketAddress;
  bindAddress: string;
  onError(error: unknown): void;
}

export function createRtpengine(options: RtpengineOptions): MediaEngine {
  const { address, port } = options.control;
  const bridges = new Map<string, Bridge>();
  const client = new Client({
    localAddress: options.bindAddress,
    timeout: COMMAND_TIMEOUT_MS,
  }).on('error', options.onError);

  async function sendCommand(
    command: 'offer' | 'answer' | 'delete' | 'playDTMF',
    bridgeId: string,
    parameters: object,
  ): Promise<string> {
    const reply = await client[command](port, address, {
      'call-id': bridgeId,
      'from-tag': PHONE_TAG,
      ...parameters,
    });
    if (reply.result !== 'ok') {
      throw new Error(`rtpengine refused ${command}: ${reply['error-reason']}`);
    }
    return reply.sdp ?? '';
  }

  /** rtpengine always sees the phone as the offerer, whichever side placed the call. */
  async function negotiateBridge(
    bridgeId: string,
    change: Partial<Bridge>,
  ): ReturnType<MediaEngine['openBridge']> {
    const {
      phoneOffer = '',
      carrierMedia = PENDING_MEDIA,
      canInjectDtmf = false,
    } = {
      ...bridges.get(bridgeId),
      ...change,
    };
    bridges.set(bridgeId, { phoneOffer, carrierMedia, canInjectDtmf });
    const flags = canInjectDtmf ? ['inject-DTMF'] : [];
    const carrierOffer = await sendCommand('offer', bridgeId, {
      ...TOWARD_CARRIER,
      flags,
      sdp: restrictToPcmu(phoneOffer, carrierMedia),
    });

    const phoneAnswer = await sendCommand('answer', bridgeId, {
      ...TOWARD_PHONE,
      flags: [...flags, ...CARRIER_SOURCE_FLAGS, 'generate-mid'],
      sdp: createSdpSession(carrierMedia).buildOffer(
        carrierMedia,
        carrierMedia.isReceiving ? 'sendrecv' : 'sendonly',
      ),
    });
    const localMedia = parseRemoteMedia(carrierOffer);
    if (!localMedia) {
      throw new Error('rtpengine offered the carrier no usable audio');
    }
    return {
      localMedia: { address: localMedia.address, port: localMedia.port },
      phoneAnswer: restrictToPcmu(phoneAnswer, { keepCandidates: true }),
    };
  }

  return {
    openBridge: (bridgeId, phoneOffer, carrierMedia) =>
      negotiateBridge(bridgeId, {
        phoneOffer,
        carrierMedia: carrierMedia ?? undefined,
      }),
    reconnectPhone: async (bridgeId, phoneOffer) =>
      (await negotiateBridge(bridgeId, { phoneOffer })).phoneAnswer,
    async setCarrierMedia(bridgeId, carrierMedia) {
      await negotiateBridge(bridgeId, { carrierMedia });
    },
    async sendDigits(bridgeId, digits) {
      if (!bridges.get(bridgeId)?.canInjectDtmf) {
        await negotiateBridge(bridgeId, { canInjectDtmf: true });
      }
      for (const code of digits) {
        await sendCommand('playDTMF', bridgeId, {
          code,
          duration: DTMF_TONE_MS,
          pause: DTMF_PAUSE_MS,
        });
      }
    },
    async closeBridge(bridgeId) {
      if (bridges.delete(bridgeId)) {
        await sendCommand('delete', bridgeId, { 'delete-delay': 0 });
      }
    },
    close: async () => client.close(),
  };
}
