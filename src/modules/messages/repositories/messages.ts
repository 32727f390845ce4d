import { sql } from 'kysely';
import type { Insertable, Selectable, Updateable } from 'kysely';
import { AppError } from '../../../../common/errors';
import type { Database } from '../../../services/database/transaction';
import type { MessagesTable } from '../tables';
import type { Message, SendOutcome } from '../types';

/** The `sequence` of an outgoing message until the server issues one. It sorts last. */
export const PENDING_SEQUENCE = Number.MAX_SAFE_INTEGER;

/** Includes the author, so that nobody can address another's message by reusing its id. */
export type MessageIdentity = Pick<
  Message,
  'personaId' | 'authorId' | 'contentId'
>;

export const toJsonColumn = (
  value: object | null | undefined,
): string | null => (value ? JSON.stringify(value) : null);

export function toMessage(row: Selectable<MessagesTable>): Message {
  return {
    ...row,
    location: JSON.parse(row.location ?? 'null') as Message['location'],
    notice: JSON.parse(row.notice ?? 'null') as Message['notice'],
    isOutgoing: row.isOutgoing === 1,
    isUnread: row.isUnread === 1,
    isIncomplete: row.isIncomplete === 1,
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

export async function getMessage(
  database: Database,
  messageId: string,
): Promise<Message> {
  const message = await findMessage(database, { id: messageId });
  if (!message) {
    throw new AppError('NOT_FOUND', 'messageId matches no message');
  }
  return message;
}

/** Adds the message to its conversation, and moves that to the top of the list. */
export async function insertMessage(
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

export async function deleteMessageRow(
  database: Database,
  messageId: string,
): Promise<void> {
  await database.deleteFrom('messages').where('id', '=', messageId).execute();
}

/** Leaves a tombstone. Triggers delete the message's file and its words in the search index. */
export async function eraseMessageContent(
  database: Database,
  messageId: string,
  deletedAt: number,
): Promise<void> {
  await updateMessage(database, messageId, {
    kind: 'text',
    text: '',
    fileId: null,
    location: null,
    quotedAuthorId: null,
    quotedContentId: null,
    isUnread: 0,
    editedAt: null,
    deletedAt,
  });
  await database
    .deleteFrom('messageReactions')
    .where('messageId', '=', messageId)
    .execute();
}

/** Changes only a `sending` message, because a receipt can overtake the server's acknowledgement. */
export async function recordSendOutcome(
  database: Database,
  messageId: string,
  outcome: SendOutcome,
): Promise<void> {
  await database
    .updateTable('messages')
    .set(outcome)
    .where('id', '=', messageId)
    .where('status', '=', 'sending')
    .execute();
}

/** A sequence for a row that exists on this phone only, after everything that the server has ordered. */
export async function getLocalSequence(
  database: Database,
  conversationId: string,
): Promise<number> {
  const latest = await database
    .selectFrom('messages')
    .select('sequence')
    .where('conversationId', '=', conversationId)
    .where('sequence', '<', PENDING_SEQUENCE)
    .orderBy('sequence', 'desc')
    .limit(1)
    .executeTakeFirst();
  return latest?.sequence ?? 0;
}

/** Oldest first. */
export async function listGaps(
  database: Database,
  conversationId: string,
): Promise<Message[]> {
  const rows = await database
    .selectFrom('messages')
    .selectAll()
    .where(builder => builder.and({ conversationId, kind: 'gap' }))
    .orderBy('sequence')
    .execute();
  return rows.map(toMessage);
}

/** Oldest first. */
export async function listFailedNotices(
  database: Database,
  conversationId: string,
): Promise<Message[]> {
  const rows = await database
    .selectFrom('messages')
    .selectAll()
    .where(builder => builder.and({ conversationId, kind: 'notice' }))
    // SQLite matches a partial index against a literal, not a parameter.
    .where('status', '=', sql.lit('failed'))
    .orderBy('position')
    .execute();
  return rows.map(toMessage);
}

/** Starts the timers of disappearing messages. Returns whether any message was unread. */
export async function markMessagesRead(
  database: Database,
  conversationId: string,
  readAt: number,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('messages')
    .set(builder => ({
      isUnread: 0,
      expiresAt: builder('timerMs', '+', readAt),
    }))
    .where('conversationId', '=', conversationId)
    .where('isUnread', '=', sql.lit(1))
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
