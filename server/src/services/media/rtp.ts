import { randomInt } from 'node:crypto';
import { FRAME_SAMPLES, SAMPLES_PER_MS } from './codecs';

const HEADER_BYTES = 12;
const VERSION = 2;
/** RFC 3550's limit: a larger jump in sequence numbers is a restarted source. */
const MAX_DROPOUT = 3000;

export interface RtpPacket {
  hasMarker: boolean;
  payloadType: number;
  sequence: number;
  timestamp: number;
  ssrc: number;
  payload: Uint8Array;
}

/** Null for RTCP and for anything malformed. */
export function parseRtp(bytes: Buffer): RtpPacket | null {
  const isRtcp = bytes[1] >= 192 && bytes[1] <= 223;
  if (bytes.length < HEADER_BYTES || bytes[0] >> 6 !== VERSION || isRtcp) {
    return null;
  }
  let start = HEADER_BYTES + 4 * (bytes[0] & 0x0f);
  if (bytes[0] & 0x10) {
    if (start + 4 > bytes.length) {
      return null;
    }
    start += 4 + 4 * bytes.readUInt16BE(start + 2);
  }
  const end = bytes.length - (bytes[0] & 0x20 ? bytes[bytes.length - 1] : 0);
  if (start >= end) {
    return null;
  }
  return {
    hasMarker: bytes[1] >= 0x80,
    payloadType: bytes[1] & 0x7f,
    sequence: bytes.readUInt16BE(2),
    timestamp: bytes.readUInt32BE(4),
    ssrc: bytes.readUInt32BE(8),
    payload: bytes.subarray(start, end),
  };
}

/** `sequence` and `timestamp` wrap around. */
export function serialiseRtp(packet: RtpPacket): Buffer {
  const bytes = Buffer.allocUnsafe(HEADER_BYTES + packet.payload.length);
  bytes[0] = VERSION << 6;
  bytes[1] = (packet.hasMarker ? 0x80 : 0) | packet.payloadType;
  bytes.writeUInt16BE(packet.sequence & 0xffff, 2);
  bytes.writeUInt32BE(packet.timestamp >>> 0, 4);
  bytes.writeUInt32BE(packet.ssrc, 8);
  bytes.set(packet.payload, HEADER_BYTES);
  return bytes;
}

/**
 * Maps successive sources onto one continuous stream with random origins, and
 * unwraps their counters. SRTP drops a stream whose sequence numbers jump.
 */
export function createRtpRebaser(): (packet: RtpPacket) => RtpPacket {
  const ssrc = randomInt(1, 2 ** 31);
  let newestInput: RtpPacket | undefined;
  let newestOutput = {
    sequence: randomInt(2 ** 15),
    timestamp: randomInt(2 ** 31),
  };
  let newestAt = performance.now();

  return packet => {
    const now = performance.now();
    const previous = newestInput ?? packet;
    let sequenceStep = ((packet.sequence - previous.sequence) << 16) >> 16;
    let timestampStep = (packet.timestamp - previous.timestamp) | 0;
    const isNewSource =
      packet.ssrc !== newestInput?.ssrc || Math.abs(sequenceStep) > MAX_DROPOUT;
    if (isNewSource) {
      const elapsedSamples = Math.round((now - newestAt) * SAMPLES_PER_MS);
      sequenceStep = 1;
      timestampStep = Math.max(FRAME_SAMPLES, elapsedSamples);
    }
    const output = {
      ...packet,
      ssrc,
      hasMarker: packet.hasMarker || isNewSource,
      sequence: newestOutput.sequence + sequenceStep,
      timestamp: newestOutput.timestamp + timestampStep,
    };
    if (sequenceStep > 0) {
      newestInput = packet;
      newestOutput = output;
      newestAt = timestampStep === 0 ? newestAt : now;
    }
    return output;
  };
}
