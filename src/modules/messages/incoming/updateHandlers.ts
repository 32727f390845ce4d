import type { ClientContext } from '../../../app/clientContext';
import type { NotificationsModule } from '../../notifications/types';
import {
  deleteContentSchema,
  editContentSchema,
  reactionContentSchema,
} from '../content';
import type { UpdateContent } from '../content';
import { hasMemberLine } from '../conversationRules';
import { getConversation } from '../repositories/conversations';
import {
  eraseMessageContent,
  findMessage,
  updateMessage,
} from '../repositories/messages';
import { saveReaction } from '../repositories/reactions';
import { MESSAGES_TOPIC } from '../types';
import type { Message } from '../types';
import { getMessageDependencyKey } from './dispatcher';
import type { Arrival, Dispatcher } from './dispatcher';

/** Applies the edits, deletions and reactions that peers send. */
export function registerUpdateHandlers(
  { changes }: ClientContext,
  dispatcher: Dispatcher,
  notifications: NotificationsModule,
): void {
  /** Returns null if there is nothing to change now. An update that overtook its message is deferred. */
  async function findTarget(
    arrival: Arrival,
    content: UpdateContent,
  ): Promise<Message | null> {
    const { transaction, line, peer } = arrival;
    const identity = {
      personaId: line.personaId,
      ...(content.type === 'reaction'
        ? content.target
        : { authorId: peer.lineId, contentId: content.contentId }),
    };
    const dependencyKey = getMessageDependencyKey(identity);
    if (content.type === 'delete') {
      // A deferred edit holds the text that is being deleted.
      await transaction
        .deleteFrom('deferredContents')
        .where(builder => builder.and({ lineId: line.id, dependencyKey }))
        .execute();
    }
    const message = await findMessage(transaction, identity);
    const conversation =
      message && (await getConversation(transaction, message.conversationId));
    // A deleted message is never resent, so its deletion applies to the gap.
    if (
      !message ||
      conversation?.ownLineId !== line.id ||
      (message.kind === 'gap' && content.type !== 'delete')
    ) {
      await dispatcher.deferContent(arrival, content, dependencyKey);
      return null;
    }
    // A former member may take a message back, but an edit would be a way to post.
    if (
      content.type !== 'delete' &&
      !hasMemberLine(conversation, peer.lineId)
    ) {
      return null;
    }
    changes.publish(MESSAGES_TOPIC, transaction);
    return message.deletedAt === null && message.kind !== 'notice'
      ? message
      : null;
  }

  dispatcher.onContent('edit', editContentSchema, async (arrival, content) => {
    const { text, revision } = content;
    const message = await findTarget(arrival, content);
    if (message && revision > message.revision) {
      const editedAt = arrival.envelope.acceptedAt;
      await updateMessage(arrival.transaction, message.id, {
        text,
        revision,
        editedAt,
      });
      notifications.withdrawNotifications([message.id], arrival.transaction);
    }
  });

  dispatcher.onContent(
    'delete',
    deleteContentSchema,
    async (arrival, content) => {
      const message = await findTarget(arrival, content);
      if (message) {
        await eraseMessageContent(
          arrival.transaction,
          message.id,
          arrival.envelope.acceptedAt,
        );
        notifications.withdrawNotifications([message.id], arrival.transaction);
      }
    },
  );

  dispatcher.onContent(
    'reaction',
    reactionContentSchema,
    async (arrival, content) => {
      const { transaction, peer } = arrival;
      const message = await findTarget(arrival, content);
      if (message) {
        await saveReaction(transaction, {
          messageId: message.id,
          authorId: peer.lineId,
          sender: peer.e164,
          isOwn: 0,
          emoji: content.emoji,
          revision: content.revision,
        });
      }
    },
  );
}
