import type { ReactElement } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { createStyles } from '../../theme';
import type { TextTone } from '../../theme';
import { GradientFill } from '../primitives/GradientFill';
import { Icon } from '../primitives/Icon';
import type { IconComponent } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';

type IconButtonVariant = 'surface' | 'plain' | 'accent' | 'inverse';

interface IconButtonProps {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  onPress(event: GestureResponderEvent): void;
  variant?: IconButtonVariant;
  size?: number;
  round?: boolean;
  disabled?: boolean;
}

const ICON_TONES: Record<IconButtonVariant, TextTone> = {
  surface: 'primary',
  plain: 'muted',
  accent: 'onAccent',
  inverse: 'inverse',
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  size = 48,
  round = false,
  disabled = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        { width: size, height: size },
        variant !== 'plain' && styles[disabled ? 'disabled' : variant],
        round && styles.round,
      ]}
    >
      {variant === 'accent' && !disabled && <GradientFill />}
      <Icon icon={icon} tone={disabled ? 'muted' : ICON_TONES[variant]} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colours, radii, sizes }) => ({
  button: {
    minWidth: sizes.target,
    minHeight: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.menu,
    overflow: 'hidden',
  },
  round: { borderRadius: radii.pill },
  surface: {
    backgroundColor: colours.background.surface,
    borderWidth: 1,
    borderColor: colours.border.subtle,
  },
  accent: { backgroundColor: colours.accent.fill },
  inverse: { backgroundColor: colours.background.inverse },
  disabled: { backgroundColor: colours.background.disabled },
}));
