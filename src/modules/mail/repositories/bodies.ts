import type { Database } from '../../../services/database/transaction';
import type { MailBody } from '../types';

/** Bounds the index entry of one mail. */
export const MAX_INDEXED_LENGTH = 150_000;

export async function findBody(
  database: Database,
  mailId: string,
): Promise<MailBody | null> {
  const row = await database
    .selectFrom('mailBodies')
    .select('body')
    .where('mailId', '=', mailId)
    .executeTakeFirst();
  return row ? JSON.parse(row.body) : null;
}

/** Also adds `text` and the attachments' names to the search index. */
export async function insertBody(
  database: Database,
  mailId: string,
  body: MailBody,
  text: string,
): Promise<void> {
  const filenames = body.attachments.map(attachment => attachment.filename);
  await database
    .insertInto('mailBodies')
    .values({ mailId, body: JSON.stringify(body) })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  await database
    .updateTable('mailSearch')
    .set({ body: [...filenames, text].join(' ').slice(0, MAX_INDEXED_LENGTH) })
    .where(
      'rowid',
      '=',
      database.selectFrom('mails').select('position').where('id', '=', mailId),
    )
    .execute();
}

export async function findFileId(
  database: Database,
  mailId: string,
  partIndex: number,
): Promise<string | null> {
  const row = await database
    .selectFrom('mailFiles')
    .select('fileId')
    .where('mailId', '=', mailId)
    .where('partIndex', '=', partIndex)
    .executeTakeFirst();
  return row?.fileId ?? null;
}

export async function insertFileId(
  database: Database,
  mailId: string,
  partIndex: number,
  fileId: string,
): Promise<void> {
  await database
    .insertInto('mailFiles')
    .values({ mailId, partIndex, fileId })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}
