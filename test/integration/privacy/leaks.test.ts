import { sql } from 'kysely';
import { buildSegmentFields } from '../../../server/src/services/smpp/messages';
import { waitForEmptyOutbox } from '../../support/correspondent';
import { refuseSendsTo } from '../../support/messages/sendFaults';
import * as steps from '../../support/privacy/featureSteps';
import {
  MARKERS,
  OUTSIDE_ADDRESS,
  OUTSIDE_NUMBER,
  SECRETS,
} from '../../support/privacy/markers';
import { createParty, setUpScenario } from '../../support/privacy/scenario';
import {
  readPhoneStorage,
  readPhoneTables,
  readServerOutputs,
  readServerStores,
  searchSnapshot,
} from '../../support/privacy/snapshots';
import { exportKey } from '../../support/recoveryFixture';
import { waitUntil } from '../../support/waitUntil';

/** The stores that must hold items at each stage, so that the search has something to read. */
const FILLED_STORES_BY_STAGE = {
  'waiting on the phone': ['stored_files'],
  'waiting for a retry': ['async_storage'],
  'waiting for their recipients': [
    'envelopes',
    'outgoing_texts',
    'queued_mails',
    '_private_jobs',
    'blob_files',
  ],
  'waiting for the phone': [
    'envelopes',
    'mails',
    'text_segments',
    'voicemails',
    'push_payloads',
  ],
  'delivered and a call is live': ['call_legs'],
  'backed up': ['backup_records', 'ledger_entries', 'screening_hashes'],
};
const STAGES = Object.keys(FILLED_STORES_BY_STAGE);
const WAV_SIGNATURE = 'WAVEfmt ';

const scenario = setUpScenario();
const snapshotsByStage = {};
let party, recoveryKey;

const readSnapshot = async () => ({
  ...(await readServerStores(scenario.backend)),
  ...(await readServerOutputs(scenario.backend)),
  ...(await readPhoneStorage(scenario.phone)),
});

async function recordStage(stage) {
  snapshotsByStage[stage] = await waitUntil(async () => {
    const snapshot = await readSnapshot();
    expect(
      FILLED_STORES_BY_STAGE[stage].filter(name => !snapshot[name]?.length),
    ).toEqual([]);
    return snapshot;
  });
}

beforeAll(async () => {
  const { backend, phone } = scenario;
  const { mail, texts } = backend.outside;
  const contact = await scenario.startContact();
  party = await createParty(phone);
  recoveryKey = await exportKey(phone);
  const actors = { backend, party, contact };
  await steps.fillSettings(actors);

  phone.device.network.setOnline(false);
  await steps.sendItems(actors);
  await recordStage('waiting on the phone');

  contact.phone.device.network.setOnline(false);
  texts.sms.setOnline(false);
  mail.relayRefusals.set(
    OUTSIDE_ADDRESS,
    `451 4.3.0 ${OUTSIDE_ADDRESS} is busy`,
  );
  const restoreSends = refuseSendsTo(phone, contact);
  phone.device.network.setOnline(true);
  await recordStage('waiting for a retry');

  restoreSends();
  await waitForEmptyOutbox(phone);
  await recordStage('waiting for their recipients');

  phone.device.network.setOnline(false);
  contact.phone.device.network.setOnline(true);
  texts.sms.setOnline(true);
  mail.relayRefusals.clear();
  await steps.receiveItems(actors);
  await steps.receiveVoicemail(actors);
  await texts.sms.deliverPdu({
    ...buildSegmentFields(`😀 ${MARKERS.receivedSms} `.repeat(4), 1)[0],
    source_addr: OUTSIDE_NUMBER,
    destination_addr: party.e164,
  });
  await recordStage('waiting for the phone');

  phone.device.network.setOnline(true);
  await steps.waitForOutsideDelivery(actors);
  await steps.answerItems(actors);
  await steps.makeCalls(actors);
  await recordStage('delivered and a call is live');

  await steps.endCall(actors);
  await scenario.waitUntilIdle();
  await recordStage('backed up');
});

describe.each(STAGES)('while items are %s', stage => {
  test('no store holds a planted string, voicemail audio or the recovery key', () => {
    expect(
      searchSnapshot(snapshotsByStage[stage], [
        ...SECRETS,
        WAV_SIGNATURE,
        recoveryKey,
      ]),
    ).toEqual({});
  });

  test('only routing tables hold the persona’s number and address', () => {
    const found = searchSnapshot(snapshotsByStage[stage], [
      party.e164.slice(2),
      party.address,
    ]);

    expect(['envelopes', 'lines', 'numbers']).toEqual(
      expect.arrayContaining(Object.keys(found)),
    );
  });
});

describe('positive controls', () => {
  test('the phone finds every planted string once it decrypts its data', async () => {
    const { phone } = scenario;
    const contents = Object.values(await readPhoneTables(phone)).flat();
    for (const { id } of await phone.query('select id from media_files')) {
      contents.push(
        Buffer.from(await phone.modules.media.readBytes(id)).toString('latin1'),
      );
    }
    const expectedTexts = [...SECRETS, WAV_SIGNATURE];

    expect(searchSnapshot({ contents }, expectedTexts)).toEqual({
      contents: expectedTexts,
    });
  });

  test('a route’s label is found in the metrics', async () => {
    const route = '/v1/personas/:personaId';

    expect(searchSnapshot(await readSnapshot(), [route])).toEqual({
      metrics: [route],
    });
  });

  const getContext = () => scenario.backend.server.context;
  const appendFile = (directoryName, text) => {
    const { files } = scenario.phone.device;
    return files.append(
      `${files[directoryName]}/nested/control`,
      Buffer.from(text, 'utf16le'),
    );
  };

  test.each([
    [
      'issued_addresses',
      'bytea',
      text =>
        getContext()
          .database.insertInto('issuedAddresses')
          .values({ addressHash: Buffer.from(text) })
          .execute(),
    ],
    [
      '_private_jobs',
      'base64',
      text =>
        sql`select graphile_worker.add_job('control', ${JSON.stringify({ body: btoa(`x${text}`) })}::json)`.execute(
          getContext().database,
        ),
    ],
    [
      'blob_files',
      'UTF-16BE',
      text => getContext().blobs.put(Buffer.from(text, 'utf16le').swap16()),
    ],
    ['log', 'UTF-8', text => getContext().logger.info(text)],
    [
      'push_payloads',
      'UTF-8',
      text =>
        getContext().gateways.pushSender.sendWakeUp('control', {
          kind: 'call',
          callId: text,
        }),
    ],
    [
      'async_storage',
      'hex',
      text =>
        scenario.phone.device.preferences.setItem(
          'control',
          Buffer.from(text).toString('hex'),
        ),
    ],
    ['stored_files', 'UTF-16LE', text => appendFile('storeDirectory', text)],
    [
      'plaintext_files',
      'UTF-16LE',
      text => appendFile('plaintextDirectory', text),
    ],
  ])(
    'a string written to %s as %s is found',
    async (store, _encoding, writeText) => {
      const text = crypto.randomUUID();

      await writeText(text);

      expect(searchSnapshot(await readSnapshot(), [text])).toEqual({
        [store]: [text],
      });
    },
  );
});
