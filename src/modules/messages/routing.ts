import { isFullNumber } from '../../../common/dialling';
import { AppError } from '../../../common/errors';
import { requireRecipientNumber } from '../../../common/recipients';
import type { ScreeningVerdict } from '../../../common/screening';
import type { ClientContext } from '../../app/clientContext';
import { runTransaction } from '../../services/database/transaction';
import type { Transaction } from '../../services/database/transaction';
import type { Delivery } from '../../services/inbox/types';
import { generateId } from '../../services/keys/generateId';
import type { ContactsModule } from '../contacts/types';
import type { PersonasModule } from '../personas/types';
import type { Peer, SessionsModule } from '../sessions/types';
import {
  findOpenConversation,
  findUnavailablePeerConversation,
  getOwnNumber,
  toMember,
} from './conversationRules';
import { saveGroup } from './groups/groupRepository';
import { EMPTY_GROUP_STATE, toMemberRegisters } from './groups/groupState';
import type { KeyChanges } from './keyChanges';
import {
  findConversation,
  getConversation,
  insertConversation,
  mergeConversations,
  replaceMembers,
  updateConversation,
} from './repositories/conversations';
import { getPeerRoute, getPlainRoute } from './routes';
import type { Route } from './routes';
import { getGroupThreadKey, getUnresolvedThreadKey } from './threadKeys';
import { MESSAGES_TOPIC } from './types';
import type { Conversation, MessagesModule } from './types';

/** Decides which conversation a typed number or an incoming item belongs to. */
export interface Routing extends Pick<
  MessagesModule,
  'restartConversation' | 'startConversation'
> {
  /** Reads typed numbers in the persona's country, and drops repeats. */
  parseRecipients(
    personaId: string,
    inputs: string[],
  ): Promise<{ ownLineId: string; parties: string[] }>;
  /** Null if any of `parties` is not an app user. */
  lookUpPeers(personaId: string, parties: string[]): Promise<Peer[] | null>;
  /** Gives an unresolved conversation its transport. */
  resolveConversation(conversation: Conversation): Promise<void>;
  /** Finds or creates the conversation for an item that arrived by `route`. */
  openIncomingConversation(
    delivery: Pick<Delivery, 'transaction' | 'line'> & {
      verdict: ScreeningVerdict;
    },
    route: Route,
  ): Promise<Conversation>;
}

interface RoutingDependencies {
  contacts: ContactsModule;
  keyChanges: KeyChanges;
  personas: PersonasModule;
  sessions: SessionsModule;
}

