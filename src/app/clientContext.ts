import type { ClientConfig } from '../config/app.config';
import type { ApiClient } from '../services/api/types';
import type { ServerClock } from '../services/clock/serverClock';
import type { Database } from '../services/database/transaction';
import type { Device } from '../services/device';
import type { BackgroundTasks } from '../services/events/backgroundTasks';
import type { ChangeFeed } from '../services/events/changeFeed';
import type { Inbox } from '../services/inbox/types';
import type { KeyStore } from '../services/keys/keyStore';
import type { Outbox } from '../services/outbox/types';
import type { SocketClient } from '../services/socket/types';

/** The services that modules are built on. One exists while an account is open. */
export interface ClientContext {
  api: ApiClient;
  changes: ChangeFeed;
  clock: ServerClock;
  config: ClientConfig;
  database: Database;
  device: Device;
  inbox: Inbox;
  keyStore: KeyStore;
  outbox: Outbox;
  socket: SocketClient;
  tasks: BackgroundTasks;
}

/** The part of the context that exists before an account is open. */
export type ClientEnvironment = Pick<
  ClientContext,
  'changes' | 'clock' | 'config' | 'device' | 'keyStore'
>;
