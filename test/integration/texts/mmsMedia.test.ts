import { MAX_MMS_FILE_BYTES } from '../../../common/texting';
import {
  containsSecret,
  createGif,
  createMovie,
} from '../../support/mediaFixtures';
import { MOBILE, setUpTextPhone } from '../../support/textPhoneFixture';
import { waitUntil } from '../../support/waitUntil';

const OVERSIZED_FRAME = Buffer.alloc(MAX_MMS_FILE_BYTES, 1);

let backend, phone, persona;
const {
  deliverMms,
  listCarrierMessages,
  listMessages,
  sendMessage,
  waitForMessages,
} = setUpTextPhone(state => ({ backend, phone, persona } = state));

const createAudio = (options = {}) =>
  createMovie({ handlerType: 'soun', ...options });
const importBytes = bytes =>
  phone.modules.media.importFile(persona.id, { bytes });
const readBytes = async ({ id }) =>
  Buffer.from(await phone.modules.media.readBytes(id));

async function recordVoiceNote(bytes) {
  phone.device.mediaControls.recordedBytes = bytes;
  const recording = await phone.modules.media.startRecording(
    persona.id,
    jest.fn(),
  );
  return recording.finish();
}

/** Resolves with the message that the carrier got. */
async function sendFile(file) {
  await sendMessage(MOBILE, { fileId: file.id });
  await waitForMessages([{ status: 'delivered' }]);
  return listCarrierMessages()[0];
}

async function fetchCarrierFile({ url }) {
  const response = await fetch(backend.outsideUrl + url);
  return Buffer.from(await response.arrayBuffer());
}

/** Resolves with the phone's file, once it has downloaded without a tap. */
async function receiveFile(contentType, bytes) {
  await deliverMms({ files: [{ contentType, bytes }] });
  return waitUntil(async () => {
    const [{ fileId }] = await listMessages();
    const file = await phone.modules.media.getFile(fileId);
    return file.state === 'stored' && file;
  });
}

describe('sending', () => {
  test.each([
    ['video', 'video/mp4', () => importBytes(createMovie())],
    ['GIF', 'image/gif', async () => importBytes(await createGif())],
    ['voice note', 'audio/mp4', () => recordVoiceNote(createAudio())],
  ])(
    'a %s goes as %s, with only its metadata removed',
    async (_name, contentType, createFile) => {
      const file = await createFile();

      const message = await sendFile(file);

      expect(message).toMatchObject({
        protocol: 'MMS',
        files: [{ contentType }],
      });
      const carrierBytes = await fetchCarrierFile(message.files[0]);
      expect(carrierBytes).toEqual(await readBytes(file));
      expect(containsSecret(carrierBytes)).toBe(false);
    },
  );

  test.each([
    ['video', () => importBytes(createMovie({ frame: OVERSIZED_FRAME }))],
    [
      'voice note',
      () => recordVoiceNote(createAudio({ frame: OVERSIZED_FRAME })),
    ],
  ])('a %s over the MMS limit goes as a link', async (_name, createFile) => {
    expect(await sendFile(await createFile())).toMatchObject({
      protocol: 'SMS',
      text: expect.stringContaining(`${backend.serverUrl}/f/`),
    });
  });
});

describe('receiving', () => {
  test.each([
    ['video/mp4', 'video', createMovie],
    ['video/3gpp', 'video', createMovie],
    ['image/gif', 'gif', createGif],
    ['audio/mp4', 'voice', createAudio],
    ['audio/x-m4a', 'voice', createAudio],
  ])(
    '%s arrives unchanged, with the kind %s',
    async (contentType, kind, createBytes) => {
      const bytes = await createBytes();

      const file = await receiveFile(contentType, bytes);

      expect(await listMessages()).toMatchObject([{ kind }]);
      expect(await readBytes(file)).toEqual(bytes);
    },
  );

  test('a voice note has its duration', async () => {
    expect(await receiveFile('audio/mp4', createAudio())).toMatchObject({
      durationMs: 2000,
    });
  });

  test('a video has its duration and its upright size', async () => {
    expect(await receiveFile('video/mp4', createMovie())).toMatchObject({
      durationMs: 2000,
      width: 40,
      height: 60,
    });
  });

  test('a damaged voice note is kept, without a duration', async () => {
    const bytes = createAudio().subarray(0, 200);

    expect(await receiveFile('audio/mp4', bytes)).toMatchObject({
      durationMs: null,
    });
  });

  test('an AMR recording gets a name that another app can open', async () => {
    expect(
      await receiveFile('audio/amr', Buffer.from('#!AMR\n')),
    ).toMatchObject({
      kind: 'document',
      name: 'audio.amr',
    });
  });
});
