import { mulaw } from 'alawmulaw';
import {
  computeRms,
  SAMPLE_RATE,
  SAMPLES_PER_MS,
} from '../../../server/src/services/media/codecs';
import type { HeardAudio } from './types';

const WINDOW_SAMPLES = 100 * SAMPLES_PER_MS;
const FREQUENCY_STEP_HZ = 20;
const MIN_FREQUENCY_HZ = 200;
const MAX_FREQUENCY_HZ = 2000;
const SILENCE_LEVEL = 0.005;
const STALE_AFTER_MS = 500;
/** About 30 seconds. */
const MAX_PACKET_COUNT = 1500;

/** The Goertzel algorithm. */
function computePower(samples: Int16Array, frequencyHz: number): number {
  const coefficient = 2 * Math.cos((2 * Math.PI * frequencyHz) / SAMPLE_RATE);
  let current = 0;
  let previous = 0;
  for (const sample of samples) {
    const next = sample + coefficient * current - previous;
    previous = current;
    current = next;
  }
  return current ** 2 + previous ** 2 - coefficient * current * previous;
}

export function analyseAudio(samples: Int16Array): HeardAudio {
  const level = computeRms(samples) / 2 ** 15;
  const heard: HeardAudio = { level, frequencyHz: null };
  let maxPower = 0;
  for (
    let frequencyHz = MIN_FREQUENCY_HZ;
    level >= SILENCE_LEVEL && frequencyHz <= MAX_FREQUENCY_HZ;
    frequencyHz += FREQUENCY_STEP_HZ
  ) {
    const power = computePower(samples, frequencyHz);
    if (power > maxPower) {
      maxPower = power;
      heard.frequencyHz = frequencyHz;
    }
  }
  return heard;
}

export interface AudioMeter {
  addPayload(pcmu: Uint8Array): void;
  getHeard(): HeardAudio;
  getRecentSamples(): Int16Array;
}

export function createAudioMeter(): AudioMeter {
  const payloads: Uint8Array[] = [];
  let receivedAt = -Infinity;
  return {
    addPayload(pcmu) {
      if (payloads.push(pcmu) > MAX_PACKET_COUNT) {
        payloads.shift();
      }
      receivedAt = performance.now();
    },
    getHeard() {
      const isStale = performance.now() - receivedAt > STALE_AFTER_MS;
      const pcmu = Buffer.concat(isStale ? [] : payloads.slice(-10));
      return analyseAudio(mulaw.decode(pcmu.subarray(-WINDOW_SAMPLES)));
    },
    getRecentSamples: () => mulaw.decode(Buffer.concat(payloads)),
  };
}
