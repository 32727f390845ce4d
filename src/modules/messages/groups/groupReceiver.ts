import type { ClientContext } from '../../../app/clientContext';
import { generateId } from '../../../services/keys/generateId';
import { groupSyncContentSchema } from '../content';
import type { SharedNotice } from '../content';
import type { Arrival, Dispatcher } from '../incoming/dispatcher';
import {
  findConversation,
  getConversation,
  insertConversation,
} from '../repositories/conversations';
import { getGroupThreadKey } from '../threadKeys';
import { MESSAGES_TOPIC } from '../types';
import type { Conversation } from '../types';
import { findGroup, saveGroup } from './groupRepository';
import {
  EMPTY_GROUP_STATE,
  getLatestSequence,
  isGroupMember,
  isReadmitted,
  mergeGroupStates,
  wasRemovedBefore,
} from './groupState';
import type { GroupState } from './groupState';
import type { GroupSync } from './groupSync';

interface GroupContent {
  type: string;
  groupId: string;
  groupState?: GroupState;
  notice?: SharedNotice;
  sequence?: number;
}

export interface GroupReceiver {
  /**
   * Merges the state in `content`, and calls `store` if both its sender and
   * this line were members. Content from an unknown group or member waits.
   */
  receiveGroupContent(
    arrival: Arrival,
    content: GroupContent,
    store?: (conversation: Conversation) => Promise<void>,
  ): Promise<void>;
}

interface GroupReceiverDependencies {
  dispatcher: Dispatcher;
  groupSync: GroupSync;
}

/** The changes that a member made during its own removal were refused, so its readmission discards them. */
function selectBaseState(
  trusted: GroupState,
  received: GroupState | undefined,
  ownLineId: string,
): GroupState {
  return received && isReadmitted(trusted, received, ownLineId)
    ? EMPTY_GROUP_STATE
    : trusted;
}

export function createGroupReceiver(
  { changes, device }: ClientContext,
  { dispatcher, groupSync }: GroupReceiverDependencies,
): GroupReceiver {
  const receiveGroupContent: GroupReceiver['receiveGroupContent'] = async (
    arrival,
    content,
    store,
  ) => {
    const { transaction, line, peer, envelope } = arrival;
    const { groupId, groupState: received } = content;
    // No later change could overrule a sequence that the server has not issued.
    if (received && getLatestSequence(received) > envelope.sequence) {
      return;
    }
    const thread = {
      ownLineId: line.id,
      threadKey: getGroupThreadKey(groupId),
    };
    const existing = await findConversation(transaction, thread);
    const stored =
      existing && (await findGroup(transaction, existing.id))?.state;
    const invitation =
      received && isGroupMember(received, line.id)
        ? received
        : EMPTY_GROUP_STATE;
    const trusted = stored ?? invitation;
    const isSenderRemoved = wasRemovedBefore(
      trusted,
      peer.lineId,
      envelope.sequence,
    );
    // A former member's state is outdated, so it cannot refuse a sender for good.
    if (
      !(peer.lineId in trusted.members) ||
      (isSenderRemoved && !isGroupMember(trusted, line.id))
    ) {
      return dispatcher.deferContent(arrival, content, thread.threadKey);
    }
    if (isSenderRemoved) {
      if (existing && content.notice?.type === 'removed') {
        await groupSync.confirmRemoval(arrival, existing);
      }
      return;
    }
    const conversation =
      existing ??
      (await insertConversation(
        transaction,
        {
          ...thread,
          id: generateId(device.sodium),
          personaId: line.personaId,
          transport: 'encrypted',
          isGroup: 1,
          isHeld: arrival.verdict === 'held' ? 1 : 0,
        },
        [],
      ));
    const merged = mergeGroupStates(
      selectBaseState(trusted, received, line.id),
      received ?? {},
    );
    if (received) {
      await saveGroup(transaction, conversation, { groupId, state: merged });
      await groupSync.syncOutdatedMembers(arrival, conversation, {
        previous: trusted,
        received,
        merged,
      });
      changes.publish(MESSAGES_TOPIC, transaction);
    }
    if (!wasRemovedBefore(merged, line.id, content.sequence ?? 0)) {
      await store?.(await getConversation(transaction, conversation.id));
    }
    if (received) {
      await dispatcher.releaseContents(arrival, thread.threadKey);
    }
  };

  dispatcher.onContent(
    'groupSync',
    groupSyncContentSchema,
    receiveGroupContent,
  );

  return { receiveGroupContent };
}
