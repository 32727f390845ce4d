import type { Clock } from '../../common/clock';
import type { Unsubscribe } from '../../common/subscription';
import type { ClientConfig } from '../config/app.config';
import type { AccountStatus } from '../modules/account/types';
import type { Device } from '../services/device';
import type { ChangeFeed } from '../services/events/changeFeed';
import type { Modules } from './createModules';

/** The headless app: the same object runs on a phone, in a browser and in Node. */
export interface Client {
  changes: ChangeFeed;
  /** Corrected by the server's time. */
  clock: Clock;
  config: ClientConfig;
  device: Device;
  /** Throws unless the status is `ready`. */
  readonly modules: Modules;
  getStatus(): AccountStatus;
  onStatusChange(listener: () => void): Unsubscribe;
  /** Opens the stored account, if any. Entry points call it once; call it again to retry. */
  load(): Promise<void>;
  /** Creates the keys and the anonymous account. */
  createAccount(): Promise<void>;
  /** Erases the database and the keys, and returns to `absent`. */
  eraseLocalData(): Promise<void>;
  close(): Promise<void>;
}
