import type { Database } from '../../../services/database/transaction';
import { toMember } from '../conversationRules';
import {
  replaceMembers,
  updateConversation,
} from '../repositories/conversations';
import type { Conversation } from '../types';
import { isGroupMember, listGroupMembers } from './groupState';
import type { GroupState } from './groupState';

export interface Group {
  /** The same on every member's phone, unlike a conversation id. */
  groupId: string;
  state: GroupState;
}

/** Null unless the conversation is an encrypted group. */
export async function findGroup(
  database: Database,
  conversationId: string,
): Promise<Group | null> {
  const row = await database
    .selectFrom('groupStates')
    .selectAll()
    .where('conversationId', '=', conversationId)
    .executeTakeFirst();
  return row
    ? { groupId: row.groupId, state: JSON.parse(row.state) as GroupState }
    : null;
}

/** Stores the state, and the conversation's fields that derive from it. */
export async function saveGroup(
  database: Database,
  { id, ownLineId }: Conversation,
  { groupId, state }: Group,
): Promise<void> {
  const values = { conversationId: id, groupId, state: JSON.stringify(state) };
  await database
    .insertInto('groupStates')
    .values(values)
    .onConflict(conflict => conflict.doUpdateSet(values))
    .execute();
  await updateConversation(database, id, {
    title: state.title.value,
    timerMs: state.timerMs.value,
    // Any member can add a line again, which must not resume its receipts and downloads.
    ...(isGroupMember(state, ownLineId)
      ? { closedReason: null }
      : { closedReason: 'notMember', isAccepted: 0 }),
  });
  await replaceMembers(
    database,
    id,
    listGroupMembers(state)
      .filter(peer => peer.lineId !== ownLineId)
      .map(toMember),
  );
}
