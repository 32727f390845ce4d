import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createStyles, MAX_BAR_FONT_SCALE } from '../../theme';
import type { TextTone } from '../../theme';
import { Text } from '../primitives/Text';
import { Badge } from './Badge';
import { Card } from './Card';
import type { CardProps } from './Card';

interface ListCardProps extends Omit<CardProps, 'children' | 'style'> {
  title: string;
  subtitle?: string;
  subtitleTone?: TextTone;
  /** Short text at the top right, usually a time. */
  meta?: string;
  /** Rendered after the title, on its line. */
  mark?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  unreadCount?: number;
}

export function ListCard({
  title,
  subtitle,
  subtitleTone = 'muted',
  meta,
  mark,
  leading,
  trailing,
  unreadCount = 0,
  ...cardProps
}: ListCardProps): ReactElement {
  const styles = useListCardStyles();
  // With large text, `mark` and `meta` would leave the title only a few characters.
  const isStacked = useWindowDimensions().fontScale > MAX_BAR_FONT_SCALE;
  return (
    <Card {...cardProps} style={styles.card}>
      {leading}
      <View style={styles.fill}>
        <View style={!isStacked && styles.line}>
          <Text
            variant="row"
            numberOfLines={isStacked ? 2 : 1}
            style={!isStacked && styles.fill}
          >
            {title}
          </Text>
          {mark}
          {meta ? (
            <Text variant="meta" tone={unreadCount > 0 ? 'accent' : 'muted'}>
              {meta}
            </Text>
          ) : null}
        </View>
        <View style={styles.line}>
          {subtitle ? (
            <Text
              variant="label"
              tone={subtitleTone}
              numberOfLines={1}
              style={styles.fill}
            >
              {subtitle}
            </Text>
          ) : null}
          <Badge count={unreadCount} />
        </View>
      </View>
      {trailing}
    </Card>
  );
}

/** For a list's `ItemSeparatorComponent`. */
export function ListSeparator(): ReactElement {
  return <View style={useListCardStyles().separator} />;
}

export const useListCardStyles = createStyles(({ sizes, spacing }) => ({
  card: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
    paddingHorizontal: 15,
  },
  fill: { flex: 1 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  separator: { height: 12 },
}));
