import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, useTheme } from '../../theme';
import { Glow } from './Glow';

type Gutter = 'none' | 'list' | 'form';

interface ScreenProps {
  header?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** Leave unset when the content is a virtualised list. */
  scroll?: boolean;
  background?: 'ground' | 'surface';
  /** The horizontal padding of the content and the footer. */
  gutter?: Gutter;
  children?: ReactNode;
}

export const GutterContext = createContext<Gutter>('none');

export function Screen({
  header,
  footer,
  scroll = false,
  background = 'ground',
  gutter = 'none',
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { colours, spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: bottomInset,
  };
  const gutterWidths = { none: 0, list: spacing.md, form: spacing.lg };
  const gutterStyle = { paddingHorizontal: gutterWidths[gutter] };

  return (
    <GutterContext value={gutter}>
      {/* Android draws edge to edge, so neither platform resizes the window for the keyboard. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={[
          styles.fill,
          { backgroundColor: colours.background[background] },
        ]}
      >
        <Glow />
        <View style={[styles.fill, safeAreaStyle]}>
          {header}
          {scroll ? (
            <ScrollView
              // Lets a hardware keyboard scroll a screen that has no controls.
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              style={styles.fill}
              contentContainerStyle={[styles.scrollContent, gutterStyle]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.fill, gutterStyle]}>{children}</View>
          )}
          {footer ? (
            <View style={[styles.footer, gutterStyle]}>{footer}</View>
          ) : null}
        </View>
      </KeyboardAvoidingView>
    </GutterContext>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  fill: { flex: 1 },
  scrollContent: {
    flexGrow: 1,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  footer: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: 12 },
}));
