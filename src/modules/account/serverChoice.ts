import { z } from 'zod';
import { AppError } from '../../../common/errors';
import { accountEndpoints } from '../../../common/wire/accounts';
import { createApiClient } from '../../services/api/client';
import { createServerClock } from '../../services/clock/serverClock';
import { generateSigningKeyPair } from '../../services/crypto/signing';
import type { Device } from '../../services/device';
import { defineStoredItem } from './storedItem';

const ADDRESS_PATTERN =
  /^(?:(https?):\/\/)?([a-z\d-]+(?:\.[a-z\d-]+)*|\[[\da-f:]+\])(?::(\d{1,5}))?\/*$/;
const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;
const MAX_PORT = 65535;

/** In `preferences`. Absent while the build's server is in use. */
export const chosenServerItem = defineStoredItem('server-url', z.string());

/** Returns the origin of an address as a person types it. */
export function parseServerAddress(address: string): string {
  const [, scheme, host, port] =
    ADDRESS_PATTERN.exec(address.trim().toLowerCase()) ?? [];
  if (!host || Number(port) > MAX_PORT) {
    throw new AppError('INVALID_SERVER_ADDRESS');
  }
  if (scheme === 'http' && !LOOPBACK_HOST_PATTERN.test(host)) {
    throw new AppError('INSECURE_SERVER_ADDRESS');
  }
  return `${scheme ?? 'https'}://${host}${port ? `:${port}` : ''}`;
}

/** Returns the origin of `address` if a Selvary server answers there. */
export async function verifyServerAddress(
  device: Device,
  address: string,
): Promise<string> {
  const serverUrl = parseServerAddress(address);
  // A clock and a key of its own, so that an unknown host changes and learns nothing.
  const api = createApiClient({
    serverUrl,
    device,
    clock: createServerClock(device.clock),
    signingKeyPair: generateSigningKeyPair(device.sodium),
  });
  try {
    await api.request(accountEndpoints.getServerInfo, {});
  } catch {
    throw new AppError(
      'SERVER_NOT_FOUND',
      'address did not answer with valid server info',
    );
  }
  return serverUrl;
}
