import { expressionBuilder, sql } from 'kysely';
import type { Insertable, Updateable } from 'kysely';
import { AppError } from '../../../../common/errors';
import type { Tables } from '../../../services/database/tables';
import type { Database } from '../../../services/database/transaction';
import type { ConversationsTable } from '../tables';
import type {
  Conversation,
  ConversationMember,
  ConversationSummary,
} from '../types';
import { toMessage } from './messages';

type ConversationFilter =
  | { id: string }
  | { personaId: string }
  | { ownLineId: string; threadKey: string };

const conversationScope = expressionBuilder<Tables, 'conversations'>();

const conversationMessages = conversationScope
  .selectFrom('messages as message')
  .whereRef('message.conversationId', '=', 'conversations.id');

const unreadCount = conversationMessages
  .where('message.isUnread', '=', sql.lit(1))
  .select(({ fn }) => fn.countAll<number>().as('count'))
  .$asScalar();

const latestPosition = conversationMessages
  .select('message.position')
  .orderBy('message.sequence', 'desc')
  .orderBy('message.position', 'desc')
  .limit(1);

const membersJson = conversationScope
  .selectFrom('conversationMembers')
  .whereRef('conversationId', '=', 'conversations.id')
  .select(
    sql<string>`json_group_array(json_object('party', party, 'lineId', line_id))`.as(
      'members',
    ),
  )
  .$asScalar();

const isOwnLineCurrent = conversationScope.exists(
  conversationScope
    .selectFrom('numbers')
    .select('lineId')
    .whereRef('lineId', '=', 'conversations.ownLineId'),
);

async function selectConversations(
  database: Database,
  filter: ConversationFilter,
): Promise<Conversation[]> {
  const rows = await database
    .selectFrom('conversations')
    .selectAll()
    .select([
      membersJson.as('membersJson'),
      isOwnLineCurrent.as('isOwnLineCurrent'),
    ])
    .where(builder => builder.and(filter))
    .orderBy('lastPosition', 'desc')
    .execute();
  return rows.map(row => ({
    id: row.id,
    personaId: row.personaId,
    ownLineId: row.ownLineId,
    transport: row.transport,
    isGroup: row.isGroup === 1,
    title: row.title,
    members: JSON.parse(row.membersJson) as ConversationMember[],
    isAccepted: row.isAccepted === 1,
    isHeld: row.isHeld === 1,
    timerMs: row.timerMs,
    draft: row.draft,
    closedReason: row.isOwnLineCurrent ? row.closedReason : 'ownNumberChanged',
  }));
}

export async function findConversation(
  database: Database,
  filter: ConversationFilter,
): Promise<Conversation | null> {
  const [conversation] = await selectConversations(database, filter);
  return conversation ?? null;
}

export async function getConversation(
  database: Database,
  conversationId: string,
): Promise<Conversation> {
  const conversation = await findConversation(database, { id: conversationId });
  if (!conversation) {
    throw new AppError('NOT_FOUND', 'conversationId matches no conversation');
  }
  return conversation;
}

export async function listConversationSummaries(
  database: Database,
  personaId: string,
): Promise<ConversationSummary[]> {
  const listed = database
    .selectFrom('conversations')
    .where('conversations.personaId', '=', personaId)
    .where(builder =>
      builder('lastPosition', 'is not', null).or('draft', '<>', ''),
    );
  const [conversations, counts, lastRows] = await Promise.all([
    selectConversations(database, { personaId }),
    listed.select(['id', unreadCount.as('unreadCount')]).execute(),
    listed
      .innerJoin('messages', join =>
        join.on('messages.position', '=', latestPosition),
      )
      .selectAll('messages')
      .execute(),
  ]);
  const unreadCounts = new Map(counts.map(row => [row.id, row.unreadCount]));
  const lastMessages = new Map(
    lastRows.map(row => [row.conversationId, toMessage(row)]),
  );
  return conversations
    .filter(({ id }) => unreadCounts.has(id))
    .map(conversation => ({
      ...conversation,
      lastMessage: lastMessages.get(conversation.id) ?? null,
      unreadCount: unreadCounts.get(conversation.id) ?? 0,
    }));
}

export async function countUnreadByPersona(
  database: Database,
): Promise<Record<string, number>> {
  const rows = await database
    .selectFrom('conversations')
    .select(({ fn }) => ['personaId', fn.sum<number>(unreadCount).as('count')])
    .where('isHeld', '=', 0)
    .groupBy('personaId')
    .execute();
  return Object.fromEntries(rows.map(row => [row.personaId, row.count]));
}

export async function replaceMembers(
  database: Database,
  conversationId: string,
  members: ConversationMember[],
): Promise<void> {
  await database
    .deleteFrom('conversationMembers')
    .where('conversationId', '=', conversationId)
    .execute();
  if (members.length > 0) {
    await database
      .insertInto('conversationMembers')
      .values(members.map(member => ({ conversationId, ...member })))
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
}

export async function insertConversation(
  database: Database,
  values: Insertable<ConversationsTable>,
  members: ConversationMember[],
): Promise<Conversation> {
  await database.insertInto('conversations').values(values).execute();
  await replaceMembers(database, values.id, members);
  return getConversation(database, values.id);
}

export async function updateConversation(
  database: Database,
  conversationId: string,
  values: Updateable<ConversationsTable>,
): Promise<void> {
  await database
    .updateTable('conversations')
    .set(values)
    .where('id', '=', conversationId)
    .execute();
}

/** The conversations of `ownLineId` that `party` is in, most recently active first. */
export async function listSharedConversations(
  database: Database,
  ownLineId: string,
  party: string,
): Promise<Conversation[]> {
  const rows = await database
    .selectFrom('conversations')
    .innerJoin('conversationMembers', 'conversationId', 'id')
    .select('id')
    .where('ownLineId', '=', ownLineId)
    .where('party', '=', party)
    .orderBy('lastPosition', 'desc')
    .execute();
  return Promise.all(rows.map(row => getConversation(database, row.id)));
}

/** Keeps the change with the highest `sequence`, so that concurrent changes converge. */
export async function applyTimer(
  database: Database,
  conversationId: string,
  timerMs: number | null,
  sequence: number,
): Promise<void> {
  await database
    .updateTable('conversations')
    .set({ timerMs, timerSequence: sequence })
    .where('id', '=', conversationId)
    .where('timerSequence', '<', sequence)
    .execute();
}

/** Recomputes the list order after messages moved. An empty conversation leaves the list. */
export async function refreshLastPosition(
  database: Database,
  conversationId: string,
): Promise<void> {
  await database
    .updateTable('conversations')
    .set({ lastPosition: latestPosition })
    .where('id', '=', conversationId)
    .execute();
}

export async function deleteConversation(
  database: Database,
  conversationId: string,
): Promise<void> {
  await database
    .deleteFrom('conversations')
    .where('id', '=', conversationId)
    .execute();
}

/** Moves the messages of `sourceId` into `targetId`, and deletes `sourceId`. */
export async function mergeConversations(
  database: Database,
  sourceId: string,
  targetId: string,
): Promise<void> {
  await database
    .updateTable('messages')
    .set({ conversationId: targetId })
    .where('conversationId', '=', sourceId)
    .execute();
  await refreshLastPosition(database, targetId);
  await deleteConversation(database, sourceId);
}