export function createRouting(
  { changes, database, device, socket, tasks }: ClientContext,
  { contacts, keyChanges, personas, sessions }: RoutingDependencies,
): Routing {
  async function applyRoute(
    transaction: Transaction,
    { id, ownLineId, title, draft }: Conversation,
    { transport, threadKey, members }: Route,
  ): Promise<Conversation> {
    // A line that was reported unavailable can answer again, and a plain group can be started twice.
    const earlier = await findConversation(transaction, {
      ownLineId,
      threadKey,
    });
    if (earlier && earlier.id !== id) {
      await mergeConversations(transaction, earlier.id, id);
      await updateConversation(transaction, id, {
        title: title ?? earlier.title,
        draft: draft || earlier.draft,
        timerMs: earlier.timerMs,
      });
    }
    await updateConversation(transaction, id, { transport, threadKey });
    await replaceMembers(transaction, id, members);
    const conversation = await getConversation(transaction, id);
    await keyChanges.recordIfLineChanged(transaction, conversation);
    changes.publish(MESSAGES_TOPIC, transaction);
    return conversation;
  }

  async function createEncryptedGroup(
    transaction: Transaction,
    conversation: Conversation,
    peers: Peer[],
  ): Promise<void> {
    const { ownLineId, title } = conversation;
    const groupId = generateId(device.sodium);
    const creator = {
      lineId: ownLineId,
      e164: await getOwnNumber(transaction, ownLineId),
    };
    await applyRoute(transaction, conversation, {
      transport: 'encrypted',
      threadKey: getGroupThreadKey(groupId),
      members: peers.map(toMember),
    });
    await saveGroup(transaction, conversation, {
      groupId,
      state: {
        ...EMPTY_GROUP_STATE,
        title: { value: title, sequence: 0 },
        members: toMemberRegisters([creator, ...peers], 0),
      },
    });
  }

  async function lookUpPeers(
    personaId: string,
    parties: string[],
  ): Promise<Peer[] | null> {
    const peers = await Promise.all(
      parties.map(party => sessions.lookUpPeer(party)),
    );
    await runTransaction(database, async transaction => {
      for (const [index, e164] of parties.entries()) {
        await contacts.recordAppUserStatus(transaction, {
          personaId,
          e164,
          isAppUser: peers[index] !== null,
        });
      }
    });
    return peers.every(peer => peer !== null) ? peers : null;
  }

  async function resolveConversation({
    id,
    personaId,
    transport,
    members,
  }: Conversation): Promise<void> {
    if (transport) {
      return;
    }
    const parties = members.map(member => member.party);
    const peers = await lookUpPeers(personaId, parties);
    await runTransaction(database, async transaction => {
      // It may have been resolved or deleted during the look-up.
      const current = await findConversation(transaction, { id });
      if (current?.transport !== null) {
        return;
      }
      if (peers && current.isGroup) {
        await createEncryptedGroup(transaction, current, peers);
      } else {
        await applyRoute(
          transaction,
          current,
          peers ? getPeerRoute(peers[0]) : getPlainRoute(parties),
        );
      }
    });
  }

  /** False while offline. */
  const isConfirmedAppUser = async (party: string): Promise<boolean> =>
    socket.getStatus() === 'connected' &&
    (await sessions.lookUpPeer(party)) !== null;

  /** Anyone can put an app user's number on a text, which must not keep the user from an encrypted thread. */
  async function isForgedThread({
    isAccepted,
    members,
  }: Conversation): Promise<boolean> {
    return !isAccepted && isConfirmedAppUser(members[0].party);
  }

  /** The closed encrypted conversation that a plain one would succeed without the user's consent. */
  async function findUnconfirmedDowngrade(
    ownLineId: string,
    party: string,
  ): Promise<Conversation | undefined> {
    const closed = await findUnavailablePeerConversation(
      database,
      ownLineId,
      party,
    );
    if (!closed || (await findOpenConversation(database, ownLineId, party))) {
      return undefined;
    }
    return (await isConfirmedAppUser(party)) ? undefined : closed;
  }

  async function openConversation(
    personaId: string,
    ownLineId: string,
    party: string,
  ): Promise<Conversation> {
    const open = await findOpenConversation(database, ownLineId, party);
    if (open?.transport === 'plain' && !(await isForgedThread(open))) {
      return open;
    }
    const conversation = await runTransaction(database, async transaction => {
      const current = await findOpenConversation(transaction, ownLineId, party);
      if (current && current.transport !== 'plain') {
        return current;
      }
      const threadKey = getUnresolvedThreadKey(party);
      return insertConversation(
        transaction,
        { id: generateId(device.sodium), personaId, ownLineId, threadKey },
        [{ party, lineId: null }],
      );
    });
    tasks.run(() => resolveConversation(conversation));
    return conversation;
  }

  const parseRecipients: Routing['parseRecipients'] = async (
    personaId,
    inputs,
  ) => {
    const { number } = await personas.getPersona(personaId);
    if (!number) {
      throw new AppError('PERSONA_HAS_NO_NUMBER');
    }
    const parties = inputs.map(input => requireRecipientNumber(input, number));
    return { ownLineId: number.lineId, parties: [...new Set(parties)] };
  };

  return {
    lookUpPeers,
    parseRecipients,
    resolveConversation,

    async startConversation(personaId, input) {
      const { ownLineId, parties } = await parseRecipients(personaId, [input]);
      const [party] = parties;
      return (
        (await findUnconfirmedDowngrade(ownLineId, party)) ??
        openConversation(personaId, ownLineId, party)
      );
    },

    async restartConversation(personaId, input) {
      const { ownLineId, parties } = await parseRecipients(personaId, [input]);
      return openConversation(personaId, ownLineId, parties[0]);
    },

    async openIncomingConversation({ transaction, line, verdict }, route) {
      const { transport, threadKey, members } = route;
      const ownLineId = line.id;
      const existing = await findConversation(transaction, {
        ownLineId,
        threadKey,
      });
      if (existing) {
        return existing;
      }
      if (transport === 'encrypted') {
        await contacts.recordAppUserStatus(transaction, {
          personaId: line.personaId,
          e164: members[0].party,
          isAppUser: true,
        });
      }
      // Only the directory may turn an unresolved conversation plain.
      const unresolved =
        transport === 'encrypted'
          ? await findConversation(transaction, {
              ownLineId,
              threadKey: getUnresolvedThreadKey(members[0].party),
            })
          : null;
      const conversation =
        unresolved ??
        (await insertConversation(
          transaction,
          {
            id: generateId(device.sodium),
            personaId: line.personaId,
            ownLineId,
            threadKey,
            isGroup: members.length > 1 ? 1 : 0,
            isHeld: verdict === 'held' ? 1 : 0,
            closedReason: members.every(({ party }) => isFullNumber(party))
              ? null
              : 'receiveOnly',
          },
          [],
        ));
      return applyRoute(transaction, conversation, route);
    },
  };
}
