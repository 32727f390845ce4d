import { Platform } from 'react-native';
import RNCallKeep from 'react-native-callkeep';
import InCallManager from 'react-native-incall-manager';
import type { CallAudio } from '../../device/calls';
import { logError } from '../errorLog';

export const nativeCallAudio: CallAudio = {
  setActive: isActive =>
    isActive ? InCallManager.start({ media: 'audio' }) : InCallManager.stop(),
  // Android generates the tone. iOS would play the ringtone instead, so it needs a bundled file.
  setRingback: isPlaying =>
    isPlaying
      ? InCallManager.startRingback(
          Platform.OS === 'ios' ? '_BUNDLE_' : '_DTMF_',
        )
      : InCallManager.stopRingback(),
  setSpeaker(callId, isOn) {
    InCallManager.setForceSpeakerphoneOn(isOn);
    if (Platform.OS === 'android') {
      // Telecom owns the route of a call that it manages. 'Phone' is the headset or the earpiece.
      RNCallKeep.setAudioRoute(callId, isOn ? 'Speaker' : 'Phone').catch(
        logError,
      );
    }
  },
};
