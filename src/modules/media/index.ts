import { AppError } from '../../../common/errors';
import { gifEndpoints } from '../../../common/wire/media';
import type { ClientContext } from '../../app/clientContext';
import { createDownloading } from './downloading';
import { startGarbageCollection } from './garbageCollection';
import { createImporter } from './importing';
import { createPicking } from './picking';
import { createPlaintextAccess } from './plaintext';
import { createPlayback } from './playback';
import { createRecording } from './recording';
import { selectFile, toMediaFile } from './repository';
import { requirePermission } from './requirePermission';
import { createTransferRegistry } from './transferRegistry';
import { MEDIA_TOPIC } from './types';
import type { MediaModule } from './types';
import { createUploading } from './uploading';

export function createMediaModule(context: ClientContext): MediaModule {
  const { api, changes, database, device, tasks } = context;
  const transfers = createTransferRegistry();
  const uploading = createUploading(context, transfers);
  const storeReady = startGarbageCollection(context, {
    deleteUpload: uploading.deleteUpload,
    stopUsingFile,
  });
  const importer = createImporter(context, storeReady);
  const plaintext = createPlaintextAccess(context, storeReady);
  const playback = createPlayback(context, plaintext.openPlaintext);

  async function stopUsingFile(fileId: string): Promise<void> {
    await transfers.cancel(fileId);
    if (playback.getPlayback()?.fileId === fileId) {
      await playback.stopSound();
    }
  }

  return {
    ...importer,
    ...plaintext,
    ...playback,
    ...createPicking(device, importer),
    ...createRecording(device, importer, playback.stopSound),
    ...uploading,
    ...createDownloading(context, transfers),
    cancelTransfer: fileId => tasks.run(() => transfers.cancel(fileId)),
    getTransferProgress: transfers.getProgress,
    onTransferChange: transfers.onChange,
    getFile: async (fileId, transaction = database) =>
      toMediaFile(await selectFile(transaction, fileId)),
    async discardFile(fileId) {
      await database
        .deleteFrom('mediaFiles')
        .where('id', '=', fileId)
        .where('id', 'not in', query =>
          query.selectFrom('mediaFileOwners').select('fileId'),
        )
        .execute();
      changes.publish(MEDIA_TOPIC);
    },
    listGifs: async () => (await api.request(gifEndpoints.list, {})).gifs,
    fetchGif: gifId => api.request(gifEndpoints.download, { body: { gifId } }),
    async getPosition() {
      await requirePermission(device.permissions, 'location');
      return device.geolocation.getPosition().catch(() => {
        throw new AppError('LOCATION_UNAVAILABLE');
      });
    },
  };
}
