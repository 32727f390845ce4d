import { personaEndpoints } from '../../../../common/wire/personas';
import { backupEndpoints } from '../../../../common/wire/recovery';
import type { BackupRecord } from '../../../../common/wire/recovery';
import type { ClientContext } from '../../../app/clientContext';
import { CryptoError } from '../../../services/crypto/bytes';
import { runTransaction } from '../../../services/database/transaction';
import type {
  Database,
  Transaction,
} from '../../../services/database/transaction';
import { createLinesModule } from '../../lines';
import { storeRecords } from '../../personas/storeRecords';
import {
  executeStatements,
  startCaptureWithoutUpload,
} from '../backup/changeCapture';
import { createRecordCodec } from '../backup/recordCodec';
import { BACKUP_TABLES } from '../backup/tableList';
import {
  downloadedCountSetting,
  keyStateSetting,
  replacementOfferedSetting,
  usedBytesSetting,
} from '../settings';
import type { RestoreRecordsTable } from '../tables';
import type { RestoreProgress } from '../types';
import { importRows } from './importRows';

/** The download's share of the progress bar. */
const DOWNLOAD_FRACTION = 0.7;

interface ImportOptions {
  signal: AbortSignal;
  setProgress(progress: RestoreProgress): void;
}

function readDownloadState(
  database: Database,
): Promise<{ rowCount: number; lastId: string | null }> {
  return database
    .selectFrom('restoreRecords')
    .select(({ fn }) => [
      fn.countAll<number>().as('rowCount'),
      fn.max<string | null>('id').as('lastId'),
    ])
    .executeTakeFirstOrThrow();
}

function decryptPage(
  context: ClientContext,
  page: BackupRecord[],
): RestoreRecordsTable[] {
  const codec = createRecordCodec(context);
  return page.flatMap(record => {
    try {
      return codec.decryptRecord(record);
    } catch (error) {
      if (!(error instanceof CryptoError)) {
        throw error;
      }
      // One damaged record must not keep the user from the rest of the account.
      context.device.reportError(error);
      return [];
    }
  });
}

/** Continues after the last stored record, and returns how many the backup has. */
async function downloadRecords(
  context: ClientContext,
  { signal, setProgress }: ImportOptions,
): Promise<number> {
  const { api, database } = context;
  const { recordCount, usedBytes } = await api.request(
    backupEndpoints.getSummary,
    { signal },
  );
  const fetchPage = (afterId: string | null): Promise<BackupRecord[]> =>
    api.request(backupEndpoints.listRecords, { body: { afterId }, signal });

  const { rowCount, lastId } = await readDownloadState(database);
  let downloadedCount = rowCount;
  let page = await fetchPage(lastId);
  while (page.length > 0) {
    const rows = decryptPage(context, page);
    if (rows.length > 0) {
      await database.insertInto('restoreRecords').values(rows).execute();
    }
    downloadedCount += page.length;
    setProgress({
      stage: 'downloading',
      fraction: DOWNLOAD_FRACTION * Math.min(1, downloadedCount / recordCount),
    });
    page = await fetchPage(page[page.length - 1].id);
  }
  await usedBytesSetting.write(database, usedBytes);
  await downloadedCountSetting.write(database, downloadedCount);
  return downloadedCount;
}

async function importTables(
  database: Database,
  recordCount: number,
  { setProgress }: ImportOptions,
): Promise<void> {
  let remainingCount = (await readDownloadState(database)).rowCount;
  for (const table of BACKUP_TABLES) {
    let importedCount: number;
    do {
      importedCount = await runTransaction(database, transaction =>
        importRows(transaction, table),
      );
      remainingCount -= importedCount;
      setProgress({
        stage: 'importing',
        fraction:
          1 -
          ((1 - DOWNLOAD_FRACTION) * remainingCount) / Math.max(1, recordCount),
      });
    } while (importedCount > 0);
  }
}

async function finishImport(transaction: Transaction): Promise<void> {
  await transaction.deleteFrom('restoreRecords').execute();
  await executeStatements(
    transaction,
    BACKUP_TABLES.flatMap(({ afterRestore }) => afterRestore ?? []),
  );
  await startCaptureWithoutUpload(transaction);
  await replacementOfferedSetting.write(transaction, true);
  await keyStateSetting.write(transaction, 'exported');
}

/** Fills a new database from the server. After an interruption, it continues from its last commit. */
export async function importBackup(
  context: ClientContext,
  options: ImportOptions,
): Promise<void> {
  const { api, database } = context;
  const isFinished = (await keyStateSetting.read(database)) === 'exported';
  if (isFinished) {
    return;
  }
  const recordCount =
    (await downloadedCountSetting.read(database)) ??
    (await downloadRecords(context, options));
  const personas = await api.request(personaEndpoints.list, {
    signal: options.signal,
  });
  await runTransaction(database, transaction =>
    storeRecords(context, transaction, createLinesModule(context), personas),
  );
  await importTables(database, recordCount, options);
  await runTransaction(database, finishImport);
}
