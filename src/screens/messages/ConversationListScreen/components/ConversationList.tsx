import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, Chips, EmptyState, Text } from '../../../../components';
import { useStyles } from '../styles';
import type { ListState } from '../useListState';
import { CardList } from './CardList';

export function ConversationList({
  conversations,
  filter,
  filters,
  selection,
  setFilter,
}: ListState): ReactElement {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const cards = conversations.map(conversation => ({ conversation }));
  return (
    <>
      {filters.length > 1 && (
        <View style={styles.toolbar}>
          {selection.items.length > 0 ? (
            <View style={styles.chipRow}>
              <Chip label={t('list.selectAll')} onPress={selection.selectAll} />
            </View>
          ) : (
            <Chips
              label={t('list.filter')}
              options={filters.map(value => ({
                value,
                label: t(`list.${value}`),
              }))}
              value={filter}
              onChange={setFilter}
            />
          )}
          {filter === 'held' && (
            <Text variant="label">{t('list.heldExplanation')}</Text>
          )}
        </View>
      )}
      {cards.length > 0 ? (
        <CardList cards={cards} selection={selection} />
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
