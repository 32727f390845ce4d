import type { BrowserPhone } from '../../support/browser/browserPhone';
import {
  createAccount,
  createPersona,
  createPersonaWithNumber,
} from '../../support/browser/clientSteps';
import {
  readLocalStorage,
  readStoredFiles,
} from '../../support/browser/phoneStorage';
import {
  addPersonaWithNumber,
  openPersona,
  sendText,
  startConversation,
  tapStart,
} from '../../support/browser/screenSteps';
import { setUpBrowserRig } from '../../support/browser/setUpBrowserRig';
import { dumpRows } from '../../support/databaseRows';
import { findPlaintexts } from '../../support/findPlaintexts';

const rig = setUpBrowserRig({ serviceNames: ['numbers', 'push', 'texts'] });

describe('one phone', () => {
  let phone: BrowserPhone;

  beforeAll(async () => {
    phone = await rig.openPhone('A');
  });

  // This returns the app to Welcome, and costs far less than opening another phone.
  afterEach(() => phone.evaluate(({ client }) => client.deleteAccount()));

  afterAll(() => rig.closePages());

  test('Acceptance check 1: Fresh install', async () => {
    const inputs = phone.page.locator('input, textarea');
    await phone.getByRole('button', 'Start').waitFor();
    expect(await inputs.count()).toBe(0);

    await tapStart(phone);

    expect(await phone.getByText('Create your first persona').count()).toBe(1);
    expect(await inputs.count()).toBe(0);
  });

  test('Acceptance check 2: New persona with a number', async () => {
    await createAccount(phone);

    const number = await addPersonaWithNumber(
      phone,
      'Selling',
      'United Kingdom',
    );

    expect(number).toMatch(/^\+44/);
    await phone
      .getByRole('button', /Selling/)
      .getByText(number)
      .waitFor();
    expect(await phone.getByText('1 of 9 personas').count()).toBe(1);
  });

  test('Acceptance check 3: Persona limit', async () => {
    await createAccount(phone);
    for (let index = 1; index <= 9; index++) {
      await createPersona(phone, `Persona ${index}`);
    }

    await phone.waitForText(/limit of 9 personas/);
    expect(await phone.getByRole('button', 'Add persona').isDisabled()).toBe(
      true,
    );
  });
});

describe('after A texts B', () => {
  const TEXT = 'Is the green bicycle still available?';
  const SENDER_NAME = 'Marketplace buying';
  const RECIPIENT_NAME = 'Garage clearance';
  const SECRETS = [TEXT, SENDER_NAME, RECIPIENT_NAME];
  let sender: BrowserPhone;
  let recipient: BrowserPhone;
  let queuedBodies: Buffer[];
  let databaseDump: string;

  const getBubble = (phone: BrowserPhone) =>
    phone.page.getByTestId('message').filter({ hasText: TEXT });

  async function openReceivedConversation() {
    await openPersona(recipient, RECIPIENT_NAME);
    await recipient.getByText(TEXT).click();
  }

  beforeAll(async () => {
    [sender, recipient] = await Promise.all([
      rig.openPhone('A'),
      rig.openPhone('B'),
    ]);
    await Promise.all([createAccount(sender), createAccount(recipient)]);
    await createPersonaWithNumber(sender, SENDER_NAME);
    const { e164 } = await createPersonaWithNumber(recipient, RECIPIENT_NAME);

    // The server drops a delivered message, so its tables are read while B is offline.
    await recipient.setSwitches({ network: 'offline' });
    await openPersona(sender, SENDER_NAME);
    await startConversation(sender, e164);
    await sendText(sender, TEXT);
    await sender.waitForText('Sent');
    const { database } = rig.server.context;
    const envelopes = await database
      .selectFrom('envelopes')
      .select('body')
      .execute();
    queuedBodies = envelopes.map(({ body }) => Buffer.from(body));
    databaseDump = (await dumpRows(database)).join('\n');

    await recipient.setSwitches({ network: 'online' });
    await openReceivedConversation();
  });

  test('Acceptance check 4: App-to-app encryption', async () => {
    expect(await getBubble(sender).innerText()).toContain('Encrypted');
    expect(await getBubble(recipient).innerText()).toContain('Encrypted');
    expect(queuedBodies).toHaveLength(1);
    expect(findPlaintexts(queuedBodies[0], SECRETS)).toEqual([]);
  });

  test('a dump of the database holds no message text or persona name', () => {
    expect(databaseDump).toContain(queuedBodies[0].toString('hex'));
    expect(findPlaintexts(databaseDump, SECRETS)).toEqual([]);
  });

  test("the server's log holds no message text or persona name", () => {
    // Successful requests log nothing, so a marker shows that the log is captured.
    rig.server.context.logger.info('capture marker');
    const log = rig.logLines.join('');

    expect(log).toContain('capture marker');
    expect(findPlaintexts(log, SECRETS)).toEqual([]);
  });

  test("the phones' files hold no message text or persona name", async () => {
    for (const phone of [sender, recipient]) {
      const files = await readStoredFiles(phone);
      // The empty file pool is 24 KiB, so a larger size shows that the database was read.
      expect(files.length).toBeGreaterThan(64 * 1024);
      expect(findPlaintexts(files, [...SECRETS, 'SQLite format 3'])).toEqual(
        [],
      );
    }
  });

  test("the phones' localStorage holds no message text or persona name", async () => {
    for (const phone of [sender, recipient]) {
      const entries = await readLocalStorage(phone);
      expect(entries).toContain('/secrets/');
      expect(findPlaintexts(entries, SECRETS)).toEqual([]);
    }
  });

  test('the persona and the conversation survive a reload', async () => {
    await recipient.reload();
    await openReceivedConversation();

    expect(await getBubble(recipient).innerText()).toContain(TEXT);
  });

  test('a reloaded phone can send an encrypted reply', async () => {
    await recipient.reload();
    await openReceivedConversation();

    await sendText(recipient, 'Yes, it is');

    await sender.waitForText('Yes, it is');
    expect(await sender.getByText('Encrypted').count()).toBe(2);
  });
});
