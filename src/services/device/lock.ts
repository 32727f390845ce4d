/** `failed` includes a cancelled prompt. `unavailable` means that the phone has nothing to ask for. */
export type AuthenticationResult = 'passed' | 'failed' | 'unavailable';

export interface Biometrics {
  /** Whether the phone has biometrics or a passcode to ask for. Never prompts. */
  isAvailable(): Promise<boolean>;
  /** Prompts for biometrics, with the passcode as fallback. The user sees `reason`. */
  authenticate(reason: string): Promise<AuthenticationResult>;
}

export interface LockDevice {
  biometrics: Biometrics;
}
