import { AppError } from '../../../../common/errors';
import { MAX_GROUP_MEMBERS } from '../../../../common/limits';
import type { ClientContext } from '../../../app/clientContext';
import { runTransaction } from '../../../services/database/transaction';
import { generateId } from '../../../services/keys/generateId';
import { getPeers, parseInput } from '../conversationRules';
import type { Composing } from '../outgoing/composing';
import {
  getConversation,
  insertConversation,
  listSharedConversations,
  updateConversation,
} from '../repositories/conversations';
import type { Routing } from '../routing';
import { getGroupThreadKey } from '../threadKeys';
import { MESSAGES_TOPIC } from '../types';
import type { Conversation, GroupActions } from '../types';
import { titleSchema } from './groupState';

function assertGroupSize(otherMemberCount: number): void {
  if (otherMemberCount + 1 > MAX_GROUP_MEMBERS) {
    throw new AppError(
      'GROUP_FULL',
      `member count is ${otherMemberCount + 1}; the limit is ${MAX_GROUP_MEMBERS}`,
    );
  }
}

const parseTitle = (input: string): string | null =>
  parseInput(titleSchema, input.trim() || null);

const hasParties = ({ members }: Conversation, parties: string[]): boolean =>
  members.length === parties.length &&
  members.every(({ party }) => parties.includes(party));

export function createGroupActions(
  { changes, database, device }: ClientContext,
  composing: Composing,
  routing: Routing,
): GroupActions {
  async function getGroupConversation(
    conversationId: string,
  ): Promise<Conversation> {
    const conversation = await getConversation(database, conversationId);
    if (!conversation.isGroup) {
      throw new AppError('INVALID_REQUEST', 'conversation is not a group');
    }
    return conversation;
  }

  return {
    async startGroup(personaId, inputs, titleInput = '') {
      const { ownLineId, parties } = await routing.parseRecipients(
        personaId,
        inputs,
      );
      if (parties.length < 2) {
        return routing.startConversation(personaId, parties[0] ?? '');
      }
      assertGroupSize(parties.length);
      const title = parseTitle(titleInput);
      return runTransaction(database, async transaction => {
        const shared = await listSharedConversations(
          transaction,
          ownLineId,
          parties[0],
        );
        const existing = shared.find(
          candidate =>
            !candidate.closedReason && hasParties(candidate, parties),
        );
        if (existing && title === null) {
          return existing;
        }
        const id = generateId(device.sodium);
        const conversation = await insertConversation(
          transaction,
          {
            id,
            personaId,
            ownLineId,
            threadKey: getGroupThreadKey(id),
            isGroup: 1,
            title,
          },
          parties.map(party => ({ party, lineId: null })),
        );
        await composing.queueNotice(transaction, conversation, {
          type: 'created',
        });
        return getConversation(transaction, id);
      });
    },

    async addMembers(conversationId, inputs) {
      const { personaId, members } = await getGroupConversation(conversationId);
      const { parties } = await routing.parseRecipients(personaId, inputs);
      const newParties = parties.filter(
        party => !members.some(member => member.party === party),
      );
      assertGroupSize(members.length + newParties.length);
      const peers = await routing.lookUpPeers(personaId, newParties);
      if (!peers) {
        throw new AppError('NOT_AN_APP_USER');
      }
      if (peers.length > 0) {
        await composing.sendNotice(conversationId, { type: 'added', peers });
      }
    },

    async removeMember(conversationId, lineId) {
      const peers = getPeers(await getGroupConversation(conversationId));
      const peer = peers.find(candidate => candidate.lineId === lineId);
      if (peer) {
        await composing.sendNotice(conversationId, { type: 'removed', peer });
      }
    },

    async leaveGroup(conversationId) {
      const { id } = await getGroupConversation(conversationId);
      await composing.sendNotice(id, { type: 'left' });
    },

    async renameGroup(conversationId, titleInput) {
      const title = parseTitle(titleInput);
      const { id, transport } = await getGroupConversation(conversationId);
      if (transport === 'plain') {
        await updateConversation(database, id, { title });
        changes.publish(MESSAGES_TOPIC);
      } else {
        await composing.sendNotice(id, { type: 'renamed', title });
      }
    },
  };
}
