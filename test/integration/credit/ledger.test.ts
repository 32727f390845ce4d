import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { DAY_MS, MINUTE_MS } from '../../../common/clock';
import { creditEndpoints } from '../../../common/wire/credit';
import { buildLocalReceipt } from '../../../dev/standIns/localBilling';
import { createApiAccount } from '../../support/apiAccount';
import {
  addCredit,
  exhaustAllowance,
  getLatestAccountId,
} from '../../support/credit';
import { dumpRows } from '../../support/databaseRows';
import { countOutcomes, runConcurrently } from '../../support/outcomes';
import { startTestBackend } from '../../support/testBackend';

const GB_NUMBER = '+441174960123';
const TEXT_CENTS = 5;
const MINUTE_CENTS = 4;

let backend;
let credit;
let database;

async function createAccount({ creditCents = 0, ...remainingUnits } = {}) {
  const account = await createApiAccount({
    url: backend.serverUrl,
    clock: backend.clock,
  });
  const accountId = await getLatestAccountId(backend.server);
  await exhaustAllowance(backend.server, accountId, remainingUnits);
  await addCredit(backend.server, accountId, creditCents);
  const call = { accountId, callId: 'call', minuteCents: MINUTE_CENTS };
  return {
    ...account,
    accountId,
    getUsage: () => credit.getUsage(accountId),
    chargeText: (chargeId, e164 = GB_NUMBER) =>
      credit.chargeText({ accountId, chargeId, e164 }),
    refundText: chargeId => credit.refundText({ accountId, chargeId }),
    topUp: orderId =>
      account.request(creditEndpoints.submitReceipt, {
        body: buildLocalReceipt({
          orderRef: accountId + orderId,
          packId: 'app.selvary.credit.500',
          isSlow: false,
        }),
      }),
    authoriseCall: () => credit.authoriseCall({ accountId, e164: GB_NUMBER }),
    extendCall: minuteCount => credit.extendCall({ ...call, minuteCount }),
    settleCall: durationMs => credit.settleCall({ ...call, durationMs }),
  };
}

const sumColumn = (rows, column) =>
  rows.reduce((sum, row) => sum + row[column], 0);

beforeAll(async () => {
  backend = await startTestBackend({ serviceNames: ['billing'] });
  credit = backend.server.modules.credit;
  database = backend.server.context.database;
});
afterAll(() => backend.close());

test('the balance equals the ledger under concurrent sends, refunds and top-ups', async () => {
  const operation = fc.record({
    name: fc.constantFrom(
      'chargeText',
      'chargeText',
      'chargeText',
      'refundText',
      'refundText',
      'topUp',
    ),
    id: fc.constantFrom(...'abcdef'),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.record({ text: fc.nat(2), creditCents: fc.nat(12) }),
      fc.array(operation, { minLength: 8, maxLength: 20 }),
      async (funds, operations) => {
        const account = await createAccount(funds);
        const orderIds = new Set(
          operations.filter(({ name }) => name === 'topUp').map(({ id }) => id),
        );

        const outcomes = await countOutcomes(
          operations.map(({ name, id }) => account[name](id)),
        );

        const entries = await database
          .selectFrom('ledgerEntries')
          .selectAll()
          .where('accountId', '=', account.accountId)
          .execute();
        const texts = entries.filter(entry => entry.kind === 'text');
        const usage = await account.getUsage();
        const paidTextCount = sumColumn(texts, 'unitCount') - usage.textsUsed;
        expect(outcomes.INTERNAL_ERROR).toBeUndefined();
        expect(usage.creditCents).toBe(sumColumn(entries, 'amountCents'));
        expect(usage.creditCents).toBe(
          funds.creditCents + 500 * orderIds.size - TEXT_CENTS * paidTextCount,
        );
        expect(usage.textsUsed).toBe(sumColumn(texts, 'freeUnitCount'));
        expect(usage.textsUsed).toBeLessThanOrEqual(100);
      },
    ),
    { seed: 1, numRuns: 15 },
  );
});

test('a call costs its started minutes beyond the allowance, however far it was extended', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.record({
        freeMinutes: fc.nat(3),
        extendedMinutes: fc.nat(5),
        wholeMinutes: fc.nat(4),
        offsetMs: fc.constantFrom(0, 1, 1000, MINUTE_MS - 1),
      }),
      async ({ freeMinutes, extendedMinutes, wholeMinutes, offsetMs }) => {
        const account = await createAccount({
          call: freeMinutes,
          creditCents: 100,
        });
        const startedMinutes = wholeMinutes + Math.sign(offsetMs);

        await account.extendCall(extendedMinutes);
        await Promise.all(
          runConcurrently(2, () =>
            account.settleCall(wholeMinutes * MINUTE_MS + offsetMs),
          ),
        );

        expect(await account.getUsage()).toMatchObject({
          minutesUsed: Math.min(60, 60 - freeMinutes + startedMinutes),
          creditCents:
            100 - Math.max(0, startedMinutes - freeMinutes) * MINUTE_CENTS,
        });
      },
    ),
    { seed: 1, numRuns: 40 },
  );
});

