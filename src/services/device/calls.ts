import type { Unsubscribe } from '../../../common/subscription';
import type { IceServer } from '../../../common/wire/calls';

export interface IceConfiguration {
  iceServers: IceServer[];
  iceTransportPolicy: 'all' | 'relay';
}

/** The microphone and peer connection of one call. Each SDP includes its candidates. */
export interface MediaSession {
  /** On an existing connection, the offer restarts ICE. */
  createOffer(configuration: IceConfiguration): Promise<string>;
  createAnswer(configuration: IceConfiguration, offer: string): Promise<string>;
  /** Ignored unless an offer is waiting for its answer. */
  acceptAnswer(answer: string): Promise<void>;
  /** Keeps the microphone. The next offer comes from a new connection. */
  closeConnection(): void;
  setMuted(isMuted: boolean): void;
  close(): void;
}

export interface WebRtc {
  /** Opens the microphone. */
  openSession(
    onConnectionChange: (isConnected: boolean) => void,
  ): Promise<MediaSession>;
}

/** What the operating system may know of a call. It never names a persona. */
export interface SystemCall {
  id: string;
  direction: 'in' | 'out';
  /** Null if the number is withheld or must stay out of the system's call log. */
  e164: string | null;
  /** Null whenever `e164` is. */
  displayName: string | null;
  showsInRecents: boolean;
}

export type SystemCallAction = { callId: string } & (
  | { type: 'answer' | 'end' }
  | { type: 'mute'; isMuted: boolean }
  | { type: 'hold'; isOnHold: boolean }
  | { type: 'digits'; digits: string }
);

export type SystemCallOutcome = 'ended' | 'missed' | 'failed';

/** CallKit on iOS and Telecom on Android. */
export interface SystemCalls {
  /** False on Android until the user enables the app's calling account. */
  hasAccess(): Promise<boolean>;
  requestAccess(): Promise<void>;
  reportCall(call: SystemCall): void;
  reportAnswered(callId: string): void;
  reportMuted(callId: string, isMuted: boolean): void;
  /** Takes the call off hold. */
  reportResumed(callId: string): void;
  /** Ignores a call that the system does not know. */
  reportEnded(callId: string, outcome: SystemCallOutcome): void;
  onAction(listener: (action: SystemCallAction) => void): Unsubscribe;
  /** A tap in Recents. One that came before any listener goes to the next listener. */
  onRedial(listener: (number: string) => void): Unsubscribe;
}

export interface CallAudio {
  /** Takes or releases the audio focus and the proximity sensor. */
  setActive(isActive: boolean): void;
  setRingback(isPlaying: boolean): void;
  setSpeaker(callId: string, isOn: boolean): void;
}

export interface AddressBook {
  /** Opens the system's form for a new contact. */
  openNewContact(contact: { e164: string; name: string }): Promise<void>;
}

export interface CallsDevice {
  addressBook: AddressBook;
  callAudio: CallAudio;
  systemCalls: SystemCalls;
  webRtc: WebRtc;
}
