import { HOUR_MS } from '../../../../common/clock';
import { creditEndpoints } from '../../../../common/wire/credit';
import type { ServerContext } from '../../context';
import type { RateLimit } from '../../services/rateLimits';
import { listHistory } from './history';
import { listRates } from './rates';
import type { SubmitReceipt } from './topUps';
import type { CreditModule } from './types';

const RECEIPT_LIMIT: RateLimit = {
  name: 'receipts',
  maxCount: 120,
  windowMs: HOUR_MS,
};

interface Dependencies extends Pick<CreditModule, 'getUsage'> {
  storeNames: string[];
  submitReceipt: SubmitReceipt;
}

export function registerCreditRoutes(
  { clock, database, http, rateLimits }: ServerContext,
  { getUsage, storeNames, submitReceipt }: Dependencies,
): void {
  http.route(creditEndpoints.getUsage, ({ accountId }) => getUsage(accountId));

  http.route(creditEndpoints.listRates, () => listRates(database));

  http.route(creditEndpoints.listHistory, ({ accountId }) =>
    listHistory(database, accountId, clock.now()),
  );

  http.route(creditEndpoints.listStores, () => storeNames);

  http.route(creditEndpoints.submitReceipt, async ({ accountId, body }) => {
    await rateLimits.consume(RECEIPT_LIMIT, accountId);
    return { status: await submitReceipt(accountId, body) };
  });
}
