import { setTimeout as delay } from 'node:timers/promises';
import { z } from 'zod';
import { PACK_CENTS_BY_ID } from '../../../../common/charging';
import { SECOND_MS } from '../../../../common/clock';
import { AppError } from '../../../../common/errors';
import type { Receipt, TopUpStatus } from '../../../../common/wire/credit';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../services/database';
import { appendTopUp, lockLedger } from './ledger';
import type { NotifyChange } from './notifier';
import type { VerifiedOrder, VerifyReceipt } from './receipts/types';
import {
  closeTopUp,
  deletePendingTopUp,
  findPaidOrder,
  findTopUp,
  openTopUp,
} from './topUpRepository';
import type { TopUp } from './topUpRepository';

/** After this, the request is answered `pending` and a job takes over. */
const VERIFICATION_TIMEOUT_MS = 2 * SECOND_MS;

type Outcome = TopUpStatus | 'usedByOtherAccount';

export type SubmitReceipt = (
  accountId: string,
  receipt: Receipt,
) => Promise<TopUpStatus>;

interface Dependencies {
  notifyChange: NotifyChange;
  verifiers: Map<string, VerifyReceipt>;
}

export function createReceiptSubmitter(
  { clock, crypto, database, jobs, logger }: ServerContext,
  { notifyChange, verifiers }: Dependencies,
): SubmitReceipt {
  async function creditOrder(
    transaction: Transaction,
    { id, accountId, store }: TopUp & { accountId: string },
    order: VerifiedOrder | null,
  ): Promise<Outcome> {
    await lockLedger(transaction, accountId);
    await notifyChange(accountId, transaction);
    const packCents = order && PACK_CENTS_BY_ID.get(order.packId);
    if (!order || !packCents) {
      await closeTopUp(transaction, id, { status: 'failed' });
      return 'failed';
    }

    // A store may sign one order many times, so the order is the key, not the receipt.
    const orderHash = crypto.computeKeyedHash(`order:${store}`, order.orderRef);
    const paidOrder = await findPaidOrder(transaction, orderHash);
    if (paidOrder) {
      await deletePendingTopUp(transaction, id);
      return paidOrder.accountId === accountId ? 'paid' : 'usedByOtherAccount';
    }

    const amountCents = packCents * order.quantity;
    if (
      !(await closeTopUp(transaction, id, {
        status: 'paid',
        orderHash,
        amountCents,
      }))
    ) {
      return 'failed';
    }
    await appendTopUp(
      transaction,
      { accountId, referenceHash: orderHash, amountCents },
      clock.now(),
    );
    return 'paid';
  }

  async function settleTopUp(topUp: TopUp): Promise<Outcome> {
    const { accountId, encryptedReceipt, store } = topUp;
    if (!accountId || !encryptedReceipt) {
      await deletePendingTopUp(database, topUp.id);
      return topUp.status;
    }
    const payload = crypto.decrypt(encryptedReceipt).toString();
    const order = (await verifiers.get(store)?.(payload)) ?? null;
    return database
      .transaction()
      .execute(transaction =>
        creditOrder(transaction, { ...topUp, accountId }, order),
      );
  }

  const settlementTask = jobs.defineTask({
    name: 'settleTopUp',
    payload: z.object({ topUpId: z.string() }),
    async run({ topUpId }) {
      const topUp = await findTopUp(database, topUpId);
      return topUp && settleTopUp(topUp);
    },
  });

  function storeReceipt(
    accountId: string,
    { store, payload }: Receipt,
  ): Promise<TopUp> {
    return database.transaction().execute(async transaction => {
      const topUp = await openTopUp(transaction, {
        accountId,
        store,
        receiptHash: crypto.computeKeyedHash(`receipt:${store}`, payload),
        encryptedReceipt: crypto.encrypt(Buffer.from(payload)),
        createdAt: new Date(clock.now()),
      });
      if (topUp.accountId !== accountId) {
        throw new AppError('RECEIPT_ALREADY_USED');
      }
      if (topUp.status === 'pending') {
        await settlementTask.enqueue(
          { topUpId: topUp.id },
          {
            transaction,
            delayMs: VERIFICATION_TIMEOUT_MS,
            jobKey: `settleTopUp:${topUp.id}`,
          },
        );
      }
      return topUp;
    });
  }

  return async (accountId, receipt) => {
    if (!verifiers.has(receipt.store)) {
      throw new AppError(
        'TOP_UPS_UNAVAILABLE',
        'receipt.store has no verifier',
      );
    }
    const topUp = await storeReceipt(accountId, receipt);
    const outcome = await Promise.race([
      settleTopUp(topUp).catch((error: unknown) => {
        logger.warn({ err: error }, 'top-up settlement deferred to its job');
        return 'pending' as const;
      }),
      delay(VERIFICATION_TIMEOUT_MS, 'pending' as const, { ref: false }),
    ]);
    if (outcome === 'usedByOtherAccount') {
      throw new AppError('RECEIPT_ALREADY_USED');
    }
    return outcome;
  };
}
