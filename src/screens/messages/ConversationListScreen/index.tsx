import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  EmptyState,
  IconButton,
  QueryBoundary,
  Screen,
  SearchField,
} from '../../../components';
import { useConversations } from '../../../modules/messages/hooks';
import type { ConversationSummary } from '../../../modules/messages/types';
import { useActivePersona } from '../../../modules/personas/hooks';
import type { HubTabScreenProps } from '../../../navigation/types';
import {
  ConnectionBanner,
  ContactsButton,
  HubHeader,
  NoNumberNotice,
  NoNumberState,
} from '../../hub/components';
import { ConversationList } from './components/ConversationList';
import { SearchResults } from './components/SearchResults';
import { SelectionHeader } from './components/SelectionHeader';
import { useStyles } from './styles';
import { useListState } from './useListState';

export function ConversationListScreen({
  navigation,
}: HubTabScreenProps<'Messages'>): ReactElement {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const persona = useActivePersona();
  const conversationsQuery = useConversations(persona.id);
  const [query, setQuery] = useState('');
  const listState = useListState(conversationsQuery.data ?? []);
  const { selection } = listState;
  const newConversationAction = {
    label: t('newConversation.title'),
    onPress: () => navigation.navigate('NewConversation'),
  };

  function changeQuery(text: string): void {
    selection.clearSelection();
    setQuery(text);
  }

  function renderConversations(
    conversations: ConversationSummary[],
  ): ReactElement {
    if (conversations.length > 0) {
      return (
        <>
          {!persona.number && <NoNumberNotice purpose="messages" />}
          <View style={styles.toolbar}>
            <SearchField
              label={t('search.label')}
              value={query}
              onChangeText={changeQuery}
            />
          </View>
          {query.trim() ? (
            <SearchResults conversations={conversations} query={query} />
          ) : (
            <ConversationList {...listState} />
          )}
        </>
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
        selection.items.length > 0 ? (
          <SelectionHeader selection={selection} />
        ) : (
          <HubHeader
            actions={
              <>
                <ContactsButton />
                {persona.number && (
                  <IconButton
                    icon={SquarePen}
                    variant="accent"
                    {...newConversationAction}
                  />
                )}
              </>
            }
          />
        )
      }
    >
      <ConnectionBanner />
      <QueryBoundary query={conversationsQuery}>
        {renderConversations}
      </QueryBoundary>
    </Screen>
  );
}
