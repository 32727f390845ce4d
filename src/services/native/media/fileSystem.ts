import {
  appendFile,
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  read,
  readdir,
  stat,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { decodeBase64, encodeBase64 } from '../../../../common/encoding';
import type { FileSystem } from '../../device/media';

/** What the image picker, the document picker and the compressor write to the caches directory. */
const CACHE_LEFTOVER =
  /^(rn_image_picker_lib_temp_|thumbnails$|[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12})/i;
/** On iOS, picked files keep their own names in tmp, so everything but the system's entries goes. */
const IOS_TEMPORARY_LEFTOVER = /^(?!WebKit|CFNetwork|com\.apple\.)/;

export const toFileUri = (path: string): string => `file://${encodeURI(path)}`;

export const toPath = (uri: string): string =>
  uri.startsWith('file://')
    ? decodeURIComponent(uri.replace(/^file:\/+/, '/'))
    : uri;

export const createDirectory = (directory: string): Promise<void> =>
  mkdir(directory, { NSURLIsExcludedFromBackupKey: true });

const listNames = async (directory: string): Promise<string[]> =>
  (await exists(directory)) ? readdir(directory) : [];

async function deletePath(path: string): Promise<void> {
  try {
    await unlink(path);
  } catch (error) {
    if (await exists(path)) {
      throw error;
    }
  }
}

async function deleteMatches(
  directory: string,
  pattern: RegExp,
): Promise<void> {
  for (const name of await listNames(directory)) {
    if (pattern.test(name)) {
      await deletePath(`${directory}/${name}`);
    }
  }
}

export const nativeFileSystem: FileSystem = {
  storeDirectory: `${DocumentDirectoryPath}/files`,
  // The share library's Android file provider exposes only the caches directory.
  plaintextDirectory: `${CachesDirectoryPath}/plaintext`,
  getSize: async path =>
    (await exists(path)) ? (await stat(path)).size : null,
  readRange: async (path, offset, length) =>
    decodeBase64(await read(path, length, offset, 'base64')),
  async append(path, bytes) {
    await createDirectory(path.slice(0, path.lastIndexOf('/')));
    await appendFile(path, encodeBase64(bytes), 'base64');
  },
  listNames,
  delete: deletePath,
  getUri: async path => toFileUri(path),
  async deletePickerLeftovers() {
    await deleteMatches(CachesDirectoryPath, CACHE_LEFTOVER);
    if (Platform.OS === 'ios') {
      await deleteMatches(TemporaryDirectoryPath, IOS_TEMPORARY_LEFTOVER);
    }
  },
};
