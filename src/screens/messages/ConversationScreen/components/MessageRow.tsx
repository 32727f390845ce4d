import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { GestureResponderEvent } from 'react-native';
import { Text, Touchable } from '../../../../components';
import type {
  Conversation,
  MessageCursor,
  TimelineMessage,
} from '../../../../modules/messages/types';
import { WEB_URL } from '../../../../services/html/webUrls';
import { createStyles } from '../../../../theme';
import { LocationBubble, MediaBubble } from '../../../media';
import { CopyCodeButton } from '../../../texts';
import { describeMessage } from '../../formatting';
import { useFormatContext } from '../../hooks/useFormatContext';
import { MessageMarks } from './MessageMarks';
import type { MessageSelection } from './MessageMenu';
import { PlaceholderBubble } from './PlaceholderBubble';
import { QuoteBlock } from './QuoteBlock';
import { Reactions } from './Reactions';
import { SendFailure } from './SendFailure';
import { TextBubble } from './TextBubble';

export interface MessageRowHandlers {
  onSelect(message: TimelineMessage, anchor: MessageSelection['anchor']): void;
  onLinkPress(url: string): void;
  onShowMessage(target: MessageCursor): void;
}

interface MessageRowProps
  extends
    MessageRowHandlers,
    Pick<Conversation, 'isGroup' | 'transport' | 'closedReason'> {
  message: TimelineMessage;
  /** Whether the previous row is by someone else. */
  startsRun: boolean;
  isHighlighted: boolean;
}

function Row({
  isGroup,
  transport,
  closedReason,
  message,
  startsRun,
  isHighlighted,
  onSelect,
  onLinkPress,
  onShowMessage,
}: MessageRowProps): ReactElement {
  const context = useFormatContext();
  const styles = useStyles();
  const { id, fileId, isOutgoing, location, quote, text, failureCode } =
    message;
  const isPlaceholder = message.deletedAt !== null || message.kind === 'gap';
  // A screen reader activates the whole bubble, not a link inside it.
  const firstUrl = WEB_URL.exec(text)?.[0];

  function selectMessage({ nativeEvent }: GestureResponderEvent): void {
    onSelect(message, { x: nativeEvent.pageX, y: nativeEvent.pageY });
  }

  return (
    <View
      style={[
        styles.row,
        isOutgoing && styles.outgoing,
        isHighlighted && styles.highlighted,
      ]}
      testID="message"
    >
      {isGroup && startsRun && !isOutgoing && (
        <Text
          variant="metaStrong"
          tone="accent"
          numberOfLines={1}
          style={styles.sender}
        >
          {context.getName(message.sender)}
        </Text>
      )}
      {message.quotedContentId !== null && (
        <Touchable
          disabled={!quote}
          onPress={() =>
            quote &&
            onShowMessage({
              sequence: quote.sequence,
              position: quote.position,
            })
          }
          style={styles.bubble}
        >
          <QuoteBlock quote={quote} />
        </Touchable>
      )}
      {/* The list recycles rows, and these bubbles have state of their own. */}
      {fileId !== null && (
        <MediaBubble
          key={id}
          fileId={fileId}
          kind={message.kind}
          isOutgoing={isOutgoing}
          onLongPress={selectMessage}
        />
      )}
      {location && (
        <LocationBubble
          key={id}
          coordinates={location}
          isOutgoing={isOutgoing}
          onLongPress={selectMessage}
        />
      )}
      {(isPlaceholder || text !== '') && (
        <Touchable
          accessibilityHint={context.t('bubble.hint')}
          onPress={() => firstUrl && onLinkPress(firstUrl)}
          onLongPress={selectMessage}
          style={styles.bubble}
        >
          {isPlaceholder ? (
            <PlaceholderBubble
              isOutgoing={isOutgoing}
              text={describeMessage(message, context)}
            />
          ) : (
            <TextBubble
              message={message}
              onLinkPress={onLinkPress}
              onLinkLongPress={selectMessage}
            />
          )}
        </Touchable>
      )}
      <Reactions reactions={message.reactions} />
      {transport === 'plain' && !isOutgoing && <CopyCodeButton text={text} />}
      <MessageMarks message={message} transport={transport} />
      {failureCode && !closedReason && (
        <SendFailure messageId={id} failureCode={failureCode} />
      )}
    </View>
  );
}

/** Memoised, because the list renders again on every change to any message. */
export const MessageRow = memo(Row);

const useStyles = createStyles(({ colours, spacing }) => ({
  row: {
    alignItems: 'flex-start',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  outgoing: { alignItems: 'flex-end' },
  highlighted: { backgroundColor: colours.warning.tint },
  sender: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  bubble: { maxWidth: '75%' },
}));
