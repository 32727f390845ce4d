import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { applyOpacity, createStyles, useTheme } from '../../theme';
import type { TextTone } from '../../theme';
import { GradientFill } from '../primitives/GradientFill';
import { Icon } from '../primitives/Icon';
import type { IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import type { LabelledAction } from '../primitives/Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'plain';

interface ButtonProps extends LabelledAction {
  variant?: ButtonVariant;
  icon?: IconComponent;
  loading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const LABEL_TONES: Record<ButtonVariant, TextTone> = {
  primary: 'onAccent',
  secondary: 'primary',
  danger: 'onAccent',
  plain: 'accent',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  loading = false,
  disabled = false,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const tone = disabled ? 'muted' : LABEL_TONES[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        disabled && variant !== 'plain' && styles.disabled,
        style,
      ]}
    >
      {variant === 'primary' && !disabled && (
        <>
          <GradientFill />
          <View style={styles.rim} />
        </>
      )}
      {loading && <ActivityIndicator color={colours.text[tone]} aria-hidden />}
      {!loading && icon && <Icon icon={icon} size={20} tone={tone} />}
      <Text variant="row" tone={tone} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colours, sizes, spacing }) => ({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: sizes.control / 2,
    overflow: 'hidden',
  },
  primary: { backgroundColor: colours.accent.fill },
  secondary: {
    backgroundColor: colours.background.surface,
    borderWidth: 1,
    borderColor: colours.border.subtle,
  },
  danger: { backgroundColor: colours.danger.fill },
  plain: { minHeight: sizes.target, paddingHorizontal: spacing.md },
  disabled: { backgroundColor: colours.background.disabled },
  rim: {
    position: 'absolute',
    inset: 0,
    borderRadius: sizes.control / 2,
    borderWidth: 2,
    borderColor: applyOpacity(colours.text.onAccent, 0.2),
  },
  label: { flexShrink: 1 },
}));
