import type { Clock } from '../../../common/clock';
import type { Sodium } from './sodium';
import type { DatabaseFile, KeyValueStore } from './storage';
import type {
  AppStateMonitor,
  Clipboard,
  NetworkMonitor,
  Permissions,
  UrlOpener,
} from './system';
import type { NotificationsDevice } from './notifications';
import type { MediaDevice } from './media';
import type { CallsDevice } from './calls';
import type { LockDevice } from './lock';
import type { BillingDevice } from './billing';

/** Everything the headless client needs from its platform. The entry point supplies it. */
export interface Device
  extends
    NotificationsDevice,
    MediaDevice,
    CallsDevice,
    LockDevice,
    BillingDevice {
  appState: AppStateMonitor;
  clipboard: Clipboard;
  /** The phone's own clock, which may be wrong. Modules read `context.clock`. */
  clock: Clock;
  databaseFile: DatabaseFile;
  network: NetworkMonitor;
  permissions: Permissions;
  /** Unencrypted: only random ids, retry times and non-secret settings. */
  preferences: KeyValueStore;
  secrets: KeyValueStore;
  sodium: Sodium;
  urlOpener: UrlOpener;
  /** Receives unexpected errors from background work. */
  reportError(error: unknown): void;
}
