import type { ReactElement } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { Text } from '../../../../components';
import type { Message } from '../../../../modules/messages/types';
import { splitAtUrls } from '../../../../services/html/webUrls';
import { createStyles } from '../../../../theme';
import { Bubble } from './Bubble';

interface TextBubbleProps {
  message: Message;
  onLinkPress(url: string): void;
  /** A link takes the touch from the bubble around it. */
  onLinkLongPress(event: GestureResponderEvent): void;
}

export function TextBubble({
  message,
  onLinkPress,
  onLinkLongPress,
}: TextBubbleProps): ReactElement {
  const styles = useStyles();
  const textStyle = message.isOutgoing ? styles.outgoing : styles.incoming;
  return (
    <Bubble isOutgoing={message.isOutgoing}>
      <Text variant="body" style={textStyle}>
        {splitAtUrls(message.text.trim()).map(({ value, isUrl }, index) =>
          isUrl ? (
            <Text
              key={index}
              role="link"
              onPress={() => onLinkPress(value)}
              onLongPress={onLinkLongPress}
              style={[textStyle, styles.link]}
            >
              {value}
            </Text>
          ) : (
            value
          ),
        )}
      </Text>
    </Bubble>
  );
}

const useStyles = createStyles(theme => ({
  outgoing: { color: theme.colours.bubble.sentText },
  incoming: { color: theme.colours.bubble.receivedText },
  link: { textDecorationLine: 'underline' },
}));
