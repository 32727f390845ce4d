import { Platform } from 'react-native';
import RNCallKeep from 'react-native-callkeep';
import { i18n } from '../../i18n';
import { logError } from '../errorLog';

export function buildOptions(
  includesCallsInRecents: boolean,
): Parameters<typeof RNCallKeep.setup>[0] {
  const t = i18n.getFixedT(null, ['calls', 'common']);
  return {
    ios: {
      appName: t('common:appName'),
      // The library reapplies its mode at each activation, over InCallManager's voice chat mode.
      audioSession: { mode: 'AVAudioSessionModeVoiceChat' },
      supportsVideo: false,
      maximumCallGroups: '1',
      maximumCallsPerCallGroup: '1',
      includesCallsInRecents,
    },
    android: {
      alertTitle: t('system.accessTitle'),
      alertDescription: t('system.accessMessage'),
      cancelButton: t('common:cancel'),
      okButton: t('common:continue'),
      additionalPermissions: [],
      selfManaged: false,
      foregroundService: {
        channelId: 'ongoing-call',
        channelName: t('system.call'),
        notificationTitle: t('system.call'),
        notificationIcon: 'drawable/ic_notification',
      },
    },
  };
}

export function registerWithSystem(): void {
  if (Platform.OS === 'ios') {
    RNCallKeep.setup(buildOptions(false)).catch(logError);
    return;
  }
  // On Android, `setup` also prompts, so it waits for `requestAccess`.
  RNCallKeep.registerPhoneAccount(buildOptions(false));
  RNCallKeep.registerAndroidEvents();
  RNCallKeep.setAvailable(true);
  RNCallKeep.setReachable();
  RNCallKeep.canMakeMultipleCalls(false);
}
