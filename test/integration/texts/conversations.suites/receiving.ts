import fc from 'fast-check';
import { SENDER_LIMIT } from '../../../../server/src/modules/texts/incoming/delivery';
import { REASSEMBLY_TIMEOUT_MS } from '../../../../server/src/modules/texts/incoming/reassembly';
import { buildSegmentFields } from '../../../../server/src/services/smpp/messages';
import { dumpRows } from '../../../support/databaseRows';
import { findPlaintexts } from '../../../support/findPlaintexts';
import { MOBILE } from '../../../support/textPhoneFixture';
import { waitUntil } from '../../../support/waitUntil';
import {
  backend,
  carrier,
  deliverMms,
  deliverText,
  listMessages,
  LONG_TEXT,
  persona,
  phone,
  photoBytes,
  switchPersona,
  waitForMessages,
} from './fixture';

async function deliverSegments(segments) {
  for (const segment of segments) {
    await carrier.sms.deliverPdu({
      ...segment,
      source_addr: MOBILE,
      destination_addr: persona.number.e164,
    });
  }
}

describe('receiving', () => {
  test('names and short codes get a thread each, with no way to reply', async () => {
    await switchPersona({ country: 'GB' });
    const parties = ['MyBank', 'Parcels', '8080'];

    for (const party of parties) {
      await deliverText(party, 'Your code is 4321');
    }

    await waitForMessages(
      parties.map(party => ({
        conversation: {
          members: [{ party }],
          transport: 'plain',
          closedReason: 'receiveOnly',
        },
      })),
    );
  });

  test('the text after a NUL character is kept', async () => {
    await deliverText(MOBILE, 'Your code\0 is 4321');

    await waitForMessages([{ text: 'Your code is 4321' }]);
  });

  test('the same text sent twice shows twice', async () => {
    await deliverText(MOBILE, 'ok');
    await deliverText(MOBILE, 'ok');

    await waitForMessages([{ text: 'ok' }, { text: 'ok' }]);
  });

  test('a text repeated after a lost answer shows once', async () => {
    carrier.sms.loseNextAnswer();

    await deliverText(MOBILE, 'ok');
    await deliverText(MOBILE, 'next');

    await waitForMessages([{ text: 'ok' }, { text: 'next' }]);
  });

  test('parts 1, 3 and 2 make one message', async () => {
    const [first, second, third] = buildSegmentFields(LONG_TEXT, 1);

    await deliverSegments([first, third, second]);

    await waitForMessages([{ text: LONG_TEXT, isIncomplete: false }]);
  });

  test('the segments of two texts are joined in any order', async () => {
    const texts = [LONG_TEXT, 'é😀ç'.repeat(40)];
    const segments = texts.flatMap((text, reference) =>
      buildSegmentFields(text, reference),
    );
    const orders = fc.sample(
      fc.shuffledSubarray(segments, { minLength: segments.length }),
      { seed: 4, numRuns: 6 },
    );

    await deliverSegments(orders.flat());

    await waitUntil(async () =>
      expect(
        (await listMessages()).map(message => message.text).sort(),
      ).toEqual(orders.flatMap(() => texts).sort()),
    );
  });

  test('a text whose second part never comes is shown as incomplete', async () => {
    const [first, , third] = buildSegmentFields(LONG_TEXT, 1);
    await deliverSegments([first, third]);

    backend.clock.advance(REASSEMBLY_TIMEOUT_MS);
    await backend.server.context.jobs.runNow('releaseIncompleteTexts');

    await waitForMessages([
      {
        text: `${LONG_TEXT.slice(0, 153)}[…]${LONG_TEXT.slice(306)}`,
        isIncomplete: true,
      },
    ]);
  });

  test('a waiting segment is unreadable at rest', async () => {
    await deliverSegments(buildSegmentFields(LONG_TEXT, 1).slice(0, 1));

    const dump = (await dumpRows(backend.server.context.database)).join('\n');

    expect(dump).toContain('text_segments: ');
    expect(
      findPlaintexts(dump + backend.logLines.join(), [
        'first first',
        MOBILE.slice(1),
      ]),
    ).toEqual([]);
  });

  test('a picture addressed only to the persona lands in the one-to-one thread', async () => {
    await deliverMms({
      files: [{ contentType: 'image/jpeg', bytes: photoBytes }],
    });

    await waitForMessages([
      {
        kind: 'photo',
        conversation: { isGroup: false, members: [{ party: MOBILE }] },
      },
    ]);
    const [{ fileId }] = await listMessages();
    await phone.modules.media.downloadFile(fileId);
    expect(Buffer.from(await phone.modules.media.readBytes(fileId))).toEqual(
      photoBytes,
    );
  });

  test('a repeated MM4 request is answered twice and shown once', async () => {
    await deliverMms({ text: 'Hello', messageId: 'repeated' });
    await deliverMms({ text: 'Hello', messageId: 'repeated' });
    await deliverText(MOBILE, 'next');

    await waitForMessages([{ text: 'Hello' }, { text: 'next' }]);
    expect(carrier.mms.responses.slice(-2)).toMatchObject(
      Array(2).fill({ messageId: 'repeated', status: 'Ok' }),
    );
  });

  test('one sender’s flood is deferred without keeping others out', async () => {
    const { config, rateLimits } = backend.server.context;
    await rateLimits.consume(SENDER_LIMIT, persona.number.lineId + MOBILE, {
      count: SENDER_LIMIT.maxCount * config.RATE_LIMIT_MULTIPLIER,
    });

    await expect(deliverText(MOBILE, 'again')).rejects.toThrow(
      'command_status 100',
    );
    await deliverText('MyBank', 'Your code is 4321');

    await waitForMessages([{ sender: 'MyBank' }]);
  });
});
