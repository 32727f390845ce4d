import { Mutex } from 'async-mutex';
import type { ClientContext } from '../../app/clientContext';
import { createEmitter } from '../../services/events/createEmitter';
import type { MediaModule, PlaintextFile, PlaybackState } from './types';

type Playback = Pick<
  MediaModule,
  'playSound' | 'pauseSound' | 'stopSound' | 'getPlayback' | 'onPlaybackChange'
>;

export function createPlayback(
  { device, tasks }: ClientContext,
  openPlaintext: MediaModule['openPlaintext'],
): Playback {
  const { soundPlayer } = device;
  const changes = createEmitter();
  const mutex = new Mutex();
  let state: PlaybackState | null = null;
  let plaintext: PlaintextFile | null = null;

  function setState(newState: PlaybackState | null): void {
    state = newState;
    changes.emit();
  }

  async function unloadFile(): Promise<void> {
    const loaded = plaintext;
    if (loaded) {
      plaintext = null;
      setState(null);
      await soundPlayer.stop().finally(loaded.release);
    }
  }

  const stopSound = (): Promise<void> => mutex.runExclusive(unloadFile);

  async function loadFile(fileId: string): Promise<void> {
    await unloadFile();
    plaintext = await openPlaintext(fileId);
    try {
      await soundPlayer.start(plaintext.uri, {
        onProgress(positionMs) {
          if (state?.fileId === fileId) {
            setState({ ...state, positionMs });
          }
        },
        onEnd: () => tasks.run(stopSound),
      });
    } catch (error) {
      await unloadFile();
      throw error;
    }
  }

  tasks.onStop(() => {
    stopSound().catch(device.reportError);
  });

  return {
    playSound: (fileId, positionMs) =>
      mutex.runExclusive(async () => {
        if (state?.fileId !== fileId) {
          await loadFile(fileId);
        } else if (!state.isPlaying) {
          await soundPlayer.resume();
        }
        if (positionMs !== undefined) {
          await soundPlayer.seek(positionMs);
        }
        setState({
          fileId,
          isPlaying: true,
          positionMs: positionMs ?? state?.positionMs ?? 0,
        });
      }),
    pauseSound: () =>
      mutex.runExclusive(async () => {
        if (state?.isPlaying) {
          await soundPlayer.pause();
          setState({ ...state, isPlaying: false });
        }
      }),
    stopSound,
    getPlayback: () => state,
    onPlaybackChange: changes.subscribe,
  };
}
