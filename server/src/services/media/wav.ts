import { SAMPLE_RATE } from './codecs';

export const WAV_HEADER_BYTES = 44;

const FORMAT_CHUNK_BYTES = 16;
const PCM_FORMAT = 1;
const CHANNEL_COUNT = 1;

/** 16-bit mono PCM, which both phone platforms and browsers play. */
export function encodeWav(samples: Int16Array): Buffer {
  const sampleBytes = samples.BYTES_PER_ELEMENT;
  const wav = Buffer.alloc(WAV_HEADER_BYTES + samples.byteLength);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(FORMAT_CHUNK_BYTES, 16);
  wav.writeUInt16LE(PCM_FORMAT, 20);
  wav.writeUInt16LE(CHANNEL_COUNT, 22);
  wav.writeUInt32LE(SAMPLE_RATE, 24);
  wav.writeUInt32LE(SAMPLE_RATE * sampleBytes, 28);
  wav.writeUInt16LE(sampleBytes, 32);
  wav.writeUInt16LE(8 * sampleBytes, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(samples.byteLength, 40);
  samples.forEach((sample, index) =>
    wav.writeInt16LE(sample, WAV_HEADER_BYTES + index * sampleBytes),
  );
  return wav;
}
