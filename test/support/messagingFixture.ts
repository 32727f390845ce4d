import { createCorrespondent } from './correspondent';
import { closePhones, startTestPhone } from './testPhone';
import { startTestServer } from './testServer';

/** Registers Jest hooks for one server a file, and closes each test's phones. */
export function setUpMessagingFixture() {
  const phones = [];
  const resources = [];
  const fixture = {
    server: null,
    closeAfterTest(resource) {
      resources.push(resource);
      return resource;
    },
    async startCorrespondent({
      serverUrl = fixture.server.url,
      ...personaOptions
    } = {}) {
      const phone = await startTestPhone(serverUrl);
      phones.push(phone);
      return createCorrespondent(phone, personaOptions);
    },
    async countQueuedEnvelopes({ lineId }) {
      const rows = await fixture.server.context.database
        .selectFrom('envelopes')
        .select('id')
        .where('recipientLineId', '=', lineId)
        .execute();
      return rows.length;
    },
    startPair: () =>
      Promise.all([fixture.startCorrespondent(), fixture.startCorrespondent()]),
  };

  beforeAll(async () => {
    fixture.server = await startTestServer();
  });
  afterEach(() => closePhones(phones.splice(0)));
  afterEach(() =>
    Promise.all(resources.splice(0).map(resource => resource.close())),
  );
  afterAll(() => fixture.server.close());

  return fixture;
}
