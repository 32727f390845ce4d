import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { createStyles, MAX_BAR_FONT_SCALE } from '../../theme';
import type { TextVariant } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { Text } from '../primitives/Text';

export interface HeaderProps {
  title: string;
  /** The title is a phone number, whose last digits must not be truncated. */
  isNumberTitle?: boolean;
  subtitle?: string;
  onBack?(): void;
  leading?: ReactNode;
  actions?: ReactNode;
  /** Rendered under the title and the subtitle. */
  children?: ReactNode;
}

const MIN_HEIGHT = 72;
/** Below this window width, a phone number fits beside three buttons only in smaller type. */
const NARROW_WIDTH = 360;
/** From this window width, it fits in the usual type. */
const WIDE_WIDTH = 390;

function getNumberVariant(windowWidth: number): TextVariant {
  if (windowWidth < NARROW_WIDTH) {
    return 'labelStrong';
  }
  return windowWidth < WIDE_WIDTH ? 'row' : 'subhead';
}

export function Header({
  title,
  isNumberTitle = false,
  subtitle,
  onBack,
  leading,
  actions,
  children,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasDetails = Boolean(subtitle || children);
  const { width } = useWindowDimensions();
  const isNarrow = width < NARROW_WIDTH;
  const titleVariant = onBack && hasDetails ? 'subhead' : 'heading3';
  return (
    <View style={[styles.header, isNarrow && styles.narrow]}>
      {onBack && (
        <IconButton
          icon={ChevronLeft}
          label={t('back')}
          onPress={() => onBack()}
        />
      )}
      {leading}
      <View style={styles.titles}>
        <Text
          role="heading"
          variant={isNumberTitle ? getNumberVariant(width) : titleVariant}
          ellipsizeMode={isNumberTitle ? 'head' : 'tail'}
          numberOfLines={hasDetails ? 1 : 2}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {title}
        </Text>
        {/* Muted text would fall below 4.5:1 on the glow. */}
        {subtitle ? (
          <Text
            variant={isNarrow ? 'meta' : 'label'}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: {
    minHeight: MIN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  narrow: { gap: spacing.sm },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