test('parallel sends cannot overspend', async () => {
  const account = await createAccount({
    text: 2,
    creditCents: 3 * TEXT_CENTS + 1,
  });

  const outcomes = await countOutcomes(
    runConcurrently(12, () => account.chargeText(randomUUID())),
  );

  expect(outcomes).toEqual({ success: 5, NO_CREDIT_FOR_TEXT: 7 });
  expect(await account.getUsage()).toMatchObject({
    textsUsed: 100,
    creditCents: 1,
  });
});

test('a retry is not charged again, even at zero credit', async () => {
  const account = await createAccount({ creditCents: TEXT_CENTS });

  expect(
    await countOutcomes(runConcurrently(4, () => account.chargeText('a'))),
  ).toEqual({ success: 4 });
});

test('a repeated refund is given once', async () => {
  const account = await createAccount({ creditCents: 20 });
  await account.chargeText('a');

  await Promise.all(runConcurrently(3, () => account.refundText('a')));

  expect(await account.getUsage()).toMatchObject({ creditCents: 20 });
});

test('a refunded text is charged when it is sent again', async () => {
  const account = await createAccount({ creditCents: 20 });
  await account.chargeText('a');
  await account.refundText('a');

  await account.chargeText('a');

  expect(await account.getUsage()).toMatchObject({
    creditCents: 20 - TEXT_CENTS,
  });
});

test('a refund after the month ends adds nothing to the new allowance', async () => {
  const account = await createAccount({ text: 1 });
  await account.chargeText('a');
  backend.clock.advance(32 * DAY_MS);

  await account.refundText('a');

  expect(await account.getUsage()).toMatchObject({
    textsUsed: 0,
    creditCents: 0,
  });
});

test.each([
  ['+19005550123', 'PREMIUM_RATE_NUMBER'],
  ['+449098790123', 'PREMIUM_RATE_NUMBER'],
  ['+18765550123', 'NO_RATE_FOR_COUNTRY'],
  ['+80000000000', 'NO_RATE_FOR_COUNTRY'],
])('%s is refused with %s despite a free text', async (e164, code) => {
  const account = await createAccount({ text: 1 });

  await expect(account.chargeText('a', e164)).rejects.toMatchObject({ code });
});

test('a range missing from the metadata is priced by its calling code', async () => {
  const account = await createAccount({ creditCents: 20 });

  expect(await account.chargeText('a', '+447700900123')).toMatchObject({
    costCents: TEXT_CENTS,
  });
});

test('a call is refused when credit is below one minute', async () => {
  const account = await createAccount({ creditCents: MINUTE_CENTS - 1 });

  await expect(account.authoriseCall()).rejects.toMatchObject({
    code: 'NO_CREDIT_FOR_CALL',
  });
});

test('a call cannot be extended past its last paid minute', async () => {
  const account = await createAccount({ call: 1, creditCents: MINUTE_CENTS });

  expect(await account.extendCall(2)).toMatchObject({ remainingMinutes: 0 });
  await expect(account.extendCall(3)).rejects.toMatchObject({
    code: 'NO_CREDIT_FOR_CALL',
  });
});

test('a call that is never settled costs only its started minutes', async () => {
  const account = await createAccount({ creditCents: 100 });

  await account.authoriseCall();
  await account.extendCall(1);

  expect(await account.getUsage()).toMatchObject({
    creditCents: 100 - MINUTE_CENTS,
  });
});

test('the ledger rejects updates and deletes', async () => {
  await createAccount();

  await expect(
    database.updateTable('ledgerEntries').set({ amountCents: 0 }).execute(),
  ).rejects.toThrow('append-only');
  await expect(database.deleteFrom('ledgerEntries').execute()).rejects.toThrow(
    'append-only',
  );
});

test('a charge stores no outside number, even one in its id', async () => {
  const account = await createAccount({ text: 1 });

  await account.chargeText(`message:${GB_NUMBER}`);

  const rows = JSON.stringify(await dumpRows(database));
  expect(rows).toContain(account.accountId);
  expect(rows).not.toContain(GB_NUMBER.slice(3));
  expect(rows).not.toContain(Buffer.from(GB_NUMBER).toString('hex'));
});

describe('at the daily ceiling on free traffic', () => {
  beforeAll(async () => {
    await (await createAccount({ text: 1 })).chargeText('a');
    const ceilingCents = backend.server.context.config.FREE_TRAFFIC_DAILY_CENTS;
    await database
      .updateTable('freeTrafficDays')
      .set({ valueCents: ceilingCents - TEXT_CENTS })
      .execute();
    await (await createAccount({ text: 1 })).chargeText('a');
  });

  test.each(['chargeText', 'authoriseCall'])('%s is refused', async method => {
    const account = await createAccount({ text: 1, call: 1 });

    await expect(account[method]('a')).rejects.toMatchObject({
      code: 'FREE_TRAFFIC_PAUSED',
    });
  });

  test('an account with credit keeps its allowance', async () => {
    const account = await createAccount({ text: 1, creditCents: 20 });

    expect(await account.chargeText('a')).toEqual({
      freeUnitCount: 1,
      costCents: 0,
    });
  });

  test('free texts resume the next day', async () => {
    const account = await createAccount({ text: 1 });
    backend.clock.advance(DAY_MS);

    expect(await account.chargeText('a')).toEqual({
      freeUnitCount: 1,
      costCents: 0,
    });
  });
});
