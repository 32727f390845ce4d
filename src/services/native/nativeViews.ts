import type { DeviceViews } from '../device/views';
import { DatePicker } from './DatePicker';

export const nativeViews: DeviceViews = { DatePicker };
