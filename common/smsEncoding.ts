// 3GPP TS 23.038 and 23.040. A GSM septet takes one byte, as SMPP carries it.

export const SMS_ENCODINGS = ['GSM-7', 'UCS-2'] as const;

export type SmsEncoding = (typeof SMS_ENCODINGS)[number];

export interface SmsSegment {
  encoding: SmsEncoding;
  bytes: Uint8Array;
}

/** Stands for the segments of a long text that never arrived. */
export const MISSING_SEGMENT_MARK = '[…]';

const ESCAPE = 0x1b;
const GSM_ALPHABET =
  '@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞ ÆæßÉ !"#¤%&\'()*+,-./0123456789:;<=>?' +
  '¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà';
const GSM_EXTENSION = new Map([
  [0x0a, '\f'],
  [0x14, '^'],
  [0x28, '{'],
  [0x29, '}'],
  [0x2f, '\\'],
  [0x3c, '['],
  [0x3d, '~'],
  [0x3e, ']'],
  [0x40, '|'],
  [0x65, '€'],
]);

// The space at 0x20 replaces the one that holds the escape's index.
const SEPTETS_BY_CHARACTER = new Map<string, number[]>();
[...GSM_ALPHABET].forEach((character, septet) =>
  SEPTETS_BY_CHARACTER.set(character, [septet]),
);
GSM_EXTENSION.forEach((character, septet) =>
  SEPTETS_BY_CHARACTER.set(character, [ESCAPE, septet]),
);

const BYTE_LIMITS = {
  'GSM-7': { single: 160, concatenated: 153 },
  'UCS-2': { single: 140, concatenated: 134 },
};

const encodeUtf16 = (text: string): number[] =>
  text.split('').flatMap(unit => {
    const code = unit.charCodeAt(0);
    return [Math.floor(code / 256), code % 256];
  });

/** An escape pair or a surrogate pair is never split. */
export function splitSms(text: string): SmsSegment[] {
  const characters = [...text];
  const septets = characters.map(character =>
    SEPTETS_BY_CHARACTER.get(character),
  );
  const isGsm = septets.every(value => value !== undefined);
  const encoding = isGsm ? 'GSM-7' : 'UCS-2';
  const encodedCharacters = isGsm ? septets : characters.map(encodeUtf16);
  const { single, concatenated } = BYTE_LIMITS[encoding];
  const maxBytes =
    encodedCharacters.flat().length <= single ? single : concatenated;

  let current: number[] = [];
  const segments = [current];
  for (const bytes of encodedCharacters) {
    if (current.length + bytes.length > maxBytes) {
      current = [];
      segments.push(current);
    }
    current.push(...bytes);
  }
  return segments.map(bytes => ({ encoding, bytes: Uint8Array.from(bytes) }));
}

function decodeGsm(septets: number[]): string {
  let text = '';
  let isEscaped = false;
  for (const septet of septets) {
    if (septet !== ESCAPE) {
      const extended = isEscaped ? GSM_EXTENSION.get(septet) : undefined;
      // A byte above 0x7f comes from a carrier whose default alphabet is Latin-1.
      text += extended ?? GSM_ALPHABET[septet] ?? String.fromCharCode(septet);
    }
    isEscaped = septet === ESCAPE;
  }
  return text;
}

function decodeUtf16(bytes: number[]): string {
  let text = '';
  for (let index = 0; index + 1 < bytes.length; index += 2) {
    text += String.fromCharCode(bytes[index]! * 256 + bytes[index + 1]!);
  }
  return text.replace(/\p{Cs}/gu, '\ufffd');
}

/** Joins bytes before decoding, since other senders split characters. Null is a missing segment. */
export function joinSms(segments: (SmsSegment | null)[]): string {
  const runs: { encoding?: SmsEncoding; bytes: number[] }[] = [];
  for (const segment of segments) {
    const bytes = Array.from(segment?.bytes ?? []);
    const lastRun = runs[runs.length - 1];
    if (lastRun && lastRun.encoding === segment?.encoding) {
      lastRun.bytes = lastRun.bytes.concat(bytes);
    } else {
      runs.push({ encoding: segment?.encoding, bytes });
    }
  }
  return runs
    .map(({ encoding, bytes }) => {
      if (!encoding) {
        return MISSING_SEGMENT_MARK;
      }
      return encoding === 'GSM-7' ? decodeGsm(bytes) : decodeUtf16(bytes);
    })
    .join('');
}
