import { randomBytes } from 'node:crypto';
import { DAY_MS } from '../../../common/clock';
import { encodeWav } from '../../../server/src/services/media/wav';
import { pickFile } from '../../support/attachments';
import { createCorrespondent } from '../../support/correspondent';
import { exportKey, setUpRecoveryFixture } from '../../support/recoveryFixture';
import { leaveVoicemail } from '../../support/sealedItems';
import { waitUntil } from '../../support/waitUntil';

const AUDIO = encodeWav(Int16Array.from(randomBytes(100)));
/** The size of one padded upload. */
const ONE_FILE_QUOTA_MB = 0.25;

const fixture = setUpRecoveryFixture();

let owner, key, call;

const listUploads = () =>
  fixture.server.context.database
    .selectFrom('uploads')
    .select('id')
    .where('personaId', '=', owner.persona.id)
    .execute();

const setUploadQuota = megabytes =>
  jest.replaceProperty(
    fixture.server.context.config,
    'UPLOAD_QUOTA_MB',
    megabytes,
  );

/** Resolves to the call, once the phone has its audio and has updated the backup. */
async function receiveVoicemail() {
  const { persona, phone } = owner;
  const id = await leaveVoicemail(fixture.server, owner, AUDIO);
  const storedCall = await waitUntil(async () => {
    const calls = await phone.modules.calls.listCalls(persona.id);
    return (
      calls.find(entry => entry.id === id && entry.voicemailFileId) ?? false
    );
  });
  await phone.modules.recovery.flushBackup();
  return storedCall;
}

beforeEach(async () => {
  owner = await createCorrespondent((await fixture.createOwner()).phone);
  key = await exportKey(owner.phone);
  call = await receiveVoicemail();
});

test('a restore brings back the audio of a voicemail of any age', async () => {
  owner.phone.device.network.setOnline(false);
  fixture.server.clock.advance(365 * DAY_MS);

  const { media } = (await fixture.restorePhone(key)).modules;

  const audio = await waitUntil(() => media.readBytes(call.voicemailFileId));
  expect(Buffer.from(audio)).toEqual(AUDIO);
});

test('deleting the call deletes the backup of its audio', async () => {
  expect(await listUploads()).toHaveLength(1);

  await owner.phone.modules.calls.deleteCall(call.id);

  await waitUntil(async () => expect(await listUploads()).toEqual([]));
});

test('a restored phone deletes the backup of the audio with its call', async () => {
  const { calls } = (await fixture.restorePhone(key)).modules;
  expect(await listUploads()).toHaveLength(1);

  await calls.deleteCall(call.id);

  await waitUntil(async () => expect(await listUploads()).toEqual([]));
});

test('turning History backup off deletes the backup of the audio', async () => {
  const { recovery } = owner.phone.modules;
  expect(await listUploads()).toHaveLength(1);

  await recovery.setHistoryEnabled(false);
  await recovery.flushBackup();

  expect(await listUploads()).toEqual([]);
});

test('voicemail leaves the quota for sent files untouched', async () => {
  setUploadQuota(ONE_FILE_QUOTA_MB);
  const { id } = await pickFile(
    owner,
    { bytes: Buffer.from('Floor plan') },
    'documents',
  );

  await owner.phone.modules.media.uploadFile(id);

  expect(await listUploads()).toHaveLength(2);
});

test('a voicemail beyond the quota is reported as a full backup', async () => {
  setUploadQuota(ONE_FILE_QUOTA_MB);

  await receiveVoicemail();

  expect(await owner.phone.modules.recovery.getStatus()).toMatchObject({
    backupState: 'full',
  });
});
