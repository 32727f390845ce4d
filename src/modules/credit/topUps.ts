import { PACK_CENTS_BY_ID } from '../../../common/charging';
import { MINUTE_MS } from '../../../common/clock';
import {
  AppError,
  getErrorCode,
  isRetryableError,
} from '../../../common/errors';
import type { Unsubscribe } from '../../../common/subscription';
import {
  creditChangedEvent,
  creditEndpoints,
} from '../../../common/wire/credit';
import type { Receipt, TopUpStatus } from '../../../common/wire/credit';
import type { ClientContext } from '../../app/clientContext';
import type { Billing } from '../../services/device/billing';
import { CREDIT_TOPIC } from './types';
import type { PackCatalogue, PurchaseOutcome, TopUps } from './types';

type ReceiptStatus = TopUpStatus | 'alreadyUsed';

export const UNAVAILABLE_TOP_UPS: TopUps = {
  listPacks: () => Promise.resolve({ status: 'notInBuild' }),
  buyPack: () => Promise.reject(new AppError('TOP_UPS_UNAVAILABLE')),
  hasPendingTopUp: () => false,
};

export function createTopUps(
  { api, changes, device, socket, tasks }: ClientContext,
  billing: Billing,
): TopUps {
  let isPending = false;
  let cancelRetry: Unsubscribe | undefined;

  function setPending(newValue: boolean): void {
    cancelRetry?.();
    cancelRetry = newValue
      ? tasks.runAfter(MINUTE_MS, redeemUnfinishedReceipts)
      : undefined;
    if (isPending !== newValue) {
      isPending = newValue;
      changes.publish(CREDIT_TOPIC);
    }
  }

  async function submitReceipt(receipt: Receipt): Promise<ReceiptStatus> {
    try {
      const { status } = await api.request(creditEndpoints.submitReceipt, {
        body: receipt,
      });
      return status;
    } catch (error) {
      const code = getErrorCode(error);
      if (code === 'RECEIPT_ALREADY_USED') {
        return 'alreadyUsed';
      }
      return isRetryableError(code) ? 'pending' : 'failed';
    }
  }

  /** A purchase is finished only once credited, so that the store keeps it until then. */
  async function redeemReceipt(receipt: Receipt): Promise<ReceiptStatus> {
    const status = await submitReceipt(receipt);
    if (status === 'paid' || status === 'alreadyUsed') {
      await billing.finishPurchase(receipt);
    }
    return status;
  }

  async function redeemUnfinishedReceipts(): Promise<void> {
    const receipts = await billing.listUnfinishedReceipts();
    const statuses = await Promise.all(receipts.map(redeemReceipt));
    setPending(statuses.includes('pending'));
  }

  async function isStoreAccepted(): Promise<boolean> {
    const storeNames = await api.request(creditEndpoints.listStores, {});
    return storeNames.includes(billing.store);
  }

  async function listPacks(): Promise<PackCatalogue> {
    if (!(await isStoreAccepted())) {
      return { status: 'notOnServer' };
    }
    const storePacks = await billing.listPacks();
    const packs = [...PACK_CENTS_BY_ID].flatMap(([id, creditCents]) =>
      storePacks
        .filter(pack => pack.id === id)
        .map(pack => ({ ...pack, creditCents })),
    );
    return packs.length > 0
      ? { status: 'available', packs }
      : { status: 'notInStore' };
  }

  async function buyPack(packId: string): Promise<PurchaseOutcome> {
    // Nobody should pay while the server is unreachable or cannot verify the receipt.
    if (!(await isStoreAccepted())) {
      throw new AppError('TOP_UPS_UNAVAILABLE');
    }
    const purchase = await billing.buy(packId);
    if (purchase.status === 'refused') {
      throw new AppError('PURCHASE_REFUSED');
    }
    if (purchase.status !== 'purchased') {
      return purchase.status;
    }
    const status = await redeemReceipt(purchase.receipt);
    if (status === 'failed') {
      throw new AppError('RECEIPT_REJECTED');
    }
    if (status === 'alreadyUsed') {
      throw new AppError('RECEIPT_ALREADY_USED');
    }
    if (status === 'pending') {
      setPending(true);
    }
    return status;
  }

  socket.onConnected(redeemUnfinishedReceipts);
  socket.subscribe(
    creditChangedEvent,
    () => isPending && tasks.run(redeemUnfinishedReceipts),
  );
  tasks.onStop(
    device.appState.onChange(
      isForeground => isForeground && tasks.run(redeemUnfinishedReceipts),
    ),
  );

  return { listPacks, buyPack, hasPendingTopUp: () => isPending };
}
