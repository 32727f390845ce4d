import { useContext } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../theme';
import { Card } from '../content/Card';
import { useListCardStyles } from '../content/ListCard';
import { GutterContext } from '../layout/Screen';

export function SkeletonList({
  rowCount = 4,
}: {
  rowCount?: number;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const listCardStyles = useListCardStyles();
  const screenGutter = useContext(GutterContext);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.list, screenGutter === 'none' && styles.gutter]}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={listCardStyles.card}>
          <View style={[styles.shape, styles.avatar]} />
          <View style={styles.lines}>
            <View style={[styles.shape, styles.title]} />
            <View style={[styles.shape, styles.subtitle]} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colours, radii, spacing }) => ({
  list: { gap: 12 },
  gutter: { paddingHorizontal: spacing.md },
  shape: {
    borderRadius: radii.pill,
    backgroundColor: colours.background.muted,
  },
  avatar: { width: 44, height: 44 },
  lines: { flex: 1, gap: spacing.sm },
  title: { width: '45%', height: 14 },
  subtitle: { width: '75%', height: 10 },
}));
