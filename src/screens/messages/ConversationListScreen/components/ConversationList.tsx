import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chips, EmptyState, Text } from '../../../../components';
import type { ConversationSummary } from '../../../../modules/messages/types';
import { FILTER_PREDICATES, listAvailableFilters } from '../filters';
import type { ConversationFilter } from '../filters';
import { useStyles } from '../styles';
import { CardList } from './CardList';

export function ConversationList({
  conversations,
}: {
  conversations: ConversationSummary[];
}): ReactElement {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const [selectedFilter, setSelectedFilter] =
    useState<ConversationFilter>('all');
  const filters = listAvailableFilters(conversations);
  const filter = filters.includes(selectedFilter) ? selectedFilter : 'all';
  const cards = conversations
    .filter(FILTER_PREDICATES[filter])
    .map(conversation => ({ conversation }));
  return (
    <>
      {filters.length > 1 && (
        <View style={styles.toolbar}>
          <Chips
            label={t('list.filter')}
            options={filters.map(value => ({
              value,
              label: t(`list.${value}`),
            }))}
            value={filter}
            onChange={value => setSelectedFilter(value)}
          />
          {filter === 'held' && (
            <Text variant="label">{t('list.heldExplanation')}</Text>
          )}
        </View>
      )}
      {cards.length > 0 ? (
        <CardList cards={cards} />
      ) : (
        <EmptyState
          illustration="messages"
          title={t(
            filter === 'unread' ? 'list.allReadTitle' : 'list.emptyTitle',
          )}
          message={t(
            filter === 'unread' ? 'list.allReadMessage' : 'list.emptyMessage',
          )}
        />
      )}
    </>
  );
}
