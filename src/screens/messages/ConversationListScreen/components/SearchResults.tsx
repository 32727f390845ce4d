import type { ReactElement } from 'react';
import { matchesNumberQuery } from '../../../../../common/dialling';
import { EmptyState, QueryBoundary } from '../../../../components';
import { useMessageSearch } from '../../../../modules/messages/hooks';
import type {
  ConversationSummary,
  Message,
} from '../../../../modules/messages/types';
import { useActivePersona } from '../../../../modules/personas/hooks';
import { formatTitle } from '../../formatting';
import { useFormatContext } from '../../hooks/useFormatContext';
import { matchesQuery } from '../searchText';
import { CardList } from './CardList';

interface SearchResultsProps {
  conversations: ConversationSummary[];
  query: string;
}

/** The conversations whose title or a member's number matches, then the messages that do. */
export function SearchResults({
  conversations,
  query,
}: SearchResultsProps): ReactElement {
  const context = useFormatContext();
  const searchQuery = useMessageSearch(useActivePersona().id, query);

  function renderResults(messages: Message[]): ReactElement {
    const conversationsById = new Map(
      conversations.map(conversation => [conversation.id, conversation]),
    );
    const cards = [
      ...conversations
        .filter(
          conversation =>
            matchesQuery(formatTitle(conversation, context), query) ||
            conversation.members.some(({ party }) =>
              matchesNumberQuery(party, query),
            ),
        )
        .map(conversation => ({ conversation })),
      ...messages.flatMap(message => {
        const conversation = conversationsById.get(message.conversationId);
        return conversation
          ? [{ conversation, match: { message, query } }]
          : [];
      }),
    ];
    return cards.length > 0 ? (
      <CardList cards={cards} />
    ) : (
      <EmptyState
        illustration="search"
        title={context.t('search.emptyTitle')}
        message={context.t('search.emptyMessage')}
      />
    );
  }

  return <QueryBoundary query={searchQuery}>{renderResults}</QueryBoundary>;
}
