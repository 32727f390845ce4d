import { createAccount } from '../../support/browser/clientSteps';
import {
  readLocalStorage,
  readStoredFiles,
} from '../../support/browser/phoneStorage';
import { setUpBrowserRig } from '../../support/browser/setUpBrowserRig';
import { findPlaintexts } from '../../support/findPlaintexts';
import * as steps from '../../support/privacy/featureSteps';
import { SECRETS } from '../../support/privacy/markers';
import { createRemotePhone } from '../../support/privacy/remotePhone';
import { createContact, createParty } from '../../support/privacy/scenario';
import { exportKey } from '../../support/recoveryFixture';
import { startTestPhone } from '../../support/testPhone';

const CONTROL_TEXT = 'positive control';
const rig = setUpBrowserRig();
let phone, contact, secrets;

beforeAll(async () => {
  phone = await rig.openPhone('owner');
  await createAccount(phone);
  const party = await createParty(createRemotePhone(phone));
  contact = await createContact(await startTestPhone(rig.serverUrl));
  secrets = [
    ...SECRETS,
    party.e164.slice(2),
    party.address,
    contact.e164.slice(2),
    'SQLite format 3',
  ];
  await exportKey(party.phone);

  for (const runStep of [
    steps.fillSettings,
    steps.sendItems,
    steps.receiveItems,
    steps.answerItems,
  ]) {
    await runStep({ backend: rig, party, contact });
  }
  await phone.setSwitches({ network: 'offline' });
  await steps.sendItems({ party, contact });
}, 240_000);

afterAll(() => contact.phone.close());

test('the phone’s files hold no planted string', async () => {
  const files = await readStoredFiles(phone);

  // The empty file pool is 24 KiB, so a larger size shows that the database was read.
  expect(files.length).toBeGreaterThan(64 * 1024);
  expect(findPlaintexts(files, secrets)).toEqual([]);
});

test('the phone’s preferences hold no planted string', async () => {
  expect(findPlaintexts(await readLocalStorage(phone), secrets)).toEqual([]);
});

test('a string written to a file is found', async () => {
  await phone.evaluate(
    ({ device: { files } }, text) =>
      files.append(
        `${files.storeDirectory}/control`,
        new TextEncoder().encode(text),
      ),
    CONTROL_TEXT,
  );

  expect(findPlaintexts(await readStoredFiles(phone), [CONTROL_TEXT])).toEqual([
    CONTROL_TEXT,
  ]);
});

test('a string written to a preference is found', async () => {
  await phone.evaluate(
    ({ device }, text) => device.preferences.setItem('control', text),
    CONTROL_TEXT,
  );

  expect(findPlaintexts(await readLocalStorage(phone), [CONTROL_TEXT])).toEqual(
    [CONTROL_TEXT],
  );
});
