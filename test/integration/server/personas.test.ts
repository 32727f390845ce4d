import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '../../../common/clock';
import type { Country } from '../../../common/dialling';
import { MAX_PERSONAS, NUMBER_QUARANTINE_MS } from '../../../common/limits';
import { addressEndpoints } from '../../../common/wire/addresses';
import {
  MAX_NUMBER_OFFERS,
  numberEndpoints,
} from '../../../common/wire/numbers';
import { personaEndpoints } from '../../../common/wire/personas';
import { stockFictionalNumbers } from '../../../dev/outside/numberStock';
import { buildNewLine, createApiAccount } from '../../support/apiAccount';
import type { ApiAccount } from '../../support/apiAccount';
import { dumpRows } from '../../support/databaseRows';
import { countOutcomes, runConcurrently } from '../../support/outcomes';
import { startTestServer, TEST_MAIL_DOMAIN } from '../../support/testServer';
import type { TestServer } from '../../support/testServer';

let server: TestServer;
let account: ApiAccount;
let personaId: string;

beforeAll(async () => {
  server = await startTestServer();
});

beforeEach(async () => {
  account = await createApiAccount(server);
  personaId = await account.createPersona();
});

afterAll(() => server.close());

const deletePersona = () =>
  account.request(personaEndpoints.delete, { params: { personaId } });

const searchNumbers = (country: Country, prefix = '') =>
  account.request(numberEndpoints.search, { body: { country, prefix } });

const isNumberOffered = async (e164: string) =>
  (await searchNumbers('US', e164.slice('+1'.length))).length === 1;

async function createOtherAccount() {
  const other = await createApiAccount(server);
  return { ...other, personaId: await other.createPersona() };
}

describe('personas', () => {
  test('the limit holds under concurrent creation', async () => {
    const outcomes = await countOutcomes(
      runConcurrently(MAX_PERSONAS + 5, () => account.createPersona()),
    );

    expect(outcomes).toEqual({ success: 8, PERSONA_LIMIT_REACHED: 6 });
  });

  test('a repeated creation makes one persona', async () => {
    const body = {
      id: randomUUID(),
      encryptedDetails: 'AAAA',
      expiresAt: null,
    };

    await Promise.all(
      runConcurrently(2, () =>
        account.request(personaEndpoints.create, { body }),
      ),
    );

    expect(await account.listPersonas()).toMatchObject([
      { id: personaId },
      body,
    ]);
  });

  test('an update replaces the details and the end date', async () => {
    const body = {
      encryptedDetails: 'BBBB',
      expiresAt: server.clock.now() + DAY_MS,
    };

    await account.request(personaEndpoints.update, {
      params: { personaId },
      body,
    });

    expect(await account.listPersonas()).toMatchObject([body]);
  });

  test('an end date in the past is rejected', async () => {
    await expect(
      account.createPersona(server.clock.now() - 1),
    ).rejects.toMatchObject({ code: 'INVALID_REQUEST' });
  });

  test('a persona and its lines stop at the end date without any job', async () => {
    const { e164 } = await account.assignNumber(
      await account.createPersona(server.clock.now() + HOUR_MS),
    );

    server.clock.advance(HOUR_MS);

    expect(await account.listPersonas()).toMatchObject([{ id: personaId }]);
    expect(await server.modules.lines.findByNumber(e164)).toBeNull();
  });

  test('the scheduled job deletes only expired personas', async () => {
    const expiredId = await account.createPersona(server.clock.now() + HOUR_MS);
    const laterId = await account.createPersona(server.clock.now() + DAY_MS);
    server.clock.advance(HOUR_MS);

    await server.context.jobs.runNow('deleteExpiredPersonas');

    const dump = (await dumpRows(server.context.database)).join();
    expect([expiredId, laterId].filter(id => dump.includes(id))).toEqual([
      laterId,
    ]);
  });

  test('deletion leaves no row that names the persona, its lines or its address', async () => {
    const number = await account.assignNumber(personaId);
    const address = await account.assignAddress(personaId);

    await deletePersona();

    const dump = (await dumpRows(server.context.database)).join();
    const values = [
      personaId,
      number.line.id,
      address.line.id,
      address.localPart,
    ];
    expect(values.filter(value => dump.includes(value))).toEqual([]);
  });

  test('a failing deletion hook rolls the whole deletion back', async () => {
    const { e164 } = await account.assignNumber(personaId);
    server.modules.personas.onPersonaDeleting(
      jest.fn().mockRejectedValueOnce(new Error('hook failed')),
    );

    await expect(deletePersona()).rejects.toMatchObject({
      code: 'INTERNAL_ERROR',
    });

    expect(await account.listPersonas()).toMatchObject([{ number: { e164 } }]);
  });
});

