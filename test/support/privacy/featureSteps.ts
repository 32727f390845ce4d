// Together these steps take one persona, `party`, through every feature.
import { SECOND_MS } from '../../../common/clock';
import { RING_TIMEOUT_MS } from '../../../common/wire/calls';
import { pickFile } from '../attachments';
import { createMovie } from '../mediaFixtures';
import { runCommand } from '../recoveryFixture';
import { waitUntil } from '../waitUntil';
import { LOCATION, MARKERS, OUTSIDE_ADDRESS, OUTSIDE_NUMBER } from './markers';
import { waitForEmptyTable } from './scenario';

const MIN_GREETING_AMPLITUDE = 500;
const VOICEMAIL_SAMPLE_COUNT = 6000;

export const createMarkedMovie = (marker, handlerType = 'vide') =>
  createMovie({ handlerType, frame: Buffer.from(marker) });

const pickDocument = (party, marker) =>
  pickFile(
    party,
    { bytes: Buffer.from(marker), name: `${marker}.txt` },
    'documents',
  );

const waitForCallPhase = ({ phone }, phase) =>
  waitUntil(() =>
    expect(phone.modules.calls.getCall()).toMatchObject({ phase }),
  );

/** Until its leg is deleted, a phone counts as busy. */
const waitForCallsToEnd = backend => waitForEmptyTable(backend, 'callLegs');

export async function fillSettings({ party: { phone, persona } }) {
  const { cards, contacts, credit, mail, personas } = phone.modules;
  const { id, name, colour, expiresAt } = persona;
  await personas.updatePersona(id, {
    name,
    colour,
    expiresAt,
    note: MARKERS.personaNote,
  });
  await contacts.addContact(id, {
    name: MARKERS.contactName,
    number: OUTSIDE_NUMBER,
    email: OUTSIDE_ADDRESS,
  });
  await contacts.blockParty(id, `@${MARKERS.blockedDomain}.test`);
  await contacts.flushScreening();
  await cards.saveCard(id, {
    label: MARKERS.cardLabel,
    last4: '4242',
    tokenRef: MARKERS.cardToken,
  });
  await mail.saveDraft(
    await mail.prepareDraft(id, { kind: 'new', subject: MARKERS.mailDraft }),
  );
  await credit.buyPack((await credit.listPacks()).packs[0].id);
}

/** Works offline. */
export async function sendItems({ party, contact }) {
  const { mail, messages } = party.phone.modules;
  const personaId = party.persona.id;
  const video = await pickFile(party, {
    bytes: createMarkedMovie(MARKERS.sentVideo),
  });
  const voiceNote = await pickFile(party, {
    bytes: createMarkedMovie(MARKERS.sentVoiceNote, 'soun'),
  });
  const { conversationId } = await party.sendText(contact, MARKERS.sentMessage);
  await messages.sendMessages(conversationId, [
    { fileId: video.id },
    { fileId: voiceNote.id },
    { location: LOCATION },
  ]);
  await messages.saveDraft(conversationId, MARKERS.messageDraft);

  const group = await messages.startGroup(
    personaId,
    [contact.e164, contact.groupMember.e164],
    MARKERS.groupTitle,
  );
  await messages.sendText(group.id, MARKERS.groupMessage);

  const mmsVideo = await pickFile(party, {
    bytes: createMarkedMovie(MARKERS.sentMms),
  });
  const document = await pickDocument(party, MARKERS.linkedDocument);
  const sms = await party.sendText({ e164: OUTSIDE_NUMBER }, MARKERS.sentSms);
  await messages.sendMessages(sms.conversationId, [
    { fileId: mmsVideo.id, text: MARKERS.sentMms },
    { fileId: document.id },
  ]);

  await mail.sendDraft({
    ...(await mail.prepareDraft(personaId, { kind: 'new' })),
    to: `${OUTSIDE_ADDRESS}, ${contact.address}`,
    subject: MARKERS.sentSubject,
    html: `<p>${MARKERS.sentMailBody}</p>`,
    files: [await pickDocument(party, MARKERS.sentMailFile)],
  });
}

export const waitForOutsideDelivery = ({ backend, party }) =>
  waitUntil(() => {
    const isFromParty = ({ from }) =>
      [party.e164, party.address].includes(from);
    expect(backend.outside.texts.messages.filter(isFromParty)).toHaveLength(3);
    expect(backend.outside.mail.relayedMails.filter(isFromParty)).toHaveLength(
      1,
    );
  });

