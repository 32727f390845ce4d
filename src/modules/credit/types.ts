import type { ChargeKind } from '../../../common/charging';
import type { ErrorCode } from '../../../common/errors';
import type {
  HistoryItem,
  NamedRate,
  Usage,
} from '../../../common/wire/credit';
import type { StorePack } from '../../services/device/billing';

export type { ChargeKind, HistoryItem, NamedRate, Usage };

export const CREDIT_TOPIC = 'credit';

/** The cost of one text or minute to a number, by the cached usage and rates. */
export type Quote =
  | { refusal: ErrorCode }
  | {
      refusal: null;
      /** The price once the allowance is used. */
      unitCents: number;
      currency: string;
      /** Texts or minutes left in the allowance. */
      freeUnitCount: number;
      /** Texts or minutes that allowance and credit cover; at least 1. */
      affordableUnitCount: number;
    };

export interface Pack extends StorePack {
  creditCents: number;
}

export type PackCatalogue =
  | { status: 'available'; packs: Pack[] }
  | { status: 'notInBuild' | 'notOnServer' | 'notInStore' };

export type PurchaseOutcome = 'paid' | 'pending' | 'deferred' | 'cancelled';

export interface TopUps {
  listPacks(): Promise<PackCatalogue>;
  /** Rejects with PURCHASE_REFUSED or RECEIPT_REJECTED. A `pending` purchase settles by itself. */
  buyPack(packId: string): Promise<PurchaseOutcome>;
  /** Whether a paid purchase has yet to be credited. */
  hasPendingTopUp(): boolean;
}

export interface CreditModule extends TopUps {
  /** From the cache, so it works offline; from the server only while the cache is empty. */
  getUsage(): Promise<Usage>;
  /** From the server. */
  fetchUsage(): Promise<Usage>;
  /** Cached like `getUsage`. */
  listRates(): Promise<NamedRate[]>;
  /** Never uses the network. Null while the cache is empty; the server then decides. */
  getQuote(kind: ChargeKind, e164: string): Promise<Quote | null>;
  fetchHistory(): Promise<HistoryItem[]>;
}
