import { useState } from 'react';
import { useSelection } from '../../../hooks';
import type { Selection } from '../../../hooks';
import type { ConversationSummary } from '../../../modules/messages/types';
import { FILTER_PREDICATES, listAvailableFilters } from './filters';
import type { ConversationFilter } from './filters';

export interface ListState {
  /** Those that pass `filter`. */
  conversations: ConversationSummary[];
  filter: ConversationFilter;
  filters: ConversationFilter[];
  selection: Selection<ConversationSummary>;
  setFilter(filter: ConversationFilter): void;
}

export function useListState(
  allConversations: ConversationSummary[],
): ListState {
  const [selectedFilter, setFilter] = useState<ConversationFilter>('all');
  const filters = listAvailableFilters(allConversations);
  const filter = filters.includes(selectedFilter) ? selectedFilter : 'all';
  const conversations = allConversations.filter(FILTER_PREDICATES[filter]);
  const selection = useSelection(conversations);
  return { conversations, filter, filters, selection, setFilter };
}
