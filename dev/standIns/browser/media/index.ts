import type {
  ExportedFile,
  MediaDevice,
} from '../../../../src/services/device/media';
import { SAMPLE_POSITION } from '../../samplePosition';
import type { StandInContext } from '../standInContext';
import { createBrowserFileSystem } from './fileSystem';
import { createBrowserPickers } from './pickers';
import { createBrowserSoundPlayer, createBrowserSoundRecorder } from './sound';
import { createBrowserThumbnailer } from './thumbnailer';

export type BrowserMediaDevice = MediaDevice;

export function createBrowserMediaDevice({
  dialogs,
  phoneName,
}: StandInContext): BrowserMediaDevice {
  const files = createBrowserFileSystem(phoneName);

  async function offerDownload(
    title: string,
    { name, uri }: ExportedFile,
  ): Promise<boolean> {
    const button = await dialogs.showDialog({
      title,
      message: name,
      buttons: ['Cancel', 'Download'],
    });
    if (button === 'Download') {
      const link = document.createElement('a');
      Object.assign(link, { href: uri, download: name }).click();
    }
    return button === 'Download';
  }

  return {
    files,
    fileExporter: {
      async open(file) {
        await offerDownload('Open in another app', file);
      },
      async share(file) {
        await offerDownload('Share', file);
      },
      save: file => offerDownload('Save to Files', file),
    },
    // The browser's own geolocation would query an outside service.
    geolocation: { getPosition: async () => SAMPLE_POSITION },
    pickers: createBrowserPickers(files),
    soundPlayer: createBrowserSoundPlayer(),
    soundRecorder: createBrowserSoundRecorder(files),
    thumbnailer: createBrowserThumbnailer(files),
  };
}
