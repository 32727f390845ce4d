/** What the outside phone does when a persona calls it. */
export const CALLEE_BEHAVIOURS = [
  'ring',
  'earlyMedia',
  'answer',
  'busy',
  'notInService',
  'fail',
] as const;

export type CalleeBehaviour = (typeof CALLEE_BEHAVIOURS)[number];

/** The tone that the outside phone plays, and the carrier's early media, in hertz. */
export const CARRIER_TONE_HZ = 600;
export const EARLY_MEDIA_TONE_HZ = 440;

export interface HeardAudio {
  /** The loudness of the last 100 ms, from 0 to 1. */
  level: number;
  /** The strongest frequency, to the nearest 20 Hz, or null in silence. */
  frequencyHz: number | null;
}

/** One call as the carrier saw it. There is one for every INVITE. */
export interface CarrierCallSummary {
  id: string;
  /** `in` is from a persona to the outside phone. */
  direction: 'in' | 'out';
  from: string | null;
  to: string | null;
  state: 'ringing' | 'active' | 'ended';
  /** The final SIP status of a call that was refused. */
  status: number | null;
  seconds: number;
  /** Null while the outside phone is silent. */
  toneHz: number | null;
  heard: HeardAudio;
  digits: string;
}

export interface CarrierOverview {
  behaviour: CalleeBehaviour;
  calls: CarrierCallSummary[];
}
