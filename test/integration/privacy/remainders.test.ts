import { exchangeGreetings } from '../../support/correspondent';
import {
  getMessages,
  waitUntilSettled,
} from '../../support/messages/groupSteps';
import { setUpMessagingFixture } from '../../support/messagingFixture';
import {
  readPhoneTables,
  searchSnapshot,
} from '../../support/privacy/snapshots';
import { leaveVoicemail, OUTSIDE_CALLER } from '../../support/sealedItems';
import { waitUntil } from '../../support/waitUntil';

const fixture = setUpMessagingFixture();

test("a deleted conversation leaves the other party's number in no table", async () => {
  const [owner, contact] = await fixture.startPair();
  await exchangeGreetings(owner, contact);
  const { id, conversationId } = await owner.waitForMessage({ text: 'Hello' });
  await getMessages(owner).editMessage(id, 'Good morning');
  await getMessages(owner).setReaction(id, '👍');
  await waitUntilSettled(fixture, [owner, contact]);

  await getMessages(owner).deleteConversation(conversationId);

  expect(
    searchSnapshot(await readPhoneTables(owner.phone), [contact.e164]),
  ).toEqual({});
});

describe('a voicemail that is not downloaded yet', () => {
  const AUDIO = Buffer.alloc(100);

  let owner;

  const expectNoVoicemailOnServer = () =>
    waitUntil(async () => {
      const { database, jobs } = fixture.server.context;
      await jobs.runNow('collectBlobs');
      expect(
        await database
          .selectFrom('voicemails')
          .select('id')
          .where('lineId', '=', owner.lineId)
          .execute(),
      ).toEqual([]);
    });

  /** Resolves to a function that lets the download finish. */
  async function deleteCallDuringDownload() {
    const { blobs } = fixture.server.context;
    const started = new Promise(resolve =>
      jest.spyOn(blobs, 'get').mockImplementationOnce(async blobId => {
        await new Promise(resume => resolve(resume));
        return blobs.get(blobId);
      }),
    );
    const callId = await leaveVoicemail(fixture.server, owner, AUDIO);
    const resumeDownload = await started;
    await owner.phone.modules.calls.deleteCall(callId);
    return resumeDownload;
  }

  beforeEach(async () => {
    owner = await fixture.startCorrespondent();
  });

  test('leaves the server with its call', async () => {
    const resumeDownload = await deleteCallDuringDownload();

    await expectNoVoicemailOnServer().finally(resumeDownload);
  });

  test('is downloaded again after a server error', async () => {
    jest
      .spyOn(fixture.server.context.blobs, 'get')
      .mockRejectedValueOnce(new Error('the blob store is down'));

    await leaveVoicemail(fixture.server, owner, AUDIO);

    await waitUntil(async () =>
      expect(
        await owner.phone.modules.calls.listCalls(owner.persona.id),
      ).toMatchObject([{ voicemailFileId: expect.any(String) }]),
    );
  });

  test('leaves the server if its caller was blocked meanwhile', async () => {
    await owner.phone.modules.contacts.blockParty(
      owner.persona.id,
      OUTSIDE_CALLER,
    );

    await leaveVoicemail(fixture.server, owner, AUDIO);

    await expectNoVoicemailOnServer();
  });
});
