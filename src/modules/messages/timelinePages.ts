import { PENDING_SEQUENCE } from './repositories/messages';
import { MESSAGE_PAGE_SIZE } from './repositories/timeline';
import type { MessageCursor, MessagePage, MessageQueries } from './types';

/** Null is the page at the end of the conversation. */
export type TimelinePageParam =
  { before: MessageCursor } | { from: MessageCursor } | null;

export interface TimelinePage extends MessagePage {
  /** The `from` cursor of the next newer page, if there is one. */
  newerCursor?: MessageCursor;
}

/** `loadedPage` is the newest page on screen, when it is being refreshed. */
export async function readTimelinePage(
  queries: MessageQueries,
  conversationId: string,
  param: TimelinePageParam,
  loadedPage?: TimelinePage,
): Promise<TimelinePage> {
  if (param && 'from' in param) {
    const messages = await queries.listMessagesSince(
      conversationId,
      param.from,
      MESSAGE_PAGE_SIZE + 1,
    );
    if (messages.length <= MESSAGE_PAGE_SIZE) {
      return { messages, nextCursor: param.from };
    }
    const [{ sequence, position }, ...page] = messages;
    return {
      messages: page,
      nextCursor: param.from,
      newerCursor: { sequence, position },
    };
  }
  // A pending message moves once it has a sequence, so it cannot bound a page.
  if (
    param ||
    !loadedPage ||
    loadedPage.nextCursor?.sequence === PENDING_SEQUENCE
  ) {
    return queries.listMessages(conversationId, param?.before);
  }
  // The newest page keeps its lower bound, so that an arrival pushes no row out of the list.
  const { nextCursor } = loadedPage;
  return {
    messages: await queries.listMessagesSince(conversationId, nextCursor),
    nextCursor,
  };
}
