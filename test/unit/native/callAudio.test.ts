import RNCallKeep from 'react-native-callkeep';
import InCallManager from 'react-native-incall-manager';
import { nativeCallAudio } from '../../../src/services/native/calls/callAudio';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('react-native-callkeep', () => ({
  setAudioRoute: jest.fn(async () => {}),
}));
jest.mock('react-native-incall-manager', () => ({
  setForceSpeakerphoneOn: jest.fn(),
}));

test('speaker on selects the speaker in both libraries', () => {
  nativeCallAudio.setSpeaker('call', true);

  expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenLastCalledWith(true);
  expect(RNCallKeep.setAudioRoute).toHaveBeenLastCalledWith('call', 'Speaker');
});

test('speaker off selects the Telecom route that includes a wired headset', () => {
  nativeCallAudio.setSpeaker('call', false);

  expect(RNCallKeep.setAudioRoute).toHaveBeenLastCalledWith('call', 'Phone');
});
