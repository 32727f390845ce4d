import { z } from 'zod';
import { sql } from 'kysely';
import { MAX_RESEND_COUNT } from '../../../src/modules/sessions/resends';
import {
  generateLineKeys,
  serialiseLineKeys,
} from '../../../src/services/crypto/lineKeys';
import { parsePeerRecord } from '../../../src/services/crypto/sessions/state';
import { setUpSessionPhones } from '../../support/sessionPhone';
import { waitUntil } from '../../support/waitUntil';

const fixture = setUpSessionPhones();
const { queryServer } = fixture;

let seller;
let buyer;

/** Removes the last byte of each envelope that waits for `recipient`. */
const corruptEnvelopes = recipient =>
  queryServer(sql`
    update envelopes set body = substring(body for length(body) - 1)
    where recipient_line_id = ${recipient.peer.lineId}`);

async function expectNoResendRequest() {
  await buyer.waitForEmptyOutbox();
  expect(
    await queryServer(
      sql`select 1 from envelopes where sender_line_id = ${buyer.peer.lineId} and event_name = 'status'`,
    ),
  ).toEqual([]);
}

/** Leaves the seller offline, so that any request from the buyer stays in the server's queue. */
async function deliverUnreadable(send) {
  buyer.disconnect();
  await send();
  seller.disconnect();
  await buyer.reconnect();
  await waitUntil(() => buyer.gaps.length > 0);
}

const deliverCorrupted = (overrides = {}) =>
  deliverUnreadable(async () => {
    await seller.sendText(buyer, 'Forty', overrides);
    await corruptEnvelopes(buyer);
  });

async function countEnqueuedItems({ phone }) {
  const [row] = await phone.query(
    "select seq from sqlite_sequence where name = 'outbox_items'",
  );
  return row?.seq ?? 0;
}

beforeEach(async () => {
  ({ seller, buyer } = fixture);
  await seller.sendText(buyer, 'For sale');
  await buyer.waitForText('For sale');
  await buyer.sendText(seller, 'How much?');
  await seller.waitForText('How much?');
  buyer.received.length = 0;
});

test('a phone that lost its sessions gets its backlog under the same ids, with one handshake', async () => {
  buyer.disconnect();
  await buyer.eraseSessionState();
  const expected = [];
  for (const text of ['Forty', 'Or thirty', 'Collect today']) {
    expected.push({
      contentId: (await seller.sendText(buyer, text)).contentId,
      text,
    });
  }

  await buyer.reconnect();

  await buyer.waitForText('Collect today');
  expect(buyer.received).toEqual(expected);
  const [{ record }] = await buyer.phone.query(
    'select record from peer_records',
  );
  expect(parsePeerRecord(record).sessions).toHaveLength(1);
});

test('a message arrives even if its sender cannot decrypt the resend request', async () => {
  await deliverUnreadable(async () => {
    await buyer.eraseSessionState();
    await seller.sendText(buyer, 'Forty');
  });
  await buyer.waitForEmptyOutbox();
  await seller.eraseSessionState();

  await seller.reconnect();

  await buyer.waitForText('Forty');
  expect(seller.gaps).toEqual([]);
});

test('requests stop when every envelope in both directions is corrupted', async () => {
  await deliverCorrupted();

  for (let resendCount = 1; resendCount <= MAX_RESEND_COUNT; resendCount++) {
    for (const [sender, recipient] of [
      [buyer, seller],
      [seller, buyer],
    ]) {
      await waitUntil(
        async () => (await countEnqueuedItems(sender)) === resendCount,
      );
      await sender.waitForEmptyOutbox();
      sender.disconnect();
      await corruptEnvelopes(recipient);
      await recipient.reconnect();
    }
  }

  await waitUntil(() => buyer.gaps.length > MAX_RESEND_COUNT);
  await buyer.waitForEmptyOutbox();
  expect(await countEnqueuedItems(buyer)).toBe(MAX_RESEND_COUNT);
});

test('no request is sent when the policy refuses', async () => {
  buyer.settings.mayRequestResend = false;

  await deliverCorrupted();

  await expectNoResendRequest();
});

test('the policy can tell an undecryptable receipt from a message', async () => {
  await deliverCorrupted({ eventName: 'status' });

  expect(buyer.gaps).toMatchObject([{ eventName: 'status' }]);
});

test('content of an unknown type leaves a gap and no request', async () => {
  await deliverUnreadable(() =>
    seller.sendText(buyer, '', { content: { type: 'poll' } }),
  );

  await expectNoResendRequest();
});

test('content whose handler throws leaves a gap and no request', async () => {
  const handlerError = new Error('handler failed');
  buyer.phone.modules.sessions.onContent('faulty', z.any(), () =>
    Promise.reject(handlerError),
  );

  await deliverUnreadable(() =>
    seller.sendText(buyer, '', { content: { type: 'faulty' } }),
  );

  await waitUntil(() => buyer.phone.reportedErrors.pop() === handlerError);
  await expectNoResendRequest();
});

test('a message from another identity on the same line is refused', async () => {
  await deliverUnreadable(async () => {
    const keys = serialiseLineKeys(
      generateLineKeys(seller.phone.device.sodium),
    );
    await seller.phone.query('update lines set keys = ?', [keys]);
    await seller.phone.query('delete from peer_records');
    await seller.sendText(buyer, 'Pay this account');
  });

  expect(buyer.received).toEqual([]);
  await expectNoResendRequest();
});
