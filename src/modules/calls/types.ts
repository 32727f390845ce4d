import type { ErrorCode } from '../../../common/errors';
import type { Unsubscribe } from '../../../common/subscription';
import type {
  CallEndReason,
  CallRecord,
  CallType,
} from '../../../common/wire/calls';

/** The change feed topic for call history and call settings. */
export const CALLS_TOPIC = 'calls';

export interface CallParties {
  personaId: string;
  /** The persona's own line. */
  lineId: string;
  direction: 'in' | 'out';
  type: CallType;
  /** Null for a withheld number. */
  remoteE164: string | null;
  /** Null on an outside call. */
  remoteLineId: string | null;
}

/**
 * `dialling` lasts until the server accepts an outgoing call, and
 * `connecting` from the answer until audio flows.
 */
export type CallPhase =
  'dialling' | 'ringing' | 'connecting' | 'active' | 'reconnecting' | 'ended';

export interface CallControls {
  isMuted: boolean;
  /** The system holds a call while the user takes a cellular one. */
  isOnHold: boolean;
  isSpeakerOn: boolean;
}

/** A number that the persona knew as an app user's now has another line, or none. */
export type LineChange = 'keyChanged' | 'unencrypted';

export interface LiveCall extends CallParties, CallControls {
  id: string;
  lineChange: LineChange | null;
  phase: CallPhase;
  /** Of the last status applied. */
  revision: number;
  hasEarlyMedia: boolean;
  /** By the server's clock. */
  answeredAt: number | null;
  creditEndsAt: number | null;
  endReason: CallEndReason | null;
  /** Set instead of `endReason` when an error ended the call. */
  failure: ErrorCode | null;
}

export interface CallEntry
  extends
    CallParties,
    Pick<
      CallRecord,
      'state' | 'endReason' | 'startedAt' | 'seconds' | 'costCents'
    > {
  id: string;
  /** Null if no voicemail was left. */
  voicemailSeconds: number | null;
  /** Null until the voicemail has been downloaded. */
  voicemailFileId: string | null;
}

export interface RedialOptions {
  /** The personas whose current number has had a call with the party. */
  personaIds: string[];
  /** Whether the call in Recents can only have been the first persona's. */
  isCertain: boolean;
}

/** Each says, once, that calling from outside Selvary may show the phone's own number. */
export type CallWarning = 'recents' | 'addressBook';

export interface CallController {
  /** An ended call remains for a few seconds, so that its outcome can be shown. */
  getCall(): LiveCall | null;
  onCallChange(listener: () => void): Unsubscribe;
  /** Resolves once dialling begins. A later error becomes the call's `failure`. */
  placeCall(personaId: string, input: string): Promise<void>;
  answerCall(): void;
  /** Cancels, declines or hangs up. */
  endCall(): void;
  dismissCall(): void;
  setControls(controls: Partial<CallControls>): void;
  /** Keypad tones. Does nothing on an app call. */
  sendDigits(digits: string): void;
}

export interface CallPageRequest {
  /** The last call of the previous page, or null for the first page. */
  cursor: Pick<CallEntry, 'id' | 'startedAt'> | null;
  size: number;
}

export interface CallHistory {
  /** Newest first. Without `page`, returns every call. */
  listCalls(personaId: string, page?: CallPageRequest): Promise<CallEntry[]>;
  /** Missed calls and voicemails that the user has not seen, by persona id. */
  countUnseenCalls(): Promise<Record<string, number>>;
  markCallsSeen(personaId: string): Promise<void>;
  deleteCall(id: string): Promise<void>;
  getRedialOptions(number: string): Promise<RedialOptions>;
}

export interface CallSettings {
  getShowsInRecents(personaId: string): Promise<boolean>;
  setShowsInRecents(personaId: string, showsInRecents: boolean): Promise<void>;
  isWarningDue(warning: CallWarning): Promise<boolean>;
  acknowledgeWarning(warning: CallWarning): Promise<void>;
}

export interface CallsModule
  extends CallController, CallHistory, CallSettings {}
