import type { ReactElement } from 'react';
import { Text } from '../../../../components';
import type { Message } from '../../../../modules/messages/types';
import { createStyles } from '../../../../theme';
import { Bubble } from './Bubble';

interface TextBubbleProps {
  message: Message;
}

export function TextBubble({ message }: TextBubbleProps): ReactElement {
  const styles = useStyles();
  return (
    <Bubble isOutgoing={message.isOutgoing}>
      <Text
        variant="body"
        style={message.isOutgoing ? styles.outgoing : styles.incoming}
      >
        {message.text}
      </Text>
    </Bubble>
  );
}

const useStyles = createStyles(theme => ({
  outgoing: { color: theme.colours.bubble.sentText },
  incoming: { color: theme.colours.bubble.receivedText },
}));
