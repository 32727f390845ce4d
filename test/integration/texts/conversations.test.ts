import fc from 'fast-check';
import sharp from 'sharp';
import { UNREACHABLE_NUMBER } from '../../../dev/outside/texts/types';
import { SENDER_LIMIT } from '../../../server/src/modules/texts/incoming/delivery';
import { REASSEMBLY_TIMEOUT_MS } from '../../../server/src/modules/texts/incoming/reassembly';
import { buildSegmentFields } from '../../../server/src/services/smpp/messages';
import { dumpRows } from '../../support/databaseRows';
import { findPlaintexts } from '../../support/findPlaintexts';
import {
  MOBILE,
  OTHER_MOBILE,
  setUpTextPhone,
} from '../../support/textPhoneFixture';
import { waitUntil } from '../../support/waitUntil';

const LONG_TEXT = ['first ', 'second ', 'third ']
  .map(word => word.repeat(30).slice(0, 153))
  .join('');

let backend, carrier, proxy, phone, persona, photoBytes;
const {
  deliverMms,
  deliverText,
  listCarrierMessages,
  listMessages,
  sendMessage,
  switchPersona,
  waitForMessages,
} = setUpTextPhone(
  state => ({ backend, carrier, proxy, phone, persona } = state),
);

beforeAll(async () => {
  photoBytes = await sharp({
    create: { width: 40, height: 30, channels: 3, background: 'green' },
  })
    .jpeg()
    .toBuffer();
});

const fetchUsedCount = async () =>
  (await phone.modules.credit.fetchUsage()).textsUsed;

async function deliverSegments(segments) {
  for (const segment of segments) {
    await carrier.sms.deliverPdu({
      ...segment,
      source_addr: MOBILE,
      destination_addr: persona.number.e164,
    });
  }
}

describe('sending', () => {
  test('a reply in the carrier’s format joins the thread', async () => {
    const { conversationId } = await sendMessage('(303) 555-0142', {
      text: 'Hello',
    });
    await waitForMessages([{ status: 'delivered' }]);

    await deliverText('13035550142', 'ça va 😀');

    await waitForMessages([
      { conversation: { transport: 'plain' } },
      { text: 'ça va 😀', sender: MOBILE, conversationId },
    ]);
  });

  test('a lost acknowledgement gives one text and one charge', async () => {
    await sendMessage(MOBILE, { text: 'Hello' });
    await waitForMessages([{ status: 'delivered' }]);
    const usedCount = await fetchUsedCount();
    const { credit } = backend.server.modules;
    const { chargeText } = credit;
    jest.spyOn(credit, 'chargeText').mockImplementationOnce((...parameters) => {
      proxy.dropReplies();
      return chargeText(...parameters);
    });

    await sendMessage(MOBILE, { text: 'Still available?' });
    await waitUntil(() => listCarrierMessages().length === 2);
    proxy.resetConnections();
    await sendMessage(MOBILE, { text: 'Thanks' });

    await waitForMessages(Array(3).fill({ status: 'delivered' }));
    expect(listCarrierMessages().map(message => message.text)).toEqual([
      'Hello',
      'Still available?',
      'Thanks',
    ]);
    expect(await fetchUsedCount()).toBe(usedCount + 2);
  });

  test('an undeliverable text fails with its reason and is given back', async () => {
    const usedCount = await fetchUsedCount();

    await sendMessage(UNREACHABLE_NUMBER, { text: 'Hello' });

    await waitForMessages([
      { status: 'failed', failureCode: 'TEXT_UNDELIVERABLE' },
    ]);
    expect(await fetchUsedCount()).toBe(usedCount);
  });

  test('a photo goes over MM4', async () => {
    const file = await phone.modules.media.importFile(persona.id, {
      bytes: photoBytes,
    });

    await sendMessage(MOBILE, { text: 'The bike', fileId: file.id });

    await waitForMessages([{ status: 'delivered' }]);
    expect(listCarrierMessages()).toMatchObject([
      {
        protocol: 'MMS',
        text: 'The bike',
        files: [{ contentType: 'image/jpeg' }],
      },
    ]);
  });

  test('a location goes as coordinates with a map link', async () => {
    await sendMessage(MOBILE, {
      location: { latitude: 51.5, longitude: -0.12 },
    });

    await waitForMessages([{ status: 'delivered' }]);
    expect(listCarrierMessages()[0].text).toMatch(
      /^51\.50000, -0\.12000\nhttps:.*mlat=51\.50000/,
    );
  });

  test('a mixed group reaches its app user internally and uncharged', async () => {
    const member = await phone.createPersona({ name: 'Dating' });
    const usedCount = await fetchUsedCount();

    await sendMessage([MOBILE, member.number.e164], { text: 'Hello both' });

    await waitForMessages([{ status: 'delivered' }]);
    await waitForMessages(
      [
        {
          text: 'Hello both',
          conversation: { transport: 'plain', isGroup: true },
        },
      ],
      member,
    );
    expect(listCarrierMessages()).toMatchObject([
      { to: MOBILE, members: [MOBILE, member.number.e164].sort() },
    ]);
    expect(await fetchUsedCount()).toBe(usedCount + 1);
  });

  test('a number without MMS sends a group as separate texts', async () => {
    await switchPersona({ country: 'GB' });

    await sendMessage([MOBILE, OTHER_MOBILE], { text: 'Hello' });

    await waitForMessages([{ status: 'delivered' }]);
    expect(listCarrierMessages().map(message => message.protocol)).toEqual([
      'SMS',
      'SMS',
    ]);
  });
});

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

describe('screening', () => {
  const waitForVerdict = expected =>
    waitUntil(async () =>
      expect(
        await backend.server.modules.screening.screenParty({
          personaId: persona.id,
          parties: [{ kind: 'number', value: MOBILE }],
        }),
      ).toBe(expected),
    );

  test('nothing from a blocked sender is stored', async () => {
    await phone.modules.contacts.blockParty(persona.id, MOBILE);
    await waitForVerdict('blocked');
    const { media, relay } = backend.server.modules;
    const spies = [
      jest.spyOn(relay, 'enqueueSealedItem'),
      jest.spyOn(media, 'storeUpload'),
    ];

    await deliverText(MOBILE, 'Hello');
    await deliverText(MOBILE, LONG_TEXT);
    await deliverMms({
      files: [{ contentType: 'image/jpeg', bytes: photoBytes }],
    });

    expect(spies.flatMap(spy => spy.mock.calls)).toEqual([]);
  });

  test('a stranger’s group text is held silently under contacts-only', async () => {
    await phone.modules.contacts.setSwitches(persona.id, {
      contactsOnly: true,
    });
    await waitForVerdict('held');

    await deliverMms({
      to: [persona.number.e164, OTHER_MOBILE],
      text: 'Hello all',
    });

    await waitForMessages([{ conversation: { isGroup: true, isHeld: true } }]);
    expect(await phone.device.notifier.listDisplayed()).toEqual([]);
  });
});
