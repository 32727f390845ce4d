import type { Selectable, Updateable } from 'kysely';
import { DatabaseError } from 'pg';
import { HOUR_MS } from '../../../../common/clock';
import { AppError } from '../../../../common/errors';
import {
  buildRevocationSigningInput,
  recoveryEndpoints,
} from '../../../../common/wire/recovery';
import type { ServerContext } from '../../context';
import { verifySignature } from '../../services/crypto';
import type { Database } from '../../services/database';
import type { RateLimit } from '../../services/rateLimits';
import type { AccountsTable } from '../accounts/tables';
import type { PushModule } from '../push';

/** Counted by network: counted by account, a thief could use up the owner's restores. */
const RESTORE_LIMIT: RateLimit = {
  name: 'restores',
  maxCount: 20,
  windowMs: HOUR_MS,
};

const UNIQUE_VIOLATION = '23505';

const decodeKey = (publicKey: string): Buffer =>
  Buffer.from(publicKey, 'base64');

function lockAccountByRecoveryKey(
  database: Database,
  recoveryPublicKey: string,
): Promise<Selectable<AccountsTable>> {
  return database
    .selectFrom('accounts')
    .selectAll()
    .where('recoveryPublicKey', '=', decodeKey(recoveryPublicKey))
    .forUpdate()
    .executeTakeFirstOrThrow(() => new AppError('UNKNOWN_RECOVERY_KEY'));
}

/** Matches on the device key, so that a request in flight during its revocation changes nothing. */
async function updateAccountKeys(
  database: Database,
  devicePublicKey: Buffer,
  keys: Updateable<AccountsTable>,
): Promise<void> {
  try {
    await database
      .updateTable('accounts')
      .set(keys)
      .where('devicePublicKey', '=', devicePublicKey)
      .returning('id')
      .executeTakeFirstOrThrow(() => new AppError('UNKNOWN_DEVICE'));
  } catch (error) {
    throw error instanceof DatabaseError && error.code === UNIQUE_VIOLATION
      ? new AppError('INVALID_REQUEST', 'another account has the public key')
      : error;
  }
}

/** The routes that decide which phone and which recovery key own an account. */
export function registerOwnershipRoutes(
  { crypto, database, http, rateLimits, realtime }: ServerContext,
  push: PushModule,
): void {
  const hashDeviceKey = (publicKey: string): Buffer =>
    crypto.computeKeyedHash('revoked-device', publicKey);

  async function findRevocation(
    transaction: Database,
    publicKey: string,
  ): Promise<string | null> {
    const row = await transaction
      .selectFrom('deviceRevocations')
      .select('signature')
      .where('deviceKeyHash', '=', hashDeviceKey(publicKey))
      .executeTakeFirst();
    return row?.signature ?? null;
  }

  http.selfSignedRoute(recoveryEndpoints.findAccount, async ({ publicKey }) => {
    const account = await lockAccountByRecoveryKey(database, publicKey);
    return {
      devicePublicKey: account.devicePublicKey.toString('base64'),
      encryptedBackupKeyring: account.encryptedBackupKeyring,
    };
  });

  http.selfSignedRoute(
    recoveryEndpoints.replaceDevice,
    ({ publicKey, body, networkKey }) =>
      database.transaction().execute(async transaction => {
        const { devicePublicKey, revocationSignature: signature } = body;
        const account = await lockAccountByRecoveryKey(transaction, publicKey);
        const revokedKey = account.devicePublicKey.toString('base64');
        if (revokedKey === devicePublicKey) {
          return {};
        }
        if (await findRevocation(transaction, devicePublicKey)) {
          throw new AppError('UNKNOWN_DEVICE', 'devicePublicKey is revoked');
        }
        const signingInput = buildRevocationSigningInput(revokedKey);
        if (!verifySignature(signature, signingInput, publicKey)) {
          throw new AppError(
            'INVALID_SIGNATURE',
            'revocationSignature is not for the current device key',
          );
        }
        await rateLimits.consume(RESTORE_LIMIT, networkKey, { transaction });
        await updateAccountKeys(transaction, account.devicePublicKey, {
          devicePublicKey: decodeKey(devicePublicKey),
        });
        await transaction
          .insertInto('deviceRevocations')
          .values({ deviceKeyHash: hashDeviceKey(revokedKey), signature })
          .onConflict(conflict => conflict.doNothing())
          .execute();
        await push.unregisterToken(account.id, transaction);
        await realtime.disconnectAccount(account.id, transaction);
        return {};
      }),
  );

  http.selfSignedRoute(
    recoveryEndpoints.getRevocation,
    async ({ publicKey }) => ({
      signature: await findRevocation(database, publicKey),
    }),
  );

  http.selfSignedRoute(
    recoveryEndpoints.replaceKey,
    async ({ publicKey, body }) => {
      await updateAccountKeys(database, decodeKey(publicKey), {
        recoveryPublicKey: decodeKey(body.recoveryPublicKey),
        encryptedBackupKeyring: body.encryptedBackupKeyring,
      });
      return {};
    },
  );
}
