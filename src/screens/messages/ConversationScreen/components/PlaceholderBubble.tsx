import type { ReactElement } from 'react';
import { Text } from '../../../../components';
import { createStyles } from '../../../../theme';
import { Bubble } from './Bubble';

interface PlaceholderBubbleProps {
  isOutgoing: boolean;
  text: string;
}

/** Stands for a message that was deleted or could not be decrypted. */
export function PlaceholderBubble({
  isOutgoing,
  text,
}: PlaceholderBubbleProps): ReactElement {
  const styles = useStyles();
  return (
    <Bubble isOutgoing={isOutgoing} style={styles.outline}>
      <Text variant="label" tone="muted">
        {text}
      </Text>
    </Bubble>
  );
}

const useStyles = createStyles(theme => ({
  outline: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: theme.colours.border.strong,
    backgroundColor: theme.colours.background.surface,
  },
}));
