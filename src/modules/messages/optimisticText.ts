import { PENDING_SEQUENCE } from './repositories/messages';
import type { TimelinePage } from './timelinePages';
import type { Conversation, MessageInput, TimelineMessage } from './types';

/** `pages`, newest first, with the row that `sendMessages` is about to store for `input`. */
export function addOptimisticText(
  pages: TimelinePage[],
  conversation: Conversation,
  { id, text = '', quotedMessageId }: MessageInput & { id: string },
  sentAt: number,
): TimelinePage[] {
  const quoted = pages
    .flatMap(page => page.messages)
    .find(message => message.id === quotedMessageId);
  const message: TimelineMessage = {
    id,
    personaId: conversation.personaId,
    conversationId: conversation.id,
    authorId: conversation.ownLineId,
    contentId: id,
    sequence: PENDING_SEQUENCE,
    // The database assigns these two, and an outgoing bubble shows neither.
    position: 0,
    sender: '',
    kind: 'text',
    text: text.trim(),
    fileId: null,
    location: null,
    notice: null,
    isOutgoing: true,
    isUnread: false,
    isIncomplete: false,
    status: 'sending',
    failureCode: null,
    quotedAuthorId: quoted?.authorId ?? null,
    quotedContentId: quoted?.contentId ?? null,
    quote: quoted ?? null,
    reactions: [],
    sentAt,
    revision: 0,
    editedAt: null,
    deletedAt: null,
    timerMs: conversation.timerMs,
    expiresAt: null,
  };
  const [newestPage, ...olderPages] = pages;
  return [
    { ...newestPage, messages: [message, ...newestPage.messages] },
    ...olderPages,
  ];
}
