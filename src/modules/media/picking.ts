import type { Device } from '../../services/device';
import type { PickedFile } from '../../services/device/media';
import type { Importer } from './importing';
import { requirePermission } from './requirePermission';
import type { MediaModule, PickResult } from './types';

const MAX_PICKED_FILES = 10;

const SOURCE_PERMISSIONS = {
  cameraPhoto: ['camera'],
  cameraVideo: ['camera', 'microphone'],
  library: ['photos'],
} as const;

export function createPicking(
  { files, permissions, pickers }: Device,
  importer: Importer,
): Pick<MediaModule, 'pickMedia' | 'pickDocuments'> {
  async function importPickedFiles(
    personaId: string,
    pickedFiles: PickedFile[],
  ): Promise<PickResult> {
    const result: PickResult = { files: [], errors: [] };
    for (const pickedFile of pickedFiles) {
      try {
        result.files.push(await importer.importFile(personaId, pickedFile));
      } catch (error) {
        result.errors.push(error);
      }
      await files.delete(pickedFile.path);
    }
    return result;
  }

  return {
    async pickMedia(personaId, source) {
      for (const name of SOURCE_PERMISSIONS[source]) {
        await requirePermission(permissions, name);
      }
      const pickedFiles = await pickers.pickMedia(source, MAX_PICKED_FILES);
      return importPickedFiles(personaId, pickedFiles);
    },
    pickDocuments: async personaId =>
      importPickedFiles(personaId, await pickers.pickDocuments()),
  };
}
