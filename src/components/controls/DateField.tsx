import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDeviceViews } from '../../hooks';
import type { DatePickerProps } from '../../services/device/views';
import { createStyles } from '../../theme';
import { Text } from '../primitives/Text';
import { FieldMessage } from './FieldMessage';
import type { FieldMessageProps } from './FieldMessage';
import { useFieldStyles } from './fieldStyles';

interface DateFieldProps
  extends Omit<DatePickerProps, 'accessibilityLabel'>, FieldMessageProps {
  label: string;
}

export function DateField({
  label,
  error,
  hint,
  ...pickerProps
}: DateFieldProps): ReactElement {
  const { DatePicker } = useDeviceViews();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  return (
    <View>
      <View
        style={[
          fieldStyles.frame,
          styles.row,
          Boolean(error) && fieldStyles.invalid,
        ]}
      >
        <Text variant="row" style={styles.label}>
          {label}
        </Text>
        <DatePicker accessibilityLabel={label} {...pickerProps} />
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    flexWrap: 'wrap',
    alignContent: 'center',
    paddingVertical: spacing.xs,
  },
  label: { flexGrow: 1, flexShrink: 1 },
}));
