import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, MAX_BAR_FONT_SCALE } from '../../theme';
import { Text } from '../primitives/Text';

const SIZE = 20;
const MAX_DISPLAYED_COUNT = 99;

/** An unread count. Renders nothing when `count` is 0. */
export function Badge({ count }: { count: number }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (count === 0) {
    return null;
  }
  return (
    <View role="img" aria-label={t('unread', { count })} style={styles.badge}>
      <Text
        variant="metaStrong"
        tone="onAccent"
        tabular
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colours, radii }) => ({
  badge: {
    minWidth: SIZE,
    minHeight: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radii.pill,
    backgroundColor: colours.accent.fill,
  },
}));
