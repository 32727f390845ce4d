import { randomInt } from 'node:crypto';
import { FRAME_MS, FRAME_SAMPLES, generateTone, PAYLOAD_TYPES } from './codecs';
import type { RtpPacket } from './rtp';

/** Indexed by RFC 4733 event code. */
export const DTMF_DIGITS = '0123456789*#';
export const DTMF_TONE_MS = 120;
export const DTMF_PAUSE_MS = 100;

const KEYPAD_LAYOUT = '123456789*0#';
const ROW_FREQUENCIES = [697, 770, 852, 941];
const COLUMN_FREQUENCIES = [1209, 1336, 1477];
const TONE_FRAME_COUNT = DTMF_TONE_MS / FRAME_MS;
const END_REPEAT_COUNT = 2;
const END_FLAG = 0x80;
const VOLUME_DBM0 = 10;
const MAX_QUEUED_FRAMES = 1000;

function buildEventPackets(digit: string, payloadType: number): RtpPacket[] {
  const ssrc = randomInt(2 ** 31);
  const length = TONE_FRAME_COUNT + END_REPEAT_COUNT;
  return Array.from({ length }, (_, sequence) => {
    const frameCount = Math.min(sequence + 1, TONE_FRAME_COUNT);
    const flags =
      VOLUME_DBM0 + (frameCount === TONE_FRAME_COUNT ? END_FLAG : 0);
    const payload = Buffer.of(DTMF_DIGITS.indexOf(digit), flags, 0, 0);
    payload.writeUInt16BE(frameCount * FRAME_SAMPLES, 2);
    const hasMarker = sequence === 0;
    return { hasMarker, payloadType, sequence, timestamp: 0, ssrc, payload };
  });
}

function buildInBandPackets(digit: string): RtpPacket[] {
  const ssrc = randomInt(2 ** 31);
  const keyIndex = KEYPAD_LAYOUT.indexOf(digit);
  const frequencies = [
    ROW_FREQUENCIES[Math.floor(keyIndex / COLUMN_FREQUENCIES.length)],
    COLUMN_FREQUENCIES[keyIndex % COLUMN_FREQUENCIES.length],
  ];
  return Array.from({ length: TONE_FRAME_COUNT }, (_, sequence) => ({
    hasMarker: sequence === 0,
    payloadType: PAYLOAD_TYPES.PCMU,
    sequence,
    timestamp: sequence * FRAME_SAMPLES,
    ssrc,
    payload: generateTone(frequencies, FRAME_SAMPLES, sequence * FRAME_SAMPLES),
  }));
}

export interface DtmfSender {
  /** Sends audible tones when `payloadType` is null. Digits past the queue's limit are dropped. */
  enqueueDigits(digits: string, payloadType: number | null): void;
  isSending(): boolean;
  stop(): void;
}

export function createDtmfSender(
  sendPacket: (packet: RtpPacket) => void,
): DtmfSender {
  /** One entry a frame; null is a pause. */
  const frames: (RtpPacket | null)[] = [];
  let timer: NodeJS.Timeout | undefined;

  function stop(): void {
    clearInterval(timer);
    timer = undefined;
  }

  function sendNextFrame(): void {
    const packet = frames.shift();
    if (packet) {
      sendPacket(packet);
    } else if (frames.length === 0) {
      stop();
    }
  }

  return {
    enqueueDigits(digits, payloadType) {
      for (const digit of frames.length < MAX_QUEUED_FRAMES ? digits : '') {
        frames.push(
          ...(payloadType === null
            ? buildInBandPackets(digit)
            : buildEventPackets(digit, payloadType)),
          ...Array<null>(DTMF_PAUSE_MS / FRAME_MS).fill(null),
        );
      }
      timer ??= setInterval(sendNextFrame, FRAME_MS);
    },
    isSending: () => timer !== undefined,
    stop,
  };
}
