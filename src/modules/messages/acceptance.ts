import type { ClientContext } from '../../app/clientContext';
import type { Transaction } from '../../services/database/transaction';
import type { SessionsModule } from '../sessions/types';
import type { Receipts } from './receipts';
import { updateConversation } from './repositories/conversations';
import { listGaps } from './repositories/messages';
import { MESSAGES_TOPIC } from './types';
import type { Conversation } from './types';

export interface Acceptance {
  acceptConversation(
    transaction: Transaction,
    conversation: Conversation,
  ): Promise<void>;
}

/** Automatic replies wait for acceptance, because their timing would let a stranger link personas. */
export function createAcceptance(
  { changes }: ClientContext,
  sessions: SessionsModule,
  receipts: Receipts,
): Acceptance {
  return {
    async acceptConversation(transaction, conversation) {
      if (conversation.isAccepted || conversation.closedReason) {
        return;
      }
      await updateConversation(transaction, conversation.id, {
        isAccepted: 1,
        isHeld: 0,
      });
      for (const gap of await listGaps(transaction, conversation.id)) {
        await sessions.requestResend(
          transaction,
          conversation.ownLineId,
          { lineId: gap.authorId, e164: gap.sender },
          gap.contentId,
        );
      }
      await receipts.releaseReceipts(transaction, conversation);
      changes.publish(MESSAGES_TOPIC, transaction);
    },
  };
}
