import type { ClientContext } from '../../app/clientContext';
import { runTransaction } from '../../services/database/transaction';
import type { Transaction } from '../../services/database/transaction';
import type { NotificationsModule } from '../notifications/types';
import type { Acceptance } from './acceptance';
import type { Expiry } from './expiry';
import {
  deleteConversation,
  findConversation,
  getConversation,
  updateConversation,
} from './repositories/conversations';
import { markMessagesRead } from './repositories/messages';
import { MESSAGES_TOPIC } from './types';
import type { Conversation, MessagesModule } from './types';

type ConversationActions = Pick<
  MessagesModule,
  | 'acceptConversation'
  | 'deleteConversation'
  | 'markConversationRead'
  | 'saveDraft'
>;

interface ConversationActionsDependencies {
  acceptance: Acceptance;
  expiry: Expiry;
  notifications: NotificationsModule;
}

/** Keeps the group's state, without which its next message could not be accepted, and its unsent notices. */
async function clearGroup(
  transaction: Transaction,
  conversationId: string,
): Promise<void> {
  // Unlisting comes first, because its trigger deletes a long history in bulk.
  await updateConversation(transaction, conversationId, {
    lastPosition: null,
    draft: '',
  });
  await transaction
    .deleteFrom('messages')
    .where('conversationId', '=', conversationId)
    .where(({ and, not }) => not(and({ kind: 'notice', status: 'sending' })))
    .execute();
}

export function createConversationActions(
  { changes, clock, database }: ClientContext,
  { acceptance, expiry, notifications }: ConversationActionsDependencies,
): ConversationActions {
  const withdrawNotifications = (
    transaction: Transaction,
    { id, personaId }: Conversation,
  ): void =>
    notifications.withdrawTarget(
      {
        kind: 'message',
        personaId,
        conversationId: id,
      },
      transaction,
    );

  return {
    acceptConversation: id =>
      runTransaction(database, async transaction =>
        acceptance.acceptConversation(
          transaction,
          await getConversation(transaction, id),
        ),
      ),

    markConversationRead: id =>
      runTransaction(database, async transaction => {
        if (await markMessagesRead(transaction, id, clock.now())) {
          withdrawNotifications(
            transaction,
            await getConversation(transaction, id),
          );
          expiry.scheduleDeletion(transaction);
          changes.publish(MESSAGES_TOPIC, transaction);
        }
      }),

    deleteConversation: id =>
      runTransaction(database, async transaction => {
        const conversation = await findConversation(transaction, { id });
        if (!conversation) {
          return;
        }
        const { isGroup, transport, closedReason } = conversation;
        if (isGroup && transport === 'encrypted' && !closedReason) {
          await clearGroup(transaction, id);
        } else {
          await deleteConversation(transaction, id);
        }
        withdrawNotifications(transaction, conversation);
        changes.publish(MESSAGES_TOPIC, transaction);
      }),

    async saveDraft(id, draft) {
      await updateConversation(database, id, {
        draft: draft.trim() ? draft : '',
      });
      changes.publish(MESSAGES_TOPIC);
    },
  };
}
