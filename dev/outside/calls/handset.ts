import { randomUUID } from 'node:crypto';
import { SECOND_MS } from '../../../common/clock';
import {
  FRAME_SAMPLES,
  generateTone,
} from '../../../server/src/services/media/codecs';
import { DTMF_DIGITS } from '../../../server/src/services/media/dtmf';
import { startPlayback } from '../../../server/src/services/media/playback';
import { openRtpEndpoint } from '../../../server/src/services/media/rtpEndpoint';
import type {
  RemoteMedia,
  SocketAddress,
} from '../../../server/src/services/media/types';
import { LOOPBACK_HOST } from '../../rig/ports';
import { createAudioMeter } from './audioMeter';
import { CARRIER_TONE_HZ } from './types';
import type { CarrierCallSummary } from './types';

export const LOOPBACK_NETWORK = {
  bindAddress: LOOPBACK_HOST,
  publicAddress: LOOPBACK_HOST,
  portRange: { first: 20000, last: 29999 },
};

/** The audio and displayed state of the outside phone on one call. */
export interface Handset {
  localMedia: SocketAddress;
  setRemoteMedia(media: RemoteMedia): void;
  /** Starts a new RTP stream, as a carrier does between early media and the answer. */
  playTone(toneHz: number | null): void;
  markAnswered(): void;
  markEnded(status?: number): void;
  getSummary(): CarrierCallSummary;
  getRecentSamples(): Int16Array;
}

export async function openHandset(
  parties: Pick<CarrierCallSummary, 'direction' | 'from' | 'to'>,
): Promise<Handset> {
  const meter = createAudioMeter();
  const summary: Omit<CarrierCallSummary, 'heard' | 'seconds'> = {
    ...parties,
    id: randomUUID(),
    state: 'ringing',
    status: null,
    toneHz: null,
    digits: '',
  };
  let stopPlayback: (() => void) | undefined;
  let lastDigitTimestamp: number | undefined;
  let answeredAt = Infinity;
  let endedAt: number | undefined;

  const endpoint = await openRtpEndpoint(LOOPBACK_NETWORK, {
    onAudio: packet => meter.addPayload(packet.payload),
    onDtmfEvent({ timestamp, payload }) {
      if (timestamp !== lastDigitTimestamp) {
        lastDigitTimestamp = timestamp;
        summary.digits += DTMF_DIGITS[payload[0]];
      }
    },
  });

  function playTone(toneHz: number | null): void {
    stopPlayback?.();
    if (summary.state !== 'ended') {
      summary.toneHz = toneHz;
      stopPlayback = startPlayback(
        offset => generateTone(toneHz ? [toneHz] : [], FRAME_SAMPLES, offset),
        endpoint.sendAudio,
      );
    }
  }

  return {
    localMedia: endpoint.localMedia,
    setRemoteMedia: endpoint.setRemoteMedia,
    playTone,
    markAnswered() {
      if (summary.state === 'ringing') {
        summary.state = 'active';
        answeredAt = Date.now();
        playTone(CARRIER_TONE_HZ);
      }
    },
    markEnded(status) {
      summary.state = 'ended';
      summary.status ??= status ?? null;
      endedAt ??= Date.now();
      stopPlayback?.();
      endpoint.close();
    },
    getSummary: () => ({
      ...summary,
      heard: meter.getHeard(),
      seconds: Math.ceil(
        Math.max(0, (endedAt ?? Date.now()) - answeredAt) / SECOND_MS,
      ),
    }),
    getRecentSamples: meter.getRecentSamples,
  };
}
