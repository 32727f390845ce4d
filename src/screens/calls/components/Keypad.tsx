import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Text, Touchable } from '../../../components';
import { createStyles } from '../../../theme';

interface KeypadProps {
  /** Lets a long press on 0 enter a plus sign. */
  allowsPlus?: boolean;
  onPressKey(key: string): void;
}

const ROWS = ['123', '456', '789', '*0#'];
const LETTERS: Record<string, string> = {
  2: 'ABC',
  3: 'DEF',
  4: 'GHI',
  5: 'JKL',
  6: 'MNO',
  7: 'PQRS',
  8: 'TUV',
  9: 'WXYZ',
};
const SHORT_WINDOW_HEIGHT = 700;

export const useKeySize = (): number =>
  useWindowDimensions().height < SHORT_WINDOW_HEIGHT ? 56 : 76;

export function Keypad({
  allowsPlus = false,
  onPressKey,
}: KeypadProps): ReactElement {
  const { t } = useTranslation('calls');
  const styles = useStyles();
  const size = useKeySize();

  function renderKey(key: string): ReactElement {
    const entersPlus = allowsPlus && key === '0';
    const caption = entersPlus ? '+' : LETTERS[key];
    return (
      <Touchable
        key={key}
        aria-label={key}
        accessibilityHint={entersPlus ? t('dialpad.plusHint') : undefined}
        onPress={() => onPressKey(key)}
        onLongPress={entersPlus ? () => onPressKey('+') : undefined}
        style={[styles.key, { width: size, height: size }]}
      >
        <Text variant="heading2" allowFontScaling={false} style={styles.digit}>
          {key}
        </Text>
        {caption ? (
          <Text variant="tab" tone="muted" allowFontScaling={false}>
            {caption}
          </Text>
        ) : null}
      </Touchable>
    );
  }

  return (
    <View style={styles.keypad}>
      {ROWS.map(row => (
        <View key={row} style={styles.row}>
          {[...row].map(renderKey)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colours, radii, spacing }) => ({
  keypad: { gap: 12 },
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.lg },
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colours.background.muted,
  },
  digit: { lineHeight: 32 },
}));
