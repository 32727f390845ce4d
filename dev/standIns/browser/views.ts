import type { DeviceViews } from '../../../src/services/device/views';
import { DatePicker } from './DatePicker';

export const browserViews: DeviceViews = {
  DatePicker,
};