/** Works while the party's phone is offline. */
export async function receiveItems({ backend: { outside }, party, contact }) {
  const { conversationId } = await contact.sendText(
    party,
    MARKERS.receivedMessage,
  );
  const video = await pickFile(contact, {
    bytes: createMarkedMovie(MARKERS.receivedVideo),
  });
  await contact.phone.modules.messages.sendMessage(conversationId, {
    fileId: video.id,
  });
  await outside.texts.sms.deliverText({
    from: OUTSIDE_NUMBER,
    to: party.e164,
    text: MARKERS.receivedSms,
  });
  await outside.texts.mms.deliverMms(
    {
      from: OUTSIDE_NUMBER,
      to: [party.e164],
      text: MARKERS.receivedMms,
      files: [
        {
          contentType: 'video/mp4',
          bytes: createMarkedMovie(MARKERS.receivedMmsFile),
        },
      ],
    },
    party.e164,
  );
  await outside.mail.sendMail({
    from: OUTSIDE_ADDRESS,
    to: party.address,
    subject: MARKERS.receivedSubject,
    text: MARKERS.receivedMailBody,
    attachments: [{ filename: 'note.txt', content: MARKERS.receivedMailFile }],
  });
}

export async function receiveVoicemail({ backend, party }) {
  const call = await backend.outside.calls.placeCall({
    from: OUTSIDE_NUMBER,
    to: party.e164,
  });
  await waitUntil(() => backend.server.modules.calls.getCallCount() === 1);
  backend.clock.advance(RING_TIMEOUT_MS);
  await waitUntil(() =>
    call.getRecentSamples().some(sample => sample > MIN_GREETING_AMPLITUDE),
  );
  backend.clock.advance(4 * SECOND_MS);
  const greetingSampleCount = call.getRecentSamples().length;
  await waitUntil(
    () =>
      call.getRecentSamples().length >
      greetingSampleCount + VOICEMAIL_SAMPLE_COUNT,
  );
  call.hangUp();
}

/** Opens every mail and file, then quotes, edits and reacts. */
export async function answerItems({ party }) {
  const { phone, persona } = party;
  const { media, messages } = phone.modules;
  const received = await party.waitForMessage({
    text: MARKERS.receivedMessage,
    conversation: expect.objectContaining({ ownLineId: party.lineId }),
  });
  await party.waitForMessage({ text: MARKERS.receivedMms });
  expect(
    await runCommand(phone, { do: 'mail', persona: persona.id }),
  ).toHaveProperty('ok');
  for (const { fileId } of await party.listMessages()) {
    if (fileId) {
      await media.downloadFile(fileId);
    }
  }
  const { id } = await messages.sendMessage(received.conversationId, {
    text: 'Thanks',
    quotedMessageId: received.id,
  });
  await party.waitForMessage({ id, status: 'delivered' });
  await messages.editMessage(id, MARKERS.editedMessage);
  await messages.setReaction(received.id, '👍');
}

/** Leaves an outside call in progress. */
export async function makeCalls({ backend, party, contact }) {
  const { calls } = party.phone.modules;
  for (const [caller, callee] of [
    [party, contact],
    [contact, party],
  ]) {
    await caller.phone.modules.calls.placeCall(caller.persona.id, callee.e164);
    await waitForCallPhase(callee, 'ringing');
    callee.phone.modules.calls.answerCall();
    await waitForCallPhase(caller, 'active');
    calls.endCall();
    await waitForCallPhase(contact, 'ended');
    await waitForCallsToEnd(backend);
  }
  backend.outside.calls.setBehaviour('answer');
  await calls.placeCall(party.persona.id, OUTSIDE_NUMBER);
  await waitForCallPhase(party, 'active');
}

export async function endCall({ backend, party }) {
  party.phone.modules.calls.endCall();
  await waitForCallsToEnd(backend);
}

const waitForVoicemailFile = ({ party }) =>
  waitUntil(async () =>
    expect(
      await party.phone.query(
        'select id from calls where line_id = ? and voicemail_file_id is not null',
        [party.lineId],
      ),
    ).toHaveLength(1),
  );

export async function exchangeItems(actors) {
  for (const runStep of [
    sendItems,
    waitForOutsideDelivery,
    receiveItems,
    answerItems,
    makeCalls,
    endCall,
    receiveVoicemail,
    waitForVoicemailFile,
  ]) {
    await runStep(actors);
  }
}
