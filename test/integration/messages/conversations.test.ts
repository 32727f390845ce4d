import { MAX_MESSAGE_LENGTH } from '../../../common/limits';
import {
  createCorrespondent,
  exchangeGreetings,
  waitForEmptyOutbox,
} from '../../support/correspondent';
import { assignAnyNumber } from '../../../dev/phone/assignAnyNumber';
import { setUpMessagingFixture } from '../../support/messagingFixture';
import { waitUntil } from '../../support/waitUntil';

const OUTSIDE_PARTY = { e164: '+13055550123' };

const fixture = setUpMessagingFixture();

describe('starting a conversation', () => {
  it('reads a national format in the country of the persona', async () => {
    const seller = await fixture.startCorrespondent({ country: 'FR' });

    const { members } = await seller.phone.modules.messages.startConversation(
      seller.persona.id,
      '06 39 98 12 34',
    );

    expect(members).toEqual([{ party: '+33639981234', lineId: null }]);
  });

  it('uses one conversation however the number is typed', async () => {
    const seller = await fixture.startCorrespondent();

    await seller.sendText({ e164: '(305) 555-0123' }, 'First');
    await seller.sendText({ e164: '\u2068+1 305-555-0123\u2069' }, 'Second');

    expect(await seller.listConversations()).toHaveLength(1);
  });

  it('names the reason why a number cannot be written to', async () => {
    const seller = await fixture.startCorrespondent();

    const codes = await Promise.all(
      ['911', '8080', 'bike', seller.e164].map(e164 =>
        seller.sendText({ e164 }, 'Hello').catch(error => error.code),
      ),
    );

    expect(codes).toEqual([
      'EMERGENCY_NUMBER',
      'SHORT_CODE',
      'INVALID_NUMBER',
      'OWN_NUMBER',
    ]);
  });

  it('refuses blank and oversized text', async () => {
    const seller = await fixture.startCorrespondent();

    const codes = await Promise.all(
      [' \n', 'a'.repeat(MAX_MESSAGE_LENGTH + 1)].map(text =>
        seller.sendText(OUTSIDE_PARTY, text).catch(error => error.code),
      ),
    );

    expect(codes).toEqual(['INVALID_REQUEST', 'PAYLOAD_TOO_LARGE']);
    expect(await seller.listConversations()).toEqual([]);
  });

  it('fails a text to an outside number on a server with no carrier', async () => {
    const seller = await fixture.startCorrespondent();

    await seller.sendText(OUTSIDE_PARTY, 'Hello');

    expect(await seller.waitForMessage({ status: 'failed' })).toMatchObject({
      failureCode: 'TEXTING_UNAVAILABLE',
      conversation: { transport: 'plain' },
    });
  });
});

describe('the conversation list', () => {
  it('puts the most recently active conversation first', async () => {
    const [seller, buyer] = await fixture.startPair();
    await seller.sendText(buyer, 'First');
    await buyer.waitForMessage({ text: 'First' });
    await seller.sendText(OUTSIDE_PARTY, 'Second');

    await buyer.sendText(seller, 'Third');
    await seller.waitForMessage({ text: 'Third' });

    expect(await seller.listConversations()).toMatchObject([
      { lastMessage: { text: 'Third' }, unreadCount: 1 },
      { lastMessage: { text: 'Second' }, unreadCount: 0 },
    ]);
  });

  it('counts unread messages by persona until they are read', async () => {
    const [seller, buyer] = await fixture.startPair();
    const { messages } = seller.phone.modules;
    await buyer.sendText(seller, 'First');
    await buyer.sendText(seller, 'Second');
    const { conversationId } = await seller.waitForMessage({ text: 'Second' });
    expect(await messages.getUnreadCounts()).toEqual({
      [seller.persona.id]: 2,
    });

    await messages.markConversationRead(conversationId);

    expect(await messages.getUnreadCounts()).toEqual({
      [seller.persona.id]: 0,
    });
  });

  it('never sends the queued messages of a deleted conversation', async () => {
    const [seller, buyer] = await fixture.startPair();
    buyer.phone.device.network.setOnline(false);
    const { conversationId } = await buyer.sendText(seller, 'Cancelled');

    await buyer.phone.modules.messages.deleteConversation(conversationId);
    buyer.phone.device.network.setOnline(true);
    await waitForEmptyOutbox(buyer.phone);
    await buyer.sendText(seller, 'Kept');
    await seller.waitForMessage({ text: 'Kept' });

    expect(await seller.listTexts()).toEqual(['Kept']);
  });
});

