import type { Unsubscribe } from '../../../common/subscription';

/** `failed` includes a cancelled prompt. `unavailable` means that the phone has nothing to ask for. */
export type AuthenticationResult = 'passed' | 'failed' | 'unavailable';

export interface Biometrics {
  /** Whether the phone has biometrics or a passcode to ask for. Never prompts. */
  isAvailable(): Promise<boolean>;
  /** Prompts for biometrics, with the passcode as fallback. The user sees `reason`. */
  authenticate(reason: string): Promise<AuthenticationResult>;
}

export interface MonotonicClock {
  /** Milliseconds from an arbitrary origin. The user can't set it, but it stops while the phone sleeps. */
  now(): number;
  /** Reports, as the app returns, that the system clock was set while it was in the background. */
  onSystemClockChange(listener: () => void): Unsubscribe;
}

/** The system's prompts and pickers that the app itself has opened. */
export interface SystemPrompts {
  isOpen(): boolean;
  /** Counts a prompt as open until `result` settles. */
  track<Result>(result: Promise<Result>): Promise<Result>;
}

export interface LockDevice {
  biometrics: Biometrics;
  monotonicClock: MonotonicClock;
  systemPrompts: SystemPrompts;
}
