import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import { AppError } from '../../../../common/errors';
import type { Database } from '../../../services/database/transaction';
import type { MailRow } from '../tables';
import type { Mail, MailListName, MailPage } from '../types';

const PAGE_SIZE = 50;

/** One parameter however many `ids` there are, for the right side of `in`. */
export const toIdList = (ids: string[]): RawBuilder<string> =>
  sql<string>`(select value from json_each(${JSON.stringify(ids)}))`;

const toMail = (row: MailRow): Mail => ({
  ...JSON.parse(row.summary),
  id: row.id,
  personaId: row.personaId,
  lineId: row.lineId,
  folder: row.folder,
  sequence: row.sequence,
  receivedAt: row.receivedAt,
  isRead: row.isRead === 1,
  deliveryStatus: row.deliveryStatus,
  failures: JSON.parse(row.failures),
  unsentRecipients: JSON.parse(row.unsentRecipients ?? 'null'),
});

function toPage(
  rows: MailRow[],
  cursorColumn: 'position' | 'sequence',
): MailPage {
  return {
    mails: rows.slice(0, PAGE_SIZE).map(toMail),
    nextCursor:
      rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1][cursorColumn] : null,
  };
}

export async function findMail(
  database: Database,
  mailId: string,
): Promise<Mail | null> {
  const row = await database
    .selectFrom('mails')
    .selectAll()
    .where('id', '=', mailId)
    .executeTakeFirst();
  return row ? toMail(row) : null;
}

export async function getMail(
  database: Database,
  mailId: string,
): Promise<Mail> {
  const mail = await findMail(database, mailId);
  if (!mail) {
    throw new AppError('NOT_FOUND', 'mailId is not a stored mail');
  }
  return mail;
}

export async function listMails(
  database: Database,
  personaId: string,
  listName: MailListName,
  cursor: number | null = null,
): Promise<MailPage> {
  const rows = await database
    .selectFrom('mails')
    .selectAll()
    .where('personaId', '=', personaId)
    .where('listName', '=', listName)
    .where('sequence', '<', cursor ?? Number.MAX_SAFE_INTEGER)
    .orderBy('sequence', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return toPage(rows, 'sequence');
}

/** Quotes each word, so that typed text is never read as FTS5 syntax. */
const buildMatchExpression = (query: string): string =>
  (query.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [''])
    .map(word => `"${word}"*`)
    .join(' ');

export async function searchMails(
  database: Database,
  personaId: string,
  query: string,
  cursor: number | null = null,
): Promise<MailPage> {
  // A cross join makes SQLite read the index first.
  const rows = await database
    .selectFrom('mailSearch')
    .crossJoin('mails')
    .selectAll('mails')
    .where(sql<boolean>`mail_search match ${buildMatchExpression(query)}`)
    .where('mailSearch.rowid', '<', cursor ?? Number.MAX_SAFE_INTEGER)
    .whereRef('mails.position', '=', 'mailSearch.rowid')
    .where('personaId', '=', personaId)
    .orderBy('mailSearch.rowid', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return toPage(rows, 'position');
}

export async function getUnreadCounts(
  database: Database,
  listName: MailListName,
): Promise<Record<string, number>> {
  const rows = await database
    .selectFrom('mailUnreadCounts')
    .selectAll()
    .where('listName', '=', listName)
    .execute();
  return Object.fromEntries(rows.map(row => [row.personaId, row.unreadCount]));
}

/** Queues the mails' current state for the server. A later change takes a new position. */
export async function markChangesPending(
  database: Database,
  mailIds: string[],
): Promise<void> {
  await database
    .replaceInto('mailPendingChanges')
    .columns(['mailId', 'personaId'])
    .expression(
      database
        .selectFrom('mails')
        .select(['id', 'personaId'])
        .where('id', 'in', toIdList(mailIds)),
    )
    .execute();
}
