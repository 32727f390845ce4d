import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  useWindowDimensions,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, useTheme } from '../../theme';
import { Overlay } from './Overlay';
import type { OverlayControlProps } from './Overlay';
import { SheetHandle } from './SheetHandle';

interface BottomSheetProps extends OverlayControlProps {
  title?: string;
  /** Defaults to `title`. */
  accessibilityLabel?: string;
  /** Insets the sheet from the screen's edges and rounds all four corners. */
  floating?: boolean;
  /** The earliest moment to present another modal or a system picker. */
  onClosed?(): void;
  children: ReactNode;
}

export function BottomSheet({
  title,
  accessibilityLabel = title,
  floating = false,
  children,
  ...overlayProps
}: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const progress = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * windowHeight }],
  }));
  const insetStyle = floating
    ? { marginBottom: Math.max(insets.bottom, spacing.sm) }
    : { paddingBottom: insets.bottom };

  return (
    <Overlay
      {...overlayProps}
      label={accessibilityLabel}
      progress={progress}
      scrim="sheet"
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + spacing.lg }]}
      >
        <Animated.View
          style={[
            styles.sheet,
            floating && styles.floating,
            insetStyle,
            slideStyle,
          ]}
        >
          <SheetHandle
            title={title}
            progress={progress}
            travelDistance={windowHeight}
            onClose={overlayProps.onClose}
          />
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = createStyles(({ colours, radii, spacing }) => ({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    overflow: 'hidden',
    backgroundColor: colours.background.surface,
  },
  floating: { marginHorizontal: spacing.sm, borderRadius: radii.sheet },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
}));
