import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MINUTE_MS } from '../../../common/clock';
import { messageCommands } from '../../../dev/phone/commands/messages';
import { exchangeGreetings } from '../../support/correspondent';
import {
  getMessages,
  sendRawContent,
  waitUntilSettled,
} from '../../support/messages/groupSteps';
import { setUpMessagingFixture } from '../../support/messagingFixture';
import { waitUntil } from '../../support/waitUntil';

const fixture = setUpMessagingFixture();
let seller;
let buyer;

beforeEach(async () => {
  [seller, buyer] = await fixture.startPair();
  await exchangeGreetings(seller, buyer);
});

const waitForDelivery = () => waitUntilSettled(fixture, [seller, buyer]);
const searchTexts = async (correspondent, query) =>
  (
    await getMessages(correspondent).searchMessages(
      correspondent.persona.id,
      query,
    )
  ).map(({ text }) => text);

async function sendToBuyer(text) {
  const sent = await seller.sendText(buyer, text);
  return { sent, received: await buyer.waitForMessage({ text }) };
}

describe('delete for everyone', () => {
  it('removes the text from the quote, the preview, the search index and the notification', async () => {
    const { notifier } = buyer.phone.device;
    await buyer.phone.modules.notifications.updateSettings({ showsText: true });
    const { sent, received } = await sendToBuyer('Door code 4321');
    await waitUntil(async () =>
      JSON.stringify(await notifier.listDisplayed()).includes('Door code'),
    );
    await getMessages(buyer).sendMessage(received.conversationId, {
      text: 'Thanks',
      quotedMessageId: received.id,
    });
    expect(await seller.waitForMessage({ text: 'Thanks' })).toMatchObject({
      quote: { text: 'Door code 4321' },
    });

    await getMessages(seller).deleteMessage(sent.id);
    await waitForDelivery();

    for (const correspondent of [seller, buyer]) {
      expect(JSON.stringify(await correspondent.listMessages())).not.toContain(
        'Door code',
      );
      expect(
        JSON.stringify(await correspondent.listConversations()),
      ).not.toContain('Door code');
      expect(await searchTexts(correspondent, 'door')).toEqual([]);
    }
    expect(JSON.stringify(await notifier.listDisplayed())).not.toContain(
      'Door code',
    );
  });

  it('empties the list preview of a latest message', async () => {
    const { sent } = await sendToBuyer('Door code 4321');
    expect(JSON.stringify(await buyer.listConversations())).toContain(
      'Door code',
    );

    await getMessages(seller).deleteMessage(sent.id);
    await waitForDelivery();

    expect(JSON.stringify(await buyer.listConversations())).not.toContain(
      'Door code',
    );
  });

  it('is sent even if the author deletes the conversation first', async () => {
    const { sent } = await sendToBuyer('Regrettable');
    seller.phone.device.network.setOnline(false);
    await getMessages(seller).deleteMessage(sent.id);
    await getMessages(seller).deleteConversation(sent.conversationId);

    seller.phone.device.network.setOnline(true);
    await waitForDelivery();

    expect(await buyer.listTexts()).toEqual(['Hello', 'Hi', '']);
  });

  it('cancels a message that has not left', async () => {
    seller.phone.device.network.setOnline(false);
    const { id } = await seller.sendText(buyer, 'Regrettable');
    await getMessages(seller).deleteMessage(id);

    seller.phone.device.network.setOnline(true);
    await waitForDelivery();

    expect(await buyer.listTexts()).toEqual(['Hello', 'Hi']);
  });
});

describe('an edit', () => {
  it('waits for its message, and the highest revision wins', async () => {
    const contentId = randomUUID();
    const edit = { type: 'edit', contentId, timerMs: null };
    await sendRawContent(fixture, seller, buyer, {
      ...edit,
      revision: 2,
      text: 'Third',
    });
    await sendRawContent(fixture, seller, buyer, {
      ...edit,
      revision: 1,
      text: 'Second',
    });

    await sendRawContent(
      fixture,
      seller,
      buyer,
      { type: 'message', sequence: 2 ** 50, revision: 0, text: 'First' },
      contentId,
    );
    await sendToBuyer('Later');

    expect(await buyer.listTexts()).toEqual(['Hello', 'Hi', 'Third', 'Later']);
  });

  it('or a deletion by anyone but the author changes nothing', async () => {
    const { received } = await sendToBuyer('£80');
    const { contentId } = received;

    await sendRawContent(fixture, buyer, seller, {
      type: 'edit',
      contentId,
      revision: 1,
      text: '£8',
      timerMs: null,
    });
    await sendRawContent(fixture, buyer, seller, { type: 'delete', contentId });

    await expect(
      getMessages(buyer).editMessage(received.id, '£8'),
    ).rejects.toMatchObject({ code: 'NOT_MESSAGE_AUTHOR' });
    expect(await seller.listTexts()).toEqual(['Hello', 'Hi', '£80']);
  });
});

