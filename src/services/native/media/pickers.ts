import { moveFile } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import type { DocumentPickerResponse } from '@react-native-documents/picker';
import { Video } from 'react-native-compressor';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import type { ImagePickerResponse } from 'react-native-image-picker';
import uuid from 'react-native-uuid';
import { AppError } from '../../../../common/errors';
import { MAX_ATTACHMENT_BYTES } from '../../../../common/limits';
import type { MediaSource, PickedFile, Pickers } from '../../device/media';
import { createDirectory, nativeFileSystem, toPath } from './fileSystem';

/** At this bitrate, a recording of the maximum length fits the attachment limit. */
const MAX_RECORDING_SECONDS = 60;
const RECORDING_COMPRESSION = {
  compressionMethod: 'manual',
  bitrate: 2_500_000,
  maxSize: 1280,
} as const;

const PICKER_ERROR_CODES = {
  camera_unavailable: 'CAMERA_UNAVAILABLE',
  permission: 'CAMERA_DENIED',
  others: 'INTERNAL_ERROR',
} as const;

export const isCancellation = (error: unknown): boolean =>
  isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;

/** iOS chooses a video decoder by the extension. */
const getExtension = (name: string): string =>
  /\.\w{1,8}$/.exec(name)?.[0] ?? '';

async function moveToPlaintextDirectory(uri: string): Promise<string> {
  const { plaintextDirectory } = nativeFileSystem;
  const path = `${plaintextDirectory}/${uuid.v4()}${getExtension(uri)}`;
  await createDirectory(plaintextDirectory);
  await moveFile(toPath(uri), path);
  return path;
}

function launchPicker(
  source: MediaSource,
  maxCount: number,
): Promise<ImagePickerResponse> {
  if (source === 'library') {
    return launchImageLibrary({
      mediaType: 'mixed',
      selectionLimit: maxCount,
      // JPEG and H.264, which every recipient can show.
      assetRepresentationMode: 'compatible',
    });
  }
  return launchCamera({
    mediaType: source === 'cameraVideo' ? 'video' : 'photo',
    durationLimit: MAX_RECORDING_SECONDS,
    saveToPhotos: false,
  });
}

async function pickMedia(
  source: MediaSource,
  maxCount: number,
): Promise<PickedFile[]> {
  const { assets = [], errorCode } = await launchPicker(source, maxCount);
  if (errorCode) {
    throw new AppError(PICKER_ERROR_CODES[errorCode]);
  }
  const pickedFiles: PickedFile[] = [];
  for (const { uri, type } of assets) {
    if (uri) {
      const finalUri =
        source === 'cameraVideo'
          ? await Video.compress(uri, RECORDING_COMPRESSION)
          : uri;
      // The type makes the import refuse an unknown format instead of sending it as a document.
      const mimeType = type ?? 'image/*';
      pickedFiles.push({
        path: await moveToPlaintextDirectory(finalUri),
        mimeType,
      });
    }
  }
  return pickedFiles;
}

async function copyDocument({
  name,
  type,
  uri,
}: DocumentPickerResponse): Promise<PickedFile> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: `document${getExtension(name ?? '')}` }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error('keepLocalCopy could not copy the picked document');
  }
  return {
    path: await moveToPlaintextDirectory(copy.localUri),
    name: name ?? undefined,
    mimeType: type ?? undefined,
  };
}

async function pickDocuments(): Promise<PickedFile[]> {
  const documents: DocumentPickerResponse[] = await pick({
    allowMultiSelection: true,
  }).catch((error: unknown) => {
    if (isCancellation(error)) {
      return [];
    }
    throw error;
  });
  // Refused here too, because copying a very large file takes minutes.
  if (documents.some(({ size }) => (size ?? 0) > MAX_ATTACHMENT_BYTES)) {
    throw new AppError('ATTACHMENT_TOO_LARGE');
  }
  return Promise.all(documents.map(copyDocument));
}

/** The libraries make more copies than they return: two of each video on Android. */
export const nativePickers: Pickers = {
  pickMedia: (source, maxCount) =>
    pickMedia(source, maxCount).finally(nativeFileSystem.deletePickerLeftovers),
  pickDocuments: () =>
    pickDocuments().finally(nativeFileSystem.deletePickerLeftovers),
};
