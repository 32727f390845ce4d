import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { z } from 'zod';
import { DAY_MS } from '../../../common/clock';
import {
  MIN_ONE_TIME_PREKEYS,
  MIN_ROTATION_INTERVAL_MS,
  REPLACED_PREKEY_RETENTION_MS,
  ROTATION_JITTER_MS,
} from '../../../src/modules/sessions/prekeyPublisher';
import { MAX_PLAINTEXT_BYTES } from '../../../src/modules/sessions/transmitter';
import { setUpSessionPhones } from '../../support/sessionPhone';
import { waitUntil } from '../../support/waitUntil';

const fixture = setUpSessionPhones();

const { queryServer } = fixture;

const waitForTopUp = ({ peer }) =>
  waitUntil(async () => {
    const prekeys = await queryServer(
      sql`select 1 from one_time_prekeys where line_id = ${peer.lineId} and not is_claimed`,
    );
    return prekeys.length >= 3 * MIN_ONE_TIME_PREKEYS;
  });

describe('sending', () => {
  test('concurrent first sends in both directions all decrypt', async () => {
    const { seller, buyer } = fixture;
    const texts = Array.from({ length: 8 }, (_, index) => `Text ${index}`);

    await Promise.all(
      texts.flatMap(text => [
        seller.sendText(buyer, text),
        buyer.sendText(seller, text),
      ]),
    );

    for (const { received, gaps } of [seller, buyer]) {
      await waitUntil(() => received.length === texts.length);
      expect(received.map(({ text }) => text).sort()).toEqual(texts);
      expect(gaps).toEqual([]);
    }
  });

  test('a retry repeats the envelope of the failed attempt', async () => {
    const { seller, buyer } = fixture;
    const id = randomUUID();
    buyer.disconnect();
    await seller.sendText(buyer, 'For sale');
    seller.disconnect();
    await expect(seller.sendText(buyer, 'Sold', { id })).rejects.toMatchObject({
      code: 'NO_CONNECTION',
    });
    const [pending] = await seller.phone.query(
      'select id, body from pending_envelopes',
    );

    await seller.reconnect();
    await seller.sendText(buyer, 'Sold', { id });

    const [queued] = await queryServer(
      sql`select body from envelopes where id = ${pending.id}`,
    );
    expect(queued.body.toString('base64')).toBe(pending.body);
    expect(
      await seller.phone.query('select id from pending_envelopes'),
    ).toEqual([]);
  });

  test('content fits an envelope up to the limit and is refused past it', async () => {
    const { seller, buyer } = fixture;
    const text = 'x'.repeat(
      MAX_PLAINTEXT_BYTES - JSON.stringify({ type: 'probe', text: '' }).length,
    );

    await seller.sendText(buyer, text);

    await buyer.waitForText(text);
    await expect(seller.sendText(buyer, `${text}x`)).rejects.toMatchObject({
      code: 'PAYLOAD_TOO_LARGE',
    });
  });

  test('a missing peer does not stop the others', async () => {
    const { seller, buyer } = fixture;
    const peers = [{ lineId: randomUUID(), e164: '+12025550199' }, buyer.peer];

    const { results } = await seller.sendText(buyer, 'For sale', { peers });

    expect(results).toEqual(['RECIPIENT_UNAVAILABLE', 'accepted']);
  });

  test('nothing is sent to a prekey that the server substituted', async () => {
    const { seller, buyer } = fixture;
    await waitForTopUp(buyer);
    await queryServer(sql`
      update one_time_prekeys
      set public_key = (select signed_prekey ->> 'publicKey' from signed_prekeys where line_id = ${seller.peer.lineId})
      where line_id = ${buyer.peer.lineId} and kind = 'signed'`);

    const { results } = await seller.sendText(buyer, 'For sale');

    expect(results).toEqual(['IDENTITY_MISMATCH']);
  });
});

test("ratchet state rolls back with a failed handler's writes", async () => {
  const { seller, buyer } = fixture;
  const handlerError = new Error('handler failed');
  buyer.phone.modules.sessions.onContent('probe', z.any(), () =>
    Promise.reject(handlerError),
  );

  await seller.sendText(buyer, 'For sale');

  await waitUntil(() => buyer.phone.reportedErrors.pop() === handlerError);
  expect(await buyer.phone.query('select 1 from peer_records')).toEqual([]);
});

test('both sides compute the same safety number', async () => {
  const { seller, buyer } = fixture;
  await seller.sendText(buyer, 'For sale');
  await buyer.waitForText('For sale');

  const safetyNumber = await seller.phone.modules.sessions.getSafetyNumber(
    seller.peer.lineId,
    buyer.peer,
  );

  expect(safetyNumber).toMatch(/^\d{5}( \d{5}){11}$/);
  expect(
    await buyer.phone.modules.sessions.getSafetyNumber(
      buyer.peer.lineId,
      seller.peer,
    ),
  ).toBe(safetyNumber);
});

test('deleting a persona deletes its sessions and prekeys', async () => {
  const { seller, buyer } = fixture;
  await seller.sendText(buyer, 'For sale');

  await seller.phone.modules.personas.deletePersona(seller.personaId);

  expect(
    await seller.phone.query(
      'select 1 from peer_records union select 1 from prekeys',
    ),
  ).toEqual([]);
});

describe('prekeys', () => {
  const listPrekeyIds = async (user, condition) =>
    (await user.phone.query(`select id from prekeys where ${condition}`)).map(
      ({ id }) => id,
    );

  async function advanceTime(user, durationMs) {
    fixture.server.clock.advance(durationMs);
    await user.reconnect();
    await user.phone.modules.sessions.publishPrekeys(user.peer.lineId);
  }

  test('used one-time prekeys are deleted and replaced', async () => {
    const { seller, buyer } = fixture;
    await waitForTopUp(buyer);
    const initialIds = await listPrekeyIds(buyer, 'is_one_time');

    await seller.sendText(buyer, 'For sale');
    await buyer.waitForText('For sale');
    await waitForTopUp(buyer);

    const currentIds = await listPrekeyIds(buyer, 'is_one_time');
    expect(initialIds.filter(id => !currentIds.includes(id))).toHaveLength(3);
  });

  test('a handshake made before a rotation decrypts after it', async () => {
    const { seller, buyer } = fixture;
    buyer.disconnect();
    await seller.sendText(buyer, 'Lost');
    await queryServer(sql`delete from envelopes`);
    await advanceTime(buyer, MIN_ROTATION_INTERVAL_MS + ROTATION_JITTER_MS);
    expect(
      await listPrekeyIds(buyer, 'not is_one_time and replaced_at'),
    ).toHaveLength(2);

    await seller.sendText(buyer, 'For sale');

    await buyer.waitForText('For sale');
    expect(buyer.gaps).toEqual([]);
  });

  test('replaced secrets are deleted once no envelope can need them', async () => {
    const { buyer } = fixture;
    const [initialId] = await listPrekeyIds(buyer, 'not is_one_time');
    await advanceTime(buyer, MIN_ROTATION_INTERVAL_MS + ROTATION_JITTER_MS);

    await advanceTime(buyer, REPLACED_PREKEY_RETENTION_MS - DAY_MS);
    expect(await listPrekeyIds(buyer, 'true')).toContain(initialId);

    await advanceTime(buyer, 2 * DAY_MS);
    expect(await listPrekeyIds(buyer, 'true')).not.toContain(initialId);
  });
});
