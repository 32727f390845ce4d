import type { PeerDelivery, ResendPolicy } from '../sessions/types';
import { hasMemberLine } from './conversationRules';
import { claimContentId, getIdentity } from './incoming/contentIds';
import type { Dispatcher } from './incoming/dispatcher';
import type { IncomingStore } from './incoming/incomingStore';
import type { KeyChanges } from './keyChanges';
import type { ContentSource } from './outgoing/contentSource';
import { listSharedConversations } from './repositories/conversations';
import { getPeerRoute } from './routes';
import type { Routing } from './routing';
import type { Conversation } from './types';

interface ResendPolicyDependencies {
  contentSource: ContentSource;
  dispatcher: Dispatcher;
  incomingStore: IncomingStore;
  keyChanges: KeyChanges;
  routing: Routing;
}

async function listPeerConversations({
  transaction,
  line,
  peer,
}: PeerDelivery): Promise<Conversation[]> {
  const shared = await listSharedConversations(transaction, line.id, peer.e164);
  return shared.filter(conversation =>
    hasMemberLine(conversation, peer.lineId),
  );
}

export function createResendPolicy({
  contentSource,
  dispatcher,
  incomingStore,
  keyChanges,
  routing,
}: ResendPolicyDependencies): ResendPolicy {
  return {
    async handleUndecryptable(delivery) {
      const { peer, eventName } = delivery;
      const arrival = {
        ...delivery,
        verdict: await dispatcher.screenPeer(delivery),
      };
      if (arrival.verdict === 'blocked') {
        return false;
      }
      const conversations = await listPeerConversations(delivery);
      const identity = getIdentity(arrival);
      // Other events, such as receipts, have no bubble of their own.
      if (eventName === 'message.new' && !(await claimContentId(arrival))) {
        // The group id is inside the ciphertext, so the gap goes to the likeliest conversation.
        const conversation =
          conversations.find(({ closedReason }) => !closedReason) ??
          (await routing.openIncomingConversation(arrival, getPeerRoute(peer)));
        await incomingStore.storeMessage(arrival, conversation, {
          ...identity,
          sender: peer.e164,
          kind: 'gap',
          text: '',
        });
      }
      return conversations.some(({ isAccepted }) => isAccepted);
    },

    async handleIdentityChange(delivery) {
      for (const conversation of await listPeerConversations(delivery)) {
        await keyChanges.recordKeyChange(
          delivery.transaction,
          conversation,
          delivery.peer,
        );
      }
    },

    isPeerBlocked: async requester =>
      (await dispatcher.screenPeer(requester)) === 'blocked',

    findResendableContent: ({ transaction, line, peer }, contentId) =>
      contentSource.findContent(
        transaction,
        { personaId: line.personaId, ownLineId: line.id, contentId },
        peer,
      ),
  };
}
