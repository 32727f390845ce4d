import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { ListSeparator } from '../../../../components';
import { useStyles } from '../styles';
import { ConversationCard } from './ConversationCard';
import type { ConversationCardProps } from './ConversationCard';

export function CardList({
  cards,
}: {
  cards: ConversationCardProps[];
}): ReactElement {
  const styles = useStyles();
  return (
    <FlashList
      data={cards}
      keyExtractor={({ conversation, match }) =>
        match?.message.id ?? conversation.id
      }
      renderItem={({ item }) => <ConversationCard {...item} />}
      ItemSeparatorComponent={ListSeparator}
      contentContainerStyle={styles.listContent}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // Otherwise a conversation that moves to the top lands above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
