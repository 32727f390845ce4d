import { DAY_MS, HOUR_MS } from '../../../common/clock';
import { OUTBOX_TIMEOUT_MS } from '../../../common/limits';
import { MESSAGE_PAGE_SIZE } from '../../../src/modules/messages/repositories/timeline';
import {
  exchangeGreetings,
  waitForEmptyOutbox,
} from '../../support/correspondent';
import { startLossyProxy } from '../../support/lossyProxy';
import { setUpMessagingFixture } from '../../support/messagingFixture';
import { runBeforeNextSend } from '../../support/messages/sendFaults';
import { spawnServerProcess } from '../../support/serverProcess';
import { waitUntil } from '../../support/waitUntil';

const fixture = setUpMessagingFixture();

describe('delivery', () => {
  it('carries encrypted text in both directions', async () => {
    const [seller, buyer] = await fixture.startPair();

    await exchangeGreetings(buyer, seller);

    const conversation = { transport: 'encrypted' };
    const expected = [
      { text: 'Hello', sender: buyer.e164, status: 'delivered', conversation },
      { text: 'Hi', sender: seller.e164, status: 'delivered', conversation },
    ];
    expect(await seller.listMessages()).toMatchObject(expected);
    expect(await buyer.listMessages()).toMatchObject(expected);
  });

  it('reaches a phone on another server process', async () => {
    const secondServer = await spawnServerProcess(fixture.server.databaseUrl);
    fixture.closeAfterTest({ close: () => secondServer.kill('SIGTERM') });
    const seller = await fixture.startCorrespondent();
    const buyer = await fixture.startCorrespondent({
      serverUrl: secondServer.url,
    });

    await exchangeGreetings(buyer, seller);

    expect(await buyer.listTexts()).toEqual(['Hello', 'Hi']);
  });

  it('gives each side one conversation when both start at once', async () => {
    const pair = await fixture.startPair();
    const [seller, buyer] = pair;
    pair.forEach(({ phone }) => phone.device.network.setOnline(false));
    await seller.sendText(buyer, 'From the seller');
    await buyer.sendText(seller, 'From the buyer');

    pair.forEach(({ phone }) => phone.device.network.setOnline(true));
    await seller.waitForMessage({ isOutgoing: true, status: 'delivered' });
    await buyer.waitForMessage({ isOutgoing: true, status: 'delivered' });

    for (const correspondent of pair) {
      expect(await correspondent.listConversations()).toHaveLength(1);
      expect(await correspondent.listMessages()).toHaveLength(2);
    }
  });

  it('shows one message when an acknowledgement is lost', async () => {
    const proxy = fixture.closeAfterTest(
      await startLossyProxy(fixture.server.url),
    );
    const seller = await fixture.startCorrespondent();
    const buyer = await fixture.startCorrespondent({ serverUrl: proxy.url });
    await exchangeGreetings(buyer, seller);
    await waitForEmptyOutbox(buyer.phone);

    runBeforeNextSend(buyer.phone, proxy.dropReplies);
    const { id } = await buyer.sendText(seller, 'Still available?');
    await seller.waitForMessage({ text: 'Still available?' });
    await buyer.waitForMessage({ id, status: 'sending' });
    proxy.resetConnections();
    await buyer.sendText(seller, 'Thanks');
    await seller.waitForMessage({ text: 'Thanks' });

    expect(await seller.listTexts()).toEqual([
      'Hello',
      'Hi',
      'Still available?',
      'Thanks',
    ]);
  });
});

describe('offline', () => {
  it('starts a conversation and sends it in order after reconnecting', async () => {
    const [seller, buyer] = await fixture.startPair();
    buyer.phone.device.network.setOnline(false);
    await buyer.sendText(seller, 'First');
    await buyer.sendText(seller, 'Second');
    const queued = { status: 'sending', conversation: { transport: null } };
    expect(await buyer.listMessages()).toMatchObject([queued, queued]);

    buyer.phone.device.network.setOnline(true);
    await buyer.waitForMessage({ text: 'Second', status: 'sent' });
    await seller.waitForMessage({ text: 'Second' });

    expect(await seller.listTexts()).toEqual(['First', 'Second']);
  });

  it('sends a queued message after the app restarts', async () => {
    const [seller, buyer] = await fixture.startPair();
    await exchangeGreetings(buyer, seller);
    buyer.phone.device.network.setOnline(false);
    const { id } = await buyer.sendText(seller, 'On my way');

    await buyer.phone.restart();
    buyer.phone.device.network.setOnline(true);
    await buyer.waitForMessage({ id, status: 'delivered' });

    expect(await seller.listTexts()).toEqual(['Hello', 'Hi', 'On my way']);
  });

  it('fails a message after the outbox timeout and sends it on retry', async () => {
    const [seller, buyer] = await fixture.startPair();
    buyer.phone.device.network.setOnline(false);
    const { id } = await buyer.sendText(seller, 'Late');
    buyer.phone.device.clock.offsetMs = OUTBOX_TIMEOUT_MS + HOUR_MS;
    await buyer.phone.restart();
    await buyer.waitForMessage({
      status: 'failed',
      failureCode: 'NO_CONNECTION',
    });

    buyer.phone.device.network.setOnline(true);
    await buyer.phone.modules.messages.retryMessage(id);
    await seller.waitForMessage({ text: 'Late' });

    expect(await buyer.waitForMessage({ status: 'sent' })).toMatchObject({
      id,
      failureCode: null,
    });
  });
});

