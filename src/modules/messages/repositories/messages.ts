import { sql } from 'kysely';
import type {
  Insertable,
  Selectable,
  SelectQueryBuilder,
  Updateable,
} from 'kysely';
import type { ErrorCode } from '../../../../common/errors';
import type { Tables } from '../../../services/database/tables';
import type { Database } from '../../../services/database/transaction';
import type { MessagesTable } from '../tables';
import type { Message, MessagePage } from '../types';

export const MESSAGE_PAGE_SIZE = 50;

/** Includes the author, so that nobody can address another's message by reusing its id. */
export type MessageIdentity = Pick<
  Message,
  'personaId' | 'authorId' | 'contentId'
>;

export function toMessage(row: Selectable<MessagesTable>): Message {
  return {
    ...row,
    isOutgoing: row.isOutgoing === 1,
    isUnread: row.isUnread === 1,
  };
}

export async function findMessage(
  database: Database,
  filter: Pick<Message, 'id'> | MessageIdentity,
): Promise<Message | null> {
  const row = await database
    .selectFrom('messages')
    .selectAll()
    .where(builder => builder.and(filter))
    .executeTakeFirst();
  return row ? toMessage(row) : null;
}

/** Adds the message at the end of its conversation, and moves that to the top of the list. */
export async function appendMessage(
  database: Database,
  values: Insertable<MessagesTable>,
): Promise<Message> {
  const row = await database
    .insertInto('messages')
    .values(values)
    .returningAll()
    .executeTakeFirstOrThrow();
  await database
    .updateTable('conversations')
    .set({ lastPosition: row.position })
    .where('id', '=', row.conversationId)
    .execute();
  return toMessage(row);
}

export async function updateMessage(
  database: Database,
  messageId: string,
  values: Updateable<MessagesTable>,
): Promise<void> {
  await database
    .updateTable('messages')
    .set(values)
    .where('id', '=', messageId)
    .execute();
}

/** Changes only a `sending` message, because a receipt can overtake the server's acknowledgement. */
export async function recordSendOutcome(
  database: Database,
  messageId: string,
  outcome: { status: 'sent' } | { status: 'failed'; failureCode: ErrorCode },
): Promise<void> {
  await database
    .updateTable('messages')
    .set(outcome)
    .where('id', '=', messageId)
    .where('status', '=', 'sending')
    .execute();
}

function selectNewestFirst(
  database: Database,
  conversationId: string,
): SelectQueryBuilder<Tables, 'messages', Selectable<MessagesTable>> {
  return database
    .selectFrom('messages')
    .selectAll()
    .where('conversationId', '=', conversationId)
    .orderBy('position', 'desc');
}

export async function listMessages(
  database: Database,
  conversationId: string,
  beforePosition?: number | null,
): Promise<MessagePage> {
  const rows = await selectNewestFirst(database, conversationId)
    .where('position', '<', beforePosition ?? Number.MAX_SAFE_INTEGER)
    .limit(MESSAGE_PAGE_SIZE + 1)
    .execute();
  const hasOlderPage = rows.length > MESSAGE_PAGE_SIZE;
  return {
    messages: rows.slice(0, MESSAGE_PAGE_SIZE).map(toMessage),
    nextCursor: hasOlderPage ? rows[MESSAGE_PAGE_SIZE - 1].position : null,
  };
}

export async function listMessagesSince(
  database: Database,
  conversationId: string,
  fromPosition: number,
): Promise<Message[]> {
  const rows = await selectNewestFirst(database, conversationId)
    .where('position', '>=', fromPosition)
    .execute();
  return rows.map(toMessage);
}

/** Oldest first. */
export async function listGaps(
  database: Database,
  conversationId: string,
): Promise<Message[]> {
  const rows = await selectNewestFirst(database, conversationId)
    .where('kind', '=', 'gap')
    .execute();
  return rows.map(toMessage).reverse();
}

/** Returns whether any message was unread. */
export async function markMessagesRead(
  database: Database,
  conversationId: string,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('messages')
    .set({ isUnread: 0 })
    .where('conversationId', '=', conversationId)
    // SQLite matches a partial index against a literal, not a parameter.
    .where('isUnread', '=', sql.lit(1))
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
