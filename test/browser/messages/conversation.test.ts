import sharp from 'sharp';
import {
  createAccount,
  createPersonaWithNumber,
} from '../../support/browser/clientSteps';
import {
  longPress,
  openPersona,
  sendText,
  startConversation,
} from '../../support/browser/screenSteps';
import { setUpBrowserRig } from '../../support/browser/setUpBrowserRig';
import { readLocatedVideo } from '../../support/mailbox/video';
import { waitUntil } from '../../support/waitUntil';

const OUTSIDE_NUMBER = '+13055550123';
const rig = setUpBrowserRig({ serviceNames: ['numbers', 'push', 'texts'] });
let seller;
let buyer;
let buyerNumber;

const getRow = (phone, text) =>
  phone.page.getByTestId('message').filter({ hasText: text, visible: true });

const openMenu = (phone, text) =>
  longPress(phone.getByRole('button', text), phone.getByRole('menu'));

async function openAttachmentSource(phone, source) {
  await phone.tap('Attach');
  await phone.getByRole('dialog').getByRole('button', { name: source }).click();
}

// The tests continue one conversation, because opening two phones is the slow part.
beforeAll(async () => {
  [seller, buyer] = await Promise.all([rig.openPhone('A'), rig.openPhone('B')]);
  await Promise.all([createAccount(seller), createAccount(buyer)]);
  await createPersonaWithNumber(seller, 'Selling');
  buyerNumber = (await createPersonaWithNumber(buyer, 'Buying')).e164;
  await openPersona(seller, 'Selling');
  await startConversation(seller, buyerNumber);
  await sendText(seller, 'The bike is 90');
  await openPersona(buyer, 'Buying');
  await buyer.getByText('The bike is 90').click();
  await buyer.tap('Accept');
});

test('Acceptance check 5: Edit reaches the recipient', async () => {
  await openMenu(seller, 'The bike is 90');
  await seller.tap('Edit', 'menuitem');
  await seller.waitForText('Edit message');
  await seller.fillField('Message', 'The bike is 80');
  await seller.tap('Save');

  expect(await getRow(buyer, 'The bike is 80').innerText()).toContain('Edited');
  expect(await buyer.getByText('The bike is 90').count()).toBe(0);
});

test('Acceptance check 12: Offline queue', async () => {
  await seller.setSwitches({ network: 'offline' });
  await sendText(seller, 'Meet at the café');
  const row = getRow(seller, 'Meet at the café');
  expect(await row.innerText()).toContain('Sending');

  await buyer.setSwitches({ network: 'offline' });
  await seller.setSwitches({ network: 'online' });

  await row.getByText('Sent').waitFor();
  await buyer.setSwitches({ network: 'online' });
  await buyer.waitForText('Meet at the café');
});

test('every kind of attachment reaches the recipient', async () => {
  const photo = await sharp({
    create: { width: 320, height: 200, channels: 3, background: 'teal' },
  })
    .jpeg()
    .toBuffer();
  const fileChooser = seller.page.waitForEvent('filechooser');
  await openAttachmentSource(seller, 'Library');
  await (
    await fileChooser
  ).setFiles([
    { name: 'bike.jpg', mimeType: 'image/jpeg', buffer: photo },
    { name: 'VID_home.mp4', mimeType: 'video/mp4', buffer: readLocatedVideo() },
  ]);
  await seller
    .getByRole('button', /^Remove/)
    .nth(1)
    .waitFor();
  await sendText(seller, 'Here it is');
  await buyer.getByRole('button', /^Photo/).waitFor();
  await buyer.getByRole('button', /^Video/).waitFor();
  expect(await buyer.getByText('Here it is').count()).toBe(1);

  await openAttachmentSource(seller, 'GIF');
  await seller.fillField('Search GIFs', 'thanks');
  await seller.getByRole('button', /thank/i).first().click();
  await buyer.getByRole('button', /^GIF/).waitFor();

  await openAttachmentSource(seller, 'Location');
  await seller.tap('Send location');
  await buyer.waitForText('Tap to show the map');

  await seller.tap('Record a voice note');
  await seller.waitForText(/^0:0[2-9]$/);
  await seller.tap('Send voice note');
  await buyer.getByRole('button', 'Play').waitFor();
});

