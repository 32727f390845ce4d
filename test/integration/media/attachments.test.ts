import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { MAX_ATTACHMENT_BYTES } from '../../../common/limits';
import { pickFile, transferFile } from '../../support/attachments';
import {
  containsSecret,
  createMovie,
  createPicture,
} from '../../support/mediaFixtures';
import { setUpMessagingFixture } from '../../support/messagingFixture';
import { waitUntil } from '../../support/waitUntil';

const fixture = setUpMessagingFixture();
let sender;
let device;
let media;

const listStoredFiles = () =>
  device.files.listNames(device.files.storeDirectory);
const listPlaintext = () =>
  device.files.listNames(device.files.plaintextDirectory);
const pickPhoto = async () =>
  pickFile(sender, { bytes: await createPicture(), name: 'IMG_home.jpg' });
const deliverFile = async ({ id }) =>
  transferFile(sender, await fixture.startCorrespondent(), id);

beforeEach(async () => {
  sender = await fixture.startCorrespondent();
  device = sender.phone.device;
  media = sender.phone.modules.media;
});

describe('importing', () => {
  test('a JPEG with orientation 6 and GPS tags arrives upright, with no GPS', async () => {
    const received = await deliverFile(await pickPhoto());

    const { autoOrient, exif } = await sharp(received.bytes).metadata();
    const exifEntryCount = exif.readUInt16BE(14);
    expect(autoOrient).toEqual({ width: 40, height: 60 });
    expect(exifEntryCount).toBe(1);
    expect(containsSecret(received.bytes)).toBe(false);
    expect(received).toMatchObject({
      name: 'photo.jpg',
      thumbnail: expect.any(String),
    });
  });

  test('VID_home.mp4 loses its location and name through every way of attaching', async () => {
    const content = { bytes: createMovie(), name: 'VID_home.mp4' };
    const files = [
      await pickFile(sender, content, 'library'),
      await pickFile(sender, content, 'cameraVideo'),
      await pickFile(sender, content, 'documents'),
      await pickFile(
        sender,
        { ...content, name: 'a.txt', mimeType: 'text/plain' },
        'documents',
      ),
      await media.importFile(sender.persona.id, content),
    ];

    for (const { id, name } of files) {
      expect(name).toBe('video.mp4');
      expect(containsSecret(await media.readBytes(id))).toBe(false);
    }
  });

  test('a document keeps its name and bytes', async () => {
    const bytes = Buffer.alloc(200_000, '%PDF-1.7 ');

    const file = await pickFile(
      sender,
      { bytes, name: 'Lease.pdf' },
      'documents',
    );

    expect(file).toMatchObject({ kind: 'document', name: 'Lease.pdf' });
    expect(bytes.equals(await media.readBytes(file.id))).toBe(true);
  });

  test('refused files do not stop the others, and no picked copy remains', async () => {
    device.mediaControls.chosenFiles.push(
      { bytes: Buffer.alloc(MAX_ATTACHMENT_BYTES + 1) },
      { bytes: Buffer.from('II*\0 a TIFF') },
      { bytes: Buffer.from('<svg/>'), mimeType: 'image/svg+xml' },
      { bytes: createMovie().subarray(0, 300) },
      { bytes: createMovie() },
    );

    const { files, errors } = await media.pickDocuments(sender.persona.id);

    expect(errors.map(error => error.code)).toEqual([
      'ATTACHMENT_TOO_LARGE',
      ...Array(3).fill('MEDIA_UNSUPPORTED'),
    ]);
    expect(await listStoredFiles()).toEqual([files[0].id]);
    expect(await listPlaintext()).toEqual([]);
  });

  test('a catalogue GIF arrives as an animated attachment', async () => {
    const [gif] = await media.listGifs();

    const received = await deliverFile(
      await media.importFile(sender.persona.id, {
        bytes: await media.fetchGif(gif.id),
      }),
    );

    expect(received.kind).toBe('gif');
    expect((await sharp(received.bytes).metadata()).pages).toBeGreaterThan(1);
  });

  test('each refused permission has its own error code', async () => {
    ['camera', 'photos', 'location', 'microphone'].forEach(name =>
      device.permissions.deniedNames.add(name),
    );

    const results = await Promise.allSettled([
      media.pickMedia(sender.persona.id, 'cameraPhoto'),
      media.pickMedia(sender.persona.id, 'library'),
      media.getPosition(),
      media.startRecording(sender.persona.id, jest.fn()),
    ]);

    expect(results.map(result => result.reason.code)).toEqual([
      'CAMERA_DENIED',
      'PHOTOS_DENIED',
      'LOCATION_DENIED',
      'RECORDING_DENIED',
    ]);
  });
});

