import { Platform } from 'react-native';
import RNCallKeep from 'react-native-callkeep';
import InCallManager from 'react-native-incall-manager';
import type { CallAudio } from '../../device/calls';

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
    // Android's Telecom owns the route of a call that it manages.
    RNCallKeep.toggleAudioRouteSpeaker(callId, isOn);
  },
};
