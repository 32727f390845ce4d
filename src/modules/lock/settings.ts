import { defineSetting } from '../../services/database/settings';
import type { LockSettings } from './types';

/** The `device.` prefix keeps it out of backups: another phone may have no passcode. */
export const lockSetting = defineSetting<LockSettings>('device.appLock', {
  isEnabled: false,
  timeoutMinutes: 0,
});
