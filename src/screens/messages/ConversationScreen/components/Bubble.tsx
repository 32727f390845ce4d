import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { createStyles } from '../../../../theme';

interface BubbleProps {
  isOutgoing: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Bubble({
  isOutgoing,
  style,
  children,
}: BubbleProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.bubble,
        isOutgoing ? styles.outgoing : styles.incoming,
        style,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createStyles(theme => ({
  bubble: {
    maxWidth: '100%',
    paddingVertical: 10,
    paddingHorizontal: 14,
    borderRadius: theme.radii.card,
  },
  outgoing: {
    alignSelf: 'flex-end',
    borderBottomEndRadius: theme.radii.tail,
    backgroundColor: theme.colours.bubble.sent,
  },
  incoming: {
    alignSelf: 'flex-start',
    borderBottomStartRadius: theme.radii.tail,
    backgroundColor: theme.colours.bubble.received,
  },
}));
