import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';
import type {
  Conversation,
  Message,
  MessageKind,
} from '../../../../modules/messages/types';
import { createStyles } from '../../../../theme';
import { GapBubble } from './GapBubble';
import { MessageMarks } from './MessageMarks';
import { SendFailure } from './SendFailure';
import { TextBubble } from './TextBubble';

interface MessageRowProps {
  conversation: Conversation;
  message: Message;
}

const BUBBLE_BY_KIND: Record<
  MessageKind,
  ComponentType<{ message: Message }>
> = {
  text: TextBubble,
  gap: GapBubble,
};

export function MessageRow({
  conversation,
  message,
}: MessageRowProps): ReactElement {
  const styles = useStyles();
  const KindBubble = BUBBLE_BY_KIND[message.kind];
  return (
    <View style={styles.row} testID="message">
      <KindBubble message={message} />
      <MessageMarks message={message} transport={conversation.transport} />
      {message.failureCode && !conversation.closedReason && (
        <SendFailure messageId={message.id} failureCode={message.failureCode} />
      )}
    </View>
  );
}

const useStyles = createStyles(theme => ({
  row: { gap: theme.spacing.xs, paddingVertical: theme.spacing.xs },
}));
