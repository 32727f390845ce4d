import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../../components';
import { createStyles } from '../../../../theme';
import { formatDayLabel } from '../../../../utils';

interface DatePillProps {
  timestamp: number;
}

export function DatePill({ timestamp }: DatePillProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.pill}>
      <Text variant="meta" tone="muted">
        {formatDayLabel(timestamp)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(theme => ({
  pill: {
    alignSelf: 'center',
    marginVertical: theme.spacing.sm,
    paddingVertical: theme.spacing.xs,
    paddingHorizontal: 12,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colours.background.muted,
  },
}));
