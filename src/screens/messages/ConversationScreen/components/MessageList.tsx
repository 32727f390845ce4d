import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../../components';
import type { Conversation, Message } from '../../../../modules/messages/types';
import { createStyles } from '../../../../theme';
import { buildTimeline } from '../buildTimeline';
import { useFollowLatestMessage } from '../hooks/useFollowLatestMessage';
import { DatePill } from './DatePill';
import { MessageRow } from './MessageRow';

interface MessageListProps {
  conversation: Conversation;
  /** Oldest first. */
  messages: Message[];
  onStartReached(): void;
}

export function MessageList({
  conversation,
  messages,
  onStartReached,
}: MessageListProps): ReactElement {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const timeline = useMemo(() => buildTimeline(messages), [messages]);
  const scrollProps = useFollowLatestMessage(messages.at(-1));

  if (messages.length === 0) {
    return (
      <EmptyState
        illustration="messages"
        title={t('conversation.emptyTitle')}
        message={t(
          conversation.transport === 'encrypted'
            ? 'conversation.emptyEncryptedMessage'
            : 'conversation.emptyMessage',
        )}
      />
    );
  }
  return (
    <FlashList
      {...scrollProps}
      data={timeline}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      renderItem={({ item }) =>
        item.type === 'date' ? (
          <DatePill timestamp={item.timestamp} />
        ) : (
          <MessageRow conversation={conversation} message={item.message} />
        )
      }
      maintainVisibleContentPosition={{ startRenderingFromBottom: true }}
      onStartReached={onStartReached}
      onStartReachedThreshold={1}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createStyles(theme => ({
  content: { paddingHorizontal: theme.spacing.md },
}));
