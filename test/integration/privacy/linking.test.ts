import { randomBytes } from 'node:crypto';
import { prekeyEndpoints } from '../../../common/wire/prekeys';
import { assignAnyNumber } from '../../../dev/phone/assignAnyNumber';
import { createApiAccount } from '../../support/apiAccount';
import { findPlaintexts } from '../../support/findPlaintexts';
import { interceptSends } from '../../support/messages/sendFaults';
import {
  exchangeItems,
  fillSettings,
} from '../../support/privacy/featureSteps';
import { findLinks } from '../../support/privacy/findLinks';
import { MARKERS } from '../../support/privacy/markers';
import { createParty, setUpScenario } from '../../support/privacy/scenario';
import { readPhoneTables } from '../../support/privacy/snapshots';
import {
  recordCarrierTraffic,
  startRecordingProxy,
} from '../../support/privacy/traffic';

const OBSERVERS = ['appUser', 'carrier', 'mailRecipient'];

const scenario = setUpScenario();
const transcripts = {};
let contact, stranger, proxy, stopRecording, currentTranscript, firstParty;

/** The contact's decrypted mail. Messages are recorded as they are encrypted. */
async function listContactMailRows() {
  const { mail } = contact.phone.modules;
  await mail.syncMail();
  for (const { id } of (await mail.listMails(contact.persona.id, 'inbox'))
    .mails) {
    await mail.loadContent(id);
  }
  const tables = await readPhoneTables(contact.phone);
  return [...tables.mails, ...tables.mail_bodies, ...tables.mail_pinned_keys];
}

/** Takes `party` through every feature, and returns all that each observer got. */
async function recordTranscript(party) {
  const { backend } = scenario;
  const earlierMailRows = await listContactMailRows();
  currentTranscript = { appUser: '', carrier: '' };
  const decryptedItems = [];
  const restoreSends = interceptSends(party.phone, (outgoing, send) => {
    decryptedItems.push(JSON.stringify(outgoing.content));
    return send(outgoing);
  });

  await stranger.request(prekeyEndpoints.claimBundle, {
    params: { lineId: party.lineId },
  });
  await exchangeItems({ backend, party, contact });
  await scenario.waitUntilIdle();

  restoreSends();
  const mailRows = (await listContactMailRows()).filter(
    row => !earlierMailRows.includes(row),
  );
  return {
    appUser: [currentTranscript.appUser, ...decryptedItems, ...mailRows].join(
      '\n',
    ),
    carrier: currentTranscript.carrier,
    mailRecipient: Object.values(backend.outside.mail.relayedMails.at(-1)).join(
      '\n',
    ),
  };
}

async function changeNumberAndAddress(party) {
  const { addresses, numbers, personas } = party.phone.modules;
  const { id } = party.persona;
  await assignAnyNumber(numbers, id, 'US');
  await addresses.assignAddress(id, {
    localPart: addresses.suggestLocalPart(),
    expiresAt: null,
  });
  const { number, address } = await personas.getPersona(id);
  return {
    ...party,
    e164: number.e164,
    lineId: number.lineId,
    address: address.address,
  };
}

beforeAll(async () => {
  const { backend, phone } = scenario;
  currentTranscript = { appUser: '', carrier: '' };
  proxy = await startRecordingProxy(backend.serverUrl, text => {
    currentTranscript.appUser += text;
  });
  stopRecording = recordCarrierTraffic(backend, text => {
    currentTranscript.carrier += text;
  });
  contact = await scenario.startContact(proxy.url);
  stranger = await createApiAccount({ url: proxy.url, clock: backend.clock });
  firstParty = await createParty(phone);
  await fillSettings({ party: firstParty });

  // The other account comes second, so that it shares any time that the first run shares with a later one.
  transcripts.first = await recordTranscript(firstParty);
  transcripts.otherAccount = await recordTranscript(
    await createParty(await scenario.startPhone()),
  );
  transcripts.otherPersona = await recordTranscript(await createParty(phone));
  transcripts.changed = await recordTranscript(
    await changeNumberAndAddress(firstParty),
  );
}, 240_000);

afterAll(() => {
  stopRecording();
  proxy.close();
});

describe.each(OBSERVERS)('%s', observer => {
  const findLinksToFirst = (transcript, suffix = '') =>
    findLinks(
      transcripts.first[observer] + suffix,
      transcript[observer] + suffix,
      transcripts.otherAccount[observer],
    );

  test('cannot link two personas of one account', () => {
    expect(findLinksToFirst(transcripts.otherPersona)).toEqual([]);
  });

  test('cannot link a persona across a change of number and address', () => {
    expect(findLinksToFirst(transcripts.changed)).toEqual([]);
  });

  test('gets no persona name, note, id, contact name or card', () => {
    const { personaName, personaNote, contactName, cardLabel, cardToken } =
      MARKERS;
    const privateTexts = [
      personaName,
      personaNote,
      contactName,
      cardLabel,
      cardToken,
      firstParty.persona.id,
    ];

    expect(findPlaintexts(transcripts.first[observer], privateTexts)).toEqual(
      [],
    );
  });

  test('would notice a shared header', () => {
    expect(findLinksToFirst(transcripts.otherPersona, '\nX-Id: 7')).toEqual([
      'X-Id: 7',
    ]);
  });
});

describe('positive controls', () => {
  test.each([
    [
      'appUser',
      [
        'message.new',
        'call.incoming',
        'signedPrekey',
        'inboxPublicKey',
        'groupState',
        MARKERS.sentMailBody,
      ],
    ],
    ['carrier', ['submit_sm', 'MM4_forward.REQ', 'INVITE sip:']],
    ['mailRecipient', ['DKIM-Signature', 'Message-ID']],
  ])('the transcript of %s holds %j', (observer, texts) => {
    expect(findPlaintexts(transcripts.first[observer], texts)).toEqual(texts);
  });

  test('a persona is linked to itself by its line id and number', () => {
    const { first, otherAccount } = transcripts;

    expect(
      findLinks(first.appUser, first.appUser, otherAccount.appUser),
    ).toEqual(expect.arrayContaining([firstParty.lineId, firstParty.e164]));
  });

  test('a key is found at different offsets of two envelopes', () => {
    const key = randomBytes(16);
    const buildEnvelope = offset =>
      Buffer.concat([randomBytes(offset), key, randomBytes(32)]).toString(
        'base64',
      );

    expect(findLinks(buildEnvelope(1), buildEnvelope(2), '')).toContain(
      key.toString('hex'),
    );
  });
});
