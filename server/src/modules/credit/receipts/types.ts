export interface VerifiedOrder {
  /** Unique within the store. */
  orderRef: string;
  packId: string;
  quantity: number;
}

/** Resolves to null for an invalid receipt. Throwing means that it should be tried again later. */
export type VerifyReceipt = (payload: string) => Promise<VerifiedOrder | null>;

declare module '../../../gateways' {
  interface Gateways {
    /** Verifiers for further stores, by `Receipt.store`. */
    receiptVerifiers?: Record<string, VerifyReceipt>;
  }
}
