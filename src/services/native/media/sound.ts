import { Sound } from 'react-native-nitro-sound';
import type { SoundPlayer, SoundRecorder } from '../../device/media';
import { createDirectory, nativeFileSystem, toPath } from './fileSystem';

const PROGRESS_INTERVAL_SECONDS = 0.1;
const SILENCE_DECIBELS = -60;
/** Both platforms default to AAC in an MPEG-4 container. */
const VOICE_FORMAT = {
  AudioChannels: 1,
  AudioSamplingRate: 44_100,
  AudioEncodingBitRate: 64_000,
};

const toLevel = (decibels: number): number =>
  Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));

export const nativeSoundRecorder: SoundRecorder = {
  async start(path, onProgress) {
    await createDirectory(nativeFileSystem.plaintextDirectory);
    Sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
    Sound.addRecordBackListener(({ currentPosition, currentMetering }) =>
      onProgress(currentPosition, toLevel(currentMetering ?? SILENCE_DECIBELS)),
    );
    await Sound.startRecorder(path, VOICE_FORMAT, true);
  },
  async stop() {
    Sound.removeRecordBackListener();
    await Sound.stopRecorder();
  },
};

export const nativeSoundPlayer: SoundPlayer = {
  async start(uri, listener) {
    Sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
    Sound.addPlayBackListener(({ currentPosition }) =>
      listener.onProgress(currentPosition),
    );
    Sound.addPlaybackEndListener(() => listener.onEnd());
    await Sound.startPlayer(toPath(uri));
  },
  async pause() {
    await Sound.pausePlayer();
  },
  async resume() {
    await Sound.resumePlayer();
  },
  async seek(positionMs) {
    await Sound.seekToPlayer(positionMs);
  },
  async stop() {
    Sound.removePlayBackListener();
    Sound.removePlaybackEndListener();
    await Sound.stopPlayer();
  },
};
