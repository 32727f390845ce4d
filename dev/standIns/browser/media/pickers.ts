import type {
  MediaSource,
  PickedFile,
  Pickers,
} from '../../../../src/services/device/media';
import type { BrowserFileSystem } from './fileSystem';

const ACCEPTED_TYPES: Record<MediaSource, string> = {
  cameraPhoto: 'image/*',
  cameraVideo: 'video/*',
  library: 'image/*,video/*,.heic',
};

/** The browser's file chooser stands in for the camera, the library and the document picker. */
export function createBrowserPickers(files: BrowserFileSystem): Pickers {
  function copyFile(file: File): PickedFile {
    const path = `${files.plaintextDirectory}/${crypto.randomUUID()}`;
    files.setBlob(path, file);
    return { path, name: file.name, mimeType: file.type || undefined };
  }

  const chooseFiles = (accept: string, multiple: boolean): Promise<File[]> =>
    new Promise(resolve => {
      const input = document.createElement('input');
      Object.assign(input, { type: 'file', accept, multiple });
      input.addEventListener('change', () => resolve([...(input.files ?? [])]));
      input.addEventListener('cancel', () => resolve([]));
      input.click();
    });

  return {
    async pickMedia(source, maxCount) {
      const chosenFiles = await chooseFiles(
        ACCEPTED_TYPES[source],
        source === 'library',
      );
      return chosenFiles.slice(0, maxCount).map(copyFile);
    },
    pickDocuments: async () => (await chooseFiles('', true)).map(copyFile),
  };
}
