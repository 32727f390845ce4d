import { createHmac, randomBytes } from 'node:crypto';
import { MINUTE_MS, SECOND_MS } from '../../../../common/clock';
import type { IceServer } from '../../../../common/wire/calls';
import type { Config } from '../../config';

/** coturn checks the expiry only when it allocates, so a call may last longer. */
const CREDENTIAL_LIFETIME_MS = 10 * MINUTE_MS;

/** Credentials for coturn's `use-auth-secret`. The user name is random and names no account. */
export function buildIceServers(
  { TURN_URLS, TURN_SECRET }: Pick<Config, 'TURN_URLS' | 'TURN_SECRET'>,
  now: number,
): IceServer[] {
  if (!TURN_URLS || !TURN_SECRET) {
    return [];
  }
  const expirySeconds = Math.floor((now + CREDENTIAL_LIFETIME_MS) / SECOND_MS);
  const username = `${expirySeconds}:${randomBytes(16).toString('hex')}`;
  const credential = createHmac('sha1', TURN_SECRET)
    .update(username)
    .digest('base64');
  return [{ urls: TURN_URLS, username, credential }];
}
