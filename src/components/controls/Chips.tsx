import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme';
import { Icon } from '../primitives/Icon';
import type { IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import type { LabelledAction } from '../primitives/Touchable';

interface ChipProps extends LabelledAction {
  /** When defined, the chip is a radio button; otherwise a plain button. */
  selected?: boolean;
  icon?: IconComponent;
}

interface ChipsProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: ReadonlyArray<{ value: Value; label: string }>;
  value: Value;
  onChange(value: Value): void;
}

const CHIP_HEIGHT = 34;

export function Chip({
  label,
  selected,
  icon,
  onPress,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const tone = selected ? 'onAccent' : 'primary';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={selected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon icon={icon} size={16} tone={tone} />}
        <Text
          variant="labelStrong"
          tone={tone}
          numberOfLines={2}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export function Chips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChipsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => (
        <Chip
          key={option.value}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colours, radii, sizes, spacing }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  target: {
    minWidth: sizes.target,
    minHeight: sizes.target,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    justifyContent: 'center',
  },
  chip: {
    minHeight: CHIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colours.border.subtle,
    backgroundColor: colours.background.surface,
  },
  selected: {
    borderColor: colours.accent.fill,
    backgroundColor: colours.accent.fill,
  },
  label: { flexShrink: 1 },
}));
