import { FlashList } from '@shopify/flash-list';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  IconButton,
  ListSeparator,
  QueryBoundary,
  Screen,
} from '../../../components';
import { useConversations } from '../../../modules/messages/hooks';
import type { ConversationSummary } from '../../../modules/messages/types';
import { useActivePersona } from '../../../modules/personas/hooks';
import type { HubTabScreenProps } from '../../../navigation/types';
import {
  ConnectionBanner,
  HubHeader,
  NoNumberState,
} from '../../hub/components';
import { ConversationCard } from './components/ConversationCard';
import { useStyles } from './styles';

export function ConversationListScreen({
  navigation,
}: HubTabScreenProps<'Messages'>): ReactElement {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const persona = useActivePersona();
  const conversationsQuery = useConversations(persona.id);
  const newConversationAction = {
    label: t('newConversation.title'),
    onPress: () => navigation.navigate('NewConversation'),
  };

  function renderConversations(
    conversations: ConversationSummary[],
  ): ReactElement {
    if (conversations.length > 0) {
      return (
        <FlashList
          data={conversations}
          keyExtractor={conversation => conversation.id}
          renderItem={({ item }) => (
            <ConversationCard
              conversation={item}
              onPress={() =>
                navigation.navigate('Conversation', { conversationId: item.id })
              }
            />
          )}
          ItemSeparatorComponent={ListSeparator}
          contentContainerStyle={styles.listContent}
          // Otherwise a conversation that moves to the top lands above the viewport.
          maintainVisibleContentPosition={{ disabled: true }}
        />
      );
    }
    if (!persona.number) {
      return <NoNumberState purpose="messages" />;
    }
    return (
      <EmptyState
        illustration="messages"
        title={t('list.emptyTitle')}
        message={t('list.emptyMessage')}
        action={{ ...newConversationAction, label: t('list.emptyAction') }}
      />
    );
  }

  return (
    <Screen
      header={
        <HubHeader
          actions={
            persona.number && (
              <IconButton
                icon={SquarePen}
                variant="accent"
                {...newConversationAction}
              />
            )
          }
        />
      }
    >
      <ConnectionBanner />
      <QueryBoundary query={conversationsQuery}>
        {renderConversations}
      </QueryBoundary>
    </Screen>
  );
}
