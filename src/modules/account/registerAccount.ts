import { encodeBase64 } from '../../../common/encoding';
import { accountEndpoints } from '../../../common/wire/accounts';
import type { ClientEnvironment } from '../../app/clientContext';
import { createApiClient } from '../../services/api/client';
import { wrapBackupKeyring } from '../../services/crypto/backupKeyring';
import { deriveRecoverySigningKeyPair } from '../../services/crypto/recoveryKey';
import { generateAccountKeys } from '../../services/keys/accountKeys';

/** Generates the account's keys, registers their public halves, and saves them in the keychain. */
export async function registerAccount({
  clock,
  config,
  device,
  keyStore,
}: ClientEnvironment): Promise<void> {
  const { sodium } = device;
  const keys = generateAccountKeys(sodium);
  const api = createApiClient({
    serverUrl: config.serverUrl,
    clock,
    device,
    signingKeyPair: keys.deviceKeyPair,
  });
  await api.request(accountEndpoints.create, {
    body: {
      recoveryPublicKey: encodeBase64(
        deriveRecoverySigningKeyPair(sodium, keys.recoveryKey).publicKey,
      ),
      encryptedBackupKeyring: encodeBase64(
        wrapBackupKeyring(sodium, keys.backupKeyring, keys.recoveryKey),
      ),
    },
  });
  await keyStore.save(keys);
}
