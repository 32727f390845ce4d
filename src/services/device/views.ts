import type { ComponentType } from 'react';
import type { MediaViews } from './mediaViews';
import type { MailViews } from './mailViews';

export interface DatePickerProps {
  accessibilityLabel: string;
  value: Date;
  minimumDate: Date;
  onChange(value: Date): void;
}

/** Platform views that screens render. The entry point supplies them. */
export interface DeviceViews extends MediaViews, MailViews {
  /** A compact control that shows `value` and opens the system's calendar. */
  DatePicker: ComponentType<DatePickerProps>;
}
