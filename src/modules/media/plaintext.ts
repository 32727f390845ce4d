import { Mutex } from 'async-mutex';
import { MINUTE_MS } from '../../../common/clock';
import { AppError } from '../../../common/errors';
import type { ClientContext } from '../../app/clientContext';
import type { ExportedFile } from '../../services/device/media';
import {
  getPlaintextPath,
  getStorePath,
  readEncryptedFile,
  readWholeFile,
} from './fileStore';
import { getFileType, toPathSegment } from './fileTypes';
import { selectFile, updateFileState } from './repository';
import type { MediaFileRow } from './tables';
import type { MediaModule, PlaintextFile } from './types';

/** Another app reads an opened or shared file after the system call has resolved. */
const EXPORT_RETENTION_MS = 5 * MINUTE_MS;

export type PlaintextAccess = Pick<
  MediaModule,
  'readBytes' | 'openPlaintext' | 'openFile' | 'shareFile' | 'saveFile'
>;

interface SharedCopy {
  mutex: Mutex;
  referenceCount: number;
  uri: string;
}

/** A row restored from a backup has no file, so it becomes `remote`. */
export async function selectStoredFile(
  context: ClientContext,
  fileId: string,
): Promise<MediaFileRow> {
  const { files } = context.device;
  const row = await selectFile(context.database, fileId);
  if (row.state === 'stored') {
    if ((await files.getSize(getStorePath(files, fileId))) !== null) {
      return row;
    }
    await updateFileState(context, fileId, 'remote');
  }
  throw new AppError('ATTACHMENT_UNAVAILABLE', 'the file is not stored');
}

/**
 * Players choose a parser by extension, and a playlist would make them fetch
 * URLs, so only a document keeps the name that its sender chose.
 */
const getCopyName = ({ kind, mimeType, name }: MediaFileRow): string =>
  kind === 'document' ? toPathSegment(name) : getFileType(mimeType).name;

export function createPlaintextAccess(
  context: ClientContext,
  storeReady: Promise<unknown>,
): PlaintextAccess {
  const { database, device, tasks } = context;
  const { fileExporter, files } = device;
  const copies = new Map<string, SharedCopy>();

  async function writeCopy(fileId: string): Promise<string> {
    await storeReady;
    const row = await selectStoredFile(context, fileId);
    const directory = getPlaintextPath(files, fileId);
    const path = `${directory}/${getCopyName(row)}`;
    try {
      await readEncryptedFile(device, row, chunk => files.append(path, chunk));
      return await files.getUri(path);
    } catch (error) {
      await files.delete(directory);
      throw error;
    }
  }

  async function openPlaintext(fileId: string): Promise<PlaintextFile> {
    const copy = copies.get(fileId) ?? {
      mutex: new Mutex(),
      referenceCount: 0,
      uri: '',
    };
    copies.set(fileId, copy);
    await copy.mutex.runExclusive(async () => {
      if (copy.referenceCount === 0) {
        copy.uri = await writeCopy(fileId);
      }
      copy.referenceCount += 1;
    });
    let released: Promise<void> | undefined;
    return {
      uri: copy.uri,
      release: () =>
        (released ??= copy.mutex.runExclusive(async () => {
          copy.referenceCount -= 1;
          if (copy.referenceCount === 0) {
            await files.delete(getPlaintextPath(files, fileId));
          }
        })),
    };
  }

  async function exportFile<Result>(
    fileId: string,
    retentionMs: number,
    runExport: (file: ExportedFile) => Promise<Result>,
  ): Promise<Result> {
    const { mimeType, name } = await selectFile(database, fileId);
    const { uri, release } = await openPlaintext(fileId);
    try {
      return await runExport({ uri, mimeType, name: toPathSegment(name) });
    } finally {
      tasks.runAfter(retentionMs, release);
    }
  }

  return {
    openPlaintext,
    readBytes: async fileId =>
      readWholeFile(device, await selectStoredFile(context, fileId)),
    openFile: fileId =>
      exportFile(fileId, EXPORT_RETENTION_MS, fileExporter.open),
    shareFile: fileId =>
      exportFile(fileId, EXPORT_RETENTION_MS, fileExporter.share),
    saveFile: fileId => exportFile(fileId, 0, fileExporter.save),
  };
}
