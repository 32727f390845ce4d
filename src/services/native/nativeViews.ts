import type { DeviceViews } from '../device/views';
import { DatePicker } from './DatePicker';
import { nativeMediaViews } from './media/views';
import { nativeMailViews } from './mail/views';

export const nativeViews: DeviceViews = {
  ...nativeMediaViews,
  ...nativeMailViews,
  DatePicker,
};