test('a reaction is replaced and removed by its author', async () => {
  const { sent, received } = await sendToBuyer('Sold');
  async function setReaction(emoji) {
    await getMessages(buyer).setReaction(received.id, emoji);
    await waitForDelivery();
    return (await seller.waitForMessage({ id: sent.id })).reactions;
  }

  await setReaction('👍');

  expect(await setReaction('😢')).toEqual([
    { emoji: '😢', sender: buyer.e164, isOwn: false },
  ]);
  expect(await setReaction(null)).toEqual([]);
});

test('a disappearing message expires after it is sent, and for its recipient after it is read', async () => {
  const [{ id }] = await seller.listConversations();
  await getMessages(seller).setTimer(id, MINUTE_MS);
  const { received } = await sendToBuyer('Secret');
  await waitForDelivery();
  async function searchAfterTimer(correspondent) {
    correspondent.phone.device.clock.offsetMs += MINUTE_MS + 1;
    correspondent.phone.device.network.setOnline(false);
    await correspondent.phone.restart();
    return searchTexts(correspondent, 'secret');
  }

  expect(await searchAfterTimer(seller)).toEqual([]);
  expect(await searchAfterTimer(buyer)).toEqual(['Secret']);
  await getMessages(buyer).markConversationRead(received.conversationId);
  expect(await searchAfterTimer(buyer)).toEqual([]);
});

test('a message that was queued before its sender was blocked is dropped on the phone', async () => {
  buyer.phone.device.network.setOnline(false);
  const { id } = await seller.sendText(buyer, 'Unwanted');
  await seller.waitForMessage({ id, status: 'sent' });
  await buyer.phone.modules.contacts.blockParty(
    buyer.persona.id,
    seller.e164,
    seller.lineId,
  );

  buyer.phone.device.network.setOnline(true);
  await waitForDelivery();

  expect(await buyer.listTexts()).toEqual(['Hello', 'Hi']);
});

test('a number that writes from another line gets a new thread with a key change notice', async () => {
  const formerLineId = randomUUID();
  await buyer.phone.query('update conversation_members set line_id = ?', [
    formerLineId,
  ]);
  await buyer.phone.query('update conversations set thread_key = ?', [
    `line:${formerLineId}`,
  ]);

  const { received } = await sendToBuyer('It is me');

  const { messages } = await getMessages(buyer).listMessages(
    received.conversationId,
  );
  expect(messages).toMatchObject([
    { text: 'It is me' },
    { notice: { type: 'keyChanged' } },
  ]);
});

test('a text that bears an app user’s number does not make a new conversation plain', async () => {
  await buyer.phone.query(
    "update conversations set transport = 'plain', thread_key = 'plain', is_accepted = 0",
  );

  const { id } = await buyer.sendText(seller, 'Private');

  expect(await buyer.waitForMessage({ id, status: 'delivered' })).toMatchObject(
    { conversation: { transport: 'encrypted' } },
  );
});

test('a message whose upload was cancelled fails, and Retry delivers its file', async () => {
  const { media, messages } = seller.phone.modules;
  const bytes = new TextEncoder().encode('Receipt for one bicycle');
  const file = await media.importFile(seller.persona.id, {
    bytes,
    name: 'receipt.txt',
  });
  const [conversation] = await seller.listConversations();
  const unsubscribe = media.onTransferChange(() => {
    unsubscribe();
    media.cancelTransfer(file.id);
  });
  const { id } = await messages.sendMessage(conversation.id, {
    fileId: file.id,
  });
  await seller.waitForMessage({ id, failureCode: 'TRANSFER_CANCELLED' });

  await messages.retryMessage(id);

  const { fileId } = await buyer.waitForMessage({ contentId: id });
  await buyer.phone.modules.media.downloadFile(fileId);
  expect([...(await buyer.phone.modules.media.readBytes(fileId))]).toEqual([
    ...bytes,
  ]);
});

test('the scriptable phone sends a file, edits its caption, saves it and deletes it', async () => {
  const directory = await mkdtemp(join(tmpdir(), 'selvary-'));
  fixture.closeAfterTest({ close: () => rm(directory, { recursive: true }) });
  const [source, copy] = ['source.txt', 'copy.txt'].map(name =>
    join(directory, name),
  );
  await writeFile(source, 'Receipt');
  async function runCommand({ phone, persona }, name, fields) {
    await waitForDelivery();
    return messageCommands[name](phone.client, {
      persona: persona.id,
      ...fields,
    });
  }

  const { id } = await runCommand(seller, 'send', {
    to: [buyer.e164],
    file: source,
  });
  await runCommand(seller, 'edit', { id, text: 'Paid' });
  await runCommand(buyer, 'saveMedia', { id, file: copy });
  const edited = (await runCommand(buyer, 'messages')).at(-1);
  await runCommand(seller, 'delete', { id });

  expect(await readFile(copy, 'utf8')).toBe('Receipt');
  expect(edited).toMatchObject({
    id,
    text: 'Paid',
    edited: true,
    encrypted: true,
  });
  expect((await runCommand(buyer, 'messages')).at(-1)).toMatchObject({
    id,
    text: '',
    status: 'deleted',
  });
});
