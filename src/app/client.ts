import type { Clock } from '../../common/clock';
import type { Unsubscribe } from '../../common/subscription';
import type { ClientConfig } from '../config/app.config';
import type { AccountStatus, RemovalNotice } from '../modules/account/types';
import type { RestoreMonitor } from '../modules/recovery/types';
import type { Device } from '../services/device';
import type { ChangeFeed } from '../services/events/changeFeed';
import type { Modules } from './createModules';

/** The headless app: the same object runs on a phone, in a browser and in Node. */
export interface Client {
  changes: ChangeFeed;
  /** Corrected by the server's time. */
  clock: Clock;
  /** `serverUrl` is the build's until the user chooses another server. */
  config: ClientConfig;
  defaultServerUrl: string;
  device: Device;
  /** Throws unless the status is `ready`. */
  readonly modules: Modules;
  restoreMonitor: RestoreMonitor;
  getStatus(): AccountStatus;
  onStatusChange(listener: () => void): Unsubscribe;
  /** Opens the stored account, or resumes its restore or deletion. Entry points call it once; call it again to retry. */
  load(): Promise<void>;
  /** Creates the keys and the anonymous account. */
  createAccount(): Promise<void>;
  /** Checks and stores the server that `createAccount` and `restoreAccount` use. Null selects the build's. */
  chooseServer(address: string | null): Promise<void>;
  /**
   * Changes nothing until the server accepts the written recovery key. After
   * that, a failure leaves the status `restoring`, and `load` resumes.
   */
  restoreAccount(writtenKey: string): Promise<void>;
  /** Erases the phone at once, and the server's account as soon as it can be reached. */
  deleteAccount(): Promise<void>;
  getRemovalNotice(): Promise<RemovalNotice | null>;
  /** Erases the database and the keys, and returns to `absent`. */
  eraseLocalData(): Promise<void>;
  close(): Promise<void>;
}
