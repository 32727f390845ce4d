import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../../../common/clock';
import { creditEndpoints } from '../../../common/wire/credit';
import { seedRates } from '../../../dev/outside/billing/rates';
import { creditCommands } from '../../../dev/phone/commands/credit';
import { buildLocalReceipt } from '../../../dev/standIns/localBilling';
import { createApiAccount } from '../../support/apiAccount';
import { exhaustAllowance, getLatestAccountId } from '../../support/credit';
import { runConcurrently } from '../../support/outcomes';
import { startTestPhone } from '../../support/testPhone';
import { startTestServer } from '../../support/testServer';
import { waitUntil } from '../../support/waitUntil';

const PACK_ID = 'app.selvary.credit.500';
const US_NUMBER = '+13035550142';

const verifyReceipt = jest.fn(async payload => ({
  ...JSON.parse(payload),
  quantity: 1,
}));
let server;
let phone;

const buildReceipt = (order = {}) =>
  buildLocalReceipt({
    orderRef: randomUUID(),
    packId: PACK_ID,
    isSlow: false,
    ...order,
  });

const submitReceipt = (account, body) =>
  account.request(creditEndpoints.submitReceipt, { body });

const getBalance = async account =>
  (await account.request(creditEndpoints.getUsage)).creditCents;

const waitForUsage = (field, expected) =>
  waitUntil(
    async () => (await phone.modules.credit.getUsage())[field] === expected,
  );

beforeAll(async () => {
  server = await startTestServer({
    gateways: { receiptVerifiers: { local: verifyReceipt } },
  });
  await seedRates(server.context.database);
});
afterEach(async () => {
  await phone?.close();
  phone = undefined;
});
afterAll(() => server.close());

describe('the server', () => {
  test('credits a receipt once when it is submitted concurrently', async () => {
    const account = await createApiAccount(server);
    const receipt = buildReceipt();

    await Promise.all(
      runConcurrently(5, () => submitReceipt(account, receipt)),
    );
    await waitUntil(() => getBalance(account));

    expect(await account.request(creditEndpoints.listHistory)).toMatchObject([
      { status: 'paid' },
    ]);
    expect(await getBalance(account)).toBe(500);
  });

  test('credits an order once when the store signs it again', async () => {
    const account = await createApiAccount(server);
    const orderRef = randomUUID();
    await submitReceipt(account, buildReceipt({ orderRef }));

    await submitReceipt(account, buildReceipt({ orderRef, signedDate: 2 }));

    expect(await getBalance(account)).toBe(500);
  });

  test('refuses an order that a deleted account redeemed', async () => {
    const orderRef = randomUUID();
    await submitReceipt(
      await createApiAccount(server),
      buildReceipt({ orderRef }),
    );
    await server.context.database
      .deleteFrom('accounts')
      .where('id', '=', await getLatestAccountId(server))
      .execute();

    await expect(
      submitReceipt(
        await createApiAccount(server),
        buildReceipt({ orderRef, signedDate: 2 }),
      ),
    ).rejects.toMatchObject({ code: 'RECEIPT_ALREADY_USED' });
  });

  test('fails a receipt for an unknown pack', async () => {
    const account = await createApiAccount(server);

    expect(
      await submitReceipt(account, buildReceipt({ packId: 'unknown' })),
    ).toEqual({ status: 'failed' });
    expect(await getBalance(account)).toBe(0);
  });

  test('verifies a failed receipt again when it is resubmitted', async () => {
    const account = await createApiAccount(server);
    const receipt = buildReceipt();
    verifyReceipt.mockResolvedValueOnce(null);
    await submitReceipt(account, receipt);

    expect(await submitReceipt(account, receipt)).toEqual({ status: 'paid' });
  });

  test('settles a pending receipt with no further request', async () => {
    const account = await createApiAccount(server);
    verifyReceipt.mockRejectedValueOnce(new Error('store unreachable'));

    expect(await submitReceipt(account, buildReceipt())).toEqual({
      status: 'pending',
    });
    await waitUntil(async () => (await getBalance(account)) === 500);
  });
});

describe('the phone', () => {
  test('redeems a purchase when the app was killed after paying', async () => {
    phone = await startTestPhone(server.url);
    await phone.close();
    const { billing } = phone.device;
    await billing.buy(PACK_ID);

    await phone.restart();
    await waitUntil(
      async () => (await billing.listUnfinishedReceipts()).length === 0,
    );

    expect(await phone.modules.credit.fetchUsage()).toMatchObject({
      creditCents: 500,
    });
  });

  test('reports a top-up in the scriptable usage command', async () => {
    phone = await startTestPhone(server.url);

    await phone.modules.credit.buyPack(PACK_ID);

    expect(await creditCommands.usage(phone.client, {})).toEqual({
      textsUsed: 0,
      minutesUsed: 0,
      creditCents: 500,
      storageUsedBytes: 0,
    });
  });

  test('leaves a rejected purchase unfinished in the store', async () => {
    phone = await startTestPhone(server.url);

    await expect(phone.modules.credit.buyPack('unknown')).rejects.toMatchObject(
      { code: 'RECEIPT_REJECTED' },
    );
    expect(await phone.device.billing.listUnfinishedReceipts()).toHaveLength(1);
  });

  test('takes no payment for a store that the server cannot verify', async () => {
    const billing = {
      store: 'play',
      buy: jest.fn(),
      listUnfinishedReceipts: async () => [],
    };
    phone = await startTestPhone(server.url, { billing });

    await expect(phone.modules.credit.buyPack(PACK_ID)).rejects.toMatchObject({
      code: 'TOP_UPS_UNAVAILABLE',
    });
    expect(billing.buy).not.toHaveBeenCalled();
  });

  test('offers no packs in a build without billing', async () => {
    phone = await startTestPhone(server.url, { billing: undefined });

    expect(await phone.modules.credit.listPacks()).toEqual({
      status: 'notInBuild',
    });
  });

  test('learns of a charge live and quotes from it offline', async () => {
    phone = await startTestPhone(server.url);
    await waitUntil(() => phone.modules.credit.getQuote('text', US_NUMBER));
    const accountId = await getLatestAccountId(server);
    await server.modules.credit.chargeText({
      accountId,
      chargeId: 'text',
      e164: US_NUMBER,
    });
    await waitForUsage('textsUsed', 1);

    phone.device.network.setOnline(false);
    await phone.restart();

    expect(
      await phone.modules.credit.getQuote('text', US_NUMBER),
    ).toMatchObject({ refusal: null, freeUnitCount: 99, unitCents: 1 });
  });

  test('resets the cached allowance when the month ends offline', async () => {
    phone = await startTestPhone(server.url);
    await exhaustAllowance(server, await getLatestAccountId(server));
    await waitForUsage('minutesUsed', 60);
    phone.device.network.setOnline(false);

    phone.device.clock.offsetMs += 32 * DAY_MS;

    expect(await phone.modules.credit.getUsage()).toMatchObject({
      textsUsed: 0,
      minutesUsed: 0,
    });
  });
});
