import { mulaw } from 'alawmulaw';
import { MAX_VOICEMAIL_DURATION_MS } from '../../../../../common/wire/calls';
import {
  computeRms,
  PCMU_SILENCE,
  SAMPLES_PER_MS,
} from '../../../services/media/codecs';
import { createRtpRebaser } from '../../../services/media/rtp';
import type { RtpPacket } from '../../../services/media/rtp';

/** About -50 dBFS: above line noise and below a whisper. */
const MIN_SPEECH_RMS = 100;
const MIN_SPEECH_SAMPLES = 300 * SAMPLES_PER_MS;
const MAX_SAMPLES = MAX_VOICEMAIL_DURATION_MS * SAMPLES_PER_MS;

/** Audio in memory, placed by RTP timestamp so that late and lost packets keep their positions. */
export interface Recording {
  /** Returns whether the packet holds speech. */
  addPacket(packet: RtpPacket): boolean;
  /** Without trailing silence. Null if the caller said nothing. */
  getSamples(): Int16Array | null;
}

export function createRecording(): Recording {
  const pcmu = Buffer.alloc(MAX_SAMPLES, PCMU_SILENCE);
  const rebasePacket = createRtpRebaser();
  let firstTimestamp: number | undefined;
  let speechSampleCount = 0;
  let speechEndIndex = 0;

  return {
    addPacket(packet) {
      const { timestamp, payload } = rebasePacket(packet);
      firstTimestamp ??= timestamp;
      const offset = timestamp - firstTimestamp;
      if (offset < 0 || offset + payload.length > MAX_SAMPLES) {
        return false;
      }
      pcmu.set(payload, offset);
      const isSpeech = computeRms(mulaw.decode(payload)) >= MIN_SPEECH_RMS;
      if (isSpeech) {
        speechSampleCount += payload.length;
        speechEndIndex = Math.max(speechEndIndex, offset + payload.length);
      }
      return isSpeech;
    },
    getSamples: () =>
      speechSampleCount >= MIN_SPEECH_SAMPLES
        ? mulaw.decode(pcmu.subarray(0, speechEndIndex))
        : null,
  };
}
