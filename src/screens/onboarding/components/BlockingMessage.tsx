import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconTile, Text } from '../../../components';
import type { IconComponent } from '../../../components';
import { createStyles } from '../../../theme';

interface BlockingMessageProps {
  icon: IconComponent;
  title: string;
  message: string;
}

/** Explains why the stored account can't be opened. */
export function BlockingMessage({
  icon,
  title,
  message,
}: BlockingMessageProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <IconTile icon={icon} size={80} />
      <Text variant="heading3" align="center" role="heading">
        {title}
      </Text>
      <Text tone="muted" align="center">
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStyles(theme => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.md,
    paddingVertical: theme.spacing.lg,
  },
}));
