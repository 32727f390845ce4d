import type { Unsubscribe } from '../../../common/subscription';
import type { ServerInfo } from '../../../common/wire/accounts';
import type { ConnectionStatus } from '../../services/socket/types';

export type { ConnectionStatus, ServerInfo };

export const ACCOUNT_TOPIC = 'account';

export type AccountStatus =
  | 'loading'
  /** No account on this phone: show Welcome. */
  | 'absent'
  /** A recovery key was accepted, and the restore is running or waiting for a retry. */
  | 'restoring'
  | 'ready'
  /** The encrypted database exists, but the keychain gave no key that opens it. */
  | 'keysUnavailable'
  /** A newer version of the app wrote the database. */
  | 'updateRequired';

/** What Welcome says about the account that was last on this phone. */
export type RemovalNotice = 'revoked' | 'deletionPending';

export interface AccountModule {
  getConnectionStatus(): ConnectionStatus;
  onConnectionStatusChange(listener: () => void): Unsubscribe;
  /** From the local copy when there is one, so it works offline. */
  getServerInfo(): Promise<ServerInfo>;
}
