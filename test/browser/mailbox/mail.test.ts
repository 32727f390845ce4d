import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { simpleParser } from 'mailparser';
import { HOUR_MS } from '../../../common/clock';
import {
  assignAddress,
  createAccount,
} from '../../support/browser/clientSteps';
import { longPress } from '../../support/browser/screenSteps';
import { setUpBrowserRig } from '../../support/browser/setUpBrowserRig';
import { fillMailStorage } from '../../support/mail/fillMailStorage';
import { openNewMailbox, swipeLeft } from '../../support/mailbox/browserSteps';
import { listRemoteContentCases } from '../../support/mailbox/remoteContent';
import { waitUntil } from '../../support/waitUntil';

const BUYER = 'buyer@outside.test';

const rig = setUpBrowserRig({ serviceNames: ['mail'] });
let phone, persona;
// Each name is new, so that a tap cannot land on the card of the persona just deleted.
let personaCount = 0;

beforeAll(async () => {
  phone = await rig.openPhone('A');
  await createAccount(phone);
});

beforeEach(async () => {
  persona = await openNewMailbox(phone, `Selling ${++personaCount}`);
});

afterEach(() =>
  phone.evaluate(
    ({ client }, id) => client.modules.personas.deletePersona(id),
    persona.id,
  ),
);

const deliverMail = (fields = {}) =>
  rig.outside.mail.sendMail({
    from: BUYER,
    to: persona.address,
    subject: 'Your bike',
    text: 'Still available?',
    ...fields,
  });
const getRow = subject => phone.getByRole('button', new RegExp(subject));
const openFolder = name => phone.tap(new RegExp(`^${name}`), 'radio');
const getReader = () => phone.page.frameLocator('iframe[title="Mail content"]');
const getEditor = () =>
  phone.page.frameLocator('iframe[title="Mail body"]').getByRole('textbox');
const waitForRelayedMail = async () =>
  simpleParser(
    await waitUntil(() => rig.outside.mail.relayedMails.shift().raw),
  );

test('Acceptance check 9: Trash and restore', async () => {
  await deliverMail();

  await swipeLeft(phone, getRow('Your bike'));
  await phone.waitForText('No mail yet');
  await openFolder('Trash');
  await swipeLeft(phone, getRow('Your bike'));
  await phone.waitForText('Trash is empty');
  await openFolder('Inbox');

  expect(await getRow('Your bike').innerText()).toContain(BUYER);
});

test('Acceptance check 10: Storage full', async () => {
  await fillMailStorage(rig, persona.address);

  await expect(deliverMail()).rejects.toMatchObject({
    response: expect.stringMatching(/^552 5\.2\.2/),
  });

  await phone.waitForText('Mail storage is full');
  await phone.waitForText('1 GB of 1 GB');
});

test('several selected mails move to Trash, and Undo brings them back', async () => {
  await deliverMail({ subject: 'First' });
  await deliverMail({ subject: 'Second' });
  await getRow('Second').waitFor();
  await longPress(getRow('First'), phone.getByText('1 selected'));
  await getRow('Second').click();
  await phone.tap('Move to Trash');
  await phone.waitForText('No mail yet');

  await phone.tap('Undo');

  await waitUntil(async () =>
    expect(await getRow('First|Second').count()).toBe(2),
  );
});

test('Block sender sends later mail to Blocked', async () => {
  await deliverMail();
  await getRow('Your bike').click();
  await phone.tap('More actions');
  await phone.tap('Block sender', 'menuitem');
  await phone.tap('Block');
  await phone.waitForText('No mail yet');

  await deliverMail({ subject: 'Again' });

  await openFolder('Blocked');
  expect(await getRow('Again').innerText()).toContain(BUYER);
});

test('rich text and an attachment survive as a draft and reach an outside mailbox', async () => {
  const { keyboard } = phone.page;
  await phone.tap('New mail');
  await phone.fillField('To', BUYER);
  await phone.fillField('Subject', 'Terms');
  await getEditor().click();
  for (const [format, text] of [
    ['Bold', 'Sold'],
    ['Italic', 'today'],
  ]) {
    await phone.tap(format, 'checkbox');
    await keyboard.type(text);
    await phone.tap(format, 'checkbox');
  }
  await keyboard.type(':\n');
  await phone.tap('Bulleted list', 'checkbox');
  await keyboard.type('Photos');
  await keyboard.press('Shift+Home');
  await phone.tap('Link');
  await phone.fillField('Web address', 'bike.test/photos');
  await phone.tap('Add link');
  await getEditor().locator('a').waitFor();
  await phone.tap('Attach');
  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.tap('File'),
  ]);
  await chooser.setFiles({
    name: 'terms.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('Cash only'),
  });
  await phone.getByRole('button', /^Remove/).waitFor();
  await phone.tap('Back');
  await openFolder('Drafts');
  await getRow('Terms').click();

  await phone.tap('Send');

  const { attachments, html } = await waitForRelayedMail();
  expect(html).toContain('<b>Sold</b><i>today</i>:');
  expect(html).toContain(
    '<ul><li><a href="https://bike.test/photos">Photos</a>',
  );
  expect(attachments).toMatchObject([
    { filename: 'terms.txt', content: Buffer.from('Cash only') },
  ]);
});

