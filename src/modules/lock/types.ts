import type { Unsubscribe } from '../../../common/subscription';

/** The change feed topic for the lock's settings. */
export const LOCK_TOPIC = 'lock';

export const LOCK_TIMEOUTS_MINUTES = [0, 1, 5, 15, 60];

export interface LockSettings {
  isEnabled: boolean;
  /** The time in the background after which the app locks. */
  timeoutMinutes: number;
}

export interface LockState {
  /** `covered` lasts while the app is in the background; its return decides whether it is locked. */
  status: 'loading' | 'unlocked' | 'covered' | 'locked';
  settings: LockSettings;
  /** True from the user's opening of a locked app until the first prompt. */
  isPromptDue: boolean;
}

/** The user sees each `reason` in the system's prompt. */
export interface LockModule {
  getState(): LockState;
  onChange(listener: () => void): Unsubscribe;
  /** Rejects with UNLOCK_FAILED. */
  unlockApp(reason: string): Promise<void>;
  /** Authenticates first, unless the change only shortens the timeout. Rejects with UNLOCK_FAILED. */
  updateSettings(changes: Partial<LockSettings>, reason: string): Promise<void>;
}
