import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, useTheme } from '../../theme';
import type { StatusTone } from '../../theme';
import { Text } from '../primitives/Text';

interface ProgressMeterProps {
  label: string;
  value: number;
  max: number;
  /** `value` in words, such as "12 of 100". */
  valueLabel: string;
  tone?: StatusTone;
}

export function ProgressMeter({
  label,
  value,
  max,
  valueLabel,
  tone = 'accent',
}: ProgressMeterProps): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const percentage = value >= max ? 100 : Math.ceil((value * 100) / max);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      aria-valuetext={valueLabel}
      style={styles.meter}
    >
      <View style={styles.labels}>
        <Text variant="labelStrong">{label}</Text>
        <Text variant="label" tone="muted" tabular>
          {valueLabel}
        </Text>
      </View>
      <View style={styles.track}>
        <View
          style={[
            styles.bar,
            { width: `${percentage}%`, backgroundColor: colours.text[tone] },
          ]}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colours, radii, spacing }) => ({
  meter: { gap: spacing.sm },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  track: {
    height: 8,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colours.border.subtle,
  },
  bar: { height: '100%', borderRadius: radii.pill },
}));
