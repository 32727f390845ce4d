import { creditEndpoints } from '../../../../common/wire/credit';
import { buildLocalReceipt } from '../../../../dev/standIns/localBilling';
import { addCredit, exhaustAllowance } from '../../../support/credit';
import type { AuthorisationCase } from '../types';

export const cases: AuthorisationCase[] = [
  {
    endpoint: creditEndpoints.getUsage,
    setUp: ({ server, owner }) => addCredit(server, owner.accountId, 500),
    async attempt({ other }) {
      const usage = await other.request(creditEndpoints.getUsage);
      expect(usage.creditCents).toBe(0);
      return usage;
    },
    expectedResult: 'success',
  },
  {
    endpoint: creditEndpoints.listHistory,
    setUp: ({ server, owner }) => exhaustAllowance(server, owner.accountId),
    async attempt({ other }) {
      const history = await other.request(creditEndpoints.listHistory);
      expect(history).toEqual([]);
      return history;
    },
    expectedResult: 'success',
  },
  {
    endpoint: creditEndpoints.listRates,
    attempt: ({ other }) => other.request(creditEndpoints.listRates),
    expectedResult: 'success',
  },
  {
    endpoint: creditEndpoints.listStores,
    attempt: ({ other }) => other.request(creditEndpoints.listStores),
    expectedResult: 'success',
  },
  {
    endpoint: creditEndpoints.submitReceipt,
    // The test server, like the production entry point, has no verifier for local receipts.
    attempt: ({ other }) =>
      other.request(creditEndpoints.submitReceipt, {
        body: buildLocalReceipt({
          orderRef: 'order',
          packId: 'app.selvary.credit.500',
          isSlow: false,
        }),
      }),
    expectedResult: 'TOP_UPS_UNAVAILABLE',
  },
];