describe('a stranger', () => {
  it('is readable at once and gets no receipt', async () => {
    const [seller, stranger] = await fixture.startPair();
    seller.phone.device.network.setOnline(false);
    await stranger.sendText(seller, 'Still available?');
    await stranger.waitForMessage({ status: 'sent' });
    stranger.phone.device.network.setOnline(false);

    seller.phone.device.network.setOnline(true);
    await seller.waitForMessage({ text: 'Still available?' });
    await waitForEmptyOutbox(seller.phone);

    expect(await fixture.countQueuedEnvelopes(stranger)).toBe(0);
  });

  it('gets the withheld receipts in one envelope once accepted', async () => {
    const [seller, stranger] = await fixture.startPair();
    await stranger.sendText(seller, 'First');
    await stranger.sendText(seller, 'Second');
    const { conversationId } = await seller.waitForMessage({ text: 'Second' });
    stranger.phone.device.network.setOnline(false);

    await seller.phone.modules.messages.acceptConversation(conversationId);
    await waitForEmptyOutbox(seller.phone);

    expect(await fixture.countQueuedEnvelopes(stranger)).toBe(1);
    stranger.phone.device.network.setOnline(true);
    await stranger.waitForMessage({ text: 'First', status: 'delivered' });
    await stranger.waitForMessage({ text: 'Second', status: 'delivered' });
  });
});

describe('message identity', () => {
  it('lets two personas of one account talk to each other', async () => {
    const seller = await fixture.startCorrespondent();
    const buyer = await createCorrespondent(seller.phone, { name: 'Buying' });

    await exchangeGreetings(seller, buyer);

    expect(await buyer.listMessages()).toMatchObject([
      { text: 'Hello', isOutgoing: false },
      { text: 'Hi', isOutgoing: true },
    ]);
  });

  it('keeps a message whose id another author reuses', async () => {
    const [seller, buyer] = await fixture.startPair();
    const { contentId } = await seller.sendText(buyer, 'The price is 200');

    await buyer.phone.modules.sessions.sendContent({
      id: contentId,
      eventName: 'message.new',
      senderLineId: buyer.lineId,
      peers: [{ lineId: seller.lineId, e164: seller.e164 }],
      content: {
        type: 'message',
        sequence: 2 ** 50,
        revision: 0,
        text: 'The price is 20',
      },
    });
    await seller.waitForMessage({ text: 'The price is 20' });

    expect(await seller.listMessages()).toMatchObject([
      { text: 'The price is 200', sender: seller.e164 },
      { text: 'The price is 20', sender: buyer.e164 },
    ]);
  });
});

describe('a line that is gone', () => {
  async function sendToDeletedPeer() {
    const [seller, buyer] = await fixture.startPair();
    await exchangeGreetings(buyer, seller);
    await seller.phone.modules.personas.deletePersona(seller.persona.id);
    await waitUntil(
      async () => !(await buyer.phone.modules.sessions.lookUpPeer(seller.e164)),
    );
    const { conversationId } = await buyer.sendText(seller, 'Still there?');
    const failedMessage = await buyer.waitForMessage({ status: 'failed' });
    return { seller, buyer, conversationId, failedMessage };
  }

  it('closes the conversation when the peer deleted their persona', async () => {
    const { buyer, conversationId, failedMessage } = await sendToDeletedPeer();

    expect(failedMessage).toMatchObject({
      conversation: { closedReason: 'peerUnavailable', transport: 'encrypted' },
    });
    await expect(
      buyer.phone.modules.messages.sendText(conversationId, 'Hello?'),
    ).rejects.toMatchObject({ code: 'RECIPIENT_UNAVAILABLE' });
  });

  it('replaces the closed conversation only when the user restarts it', async () => {
    const { seller, buyer, conversationId } = await sendToDeletedPeer();
    const { messages } = buyer.phone.modules;

    const started = await messages.startConversation(
      buyer.persona.id,
      seller.e164,
    );
    const restarted = await messages.restartConversation(
      buyer.persona.id,
      seller.e164,
    );

    expect(started.id).toBe(conversationId);
    expect(restarted.closedReason).toBeNull();
  });

  it('keeps history, read-only, after the persona changes its number', async () => {
    const [seller, buyer] = await fixture.startPair();
    await exchangeGreetings(buyer, seller);

    await assignAnyNumber(
      seller.phone.modules.numbers,
      seller.persona.id,
      'GB',
    );
    await seller.sendText(buyer, 'New number');
    await buyer.waitForMessage({ text: 'New number' });

    expect(await seller.listConversations()).toMatchObject([
      { closedReason: null, lastMessage: { text: 'New number' } },
      { closedReason: 'ownNumberChanged', lastMessage: { text: 'Hi' } },
    ]);
  });
});
