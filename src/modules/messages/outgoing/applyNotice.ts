import type { Transaction } from '../../../services/database/transaction';
import { findGroup, saveGroup } from '../groups/groupRepository';
import {
  mergeGroupStates,
  removeExcessMembers,
  toMemberRegisters,
} from '../groups/groupState';
import type { GroupState } from '../groups/groupState';
import { applyTimer } from '../repositories/conversations';
import type { Conversation, MessageNotice } from '../types';

function toGroupChange(
  notice: MessageNotice,
  ownLineId: string,
  sequence: number,
): Partial<GroupState> {
  switch (notice.type) {
    case 'added':
      return { members: toMemberRegisters(notice.peers, sequence) };
    case 'removed':
      return { members: { [notice.peer.lineId]: { value: null, sequence } } };
    case 'left':
      return { members: { [ownLineId]: { value: null, sequence } } };
    case 'renamed':
      return { title: { value: notice.title, sequence } };
    case 'timer':
      return { timerMs: { value: notice.timerMs, sequence } };
    default:
      return {};
  }
}

/** Makes the change that the persona's own `notice` announces, once the server has ordered it. */
export async function applyNotice(
  transaction: Transaction,
  conversation: Conversation,
  notice: MessageNotice,
  sequence: number,
): Promise<void> {
  const group = await findGroup(transaction, conversation.id);
  if (group) {
    const change = toGroupChange(notice, conversation.ownLineId, sequence);
    await saveGroup(transaction, conversation, {
      ...group,
      state: mergeGroupStates(
        removeExcessMembers(group.state, sequence),
        change,
      ),
    });
  } else if (notice.type === 'timer') {
    await applyTimer(transaction, conversation.id, notice.timerMs, sequence);
  }
}
