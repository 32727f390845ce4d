import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../../../theme';
import { Bubble } from './Bubble';

const BUBBLE_WIDTHS = [180, 220, 140, 200];

export function MessagesSkeleton(): ReactElement {
  const { t } = useTranslation('common');
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={styles.container}
    >
      {BUBBLE_WIDTHS.map((width, index) => (
        <Bubble
          key={width}
          isOutgoing={index % 2 === 1}
          style={[styles.bubble, { width }]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(theme => ({
  container: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: theme.spacing.lg,
    padding: theme.spacing.md,
    overflow: 'hidden',
  },
  bubble: { height: 44, backgroundColor: theme.colours.background.muted },
}));