describe('file lifetime', () => {
  test('a stored file holds no plaintext', async () => {
    const { id } = await media.storeBytes(sender.persona.id, {
      bytes: createMovie(),
    });

    const stored = await device.files.readRange(
      `${device.files.storeDirectory}/${id}`,
      0,
      10_000,
    );

    expect([await media.readBytes(id), stored].map(containsSecret)).toEqual([
      true,
      false,
    ]);
  });

  test('deleting a conversation deletes its files', async () => {
    await deliverFile(await pickPhoto());
    const [conversation] = await sender.listConversations();

    await sender.phone.modules.messages.deleteConversation(conversation.id);

    await waitUntil(async () => expect(await listStoredFiles()).toEqual([]));
  });

  test('deleting a persona deletes its files and their decrypted copies', async () => {
    await media.openPlaintext((await pickPhoto()).id);

    await sender.phone.modules.personas.deletePersona(sender.persona.id);

    await waitUntil(async () => expect(await listStoredFiles()).toEqual([]));
    expect(await listPlaintext()).toEqual([]);
  });

  test('erasing local data deletes every file', async () => {
    await media.openPlaintext((await pickPhoto()).id);

    await sender.phone.client.eraseLocalData();

    expect([await listStoredFiles(), await listPlaintext()]).toEqual([[], []]);
  });

  test('a restart keeps only the files that have an owner', async () => {
    const sent = await pickPhoto();
    await deliverFile(sent);
    await media.openPlaintext((await pickPhoto()).id);
    await device.files.append(
      `${device.files.storeDirectory}/interrupted`,
      randomBytes(9),
    );

    await sender.phone.restart();

    await waitUntil(async () =>
      expect(await listStoredFiles()).toEqual([sent.id]),
    );
    expect(await listPlaintext()).toEqual([]);
  });

  test('a decrypted copy is deleted when its last holder releases it', async () => {
    const { id } = await pickPhoto();
    const [first, second] = await Promise.all([
      media.openPlaintext(id),
      media.openPlaintext(id),
    ]);

    await first.release();
    await first.release();
    expect(await listPlaintext()).toEqual([id]);
    await second.release();
    expect(await listPlaintext()).toEqual([]);
  });

  test("a received name with slashes stays inside the file's directory", async () => {
    const { id } = await media.storeBytes(sender.persona.id, {
      bytes: Buffer.from('text'),
      name: '../2027/01.txt',
    });

    const { uri } = await media.openPlaintext(id);

    expect(uri).toBe(`${device.files.plaintextDirectory}/${id}/_2027_01.txt`);
  });

  test('a recording stops in the background and can still be sent', async () => {
    device.mediaControls.recordedBytes = createMovie({ handlerType: 'soun' });
    const onChange = jest.fn();
    const recording = await media.startRecording(sender.persona.id, onChange);

    device.appState.setForeground(false);

    expect(onChange).toHaveBeenLastCalledWith(
      expect.objectContaining({ isStopped: true }),
    );
    expect(await recording.finish()).toMatchObject({ kind: 'voice' });
    expect(await listPlaintext()).toEqual([]);
  });

  test("a sound's decrypted copy is deleted when playback ends", async () => {
    const { id } = await pickFile(sender, {
      bytes: createMovie({ handlerType: 'soun' }),
    });
    await media.playSound(id);
    expect(await listPlaintext()).toEqual([id]);

    device.mediaControls.playbackListener.onEnd();

    await waitUntil(async () => expect(await listPlaintext()).toEqual([]));
  });
});
