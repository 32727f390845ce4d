import { randomUUID } from 'node:crypto';
import type {
  Coordinates,
  ExportedFile,
  FileSystem,
  MediaDevice,
  PickedFile,
  PlaybackListener,
} from '../../../src/services/device/media';
import { SAMPLE_POSITION } from '../../standIns/samplePosition';
import { createMemoryFileSystem } from './fileSystems';

interface ChosenFile {
  bytes: Uint8Array;
  name?: string;
  mimeType?: string;
}

/** What scripts and tests set in place of the user and the hardware, and what they observe. */
interface MediaControls {
  /** The next picker takes all of these. */
  chosenFiles: ChosenFile[];
  exportedFiles: (ChosenFile & { action: 'open' | 'share' | 'save' })[];
  /** Null makes positioning fail. */
  position: Coordinates | null;
  recordedBytes: Uint8Array;
  /** Set while a sound is loaded. */
  playbackListener: PlaybackListener | null;
}

export interface NodeMediaDevice extends MediaDevice {
  mediaControls: MediaControls;
}

export function createNodeMediaDevice(
  files: FileSystem = createMemoryFileSystem(),
): NodeMediaDevice {
  const controls: MediaControls = {
    chosenFiles: [],
    exportedFiles: [],
    position: SAMPLE_POSITION,
    recordedBytes: new Uint8Array(0),
    playbackListener: null,
  };

  const readFile = async (path: string): Promise<Uint8Array> =>
    files.readRange(path, 0, (await files.getSize(path)) ?? 0);

  const takeChosenFiles = (): Promise<PickedFile[]> =>
    Promise.all(
      controls.chosenFiles.splice(0).map(async ({ bytes, ...details }) => {
        const path = `${files.plaintextDirectory}/${randomUUID()}`;
        await files.append(path, bytes);
        return { ...details, path };
      }),
    );

  async function recordExport(
    action: 'open' | 'share' | 'save',
    { uri, ...details }: ExportedFile,
  ): Promise<void> {
    const bytes = await readFile(uri);
    controls.exportedFiles.push({ ...details, action, bytes });
  }

  return {
    mediaControls: controls,
    files,
    fileExporter: {
      open: file => recordExport('open', file),
      share: file => recordExport('share', file),
      save: file => recordExport('save', file).then(() => true),
    },
    geolocation: {
      async getPosition() {
        if (!controls.position) {
          throw new Error('mediaControls.position is null');
        }
        return controls.position;
      },
    },
    pickers: { pickMedia: takeChosenFiles, pickDocuments: takeChosenFiles },
    soundPlayer: {
      async start(_uri, listener) {
        controls.playbackListener = listener;
      },
      pause: () => Promise.resolve(),
      resume: () => Promise.resolve(),
      seek: async positionMs =>
        controls.playbackListener?.onProgress(positionMs),
      async stop() {
        controls.playbackListener = null;
      },
    },
    soundRecorder: {
      start: path => files.append(path, controls.recordedBytes),
      stop: () => Promise.resolve(),
    },
    thumbnailer: {
      async createThumbnail(path, kind, maxSide) {
        if (kind === 'video') {
          throw new Error('the Node device has no video decoder');
        }
        const { default: sharp } = await import('sharp');
        return sharp(await readFile(path))
          .rotate()
          .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
          .jpeg({ quality: 60 })
          .toBuffer();
      },
    },
  };
}
