import { randomInt } from 'node:crypto';
import { FRAME_MS, FRAME_SAMPLES, PAYLOAD_TYPES } from './codecs';
import type { RtpPacket } from './rtp';

/** Sends one PCMU frame every FRAME_MS without drift. Returns the function that stops it. */
export function startPlayback(
  getFrame: (firstSampleIndex: number) => Uint8Array,
  sendPacket: (packet: RtpPacket) => void,
): () => void {
  const ssrc = randomInt(2 ** 31);
  const startedAt = performance.now();
  let frameIndex = 0;
  const timer = setInterval(() => {
    const dueCount = Math.round((performance.now() - startedAt) / FRAME_MS);
    for (; frameIndex < dueCount; frameIndex += 1) {
      const timestamp = frameIndex * FRAME_SAMPLES;
      sendPacket({
        hasMarker: false,
        payloadType: PAYLOAD_TYPES.PCMU,
        sequence: frameIndex,
        timestamp,
        ssrc,
        payload: getFrame(timestamp),
      });
    }
  }, FRAME_MS);
  return () => clearInterval(timer);
}
