import { verify } from 'node:crypto';
import type { KeyObject } from 'node:crypto';
import { z } from 'zod';
import type { VerifiedOrder, VerifyReceipt } from './types';

/** In the signed JSON, unlike in `Purchase.getPurchaseState()`, 0 means purchased. */
const PURCHASED_STATE = 0;

interface PlayOptions {
  appId: string;
  publicKey: KeyObject;
}

const payloadSchema = z.object({
  originalJson: z.string(),
  signature: z.base64(),
});

const purchaseSchema = z.object({
  packageName: z.string(),
  productId: z.string(),
  purchaseState: z.literal(PURCHASED_STATE),
  // Purchases made with a promo code have no `orderId`.
  purchaseToken: z.string().min(1),
  quantity: z.int().positive().default(1),
});

/** The payload is JSON with the `originalJson` and `signature` of a Play Billing `Purchase`. */
export function createPlayVerifier({
  appId,
  publicKey,
}: PlayOptions): VerifyReceipt {
  async function parseOrder(payload: string): Promise<VerifiedOrder | null> {
    const { originalJson, signature } = payloadSchema.parse(
      JSON.parse(payload),
    );
    if (
      !verify(
        'sha1',
        Buffer.from(originalJson),
        publicKey,
        Buffer.from(signature, 'base64'),
      )
    ) {
      return null;
    }
    const { packageName, productId, purchaseToken, quantity } =
      purchaseSchema.parse(JSON.parse(originalJson));
    return packageName === appId
      ? { orderRef: purchaseToken, packId: productId, quantity }
      : null;
  }

  // Verification does no I/O, so every failure means an invalid receipt.
  return payload => parseOrder(payload).catch(() => null);
}
