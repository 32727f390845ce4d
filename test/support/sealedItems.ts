import { randomUUID } from 'node:crypto';

export const OUTSIDE_CALLER = '+13035550142';

export function enqueueSealedItem({ context, modules }, { lineId }, item) {
  return context.database.transaction().execute(transaction =>
    modules.relay.enqueueSealedItem(transaction, {
      lineId,
      id: randomUUID(),
      eventName: 'message.new',
      item,
    }),
  );
}

export const buildIncomingText = (fields = {}) => ({
  type: 'text.incoming',
  from: OUTSIDE_CALLER,
  others: [],
  text: 'Hello',
  file: null,
  ...fields,
});

export const buildMissedCall = (fields = {}) => ({
  type: 'call',
  version: 1,
  callId: randomUUID(),
  recordId: randomUUID(),
  callType: 'outside',
  direction: 'in',
  remote: { e164: OUTSIDE_CALLER, lineId: null },
  state: 'missed',
  endReason: 'noAnswer',
  startedAt: Date.now(),
  seconds: 0,
  costCents: 0,
  verdict: 'allow',
  voicemail: null,
  ...fields,
});

/** Stores `audio` as the answering machine does, and resolves to the id of the call and its voicemail. */
export async function leaveVoicemail(server, { lineId }, audio) {
  const { blobs, crypto, database } = server.context;
  const { inboxPublicKey } = await server.modules.lines.findById(lineId);
  const id = randomUUID();
  const blobId = await blobs.put(crypto.sealToInbox(inboxPublicKey, audio));
  await database
    .insertInto('voicemails')
    .values({ id, lineId, blobId })
    .execute();
  await enqueueSealedItem(
    server,
    { lineId },
    buildMissedCall({ recordId: id, voicemail: { id, seconds: 1 } }),
  );
  return id;
}
