import uuid from 'react-native-uuid';
import { z } from 'zod';
import { PACK_CENTS_BY_ID } from '../../common/charging';
import type { Receipt } from '../../common/wire/credit';
import type { Billing } from '../../src/services/device/billing';
import type { KeyValueStore } from '../../src/services/device/storage';

export const LOCAL_STORE = 'local';
const RECEIPTS_KEY = 'unfinishedReceipts';

export type BillingMode = 'pay' | 'slow' | 'cancel' | 'refuse';

export const localOrderSchema = z.object({
  orderRef: z.string(),
  packId: z.string(),
  isSlow: z.boolean(),
});

export function buildLocalReceipt(
  order: z.infer<typeof localOrderSchema>,
): Receipt {
  return { store: LOCAL_STORE, payload: JSON.stringify(order) };
}

/** A store that takes no payment. Only the verifier in dev/outside/billing accepts its receipts. */
export function createLocalBilling(
  storage: KeyValueStore,
  getMode: () => BillingMode,
): Billing {
  async function listUnfinishedReceipts(): Promise<Receipt[]> {
    return JSON.parse((await storage.getItem(RECEIPTS_KEY)) ?? '[]');
  }

  const saveReceipts = (receipts: Receipt[]): Promise<void> =>
    storage.setItem(RECEIPTS_KEY, JSON.stringify(receipts));

  return {
    store: LOCAL_STORE,
    listPacks: async () =>
      [...PACK_CENTS_BY_ID].map(([id, cents]) => ({
        id,
        displayPrice: `$${((cents - 1) / 100).toFixed(2)}`,
      })),
    async buy(packId) {
      const mode = getMode();
      if (mode === 'cancel' || mode === 'refuse') {
        return { status: mode === 'cancel' ? 'cancelled' : 'refused' };
      }
      const receipt = buildLocalReceipt({
        orderRef: uuid.v4(),
        packId,
        isSlow: mode === 'slow',
      });
      await saveReceipts([...(await listUnfinishedReceipts()), receipt]);
      return { status: 'purchased', receipt };
    },
    listUnfinishedReceipts,
    async finishPurchase({ payload }) {
      const receipts = await listUnfinishedReceipts();
      await saveReceipts(
        receipts.filter(receipt => receipt.payload !== payload),
      );
    },
  };
}
