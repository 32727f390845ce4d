import { setTimeout as delay } from 'node:timers/promises';
import { SECOND_MS } from '../../../common/clock';
import type { VerifiedOrder } from '../../../server/src/modules/credit/receipts/types';
import { LOCAL_STORE, localOrderSchema } from '../../standIns/localBilling';
import type { OutsideService } from '../types';
import { seedRates } from './rates';

const SLOW_VERIFICATION_MS = 6 * SECOND_MS;

export async function startBillingStore(): Promise<OutsideService> {
  const shutdown = new AbortController();

  async function verifyLocalReceipt(
    payload: string,
  ): Promise<VerifiedOrder | null> {
    const { data: order } = localOrderSchema.safeParse(JSON.parse(payload));
    if (!order) {
      return null;
    }
    if (order.isSlow) {
      await delay(SLOW_VERIFICATION_MS, undefined, { signal: shutdown.signal });
    }
    return { orderRef: order.orderRef, packId: order.packId, quantity: 1 };
  }

  return {
    gateways: { receiptVerifiers: { [LOCAL_STORE]: verifyLocalReceipt } },
    attachServer: server => seedRates(server.context.database),
    close: async () => shutdown.abort(),
  };
}
