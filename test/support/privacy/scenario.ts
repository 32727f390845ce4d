import { createCorrespondent, waitForEmptyOutbox } from '../correspondent';
import { exportKey } from '../recoveryFixture';
import { startTestBackend } from '../testBackend';
import { startTestPhone } from '../testPhone';
import { waitUntil } from '../waitUntil';
import { MARKERS } from './markers';

export const waitForEmptyTable = ({ server }, table) =>
  waitUntil(async () => {
    const query = server.context.database.selectFrom(table).select('id');
    return (await query.limit(1).execute()).length === 0;
  });

/** A persona with a number and an address. */
export async function createParty(phone, personaOptions = {}) {
  const party = await createCorrespondent(phone, {
    name: MARKERS.personaName,
    localPart: await phone.modules.addresses.suggestLocalPart(),
    ...personaOptions,
  });
  return { ...party, address: party.persona.address.address };
}

/** Another app user, with a second persona that makes up a group. */
export async function createContact(phone) {
  return {
    ...(await createParty(phone, { name: 'Bike buyer' })),
    groupMember: await createCorrespondent(phone),
  };
}

/** Registers Jest hooks for a server with every outside service, and the phone whose privacy is tested. */
export function setUpScenario() {
  const phones = [];
  const scenario = {
    backend: null,
    phone: null,
    /** Shares the server's clock, receives push and backs up its history. */
    async startPhone(serverUrl = scenario.backend.serverUrl) {
      const { clock, outside } = scenario.backend;
      const phone = await startTestPhone(serverUrl, {
        clock,
        pushGateway: outside.push.createGateway(),
      });
      phones.push(phone);
      await exportKey(phone);
      return phone;
    },
    startContact: serverUrl =>
      scenario.startPhone(serverUrl).then(createContact),
    /** Resolves once no phone or server queue has had work twice in a row. */
    async waitUntilIdle() {
      const openPhones = phones.filter(
        ({ client }) => client.getStatus() === 'ready',
      );
      for (const phone of [...openPhones, ...openPhones]) {
        await waitForEmptyOutbox(phone);
        await waitForEmptyTable(scenario.backend, 'envelopes');
        await phone.modules.recovery.flushBackup();
      }
    },
  };

  beforeAll(async () => {
    scenario.backend = await startTestBackend({
      settings: { METRICS_PORT: '0' },
    });
    scenario.phone = await scenario.startPhone();
  });
  afterAll(async () => {
    await Promise.all(phones.map(phone => phone.close()));
    await scenario.backend.close();
    expect(phones.flatMap(phone => phone.reportedErrors)).toEqual([]);
  });
  return scenario;
}
