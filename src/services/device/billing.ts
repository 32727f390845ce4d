import type { Receipt } from '../../../common/wire/credit';

export interface StorePack {
  /** A key of PACK_CENTS_BY_ID. */
  id: string;
  /** As the store formats it, in the buyer's currency. */
  displayPrice: string;
}

export type PurchaseResult =
  | { status: 'purchased'; receipt: Receipt }
  /** `deferred` awaits approval or payment; its receipt appears among the unfinished ones. */
  | { status: 'cancelled' | 'refused' | 'deferred' };

/** An app store's billing, for consumable products. */
export interface Billing {
  /** The `store` of this implementation's receipts. */
  readonly store: string;
  listPacks(): Promise<StorePack[]>;
  buy(packId: string): Promise<PurchaseResult>;
  /** The store keeps a paid purchase, across app restarts, until it is finished. */
  listUnfinishedReceipts(): Promise<Receipt[]>;
  /** Idempotent. */
  finishPurchase(receipt: Receipt): Promise<void>;
}

export interface BillingDevice {
  /** Absent from builds that sell no top-ups. */
  billing?: Billing;
}
