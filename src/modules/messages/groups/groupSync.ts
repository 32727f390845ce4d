import { sql } from 'kysely';
import { MINUTE_MS } from '../../../../common/clock';
import { ENVELOPE_RETENTION_MS } from '../../../../common/limits';
import type { ClientContext } from '../../../app/clientContext';
import { generateId } from '../../../services/keys/generateId';
import type { ContactsModule } from '../../contacts/types';
import type { Peer, SessionsModule } from '../../sessions/types';
import type { GroupSyncContent } from '../content';
import { toScreenedParties } from '../conversationRules';
import type { Arrival } from '../incoming/dispatcher';
import { sendContentOrThrow } from '../outgoing/encryptedTransport';
import type { Conversation } from '../types';
import { findGroup } from './groupRepository';
import {
  getVisibleState,
  includesGroupState,
  isGroupMember,
  isReadmitted,
  listExcessMembers,
  listGroupMembers,
} from './groupState';
import type { GroupState } from './groupState';

/** After this, a removed member gets no answer, whose timing would show when the phone is online. */
export const CONCURRENT_REMOVAL_WINDOW_MS = 5 * MINUTE_MS;

interface GroupMerge {
  previous: GroupState;
  received: GroupState;
  merged: GroupState;
}

/** Sends the group's state, with no notice, after concurrent changes. */
export interface GroupSync {
  /** Updates the sender of an outdated state, and the members whom that sender could not tell. */
  syncOutdatedMembers(
    arrival: Arrival,
    conversation: Conversation,
    merge: GroupMerge,
  ): Promise<void>;
  /** Two members who remove each other reject each other's notice, so a third tells the later one. */
  confirmRemoval(arrival: Arrival, conversation: Conversation): Promise<void>;
}

interface SyncPayload {
  conversationId: string;
  ownLineId: string;
  peer: Peer;
}

function listOutdatedPeers(
  { previous, received, merged }: GroupMerge,
  sender: Peer,
): Peer[] {
  const isReceivedOutdated = !includesGroupState(received, merged);
  const members = listGroupMembers(merged).filter(
    ({ lineId }) =>
      // A former member trusts only the members that it knew, which may not include its inviter.
      isReadmitted(previous, merged, lineId) ||
      (isReceivedOutdated &&
        (lineId === sender.lineId || !isGroupMember(received, lineId))),
  );
  return isReceivedOutdated
    ? [...members, ...listExcessMembers(merged)]
    : members;
}

export function createGroupSync(
  { database, device, outbox }: ClientContext,
  contacts: ContactsModule,
  sessions: SessionsModule,
): GroupSync {
  const enqueueItem = outbox.register<SyncPayload>('messages.group-sync', {
    timeoutMs: ENVELOPE_RETENTION_MS,
    async send({ id, personaId, payload }) {
      const { conversationId, ownLineId, peer } = payload;
      const group = await findGroup(database, conversationId);
      const verdict = await contacts.screenParties(
        database,
        personaId,
        toScreenedParties(peer),
      );
      if (!group || verdict === 'blocked') {
        return;
      }
      const content: GroupSyncContent = {
        type: 'groupSync',
        groupId: group.groupId,
        groupState: getVisibleState(group.state, peer),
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

  async function enqueueSyncs(
    { transaction }: Arrival,
    { id, personaId, ownLineId, isAccepted }: Conversation,
    peers: Peer[],
  ): Promise<void> {
    if (!isAccepted) {
      return;
    }
    for (const peer of peers.filter(({ lineId }) => lineId !== ownLineId)) {
      await enqueueItem(transaction, {
        id: generateId(device.sodium),
        personaId,
        queueKey: `group-sync:${id}:${peer.lineId}`,
        payload: { conversationId: id, ownLineId, peer },
      });
    }
  }

  return {
    async syncOutdatedMembers(arrival, conversation, merge) {
      if (isGroupMember(merge.merged, conversation.ownLineId)) {
        await enqueueSyncs(
          arrival,
          conversation,
          listOutdatedPeers(merge, arrival.peer),
        );
      }
    },

    async confirmRemoval(arrival, conversation) {
      const { transaction, peer, envelope } = arrival;
      const recentRemoval = await transaction
        .selectFrom('messages')
        .select('id')
        .where('conversationId', '=', conversation.id)
        .where(
          'sentAt',
          '>',
          envelope.acceptedAt - CONCURRENT_REMOVAL_WINDOW_MS,
        )
        .where(sql`notice ->> '$.peer.lineId'`, '=', peer.lineId)
        .executeTakeFirst();
      if (recentRemoval) {
        await enqueueSyncs(arrival, conversation, [peer]);
      }
    },
  };
}
