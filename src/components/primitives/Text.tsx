import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import type { TextProps as NativeTextProps, TextStyle } from 'react-native';
import { useTheme } from '../../theme';
import type { TextTone, TextVariant } from '../../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: TextTone;
  align?: TextStyle['textAlign'];
  /** Equal-width digits, for numbers and timers. */
  tabular?: boolean;
}

/** Headings stop growing here, because a single word would be wider than a phone. */
const MAX_FONT_SIZE = 48;

export function Text({
  variant = 'body',
  tone = 'primary',
  align,
  tabular = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colours, typography } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SIZE / typography[variant].fontSize}
      {...textProps}
      style={[
        typography[variant],
        { color: colours.text[tone], textAlign: align },
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
