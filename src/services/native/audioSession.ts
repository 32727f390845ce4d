import { AppError } from '../../../common/errors';
import type { Device } from '../device';

type AudioDevice = Pick<Device, 'callAudio' | 'soundPlayer' | 'soundRecorder'>;

/**
 * Refuses to start playback or recording during a call. On iOS the sound library's player
 * sets the shared audio session to a category without input, and its recorder deactivates it.
 */
export function reserveAudioSessionForCalls({
  callAudio,
  soundPlayer,
  soundRecorder,
}: AudioDevice): AudioDevice {
  let isCallActive = false;

  function assertNoActiveCall(): void {
    if (isCallActive) {
      throw new AppError('CALL_IN_PROGRESS');
    }
  }

  return {
    callAudio: {
      ...callAudio,
      setActive(isActive) {
        isCallActive = isActive;
        callAudio.setActive(isActive);
      },
    },
    soundPlayer: {
      ...soundPlayer,
      async start(uri, listener) {
        assertNoActiveCall();
        await soundPlayer.start(uri, listener);
      },
    },
    soundRecorder: {
      ...soundRecorder,
      async start(path, onProgress) {
        assertNoActiveCall();
        await soundRecorder.start(path, onProgress);
      },
    },
  };
}
