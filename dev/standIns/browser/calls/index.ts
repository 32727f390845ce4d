import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import type { Unsubscribe } from '../../../../common/subscription';
import type { CallsDevice } from '../../../../src/services/device/calls';
import {
  createEmptySystemCallState,
  createStandInSystemCalls,
} from '../../systemCalls';
import type { StandInSystemCalls, SystemCallState } from '../../systemCalls';
import type { Suspension } from '../notifications/suspension';
import { getStorageKey } from '../phoneStorage';
import type { StandInContext } from '../standInContext';
import { createBrowserCallAudio } from './callAudio';
import { createBrowserWebRtc } from './webRtc';
import type { BrowserWebRtc } from './webRtc';

export interface BrowserCallsDevice extends CallsDevice {
  systemCalls: StandInSystemCalls;
  webRtc: BrowserWebRtc;
}

export function createBrowserCallsDevice(
  { phoneName, dialogs, switches }: StandInContext,
  suspension: Suspension,
): BrowserCallsDevice {
  // Like the system's, Recents outlives the app.
  const store = createStore<SystemCallState>()(
    persist(createEmptySystemCallState, {
      name: getStorageKey(phoneName, 'recents'),
      partialize: ({ recents }) => ({ recents }),
    }),
  );
  let releaseWakeLock: Unsubscribe | undefined;
  store.subscribe(({ call }) => {
    releaseWakeLock?.();
    releaseWakeLock = call ? suspension.acquireWakeLock() : undefined;
  });

  return {
    addressBook: {
      async openNewContact({ e164, name }) {
        await dialogs.showDialog({
          title: 'New contact',
          message: `${name} ${e164}`.trim(),
          buttons: ['Done'],
        });
      },
    },
    callAudio: createBrowserCallAudio(),
    systemCalls: createStandInSystemCalls(store),
    webRtc: createBrowserWebRtc(switches),
  };
}
