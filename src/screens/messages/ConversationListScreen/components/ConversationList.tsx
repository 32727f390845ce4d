import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chips, EmptyState, Text } from '../../../../components';
import type { ConversationSummary } from '../../../../modules/messages/types';
import { useStyles } from '../styles';
import { CardList } from './CardList';

const FILTERS = ['inbox', 'held'] as const;

export function ConversationList({
  conversations,
}: {
  conversations: ConversationSummary[];
}): ReactElement {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('inbox');
  const hasHeld = conversations.some(({ isHeld }) => isHeld);
  const showsHeld = hasHeld && filter === 'held';
  const cards = conversations
    .filter(({ isHeld }) => isHeld === showsHeld)
    .map(conversation => ({ conversation }));
  return (
    <>
      {hasHeld && (
        <View style={styles.toolbar}>
          <Chips
            label={t('list.filter')}
            options={FILTERS.map(value => ({
              value,
              label: t(`list.${value}`),
            }))}
            value={filter}
            onChange={value => setFilter(value)}
          />
          {showsHeld && (
            <Text variant="label">{t('list.heldExplanation')}</Text>
          )}
        </View>
      )}
      {cards.length > 0 ? (
        <CardList cards={cards} />
      ) : (
        <EmptyState
          illustration="messages"
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
        />
      )}
    </>
  );
}
