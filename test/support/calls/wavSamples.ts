import { WAV_HEADER_BYTES } from '../../../server/src/services/media/wav';

export function readWavSamples(wav: Buffer) {
  const length = Math.floor((wav.length - WAV_HEADER_BYTES) / 2);
  return Int16Array.from({ length }, (_, index) =>
    wav.readInt16LE(WAV_HEADER_BYTES + 2 * index),
  );
}
