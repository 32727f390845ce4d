import { randomBytes } from 'node:crypto';
import { ENVELOPE_RETENTION_MS } from '../../../common/limits';
import {
  UPLOAD_PADDING_BLOCK_BYTES,
  UPLOAD_PART_BYTES,
} from '../../../common/wire/media';
import { storeUpload } from '../../../server/src/modules/media/storeUpload';
import { pickFile, sendFile } from '../../support/attachments';
import {
  createCorrespondent,
  exchangeGreetings,
} from '../../support/correspondent';
import { createMovie } from '../../support/mediaFixtures';
import { setUpMessagingFixture } from '../../support/messagingFixture';
import { waitUntil } from '../../support/waitUntil';

const FOUR_PART_VIDEO = createMovie({
  frame: randomBytes(3.5 * UPLOAD_PART_BYTES),
});

const fixture = setUpMessagingFixture();
let sender;
let media;
let file;

/** Calls `action` once, when the file's transfer is half done. */
function runAtHalfway({ modules }, fileId, action) {
  const unsubscribe = modules.media.onTransferChange(() => {
    if (modules.media.getTransferProgress(fileId) === 0.5) {
      unsubscribe();
      action();
    }
  });
}

beforeEach(async () => {
  sender = await fixture.startCorrespondent();
  media = sender.phone.modules.media;
  file = await pickFile(sender, { bytes: FOUR_PART_VIDEO });
});

afterEach(() => jest.restoreAllMocks());

describe('uploads', () => {
  test('a cancelled upload resumes without reading its stored parts again', async () => {
    runAtHalfway(sender.phone, file.id, () => media.cancelTransfer(file.id));
    await expect(media.uploadFile(file.id)).rejects.toMatchObject({
      code: 'TRANSFER_CANCELLED',
    });
    const readRange = jest.spyOn(sender.phone.device.files, 'readRange');

    await media.uploadFile(file.id);

    expect(
      readRange.mock.calls.map(([, offset]) => offset / UPLOAD_PART_BYTES),
    ).toEqual([2, 3]);
  });

  test("the quota covers all of an account's personas", async () => {
    jest.replaceProperty(fixture.server.context.config, 'UPLOAD_QUOTA_MB', 3);
    const otherPersona = await createCorrespondent(sender.phone);
    const otherFile = await pickFile(otherPersona, { bytes: FOUR_PART_VIDEO });
    await media.uploadFile(file.id);

    await expect(media.uploadFile(otherFile.id)).rejects.toMatchObject({
      code: 'UPLOAD_QUOTA_EXCEEDED',
    });
  });

  test('the server sees only a padded size', async () => {
    const uploadIds = [];
    for (const length of [1, 200_000]) {
      const { id } = await pickFile(
        sender,
        { bytes: Buffer.alloc(length, 'a') },
        'documents',
      );
      uploadIds.push((await media.uploadFile(id)).uploadId);
    }

    const uploads = await fixture.server.context.database
      .selectFrom('uploads')
      .select('sizeBytes')
      .where('id', 'in', uploadIds)
      .execute();

    expect(uploads).toEqual(
      Array(2).fill({ sizeBytes: UPLOAD_PADDING_BLOCK_BYTES }),
    );
  });

  test('two imports of one file share no id or key', async () => {
    const copy = await pickFile(sender, { bytes: FOUR_PART_VIDEO });

    const descriptors = [
      await media.getDescriptor(file.id),
      await media.getDescriptor(copy.id),
    ];

    expect(
      new Set(descriptors.flatMap(({ key, uploadId }) => [key, uploadId])).size,
    ).toBe(4);
  });
});

describe('downloads', () => {
  let recipient;
  let receivedId;

  const downloadFile = () =>
    recipient.phone.modules.media.downloadFile(receivedId);
  const getState = async (fileId = receivedId) =>
    (await recipient.phone.modules.media.getFile(fileId)).state;
  const readReceived = async () =>
    Buffer.from(await recipient.phone.modules.media.readBytes(receivedId));

  beforeEach(async () => {
    recipient = await fixture.startCorrespondent();
    receivedId = await sendFile(sender, recipient, file.id);
  });

  test('only a file in an accepted conversation downloads by itself', async () => {
    expect(await getState()).toBe('remote');
    await exchangeGreetings(sender, recipient);
    const { id } = await pickFile(sender, { bytes: createMovie() });

    const acceptedId = await sendFile(sender, recipient, id);

    await waitUntil(async () =>
      expect(await getState(acceptedId)).toBe('stored'),
    );
  });

  test('an interrupted download resumes after a restart', async () => {
    const { network } = recipient.phone.device;
    runAtHalfway(recipient.phone, receivedId, () => network.setOnline(false));
    await expect(downloadFile()).rejects.toMatchObject({
      code: 'NO_CONNECTION',
    });
    network.setOnline(true);
    await recipient.phone.restart();
    const getBlob = jest.spyOn(fixture.server.context.blobs, 'get');

    await downloadFile();

    expect(getBlob).toHaveBeenCalledTimes(2);
    expect((await readReceived()).equals(await media.readBytes(file.id))).toBe(
      true,
    );
  });

  test('a file that fails authentication becomes unavailable', async () => {
    await recipient.phone.query('update media_files set key = ?', [
      randomBytes(32).toString('base64'),
    ]);

    await expect(downloadFile()).rejects.toMatchObject({
      code: 'ATTACHMENT_UNAVAILABLE',
    });
    expect(await getState()).toBe('unavailable');
  });

  test('the phone decrypts a file that the server encrypted', async () => {
    const { key, uploadId } = await storeUpload(
      fixture.server.context,
      recipient.persona.id,
      FOUR_PART_VIDEO,
    );
    await recipient.phone.query(
      'update media_files set key = ?, upload_id = ?, size_bytes = ?',
      [key, uploadId, FOUR_PART_VIDEO.length],
    );

    await downloadFile();

    expect((await readReceived()).equals(FOUR_PART_VIDEO)).toBe(true);
  });

  test("an upload is deleted with its sender's persona", async () => {
    await sender.phone.modules.personas.deletePersona(sender.persona.id);
    await waitUntil(async () =>
      expect(
        await sender.phone.query('select * from persona_deletions'),
      ).toEqual([]),
    );

    await expect(downloadFile()).rejects.toMatchObject({
      code: 'ATTACHMENT_UNAVAILABLE',
    });
  });

  test('an upload and its blobs are deleted after 30 days', async () => {
    const { clock, context } = fixture.server;

    clock.advance(ENVELOPE_RETENTION_MS);

    await expect(downloadFile()).rejects.toMatchObject({
      code: 'ATTACHMENT_UNAVAILABLE',
    });
    const parts = await context.database
      .selectFrom('uploadParts')
      .select('blobId')
      .execute();
    await context.jobs.runNow('deleteExpiredUploads');
    const blobs = await Promise.all(
      parts.map(part => context.blobs.get(part.blobId)),
    );
    expect(new Set(blobs)).toEqual(new Set([null]));
  });
});
