import { DAY_MS } from '../../../common/clock';
import type { ClientContext } from '../../app/clientContext';
import type { ResendPolicy } from '../sessions/types';
import { buildMessageContent } from './content';
import type { Receiving } from './receiving';
import { findConversation } from './repositories/conversations';
import { findMessage } from './repositories/messages';
import { isUnconfirmedRecipient } from './repositories/recipients';
import { getPeerThreadKey } from './threadKeys';

const RESEND_WINDOW_MS = 30 * DAY_MS;

export function createResendPolicy(
  { clock }: ClientContext,
  receiving: Receiving,
): ResendPolicy {
  return {
    async handleUndecryptable(delivery) {
      // Other events, such as receipts, have no bubble of their own.
      if (delivery.eventName === 'message.new') {
        await receiving.recordGap(delivery);
      }
      const conversation = await findConversation(delivery.transaction, {
        ownLineId: delivery.line.id,
        threadKey: getPeerThreadKey(delivery.peer.lineId),
      });
      return conversation?.isAccepted ?? false;
    },

    async findResendableContent({ transaction, line, peer }, contentId) {
      const message = await findMessage(transaction, {
        personaId: line.personaId,
        authorId: line.id,
        contentId,
      });
      // A confirmed message is never resent, or a stolen identity key could fetch old history.
      const isResendable =
        message !== null &&
        message.deletedAt === null &&
        clock.now() - message.sentAt < RESEND_WINDOW_MS &&
        (await isUnconfirmedRecipient(transaction, message.id, peer.lineId));
      return isResendable
        ? { eventName: 'message.new', content: buildMessageContent(message) }
        : null;
    },
  };
}
