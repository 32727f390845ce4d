import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { createStyles } from '../../theme';
import { IconTile } from '../content/IconTile';
import type { IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

interface SwitchRowProps {
  label: string;
  description?: string;
  icon?: IconComponent;
  value: boolean;
  onValueChange(value: boolean): void;
  disabled?: boolean;
}

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;
const THUMB_TRANSITION = {
  transitionProperty: 'transform',
  transitionDuration: 150,
} as const;

/** The whole row is one switch, for touch and for screen readers. */
export function SwitchRow({
  label,
  description,
  icon,
  value,
  onValueChange,
  disabled = false,
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={styles.row}
    >
      {icon && <IconTile icon={icon} size={40} />}
      <View style={styles.texts}>
        <Text variant="row" tone={disabled ? 'muted' : 'primary'}>
          {label}
        </Text>
        {description ? (
          <Text variant="label" tone="muted">
            {description}
          </Text>
        ) : null}
      </View>
      <View
        style={[
          styles.track,
          value && styles.trackOn,
          disabled && styles.trackDisabled,
        ]}
      >
        <Animated.View
          style={[
            styles.thumb,
            THUMB_TRANSITION,
            { transform: [{ translateX: value ? THUMB_TRAVEL : 0 }] },
          ]}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colours, radii, sizes, spacing }) => ({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: spacing.xs,
  },
  texts: { flex: 1 },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colours.border.strong,
  },
  trackOn: { backgroundColor: colours.accent.fill },
  trackDisabled: { opacity: 0.4 },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colours.text.onAccent,
  },
}));
