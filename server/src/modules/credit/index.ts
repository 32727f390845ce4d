import { getAllowancePeriod } from '../../../../common/charging';
import type { Usage } from '../../../../common/wire/credit';
import type { ServerContext } from '../../context';
import { createCharging } from './charging';
import { createFreeTraffic } from './freeTraffic';
import { getFunds } from './ledger';
import { createNotifier } from './notifier';
import { createReceiptVerifiers } from './receipts';
import { registerCreditRoutes } from './routes';
import { createReceiptSubmitter } from './topUps';
import type { CreditModule } from './types';

export type { CreditModule } from './types';

export function createCreditModule(context: ServerContext): CreditModule {
  const { config, clock, database } = context;
  const notifyChange = createNotifier(context);
  const freeTraffic = createFreeTraffic(context);
  const verifiers = createReceiptVerifiers(context);

  async function getUsage(accountId: string): Promise<Usage> {
    const now = clock.now();
    return {
      ...(await getFunds(database, accountId, now)),
      currency: config.CREDIT_CURRENCY,
      resetsAt: getAllowancePeriod(now).resetsAt,
    };
  }

  registerCreditRoutes(context, {
    getUsage,
    storeNames: [...verifiers.keys()],
    submitReceipt: createReceiptSubmitter(context, { notifyChange, verifiers }),
  });

  return {
    ...createCharging(context, { freeTraffic, notifyChange }),
    getUsage,
  };
}
