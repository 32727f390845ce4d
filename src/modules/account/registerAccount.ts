import { encodeBase64 } from '../../../common/encoding';
import { accountEndpoints } from '../../../common/wire/accounts';
import type { EndpointBody } from '../../../common/wire/endpoint';
import type { ClientEnvironment } from '../../app/clientContext';
import { wrapBackupKeyring } from '../../services/crypto/backupKeyring';
import { deriveRecoverySigningKeyPair } from '../../services/crypto/recoveryKey';
import type { Sodium } from '../../services/device/sodium';
import { generateAccountKeys } from '../../services/keys/accountKeys';
import type { RecoveryKeys } from '../../services/keys/accountKeys';
import { createSignedApi } from './createSignedApi';

/** What the server stores of a recovery key. */
export function buildRecoveryCredentials(
  sodium: Sodium,
  { recoveryKey, backupKeyring }: RecoveryKeys,
): EndpointBody<typeof accountEndpoints.create> {
  return {
    recoveryPublicKey: encodeBase64(
      deriveRecoverySigningKeyPair(sodium, recoveryKey).publicKey,
    ),
    encryptedBackupKeyring: encodeBase64(
      wrapBackupKeyring(sodium, backupKeyring, recoveryKey),
    ),
  };
}

/** Generates the account's keys, registers their public halves, and saves them in the keychain. */
export async function registerAccount(
  environment: ClientEnvironment,
): Promise<void> {
  const { sodium } = environment.device;
  const keys = generateAccountKeys(sodium);
  const api = createSignedApi(environment, keys.deviceKeyPair);
  await api.request(accountEndpoints.create, {
    body: buildRecoveryCredentials(sodium, keys),
  });
  await environment.keyStore.save(keys);
}
