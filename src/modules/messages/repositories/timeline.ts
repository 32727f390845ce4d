import { sql } from 'kysely';
import type { SqlBool } from 'kysely';
import type { Database } from '../../../services/database/transaction';
import type { MessageCursor, MessagePage, TimelineMessage } from '../types';
import { toMessage } from './messages';

export const MESSAGE_PAGE_SIZE = 50;

const NO_LIMIT = -1;

// A reply stores only a reference, so an edit or a deletion of the original reaches its quotes.
const quoteJson = sql<string | null>`(
  select json_object(
    'id', id, 'sequence', sequence, 'position', position, 'sender', sender,
    'isOutgoing', json(iif(is_outgoing, 'true', 'false')), 'kind', kind, 'text', text
  )
  from messages as quoted
  where persona_id = messages.persona_id
    and author_id = messages.quoted_author_id
    and content_id = messages.quoted_content_id
    and conversation_id = messages.conversation_id
    and deleted_at is null
)`;

const reactionsJson = sql<string>`(
  select json_group_array(json_object(
    'emoji', emoji, 'sender', sender, 'isOwn', json(iif(is_own, 'true', 'false'))
  ))
  from message_reactions where message_id = messages.id and emoji is not null
)`;

interface TimelineRange {
  conversationId: string;
  /** Exclusive when `direction` is `desc`, and inclusive otherwise. */
  cursor: MessageCursor | null;
  direction: 'asc' | 'desc';
  limit: number;
}

async function readRange(
  database: Database,
  { conversationId, cursor, direction, limit }: TimelineRange,
): Promise<TimelineMessage[]> {
  let query = database
    .selectFrom('messages')
    .selectAll()
    .select([quoteJson.as('quote'), reactionsJson.as('reactions')])
    .where('conversationId', '=', conversationId)
    .orderBy('sequence', direction)
    .orderBy('position', direction)
    .limit(limit);
  if (cursor) {
    const operator = sql.raw(direction === 'desc' ? '<' : '>=');
    query = query.where(
      sql<SqlBool>`(sequence, position) ${operator} (${cursor.sequence}, ${cursor.position})`,
    );
  }
  return (await query.execute()).map(row => ({
    ...toMessage(row),
    quote: JSON.parse(row.quote ?? 'null') as TimelineMessage['quote'],
    reactions: JSON.parse(row.reactions) as TimelineMessage['reactions'],
  }));
}

export async function listMessages(
  database: Database,
  conversationId: string,
  before: MessageCursor | null = null,
): Promise<MessagePage> {
  const rows = await readRange(database, {
    conversationId,
    cursor: before,
    direction: 'desc',
    limit: MESSAGE_PAGE_SIZE + 1,
  });
  if (rows.length <= MESSAGE_PAGE_SIZE) {
    return { messages: rows, nextCursor: null };
  }
  const { sequence, position } = rows[MESSAGE_PAGE_SIZE - 1];
  return {
    messages: rows.slice(0, MESSAGE_PAGE_SIZE),
    nextCursor: { sequence, position },
  };
}

export async function listMessagesSince(
  database: Database,
  conversationId: string,
  from: MessageCursor | null,
  limit: number = NO_LIMIT,
): Promise<TimelineMessage[]> {
  const rows = await readRange(database, {
    conversationId,
    cursor: from,
    direction: 'asc',
    limit,
  });
  return rows.reverse();
}
