import { decodeBase64, encodeBase64 } from '../../../../common/encoding';
import {
  buildRevocationSigningInput,
  recoveryEndpoints,
} from '../../../../common/wire/recovery';
import type { ClientEnvironment } from '../../../app/clientContext';
import { unwrapBackupKeyring } from '../../../services/crypto/backupKeyring';
import { deriveRecoverySigningKeyPair } from '../../../services/crypto/recoveryKey';
import { signMessage } from '../../../services/crypto/signing';
import { generateAccountKeys } from '../../../services/keys/accountKeys';
import type { AccountKeys } from '../../../services/keys/accountKeys';
import { createSignedApi } from '../../account/createSignedApi';

/** The account's backup keyring, with new keys for this phone. Changes nothing on either side. */
export async function recoverAccountKeys(
  environment: ClientEnvironment,
  recoveryKey: Uint8Array,
): Promise<AccountKeys> {
  const { sodium } = environment.device;
  const api = createSignedApi(
    environment,
    deriveRecoverySigningKeyPair(sodium, recoveryKey),
  );
  const { encryptedBackupKeyring } = await api.request(
    recoveryEndpoints.findAccount,
    {},
  );
  return {
    ...generateAccountKeys(sodium),
    recoveryKey,
    backupKeyring: unwrapBackupKeyring(
      sodium,
      decodeBase64(encryptedBackupKeyring),
      recoveryKey,
    ),
  };
}

/** Makes the loaded device key the account's, and revokes the previous one. */
export async function replaceDevice(
  environment: ClientEnvironment,
  signal: AbortSignal,
): Promise<void> {
  const { sodium } = environment.device;
  const { deviceKeyPair, recoveryKey } = environment.keyStore.getKeys();
  const recoveryKeyPair = deriveRecoverySigningKeyPair(sodium, recoveryKey);
  const api = createSignedApi(environment, recoveryKeyPair);
  const account = await api.request(recoveryEndpoints.findAccount, { signal });
  const signature = signMessage(
    sodium,
    buildRevocationSigningInput(account.devicePublicKey),
    recoveryKeyPair.privateKey,
  );
  await api.request(recoveryEndpoints.replaceDevice, {
    body: {
      devicePublicKey: encodeBase64(deviceKeyPair.publicKey),
      revocationSignature: encodeBase64(signature),
    },
    signal,
  });
}
