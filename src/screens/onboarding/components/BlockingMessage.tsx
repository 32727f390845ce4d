import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconTile, Text } from '../../../components';
import type { IconComponent } from '../../../components';
import { createStyles } from '../../../theme';

interface BlockingMessageProps {
  icon: IconComponent;
  title: string;
  message: string;
  children?: ReactNode;
}

/** Explains why the stored account can't be opened. */
export function BlockingMessage({
  icon,
  title,
  message,
  children,
}: BlockingMessageProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <IconTile icon={icon} size={80} round />
      <Text variant="heading3" align="center" role="heading">
        {title}
      </Text>
      <Text tone="muted" align="center">
        {message}
      </Text>
      {children && <View style={styles.details}>{children}</View>}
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
  details: {
    alignSelf: 'stretch',
    gap: theme.spacing.md,
    paddingTop: theme.spacing.md,
  },
}));