describe('order', () => {
  it('keeps B below A when the clock is corrected between them', async () => {
    const [seller, buyer] = await fixture.startPair();
    seller.phone.device.clock.offsetMs = HOUR_MS;
    await buyer.sendText(seller, 'A');
    await seller.waitForMessage({ text: 'A' });
    await seller.sendText(buyer, 'Reply');
    await buyer.waitForMessage({ text: 'Reply' });

    seller.phone.device.clock.offsetMs = 0;
    await buyer.sendText(seller, 'B');
    await seller.waitForMessage({ text: 'B' });

    expect(await seller.listTexts()).toEqual(['A', 'Reply', 'B']);
  });

  it('pages without a repeat or an omission while messages are added', async () => {
    const buyer = await fixture.startCorrespondent();
    const { messages } = buyer.phone.modules;
    buyer.phone.device.network.setOnline(false);
    const { id } = await messages.startConversation(
      buyer.persona.id,
      '+13055550123',
    );
    const texts = Array.from(
      { length: MESSAGE_PAGE_SIZE + 1 },
      (_, index) => `Message ${index}`,
    );
    for (const text of texts) {
      await messages.sendText(id, text);
    }

    const firstPage = await messages.listMessages(id);
    await messages.sendText(id, 'Added between pages');
    const lastPage = await messages.listMessages(id, firstPage.nextCursor);

    const listed = [...firstPage.messages, ...lastPage.messages];
    expect(listed.map(({ text }) => text).reverse()).toEqual(texts);
    expect(lastPage.nextCursor).toBeNull();
  });
});

describe('an undecryptable message', () => {
  const deleteSessions = ({ phone }) => phone.query('delete from peer_records');

  /** Leaves the seller with "Before" and a gap, both from an unaccepted buyer. */
  async function createGapFromStranger() {
    const [seller, buyer] = await fixture.startPair();
    await buyer.sendText(seller, 'Before');
    await seller.waitForMessage({ text: 'Before' });
    await deleteSessions(seller);
    const { id } = await buyer.sendText(seller, 'Lost');
    const gap = await seller.waitForMessage({ kind: 'gap' });
    await buyer.waitForMessage({ id, status: 'sent' });
    return { seller, buyer, gap };
  }

  it('is resent without any action in an accepted conversation', async () => {
    const [seller, buyer] = await fixture.startPair();
    await exchangeGreetings(buyer, seller);
    await deleteSessions(seller);

    await buyer.sendText(seller, 'First');
    await buyer.sendText(seller, 'Second');
    await buyer.waitForMessage({ text: 'First', status: 'delivered' });
    await buyer.waitForMessage({ text: 'Second', status: 'delivered' });

    expect(await seller.listTexts()).toEqual([
      'Hello',
      'Hi',
      'First',
      'Second',
    ]);
  });

  it('is not requested again from a stranger', async () => {
    const { seller, buyer } = await createGapFromStranger();
    seller.phone.device.network.setOnline(false);
    const { contentId } = await buyer.sendText(seller, 'Also lost');
    await waitForEmptyOutbox(buyer.phone);
    buyer.phone.device.network.setOnline(false);

    seller.phone.device.network.setOnline(true);
    await seller.waitForMessage({ contentId, kind: 'gap' });
    await waitForEmptyOutbox(seller.phone);

    expect(await fixture.countQueuedEnvelopes(buyer)).toBe(0);
  });

  it('fills its own gap once the stranger is accepted', async () => {
    const { seller, gap } = await createGapFromStranger();

    await seller.phone.modules.messages.acceptConversation(gap.conversationId);

    expect(await seller.waitForMessage({ text: 'Lost' })).toMatchObject({
      id: gap.id,
      kind: 'text',
    });
  });

  it.each([
    [
      'is 30 days old',
      `update messages set sent_at = sent_at - ${30 * DAY_MS + HOUR_MS}`,
    ],
    ['was already confirmed', 'update message_recipients set is_delivered = 1'],
    ['was deleted', 'update messages set deleted_at = sent_at'],
    [
      'was sent to another line',
      "update message_recipients set line_id = 'another'",
    ],
  ])('is not resent if it %s', async (_description, statement) => {
    const { seller, buyer, gap } = await createGapFromStranger();
    await buyer.phone.query(statement);

    await seller.phone.modules.messages.acceptConversation(gap.conversationId);
    await waitForEmptyOutbox(seller.phone);
    await waitUntil(
      async () => (await fixture.countQueuedEnvelopes(buyer)) === 0,
    );
    await waitForEmptyOutbox(buyer.phone);
    await buyer.sendText(seller, 'After');
    await seller.waitForMessage({ text: 'After' });

    expect(await seller.listTexts()).toEqual(['Before', '', 'After']);
  });
});
