import { z } from 'zod';
import type { Endpoint } from './endpoint';
import { emptySchema, timestampSchema } from './primitives';
import type { SocketEvent } from './socket';

export const HISTORY_DAY_COUNT = 90;
const MAX_RECEIPT_LENGTH = 32 * 2 ** 10;

/** Prices in whole cents. Null where the service is not offered. */
export const rateSchema = z.object({
  country: z.string().length(2),
  textCents: z.int().positive().nullable(),
  minuteCents: z.int().positive().nullable(),
});

/** Hermes has no `Intl.DisplayNames`, so the server names the country in each of the app's languages. */
const namedRateSchema = rateSchema.extend({
  names: z.object({ en: z.string(), fr: z.string() }),
});

export const usageSchema = z.object({
  /** Of this month's allowance. Units paid from credit are not counted. */
  textsUsed: z.int(),
  minutesUsed: z.int(),
  creditCents: z.int(),
  /** ISO 4217. */
  currency: z.string().length(3),
  resetsAt: timestampSchema,
});

export const receiptSchema = z.object({
  store: z.string().min(1).max(32),
  /** Opaque to the app; see the store's verifier for its format. */
  payload: z.string().min(1).max(MAX_RECEIPT_LENGTH),
});

const topUpStatusSchema = z.enum(['pending', 'paid', 'failed']);

const historyItemSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.enum(['text', 'call']),
    createdAt: timestampSchema,
    /** Texts or minutes. */
    unitCount: z.int(),
    costCents: z.int(),
  }),
  z.object({
    kind: z.literal('topUp'),
    createdAt: timestampSchema,
    status: topUpStatusSchema,
    /** Null until the receipt is verified. */
    amountCents: z.int().nullable(),
  }),
]);

export type Rate = z.infer<typeof rateSchema>;
export type NamedRate = z.infer<typeof namedRateSchema>;
export type Usage = z.infer<typeof usageSchema>;
export type Receipt = z.infer<typeof receiptSchema>;
export type TopUpStatus = z.infer<typeof topUpStatusSchema>;
export type HistoryItem = z.infer<typeof historyItemSchema>;

export const creditEndpoints = {
  getUsage: { method: 'GET', path: '/v1/credit/usage', response: usageSchema },
  listRates: {
    method: 'GET',
    path: '/v1/credit/rates',
    response: z.array(namedRateSchema),
  },
  /** The last HISTORY_DAY_COUNT days, newest first. Refunded charges are omitted. */
  listHistory: {
    method: 'GET',
    path: '/v1/credit/history',
    response: z.array(historyItemSchema),
  },
  /** The values of `Receipt.store` that this server can verify. */
  listStores: {
    method: 'GET',
    path: '/v1/credit/stores',
    response: z.array(z.string()),
  },
  /** Idempotent: an order is credited once, however often it is submitted. */
  submitReceipt: {
    method: 'POST',
    path: '/v1/credit/top-ups',
    body: receiptSchema,
    response: z.object({ status: topUpStatusSchema }),
  },
} as const satisfies Record<string, Endpoint>;

/** The account's usage or history has changed. */
export const creditChangedEvent = {
  name: 'credit.changed',
  payload: emptySchema,
} as const satisfies SocketEvent;
