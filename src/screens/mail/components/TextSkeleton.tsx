import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../../theme';

const LINE_WIDTHS = ['40%', '100%', '92%', '96%', '60%'] as const;

export function TextSkeleton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={styles.lines}
    >
      {LINE_WIDTHS.map(width => (
        <View key={width} style={[styles.line, { width }]} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colours, radii, spacing }) => ({
  lines: { flex: 1, gap: 12, padding: spacing.md },
  line: {
    height: 14,
    borderRadius: radii.tail,
    backgroundColor: colours.background.muted,
  },
}));
