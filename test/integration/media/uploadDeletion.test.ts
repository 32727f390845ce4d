import { MINUTE_MS } from '../../../common/clock';
import { pickFile, sendFile } from '../../support/attachments';
import { exchangeGreetings } from '../../support/correspondent';
import {
  createGroup,
  getMessages,
  waitUntilSettled,
} from '../../support/messages/groupSteps';
import { setUpMessagingFixture } from '../../support/messagingFixture';
import {
  buildIncomingText,
  enqueueSealedItem,
} from '../../support/sealedItems';
import { waitUntil } from '../../support/waitUntil';

const CONTENT = Buffer.from('Floor plan');

const fixture = setUpMessagingFixture();

const pickDocument = user => pickFile(user, { bytes: CONTENT }, 'documents');

const listUploads = ({ persona }) =>
  fixture.server.context.database
    .selectFrom('uploads')
    .select('id')
    .where('personaId', '=', persona.id)
    .execute();

const expectUploadDeleted = user =>
  waitUntil(async () => expect(await listUploads(user)).toEqual([]));

async function readReceivedFile(user) {
  const { media } = user.phone.modules;
  const { fileId } = await user.waitForMessage({ kind: 'document' });
  await media.downloadFile(fileId);
  return Buffer.from(await media.readBytes(fileId));
}

describe('the upload of a disappearing message', () => {
  let sender, recipient;

  async function sendDisappearingFile(conversationId) {
    const { id: fileId } = await pickDocument(sender);
    await getMessages(sender).setTimer(conversationId, MINUTE_MS);
    await getMessages(sender).sendMessage(conversationId, { fileId });
    await waitUntilSettled(fixture, [sender]);
  }

  async function sendToRecipient() {
    const { id } = await getMessages(sender).startConversation(
      sender.persona.id,
      recipient.e164,
    );
    await sendDisappearingFile(id);
  }

  beforeEach(async () => {
    [sender, recipient] = await fixture.startPair();
  });

  test('is deleted once the recipient has the file', async () => {
    await exchangeGreetings(sender, recipient);

    await sendToRecipient();

    await expectUploadDeleted(sender);
    expect(await readReceivedFile(recipient)).toEqual(CONTENT);
  });

  test("waits for a recipient who is offline until the sender's copy has disappeared", async () => {
    await exchangeGreetings(sender, recipient);
    recipient.phone.device.network.setOnline(false);
    await sendToRecipient();
    await sender.phone.query(
      'delete from messages where expires_at is not null',
    );

    recipient.phone.device.network.setOnline(true);

    await expectUploadDeleted(sender);
    expect(await readReceivedFile(recipient)).toEqual(CONTENT);
  });

  test('is deleted once a stranger has accepted it', async () => {
    await sendToRecipient();
    const { conversationId } = await recipient.waitForMessage({
      kind: 'document',
    });

    await getMessages(recipient).acceptConversation(conversationId);

    await expectUploadDeleted(sender);
    expect(await readReceivedFile(recipient)).toEqual(CONTENT);
  });

  describe('in a group', () => {
    let lateMember;

    beforeEach(async () => {
      lateMember = await fixture.startCorrespondent();
      await createGroup([sender, recipient, lateMember]);
    });

    test('waits for the last member', async () => {
      lateMember.phone.device.network.setOnline(false);
      await sendDisappearingFile(sender.groupId);
      await waitUntilSettled(fixture, [recipient, sender]);

      lateMember.phone.device.network.setOnline(true);

      await expectUploadDeleted(sender);
      expect(await readReceivedFile(lateMember)).toEqual(CONTENT);
    });

    test('does not wait for a member whose line is gone', async () => {
      const { personas } = lateMember.phone.modules;
      await waitUntilSettled(fixture, [lateMember]);
      await personas.deletePersona(lateMember.persona.id);
      await personas.syncPersonas();

      await sendDisappearingFile(sender.groupId);

      await expectUploadDeleted(sender);
    });
  });
});

test('the upload of an unsent message is deleted with its conversation', async () => {
  const sender = await fixture.startCorrespondent();
  const { id: fileId } = await pickDocument(sender);
  await sender.phone.modules.media.uploadFile(fileId);
  sender.phone.device.network.setOnline(false);
  const { id } = await getMessages(sender).startConversation(
    sender.persona.id,
    '+13035550142',
  );
  await getMessages(sender).sendMessage(id, { fileId });

  await getMessages(sender).deleteConversation(id);
  sender.phone.device.network.setOnline(true);

  await expectUploadDeleted(sender);
});

test('a sent file stays available after its sender deletes the conversation', async () => {
  const [sender, recipient] = await fixture.startPair();
  await sendFile(sender, recipient, (await pickDocument(sender)).id);
  const [{ id }] = await sender.listConversations();

  await getMessages(sender).deleteConversation(id);
  await waitUntil(async () =>
    expect(
      await sender.phone.query('select * from media_file_deletions'),
    ).toEqual([]),
  );
  await waitUntilSettled(fixture, [sender]);

  expect(await readReceivedFile(recipient)).toEqual(CONTENT);
});

test('the upload of an incoming picture text is deleted with its message', async () => {
  const recipient = await fixture.startCorrespondent();
  const upload = await fixture.server.modules.media.storeUpload(
    recipient.persona.id,
    CONTENT,
  );
  const file = {
    ...upload,
    mimeType: 'application/pdf',
    sizeBytes: CONTENT.length,
    width: null,
    height: null,
  };
  await enqueueSealedItem(
    fixture.server,
    recipient,
    buildIncomingText({ file }),
  );
  const { id } = await recipient.waitForMessage({ kind: 'document' });

  await getMessages(recipient).deleteLocalMessage(id);

  await expectUploadDeleted(recipient);
});
