import { AppError } from '../../../common/errors';
import { listTextSenderParties } from '../../../common/texting';
import type { ClientContext } from '../../app/clientContext';
import type { ContactsModule } from '../contacts/types';
import { getOwnNumber } from './conversationRules';
import type { IncomingStore } from './incoming/incomingStore';
import {
  findMessage,
  recordSendOutcome,
  updateMessage,
} from './repositories/messages';
import { getPlainRoute } from './routes';
import type { Routing } from './routing';
import { MESSAGES_TOPIC } from './types';
import type { PlainMessaging, PlainTransport } from './types';

interface PlainDependencies {
  contacts: ContactsModule;
  incomingStore: IncomingStore;
  routing: Routing;
}

/** `transport` forwards to the one that is registered later. */
export function createPlainMessaging(
  { changes }: ClientContext,
  { contacts, incomingStore, routing }: PlainDependencies,
): PlainMessaging & { transport: PlainTransport } {
  let registeredTransport: PlainTransport | undefined;

  return {
    transport: {
      async sendMessage(conversation, message) {
        if (!registeredTransport) {
          throw new AppError('NOT_AN_APP_USER');
        }
        await registeredTransport.sendMessage(conversation, message);
      },
    },

    registerPlainTransport(transport) {
      registeredTransport = transport;
    },

    async storePlainMessage(
      delivery,
      { contentId, sender, recipients = [], text, file, isIncomplete },
    ) {
      const { transaction, line } = delivery;
      const verdict = await contacts.screenParties(
        transaction,
        line.personaId,
        listTextSenderParties(sender),
      );
      if (verdict === 'blocked') {
        return;
      }
      const identity = {
        personaId: line.personaId,
        authorId: sender,
        contentId,
      };
      const body = {
        // Some gateways end each segment with NUL, where SQLite drivers stop reading.
        text: text.replaceAll('\0', ''),
        isIncomplete: isIncomplete ? 1 : 0,
      } as const;
      const stored = await findMessage(transaction, identity);
      if (stored) {
        if (stored.isIncomplete) {
          await updateMessage(transaction, stored.id, { ...body, isUnread: 1 });
          changes.publish(MESSAGES_TOPIC, transaction);
        }
        return;
      }
      const ownNumber = await getOwnNumber(transaction, line.id);
      const parties = new Set([
        sender,
        ...recipients.filter(party => party !== ownNumber),
      ]);
      const arrival = { ...delivery, verdict };
      const conversation = await routing.openIncomingConversation(
        arrival,
        getPlainRoute([...parties]),
      );
      const message = await incomingStore.storeMessage(arrival, conversation, {
        ...identity,
        ...body,
        sender,
        kind: file?.kind ?? 'text',
        fileId: file?.id,
      });
      incomingStore.notifyUser(transaction, message);
    },

    async setPlainStatus(transaction, messageId, outcome) {
      if (outcome.status === 'sent') {
        await recordSendOutcome(transaction, messageId, outcome);
      } else {
        await updateMessage(transaction, messageId, {
          failureCode: null,
          ...outcome,
        });
      }
      changes.publish(MESSAGES_TOPIC, transaction);
    },
  };
}
