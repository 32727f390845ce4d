import type { Unsubscribe } from '../../../common/subscription';

export interface NetworkMonitor {
  isOnline(): boolean;
  onChange(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppStateMonitor {
  isForeground(): boolean;
  onChange(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface Clipboard {
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
  /** Like `writeText`, with the platform's protections for a copied password. */
  writeSecret(text: string): Promise<void>;
}

export interface UrlOpener {
  /** Passes an `https:` or `tel:` URL to the app that the system has for it. */
  openUrl(url: string): Promise<void>;
}

export type PermissionName =
  | 'camera'
  | 'contacts'
  | 'location'
  | 'microphone'
  | 'notifications'
  | 'photos';

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Permissions {
  /** Never prompts. */
  check(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<'granted' | 'denied'>;
  openSettings(): Promise<void>;
}
