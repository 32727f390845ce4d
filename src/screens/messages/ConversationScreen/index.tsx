import type { ReactElement } from 'react';
import { View } from 'react-native';
import { QueryBoundary, Screen } from '../../../components';
import { useConversation, useMessages } from '../../../modules/messages/hooks';
import type { PersonaScreenProps } from '../../../navigation/types';
import { ConnectionBanner } from '../../hub/components';
import { AcceptBar } from './components/AcceptBar';
import { ClosedNotice } from './components/ClosedNotice';
import { Composer } from './components/Composer';
import { ConversationHeader } from './components/ConversationHeader';
import { MessageList } from './components/MessageList';
import { MessagesSkeleton } from './components/MessagesSkeleton';
import { useMarkReadWhileVisible } from './hooks/useMarkReadWhileVisible';
import { useOlderMessages } from './hooks/useOlderMessages';
import { useStyles } from './styles';

export function ConversationScreen({
  route,
}: PersonaScreenProps<'Conversation'>): ReactElement {
  const { conversationId } = route.params;
  const styles = useStyles();
  const conversationQuery = useConversation(conversationId);
  const messagesQuery = useMessages(conversationId);
  const conversation = conversationQuery.data;
  const messages = messagesQuery.data ?? [];
  useMarkReadWhileVisible(conversationId, messagesQuery.dataUpdatedAt);
  const loadOlderMessages = useOlderMessages(messagesQuery);

  return (
    <Screen
      key={conversationId}
      background="surface"
      header={<ConversationHeader conversation={conversation} />}
      footer={
        conversation && (
          <View style={styles.footer}>
            <ClosedNotice conversation={conversation} />
            {messages.length > 0 && <AcceptBar conversation={conversation} />}
            <Composer conversation={conversation} />
          </View>
        )
      }
    >
      <ConnectionBanner />
      <QueryBoundary query={conversationQuery} skeleton={<MessagesSkeleton />}>
        {loadedConversation => (
          <QueryBoundary query={messagesQuery} skeleton={<MessagesSkeleton />}>
            {() => (
              <MessageList
                conversation={loadedConversation}
                messages={messages}
                onStartReached={loadOlderMessages}
              />
            )}
          </QueryBoundary>
        )}
      </QueryBoundary>
    </Screen>
  );
}
