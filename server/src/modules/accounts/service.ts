import { HOUR_MS } from '../../../../common/clock';
import { AppError } from '../../../../common/errors';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../services/database';
import type { RateLimit } from '../../services/rateLimits';
import { hasAccountWithKeys, insertAccount, lockAccount } from './repository';

export const NEW_ACCOUNT_LIMIT: RateLimit = {
  name: 'newAccounts',
  maxCount: 20,
  windowMs: HOUR_MS,
};

interface NewAccount {
  devicePublicKey: string;
  recoveryPublicKey: string;
  encryptedBackupKeyring: string;
}

export interface AccountsModule {
  createAccount(account: NewAccount, networkKey: string): Promise<void>;
  /** Serialises transactions on one account. Take it before any persona's lock. */
  lockAccount(transaction: Transaction, accountId: string): Promise<void>;
}

export function createAccountsService(context: ServerContext): AccountsModule {
  const { database, clock, rateLimits } = context;

  function createAccount(
    account: NewAccount,
    networkKey: string,
  ): Promise<void> {
    const keys = {
      devicePublicKey: Buffer.from(account.devicePublicKey, 'base64'),
      recoveryPublicKey: Buffer.from(account.recoveryPublicKey, 'base64'),
    };
    return database.transaction().execute(async transaction => {
      const isInserted = await insertAccount(transaction, {
        ...keys,
        encryptedBackupKeyring: account.encryptedBackupKeyring,
        createdAt: new Date(clock.now()),
      });
      if (isInserted) {
        await rateLimits.consume(NEW_ACCOUNT_LIMIT, networkKey, {
          transaction,
        });
      } else if (!(await hasAccountWithKeys(transaction, keys))) {
        throw new AppError(
          'INVALID_REQUEST',
          'the device key or recoveryPublicKey is registered with a different key',
        );
      }
    });
  }

  return { createAccount, lockAccount };
}
