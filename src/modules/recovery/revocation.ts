import { decodeBase64, encodeBase64 } from '../../../common/encoding';
import {
  buildRevocationSigningInput,
  recoveryEndpoints,
} from '../../../common/wire/recovery';
import type { ClientContext, ClientEnvironment } from '../../app/clientContext';
import type { ApiClient } from '../../services/api/types';
import { deriveRecoverySigningKeyPair } from '../../services/crypto/recoveryKey';
import { verifySignature } from '../../services/crypto/signing';
import { createRetryingTask } from '../../services/events/retryingTask';

/** Whether a recovery key that this phone holds has signed the revocation of its device key. */
export async function isDeviceRevoked(
  { device: { sodium }, keyStore }: ClientEnvironment,
  api: ApiClient,
): Promise<boolean> {
  const { signature } = await api.request(recoveryEndpoints.getRevocation, {});
  if (!signature) {
    return false;
  }
  const keys = keyStore.getKeys();
  const signingInput = buildRevocationSigningInput(
    encodeBase64(keys.deviceKeyPair.publicKey),
  );
  return [keys, keys.pendingReplacement].some(
    candidate =>
      candidate &&
      verifySignature(
        sodium,
        decodeBase64(signature),
        signingInput,
        deriveRecoverySigningKeyPair(sodium, candidate.recoveryKey).publicKey,
      ),
  );
}

/** A refusal alone never calls `onRevoked`: a server that lost its data must not erase a phone. */
export function watchRevocation(
  context: ClientContext,
  onRevoked: () => void,
): void {
  const startCheck = createRetryingTask(context, async () => {
    if (await isDeviceRevoked(context, context.api)) {
      onRevoked();
    }
  });
  context.socket.onStatusChange(
    status => status === 'rejected' && startCheck(),
  );
}
