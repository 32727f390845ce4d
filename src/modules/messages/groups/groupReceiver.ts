import { ENVELOPE_RETENTION_MS } from '../../../../common/limits';
import type { ClientContext } from '../../../app/clientContext';
import { generateId } from '../../../services/keys/generateId';
import type { NotificationsModule } from '../../notifications/types';
import type { Peer, SessionsModule } from '../../sessions/types';
import { groupSyncContentSchema } from '../content';
import type { GroupSyncContent } from '../content';
import type { Arrival, Dispatcher } from '../incoming/dispatcher';
import { sendContentOrThrow } from '../outgoing/encryptedTransport';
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
  includesGroupState,
  isGroupMember,
  listGroupMembers,
  mergeGroupStates,
  wasRemovedBefore,
} from './groupState';
import type { GroupState } from './groupState';

interface GroupContent {
  type: string;
  groupId: string;
  groupState?: GroupState;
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
  notifications: NotificationsModule;
  sessions: SessionsModule;
}

interface SyncPayload {
  conversationId: string;
  ownLineId: string;
  peer: Peer;
}

export function createGroupReceiver(
  { changes, database, device, outbox }: ClientContext,
  { dispatcher, notifications, sessions }: GroupReceiverDependencies,
): GroupReceiver {
  const enqueueSync = outbox.register<SyncPayload>('messages.group-sync', {
    timeoutMs: ENVELOPE_RETENTION_MS,
    async send({ id, payload: { conversationId, ownLineId, peer } }) {
      const group = await findGroup(database, conversationId);
      if (!group || !isGroupMember(group.state, peer.lineId)) {
        return;
      }
      const content: GroupSyncContent = {
        type: 'groupSync',
        groupId: group.groupId,
        groupState: group.state,
      };
      await sendContentOrThrow(sessions, {
        id,
        eventName: 'status',
        senderLineId: ownLineId,
        peers: [peer],
        content,
      });
    },
  });

  /** Updates the sender of an outdated state, and the members whom that sender could not tell. */
  async function syncOutdatedMembers(
    { transaction, peer: sender }: Arrival,
    { id, personaId, ownLineId, isAccepted }: Conversation,
    received: GroupState,
    merged: GroupState,
  ): Promise<void> {
    if (
      !isAccepted ||
      !isGroupMember(merged, ownLineId) ||
      includesGroupState(received, merged)
    ) {
      return;
    }
    const peers = listGroupMembers(merged).filter(
      ({ lineId }) =>
        lineId !== ownLineId &&
        (lineId === sender.lineId || !isGroupMember(received, lineId)),
    );
    for (const peer of peers) {
      await enqueueSync(transaction, {
        id: generateId(device.sodium),
        personaId,
        queueKey: `group-sync:${id}:${peer.lineId}`,
        payload: { conversationId: id, ownLineId, peer },
      });
    }
  }

  /** Phones that learnt of a removal sooner never stored these messages. */
  async function deleteMessagesAfterRemoval(
    { transaction }: Arrival,
    conversationId: string,
    stored: GroupState,
    merged: GroupState,
  ): Promise<void> {
    const removedPeers = listGroupMembers(stored).filter(
      ({ lineId }) => !isGroupMember(merged, lineId),
    );
    for (const { lineId } of removedPeers) {
      const rows = await transaction
        .deleteFrom('messages')
        .where(builder => builder.and({ conversationId, authorId: lineId }))
        .where('envelopeSequence', '>', merged.members[lineId].sequence)
        .returning('id')
        .execute();
      notifications.withdrawNotifications(rows.map(row => row.id));
    }
  }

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
    if (!(peer.lineId in trusted.members)) {
      return dispatcher.deferContent(arrival, content, thread.threadKey);
    }
    if (wasRemovedBefore(trusted, peer.lineId, envelope.sequence)) {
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
    const merged = mergeGroupStates(trusted, received ?? {});
    if (received) {
      await saveGroup(transaction, conversation, { groupId, state: merged });
      await deleteMessagesAfterRemoval(
        arrival,
        conversation.id,
        trusted,
        merged,
      );
      await syncOutdatedMembers(arrival, conversation, received, merged);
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