test('an attachment is saved with its name and content', async () => {
  await deliverMail({
    attachments: [{ filename: 'offer.txt', content: 'Ninety' }],
  });
  await getRow('Your bike').click();
  await phone.tap('Options for offer.txt');
  await phone.tap('Save to phone', 'menuitem');

  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tap('Download'),
  ]);

  expect(download.suggestedFilename()).toBe('offer.txt');
  expect(await readFile(await download.path(), 'utf8')).toBe('Ninety');
});

test('a reply asks before it reveals a changed address', async () => {
  await deliverMail();
  await getRow('Your bike').click();
  const newAddress = await assignAddress(phone, persona.id);
  await phone.tap('Reply');

  await phone.tap('Send');
  await phone.waitForText('This reveals your new address');
  await phone.tap('Send anyway');

  expect((await waitForRelayedMail()).from.text).toBe(newAddress);
});

describe('mail that tries to load or run something', () => {
  let connectionCount, html, mock, origin;

  beforeEach(async () => {
    connectionCount = 0;
    mock = createServer(socket => {
      connectionCount += 1;
      socket
        .resume()
        .end('HTTP/1.1 204 No Content\r\nConnection: close\r\n\r\n');
    });
    await once(mock.listen(0, '127.0.0.1'), 'listening');
    origin = `http://127.0.0.1:${mock.address().port}`;
    html = `<a href="${origin}/login">Your bank</a>${listRemoteContentCases(
      origin,
    )
      .map(([, markup]) => markup)
      .join('')}`;
    await deliverMail({ html });
    await getRow('Your bike').click();
  });

  afterEach(() => {
    mock.close();
  });

  /** The test's own request proves that the mock is reachable, and follows any earlier one. */
  async function countUnexpectedConnections() {
    await phone.page.evaluate(url => fetch(url, { mode: 'no-cors' }), origin);
    return connectionCount - 1;
  }

  it('makes no request from the reader, even when a link is tapped', async () => {
    await getReader().getByText('Script link').click();
    await getReader().getByText('Your bank').click();
    await phone.waitForText(`${origin}/login`);

    expect(await countUnexpectedConnections()).toBe(0);
    expect(rig.outside.mail.webRequests).toEqual([]);
  });

  it('makes no request when quoted and pasted in the composer', async () => {
    await phone.tap('Reply');
    await phone.page.evaluate(
      markup =>
        navigator.clipboard.write([
          new ClipboardItem({
            'text/html': new Blob([markup], { type: 'text/html' }),
          }),
        ]),
      `<b>Pasted</b>${html}`,
    );

    await getEditor().press('ControlOrMeta+V');

    await getEditor().locator('b', { hasText: 'Pasted' }).waitFor();
    expect(await countUnexpectedConnections()).toBe(0);
  });
});

// Last, because it moves the server's clock.
test('Acceptance check 11: Temporary address expiry', async () => {
  const address = await assignAddress(phone, persona.id, {
    expiresAt: rig.clock.now() + HOUR_MS,
  });
  await deliverMail({ to: address });
  await phone.waitForText(/^This address stops receiving mail on/);

  await phone.setSwitches({ network: 'offline' });
  rig.clock.advance(HOUR_MS);
  await phone.setSwitches({ network: 'online' });

  await expect(deliverMail({ to: address })).rejects.toMatchObject({
    responseCode: 550,
  });
  await phone.waitForText(
    `${address} was deleted and no longer receives mail.`,
  );
  const { formerAddresses } = await phone.evaluate(
    ({ client }, id) => client.modules.personas.getPersona(id),
    persona.id,
  );
  expect(formerAddresses).toContainEqual(
    expect.objectContaining({ address, status: 'deleted' }),
  );
  await getRow('Your bike').waitFor();
});
