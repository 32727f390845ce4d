import type { IncomingHttpHeaders } from 'node:http';
import { z } from 'zod';
import { MINUTE_MS } from '../../../common/clock';
import type { Clock } from '../../../common/clock';
import { AppError } from '../../../common/errors';
import {
  buildRequestSigningInput,
  MAX_CLOCK_SKEW_MS,
  NONCE_BYTES,
  SIGNATURE_HEADERS,
} from '../../../common/requestSigning';
import {
  createFixedBytesSchema,
  publicKeySchema,
  signatureSchema,
} from '../../../common/wire/primitives';
import { hashBody, verifySignature } from './crypto';
import type { ServerCrypto } from './crypto';
import type { Database } from './database';
import { EVERY_MINUTE } from './jobs';
import type { Jobs } from './jobs';

/** The longest that a request's body may take to arrive. */
export const REQUEST_TIMEOUT_MS = 10 * MINUTE_MS;

/** A replay is checked after its body arrives, perhaps on a process with a slower clock. */
const NONCE_RETENTION_MS = REQUEST_TIMEOUT_MS + 2 * MAX_CLOCK_SKEW_MS;

const credentialsSchema = z.object({
  publicKey: publicKeySchema,
  timestamp: z
    .string()
    .regex(/^\d{1,15}$/)
    .transform(Number),
  nonce: createFixedBytesSchema(NONCE_BYTES),
  signature: signatureSchema,
});

export type Credentials = z.output<typeof credentialsSchema>;

interface SignedContent {
  method: string;
  path: string;
  body: Uint8Array;
}

export interface Authenticator {
  /** Throws UNKNOWN_DEVICE unless an account has the base64 `devicePublicKey`. */
  requireAccountId(devicePublicKey: string): Promise<string>;
  /** Throws INVALID_SIGNATURE for malformed headers and CLOCK_SKEW for a stale timestamp. */
  readCredentials(headers: IncomingHttpHeaders): Credentials;
  /** Throws INVALID_SIGNATURE, or REQUEST_REPLAYED if any process has seen the nonce. */
  verifyRequest(
    credentials: Credentials,
    content: SignedContent,
  ): Promise<void>;
}

interface Dependencies {
  clock: Clock;
  database: Database;
  crypto: ServerCrypto;
  jobs: Jobs;
}

export function createAuthenticator(dependencies: Dependencies): Authenticator {
  const { clock, database, crypto, jobs } = dependencies;

  jobs.schedule('deleteExpiredNonces', EVERY_MINUTE, () =>
    database
      .deleteFrom('requestNonces')
      .where('expiresAt', '<', new Date(clock.now()))
      .execute(),
  );

  async function requireAccountId(devicePublicKey: string): Promise<string> {
    const account = await database
      .selectFrom('accounts')
      .select('id')
      .where('devicePublicKey', '=', Buffer.from(devicePublicKey, 'base64'))
      .executeTakeFirstOrThrow(() => new AppError('UNKNOWN_DEVICE'));
    return account.id;
  }

  function readCredentials(headers: IncomingHttpHeaders): Credentials {
    const { data: credentials } = credentialsSchema.safeParse({
      publicKey: headers[SIGNATURE_HEADERS.publicKey],
      timestamp: headers[SIGNATURE_HEADERS.timestamp],
      nonce: headers[SIGNATURE_HEADERS.nonce],
      signature: headers[SIGNATURE_HEADERS.signature],
    });
    if (!credentials) {
      throw new AppError(
        'INVALID_SIGNATURE',
        'signature headers are missing or malformed',
      );
    }
    if (Math.abs(clock.now() - credentials.timestamp) > MAX_CLOCK_SKEW_MS) {
      throw new AppError('CLOCK_SKEW');
    }
    return credentials;
  }

  async function verifyRequest(
    { publicKey, timestamp, nonce, signature }: Credentials,
    { method, path, body }: SignedContent,
  ): Promise<void> {
    const signingInput = buildRequestSigningInput({
      method,
      path,
      bodyHash: hashBody(body),
      timestamp,
      nonce,
    });
    if (!verifySignature(signature, signingInput, publicKey)) {
      throw new AppError('INVALID_SIGNATURE');
    }
    await database
      .insertInto('requestNonces')
      .values({
        nonceHash: crypto.computeKeyedHash('nonce', publicKey + nonce),
        expiresAt: new Date(timestamp + NONCE_RETENTION_MS),
      })
      .onConflict(conflict => conflict.doNothing())
      .returning('expiresAt')
      .executeTakeFirstOrThrow(() => new AppError('REQUEST_REPLAYED'));
  }

  return { requireAccountId, readCredentials, verifyRequest };
}
