import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { GestureResponderEvent, StyleProp, ViewStyle } from 'react-native';
import { createStyles } from '../../theme';
import { Touchable } from '../primitives/Touchable';

export interface CardProps {
  onPress?(event: GestureResponderEvent): void;
  onLongPress?(event: GestureResponderEvent): void;
  disabled?: boolean;
  /** Applies to a pressable card, and defaults to its text. */
  accessibilityLabel?: string;
  /** When defined, a pressable card is a checkbox. */
  checked?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  style,
  children,
  checked,
  ...touchableProps
}: CardProps): ReactElement {
  const styles = useStyles();
  if (!touchableProps.onPress && !touchableProps.onLongPress) {
    return <View style={[styles.card, style]}>{children}</View>;
  }
  return (
    <Touchable
      {...touchableProps}
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      style={[styles.card, style]}
    >
      {children}
    </Touchable>
  );
}

const useStyles = createStyles(({ colours, radii, shadows, spacing }) => ({
  card: {
    ...shadows.card,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colours.background.surface,
  },
}));
