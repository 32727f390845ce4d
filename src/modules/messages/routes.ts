import type { Peer } from '../sessions/types';
import { toMember } from './conversationRules';
import { getPeerThreadKey, getPlainThreadKey } from './threadKeys';
import type { ConversationMember, TransportName } from './types';

export interface Route {
  transport: TransportName;
  threadKey: string;
  members: ConversationMember[];
}

export const getPeerRoute = (peer: Peer): Route => ({
  transport: 'encrypted',
  threadKey: getPeerThreadKey(peer.lineId),
  members: [toMember(peer)],
});

export const getPlainRoute = (parties: string[]): Route => ({
  transport: 'plain',
  threadKey: getPlainThreadKey(parties),
  members: parties.map(party => ({ party, lineId: null })),
});
