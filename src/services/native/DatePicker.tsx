import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Text, Touchable } from '../../components';
import { createStyles, useTheme } from '../../theme';
import { formatDate } from '../../utils';
import type { DatePickerProps } from '../device/views';

function IosDatePicker({ onChange, ...props }: DatePickerProps): ReactElement {
  const { colours, scheme } = useTheme();
  return (
    <DateTimePicker
      {...props}
      mode="date"
      display="compact"
      accentColor={colours.text.accent}
      themeVariant={scheme}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

/** Android has only a dialog, so the control that opens it is ours. */
function AndroidDatePicker({
  accessibilityLabel,
  value,
  minimumDate,
  onChange,
}: DatePickerProps): ReactElement {
  const styles = useStyles();
  const dateText = formatDate(value.getTime());
  const openDialog = (): void =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      minimumDate,
      onValueChange: (_event, date) => onChange(date),
    });

  return (
    <Touchable
      aria-label={`${accessibilityLabel}, ${dateText}`}
      onPress={openDialog}
      style={styles.control}
    >
      <Text variant="row" tone="accent">
        {dateText}
      </Text>
    </Touchable>
  );
}

export const DatePicker =
  Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;

const useStyles = createStyles(({ sizes, spacing }) => ({
  control: {
    minHeight: sizes.target,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
}));
