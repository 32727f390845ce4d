import type { Unsubscribe } from '../../../common/subscription';

export const RECOVERY_TOPIC = 'recovery';

export interface RecoveryStatus {
  isKeyExported: boolean;
  isHistoryEnabled: boolean;
  /** A restore has ended, and the user has not yet answered the offer to replace the key. */
  isReplacementOffered: boolean;
  /** The server has not acknowledged a confirmed key, so either key may be the valid one. */
  isReplacementPending: boolean;
  backupState: 'current' | 'pending' | 'full';
  usedBytes: number;
}

export interface RestoreProgress {
  stage: 'connecting' | 'downloading' | 'importing';
  /** Of the whole restore, from 0 to 1. */
  fraction: number;
  /** Why the last attempt failed. */
  error?: unknown;
}

export interface RestoreMonitor {
  getProgress(): RestoreProgress;
  onProgress(listener: () => void): Unsubscribe;
}

/** Keys are in their written form. `reason` is shown by the unlock prompt, whose failure is UNLOCK_FAILED. */
export interface RecoveryModule {
  getStatus(): Promise<RecoveryStatus>;
  /** Starts the backup of everything but history. */
  revealKey(reason: string): Promise<string>;
  /** Records that the user holds the key, which starts the backup of history. */
  confirmExport(): Promise<void>;
  /** Changes nothing: the current key works until `replaceKey`. */
  generateReplacementKey(reason: string): Promise<string>;
  replaceKey(writtenKey: string): Promise<void>;
  dismissReplacementOffer(): Promise<void>;
  /** Turning it off deletes the history from the server. */
  setHistoryEnabled(isEnabled: boolean): Promise<void>;
  /** Resolves once the server has every change that fits the quota. */
  flushBackup(): Promise<void>;
}
