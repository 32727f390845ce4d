import type { ClientContext } from '../../app/clientContext';
import type { Transaction } from '../../services/database/transaction';
import { generateId } from '../../services/keys/generateId';
import type { Peer } from '../sessions/types';
import { getPeers, hasMemberLine } from './conversationRules';
import { listSharedConversations } from './repositories/conversations';
import {
  findMessage,
  getLocalSequence,
  insertMessage,
  toJsonColumn,
} from './repositories/messages';
import { MESSAGES_TOPIC } from './types';
import type { Conversation, MessageNotice } from './types';

/** Tells the user that a number no longer has the keys that this phone knew. */
export interface KeyChanges {
  /** Adds the notice at most once for each conversation and peer. */
  recordKeyChange(
    transaction: Transaction,
    conversation: Conversation,
    peer: Peer,
  ): Promise<void>;
  /** Records a change for each member whose number has another line in another conversation. */
  recordIfLineChanged(
    transaction: Transaction,
    conversation: Conversation,
  ): Promise<void>;
}

const KEY_CHANGED_NOTICE: MessageNotice = { type: 'keyChanged' };

export function createKeyChanges({
  changes,
  clock,
  device,
}: ClientContext): KeyChanges {
  const recordKeyChange: KeyChanges['recordKeyChange'] = async (
    transaction,
    { id, personaId },
    peer,
  ) => {
    const identity = {
      personaId,
      authorId: peer.lineId,
      contentId: `keyChanged:${id}`,
    };
    if (await findMessage(transaction, identity)) {
      return;
    }
    await insertMessage(transaction, {
      ...identity,
      id: generateId(device.sodium),
      conversationId: id,
      sequence: await getLocalSequence(transaction, id),
      sender: peer.e164,
      kind: 'notice',
      text: '',
      notice: toJsonColumn(KEY_CHANGED_NOTICE),
      isOutgoing: 0,
      isUnread: 0,
      status: 'delivered',
      sentAt: clock.now(),
    });
    changes.publish(MESSAGES_TOPIC, transaction);
  };

  return {
    recordKeyChange,
    async recordIfLineChanged(transaction, conversation) {
      for (const peer of getPeers(conversation)) {
        const shared = await listSharedConversations(
          transaction,
          conversation.ownLineId,
          peer.e164,
        );
        if (
          shared.some(
            other =>
              other.transport === 'encrypted' &&
              !hasMemberLine(other, peer.lineId),
          )
        ) {
          await recordKeyChange(transaction, conversation, peer);
        }
      }
    },
  };
}
