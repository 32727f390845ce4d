import { alaw, mulaw } from 'alawmulaw';
import type { Codec } from './types';

/** G.711 has one byte a sample. */
export const SAMPLE_RATE = 8000;
export const SAMPLES_PER_MS = SAMPLE_RATE / 1000;
export const FRAME_MS = 20;
export const FRAME_SAMPLES = FRAME_MS * SAMPLES_PER_MS;
export const PCMU_SILENCE = 0xff;
export const PAYLOAD_TYPES: Record<Codec, number> = { PCMU: 0, PCMA: 8 };
export const DEFAULT_DTMF_PAYLOAD_TYPE = 101;

const TONE_AMPLITUDE = 8000;

export const convertPcmuToPcma = (payload: Uint8Array): Uint8Array =>
  alaw.encode(mulaw.decode(payload));

export const convertPcmaToPcmu = (payload: Uint8Array): Uint8Array =>
  mulaw.encode(alaw.decode(payload));

/** PCMU of the sum of sine waves at `frequencies`, in hertz. */
export function generateTone(
  frequencies: number[],
  sampleCount: number,
  firstSampleIndex = 0,
): Uint8Array {
  const samples = Int16Array.from({ length: sampleCount }, (_, index) => {
    const phase = (2 * Math.PI * (firstSampleIndex + index)) / SAMPLE_RATE;
    return frequencies.reduce(
      (sum, frequency) => sum + TONE_AMPLITUDE * Math.sin(phase * frequency),
      0,
    );
  });
  return mulaw.encode(samples);
}

export const computeRms = (samples: Int16Array): number =>
  Math.sqrt(
    samples.reduce((sum, sample) => sum + sample ** 2, 0) /
      Math.max(1, samples.length),
  );
