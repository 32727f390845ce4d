import { AppError } from '../../../common/errors';
import { requireRecipientNumber } from '../../../common/recipients';
import type { ClientContext } from '../../app/clientContext';
import { runTransaction } from '../../services/database/transaction';
import type { Transaction } from '../../services/database/transaction';
import type { Delivery } from '../../services/inbox/types';
import { generateId } from '../../services/keys/generateId';
import type { PersonasModule } from '../personas/types';
import {
  findConversation,
  findOpenConversation,
  getConversation,
  insertConversation,
  mergeConversations,
  replaceMembers,
  updateConversation,
} from './repositories/conversations';
import { getUnresolvedThreadKey } from './threadKeys';
import type { MessageTransports, Route } from './transports/types';
import { MESSAGES_TOPIC } from './types';
import type { Conversation, MessagesModule } from './types';

/** Decides which conversation a typed number or an incoming item belongs to. */
export interface Routing extends Pick<MessagesModule, 'startConversation'> {
  /** Gives an unresolved conversation its transport. It stays unresolved if none reaches its members. */
  resolveConversation(conversation: Conversation): Promise<void>;
  /** Finds or creates the conversation for an item that arrived by `route`. */
  openIncomingConversation(
    delivery: Delivery,
    route: Route,
  ): Promise<Conversation>;
}

export function createRouting(
  { changes, database, device, tasks }: ClientContext,
  personas: PersonasModule,
  transports: MessageTransports,
): Routing {
  async function applyRoute(
    transaction: Transaction,
    { id, ownLineId }: Conversation,
    { transport, threadKey, members }: Route,
  ): Promise<void> {
    // A line that was reported unavailable can answer again; it keeps one thread.
    const earlier = await findConversation(transaction, {
      ownLineId,
      threadKey,
    });
    if (earlier) {
      await mergeConversations(transaction, earlier.id, id);
    }
    await updateConversation(transaction, id, { transport, threadKey });
    await replaceMembers(transaction, id, members);
    changes.publish(MESSAGES_TOPIC, transaction);
  }

  async function findRoute(conversation: Conversation): Promise<Route | null> {
    for (const transport of Object.values(transports)) {
      const route = await transport.findRoute(conversation);
      if (route) {
        return route;
      }
    }
    return null;
  }

  async function resolveConversation(
    conversation: Conversation,
  ): Promise<void> {
    const route = conversation.transport ? null : await findRoute(conversation);
    if (!route) {
      return;
    }
    await runTransaction(database, async transaction => {
      // It may have been resolved or deleted during the look-up.
      const current = await findConversation(transaction, {
        id: conversation.id,
      });
      if (current?.transport === null) {
        await applyRoute(transaction, current, route);
      }
    });
  }

  return {
    resolveConversation,

    async startConversation(personaId, input) {
      const { number } = await personas.getPersona(personaId);
      if (!number) {
        throw new AppError('PERSONA_HAS_NO_NUMBER');
      }
      const party = requireRecipientNumber(input, number);
      const conversation = await runTransaction(
        database,
        async transaction =>
          (await findOpenConversation(transaction, number.lineId, party)) ??
          insertConversation(
            transaction,
            {
              id: generateId(device.sodium),
              personaId,
              ownLineId: number.lineId,
              threadKey: getUnresolvedThreadKey(party),
            },
            [{ party, lineId: null }],
          ),
      );
      tasks.run(() => resolveConversation(conversation));
      return conversation;
    },

    async openIncomingConversation({ transaction, line }, route) {
      const { transport, threadKey, members } = route;
      const ownLineId = line.id;
      const existing = await findConversation(transaction, {
        ownLineId,
        threadKey,
      });
      if (existing) {
        return existing;
      }
      const unresolved = await findConversation(transaction, {
        ownLineId,
        threadKey: getUnresolvedThreadKey(members[0].party),
      });
      if (unresolved) {
        await applyRoute(transaction, unresolved, route);
        return getConversation(transaction, unresolved.id);
      }
      const id = generateId(device.sodium);
      return insertConversation(
        transaction,
        { id, personaId: line.personaId, ownLineId, threadKey, transport },
        members,
      );
    },
  };
}
