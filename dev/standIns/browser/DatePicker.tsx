import moment from 'moment';
import { useState } from 'react';
import type { ReactElement } from 'react';
import type { DatePickerProps } from '../../../src/services/device/views';

const formatDate = (date: Date): string =>
  moment(date).format(moment.HTML5_FMT.DATE);

export function DatePicker({
  accessibilityLabel,
  value,
  minimumDate,
  onChange,
}: DatePickerProps): ReactElement {
  // A half-typed date stays in the input; the system's calendar reports only valid ones.
  const [draft, setDraft] = useState<string | null>(null);

  const handleChange = (text: string): void => {
    setDraft(text);
    const date = moment(text, moment.HTML5_FMT.DATE, true);
    if (date.isSameOrAfter(minimumDate, 'day')) {
      onChange(date.hour(value.getHours()).minute(value.getMinutes()).toDate());
    }
  };

  return (
    <input
      aria-label={accessibilityLabel}
      className="date-picker"
      min={formatDate(minimumDate)}
      onBlur={() => setDraft(null)}
      onChange={event => handleChange(event.target.value)}
      type="date"
      value={draft ?? formatDate(value)}
    />
  );
}
