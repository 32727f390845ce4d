import Contacts from 'react-native-contacts';
import type { CallsDevice } from '../../device/calls';
import { nativeCallAudio } from './callAudio';
import { createCallKeepSystemCalls } from './callKeep';
import { nativeWebRtc } from './webRtc';

export function createNativeCallsDevice(): CallsDevice {
  return {
    addressBook: {
      async openNewContact({ e164, name }) {
        // iOS reads givenName, and Android displayName.
        await Contacts.openContactForm({
          givenName: name,
          displayName: name,
          phoneNumbers: [{ label: 'mobile', number: e164 }],
        });
      },
    },
    callAudio: nativeCallAudio,
    systemCalls: createCallKeepSystemCalls(),
    webRtc: nativeWebRtc,
  };
}
