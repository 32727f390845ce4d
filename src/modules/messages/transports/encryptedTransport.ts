import { AppError } from '../../../../common/errors';
import type { ClientContext } from '../../../app/clientContext';
import type {
  OutgoingContent,
  Peer,
  SessionsModule,
} from '../../sessions/types';
import { buildMessageContent } from '../content';
import { addRecipients } from '../repositories/recipients';
import { getPeerThreadKey } from '../threadKeys';
import type { Conversation } from '../types';
import type { MessageTransport, Route } from './types';

export function getPeerRoute(peer: Peer): Route {
  return {
    transport: 'encrypted',
    threadKey: getPeerThreadKey(peer.lineId),
    members: [{ party: peer.e164, lineId: peer.lineId }],
  };
}

function getPeers({ members }: Conversation): Peer[] {
  return members.flatMap(({ party, lineId }) =>
    lineId ? [{ lineId, e164: party }] : [],
  );
}

/** Rejects with the server's refusal, from which the outbox decides whether to retry. */
export async function sendContentOrThrow(
  sessions: SessionsModule,
  outgoing: OutgoingContent,
): Promise<void> {
  const results = await sessions.sendContent(outgoing);
  const refusal = results.find(result => result !== 'accepted');
  if (refusal) {
    throw new AppError(refusal);
  }
}

export function createEncryptedTransport(
  { database }: ClientContext,
  sessions: SessionsModule,
): MessageTransport {
  return {
    async findRoute({ members }) {
      const peer = await sessions.lookUpPeer(members[0].party);
      return peer && getPeerRoute(peer);
    },
    async sendMessage(conversation, message) {
      const peers = getPeers(conversation);
      // Stored first, because a receipt can overtake the server's acknowledgement.
      await addRecipients(
        database,
        message.id,
        peers.map(peer => peer.lineId),
      );
      await sendContentOrThrow(sessions, {
        id: message.contentId,
        eventName: 'message.new',
        senderLineId: conversation.ownLineId,
        peers,
        content: buildMessageContent(message),
      });
    },
  };
}
