import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { ListSeparator } from '../../../../components';
import { useAnchoredMenu } from '../../../../hooks';
import type { Selection } from '../../../../hooks';
import type { ConversationSummary } from '../../../../modules/messages/types';
import { useStyles } from '../styles';
import { ConversationCard } from './ConversationCard';
import type { ConversationEntry } from './ConversationCard';
import { ConversationMenu } from './ConversationMenu';

export function CardList({
  cards,
  selection,
}: {
  cards: ConversationEntry[];
  /** Absent for search results. */
  selection?: Selection<ConversationSummary>;
}): ReactElement {
  const styles = useStyles();
  const { menuProps, selectedItem, openMenu } =
    useAnchoredMenu<ConversationEntry>();
  return (
    <>
      <FlashList
        data={cards}
        keyExtractor={({ conversation, match }) =>
          match?.message.id ?? conversation.id
        }
        renderItem={({ item }) => (
          <ConversationCard
            {...item}
            isSelected={selection?.isSelected(item.conversation.id)}
            onToggle={() => selection?.toggleItem(item.conversation.id)}
            onLongPress={event => openMenu(event, item)}
          />
        )}
        ItemSeparatorComponent={ListSeparator}
        contentContainerStyle={styles.listContent}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        // Otherwise a conversation that moves to the top lands above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
      />
      {selectedItem && (
        <ConversationMenu
          {...menuProps}
          conversation={selectedItem.conversation}
          onSelect={selection?.toggleItem}
        />
      )}
    </>
  );
}
