import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import {
  createAccount,
  createPersonaWithNumber,
} from '../../support/browser/clientSteps';
import {
  openPersona,
  sendText,
  startConversation,
} from '../../support/browser/screenSteps';
import { setUpBrowserRig } from '../../support/browser/setUpBrowserRig';
import { exhaustAllowance } from '../../support/credit';
import { waitUntil } from '../../support/waitUntil';

const MOBILE = '+447700900123';

const rig = setUpBrowserRig({
  serviceNames: ['numbers', 'push', 'billing', 'texts'],
});
let phone;
let persona;
let panel;

const getBubble = text =>
  phone.page.getByTestId('message').filter({ hasText: text });
const fetchCarrierTexts = async () =>
  (await fetch(`${rig.stageUrl}/outside/texts`)).json();

async function replyFromPanel(text) {
  await panel.getByLabel('Text message').fill(text);
  await panel.getByRole('button', { name: 'Send text' }).click();
}

beforeAll(async () => {
  phone = await rig.openPhone('A');
  panel = (await rig.openOutsidePanel()).getByLabel('Texts', { exact: true });
  await createAccount(phone);
  persona = await createPersonaWithNumber(phone, 'Selling', { country: 'GB' });
  await openPersona(phone, 'Selling');
  await startConversation(phone, '07700 900123');
});

test('Acceptance check 6: Outside text', async () => {
  await phone.waitForText(/^100 free texts left/);

  await sendText(phone, 'Still available?');

  await getBubble('Still available?').getByText('Plain').waitFor();
  await phone.waitForText(/^99 free texts left/);
  await panel.getByText('Still available?').waitFor();
  expect(await fetchCarrierTexts()).toEqual([
    {
      from: persona.e164,
      to: MOBILE,
      text: 'Still available?',
      encoding: 'GSM-7',
      segments: 1,
    },
  ]);

  await replyFromPanel('Yes, until Friday');

  await getBubble('Yes, until Friday').getByText('Plain').waitFor();
});

test('a verification code can be copied', async () => {
  await rig.outside.texts.sms.deliverText({
    from: MOBILE,
    to: persona.e164,
    text: 'Your code is 482-913',
  });

  await phone.tap('Copy code');

  await waitUntil(async () =>
    expect(await phone.page.evaluate('navigator.clipboard.readText()')).toBe(
      '482913',
    ),
  );
});

test('a link in a text shows its host before it is used', async () => {
  const url = 'https://bank.example@shop.example/confirm';
  await rig.outside.texts.sms.deliverText({
    from: MOBILE,
    to: persona.e164,
    text: `Go to ${url}.`,
  });

  await phone.tap(url, 'link');

  await phone.waitForText('shop.example');
  await phone.tap('Copy link');
  await waitUntil(async () =>
    expect(await phone.page.evaluate('navigator.clipboard.readText()')).toBe(
      url,
    ),
  );
});

test('a photo from a number without MMS goes, once confirmed, as a link that a browser opens', async () => {
  const buffer = await sharp({
    create: { width: 320, height: 240, channels: 3, background: 'teal' },
  })
    .jpeg()
    .toBuffer();
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Attach');
  await phone.tap('Library');
  await (
    await chooser
  ).setFiles({ name: 'bike.jpg', mimeType: 'image/jpeg', buffer });
  await phone.tap('Send');

  await phone.tap('Send link');

  const popup = panel.page().waitForEvent('popup');
  await panel.getByRole('link').click();
  const picture = (await popup).getByRole('img');
  await waitUntil(async () =>
    expect(await picture.evaluate(image => image.naturalWidth)).toBe(320),
  );
});

test('a received document opens in another app with its extension and content', async () => {
  const bytes = Buffer.from('%PDF-1.4 receipt');
  await rig.outside.texts.mms.deliverMms(
    {
      from: MOBILE,
      to: [persona.e164],
      text: '',
      files: [{ contentType: 'application/pdf', bytes }],
    },
    persona.e164,
  );

  await phone.tap(`document.pdf, ${bytes.length} B`);
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tap('Download'),
  ]);

  expect(download.suggestedFilename()).toBe('document.pdf');
  expect(await readFile(await download.path())).toEqual(bytes);
});

test('the page of a link whose file is gone says that it has expired', async () => {
  const page = await panel.page().context().newPage();

  await page.goto(`${rig.serverUrl}/f/${randomUUID()}#key/image/jpeg`);

  expect(await page.getByRole('heading').innerText()).toBe(
    'This link has expired',
  );
});

test('a group with more recipients than texts left offers a top-up', async () => {
  const { accountId } = await rig.server.context.database
    .selectFrom('personas')
    .select('accountId')
    .where('id', '=', persona.id)
    .executeTakeFirstOrThrow();
  await exhaustAllowance(rig.server, accountId, { text: 1 });
  await phone.reload();
  await openPersona(phone, 'Selling');
  await phone.tap('New conversation');
  await phone.fillField('Phone number', '07700 900124, 07700 900125');

  await phone.tap('Create group');

  await phone.waitForText(/^1 free text left/);
  expect(await phone.getByRole('button', 'Top up').count()).toBe(1);
});
