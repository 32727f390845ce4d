import { sql } from 'kysely';
import type { z } from 'zod';
import { AppError } from '../../../../common/errors';
import { buildChallengeSigningInput } from '../../../../common/requestSigning';
import type { authenticateRequest } from '../../../../common/wire/socket';
import { verifySignature } from '../crypto';
import type { Database } from '../database';

export interface ConnectionIdentity {
  accountId: string;
  devicePublicKey: Buffer;
  /** Orders an account's connections across processes; the highest is kept. */
  connectionNumber: number;
}

/** Returns the public key that signed `challenge`. */
export function verifyChallengeResponse(
  challenge: string,
  response: z.output<typeof authenticateRequest.payload>,
): Buffer {
  const { publicKey, signature } = response;
  const signingInput = buildChallengeSigningInput(challenge);
  if (!verifySignature(signature, signingInput, publicKey)) {
    throw new AppError(
      'INVALID_SIGNATURE',
      "signature does not match this connection's challenge",
    );
  }
  return Buffer.from(publicKey, 'base64');
}

export async function identifyConnection(
  database: Database,
  devicePublicKey: Buffer,
): Promise<ConnectionIdentity> {
  const account = await database
    .selectFrom('accounts')
    .select([
      'id as accountId',
      sql<number>`nextval('connection_numbers')`.as('connectionNumber'),
    ])
    .where('devicePublicKey', '=', devicePublicKey)
    .executeTakeFirst();
  if (!account) {
    throw new AppError('UNKNOWN_DEVICE', 'publicKey belongs to no account');
  }
  return { ...account, devicePublicKey };
}

/** Returns those whose account is deleted or now has another device key. */
export async function filterRevoked<Identity extends ConnectionIdentity>(
  database: Database,
  identities: Identity[],
): Promise<Identity[]> {
  const keys = identities.map(({ devicePublicKey }) => devicePublicKey);
  const accounts = await database
    .selectFrom('accounts')
    .select('id')
    .where('devicePublicKey', '=', sql<Buffer>`any(${keys})`)
    .execute();
  const validAccountIds = new Set(accounts.map(({ id }) => id));
  return identities.filter(({ accountId }) => !validAccountIds.has(accountId));
}
