import { defineSetting } from '../../services/database/settings';

/** `revealed` once the key has been on screen, and `exported` once the user has confirmed a copy. */
export const keyStateSetting = defineSetting<
  'unseen' | 'revealed' | 'exported'
>('device.recoveryKeyState', 'unseen');

export const historyEnabledSetting = defineSetting(
  'recovery.isHistoryEnabled',
  true,
);

export const usedBytesSetting = defineSetting('device.backupUsedBytes', 0);

export const replacementOfferedSetting = defineSetting(
  'device.isKeyReplacementOffered',
  false,
);

/** Null until a restore has downloaded its last page. */
export const downloadedCountSetting = defineSetting<number | null>(
  'device.restoreRecordCount',
  null,
);
