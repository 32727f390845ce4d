import type { MediaModule } from '../../media/types';
import { messageContentSchema } from '../content';
import type { MessageContent } from '../content';
import type { GroupReceiver } from '../groups/groupReceiver';
import type { Receipts } from '../receipts';
import { applyTimer, refreshLastPosition } from '../repositories/conversations';
import {
  deleteMessageRow,
  getMessage,
  toJsonColumn,
} from '../repositories/messages';
import { getPeerRoute } from '../routes';
import type { Routing } from '../routing';
import type { Conversation, Message } from '../types';
import { claimContentId, getIdentity } from './contentIds';
import { getMessageDependencyKey } from './dispatcher';
import type { Arrival, Dispatcher } from './dispatcher';
import type { IncomingStore } from './incomingStore';

interface ReceivingDependencies {
  dispatcher: Dispatcher;
  groupReceiver: GroupReceiver;
  incomingStore: IncomingStore;
  media: MediaModule;
  receipts: Receipts;
  routing: Routing;
}

/** Stores the messages that peers send, each once. */
export function registerMessageHandler({
  dispatcher,
  groupReceiver,
  incomingStore,
  media,
  receipts,
  routing,
}: ReceivingDependencies): void {
  async function readBody(
    { transaction, verdict }: Arrival,
    { personaId, isAccepted }: Conversation,
    { notice, attachment, location, text }: MessageContent,
  ): Promise<
    Pick<Message, 'kind' | 'text'> & {
      fileId?: string;
      location?: string | null;
      notice?: string | null;
    }
  > {
    if (notice) {
      return { kind: 'notice', text: '', notice: toJsonColumn(notice) };
    }
    if (attachment) {
      const autoDownload = isAccepted && verdict !== 'held';
      const file = await media.registerIncoming(
        transaction,
        personaId,
        attachment,
        { autoDownload },
      );
      return { kind: file.kind, text, fileId: file.id };
    }
    return {
      kind: location ? 'location' : 'text',
      text,
      location: toJsonColumn(location),
    };
  }

  async function storeContent(
    arrival: Arrival,
    conversation: Conversation,
    content: MessageContent,
    gap: Message | null,
  ): Promise<void> {
    const { transaction, envelope, peer } = arrival;
    const sentAt = gap?.sentAt ?? envelope.acceptedAt;
    const message = await incomingStore.storeMessage(arrival, conversation, {
      ...getIdentity(arrival),
      ...(await readBody(arrival, conversation, content)),
      ...(gap && { id: gap.id }),
      // A sequence that the server has not issued would pin the message to the end.
      sequence: Math.min(content.sequence, envelope.sequence),
      sender: peer.e164,
      sentAt,
      revision: content.revision,
      editedAt: content.revision > 0 ? sentAt : null,
      quotedAuthorId: content.quote?.authorId,
      quotedContentId: content.quote?.contentId,
      timerMs: content.timerMs,
    });
    if (content.notice?.type === 'timer' && !conversation.isGroup) {
      await applyTimer(
        transaction,
        conversation.id,
        content.notice.timerMs,
        message.sequence,
      );
    }
    await receipts.addReceipt(transaction, conversation, message);
    await dispatcher.releaseContents(arrival, getMessageDependencyKey(message));
    // A released edit or deletion may have changed it.
    incomingStore.notifyUser(
      transaction,
      await getMessage(transaction, message.id),
    );
  }

  dispatcher.onContent(
    'message',
    messageContentSchema,
    async (arrival, content) => {
      const { transaction, peer } = arrival;
      const stored = await claimContentId(arrival);
      if (stored && stored.kind !== 'gap') {
        return;
      }
      // A gap's conversation was a guess, so it is replaced and not updated.
      if (stored) {
        await deleteMessageRow(transaction, stored.id);
        await refreshLastPosition(transaction, stored.conversationId);
      }
      const storeInConversation = (conversation: Conversation): Promise<void> =>
        storeContent(arrival, conversation, content, stored);
      const { groupId } = content;
      if (groupId) {
        await groupReceiver.receiveGroupContent(
          arrival,
          { ...content, groupId },
          storeInConversation,
        );
      } else {
        await storeInConversation(
          await routing.openIncomingConversation(arrival, getPeerRoute(peer)),
        );
      }
    },
  );
}