test('a reaction and a reply point at their message', async () => {
  await sendText(seller, 'Door code 4321');
  await openMenu(buyer, 'Door code 4321');
  await buyer.tap('👍', 'radio');
  await seller.getByRole('button', /^👍/).waitFor();

  await openMenu(buyer, 'Door code 4321');
  await buyer.tap('Reply', 'menuitem');
  await buyer.getByRole('button', 'Cancel').waitFor();
  await sendText(buyer, 'On my way');

  expect(await getRow(seller, 'On my way').innerText()).toContain(
    'Door code 4321',
  );
});

test('deleting for everyone also empties the quote', async () => {
  await openMenu(seller, 'Door code 4321');
  await seller.tap('Delete for everyone', 'menuitem');
  await seller.tap('Delete');

  await buyer.waitForText('This message was deleted');
  expect(await buyer.getByText(/Door code/).count()).toBe(0);
});

test('both phones show the same safety number', async () => {
  async function readSafetyNumber(phone) {
    await phone.tap('Conversation details');
    await phone.tap('Safety number');
    const digits = await phone.page.getByTestId('safety-number').textContent();
    await phone.tap('Back');
    await phone.tap('Back');
    return digits;
  }

  const digits = await readSafetyNumber(seller);

  expect(digits).toMatch(/^\d{60}$/);
  expect(await readSafetyNumber(buyer)).toBe(digits);
});

describe('a text that is not stored yet', () => {
  const TEXT = 'See you at six';

  beforeAll(async () => {
    await seller.evaluate(({ client: { modules } }) => {
      const { sendMessages } = modules.messages;
      modules.messages.sendMessages = () =>
        new Promise((_resolve, reject) => {
          modules.messages.sendMessages = sendMessages;
          globalThis.failCommit = () => reject(new Error('disk is full'));
        });
    });
    await sendText(seller, TEXT);
  });

  test('is already shown as sending', async () => {
    expect(await getRow(seller, TEXT).innerText()).toContain('Sending');
  });

  test('returns to the composer if the commit fails', async () => {
    await seller.evaluate(() => globalThis.failCommit());

    await getRow(seller, TEXT).waitFor({ state: 'detached' });
    await waitUntil(async () =>
      expect(await seller.getByRole('textbox', 'Message').inputValue()).toBe(
        TEXT,
      ),
    );
  });
});

test('a draft is kept when the conversation is left', async () => {
  await seller.fillField('Message', 'One more thing');
  await seller.tap('Back');

  await seller.getByText('Draft: One more thing').click();

  expect(await seller.getByRole('textbox', 'Message').inputValue()).toBe(
    'One more thing',
  );
});

test('tapping a search result shows that message', async () => {
  await buyer.tap('Back');
  await buyer.fillField('Search messages', 'CAFE');
  await buyer.getByText(/the café$/).click();
  await buyer.getByRole('button', 'Latest messages').waitFor();

  const { y } = await getRow(buyer, 'Meet at the café').boundingBox();

  expect(y).toBeGreaterThan(0);
  expect(y).toBeLessThan(buyer.page.viewportSize().height / 2);
});

test('a group with an outsider is plain for all', async () => {
  await seller.tap('Back');
  await seller.tap('New conversation');
  await seller.fillField('Phone number', `${buyerNumber}, ${OUTSIDE_NUMBER}`);
  await seller.fillField('Group name', 'Bike sale');
  await seller.tap('Create group');

  await sendText(seller, 'Hello both');

  await getRow(seller, 'Hello both').getByText('Plain').waitFor();
  expect(await seller.getByRole('heading', 'Bike sale').count()).toBe(1);
});
