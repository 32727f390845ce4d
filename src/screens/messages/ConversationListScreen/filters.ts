import type { ConversationSummary } from '../../../modules/messages/types';

export type ConversationFilter = 'all' | 'unread' | 'held';

/** A shorter list fits on one screen, where unread conversations are easy to find. */
const UNREAD_FILTER_MIN_COUNT = 7;

export const FILTER_PREDICATES: Record<
  ConversationFilter,
  (conversation: ConversationSummary) => boolean
> = {
  all: ({ isHeld }) => !isHeld,
  unread: ({ isHeld, unreadCount }) => !isHeld && unreadCount > 0,
  held: ({ isHeld }) => isHeld,
};

export function listAvailableFilters(
  conversations: ConversationSummary[],
): ConversationFilter[] {
  const filters: ConversationFilter[] = ['all'];
  if (conversations.length >= UNREAD_FILTER_MIN_COUNT) {
    filters.push('unread');
  }
  if (conversations.some(FILTER_PREDICATES.held)) {
    filters.push('held');
  }
  return filters;
}
