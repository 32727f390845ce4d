import type { DeviceViews } from '../../../src/services/device/views';
import { DatePicker } from './DatePicker';
import { browserMediaViews } from './media/views';
import { browserMailViews } from './mail/views';

export const browserViews: DeviceViews = {
  ...browserMediaViews,
  ...browserMailViews,
  DatePicker,
};
