import type { ServerContext } from '../../../context';
import { createAppStoreVerifier } from './appStore';
import { createPlayVerifier } from './play';
import type { VerifyReceipt } from './types';

/** A verifier for each store that is configured or handed in, by `Receipt.store`. */
export function createReceiptVerifiers({
  config,
  gateways,
}: ServerContext): Map<string, VerifyReceipt> {
  const appId = config.STORE_APP_ID;
  const verifiers = new Map(Object.entries(gateways.receiptVerifiers ?? {}));
  if (config.APP_STORE_ROOT_CERTIFICATE) {
    verifiers.set(
      'appStore',
      createAppStoreVerifier({
        appId,
        rootCertificate: config.APP_STORE_ROOT_CERTIFICATE,
        acceptsSandbox: config.APP_STORE_ACCEPT_SANDBOX,
      }),
    );
  }
  if (config.PLAY_PUBLIC_KEY) {
    verifiers.set(
      'play',
      createPlayVerifier({ appId, publicKey: config.PLAY_PUBLIC_KEY }),
    );
  }
  return verifiers;
}