describe('numbers', () => {
  test.each([
    ['US', '212', '+1212'],
    ['US', '1212', '+1212'],
    ['CA', '416', '+1416'],
    ['GB', '020', '+4420'],
    ['FR', '01', '+331'],
  ] as const)(
    'a %s search for %s offers %s numbers',
    async (country, prefix, e164Prefix) => {
      const offers = await searchNumbers(country, prefix);

      const matches = offers
        .map(offer => offer.e164)
        .filter(e164 => e164.startsWith(e164Prefix));
      expect(new Set(matches).size).toBe(MAX_NUMBER_OFFERS);
    },
  );

  test('repeated searches offer different numbers', async () => {
    const offers = await Promise.all(
      runConcurrently(5, () => searchNumbers('US')),
    );

    expect(
      new Set(offers.flat().map(offer => offer.e164)).size,
    ).toBeGreaterThan(MAX_NUMBER_OFFERS);
  });

  test('one of several concurrent reservations succeeds', async () => {
    const e164 = await account.findAvailableNumber();
    const others = await Promise.all(runConcurrently(5, createOtherAccount));

    const outcomes = await countOutcomes(
      others.map(other => other.assignNumber(other.personaId, { e164 })),
    );

    expect(outcomes).toEqual({ success: 1, NUMBER_TAKEN: 4 });
  });

  test('a retried assignment keeps the number', async () => {
    const number = await account.assignNumber(personaId);

    await account.assignNumber(personaId, number);

    expect(await account.listPersonas()).toMatchObject([
      { number: { e164: number.e164 } },
    ]);
  });

  test('a change rejected for a low-order inbox key keeps the previous number', async () => {
    const { e164 } = await account.assignNumber(personaId);
    const line = {
      ...buildNewLine(),
      inboxPublicKey: Buffer.alloc(32).toString('base64'),
    };

    await expect(
      account.assignNumber(personaId, { line }),
    ).rejects.toMatchObject({ code: 'INVALID_REQUEST' });

    expect(await account.listPersonas()).toMatchObject([{ number: { e164 } }]);
  });

  test.each([
    ['a change', () => account.assignNumber(personaId)],
    ['a deletion', deletePersona],
  ])(
    'a number released by %s is quarantined for 90 days',
    async (_, releaseNumber) => {
      const { e164 } = await account.assignNumber(personaId);
      await releaseNumber();

      server.clock.advance(NUMBER_QUARANTINE_MS - HOUR_MS);
      expect(await isNumberOffered(e164)).toBe(false);
      await expect(
        account.assignNumber(await account.createPersona(), { e164 }),
      ).rejects.toMatchObject({ code: 'NUMBER_TAKEN' });

      server.clock.advance(HOUR_MS);
      expect(await isNumberOffered(e164)).toBe(true);
    },
  );

  test('restocking does not release an assigned number', async () => {
    const { e164 } = await account.assignNumber(personaId);

    await stockFictionalNumbers(server.context.database);

    expect(await isNumberOffered(e164)).toBe(false);
  });
});

describe('addresses', () => {
  const findLine = (localPart: string) =>
    server.modules.lines.findByAddress(`${localPart}@${TEST_MAIL_DOMAIN}`);

  const setExpiry = (expiresAt: number | null) =>
    account.request(addressEndpoints.setExpiry, {
      params: { personaId },
      body: { expiresAt },
    });

  async function listStatuses() {
    const [persona] = await account.listPersonas();
    return persona?.addresses.map(address => address.status);
  }

  test('case and surrounding spaces are ignored', async () => {
    await account.assignAddress(personaId, { localPart: ' Bike.Sale ' });

    expect(await findLine('BIKE.sale')).toMatchObject({ personaId });
  });

  test('one of several concurrent reservations succeeds', async () => {
    const others = await Promise.all(runConcurrently(5, createOtherAccount));

    const outcomes = await countOutcomes(
      others.map(other =>
        other.assignAddress(other.personaId, { localPart: 'contested' }),
      ),
    );

    expect(outcomes).toEqual({ success: 1, ADDRESS_TAKEN: 4 });
  });

  test('a change stops the previous address, and its retry adds nothing', async () => {
    await account.assignAddress(personaId);

    await account.assignAddress(
      personaId,
      await account.assignAddress(personaId),
    );

    expect(await listStatuses()).toEqual(['deleted', 'active']);
  });

  test('a deleted address is no longer live', async () => {
    const { localPart } = await account.assignAddress(personaId);

    await account.request(addressEndpoints.delete, { params: { personaId } });

    expect(await findLine(localPart)).toBeNull();
  });

  test('an address stays unavailable after its persona is deleted', async () => {
    const checkAvailability = () =>
      account.request(addressEndpoints.checkAvailability, {
        body: { localPart: 'used-once' },
      });
    expect(await checkAvailability()).toEqual({ isAvailable: true });

    await account.assignAddress(personaId, { localPart: 'used-once' });
    await deletePersona();

    expect(await checkAvailability()).toEqual({ isAvailable: false });
  });

  test('a temporary address stops permanently at its expiry', async () => {
    const { localPart } = await account.assignAddress(personaId, {
      expiresAt: server.clock.now() + HOUR_MS,
    });

    server.clock.advance(HOUR_MS);

    await expect(setExpiry(null)).rejects.toMatchObject({ code: 'NOT_FOUND' });
    expect(await findLine(localPart)).toBeNull();
    expect(await listStatuses()).toEqual(['deleted']);
  });

  test('a temporary address can be made permanent before its expiry', async () => {
    await account.assignAddress(personaId, {
      expiresAt: server.clock.now() + HOUR_MS,
    });

    await setExpiry(null);
    server.clock.advance(DAY_MS);

    expect(await listStatuses()).toEqual(['active']);
  });
});
