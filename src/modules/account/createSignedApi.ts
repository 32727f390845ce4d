import type { ClientEnvironment } from '../../app/clientContext';
import { createApiClient } from '../../services/api/client';
import type { ApiClient } from '../../services/api/types';
import type { KeyPair } from '../../services/device/sodium';

export function createSignedApi(
  { clock, config, device }: ClientEnvironment,
  signingKeyPair: KeyPair,
  serverUrl: string = config.serverUrl,
): ApiClient {
  return createApiClient({ serverUrl, clock, device, signingKeyPair });
}
